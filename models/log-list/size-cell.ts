import {cellText, storedNumber} from './cell-text';
import type {Field, SizeUnit} from './column-words';
import type {Cell} from './sheet';

export type SizeField = 'length' | 'diameter';

export const isSizeField = (field: Field): field is SizeField =>
  field === 'length' || field === 'diameter';

const CM_PER = {m: 100, cm: 1, mm: 0.1};
const SIZE = /^(\d{1,6}(?:[.,]\d*)?|[.,]\d+) ?(m|cm|mm)?$/i;
const SPACED_THOUSANDS = /^(\d\d?) (?=\d{3})/;
const THOUSANDS = /^[1-9]\d?[.,]\d{3}$/;

type Size = {value: number; unit?: SizeUnit; mayBeThousands?: boolean};

export const readSize = (cell: Cell | undefined): Size | undefined => {
  if (typeof cell !== 'string') {
    const value = storedNumber(cell);
    return value !== undefined && value >= 0 && value < 1e6 ? {value} : undefined;
  }
  const match = SIZE.exec(cellText(cell).replace(SPACED_THOUSANDS, '$1'));
  const digits = match?.[1];
  return digits === undefined
    ? undefined
    : {
        value: Number(digits.replace(',', '.')),
        unit: match?.[2]?.toLowerCase() as SizeUnit | undefined,
        mayBeThousands: digits.length > 4 && THOUSANDS.test(digits),
      };
};

/** A unit written in the cell overrules the column's. */
export const readCentimetres = (cell: Cell | undefined, field: SizeField, columnUnit: SizeUnit) => {
  const size = readSize(cell);
  if (!size) {
    return null;
  }
  const unit = size.unit ?? columnUnit;
  // A length of 1.250 cm is 1250 cm, but a diameter of 65.125 cm is an average.
  const countsThousands = unit === 'mm' || (unit === 'cm' && field === 'length');
  const value = size.mayBeThousands && countsThousands ? size.value * 1000 : size.value;
  return Math.round(value * CM_PER[unit] * 100) / 100;
};
