import {
  filledTexts,
  holdsDigits,
  isNumber,
  isSameSeries,
  shapesOf,
  type CellShape,
} from './cell-shape';
import {cellText} from './cell-text';
import {headerFrom, holdsOnlyHeadings, valueColumns, type Header} from './header-rows';
import {namesLog, readHeading, type Heading} from './headings';
import {bestOf, commonest} from './ranking';
import {HEADER_SEARCH_ROWS, type MergedRange, type SheetRow} from './sheet';

/** Enough to see the table under the last row that may start a header. */
const TOP_ROWS = HEADER_SEARCH_ROWS + 30;

type ShapedRow = {
  index: number;
  source: SheetRow;
  shapes: CellShape[];
  filled: number;
  /** It has a number and something beside it, as a log's row does. */
  isRecord: boolean;
  /** The columns that hold digits. The rows of one table share it. */
  layout: string;
};

const shapeRow = (source: SheetRow, index: number): ShapedRow => {
  const shapes = shapesOf(source);
  const filled = shapes.filter(shape => shape !== 'empty').length;
  const isRecord = filled > 1 && !source.mayBeUnused && shapes.some(isNumber);
  const layout = shapes.flatMap((shape, column) => (holdsDigits(shape) ? column : [])).join();
  return {index, source, shapes, filled, isRecord, layout};
};

/** A header with the rows that are to bear it out. */
type Table = {
  header: Header;
  headings: Heading[];
  /** The records under it, up to the next row of headings. */
  records: ShapedRow[];
  /** A typical one of them. */
  model: ShapedRow | undefined;
};

const tableUnder = (header: Header, rows: ShapedRow[]): Table => {
  const records: ShapedRow[] = [];
  for (const row of rows.slice(header.end)) {
    if (row.isRecord) {
      records.push(row);
    } else if (records.length > 0 && row.filled > 1 && row.layout === '') {
      break;
    }
  }
  const model = commonest(records, ({layout}) => layout);
  return {header, headings: header.columns.map(readHeading), records, model};
};

/** It names a log number and a volume, and the rows under it do not say otherwise. */
const isKnown = ({headings, model}: Table) => {
  const names = (fits: (heading: Heading, shape: CellShape | undefined) => boolean) =>
    headings.some((heading, column) => fits(heading, model ? model.shapes[column] : 'whole'));
  return (
    names(({kind}, shape) => kind === 'volume' && isNumber(shape)) &&
    names(
      (heading, shape) => heading.kind === 'logNumber' || (namesLog(heading) && holdsDigits(shape)),
    )
  );
};

const fills = (row: ShapedRow | undefined, column: number) =>
  (row?.shapes[column] ?? 'empty') !== 'empty';

const headedColumns = ({header, model}: Table) =>
  header.columns.filter((cells, at) => cells.length > 0 && fills(model, at)).length;

const hasSameForm = (a: ShapedRow, b: ShapedRow) => {
  const textAt = ({source}: ShapedRow, column: number) => cellText(source.cells[column]);
  return (
    a.layout === b.layout &&
    a.shapes.every(
      (shape, at) =>
        !holdsDigits(shape) ||
        (shape === b.shapes[at] &&
          (shape !== 'code' || isSameSeries(textAt(a, at), textAt(b, at)))),
    )
  );
};

/** A first row that is a title, a row of labels with their values, or a log. */
const startsWrongly = (
  {header, records, model}: Table,
  rows: ShapedRow[],
  merges: MergedRange[],
) => {
  const [first, ...between] = rows.slice(header.start, records[0]?.index);
  if (!first) {
    return true;
  }
  const isInTable = (column: number) => fills(model, column);
  if (first.filled === 1) {
    // One heading over a group of columns stands to the right of the first column.
    const column = first.shapes.findIndex(shape => shape !== 'empty');
    const isOverGroup = merges.some(
      ({top, right}) => top === first.source.number && isInTable(right + 1),
    );
    return !isOverGroup && !model?.shapes.slice(0, column).some((_, left) => isInTable(left));
  }
  const values = valueColumns(first.source);
  const hasLabels = filledTexts(first.source)
    .slice(0, -1)
    .some(text => text.endsWith(':'));
  if (
    values.length === 0 &&
    !holdsOnlyHeadings(
      rows.slice(first.index).map(({source}) => source),
      0,
    )
  ) {
    return true;
  }
  // Values to the side of a table, or a colon after each heading, are no title.
  return (
    values.some(column => !model || isInTable(column)) ||
    ((values.length > 0 || hasLabels) &&
      between.some(row => row.filled >= (model?.filled ?? 2) - 1 && row.filled > 1))
  );
};

