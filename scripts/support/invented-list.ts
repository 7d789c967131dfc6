import {dsvFormat} from 'd3-dsv';
import {utils, write} from '@e965/xlsx';

export const FORMATS = ['csv', 'xlsx', 'xls'] as const;
export type Format = (typeof FORMATS)[number];
export type Table = (string | number)[][];

/** Repeatable choices (the Park–Miller generator). `random` is from 0 up to 1. */
export const seededDice = (seed: number) => {
  // Spread out, or small seeds would all start with small numbers.
  let state = (Math.abs(Math.trunc(seed) * 7919) % 2147483646) + 1;
  const random = () => (state = (state * 48271) % 2147483647) / 2147483647;
  const between = (low: number, high: number) => low + Math.floor(random() * (high - low + 1));
  const oneOf = <Option>(options: Option[]) => options[between(0, options.length - 1)] as Option;
  return {random, between, oneOf};
};

export const inventedLogNumber = (index: number) => `LG-${String(index + 1).padStart(4, '0')}`;

const SPECIES = ['Meranti', 'Keruing', 'Kapur', 'Bangkirai', 'Merbau', 'Nyatoh'];
const REMARKS = ['', '', '', 'split end', 'bent, trimmed', 'pin holes'];
const HEADER = ['Log Number', 'Species', 'Length (cm)', 'Diameter (cm)', 'Volume (m3)'];
const MORE_HEADER = ['Block', 'Plot', 'Tree', 'Grade', 'Felled', 'Price/m3', 'Remarks'];

/** A header and `count` invented logs. */
export const inventTable = (count: number, columns: 5 | 12, seed: number): Table => {
  const {between, oneOf} = seededDice(seed);
  const rows = Array.from({length: count}, (_, index) => {
    const length = between(40, 160) * 10;
    const diameter = between(40, 110);
    const volume = Math.round((Math.PI / 4) * diameter ** 2 * (length / 100)) / 10_000;
    const log = [inventedLogNumber(index), oneOf(SPECIES), length, diameter, volume];
    return columns === 5
      ? log
      : [
          ...log,
          `B${between(1, 40)}`,
          between(1, 200),
          between(1, 99_999),
          oneOf(['A', 'B', 'C']),
          `2026-12-${between(10, 31)}`,
          between(9000, 25_000) / 100,
          oneOf(REMARKS),
        ];
  });
  return [columns === 5 ? HEADER : [...HEADER, ...MORE_HEADER], ...rows];
};

/** The table as a file: compressed and with shared strings, as SheetJS saves it. */
export const saveAs = (table: Table, format: Format): Uint8Array => {
  if (format === 'csv') {
    const text = dsvFormat(',').formatRows(table.map(row => row.map(String)));
    return new TextEncoder().encode(`${text}\n`);
  }
  const workbook = utils.book_new(utils.aoa_to_sheet(table, {dense: true}), 'Logs');
  return new Uint8Array(
    write(workbook, {type: 'array', bookType: format, bookSST: true, compression: true}),
  );
};
