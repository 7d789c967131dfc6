import {forEachPaced} from '../paced';
import type {Task} from '../task';
import {roundToHundredths, type Volume} from '../volume';
import type {InvalidReason, LogRow, NotLog, Repeat, RowNote, WarningReason} from './row-notes';
import {hasRow, mergeByRow} from './row-order';

/** A figure that the list may mean as the sum of all its logs. */
export type PrintedTotal = {row: number; volume: Volume};

/** What the app makes of each row, before the clerk has a say. Each list is in row order. */
type Verdicts = {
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

export const noVerdicts = (): Verdicts => ({
  valid: [],
  invalid: [],
  notLogs: [],
  warnings: [],
  totals: [],
  filteredOut: new Set(),
});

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
    },
    finish: (totals = verdicts.totals): CheckedRows => {
      const {invalid, notLogs, warnings, filteredOut} = verdicts;
      const filteredOutCount =
        filteredOut.size && logs.filter(({row}) => filteredOut.has(row)).length;
      const ownTotal = nearestTotal(totals, sum);
      const counted = {logs, repeats, leftOut: [], ownTotal, filteredOutCount};
      return {...counted, invalid, notLogs, warnings, verdicts};
    },
  };
};

/** By row number: whether a row that the app is unsure of is to be imported. */
export type Wishes = ReadonlyMap<number, boolean>;

/** The clerk's last word: rows that were taken for no log come in, and valid ones are left out. */
export const overrule = async (
  verdicts: Verdicts,
  wishes: Wishes,
  task: Task,
): Promise<CheckedRows> => {
  const takenIn = verdicts.notLogs.flatMap(({row, log}) => (log && wishes.get(row) ? [log] : []));
  const isStillNoLog = ({row}: {row: number}) => !wishes.get(row) || !hasRow(takenIn, row);
  const rows = createRowCollector(verdicts);
  const leftOut: LogRow[] = [];
  await forEachPaced(mergeByRow(verdicts.valid, takenIn), task, log =>
    wishes.get(log.row) === false ? leftOut.push(log) : rows.add(log),
  );
  return {
    ...rows.finish(verdicts.totals.filter(isStillNoLog)),
    notLogs: verdicts.notLogs.filter(isStillNoLog),
    leftOut,
  };
};
