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

/**
 * What log numbers of one series share: `K-11` and `MRT-25` are both `A-9`. Words of four letters
 * or more stay, so `PAGE-1` is another form.
 */
export const formOf = (text: string) =>
  text
    .toUpperCase()
    .replace(/[A-Z]+/g, letters => (letters.length < 4 ? 'A' : letters))
    .replace(/\d+/g, digits => (digits.length < 3 ? '9' : '999'));

export const filledTexts = ({cells}: SheetRow) => cells.filter(isFilled).map(cellText);

export const rowText = (row: SheetRow) => filledTexts(row).join(' | ');
