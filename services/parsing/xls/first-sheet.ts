import {FileError} from '../../../models/errors';

// Record types, from [MS-XLS] 2.3.
const BOF = 0x809;
const EOF = 0x0a;
const CONTINUE = 0x3c;
const FILE_PASS = 0x2f;
const BOUND_SHEET = 0x85;
const FORMULA = 0x06;
const HIGHEST_TYPE = 0x1100;
/** The records that are kept, each with its least length: SheetJS can loop on a shorter one. */
const WANTED: Partial<Record<number, number>> = {
  [BOF]: 2,
  [EOF]: 0,
  0x42: 2, // CodePage
  0x22: 2, // Date1904
  0x41e: 3, // Format
  0xe0: 4, // XF
  0xfc: 8, // SST
  0x203: 14, // Number
  0x27e: 10, // RK
  0xbd: 12, // MulRk
  0xfd: 10, // LabelSst
  0x204: 8, // Label
  0xd6: 8, // RString
  0x205: 8, // BoolErr
  [FORMULA]: 22,
  0x207: 2, // String
  0xe5: 2, // MergeCells
  // Excel 2's integer, number and text cells, which small exporters still write.
  0x02: 9,
  0x03: 15,
  0x04: 8,
};

const FORMULA_LENGTH_AT = 24;
const NO_FORMULA = 0xffff;

/**
 * Cuts a workbook's records down to the values of its first visible sheet. SheetJS would parse
 * every sheet, drawing and formula, and it steps over damage, losing rows, where this throws.
 */
export const keepFirstSheet = (stream: Uint8Array) => {
  const source = new DataView(stream.buffer, stream.byteOffset, stream.length);
  const kept = new Uint8Array(stream.length);
  const target = new DataView(kept.buffer);
  let length = 0;
  const visibleSheets: {start: number; pointerAt: number}[] = [];

  const copySubstream = (start: number) => {
    let depth = 0;
    let isKept = false;
    let at = start;
    do {
      const type = source.getUint16(at, true);
      const end = at + 4 + source.getUint16(at + 2, true);
      if (type === FILE_PASS) {
        throw new FileError({code: 'unreadable', cause: 'password'});
      }
      depth += type === BOF ? 1 : 0;
      const leastLength = WANTED[type];
      const isCutShort = end > stream.length || end < at + 4 + (leastLength ?? 0);
      if (type > HIGHEST_TYPE || depth === 0 || isCutShort) {
        throw new Error('Records are out of step');
      }
      // Deeper down is a chart on the sheet.
      isKept = type === CONTINUE ? isKept : depth === 1 && leastLength !== undefined;
      if (type === BOUND_SHEET && source.getUint16(at + 8, true) === 0) {
        isKept =
          visibleSheets.push({start: source.getUint32(at + 4, true), pointerAt: length + 4}) === 1;
      }
      if (isKept) {
        kept.set(stream.subarray(at, end), length);
        if (type === FORMULA) {
          target.setUint16(length + FORMULA_LENGTH_AT, NO_FORMULA);
        }
        length += end - at;
      }
      depth -= type === EOF ? 1 : 0;
      at = end;
    } while (depth > 0);
  };

  // A file from a small exporter is this one part, with its cells in it and no list of sheets.
  copySubstream(0);
  const [first, ...others] = visibleSheets;
  if (first) {
    target.setUint32(first.pointerAt, length, true);
    copySubstream(first.start);
  }
  return {records: kept.subarray(0, length), otherSheets: others.length};
};