/** Unknown words head a table if they cover it, and it has not begun above them. */
const isBorneOut = (table: Table, rows: ShapedRow[]) => {
  const {header, model} = table;
  return (
    !!model &&
    headedColumns(table) * 2 > model.filled &&
    rows.slice(0, header.start).filter(row => hasSameForm(model, row)).length < 2
  );
};

const rank = (table: Table, rows: ShapedRow[], merges: MergedRange[]) => {
  const {header, headings, records, model} = table;
  const own = records.filter(({layout}) => layout === model?.layout).length;
  const further = rows
    .slice((records.at(-1)?.index ?? 0) + 1)
    .filter(row => model && hasSameForm(model, row));
  const size = own + further.length;
  const merged = merges.filter(({top}) => top === rows[header.start]?.source.number);
  const known = isKnown(table);
  return [
    known,
    // Of two known tables the first is the list, unless it is a title's one line of figures.
    known ? Math.min(size, 2) : 0,
    known ? -(records[0]?.index ?? 0) * Number(size > 1) : 0,
    // A log has a number and a volume.
    (model?.shapes.filter(holdsDigits).length ?? 0) > 1,
    records.some(({shapes}) => shapes.includes('decimal')),
    size * headedColumns(table),
    -(records[0]?.index ?? 0),
    // What is left are headers of different heights over the same rows.
    headings.filter(
      ({kind, namedBy, words}) => (kind && namedBy !== 'upper') || words.includes('other'),
    ).length,
    headings.filter(({words}) => words.includes('net') || words.includes('m3')).length,
    merged.some(({top, bottom}) => bottom > top),
    header.start,
  ];
};

const findTable = (allRows: SheetRow[], allMerges: MergedRange[]) => {
  const sources = allRows.slice(0, TOP_ROWS);
  const merges = mergesAtTop(allRows, allMerges);
  const rows = sources.map(shapeRow);
  const seen = new Set<string>();
  const tables = rows
    .slice(0, HEADER_SEARCH_ROWS)
    .flatMap(({source, index, shapes, isRecord, layout}) => {
      const text = filledTexts(source).join('\n');
      const isRepeat = seen.has(text);
      seen.add(text);
      const words = shapes.filter(shape => shape === 'word' || shape === 'code').length;
      const isInBody = isRecord && [index - 1, index + 1].every(at => rows[at]?.layout === layout);
      if (isRepeat || isInBody || words === 0) {
        return [];
      }
      const table = tableUnder(headerFrom(sources, merges, index), rows);
      const isPossible = isKnown(table) || isBorneOut(table, rows);
      return isPossible && !startsWrongly(table, rows, merges) ? [table] : [];
    });
  return bestOf(tables, table => rank(table, rows, merges));
};

const mergesAtTop = (rows: SheetRow[], merges: MergedRange[]) => {
  const lastRow = rows[TOP_ROWS]?.number ?? Infinity;
  return merges.filter(({top}) => top < lastRow);
};

/**
 * Tries each of the top rows as the start of a header, and takes the one that the rows under it
 * bear out best. Null if none is: then the list starts at its first row.
 */
export const findHeader = (rows: SheetRow[], merges: MergedRange[]) =>
  findTable(rows, merges)?.header ?? null;

export const headerAt = (rows: SheetRow[], merges: MergedRange[], start: number) =>
  headerFrom(rows, mergesAtTop(rows, merges), start);

/** Whether these rows hold a header that names a log number and a volume. */
export const hasKnownHeader = (rows: SheetRow[]) => {
  const headings = findTable(rows, [])?.headings ?? [];
  return headings.some(namesLog) && headings.some(({kind}) => kind === 'volume');
};
