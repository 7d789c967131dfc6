import {cellText, columnLetter} from './cell-text';
import {isFilled, type Cell, type SheetRow} from './sheet';

// 3, (3) or 6=4x5. Excel turns a typed (1) into -1.
const COLUMN_NUMBER = /^[([-]? ?([1-9]\d?)(?:\.| ?=.+)? ?[)\]]?$/;
// Columns get removed without the rest being renumbered.
const MAX_GAPS = 3;

const columnNumber = (cell: Cell | undefined) => Number(COLUMN_NUMBER.exec(cellText(cell))?.[1]);

/** Forms often number their columns in a row of their own: 1, 2, 3… or A, B, 1, 2, 3… */
export const numbersTheColumns = ({cells}: SheetRow) => {
  let [letters, numbers] = [0, 0];
  const goesOn = (cell: Cell) =>
    numbers === 0 && cellText(cell) === columnLetter(letters)
      ? ++letters
      : columnNumber(cell) === ++numbers;
  return cells.every(cell => !isFilled(cell) || goesOn(cell)) && numbers >= 3;
};

/** The same row after a column was moved, removed or added. Less certain, so always reported. */
export const looksLikeColumnNumbers = (
  {cells}: SheetRow,
  logColumn: number,
  volumeColumn: number,
) => {
  if (!columnNumber(cells[volumeColumn]) || !columnNumber(cells[logColumn])) {
    return false;
  }
  // An added column may hold a word, but any other number is a log's measurement.
  const filled = cells.filter(isFilled);
  const numbers = filled.filter(cell => /^\W*\d/.test(cellText(cell))).map(columnNumber);
  return (
    numbers.includes(1) &&
    numbers.every(number => number <= filled.length + MAX_GAPS) &&
    new Set(numbers).size >= Math.max(4, filled.length - 1)
  );
};
