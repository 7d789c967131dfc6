import {FileError} from '../file-error';
import {findHeader, withRowsUnder, type Header} from './header';
import {HEADER_SEARCH_ROWS, isFilled, MAX_ROWS, type Sheet, type SheetRow} from './sheet';

/** A file's first sheet, split at its header. */
export type LogList = Pick<Sheet, 'otherSheets' | 'separator'> & {
  sheet: Sheet;
  sheetName: string | null;
  /** The number of the header's first row, or null if the list has none. */
  headerRow: number | null;
  /** One heading per column. Empty when no header was found: then every row is in `rows`. */
  headers: string[];
  /** The cells that each heading is made of, top to bottom. */
  headerCells: string[][];
  rows: SheetRow[];
  /** Up to the last column that holds anything. */
  columnCount: number;
};

const splitAt = (sheet: Sheet, header: Header | null): LogList => {
  const rows = sheet.rows.slice(header?.end);
  if (rows.length > MAX_ROWS) {
    throw new FileError({code: 'too-many-rows', cause: 'rows'});
  }
  const headerCells = header?.columns ?? [];
  const headers = headerCells.map(cells => cells.join(' '));

  let columnCount = 0;
  for (const {cells} of [{cells: headers}, ...rows]) {
    for (let column = columnCount; column < cells.length; column++) {
      columnCount = isFilled(cells[column]) ? column + 1 : columnCount;
    }
  }
  const {name: sheetName, otherSheets, separator} = sheet;
  const headerRow = sheet.rows[header?.start ?? -1]?.number ?? null;
  return {
    sheet,
    headerRow,
    sheetName,
    otherSheets,
    separator,
    headers,
    headerCells,
    rows,
    columnCount,
  };
};

export const toLogList = (sheet: Sheet) => splitAt(sheet, findHeader(sheet.rows, sheet.merges));

/** The rows that the clerk may name as the header's first. */
export const headerChoices = ({sheet}: LogList) => sheet.rows.slice(0, HEADER_SEARCH_ROWS);

/** The same sheet with its header starting in the row of this number, or with none. */
export const withHeaderRow = ({sheet}: LogList, row: number | null) => {
  const start = sheet.rows.findIndex(({number}) => number === row);
  return splitAt(sheet, start < 0 ? null : withRowsUnder(sheet.rows, sheet.merges, start, 1));
};
