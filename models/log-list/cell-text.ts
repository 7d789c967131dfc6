import {tidyText} from '../text';
import type {Cell} from './sheet';

/** A workbook number in plain digits, cut to the 15 that Excel keeps. */
export const plainNumber = (value: number) => {
  const shortest = String(value);
  return shortest.length <= 15 ? shortest : String(Number(value.toPrecision(15)));
};

/** The stored number of a workbook cell. Text and dates have none. */
export const storedNumber = (cell: Cell | undefined) => {
  if (typeof cell === 'object') {
    return cell.format.isDate ? undefined : cell.value;
  }
  return typeof cell === 'number' ? cell : undefined;
};

/** What a cell holds, as the import sees it: a number unrounded, a date as displayed. */
export const cellText = (cell: Cell | undefined = '') => {
  if (typeof cell === 'string') {
    return tidyText(cell);
  }
  if (typeof cell === 'number') {
    return plainNumber(cell);
  }
  return cell.format.isDate ? cell.format.show(cell.value) : plainNumber(cell.value);
};

export const columnLetter = (column: number): string =>
  (column < 26 ? '' : columnLetter(Math.floor(column / 26) - 1)) +
  String.fromCharCode(65 + (column % 26));

/** The column of `AB` or `AB12`, from 0. */
export const columnIndex = (reference: string) => {
  let column = 0;
  for (let i = 0, code = reference.charCodeAt(0); code >= 65; code = reference.charCodeAt(++i)) {
    column = column * 26 + (code % 32);
  }
  return column - 1;
};
