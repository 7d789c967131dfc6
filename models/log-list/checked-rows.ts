import {roundToHundredths, type Volume} from '../volume';
import type {InvalidReason, LogRow, NotLog, Repeat, RowNote, WarningReason} from './row-notes';

/** A figure that the list may mean as the sum of all its logs. */
export type PrintedTotal = {row: number; volume: Volume};

/** What the app makes of each row, before the clerk has a say. Each list is in row order. */
export type Verdicts = {
  /** Repeats included. */
  valid: LogRow[];
  invalid: RowNote<InvalidReason>[];
  notLogs: NotLog[];
  /** Those that hold whether or not their row is added. A log carries its own. */
  warnings: RowNote<WarningReason>[];
  totals: PrintedTotal[];
  /** The numbers of the rows that a filter hides. */
  filteredOut: Set<number>;
};

export type OwnTotal = PrintedTotal & {
  /** The valid rows, repeats included, less the total. 0 if they agree to 2 decimals. */
  difference: Volume;
};

/** Every row of a list, whatever the mode and the stored logs. Each list is in row order. */
export type CheckedRows = Pick<Verdicts, 'invalid' | 'notLogs' | 'warnings'> & {
  /** The first valid row of each log number. */
  logs: LogRow[];
  repeats: Repeat[];
  /** Valid rows that the clerk has left out. */
  leftOut: LogRow[];
  /** Null if the list prints none. */
  ownTotal: OwnTotal | null;
  /** How many of `logs` a filter hides in the spreadsheet. */
  filteredOutCount: number;
  verdicts: Verdicts;
};

const HALF_A_HUNDREDTH: Volume = 50;

const nearestTotal = (totals: PrintedTotal[], sum: Volume) =>
  totals.reduce<OwnTotal | null>((nearest, total) => {
    const gap = sum - total.volume;
    const agrees =
      Math.abs(gap) < HALF_A_HUNDREDTH ||
      roundToHundredths(sum) === roundToHundredths(total.volume);
    const difference = agrees ? 0 : gap;
    return nearest && Math.abs(nearest.difference) <= Math.abs(difference)
      ? nearest
      : {...total, difference};
  }, null);

/** Takes rows in order, and keeps the first of each log number. */
export const createRowCollector = (verdicts: Verdicts) => {
  const firstRows = new Map<string, LogRow>();
  const logs: LogRow[] = [];
  const repeats: Repeat[] = [];
  const {filteredOut} = verdicts;
  let filteredOutCount = 0;
  let sum = 0;
  return {
    add: (log: LogRow) => {
      const {row, logNumber, volume} = log;
      const first = firstRows.get(logNumber);
      sum += volume;
      if (first) {
        repeats.push({row, logNumber, volume, keptRow: first.row, keptVolume: first.volume});
        return;
      }
      firstRows.set(logNumber, log);
      logs.push(log);
      filteredOutCount += Number(filteredOut.has(row));
    },
    finish: (totals = verdicts.totals): CheckedRows => {
      const {invalid, notLogs, warnings} = verdicts;
      const ownTotal = nearestTotal(totals, sum);
      const counted = {logs, repeats, leftOut: [], ownTotal, filteredOutCount};
      return {...counted, invalid, notLogs, warnings, verdicts};
    },
  };
};

/**
 * The clerk's last word. Of the rows numbered in `overruled`, one that was taken for no log is
 * imported, and a valid one is left out. Earlier overrules in `checked` are forgotten.
 */
export const overrule = ({verdicts}: CheckedRows, overruled: ReadonlySet<number>): CheckedRows => {
  const takenIn = verdicts.notLogs.flatMap(({row, log}) =>
    log && overruled.has(row) ? [log] : [],
  );
  const rows = createRowCollector(verdicts);
  const leftOut: LogRow[] = [];
  const waiting = [...takenIn];
  for (const log of verdicts.valid) {
    while (waiting[0] && waiting[0].row < log.row) {
      rows.add(waiting[0]);
      waiting.shift();
    }
    if (overruled.has(log.row)) {
      leftOut.push(log);
    } else {
      rows.add(log);
    }
  }
  waiting.forEach(rows.add);
  return {
    ...rows.finish(verdicts.totals.filter(({row}) => !overruled.has(row))),
    notLogs: verdicts.notLogs.filter(({row, log}) => !log || !overruled.has(row)),
    leftOut,
  };
};
