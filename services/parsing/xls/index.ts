import {FileError} from '../../../models/file-error';
import type {Sheet} from '../../../models/log-list/sheet';
import type {Pacer} from '../../../models/task';
import {readWithSheetJs} from '../sheetjs';
import {openCompoundFile} from './compound-file';
import {readGlobals} from './globals';
import {createRecordReader, RECORD} from './records';
import {readWorksheet} from './worksheet';

const EXCEL_95 = 0x500;
const EXCEL_97 = 0x600;

/**
 * Walks the first visible sheet of a workbook's records. SheetJS parses every sheet in one block,
 * under 1.5 times faster even when tuned, and can loop for ever on a damaged record.
 */
export const readXlsRecords = async (stream: Uint8Array, pacer: Pacer): Promise<Sheet> => {
  const records = createRecordReader(stream);
  const type = records.next();
  const version = records.u16();
  if (type !== RECORD.BOF || (version !== EXCEL_95 && version !== EXCEL_97)) {
    return readWithSheetJs(stream);
  }

  const paced = async <Result>(steps: Generator<undefined, Result>) => {
    let step = steps.next();
    for (; !step.done; step = steps.next()) {
      if (pacer.isDue()) {
        await pacer.pause(records.position() / stream.length);
      }
    }
    return step.value;
  };
  const globals = await paced(readGlobals(records, version === EXCEL_97));
  // A small exporter writes one sheet alone, with no list of sheets before it.
  const [first = {name: null, start: 0}, ...others] = globals.sheets;
  records.seek(first.start);
  const cells = await paced(readWorksheet(records, globals));
  return {name: first.name, otherSheets: others.length, separator: null, ...cells};
};

export const readXls = (bytes: Uint8Array, pacer: Pacer) => {
  const streams = openCompoundFile(bytes);
  const readWorkbook = streams.get('workbook') ?? streams.get('book');
  if (!readWorkbook) {
    // A locked XLSX comes in this container too.
    throw new FileError({
      code: 'unreadable',
      cause: streams.has('encryptedpackage') ? 'password' : 'not-a-list',
    });
  }
  const stream = readWorkbook();
  // SheetJS would guess at anything else, and read it as text.
  if (stream[0] !== 0x09) {
    throw new FileError({code: 'unreadable', cause: 'damaged'});
  }
  return readXlsRecords(stream, pacer);
};
