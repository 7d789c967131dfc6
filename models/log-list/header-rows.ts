import {filledTexts, isNumber, isRecord, shapeOf} from './cell-shape';
import {cellText} from './cell-text';
import {numbersTheColumns} from './column-numbers';
import {meaningsOf} from './column-words';
import {readHeading, type Heading} from './headings';
import {seriesOf} from './likeness';
import {isFilled, MAX_COLUMNS, type SheetRow} from './sheet';

/** Three rows of headings, with room for a translation and a row of units. */
const MAX_HEIGHT = 5;
/** How far `headerFrom` looks. */
export const HEADER_REACH = 12;

export type Header = {
  /** The index of its first row, and of the first row under it. */
  start: number;
  end: number;
  /** One for each column. */
  headings: Heading[];
  /** Its first row is a band, or adds nothing to the rows under it. */
  startsWithTitle?: boolean;
};

/** The columns with a number, other than headings that count 1, 2, 3…, or a code like the logs'. */
export const valueColumns = (rows: SheetRow[], index: number, above: SheetRow[] = []) => {
  const cells = rows[index]?.cells ?? [];
  const record = rows.slice(index + 1, index + HEADER_REACH).find(isRecord);
  const numberAt = (column: number) => Number(cellText(cells[column]));
  const countsOn = (column: number): boolean =>
    !above.some(row => isFilled(row.cells[column])) &&
    numberAt(column) === numberAt(column - 1) + 1 &&
    (numberAt(column) === 2 || (numberAt(column) > 2 && countsOn(column - 1)));
  return [...cells.keys()].filter(column =>
    shapeOf(cells[column]) === 'code'
      ? seriesOf(cellText(cells[column])) === seriesOf(cellText(record?.cells[column]))
      : isNumber(cells[column]) && !countsOn(column) && !countsOn(column + 1),
  );
};

/** A value and its label (`Volume: | 18.2`) are no headings. */
const withoutValues = (row: SheetRow, values: number[]) => {
  const filled = [...row.cells.keys()].filter(column => isFilled(row.cells[column]));
  const labels = values.map(column => filled[filled.indexOf(column) - 1]);
  const isOut = (column: number) =>
    values.includes(column) ||
    labels.includes(column) ||
    /\d[.,]\d/.test(cellText(row.cells[column]));
  return {...row, cells: row.cells.map((cell, column) => (isOut(column) ? '' : cell))};
};

/** One header row, with each merged heading repeated over its columns. */
const spread = ({cells, merges}: SheetRow, below?: SheetRow, above?: SheetRow) => {
  const texts = Array.from(cells, cell => cellText(cell));
  for (const {left, right} of merges ?? []) {
    for (let column = left + 1; column <= right && column < MAX_COLUMNS; column++) {
      texts[column] ||= texts[left] ?? '';
    }
  }
  // A CSV keeps no merges: there a heading runs on over the sub-headings to its right.
  for (let column = 1; !merges && below && column < below.cells.length; column++) {
    if (
      isFilled(below.cells[column - 1]) &&
      isFilled(below.cells[column]) &&
      !above?.cells[column]
    ) {
      texts[column] ||= texts[column - 1] ?? '';
    }
  }
  return texts;
};

const stack = (rows: SheetRow[]) => {
  const lines = rows.map((row, index) => spread(row, rows[index + 1], rows[index - 1]));
  return Array.from({length: Math.max(0, ...lines.map(line => line.length))}, (_, column) =>
    readHeading([...new Set(lines.flatMap(line => line[column] || []))], column),
  );
};

// "No" is also an answer.
const isHeadingWord = (text: string) => {
  const words = meaningsOf(text);
  return !words.includes('unknown') && words.some(word => word !== 'number');
};

/** One cell that starts where the table does. */
const isBand = ({cells, merges}: SheetRow, headingRows: SheetRow[]) => {
  const [text = '', ...more] = filledTexts(cells);
  const column = cells.findIndex(isFilled);
  const width = Math.max(...headingRows.map(row => row.cells.length));
  return (
    more.length === 0 &&
    !headingRows.some(row => row.cells.slice(0, column).some(isFilled)) &&
    (merges ? merges.some(({right}) => right >= width - 1) : !isHeadingWord(text))
  );
};

/** Whether a row of words belongs to the header rows above it, or is a band or a bad first row. */
const isSubHeading = (row: SheetRow, above: SheetRow[]) => {
  const reachesDown = ({merges, cells}: SheetRow) =>
    merges?.some(
      ({top, bottom, left}) => bottom >= row.number && bottom - top < MAX_HEIGHT && cells[left],
    );
  const splitsHeading = (column: number) =>
    !above.some(({cells}) => isFilled(cells[column])) &&
    [column - 1, column].every(at => isFilled(row.cells[at]));
  return (
    above.some(reachesDown) ||
    (!isBand(row, above) &&
      ([...row.cells.keys()].some(splitsHeading) ||
        filledTexts(row.cells).some(text => isHeadingWord(text) || /^\(.+\)$/.test(text))))
  );
};

/** How many columns these headings tell apart or name. */
const worthOf = (headings: Heading[]) =>
  new Set(headings.flatMap(({key}) => key || [])).size +
  headings.filter(({isExact}) => isExact).length;

/** The header that starts in this row: with its sub-headings, and any row of column numbers. */
export const headerFrom = (rows: SheetRow[], start: number): Header => {
  const top = rows[start] as SheetRow;
  const values = valueColumns(rows, start);
  const first = withoutValues(top, values);
  const lower: SheetRow[] = [];
  let end = start + 1;
  for (const row of rows.slice(end, start + MAX_HEIGHT)) {
    const above = [first, ...lower];
    const isNumbering =
      numbersTheColumns(row.cells) && isFilled(row.cells[first.cells.findIndex(isFilled)]);
    if (!isNumbering && valueColumns(rows, end, above).length === 0 && isSubHeading(row, above)) {
      lower.push(row);
    } else if (!isNumbering) {
      break;
    }
    end++;
  }
  const headings = stack([first, ...lower]);
  const texts = filledTexts(first.cells);
  const addsMeaning = texts.every(isHeadingWord) || worthOf(headings) > worthOf(stack(lower));
  const hasLabels =
    filledTexts(top.cells).some(text => text.includes(':')) ||
    values.some(column => lower.some(({cells}) => isFilled(cells[column])));
  const startsWithTitle =
    lower.length === 0
      ? texts.length < 2
      : texts.length === 0 || hasLabels || !addsMeaning || isBand(first, lower);
  return {start, end, headings, startsWithTitle};
};
