import {commonest} from '../ranking';
import {isNumber, shapeOf} from './cell-shape';
import {cellText} from './cell-text';
import {SAMPLE} from './choose-columns';
import {namesLog} from './headings';
import {isFilled, type SheetRow} from './sheet';
import type {Table} from './tables';

const DIGITS = /^\s*\d+\s*$/;

const isDigits = ({cells}: SheetRow, column: number) => DIGITS.test(String(cells[column]));

/** A header of unknown words may be a title, so there the rows have a say too. */
const widthOf = ({headings, headerWidth, rows, columns}: Table) => {
  const lastMapped = Math.max(columns.logNumber, columns.volume);
  const widths = rows.slice(0, SAMPLE).map(({cells}) => cells.length);
  const usual = commonest(
    widths.filter(width => width > lastMapped),
    Number,
  );
  return headings.some(namesLog) ? headerWidth : Math.max(headerWidth, usual ?? 0);
};

/** Bare digits to the right of the volume are out of place if that column is not for numbers. */
const isSpareBesideVolume = ({headings, headerWidth, rows, columns}: Table) => {
  const column = columns.volume + 1;
  const heading = headings.find(other => other.column === column);
  const startsNextTable = !heading && column < headerWidth;
  if (startsNextTable || (column !== columns.species && Object.values(columns).includes(column))) {
    return false;
  }
  const cells = rows
    .slice(0, SAMPLE)
    .filter(row => isNumber(row.cells[columns.volume]))
    .filter(row => !isDigits(row, columns.volume) || !isDigits(row, column))
    .map(row => row.cells[column]);
  const words = cells.filter(cell => shapeOf(cell) === 'word').length;
  const numbers = cells.filter(isNumber).length;
  return heading?.key ? words > numbers : words >= numbers;
};

/** Tells the CSV rows in which an unquoted separator, as in `A1,1,25`, has pushed cells right. */
export const createShiftCheck = (table: Table, separator: string) => {
  const {volume} = table.columns;
  const width = widthOf(table);
  const splitsDecimals = separator === ',';
  const hasSpare = splitsDecimals && isSpareBesideVolume(table);
  const isNextMapped = Object.values(table.columns).includes(volume + 1);

  return (row: SheetRow) => {
    const {cells} = row;
    const isLonger = cells.length > width;
    if (isLonger && cells.slice(width).some(isFilled)) {
      return true;
    }
    if (
      !(hasSpare || (isLonger && splitsDecimals)) ||
      !cells[volume + 1] ||
      !isDigits(row, volume)
    ) {
      return false;
    }
    // In `A1,8,2,1.5,` it is the length that has pushed the volume on.
    const isVolumeNext = !isNextMapped && /^\d+\.\d+$/.test(cellText(cells[volume + 1]));
    return isDigits(row, volume + 1) || (isVolumeNext && isDigits(row, volume - 1));
  };
};
