import {FileError} from '../../../models/file-error';
import type {Sheet} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {chooseSheet, createSheetBuilder} from '../sheet-builder';
import {openCompoundFile} from './compound-file';
import {readGlobals} from './globals';
import {createRecordReader} from './records';
import {readWorksheet} from './worksheet';

/**
 * Walks the first visible sheet of a workbook's records. SheetJS parses every sheet in one block,
 * takes ten times as long even when tuned, and can loop for ever on a damaged file.
 */
export function* readXlsRecords(stream: Uint8Array): Steps<Sheet> {
  const records = createRecordReader(stream);
  const globals = yield* readGlobals(records);
  const {first, otherSheets} = chooseSheet(globals.sheets);
  // A small exporter writes one sheet alone, with no list of sheets before it.
  records.seek(first?.start ?? 0);
  const sheet = createSheetBuilder();
  yield* readWorksheet(records, globals, sheet);
  return sheet.finish({name: first?.name ?? null, otherSheets});
}

export const readXls = (bytes: Uint8Array) => {
  const streams = openCompoundFile(bytes);
  const readWorkbook = streams.get('workbook') ?? streams.get('book');
  if (!readWorkbook) {
    // A locked XLSX comes in this container too.
    throw new FileError({
      code: 'unreadable',
      cause: streams.has('encryptedpackage') ? 'password' : 'not-a-list',
    });
  }
  return readXlsRecords(readWorkbook());
};
