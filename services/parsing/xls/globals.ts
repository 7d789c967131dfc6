/* eslint-disable no-bitwise */
import {
  isomorphicDecode,
  legacyHookDecode,
  normalizeEncoding,
} from '@exodus/bytes/encoding-lite.js';
import {FileError} from '../../../models/file-error';
import type {Steps} from '../../../models/task';
import {formatsByIds, type Lookups} from '../number-format';
import {textCell} from '../sheet-builder';
import {loseLetters} from '../text';
import {readBof, RECORD, type RecordReader} from './records';

const ITEMS_PER_STEP = 200;
const WORKSHEET = 0;
const STRUCK_OUT = 8;
const STATE = {mask: 3, hidden: 1, veryHidden: 2};
// An Excel 2 cell names its number format itself, in six bits.
export const BIFF2_FORMATS = 64;

const CODE_PAGE_NAMES: Partial<Record<number, string>> = {
  866: 'ibm866',
  1200: 'windows-1252',
  10000: 'macintosh',
  0x8000: 'macintosh',
  0x8001: 'windows-1252',
};

// The decoders for the code pages of East Asia are too large to ship.
const SINGLE_BYTE = /^(?:windows-|ibm866|macintosh)/;

const encodingOf = (codePage: number) => {
  const encoding = normalizeEncoding(CODE_PAGE_NAMES[codePage] ?? `windows-${codePage}`) ?? '';
  return SINGLE_BYTE.test(encoding) ? encoding : undefined;
};

export type Globals = Lookups & {
  biff: number;
  sheets: {name: string; start: number; isHidden: boolean}[];
  text: (length: number) => string;
};

/** Reads the part that all sheets share. Before Excel 95, it is mixed in with the only sheet. */
export function* readGlobals(records: RecordReader): Steps<Globals> {
  const {u8, u16, u32, take} = records;
  const biff = readBof(records);
  const sheets: Globals['sheets'] = [];
  const strings: string[] = [];
  const customCodes = new Map<number, string>();
  const formatIds = biff === 2 ? [...Array(BIFF2_FORMATS).keys()] : [];
  const struckFonts: boolean[] = [];
  const isStruck: boolean[] = [];
  let encoding: string | undefined;
  let date1904 = false;

  const legacyText = (length: number) =>
    encoding
      ? legacyHookDecode(records.bytes(length), encoding)
      : loseLetters(isomorphicDecode(records.bytes(length)));
  const text = biff === 8 ? records.unicodeText : legacyText;

  function* readStrings(): Steps {
    take(4);
    for (const count = u32(); strings.length < count && records.hasMore();) {
      // Too short for a string: a Continue record that holds only its flags.
      if (records.left() === 1) {
        take(1);
      } else if (strings.push(textCell(text(u16()))) % ITEMS_PER_STEP === 0) {
        yield 0;
      }
    }
  }

  for (let type = records.next(), count = 1; type !== RECORD.EOF; type = records.next()) {
    if (type === RECORD.FilePass) {
      throw new FileError({code: 'unreadable', cause: 'password'});
    } else if (type === RECORD.CodePage) {
      encoding = encodingOf(u16());
    } else if (type === RECORD.Date1904) {
      date1904 = u8() === 1;
    } else if (type === RECORD.Format) {
      // Before Excel 95, formats are numbered by their order.
      const id = u16();
      customCodes.set(biff < 5 ? customCodes.size : id, text(biff === 8 ? u16() : u8()));
    } else if (type === RECORD.Format2) {
      customCodes.set(customCodes.size, legacyText(u8()));
    } else if (type === RECORD.Font && records.left() >= 4) {
      take(2);
      struckFonts.push((u16() & STRUCK_OUT) !== 0);
    } else if (type === RECORD.XF) {
      const font = u16();
      // No font has the index 4.
      isStruck.push(struckFonts[font > 4 ? font - 1 : font] ?? false);
      formatIds.push(u16());
    } else if (type === RECORD.XF3 || type === RECORD.XF4) {
      take(1);
      formatIds.push(u8());
    } else if (type === RECORD.BoundSheet && biff >= 5) {
      const [start, state, kind] = [u32(), u8() & STATE.mask, u8()];
      const isHidden = state === STATE.hidden || state === STATE.veryHidden;
      if (kind === WORKSHEET) {
        sheets.push({start, isHidden, name: text(u8())});
      }
    } else if (type === RECORD.SST) {
      yield* readStrings();
    }
    if (count++ % ITEMS_PER_STEP === 0) {
      yield 0;
    }
  }
  return {
    biff,
    sheets,
    strings,
    text,
    isStruck,
    formats: formatsByIds(formatIds, customCodes, date1904),
  };
}
