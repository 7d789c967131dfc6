import type {CellObject, WorkBook} from '@e965/xlsx';
import {FileError} from '../../../models/errors';
import {
  MAX_COLUMNS,
  type Cell,
  type NumberFormat,
  type Sheet,
  type SheetRow,
} from '../../../models/log-list/sheet';
import {addRow} from '../add-row';
import {numberFormat} from '../number-format';
import {openCompoundFile} from './compound-file';
import {keepFirstSheet} from './first-sheet';

// Only values and number formats: the rest is a third of SheetJS's time.
const OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellFormula: false,
  cellHTML: false,
};

const ERRORS: Record<string, string> = {
  0: '#NULL!',
  7: '#DIV/0!',
  15: '#VALUE!',
  23: '#REF!',
  29: '#NAME?',
  36: '#NUM!',
};

const createCellReader = (date1904?: boolean) => {
  const formats = new Map<CellObject['z'], NumberFormat | undefined>();
  return (cell: CellObject): Cell => {
    const {t: type, v: value = '', z: code} = cell;
    if (type === 'n' && typeof value === 'number') {
      if (!formats.has(code)) {
        formats.set(code, numberFormat(code?.toString(), date1904));
      }
      const format = formats.get(code);
      return format ? {value, format} : value;
    }
    if (type === 'e') {
      return ERRORS[String(value)] ?? '#N/A';
    }
    return type === 'b' ? String(value).toUpperCase() : String(value);
  };
};

const firstVisibleSheet = ({SheetNames, Sheets, Workbook}: WorkBook): Sheet => {
  const [name = '', ...others] = SheetNames.filter(
    (_, index) => !Workbook?.Sheets?.[index]?.Hidden,
  );
  const sheet = Sheets[name];
  if (!sheet) {
    throw new FileError({code: 'unreadable', cause: 'damaged'});
  }
  const readCell = createCellReader(Workbook?.WBProps?.date1904);
  const rows: SheetRow[] = [];
  sheet['!data']?.forEach((cells, index) =>
    addRow(rows, {number: index + 1, cells: cells.map(readCell)}),
  );
  const merges = (sheet['!merges'] ?? []).map(({s: start, e: end}) => ({
    top: start.r + 1,
    left: start.c,
    right: Math.min(end.c, MAX_COLUMNS - 1),
  }));
  return {name, otherSheets: others.length, separator: null, rows, merges};
};

const readWithSheetJs = async (content: Uint8Array | string) => {
  const {read} = await import('@e965/xlsx');
  return firstVisibleSheet(
    read(content, {...OPTIONS, type: typeof content === 'string' ? 'string' : 'array'}),
  );
};

/** An HTML or XML table saved as .xls. */
export const readMarkup = (text: string) => readWithSheetJs(text.trimStart());

/** A workbook's records without their container. Those of Excel 2 to 4 hold a single sheet. */
export const readXlsRecords = async (stream: Uint8Array): Promise<Sheet> => {
  const isExcel5OrLater = stream[1] === 0x08;
  if (!isExcel5OrLater) {
    return readWithSheetJs(stream);
  }
  const {records, otherSheets} = keepFirstSheet(stream);
  return {...(await readWithSheetJs(records)), otherSheets};
};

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
  const stream = readWorkbook();
  // SheetJS would guess at anything else, and read it as text.
  if (stream[0] !== 0x09) {
    throw new FileError({code: 'unreadable', cause: 'damaged'});
  }
  return readXlsRecords(stream);
};
