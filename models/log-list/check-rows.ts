import {createPacer, type Task} from '../task';
import {cellText} from './cell-text';
import {looksLikeColumnNumbers, numbersTheColumns} from './column-numbers';
import type {LogList} from './log-list';
import {readLogNumber} from './log-number-cell';
import {secondBlockStart, type CompleteMapping} from './mapping';
import {readLog, type LogRow} from './read-log';
import type {InvalidReason, RowNote, SkippedRow, WarningReason} from './row-notes';
import {isFilled, type SheetRow} from './sheet';
import {createShiftCheck} from './shifted-cells';
import {createTotalSpotter, hasDigit, totalLabel} from './total-rows';
import {readVolume} from './volume-cell';

/** Every row of a list, judged without regard to the mode or to what is stored. */
export type CheckedRows = {
  /** The first valid row of each log number. */
  logs: LogRow[];
  repeats: SkippedRow[];
  invalid: RowNote<InvalidReason>[];
  /** Warnings that hold whether or not their row is added. */
  warnings: RowNote<WarningReason>[];
};

const ROWS_PER_CLOCK_CHECK = 100;

const wholeRow = ({cells}: SheetRow) => cells.filter(isFilled).map(cellText).join(' | ');

export const checkRows = async (list: LogList, mapping: CompleteMapping, task: Task = {}) => {
  const {logNumber: logColumn, volume: volumeColumn} = mapping.columns;
  const nextBlock = secondBlockStart(list);
  const blockEnd = nextBlock !== undefined && logColumn < nextBlock ? nextBlock : undefined;
  const isShifted = createShiftCheck(list, mapping);
  const totals = createTotalSpotter();
  const firstRows = new Map<string, LogRow>();
  const withoutDigit: LogRow[] = [];
  const checked: CheckedRows = {logs: [], repeats: [], invalid: [], warnings: []};

  const judge = (sheetRow: SheetRow) => {
    const {number: row, cells} = sheetRow;
    if (sheetRow.mayHideRows) {
      checked.warnings.push({row, reason: 'may-hide-rows', text: wholeRow(sheetRow)});
    }
    if (numbersTheColumns(sheetRow) || looksLikeColumnNumbers(sheetRow, logColumn, volumeColumn)) {
      checked.invalid.push({row, reason: 'column-numbers', text: wholeRow(sheetRow)});
      return;
    }
    const logNumber = readLogNumber(cells[logColumn]);
    const volume = readVolume(cells[volumeColumn]);
    const label = totalLabel(sheetRow, logColumn, blockEnd);
    if (label !== undefined || (volume !== undefined && totals.isTotal(logNumber, volume))) {
      checked.invalid.push({row, reason: 'total-row', text: label ?? wholeRow(sheetRow)});
      totals.passTotal();
      return;
    }
    const result = isShifted(sheetRow)
      ? {row, reason: 'extra-cells' as const, text: wholeRow(sheetRow)}
      : readLog(sheetRow, mapping, {logNumber, volume});
    if ('reason' in result) {
      checked.invalid.push(result);
      totals.passRow('invalid', logNumber, volume);
      return;
    }
    const first = firstRows.get(logNumber);
    totals.passRow(first ? 'repeated' : 'valid', logNumber, volume);
    if (first) {
      checked.repeats.push({row, logNumber, volume: result.volume, keptVolume: first.volume});
      return;
    }
    firstRows.set(logNumber, result);
    checked.logs.push(result);
    if (!hasDigit(logNumber)) {
      withoutDigit.push(result);
    }
  };

  const pacer = createPacer(task);
  for (let start = 0; start < list.rows.length; start += ROWS_PER_CLOCK_CHECK) {
    list.rows.slice(start, start + ROWS_PER_CLOCK_CHECK).forEach(judge);
    if (pacer.isDue()) {
      await pacer.pause(start / list.rows.length);
    }
  }

  if (withoutDigit.length * 2 < checked.logs.length) {
    for (const {row, logNumber, warnings} of withoutDigit) {
      warnings.push({row, reason: 'log-without-digit', text: logNumber});
    }
  }
  return checked;
};
