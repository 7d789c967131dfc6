import {unguardFormula} from '../formula-guard';
import {normaliseLogNumber} from '../log-number';
import {plainNumber, storedNumber} from './cell-text';
import type {Cell, FormattedNumber} from './sheet';

const significantDigits = (text: string) => text.replace(/\D/g, '').replace(/^0+/, '');

/** With the zeros or prefix that the format shows, unless the format hides a digit. */
const asPainted = ({value, format}: FormattedNumber) => {
  const plain = plainNumber(value);
  const shown = format.show(value).replace(/(\d),(?=\d{3})/g, '$1');
  const withoutEmptyDecimals = shown.replace(/(\d)\.0*(?!\d)/, '$1');
  const keepsDigits = (text: string) =>
    /\d/.test(text) &&
    !/\dE\+\d/.test(text) &&
    significantDigits(text).includes(significantDigits(plain));
  return [withoutEmptyDecimals, shown].find(keepsDigits) ?? plain;
};

export const readLogNumber = (cell: Cell | undefined = '') => {
  if (typeof cell === 'string') {
    return normaliseLogNumber(unguardFormula(cell.trim()));
  }
  return normaliseLogNumber(typeof cell === 'number' ? plainNumber(cell) : asPainted(cell));
};

// 1.2E+17 or an error such as #REF!, but not 12E3, which is a fair log number.
const MANGLED_TEXT = /^(?:\d(?:[.,]\d+E[+-]?|E\+)\d+|#[A-Z/0]+[!?]|#N\/A|#{3,})$/;

/** The spreadsheet has turned it into a date, an error or a rounded number. */
export const wasChangedBySpreadsheet = (cell: Cell | undefined, logNumber: string) => {
  if (typeof cell === 'string' || cell === undefined) {
    return MANGLED_TEXT.test(logNumber);
  }
  return Math.abs(storedNumber(cell) ?? Infinity) >= 1e15;
};
