// A row with a number and a volume is a log unless there is evidence against it. Weak evidence
// gives only a warning, and the verdict catches what these rules get wrong.
import {filledTexts, hasDigit, isNumber} from './cell-shape';
import {looksLikeColumnNumbers} from './column-numbers';
import {namesLog, readHeading} from './headings';
import {labelIn} from './label-words';
import {lookOf, patternOf, type Traits} from './likeness';
import {cellsOf, mergeOverVolume, type Row, type Warning} from './row';
import {isFilled} from './sheet';
import {runOf, type Sums} from './sums';

/** A row in its place: among all the rows, and under the logs that `sums` has seen. */
type Case = Traits & {row: Row; rows: Row[]; sums: Sums};

/** `MRT 55` may be a log in any list. */
export const SHORT_TAG = /^[A-Z]{1,3}\W?\d{1,6}(?:\W?[A-Z]|\W\d\d?)?$/;
const MONTH = '(?:JAN|FEB|MAR|APR|MAY|MEI|JUN|JUL|AUG|AGU|SEP|O[CK]T|NOV|DE[CS])';
const DATE = new RegExp(
  `^(?:\\d\\d?[-. ]+${MONTH}(?:[- ]\\d+)?|${MONTH}[- ]\\d\\d|(?:\\d\\d?[/.-]){2}20\\d\\d|20\\d\\d(?:-\\d\\d){2})$`,
);

const dwarfsLogs = ({volume = 0, sums: {above}}: Case) =>
  above.count > 1 && volume > above.largest * 2;

/** The next row is like it, and is no grand total under a subtotal. */
const startsSeries = ({row, rows, sums, volume = 0, hasNumber, isSparse}: Case) => {
  const next = rows[row.index + 1];
  return (
    hasNumber &&
    !isSparse &&
    !!next?.volume &&
    next.volume !== volume &&
    next.volume < Math.max(volume, sums.above.largest * 2) &&
    patternOf(next) === patternOf(row)
  );
};

/** How many logs below it add up to it, as under a pivot table's subtotal. */
const logsSummedBelow = ({row, rows, volume = 0, look}: Case) => {
  const next = rows[row.index + 1] ?? row;
  const isLog = (other: Row) =>
    look === 'code' ? patternOf(other) === patternOf(next) : lookOf(other.logNumber) === 'code';
  return patternOf(next) !== patternOf(row) && hasDigit(next.logNumber)
    ? runOf(volume, rows, next.index, isLog)
    : 0;
};

export const isColumnNumbers = ({row, sums, isAlike}: Case) =>
  (sums.above.table !== row.table || row.reason === 'volume-unreadable') &&
  looksLikeColumnNumbers(cellsOf(row)) &&
  (!isAlike || new Set(filledTexts(cellsOf(row))).size > 3);

/** What the row calls itself, unless it is a log of Total Timber Ltd, or is numbered TOTAL-1. */
export const labelOf = (it: Case) => {
  const {row, look, count, isAlike, isSparse, firstText} = it;
  if (count) {
    return !isAlike || isSparse || dwarfsLogs(it) ? labelIn(firstText) : undefined;
  }
  return isAlike || (/^[A-Z]+-\d+$/.test(row.logNumber) && !isSparse && row.volume)
    ? undefined
    : (labelIn(row.logNumber) ?? (look === 'code' ? undefined : labelIn(firstText)));
};

/** A header that starts no table, since it does not name both columns. */
export const isOtherHeader = ({row, look, firstText}: Case) => {
  const texts = filledTexts(cellsOf(row));
  const width = Math.max(3, row.table.headings.filter(({key}) => key).length);
  return (
    look === 'words' &&
    !texts.some(isNumber) &&
    !firstText.includes(':') &&
    texts.length >= (namesLog(readHeading([row.logNumber])) ? 2 : width)
  );
};

/** Without a volume a row is invalid if it was meant as a log, and otherwise mere text. */
export const isMeantAsLog = ({row, rows, sums, count, isAlike, isSparse}: Case) => {
  const {source, table, logNumber} = row;
  const {volume} = table.columns;
  const isUnderTotal = !!sums.above.total;
  const isBill = isUnderTotal && isSparse && cellsOf(row).some(isNumber);
  if (mergeOverVolume(row)) {
    return false;
  }
  if (isAlike ? !(count && isSparse && isUnderTotal) : SHORT_TAG.test(logNumber) && !isBill) {
    return true;
  }
  const hasBadVolume =
    row.volume !== 0 && isFilled(source.cells[volume]) && rows[row.index + 1]?.isValid;
  return !isUnderTotal && !isSparse && !!(row.lengthCm || row.diameterCm || hasBadVolume);
};

/** A total that has no known word. */
export const isTotal = (it: Case) => {
  const {row, sums, volume = 0, look, count, hasNumber, isAlike, isSparse, isFull} = it;
  const summed = sums.summedBy(volume);
  // Among logs numbered 1, 2, 3… the third may be log 2, and about as large as the others together.
  if (summed && count >= Math.max(2, summed.keptCount) && count <= summed.count) {
    return count > 2 || !isAlike || isSparse || volume === summed.volume;
  }
  // What is less than the total above it is a part of that.
  if (isAlike || startsSeries(it) || volume < (sums.above.total?.volume ?? 0)) {
    return false;
  }
  const logs = Math.max(summed?.count ?? 0, logsSummedBelow(it));
  const isWorded = look !== 'code' && !isFull;
  return (
    logs > (hasNumber && isFull ? 2 : 1) ||
    (logs === 1 && isWorded && (isSparse || sums.totals.size > 0)) ||
    // One that is out of date adds up to nothing.
    (isWorded && dwarfsLogs(it) && !sums.above.total) ||
    (!isFull && sums.totals.has(patternOf(row)))
  );
};

export const warningOf = (it: Case, usualNumber: string): Warning | undefined => {
  const {row, sums, volume = 0, look, count, isAlike, isSparse, isFull} = it;
  const summed = sums.summedBy(volume)?.count ?? 0;
  const isOutsized = dwarfsLogs(it) && sums.above.count > 2 && volume > sums.above.run * 0.7;
  if (look === 'words' || row.logNumber === '0') {
    return look === 'words' ? 'log-without-digit' : 'log-zero';
  }
  if (DATE.test(row.logNumber) && !DATE.test(usualNumber)) {
    return 'log-like-date';
  }
  if (!isFull && (summed > (isSparse ? 1 : 2) || logsSummedBelow(it) > 1)) {
    return 'log-like-total';
  }
  const isOdd = (!isAlike || count > 0) && !isFull && (look === 'phrase' || isOutsized);
  return isOdd && !startsSeries(it) ? 'log-unlike-others' : undefined;
};
