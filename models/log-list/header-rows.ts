import {isNumber, isSameSeries, shapeOf, shapesOf} from './cell-shape';
import {cellText} from './cell-text';
import {numbersTheColumns} from './column-numbers';
import {meaningsOf} from './column-words';
import {isFilled, MAX_COLUMNS, type MergedRange, type SheetRow} from './sheet';

/** Three rows of headings, with room for a translation and a row of units. */
const MAX_HEIGHT = 5;
const NEAR_ROWS = 8;

export type Header = {
  /** The index of its first row, and of the first row under it. */
  start: number;
  end: number;
  /** Each column's header cells, top to bottom. */
  columns: string[][];
};

/** One header row, with each merged heading repeated over its columns. */
const spread = (row: SheetRow, below: SheetRow | undefined, merges: MergedRange[]) => {
  const texts = Array.from(row.cells, cell => cellText(cell));
  const merged = merges.filter(({top}) => top === row.number);
  for (const {left, right} of merged) {
    for (let column = left + 1; column <= right && column < MAX_COLUMNS; column++) {
      texts[column] ||= texts[left] ?? '';
    }
  }
  // A CSV keeps no merges: there a heading runs on over the sub-headings to its right.
  if (merged.length === 0 && below) {
    for (let column = 1; column < below.cells.length; column++) {
      if (isFilled(below.cells[column - 1]) && isFilled(below.cells[column])) {
        texts[column] ||= texts[column - 1] ?? '';
      }
    }
  }
  return texts;
};

const stack = (rows: SheetRow[], merges: MergedRange[]) => {
  const lines = rows.map((row, index) => spread(row, rows[index + 1], merges));
  return Array.from({length: Math.max(...lines.map(line => line.length))}, (_, column) => [
    ...new Set(lines.map(line => line[column] ?? '').filter(Boolean)),
  ]);
};

/** The columns that hold a number, other than headings that count 1, 2, 3… over a group. */
export const valueColumns = ({cells}: SheetRow, above: SheetRow[] = []) => {
  const numberAt = (column: number) => Number(cellText(cells[column]));
  const countsOn = (column: number): boolean =>
    !above.some(row => isFilled(row.cells[column])) &&
    numberAt(column) === numberAt(column - 1) + 1 &&
    (numberAt(column) === 2 || (numberAt(column) > 2 && countsOn(column - 1)));
  return Array.from(cells.keys()).filter(
    column => isNumber(shapeOf(cells[column])) && !countsOn(column) && !countsOn(column + 1),
  );
};

/** A bad first row has a log number like that of the next good one. */
const sharesCode = (row: SheetRow, other: SheetRow | undefined) =>
  shapesOf(row).some(
    (shape, column) =>
      shape === 'code' && isSameSeries(cellText(row.cells[column]), cellText(other?.cells[column])),
  );

export const holdsOnlyHeadings = (rows: SheetRow[], index: number, above: SheetRow[] = []) => {
  const [row, ...below] = rows.slice(index, index + NEAR_ROWS);
  return (
    !!row &&
    valueColumns(row, above).length === 0 &&
    !sharesCode(
      row,
      below.find(next => valueColumns(next).length > 0),
    )
  );
};

// "No" is also an answer.
const isHeadingWord = (text: string) => {
  const words = meaningsOf(text);
  return !words.includes('unknown') && words.some(word => word !== 'number');
};

/** Whether a row of words belongs to the header rows above it, or is a band or a bad first row. */
const isSubHeading = (row: SheetRow, above: SheetRow[], merges: MergedRange[]) => {
  const isHeaded = (column: number) => above.some(({cells}) => isFilled(cells[column]));
  const reachesDown = ({top, bottom, left}: MergedRange) =>
    bottom >= row.number &&
    bottom - top < MAX_HEIGHT &&
    above.some(({number, cells}) => number === top && isFilled(cells[left]));
  if (merges.some(reachesDown)) {
    return true;
  }
  const texts = Array.from(row.cells, cell => cellText(cell));
  const filled = Array.from(texts.keys()).filter(column => texts[column]);
  const isLeftmost = (column: number) => !texts.slice(0, column).some((_, left) => isHeaded(left));
  if (filled.length === 1 && filled.every(isLeftmost)) {
    return texts.some(isHeadingWord) && !merges.some(({top}) => top === row.number);
  }
  const splitsHeading = (column: number) => !isHeaded(column) && filled.includes(column - 1);
  return (
    filled.some(splitsHeading) || texts.some(text => isHeadingWord(text) || /^\(.+\)$/.test(text))
  );
};

/** The header that starts in this row: with its sub-headings, and any row of column numbers. */
export const headerFrom = (rows: SheetRow[], merges: MergedRange[], start: number): Header => {
  const headingRows = rows.slice(start, start + 1);
  let end = start + 1;
  for (const row of rows.slice(end, start + MAX_HEIGHT)) {
    if (holdsOnlyHeadings(rows, end, headingRows) && isSubHeading(row, headingRows, merges)) {
      headingRows.push(row);
    } else if (!numbersTheColumns(row)) {
      break;
    }
    end++;
  }
  return {start, end, columns: stack(headingRows, merges)};
};
