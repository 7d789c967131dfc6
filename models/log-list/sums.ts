import type {Volume} from '../volume';
import {patternOf} from './likeness';
import type {Row} from './row';
import type {Table} from './tables';

/** Totals nest, so one may reach back over several bands and subtotals. */
const MAX_BREAKS = 30;

/** How far the sum of this many figures may be out, if each was rounded to 2 decimals. */
export const roundingGap = (count: number): Volume => 100 * Math.sqrt(count);

const isSumOf = (volume: Volume, sum: Volume, count: number) =>
  sum > 0 && Math.abs(volume - sum) <= roundingGap(count);

/** Adds up the logs as they pass, to tell what a later row may be the sum of. */
export const createSums = () => {
  const above = {
    count: 0,
    volume: 0,
    // The office's sum may or may not take in the invalid and struck-out rows.
    keptCount: 0,
    keptVolume: 0,
    /** The volume since the last row that was no log. */
    run: 0,
    largest: 0,
    table: undefined as Table | undefined,
    /** The last total, if no log has come since. */
    total: undefined as Row | undefined,
  };
  const breaks = [{...above}];
  /** What the totals so far have in their log-number cells. */
  const totals = new Set<string>();

  const addLog = ({volume = 0, status, warnings, table}: Row) => {
    above.count++;
    above.volume += volume;
    above.run += volume;
    above.table = table;
    above.total = undefined;
    if (status === 'added') {
      above.keptCount++;
      above.keptVolume += volume;
      if (volume > above.largest && !warnings.some(warning => warning.startsWith('log'))) {
        above.largest = volume;
      }
    }
  };

  const addBreak = (row: Row) => {
    above.run = 0;
    if (row.reason === 'total-row') {
      totals.add(patternOf(row));
      above.total = above.count > 0 ? row : undefined;
    }
    if (breaks.at(-1)?.count !== above.count && breaks.push({...above}) > MAX_BREAKS) {
      breaks.splice(1, 1);
    }
  };

  /** The longest run of logs above that adds up to this volume. */
  const summedBy = (volume: Volume) =>
    breaks
      .map(start => ({
        isWhole: start.count === 0,
        count: above.count - start.count,
        volume: above.volume - start.volume,
        keptCount: above.keptCount - start.keptCount,
        keptVolume: above.keptVolume - start.keptVolume,
      }))
      .find(run => [run.volume, run.keptVolume].some(sum => isSumOf(volume, sum, run.count)));

  return {above, totals, addLog, addBreak, summedBy};
};

export type Sums = ReturnType<typeof createSums>;

/** How many of the rows from `start` on that `belongs` takes add up to this volume, or else 0. */
export const runOf = (
  volume: Volume,
  rows: Row[],
  start: number,
  belongs: (row: Row) => boolean,
) => {
  let [end, sum] = [start, 0];
  for (let row = rows[end]; row?.volume && sum < volume && belongs(row); row = rows[end]) {
    sum += row.volume;
    if (isSumOf(volume, sum, ++end - start)) {
      return end - start;
    }
  }
  return 0;
};
