import {FileError} from '../../models/file-error';
import {unwrapText} from '../../models/formula-guard';
import {holdsOnlyLeftovers} from '../../models/log-list/cell-shape';
import {
  isFilled,
  MAX_CELL_LENGTH,
  MAX_COLUMNS,
  MAX_SHEET_ROWS,
  type MergedRange,
  type Sheet,
  type SheetRow,
} from '../../models/log-list/sheet';

export const textCell = (text: string) =>
  unwrapText(text.length > MAX_CELL_LENGTH ? text.slice(0, MAX_CELL_LENGTH) : text);

/** Collects what any format's reader finds, and stops it as soon as there are too many rows. */
export const createSheetBuilder = () => {
  const rows: SheetRow[] = [];
  const mergesByRow = new Map<number, MergedRange[]>();
  const hiddenRows: SheetRow[] = [];
  let usedRows: number | undefined;
  let hasFilter = false;

  return {
    /** Tells whether the row was kept. */
    addRow(row: SheetRow, isHidden = false) {
      if (row.cells.length > MAX_COLUMNS) {
        row.cells = row.cells.slice(0, MAX_COLUMNS);
      }
      if (!row.cells.some(isFilled)) {
        return false;
      }
      // Formulas may be filled far down a form. Its unused rows do not count toward the limit.
      if (rows.length >= MAX_SHEET_ROWS) {
        if (holdsOnlyLeftovers(row.cells)) {
          return false;
        }
        usedRows ??= rows.filter(({cells}) => !holdsOnlyLeftovers(cells)).length;
        if (++usedRows > MAX_SHEET_ROWS) {
          throw new FileError({code: 'too-many-rows', cause: 'rows'});
        }
      }
      if (isHidden) {
        hiddenRows.push(row);
      }
      rows.push(row);
      return true;
    },

    addMerge(merge: MergedRange) {
      const merges = mergesByRow.get(merge.top) ?? [];
      mergesByRow.set(merge.top, merges);
      merges.push(merge);
    },

    /** A file marks a row as hidden, and says only of the whole sheet that it is filtered. */
    noteFilter() {
      hasFilter = true;
    },

    finish(facts: Partial<Pick<Sheet, 'name' | 'otherSheets' | 'separator'>> = {}): Sheet {
      for (const row of hasFilter ? hiddenRows : []) {
        row.isFilteredOut = true;
      }
      for (const row of mergesByRow.size > 0 ? rows : []) {
        row.merges = mergesByRow.get(row.number);
      }
      return {name: null, otherSheets: 0, separator: null, ...facts, rows};
    },
  };
};

export type SheetBuilder = ReturnType<typeof createSheetBuilder>;

/** The first visible sheet. Where all are hidden, a spreadsheet shows the first. */
export const chooseSheet = <Tab extends {isHidden: boolean}>(tabs: Tab[]) => {
  const [first = tabs[0], ...others] = tabs.filter(({isHidden}) => !isHidden);
  return {first, otherSheets: others.length};
};
