import {cellText, storedNumber} from './cell-text';
import {numbersTheColumns} from './column-numbers';
import {isLogHeading, recognise} from './column-words';
import {HEADER_SEARCH_ROWS, isFilled, MAX_COLUMNS, type MergedRange, type SheetRow} from './sheet';

const MAX_SUB_HEADING_ROWS = 5;

export type Header = {
  start: number;
  /** Each column's header cells, top to bottom. */
  columns: string[][];
  /** The index of the first row under the header. */
  end: number;
};

/** One header row with each merged heading repeated over its columns. */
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

const namesLogAndVolume = (columns: string[][]) => {
  const kinds = columns.map(cells => recognise(cells)?.kind);
  return kinds.includes('volume') && kinds.some(isLogHeading);
};

const holdsSubHeadings = (row: SheetRow, columns: string[][]) =>
  row.cells.every((cell, column) => {
    const text = cellText(cell);
    if (storedNumber(cell) !== undefined || /^[-+.,]?\d/.test(text)) {
      return false;
    }
    const above = columns[column] ?? [];
    const isLogNumber =
      isLogHeading(recognise(above)?.kind) &&
      !/^(-*|\(\D*\))$/.test(text) &&
      !isLogHeading(recognise([...above, text])?.kind);
    return !isLogNumber;
  });

export const withRowsUnder = (
  rows: SheetRow[],
  merges: MergedRange[],
  start: number,
  height: number,
) => {
  const headingRows = rows.slice(start, start + height);
  const header: Header = {start, columns: stack(headingRows, merges), end: start + height};
  for (const row of rows.slice(header.end, header.end + MAX_SUB_HEADING_ROWS)) {
    if (holdsSubHeadings(row, header.columns)) {
      headingRows.push(row);
      header.columns = stack(headingRows, merges);
    } else if (!numbersTheColumns(row)) {
      break;
    }
    header.end++;
  }
  return header;
};

/** The first of the top rows that names a log number and a volume: alone, else in two or three. */
export const findHeader = (rows: SheetRow[], allMerges: MergedRange[]): Header | null => {
  const lastRow = rows[HEADER_SEARCH_ROWS + MAX_SUB_HEADING_ROWS + 2]?.number ?? Infinity;
  const merges = allMerges.filter(({top}) => top <= lastRow);
  for (const height of [1, 2, 3]) {
    for (let start = 0; start < HEADER_SEARCH_ROWS && start + height <= rows.length; start++) {
      if (namesLogAndVolume(stack(rows.slice(start, start + height), merges))) {
        return withRowsUnder(rows, merges, start, height);
      }
    }
  }
  return null;
};
