import type {Volume} from '../volume';
import {labelIn, type Label} from './label-words';
import {compareCells, countsOn, entryOf, isAlike, labelBeside, type Entry} from './likeness';
import type {Line} from './lines';
import type {Sums} from './sums';

/** A row in its place: among all the lines, and under the logs that `sums` has seen. */
export type Place = {
  line: Line;
  index: number;
  lines: Line[];
  sums: Sums;
  hasTotals: boolean;
  /** No log has come since the last total. */
  isUnderTotal: boolean;
};

/** How a row stands out from the logs around it. */
export type Traits = {
  entry: Entry;
  /** Its log number is of the same series as theirs. */
  isLikeOthers: boolean;
  /** It is not, but the next row's is like it. So is a grand total under a subtotal. */
  startsSeries: boolean;
  /** It leaves out half or more of the other cells that they fill. */
  isSparse: boolean;
  /** It fills most of those. With only two columns, a row is neither. */
  isFull: boolean;
  countsOn: boolean;
  /** A word such as "Total" in the log-number cell, and in another. */
  label: Label | undefined;
  labelBeside: Label | undefined;
  /** The next row is no log. */
  isClosing: boolean;
  /** Whether one of the next few rows is like the logs above. */
  hasLogsBelow: () => boolean;
  /** Of the logs around it. */
  largest: Volume;
};

const mayBeLog = ({isNumbered, volume, logNumber}: Line) =>
  isNumbered && volume !== undefined && !labelIn(logNumber);

/** The logs to hold a row against: those above it, or for the first, the rows that follow. */
const neighboursOf = (above: Line[], below: Line[]) => {
  if (above.length > 0) {
    return above;
  }
  const numbered = below.filter(mayBeLog);
  const others =
    numbered.length > 0
      ? numbered
      : below.filter(
          ({logNumber, volume}) => logNumber && volume !== undefined && !labelIn(logNumber),
        );
  return others.slice(0, 3);
};

/** `columns` are the table's other than the log number and the volume. */
export const traitsOf = (line: Line, above: Line[], below: Line[], columns: number[]): Traits => {
  const others = neighboursOf(above, below);
  const [next] = below;
  const label = labelIn(line.logNumber);
  const isOnlyLog = others.length === 0 && line.logNumber !== '' && !label;
  const isLikeOthers = isOnlyLog || isAlike(line, others);
  const startsSeries =
    !isLikeOthers &&
    !!next &&
    mayBeLog(next) &&
    next.volume !== line.volume &&
    line.isNumbered &&
    isAlike(line, [next]);
  const cells = compareCells(line.source, others, columns);
  return {
    entry: entryOf(line, isLikeOthers || startsSeries),
    isLikeOthers,
    startsSeries,
    isSparse: cells === 'sparse',
    isFull: cells === 'full',
    countsOn: countsOn(line.source, above, columns),
    label: isLikeOthers ? undefined : label,
    labelBeside: labelBeside(line.source, others, columns),
    isClosing: !next || !(mayBeLog(next) || isAlike(next, others)),
    hasLogsBelow: () => below.some(row => isAlike(row, above)),
    largest: Math.max(0, ...others.map(({volume = 0}) => volume)),
  };
};
