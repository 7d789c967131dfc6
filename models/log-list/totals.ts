import {labelIn} from './label-words';
import {compareCells, isAlike} from './likeness';
import type {Line} from './lines';
import type {Place, Traits} from './row-traits';
import {counts, isNear, isSumOf} from './sums';

const MAX_GROUP = 1000;
/** Totals and bands that may stand between a total and its first log. */
const MAX_LEVELS = 5;
const MAX_SUMMARY = 40;
/** From this many rows on, no log equals their sum by chance. */
const MANY = 5;

const isCalledTotal = ({line: {volume, logNumber}, sums}: Place, traits: Traits) => {
  const {entry, label, labelBeside, isSparse, countsOn, largest} = traits;
  const section = sums.sinceLastTotal();
  const isLarge = !volume || section.count < 2 || volume >= largest;
  if (label === 'total' || label === 'carried') {
    // TOTAL-1 may be a log, and then its volume is an ordinary one.
    return entry === 'words' || (isLarge && (isSparse || /[ :]/.test(logNumber)));
  }
  if (!labelBeside || labelBeside === 'average' || countsOn || entry === 'code') {
    return false;
  }
  if (entry !== 'count') {
    return isLarge || isSparse;
  }
  // Log 2 of Total Timber Ltd may well come third.
  const spans = volume ? sums.summedBy(volume) : [section, sums.all];
  return (isLarge && isSparse) || spans.some(span => counts(span, Number(logNumber)));
};

const sumsRowsAbove = ({line, sums}: Place, traits: Traits) => {
  const {entry, isLikeOthers, isSparse, isFull, countsOn, isClosing} = traits;
  const mentioned = (line.logNumber.match(/\d+/g) ?? []).map(Number);
  return sums.summedBy(line.volume ?? 0).some(span => {
    const givesCount = mentioned.some(number => counts(span, number));
    const isBeyondChance =
      isSumOf(line.volume ?? 0, span.volume, span.count) && (isSparse || span.count >= MANY);
    if (entry === 'words' || (entry === 'phrase' && givesCount)) {
      return true;
    }
    if (countsOn) {
      return false;
    }
    // Among logs numbered 1, 2, 3… a count is like the others too.
    return isLikeOthers
      ? givesCount && (isBeyondChance || (isClosing && !isFull))
      : givesCount || isBeyondChance || entry === 'empty' || entry === 'phrase';
  });
};

/** One log does not add up to much, so the row must look like a total too. */
const repeatsOnlyLog = ({line, sums, hasTotals}: Place, {isSparse, isFull}: Traits) => {
  const {count, volume} = sums.sinceLastTotal();
  return (
    count === 1 && isSumOf(line.volume ?? -1e6, volume, 0) && (isSparse || (hasTotals && !isFull))
  );
};

/** A pivot table prints each total above its logs. */
const sumsRowsBelow = (
  {line: {volume = 0}, index, lines, sums, hasTotals}: Place,
  traits: Traits,
) => {
  if (sums.all.count > 0 && !hasTotals) {
    return false;
  }
  const end = Math.min(lines.length, sums.all.count === 0 ? Infinity : index + MAX_GROUP);
  let sum = 0;
  let count = 0;
  for (let at = index + 1; at < end && sum <= volume * 2; at++) {
    const next = lines[at];
    if (next?.volume !== undefined && next.isNumbered && next.volume <= volume) {
      sum += next.volume;
      count++;
    } else if (count > 0 ? next?.volume !== undefined : at > index + MAX_LEVELS) {
      break;
    }
  }
  const isEnough = count > 1 ? !traits.isFull : traits.isSparse || (hasTotals && !traits.isFull);
  return sum > 0 && isSumOf(volume, sum, count) && isEnough;
};

/** A total that is out of date, or brought from another file, is still far too large for a log. */
const dwarfsTheLogs = ({line: {volume = 0}, sums}: Place, {isSparse, isClosing, largest}: Traits) =>
  largest > 0 &&
  volume > largest * 2 &&
  (isSparse ||
    (isClosing &&
      [sums.all, sums.sinceLastTotal()].some(span => isNear(volume, span.volume, 0.2))));

export const isTotal = (place: Place, traits: Traits) => {
  if (isCalledTotal(place, traits)) {
    return true;
  }
  if (place.line.volume === undefined) {
    return false;
  }
  const isUnlike = traits.entry !== 'code' && traits.entry !== 'count' && !traits.countsOn;
  return (
    sumsRowsAbove(place, traits) ||
    (isUnlike && [repeatsOnlyLog, sumsRowsBelow, dwarfsTheLogs].some(test => test(place, traits)))
  );
};

/**
 * How many rows, from this one on, split the whole list's volume by species, grade or size. They
 * are unlike the logs, and add up to the same.
 */
export const summaryLength = ({index, lines, sums}: Place, logs: Line[], columns: number[]) => {
  const isSummaryRow = (line: Line) => {
    const cells = compareCells(line.source, logs, columns);
    // A second series of log numbers is unlike the first too.
    const mayBeLogNumber = line.isNumbered && /^\S*[A-Z]\S*$/.test(line.logNumber);
    return (
      line.volume !== undefined &&
      !labelIn(line.logNumber) &&
      (isAlike(line, logs) || mayBeLogNumber
        ? cells === 'sparse'
        : cells !== 'full' || (!line.isNumbered && line.logNumber !== ''))
    );
  };
  const run = lines.slice(index, index + Math.min(MAX_SUMMARY, sums.all.count));
  let sum = 0;
  for (const [at, line] of run.entries()) {
    if (!isSummaryRow(line)) {
      break;
    }
    sum += line.volume ?? 0;
    const next = lines[index + at + 1];
    const isLast = !next?.isNumbered || !(isSummaryRow(next) || isAlike(next, logs));
    if (at > 0 && isLast && isSumOf(sum, sums.all.volume, at + 1)) {
      return at + 1;
    }
  }
  return 0;
};
