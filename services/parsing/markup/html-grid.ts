import {MAX_COLUMNS, type Cell, type SheetRow} from '../../../models/log-list/sheet';
import type {SheetBuilder} from '../sheet-builder';

type Table = {
  /** The column of the cell that holds this table. */
  left: number;
  hasRows: boolean;
  /** By column, the last row that a cell from above reaches down to. */
  takenUntil: number[];
};

/** Lays a page's tables out on one sheet, as Excel does: a table in a cell starts at that cell. */
export const createHtmlGrid = (sheet: SheetBuilder) => {
  const tables: Table[] = [];
  let row: SheetRow = {number: 0, cells: []};
  let column = 0;
  let nextColumn = 0;

  const nextRow = () => {
    sheet.addRow(row);
    row = {number: row.number + 1, cells: []};
  };
  const openTable = () => {
    const table: Table = {left: tables.length > 0 ? column : 0, hasRows: false, takenUntil: []};
    tables.push(table);
    return table;
  };
  const openRow = (table: Table) => {
    if (table.hasRows || tables.length === 1 || row.cells[column] !== undefined) {
      nextRow();
    }
    table.hasRows = true;
    nextColumn = table.left;
  };
  // Some programs leave out the <table>, or its first <tr>.
  const innerTable = () => tables.at(-1) ?? openTable();

  return {
    nextRow,
    openTable,
    isInTable: () => tables.length > 0,
    closeTable: () => tables.pop(),
    openRow: () => openRow(innerTable()),

    openCell(height: number, width: number) {
      const table = innerTable();
      if (!table.hasRows) {
        openRow(table);
      }
      column = nextColumn;
      while ((table.takenUntil[column] ?? 0) >= row.number) {
        column++;
      }
      nextColumn = Math.min(column + width, MAX_COLUMNS);
      if (height > 1 || width > 1) {
        const bottom = row.number + height - 1;
        sheet.addMerge({top: row.number, bottom, left: column, right: nextColumn - 1});
        for (let covered = column; covered < nextColumn; covered++) {
          table.takenUntil[covered] = bottom;
        }
      }
    },

    put(cell: Cell) {
      if (column < MAX_COLUMNS) {
        row.cells[column] ??= cell;
      }
    },
  };
};
