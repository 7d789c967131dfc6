import type {Volume} from '../volume';
import type {Line} from './lines';

/** Some rows in a run. The office's sum may or may not take in the invalid ones. */
export type Span = {count: number; volume: Volume; validCount: number; validVolume: Volume};

/** Totals nest, so one may reach back over several bands and subtotals. */
const MAX_BREAKS = 30;

export const isNear = (volume: Volume, sum: Volume, share: number) =>
  Math.abs(volume - sum) <= sum * share;

/** Equal but for figures that were each rounded to 2 decimals. */
export const isSumOf = (volume: Volume, sum: Volume, figures: number) =>
  Math.abs(volume - sum) <= 50 * Math.sqrt(figures + 1);

export const counts = ({validCount, count}: Span, number: number) =>
  number >= validCount && number <= count;

/** Adds up the logs as they pass, to tell what a later row may be the sum of. */
export const createSums = () => {
  const all: Span = {count: 0, volume: 0, validCount: 0, validVolume: 0};
  let atLastTotal = {...all};
  let breaks: Span[] = [];
  const run = {largest: 0, sum: 0};

  const since = (earlier: Span): Span => ({
    count: all.count - earlier.count,
    volume: all.volume - earlier.volume,
    validCount: all.validCount - earlier.validCount,
    validVolume: all.validVolume - earlier.validVolume,
  });
  const markBreak = () => {
    run.largest = run.sum = 0;
    if (breaks.at(-1)?.count !== all.count) {
      breaks = [...breaks.slice(-MAX_BREAKS), {...all}];
    }
  };

  return {
    all: all as Readonly<Span>,
    /** Of the sure logs since the last row that was no log. */
    run: run as Readonly<typeof run>,
    sinceLastTotal: () => since(atLastTotal),
    add: ({reading, volume = 0}: Line, isSure: boolean) => {
      if (isSure) {
        run.largest = Math.max(run.largest, volume);
        run.sum += volume;
      }
      all.count++;
      all.volume += volume;
      if ('volume' in reading) {
        all.validCount++;
        all.validVolume += volume;
      }
    },
    markBreak,
    markTotal: () => {
      markBreak();
      atLastTotal = {...all};
    },
    /** The runs of two or more rows above that add up to this volume. */
    summedBy: (volume: Volume) => {
      const matching = (spans: Span[], matches: (sum: Volume, count: number) => boolean) =>
        spans.filter(
          span =>
            span.count > 1 &&
            span.volume > 0 &&
            (matches(span.volume, span.count) || matches(span.validVolume, span.count)),
        );
      return [
        ...matching([all, since(atLastTotal)], sum => isNear(volume, sum, 0.01)),
        ...matching(breaks.map(since), (sum, count) => isSumOf(volume, sum, count)),
      ];
    },
  };
};

export type Sums = ReturnType<typeof createSums>;
