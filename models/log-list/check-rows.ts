import {createPacer, type Task} from '../task';
import {cellText} from './cell-text';
import {looksLikeColumnNumbers, numbersTheColumns} from './column-numbers';
import type {LogList} from './log-list';
import {readLogNumber} from './log-number-cell';
import {secondBlockStart, type CompleteMapping} from './mapping';
import {readLog, type LogRow} from './read-log';
import {createRowCollector, type CheckedRows, type Verdicts} from './checked-rows';
import {isFilled, type SheetRow} from './sheet';
import {createShiftCheck} from './shifted-cells';
import {createTotalSpotter, hasDigit, totalLabel} from './total-rows';
import {readVolume} from './volume-cell';

export type {CheckedRows};

const ROWS_PER_CLOCK_CHECK = 100;

const wholeRow = ({cells}: SheetRow) => cells.filter(isFilled).map(cellText).join(' | ');

export const checkRows = async (list: LogList, mapping: CompleteMapping, task: Task = {}) => {
  const {logNumber: logColumn, volume: volumeColumn} = mapping.columns;
  const nextBlock = secondBlockStart(list);
  const blockEnd = nextBlock !== undefined && logColumn < nextBlock ? nextBlock : undefined;
  const isShifted = createShiftCheck(list, mapping);
  const totals = createTotalSpotter();
  const seen = new Set<string>();
  const withoutDigit: LogRow[] = [];
  const checked: Verdicts = {
    valid: [],
    invalid: [],
    notLogs: [],
    warnings: [],
    totals: [],
    filteredOut: new Set(),
  };
  const rows = createRowCollector(checked);

  const judge = (sheetRow: SheetRow) => {
    const {number: row, cells} = sheetRow;
    const logNumber = readLogNumber(cells[logColumn]);
    if (sheetRow.mayHideRows) {
      checked.warnings.push({row, logNumber, reason: 'may-hide-rows', text: wholeRow(sheetRow)});
    }
    if (numbersTheColumns(sheetRow) || looksLikeColumnNumbers(sheetRow, logColumn, volumeColumn)) {
      checked.notLogs.push({
        row,
        logNumber,
        log: null,
        reason: 'column-numbers',
        text: wholeRow(sheetRow),
      });
      return;
    }
    const volume = readVolume(cells[volumeColumn]);
    const label = totalLabel(sheetRow, logColumn, blockEnd);
    if (label !== undefined || (volume !== undefined && totals.isTotal(logNumber, volume))) {
      const log = readLog(sheetRow, mapping);
      checked.totals.push(...(volume === undefined ? [] : [{row, volume}]));
      checked.notLogs.push({
        row,
        logNumber,
        log: 'reason' in log ? null : log,
        reason: 'total-row',
        text: label ?? wholeRow(sheetRow),
      });
      totals.passTotal();
      return;
    }
    const result = isShifted(sheetRow)
      ? {row, logNumber, reason: 'extra-cells' as const, text: wholeRow(sheetRow)}
      : readLog(sheetRow, mapping);
    if ('reason' in result) {
      checked.invalid.push(result);
      totals.passRow('invalid', logNumber, volume);
      return;
    }
    totals.passRow(seen.has(logNumber) ? 'repeated' : 'valid', logNumber, volume);
    seen.add(logNumber);
    checked.valid.push(result);
    rows.add(result);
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

  if (withoutDigit.length * 2 < checked.valid.length) {
    for (const log of withoutDigit) {
      const {row, logNumber} = log;
      log.warnings = [
        ...log.warnings,
        {row, logNumber, reason: 'log-without-digit', text: logNumber},
      ];
    }
  }
  return rows.finish();
};
