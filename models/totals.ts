import type {Totals} from './entities';
import type {Volume} from './volume';

export const NO_TOTALS: Totals = {count: 0, volume: 0};

/** Exact, since volumes are integers. */
export const totalsOf = (logs: {volume: Volume | undefined}[]): Totals => ({
  count: logs.length,
  volume: logs.reduce((sum, {volume}) => sum + (volume ?? 0), 0),
});

export const sumTotals = (parts: Totals[]): Totals => ({
  count: parts.reduce((sum, {count}) => sum + count, 0),
  volume: totalsOf(parts).volume,
});
