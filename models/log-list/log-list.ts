import {FileError} from '../file-error';
import {findHeader, headerAt} from './header';
import type {Header} from './header-rows';
import {namesLog, readHeading} from './headings';
import {HEADER_SEARCH_ROWS, isFilled, MAX_ROWS, type Sheet, type SheetRow} from './sheet';
import {countsTowardLimit} from './unused-rows';

/** A file's first sheet, split at its header. */
export type LogList = Pick<Sheet, 'otherSheets' | 'separator'> & {
  sheet: Sheet;
  sheetName: string | null;
  /** The number of the header's first row, or null if the list has none. */
  headerRow: number | null;
  /** One heading per column. Empty without a header: then every row is in `rows`. */
  headers: string[];
  /** The cells that each heading is made of, top to bottom. */
  headerCells: string[][];
  rows: SheetRow[];
  /** Up to the last column that holds anything. */
  columnCount: number;
};

const countColumns = (rows: Pick<SheetRow, 'cells'>[]) => {
  let count = 0;
  rows.forEach(({cells}) => {
    for (let column = cells.length; column > count; column--) {
      count = cells[column - 1] !== '' && isFilled(cells[column - 1]) ? column : count;
    }
  });
  return count;
};

const refuseTooLong = (rows: SheetRow[], headerCells: string[][]) => {
  const logColumn = headerCells.map(cells => namesLog(readHeading(cells))).lastIndexOf(true);
  if (
    rows.length > MAX_ROWS &&
    rows.filter(row => countsTowardLimit(row, logColumn)).length > MAX_ROWS
  ) {
    throw new FileError({code: 'too-many-rows', cause: 'rows'});
  }
};

const splitAt = (sheet: Sheet, header: Header | null): LogList => {
  const rows = sheet.rows.slice(header?.end);
  const headerCells = header?.columns ?? [];
  refuseTooLong(rows, headerCells);
  const headers = headerCells.map(cells => cells.join(' '));
  return {
    sheet,
    sheetName: sheet.name,
    otherSheets: sheet.otherSheets,
    separator: sheet.separator,
    headerRow: sheet.rows[header?.start ?? -1]?.number ?? null,
    headers,
    headerCells,
    rows,
    columnCount: Math.max(countColumns([{cells: headers}]), countColumns(rows)),
  };
};

export const toLogList = (sheet: Sheet) => splitAt(sheet, findHeader(sheet.rows, sheet.merges));

/** The rows that the clerk may name as the header's first. */
export const headerChoices = ({sheet}: LogList) => sheet.rows.slice(0, HEADER_SEARCH_ROWS);

/** The same sheet with its header starting in the row of this number, or with none. */
export const withHeaderRow = ({sheet}: LogList, row: number | null) => {
  const start = sheet.rows.findIndex(({number}) => number === row);
  return splitAt(sheet, start < 0 ? null : headerAt(sheet.rows, sheet.merges, start));
};

/** The titles and the header. */
export const rowsAbove = ({sheet, rows}: LogList) =>
  sheet.rows.slice(0, sheet.rows.length - rows.length);
