import {legacyHookDecode, normalizeEncoding} from '@exodus/bytes/encoding-lite.js';
import {FileError} from '../../../models/file-error';
import {formatById} from '../number-format';
import {RECORD, type RecordReader} from './records';

const STRINGS_PER_STEP = 200;
const WESTERN_CODE_PAGES = [367, 1200, 0x8001];

// With an unknown code page, letters beyond ASCII come out as lost, which the row checks report.
const encodingOf = (codePage: number) =>
  normalizeEncoding(`windows-${WESTERN_CODE_PAGES.includes(codePage) ? 1252 : codePage}`) ??
  'utf-8';

/** Reads the part that all sheets share, yielding now and then. Excel 95 has no Unicode. */
export function* readGlobals(records: RecordReader, isUnicode: boolean) {
  const {u8, u16, u32} = records;
  const sheets: {name: string; start: number}[] = [];
  const strings: string[] = [];
  const customCodes = new Map<number, string>();
  const formatIds: number[] = [];
  let encoding = 'windows-1252';
  let date1904 = false;

  const text = (length: number) =>
    isUnicode ? records.unicodeText(length) : legacyHookDecode(records.bytes(length), encoding);

  for (let type = records.next(); type !== RECORD.EOF; type = records.next()) {
    if (type === RECORD.FilePass) {
      throw new FileError({code: 'unreadable', cause: 'password'});
    } else if (type === RECORD.CodePage) {
      encoding = encodingOf(u16());
    } else if (type === RECORD.Date1904) {
      date1904 = u8() === 1;
    } else if (type === RECORD.Format) {
      customCodes.set(u16(), text(isUnicode ? u16() : u8()));
    } else if (type === RECORD.XF) {
      records.take(2);
      formatIds.push(u16());
    } else if (type === RECORD.BoundSheet) {
      const start = u32();
      const isVisibleWorksheet = u16() === 0;
      if (isVisibleWorksheet) {
        sheets.push({start, name: text(u8())});
      }
    } else if (type === RECORD.SST) {
      records.take(4);
      for (let left = u32(); left > 0 && records.hasMore(); left--) {
        if (strings.push(text(u16())) % STRINGS_PER_STEP === 0) {
          yield;
        }
      }
    }
  }
  const formats = formatIds.map(id => formatById(id, customCodes, date1904));
  return {sheets, strings, formats, text};
}
