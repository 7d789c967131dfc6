import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {CancelledError} from '../../models/errors';
import {FileError} from '../../models/file-error';
import type {Sheet} from '../../models/log-list/sheet';
import {createPacer, type Pacer, type Task} from '../../models/task';
import {readCsv} from './csv';
import {readWithSheetJs} from './sheetjs';
import {readXls, readXlsRecords} from './xls';
import {readXlsx} from './xlsx';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
// Excel 2 to 4 files, which accounting programs still write, start straight with a BOF record.
const BARE_BIFF = [0x00, 0x02, 0x04, 0x08].map(version => [0x09, version]);

const MARKUP = /^\s*<(?:[?!]|(?:html|head|meta|style|body|div|table|workbook|h\d|p)\b)/i;
// eslint-disable-next-line no-control-regex
const NOT_TEXT = /^%PDF|^\{\\rtf|[\0-\x08\x0E-\x19\x1B]/;

const readByContent = (bytes: Uint8Array, pacer: Pacer) => {
  const startsWith = (signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) {
    return readXlsx(bytes, pacer);
  }
  if (startsWith(COMPOUND_FILE)) {
    return readXls(bytes, pacer);
  }
  if (BARE_BIFF.some(startsWith)) {
    return readXlsRecords(bytes, pacer);
  }
  const text = legacyHookDecode(bytes);
  const opening = text.slice(0, 4096);
  if (NOT_TEXT.test(opening) || text.includes('\0')) {
    throw new FileError({code: 'unreadable', cause: 'not-a-list'});
  }
  return MARKUP.test(opening) ? readWithSheetJs(text.trimStart()) : readCsv(text);
};

/** Bytes to cells. The content decides the format, not the file's name. */
export const readSheet = async (bytes: Uint8Array, task: Task = {}): Promise<Sheet> => {
  const pacer = createPacer(task);
  try {
    // A CSV blocks while it is parsed, so let the screen say that it is working first.
    await pacer.pause(0);
    const sheet = await readByContent(bytes, pacer);
    await pacer.pause(1);
    return sheet;
  } catch (error) {
    if (error instanceof FileError || error instanceof CancelledError) {
      throw error;
    }
    throw new FileError({code: 'unreadable', cause: 'damaged'}, {cause: error});
  }
};
