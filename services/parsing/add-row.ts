import {FileError} from '../../models/file-error';
import {isFilled, MAX_COLUMNS, MAX_SHEET_ROWS, type SheetRow} from '../../models/log-list/sheet';

/** Keeps a row unless it is blank, and stops the reader as soon as there are too many. */
export const addRow = (rows: SheetRow[], row: SheetRow) => {
  if (row.cells.length > MAX_COLUMNS) {
    row.cells = row.cells.slice(0, MAX_COLUMNS);
  }
  if (row.cells.some(isFilled) && rows.push(row) > MAX_SHEET_ROWS) {
    throw new FileError({code: 'too-many-rows', cause: 'rows'});
  }
};
