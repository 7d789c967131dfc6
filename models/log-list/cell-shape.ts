import {cellText} from './cell-text';
import {isFilled, type Cell, type SheetRow} from './sheet';

/** A `code` has a digit but is no number: a log number, a date, "List 14", "Volume (m3)". */
type CellShape = 'empty' | 'word' | 'code' | 'whole' | 'decimal';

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

export const isNumber = (cell: Cell | undefined) =>
  typeof cell === 'number' || NUMBER.test(typeof cell === 'string' ? cell.trim() : cellText(cell));

// The group is a whole number. The rest is dashes, a zero or an error value.
const LEFTOVER = /^(?:[-–—]+|0+|0*[.,]0+|(\d+)\.?|#[A-Z/0]+[!?]|#N\/A)$/;

/** A form's line that nobody has filled in: a running number, and what formulas make of nothing. */
export const holdsOnlyLeftovers = (cells: SheetRow['cells']) => {
  let wholeNumbers = 0;
  return cells.every(cell => {
    const text = String(typeof cell === 'object' ? cell.value : cell).trim();
    const leftover = LEFTOVER.exec(text);
    return leftover ? leftover[1] === undefined || ++wholeNumbers < 2 : !isFilled(cell);
  });
};

/** It has a number and something beside it, as a log's row does. */
export const isRecord = ({cells}: SheetRow) =>
  cells.some(isNumber) && cells.filter(isFilled).length > 1 && !holdsOnlyLeftovers(cells);

export const filledTexts = (cells: SheetRow['cells']) => cells.filter(isFilled).map(cellText);
