import {isNumber, shapeOf} from './cell-shape';
import {cellText} from './cell-text';
import {namesLog, readHeading} from './headings';
import type {LogList} from './log-list';
import type {CompleteMapping} from './mapping';
import {commonest} from './ranking';
import {isFilled, type SheetRow} from './sheet';

const SAMPLE = 200;
const DIGITS = /^\s*\d+\s*$/;

const isDigits = ({cells}: SheetRow, column: number) => DIGITS.test(String(cells[column]));

/** A header of unknown words may be a title, so there the rows have a say too. */
const widthOf = ({headerCells, rows}: LogList, {columns}: CompleteMapping) => {
  const lastMapped = Math.max(columns.logNumber, columns.volume);
  const widths = rows.slice(0, SAMPLE).map(({cells}) => cells.length);
  const usual = commonest(
    widths.filter(width => width > lastMapped),
    width => width,
  );
  return headerCells.map(readHeading).some(namesLog)
    ? headerCells.length
    : Math.max(headerCells.length, usual ?? 0);
};

/** Bare digits to the right of the volume are out of place if that column is not for numbers. */
const isSpareBesideVolume = ({headers, rows}: LogList, {columns}: CompleteMapping) => {
  const column = columns.volume + 1;
  if ([columns.logNumber, columns.length, columns.diameter].includes(column)) {
    return false;
  }
  const shapes = rows
    .slice(0, SAMPLE)
    .filter(row => isNumber(shapeOf(row.cells[columns.volume])))
    .filter(row => !isDigits(row, columns.volume) || !isDigits(row, column))
    .map(({cells}) => shapeOf(cells[column]));
  const words = shapes.filter(shape => shape === 'word').length;
  const numbers = shapes.filter(isNumber).length;
  return headers[column] ? words > numbers : words >= numbers;
};

/** Tells the CSV rows in which an unquoted separator, as in `A1,1,25`, has pushed cells right. */
export const createShiftCheck = (list: LogList, mapping: CompleteMapping) => {
  if (list.separator === null) {
    return () => false;
  }
  const {volume} = mapping.columns;
  const width = widthOf(list, mapping);
  const splitsDecimals = list.separator === ',';
  const hasSpare = splitsDecimals && isSpareBesideVolume(list, mapping);
  const isNextMapped = Object.values(mapping.columns).includes(volume + 1);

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
