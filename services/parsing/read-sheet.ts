import {CancelledError} from '../../models/errors';
import {FileError} from '../../models/file-error';
import type {Sheet} from '../../models/log-list/sheet';
import {createPacer, runPaced, type Steps, type Task} from '../../models/task';
import {readCsv} from './csv';
import {readHtml} from './markup/html';
import {readXmlWorkbook} from './markup/xml-workbook';
import {OPENING_LENGTH, readText} from './text';
import {readXls, readXlsRecords} from './xls';
import {readXlsx} from './xlsx';

const ZIP = [0x50, 0x4b, 0x03, 0x04];
const COMPOUND_FILE = [0xd0, 0xcf, 0x11, 0xe0];
// Excel 2 to 4 files, which accounting programs still write, start straight with a BOF record.
const BARE_BIFF = [0x00, 0x02, 0x04, 0x08].map(version => [0x09, version]);

const WEB_ARCHIVE = /^(?:MIME-Version: *1|Content-Type: *multipart\/)/im;
const XML_WORKBOOK = /^\s*<[?!][^]*<(?:\w+:)?Workbook[\s>]|^\s*<(?:\w+:)?Workbook[\s>]/;
// A page may start with any tag, or with a plain title. A CSV may start with `<none>`.
const MARKUP = /^\s*<(?:[?!]|html|style|[a-z][^]*<\/\w+>)|<(?:table|tr)\b[^<>]*>\s*<[a-z!]/i;

function* readByContent(bytes: Uint8Array): Steps<Sheet> {
  const startsWith = (signature: number[]) => signature.every((byte, at) => bytes[at] === byte);
  if (startsWith(ZIP)) {
    return yield* readXlsx(bytes);
  }
  if (startsWith(COMPOUND_FILE)) {
    return yield* readXls(bytes);
  }
  if (BARE_BIFF.some(startsWith)) {
    return yield* readXlsRecords(bytes);
  }
  const text = yield* readText(bytes);
  const opening = text.slice(0, OPENING_LENGTH);
  if (WEB_ARCHIVE.test(opening)) {
    throw new FileError({code: 'unreadable', cause: 'web-page'});
  }
  if (XML_WORKBOOK.test(opening)) {
    return yield* readXmlWorkbook(text);
  }
  return yield* MARKUP.test(opening) ? readHtml(text) : readCsv(text);
}

/** Bytes to cells. The content decides the format, not the file's name. */
export const readSheet = async (bytes: Uint8Array, task: Task = {}): Promise<Sheet> => {
  const pacer = createPacer(task);
  try {
    // The steps before and after this one have slices of their own.
    await pacer.pause(0);
    const sheet = await runPaced(readByContent(bytes), pacer);
    await pacer.pause(1);
    return sheet;
  } catch (error) {
    if (error instanceof FileError || error instanceof CancelledError) {
      throw error;
    }
    throw new FileError({code: 'unreadable', cause: 'damaged'}, {cause: error});
  }
};
