import {commonest, maxBy} from '../ranking';
import {filledTexts, hasDigit, isNumber, isRecord} from './cell-shape';
import {cellText} from './cell-text';
import {headerFrom, valueColumns, type Header} from './header-rows';
import {namesLog} from './headings';
import {HEADER_SEARCH_ROWS, isFilled, type SheetRow} from './sheet';

/** Enough to see the table under the last row that may start a header. */
const TOP_ROWS = HEADER_SEARCH_ROWS + 30;

export const NO_HEADER: Header = {start: 0, end: 0, headings: []};

/** The columns that hold digits. The rows of one table share them. */
const layoutOf = ({cells}: SheetRow) =>
  [...cells.keys()].filter(column => hasDigit(cellText(cells[column]))).join();

/** The rows that look alike under a header, up to the next row of headings. */
const recordsUnder = ({end, headings}: Header, rows: SheetRow[]) => {
  const width = headings.filter(({key}) => key).at(-1)?.column ?? Infinity;
  const records: SheetRow[] = [];
  for (const {number, cells} of rows.slice(end)) {
    // Another table may start to its right, past an empty column.
    const right = [...cells.keys()].find(column => column > width && !isFilled(cells[column]));
    const row = {number, cells: cells.slice(0, right)};
    if (isRecord(row)) {
      records.push(row);
    } else if (records.length > 0 && filledTexts(row.cells).length > 1 && !layoutOf(row)) {
      break;
    }
  }
  const usual = commonest(records.map(layoutOf), String);
  return records.filter(row => layoutOf(row) === usual);
};

type Option = Header & {records: SheetRow[]};

/** It names a log number and a volume, and the rows under it do not say otherwise. */
const isKnown = ({headings, records: [record]}: Option) =>
  headings.some(
    ({kind, column}) => kind === 'volume' && !/^\D+$/.test(cellText(record?.cells[column])),
  ) &&
  headings.some(
    heading =>
      heading.kind === 'logNumber' ||
      (namesLog(heading) && (!record || hasDigit(cellText(record.cells[heading.column])))),
  );

const optionsIn = (rows: SheetRow[]) => {
  const texts = rows.map(({cells}) => filledTexts(cells).join('\n'));
  return rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap((_, start) =>
      texts.indexOf(texts[start] ?? '') < start ? [] : headerFrom(rows, start),
    )
    .filter(header => !header.startsWithTitle)
    .map(header => ({...header, records: recordsUnder(header, rows)}));
};

/** Of several rows of words over the same records, the upper ones are titles. */
const nearest = (options: Option[]) =>
  options.filter(
    ({end, records}) =>
      !options.some(other => other.start >= end && other.records[0]?.number === records[0]?.number),
  );

/** The first header in known words, or else the row of words that heads the most cells. */
export const findHeader = (allRows: SheetRow[]): Header => {
  const rows = allRows.slice(0, TOP_ROWS);
  const options = optionsIn(rows);
  const known = nearest(options.filter(isKnown));
  // One line of figures under its labels is a title, if a longer table follows.
  const header = known.find(({records}) => records.length > 1) ?? known[0];
  if (header) {
    return header;
  }

  const coversRecords = ({start, headings, records: [record]}: Option) => {
    const isInTable = (column: number) => isFilled(record?.cells[column]);
    const headed = headings.filter(({key, column}) => key && isInTable(column));
    return (
      headed.length * 2 > filledTexts(record?.cells ?? []).length &&
      !valueColumns(rows, start).some(isInTable)
    );
  };
  const headless = {...NO_HEADER, records: recordsUnder(NO_HEADER, rows)};
  const size = ({records}: Option) => records.flatMap(({cells}) => cells.filter(isNumber)).length;
  return maxBy([...nearest(options.filter(coversRecords)), headless], size) ?? NO_HEADER;
};

export const hasKnownHeader = (rows: SheetRow[]) =>
  optionsIn(rows.slice(0, TOP_ROWS)).some(isKnown);
