import {FileError} from '../../../models/file-error';
import {MAX_UNPACKED_BYTES, type Sheet} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {createSheetBuilder} from '../sheet-builder';
import {sharedStringsVisitor} from './strings';
import {createStylesReader} from './styles';
import {readWorkbook} from './workbook';
import {createWorksheetReader} from './worksheet';
import {ANY_TAGS, CELL_TAGS, visitTags, xmlPieces, type TagVisitor} from './xml';
import {listZip, type ZipEntry} from './zip';

const sizeOf = (entries: (ZipEntry | undefined)[]) =>
  entries.reduce((sum, entry) => sum + (entry?.size ?? 0), 0);

/** Streams the first visible sheet. Other sheets are never unpacked. */
export function* readXlsx(bytes: Uint8Array): Steps<Sheet> {
  const entries = listZip(bytes);
  if (sizeOf([...entries.values()]) > MAX_UNPACKED_BYTES) {
    throw new FileError({code: 'too-large', cause: 'unpacked'});
  }
  const workbook = yield* readWorkbook(entries);

  const total = sizeOf([workbook.styles, workbook.strings, workbook.sheet]);
  let done = 0;
  function* walk(entry: ZipEntry | undefined, tags: RegExp, visit: TagVisitor): Steps {
    for (const {xml, size} of entry ? xmlPieces(entry) : []) {
      visitTags(xml, tags, visit);
      yield (done += size) / total;
    }
  }

  const styles = createStylesReader();
  yield* walk(workbook.styles, ANY_TAGS, styles.visit);
  const strings: string[] = [];
  yield* walk(workbook.strings, CELL_TAGS, sharedStringsVisitor(strings));

  const sheet = createSheetBuilder();
  const lookups = {strings, formats: styles.formats(workbook.date1904), isStruck: styles.isStruck};
  const worksheet = createWorksheetReader(sheet, lookups, workbook.calculatesOnOpening);
  yield* walk(workbook.sheet, CELL_TAGS, worksheet.visit);
  worksheet.endRow();
  return sheet.finish({name: workbook.sheetName, otherSheets: workbook.otherSheets});
}
