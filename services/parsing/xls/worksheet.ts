import {
  MAX_COLUMNS,
  type Cell,
  type MergedRange,
  type SheetRow,
} from '../../../models/log-list/sheet';
import {addRow} from '../add-row';
import {numberCell, type Lookups} from '../number-format';
import {errorValue} from './error-values';
import {fromRk, RECORD, type RecordReader} from './records';

const RECORDS_PER_STEP = 500;
const NOT_A_NUMBER = 0xffff;
const RESULT = {boolean: 1, error: 2};

type Globals = Lookups & {text: (length: number) => string};

const booleanOrError = (value: number, isError: boolean) =>
  isError ? errorValue(value) : String(value !== 0).toUpperCase();

/** Reads one sheet's values from its first record on, yielding now and then. */
export function* readWorksheet(records: RecordReader, {strings, formats, text}: Globals) {
  const {view, take, u8, u16, u32} = records;
  const grid: Cell[][] = [];
  const merges: MergedRange[] = [];
  let row = 0;
  let column = 0;

  /** Every cell record starts with its place and its style, whose format this gives. */
  const startCell = () => {
    const at = take(6);
    row = view.getUint16(at, true);
    column = view.getUint16(at + 2, true);
    return formats[view.getUint16(at + 4, true)];
  };
  const put = (cell: Cell) => {
    if (column < MAX_COLUMNS) {
      (grid[row] ??= [])[column] = cell;
    }
  };

  const readFormulaResult = () => {
    const format = startCell();
    const at = take(8);
    const kind = view.getUint8(at);
    if (view.getUint16(at + 6, true) !== NOT_A_NUMBER) {
      put(numberCell(view.getFloat64(at, true), format));
    } else if (kind === RESULT.boolean || kind === RESULT.error) {
      put(booleanOrError(view.getUint8(at + 2), kind === RESULT.error));
    }
  };
  const readLabel = () => {
    startCell();
    put(text(u16()));
  };

  const readers: Partial<Record<number, () => void>> = {
    [RECORD.Label]: readLabel,
    [RECORD.RString]: readLabel,
    [RECORD.Formula]: readFormulaResult,
    // The text result of the formula before it.
    [RECORD.String]: () => put(text(u16())),
    [RECORD.LabelSst]: () => {
      startCell();
      put(strings[u32()] ?? '#REF!');
    },
    [RECORD.Number]: () => {
      const format = startCell();
      put(numberCell(view.getFloat64(take(8), true), format));
    },
    [RECORD.RK]: () => {
      const format = startCell();
      put(numberCell(fromRk(u32()), format));
    },
    [RECORD.MulRk]: () => {
      for (row = u16(), column = u16(); records.left() >= 6; column++) {
        const format = formats[u16()];
        put(numberCell(fromRk(u32()), format));
      }
    },
    [RECORD.BoolErr]: () => {
      startCell();
      put(booleanOrError(u8(), u8() === 1));
    },
    [RECORD.MergeCells]: () => {
      for (take(2); records.left() >= 8;) {
        const [top, bottom, left, right] = [u16(), u16(), u16(), u16()];
        merges.push({top: top + 1, bottom: bottom + 1, left, right});
      }
    },
  };

  if (records.next() !== RECORD.BOF) {
    throw new Error('The sheet is not where the workbook says');
  }
  // Deeper than 1 is a chart on the sheet, which has cells of its own.
  for (let depth = 1, count = 1; depth > 0; count++) {
    const type = records.next();
    depth += type === RECORD.BOF ? 1 : type === RECORD.EOF ? -1 : 0;
    if (depth === 1) {
      readers[type]?.();
    }
    if (count % RECORDS_PER_STEP === 0) {
      yield;
    }
  }

  const rows: SheetRow[] = [];
  grid.forEach((cells, index) => addRow(rows, {number: index + 1, cells}));
  return {rows, merges};
}
