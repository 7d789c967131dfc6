// What else a row may be that is unlike the logs around it, and is no total.
import {ONE_M3} from '../volume';
import {filledTexts, isNumber, shapeOf} from './cell-shape';
import type {CompleteMapping} from './mapping';
import {LARGE_VOLUME} from './read-log';
import type {Place, Traits} from './row-traits';
import {isFilled} from './sheet';

/** Without a volume a row is invalid if it was meant as a log, and otherwise mere text. */
export const isMeantAsLog = (
  {line: {source}, isUnderTotal}: Place,
  {entry, isLikeOthers, startsSeries, countsOn, isFull, isClosing}: Traits,
  {columns}: CompleteMapping,
) => {
  if (isLikeOthers || startsSeries || countsOn) {
    return true;
  }
  const hasBadVolume = isFilled(source.cells[columns.volume]) && !isClosing;
  if (isUnderTotal || filledTexts(source).length < 2) {
    return entry === 'code' && hasBadVolume;
  }
  const hasSizes = [columns.length, columns.diameter].some(
    at => at !== null && isNumber(shapeOf(source.cells[at])),
  );
  return (
    entry === 'code' ||
    entry === 'count' ||
    hasSizes ||
    (hasBadVolume && (isFull || entry === 'empty'))
  );
};

export const isSummary = ({line, sums, isUnderTotal}: Place, traits: Traits) => {
  const {entry, label, labelBeside, isSparse, isFull, countsOn, hasLogsBelow} = traits;
  if (countsOn || entry === 'code') {
    return false;
  }
  if (entry === 'count') {
    return isUnderTotal && isSparse && Number(line.logNumber) <= sums.all.count;
  }
  if (label === 'average' || labelBeside === 'average') {
    return true;
  }
  return isUnderTotal && (entry === 'words' || isSparse || !(isFull || hasLogsBelow()));
};

/** With no header to end the titles, they run on to the first row that is like the rest. */
export const isTitle = ({line: {volume = 0}, sums}: Place, {entry, isSparse}: Traits) =>
  sums.all.validCount === 0 &&
  entry !== 'code' &&
  entry !== 'count' &&
  (isSparse || volume > LARGE_VOLUME || volume % ONE_M3 === 0);

/** A log for want of anything better, which the clerk should look at. */
export const isOdd = ({isUnderTotal}: Place, {entry, isLikeOthers, isFull, isClosing}: Traits) => {
  switch (entry) {
    case 'empty':
      return false;
    case 'words':
      return true;
    case 'phrase':
      return isUnderTotal || !isFull;
    default:
      return isUnderTotal && isClosing && !isLikeOthers && !isFull;
  }
};
