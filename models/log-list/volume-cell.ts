import {volumeFromDigits, type Volume} from '../volume';
import {cellText, storedNumber} from './cell-text';
import type {Cell} from './sheet';

// A single separator is the decimal one: no log has 1,250 m³.
const DECIMAL = /^(?=[.,]?\d)(\d*)(?:[.,](\d*))?(?: ?(?:m[3³\uFFFD]|cbm|fm))?$/i;

/** Undefined for anything but a number from 0 up. */
export const readVolume = (cell: Cell | undefined): Volume | undefined => {
  const value = storedNumber(cell);
  if (value === undefined && typeof cell !== 'string') {
    return undefined;
  }
  // JavaScript would write these with an exponent.
  if (value !== undefined && value > 0 && value < 1e-6) {
    return 0;
  }
  const match = DECIMAL.exec(cellText(cell));
  return match ? volumeFromDigits(match[1] ?? '', match[2] ?? '') : undefined;
};
