import {FileError} from '../../models/file-error';
import {unwrapText} from '../../models/formula-guard';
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

// The group is a whole number. The rest is a zero, as text or as a dash, or an error value.
const LEFT_BY_FORMULA = /^\s*(?:-|0*[.,]?0+|(\d+)\.?|#[A-Z/0]+[!?]|#N\/A)\s*$/;

const contentOf = (cells: SheetRow['cells']) => {
  let content: 'blank' | 'leftovers' = 'blank';
  let wholeNumbers = 0;
  for (let column = 0; column < cells.length; column++) {
    const cell = cells[column];
    if (cell !== '' && isFilled(cell)) {
      const leftover = LEFT_BY_FORMULA.exec(String(typeof cell === 'object' ? cell.value : cell));
      if (!leftover || (leftover[1] !== undefined && ++wholeNumbers > 1)) {
        return 'data';
      }
      content = 'leftovers';
    }
  }
  return content;
};

/** Collects what any format's reader finds, and stops it as soon as there are too many rows. */
export const createSheetBuilder = () => {
  const rows: SheetRow[] = [];
  const merges: MergedRange[] = [];
  const hiddenRows: SheetRow[] = [];
  let dataRows = 0;
  let hasFilter = false;

  return {
    /** Tells whether the row was kept. */
    addRow(row: SheetRow, isHidden = false) {
      if (row.cells.length > MAX_COLUMNS) {
        row.cells = row.cells.slice(0, MAX_COLUMNS);
      }
      const content = contentOf(row.cells);
      if (content === 'blank' || (content === 'leftovers' && rows.length >= MAX_SHEET_ROWS)) {
        return false;
      }
      if (content === 'leftovers') {
        row.mayBeUnused = true;
      } else if (++dataRows > MAX_SHEET_ROWS) {
        throw new FileError({code: 'too-many-rows', cause: 'rows'});
      }
      if (isHidden) {
        hiddenRows.push(row);
      }
      rows.push(row);
      return true;
    },

    addMerge(merge: MergedRange) {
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
      return {name: null, otherSheets: 0, separator: null, ...facts, rows, merges};
    },
  };
};

export type SheetBuilder = ReturnType<typeof createSheetBuilder>;

/** The first visible sheet. Where all are hidden, a spreadsheet shows the first. */
export const chooseSheet = <Tab extends {isHidden: boolean}>(tabs: Tab[]) => {
  const [first = tabs[0], ...others] = tabs.filter(({isHidden}) => !isHidden);
  return {first, otherSheets: others.length};
};
