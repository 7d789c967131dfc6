import {memoize} from '../memoize';
import {cellText} from './cell-text';
import {isFilled, type Cell, type SheetRow} from './sheet';

/** A `code` has a digit but is no number: a log number, a date, "List 14", "Volume (m3)". */
export type CellShape = 'empty' | 'word' | 'code' | 'whole' | 'decimal';

const DIGIT = /\d/;
const NUMBER = /^[-+]?[.,]?\d[\d.,]*(?: ?(?:[cm]?m|m[3³\uFFFD]|cbm|fm))?$/i;

export const hasDigit = (text: string) => DIGIT.test(text);

export const shapeOf = (cell: Cell | undefined): CellShape => {
  if (!isFilled(cell)) {
    return 'empty';
  }
  const text = cellText(cell);
  if (NUMBER.test(text)) {
    return /[.,]/.test(text) ? 'decimal' : 'whole';
  }
  return hasDigit(text) ? 'code' : 'word';
};

export const shapesOf = ({cells}: SheetRow) => Array.from(cells, shapeOf);

export const isNumber = (shape: CellShape | undefined) => shape === 'whole' || shape === 'decimal';

export const holdsDigits = (shape: CellShape | undefined) => shape === 'code' || isNumber(shape);

const seriesOf = memoize((text: string) => ({
  form: text
    .toUpperCase()
    .replace(/[A-Z]+/g, letters => (letters.length < 4 ? 'A' : letters))
    .replace(/\d+/g, '9'),
  digitCounts: (text.match(/\d+/g) ?? []).map(digits => Math.min(digits.length, 4)),
}));

/**
 * `K-99` and `MRT-100` are of one series. `PAGE-1` is not, since a word of four letters or more
 * has to be the same, and nor is `K-1000`, which has two more digits.
 */
export const isSameSeries = (a: string, b: string) => {
  const one = seriesOf(a);
  const other = seriesOf(b);
  return (
    one.form === other.form &&
    one.digitCounts.every((count, at) => Math.abs(count - (other.digitCounts[at] ?? 0)) <= 1)
  );
};

export const filledTexts = ({cells}: SheetRow) => cells.filter(isFilled).map(cellText);

export const rowText = (row: SheetRow) => filledTexts(row).join(' | ');
