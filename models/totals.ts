import type {Totals} from './entities';

export const NO_TOTALS: Totals = {count: 0, volume: 0};

/** Exact, since volumes are integers. */
export const addTotals = (a: Totals, b: Totals): Totals => ({
  count: a.count + b.count,
  volume: a.volume + b.volume,
});
