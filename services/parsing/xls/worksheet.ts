/* eslint-disable no-bitwise */
import type {Steps} from '../../../models/task';
import type {SheetBuilder} from '../sheet-builder';
import {createCellReaders} from './cells';
import type {Globals} from './globals';
import {isBof, readBof, RECORD, type RecordReader} from './records';

const ITEMS_PER_STEP = 500;
const ROW = {flags: 12, hiddenFlag: 0x20};
const MERGE_BYTES = 8;

/** Reads one sheet from its first record on. */
export function* readWorksheet(
  records: RecordReader,
  globals: Globals,
  sheet: SheetBuilder,
): Steps {
  const {view, next, take, u16} = records;
  const cells = createCellReaders(records, globals);
  const hiddenRows = new Set<number>();
  const readers: typeof cells.readers = {
    ...cells.readers,
    [RECORD.MergeCells]: () => {
      for (take(2); records.left() >= MERGE_BYTES;) {
        sheet.addMerge({top: u16() + 1, bottom: u16() + 1, left: u16(), right: u16()});
      }
    },
    [RECORD.Row]: () => {
      const at = records.left() > ROW.flags ? take(ROW.flags + 1) : undefined;
      if (at !== undefined && view.getUint8(at + ROW.flags) & ROW.hiddenFlag) {
        hiddenRows.add(view.getUint16(at, true));
      }
    },
    [RECORD.FilterMode]: sheet.noteFilter,
    [RECORD.AutoFilterInfo]: sheet.noteFilter,
  };

  readBof(records);
  // Deeper than 1 is a chart on the sheet, which has cells of its own.
  for (let depth = 1, count = 1; depth > 0; count++) {
    const type = next();
    const read = readers[type];
    if (!read) {
      depth += isBof(type) ? 1 : type === RECORD.EOF ? -1 : 0;
    } else if (depth === 1) {
      read();
    }
    if (count % ITEMS_PER_STEP === 0) {
      yield records.progress();
    }
  }

  const grid = cells.finish();
  for (let index = 0; index < grid.length; index++) {
    const row = grid[index];
    if (row) {
      sheet.addRow(
        {number: index + 1, cells: row, struck: cells.struck[index]},
        hiddenRows.has(index),
      );
    }
    if (index % ITEMS_PER_STEP === 0) {
      yield records.progress();
    }
  }
}
