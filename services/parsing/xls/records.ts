/* eslint-disable no-bitwise */

/** The record types that are read, by their names in [MS-XLS]. */
export const RECORD = {
  BOF: 0x809,
  EOF: 0x0a,
  Continue: 0x3c,
  FilePass: 0x2f,
  CodePage: 0x42,
  Date1904: 0x22,
  BoundSheet: 0x85,
  Format: 0x41e,
  Font: 0x31,
  XF: 0xe0,
  SST: 0xfc,
  LabelSst: 0xfd,
  Label: 0x204,
  RString: 0xd6,
  Number: 0x203,
  RK: 0x27e,
  MulRk: 0xbd,
  BoolErr: 0x205,
  Formula: 0x06,
  String: 0x207,
  MergeCells: 0xe5,
  Row: 0x208,
  FilterMode: 0x9b,
  AutoFilterInfo: 0x9d,
  Uncalced: 0x5e,
  // These belong to Excel 2, 3 or 4, as their names say.
  BOF2: 0x09,
  BOF3: 0x209,
  BOF4: 0x409,
  Format2: 0x1e,
  XF3: 0x243,
  XF4: 0x443,
  Integer2: 0x02,
  Number2: 0x03,
  Label2: 0x04,
  BoolErr2: 0x05,
  String2: 0x07,
  Formula3: 0x206,
  Formula4: 0x406,
} as const;

const BIFF_BY_BOF: Partial<Record<number, number>> = {
  [RECORD.BOF2]: 2,
  [RECORD.BOF3]: 3,
  [RECORD.BOF4]: 4,
  [RECORD.BOF]: 5,
};
const EXCEL_97 = 0x600;

export const isBof = (type: number) => BIFF_BY_BOF[type] !== undefined;

/** Reads a first record, and gives its version of the format: 2 to 5, or 8 from Excel 97 on. */
export const readBof = (records: RecordReader) => {
  const biff = BIFF_BY_BOF[records.next()];
  if (biff === undefined) {
    throw new Error('Records do not start with a BOF');
  }
  return biff === 5 && records.u16() === EXCEL_97 ? 8 : biff;
};

const HIGHEST_TYPE = 0x1100;
const STRING_FLAGS = {wide: 1, phonetic: 4, rich: 8};

/** A cursor over a workbook's records. It throws on reading past one, so damage is never data. */
export const createRecordReader = (stream: Uint8Array) => {
  const view = new DataView(stream.buffer, stream.byteOffset, stream.length);
  let at = 0;
  let end = 0;

  const next = () => {
    const typeAndLength = view.getInt32(end, true);
    const type = typeAndLength & 0xffff;
    at = end + 4;
    end = at + (typeAndLength >>> 16);
    if (type > HIGHEST_TYPE || end > stream.length) {
      throw new Error('Records are out of step');
    }
    return type;
  };

  /** A long record goes on in the Continue records after it. */
  const hasMore = () => {
    while (at === end && view.getUint16(end, true) === RECORD.Continue) {
      next();
    }
    return at < end;
  };

  const take = (length: number) => {
    if (at + length > end && !(hasMore() && at + length <= end)) {
      throw new Error('Record is cut short');
    }
    at += length;
    return at - length;
  };
  const u8 = () => view.getUint8(take(1));
  const u16 = () => view.getUint16(take(2), true);
  const u32 = () => view.getUint32(take(4), true);

  const skip = (length: number) => {
    for (let left = length; left > 0 && hasMore();) {
      const step = Math.min(left, end - at);
      at += step;
      left -= step;
    }
  };

  const characters = (count: number, isWide: boolean) => {
    const start = take(isWide ? 2 * count : count);
    const codes = isWide
      ? Array.from({length: count}, (_, index) => view.getUint16(start + 2 * index, true))
      : stream.subarray(start, at);
    return Reflect.apply(String.fromCharCode, null, codes) as string;
  };

  const unicodeText = (length: number) => {
    // Some programs end an empty text before its flags.
    let flags = length === 0 && at === end ? 0 : u8();
    const extras =
      (flags & STRING_FLAGS.rich ? 4 * u16() : 0) + (flags & STRING_FLAGS.phonetic ? u32() : 0);
    let text = '';
    while (text.length < length) {
      const isWide = (flags & STRING_FLAGS.wide) !== 0;
      if (at === end) {
        // Each Continue record says again how wide its characters are, even if it has none.
        flags = u8();
      } else if (isWide && at === end - 1 && stream[at] === 0) {
        // Padding, too short for a character.
        at++;
      } else {
        const fitting = isWide ? Math.max(1, (end - at) >> 1) : end - at;
        text += characters(Math.min(length - text.length, fitting), isWide);
      }
    }
    skip(extras);
    return text;
  };

  return {
    view,
    next,
    hasMore,
    take,
    u8,
    u16,
    u32,
    unicodeText,
    bytes: (length: number) => stream.subarray(take(length), at),
    left: () => end - at,
    progress: () => at / stream.length,
    seek: (position: number) => {
      at = end = position;
    },
  };
};

export type RecordReader = ReturnType<typeof createRecordReader>;

const scratch = new DataView(new ArrayBuffer(8));

/** Excel's four-byte number: an integer or a double's top bits, perhaps in hundredths. */
export const fromRk = (rk: number) => {
  scratch.setInt32(0, rk & ~3);
  const value = rk & 2 ? rk >> 2 : scratch.getFloat64(0);
  return rk & 1 ? value / 100 : value;
};
