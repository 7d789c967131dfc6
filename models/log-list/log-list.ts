import {FileError} from '../file-error';
import {holdsOnlyLeftovers} from './cell-shape';
import {cellText} from './cell-text';
import {findHeader, NO_HEADER} from './header';
import {headerFrom, type Header} from './header-rows';
import {namesLog} from './headings';
import {HEADER_SEARCH_ROWS, isFilled, MAX_ROWS, type Sheet, type SheetRow} from './sheet';

/** A file's first sheet, split at its first header. */
export type LogList = {
  sheet: Sheet;
  header: Header;
  /** The number of the header's first row, or null if the list has none. */
  headerRow: number | null;
  /** One text for each column that holds anything. */
  headers: string[];
  rows: SheetRow[];
};

const countColumns = (rows: SheetRow[]) =>
  rows.reduce((count, {cells}) => {
    let length = cells.length;
    while (length > count && !isFilled(cells[length - 1])) {
      length--;
    }
    return length > count ? length : count;
  }, 0);

/** A form's unused rows do not count, unless their one number is a log's. */
const refuseTooLong = (rows: SheetRow[], {headings}: Header) => {
  const logColumn = headings.map(namesLog).lastIndexOf(true);
  const counts = ({cells}: SheetRow) =>
    !holdsOnlyLeftovers(cells) || /[1-9]/.test(cellText(cells[logColumn]));
  if (rows.length > MAX_ROWS && rows.filter(counts).length > MAX_ROWS) {
    throw new FileError({code: 'too-many-rows', cause: 'rows'});
  }
};

const splitAt = (sheet: Sheet, header: Header): LogList => {
  const {start, end, headings} = header;
  const rows = sheet.rows.slice(end);
  refuseTooLong(rows, header);
  return {
    sheet,
    header,
    headerRow: end > 0 ? (sheet.rows[start]?.number ?? null) : null,
    headers: Array.from(
      {length: countColumns(sheet.rows.slice(start))},
      (_, column) => headings[column]?.cells.join(' ') ?? '',
    ),
    rows,
  };
};

export const toLogList = (sheet: Sheet) => splitAt(sheet, findHeader(sheet.rows));

/** The rows that the clerk may name as the header's first. */
export const headerChoices = ({sheet}: LogList) => sheet.rows.slice(0, HEADER_SEARCH_ROWS);

/** The same sheet with its header starting in the row of this number, or with none. */
export const withHeaderRow = ({sheet}: LogList, row: number | null) => {
  const start = sheet.rows.findIndex(({number}) => number === row);
  return splitAt(sheet, start < 0 ? NO_HEADER : headerFrom(sheet.rows, start));
};
