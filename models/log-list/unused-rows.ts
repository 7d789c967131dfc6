import {cellText} from './cell-text';
import type {Cell, SheetRow} from './sheet';

const holds = (cell: Cell | undefined, pattern: RegExp) => !!cell && pattern.test(cellText(cell));

/**
 * A form's line that nobody has filled in: a running number, and what its formulas make of nothing.
 * In the log-number column, that number would be a log of 0 m³, and an error a log that is lost.
 */
export const isUnusedRow = (
  {mayBeUnused, cells}: SheetRow,
  logColumn: number,
  volumeColumn: number,
) =>
  mayBeUnused === true &&
  !holds(cells[logColumn], /[1-9#]/) &&
  !holds(cells[volumeColumn], /[1-9]/);

/** Before the columns are chosen, only a number under a log number's heading makes it count. */
export const countsTowardLimit = ({mayBeUnused, cells}: SheetRow, logColumn: number) =>
  !mayBeUnused || holds(cells[logColumn], /[1-9]/);
