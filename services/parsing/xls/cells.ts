/* eslint-disable no-bitwise */
import {MAX_COLUMNS, UNCALCULATED, type Cell} from '../../../models/log-list/sheet';
import {booleanCell, numberCell} from '../number-format';
import {textCell} from '../sheet-builder';
import {BIFF2_FORMATS, type Globals} from './globals';
import {fromRk, RECORD, type RecordReader} from './records';

const NOT_A_NUMBER = 0xffff;
const RESULT = {boolean: 1, error: 2};
const CALCULATE_ON_OPENING = 2;
// From the end of a formula's saved result: its flags, and its first token with that one's length.
const FORMULA = {flags: 0, token: 8, textLength: 9, text: 10};
const TEXT_TOKEN = 0x17;
const ERROR_VALUES: Partial<Record<number, string>> = {
  0: '#NULL!',
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};

const booleanOrError = (value: number, isError: boolean) =>
  isError ? (ERROR_VALUES[value] ?? '#N/A') : booleanCell(value !== 0);

/** A reader for each type of cell record. They fill a grid, since cells may come in any order. */
export const createCellReaders = (
  records: RecordReader,
  {biff, strings, formats, isStruck, text}: Globals,
) => {
  const {view, take, u8, u16} = records;
  const grid: Cell[][] = [];
  const struck: number[][] = [];
  const doubtfulZeros: {row: number; column: number}[] = [];
  let hasResults = false;
  let isUncalculated = false;
  let row = 0;
  let column = 0;
  let style = 0;

  /** A cell record starts with its place and style. Gives the offset of the value after them. */
  const startCell = (valueBytes: number) => {
    const at = take(6 + valueBytes);
    const place = view.getInt32(at, true);
    row = place & 0xffff;
    column = place >>> 16;
    style = view.getUint16(at + 4, true);
    return at + 6;
  };
  /** Excel 2 has three bytes of style, with the format in the second. */
  const startOldCell = (valueBytes: number) => {
    const at = startCell(1 + valueBytes) + 1;
    style = (style >> 8) % BIFF2_FORMATS;
    return at;
  };
  const put = (cell: Cell) => {
    if (column < MAX_COLUMNS) {
      (grid[row] ??= [])[column] = cell;
      if (isStruck[style]) {
        (struck[row] ??= []).push(column);
      }
    }
  };
  const putNumber = (value: number) => put(numberCell(value, formats[style]));
  const putText = (length: number) => put(textCell(text(length)));
  const putBoolean = (at: number) =>
    put(booleanOrError(view.getUint8(at), view.getUint8(at + 1) === 1));

  const readLabel = () => putText(view.getUint16(startCell(2), true));
  /** LibreOffice saves 0 as the result of `="0012"`, so the text is taken from the formula. */
  const readZeroFormula = () => {
    const length = Math.min(records.left(), FORMULA.text);
    const at = take(length);
    if (biff === 8 && length === FORMULA.text && view.getUint8(at + FORMULA.token) === TEXT_TOKEN) {
      const literal = text(view.getUint8(at + FORMULA.textLength));
      if (records.left() === 0) {
        return put(textCell(literal));
      }
    }
    if (isUncalculated || view.getUint8(at + FORMULA.flags) & CALCULATE_ON_OPENING) {
      doubtfulZeros.push({row, column});
    }
  };
  const readFormula = () => {
    const at = (biff === 2 ? startOldCell : startCell)(8);
    const kind = view.getUint8(at);
    if (view.getUint16(at + 6, true) !== NOT_A_NUMBER) {
      const value = view.getFloat64(at, true);
      putNumber(value);
      hasResults ||= value !== 0;
      if (value === 0) {
        readZeroFormula();
      }
    } else if (kind === RESULT.boolean || kind === RESULT.error) {
      put(booleanOrError(view.getUint8(at + 2), kind === RESULT.error));
    }
  };

  const readers: Partial<Record<number, () => void>> = {
    [RECORD.LabelSst]: () => put(strings[view.getUint32(startCell(4), true)] ?? '#REF!'),
    [RECORD.Label]: readLabel,
    [RECORD.RString]: readLabel,
    [RECORD.Label2]: () => putText(view.getUint8(startOldCell(1))),
    [RECORD.Number]: () => putNumber(view.getFloat64(startCell(8), true)),
    [RECORD.Number2]: () => putNumber(view.getFloat64(startOldCell(8), true)),
    [RECORD.Integer2]: () => putNumber(view.getUint16(startOldCell(2), true)),
    [RECORD.RK]: () => putNumber(fromRk(view.getInt32(startCell(4), true))),
    [RECORD.MulRk]: () => {
      const count = Math.floor((records.left() - 4) / 6);
      let at = startCell(6 * count - 2) - 2;
      for (const end = column + count; column < end; column++, at += 6) {
        style = view.getUint16(at, true);
        putNumber(fromRk(view.getInt32(at + 2, true)));
      }
    },
    [RECORD.BoolErr]: () => putBoolean(startCell(2)),
    [RECORD.BoolErr2]: () => putBoolean(startOldCell(2)),
    [RECORD.Formula]: readFormula,
    [RECORD.Formula3]: readFormula,
    [RECORD.Formula4]: readFormula,
    // The text result of the formula before it.
    [RECORD.String]: () => putText(u16()),
    [RECORD.String2]: () => putText(u8()),
    [RECORD.Uncalced]: () => (isUncalculated = true),
  };

  /** LibreOffice asks for calculation on every formula, so one result vouches for the zeros. */
  const finish = () => {
    for ({row, column} of hasResults ? [] : doubtfulZeros) {
      put(UNCALCULATED);
    }
    return grid;
  };
  return {readers, struck, finish};
};
