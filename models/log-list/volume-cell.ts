import {ONE_M3, volumeFromDigits, type Volume} from '../volume';
import {cellText, storedNumber} from './cell-text';
import type {Cell} from './sheet';

// A single separator is the decimal one: no log has 1,250 m³.
const DECIMAL = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?(?: ?(?:m[3³\uFFFD]|cbm|fm))?$/i;
const PLAIN = /^\d+(?:[.,]\d*)?$/;

/** Undefined for anything but a number from 0 up. */
export const readVolume = (cell: Cell | undefined): Volume | undefined => {
  const value =
    typeof cell === 'string' && PLAIN.test(cell) ? +cell.replace(',', '.') : storedNumber(cell);
  if (value !== undefined && value >= 0) {
    // Only close to a half can a float round otherwise than its digits do.
    const rounded = Math.round(value * ONE_M3);
    if (Math.abs(value * ONE_M3 - rounded) < 0.49) {
      return rounded;
    }
  } else if (typeof cell !== 'string') {
    return undefined;
  }
  const match = DECIMAL.exec(cellText(cell));
  return match ? volumeFromDigits(match[1] ?? '', match[2] ?? '') : undefined;
};

const THOUSANDS_MARK = /[ .,'](?=\d{3}(?:[ .,']\d{3})?[.,]\d)/g;

/** A total may have thousands marks: 1.234,56. */
export const readTotalVolume = (cell: Cell | undefined) =>
  readVolume(typeof cell === 'string' ? cellText(cell).replace(THOUSANDS_MARK, '') : cell);
