import {filledTexts, hasDigit} from './cell-shape';
import {columnLetter} from './cell-text';
import type {SheetRow} from './sheet';

// 3, (3), c or 6=4x5. Excel turns a typed (1) into -1.
const COLUMN_MARK = /^[([-]? ?([1-9]\d?|[a-z])(?:\.| ?=.+)? ?[)\]]?$/i;
// Columns get removed without the rest being renumbered.
const MAX_GAPS = 3;

const markOf = (text: string) => COLUMN_MARK.exec(text)?.[1]?.toUpperCase();

/** Forms often number their columns in a row of their own: 1, 2, 3… or A, B, 1, 2… */
export const numbersTheColumns = (cells: SheetRow['cells']) => {
  let [letters, numbers] = [0, 0];
  const goesOn = (mark?: string) =>
    numbers === 0 && mark === columnLetter(letters) ? ++letters : mark === String(++numbers);
  return filledTexts(cells).map(markOf).every(goesOn) && letters + numbers >= 3;
};

/** The same row after a column was moved, removed or added. Less certain, so always listed. */
export const looksLikeColumnNumbers = (cells: SheetRow['cells']) => {
  const texts = filledTexts(cells);
  const marks = texts.flatMap(text => markOf(text) ?? []);
  return (
    marks.includes('1') &&
    marks.length >= Math.max(2, texts.length - 1) &&
    // An added column may hold a word, but any other number is a log's measurement.
    texts.every(text => !hasDigit(text) || Number(markOf(text)) <= texts.length + MAX_GAPS)
  );
};
