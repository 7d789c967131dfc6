import {FileError} from '../file-error';
import {findHeader} from './header';
import {isFilled, MAX_ROWS, type Sheet, type SheetRow} from './sheet';

/** A file's first sheet, split at its header. */
export type LogList = Pick<Sheet, 'otherSheets' | 'separator'> & {
  sheetName: string | null;
  /** One heading per column. Empty when no header was found: then every row is in `rows`. */
  headers: string[];
  /** The cells that each heading is made of, top to bottom. */
  headerCells: string[][];
  rows: SheetRow[];
  /** Up to the last column that holds anything. */
  columnCount: number;
};

export const toLogList = (sheet: Sheet): LogList => {
  const header = findHeader(sheet.rows, sheet.merges);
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
  return {sheetName, otherSheets, separator, headers, headerCells, rows, columnCount};
};
