import type {Volume} from '../volume';
import {labelIn, type Label} from './label-words';
import {compareCells, countsOn, entryOf, isAlike, labelBeside, type Entry} from './likeness';
import type {Line} from './lines';

export const NEIGHBOURS = 8;

/** How a row stands out from the logs around it. */
export type Traits = {
  entry: Entry;
  /** Its log number is of the same series as theirs. */
  isLikeOthers: boolean;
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
  /** Of the logs around it. */
  largest: Volume;
};

const mayBeLog = ({isNumbered, volume, logNumber}: Line) =>
  isNumbered && volume !== undefined && !labelIn(logNumber);

/** The logs to hold a row against: those above it, or for the first, the rows that follow. */
export const neighboursOf = (lines: Line[], index: number, above: Line[]) => {
  if (above.length > 0) {
    return above;
  }
  const below = lines.slice(index + 1, index + 1 + NEIGHBOURS * 2);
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
export const traitsOf = (
  line: Line,
  next: Line | undefined,
  {above, others}: {above: Line[]; others: Line[]},
  columns: number[],
): Traits => {
  const label = labelIn(line.logNumber);
  const startsSeries =
    !!next &&
    mayBeLog(next) &&
    next.volume !== line.volume &&
    line.isNumbered &&
    isAlike(line, [next]);
  const isOnlyLog = others.length === 0 && line.logNumber !== '' && !label;
  const isLikeOthers = isOnlyLog || startsSeries || isAlike(line, others);
  const cells = compareCells(line.source, others, columns);
  return {
    entry: entryOf(line, isLikeOthers),
    isLikeOthers,
    isSparse: cells === 'sparse',
    isFull: cells === 'full',
    countsOn: countsOn(line.source, above, columns),
    label: isLikeOthers ? undefined : label,
    labelBeside: labelBeside(line.source, others, columns),
    isClosing: !next || !(mayBeLog(next) || isAlike(next, others)),
    largest: Math.max(0, ...others.map(({volume = 0}) => volume)),
  };
};
