import type {CellObject, WorkBook} from '@e965/xlsx';
import {FileError} from '../../models/file-error';
import {type Cell, type NumberFormat, type Sheet, type SheetRow} from '../../models/log-list/sheet';
import {addRow} from './add-row';
import {numberCell, numberFormat} from './number-format';
import {errorValue} from './xls/error-values';

// `raw` keeps an HTML cell such as 007 or 1,25 as it is written.
const OPTIONS = {
  dense: true,
  raw: true,
  cellNF: true,
  cellText: false,
  cellFormula: false,
  cellHTML: false,
};

const createCellReader = (date1904?: boolean) => {
  const formats = new Map<CellObject['z'], NumberFormat | undefined>();
  return (cell: CellObject): Cell => {
    const {t: type, v: value = '', z: code} = cell;
    if (type === 'n' && typeof value === 'number') {
      if (!formats.has(code)) {
        formats.set(code, numberFormat(code?.toString(), date1904));
      }
      return numberCell(value, formats.get(code));
    }
    if (type === 'e') {
      return errorValue(Number(value));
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
    bottom: end.r + 1,
    left: start.c,
    right: end.c,
  }));
  return {name, otherSheets: others.length, separator: null, rows, merges};
};

/** For the rare kinds of .xls: the text of an HTML or XML table, or the records of Excel 2 to 4. */
export const readWithSheetJs = async (content: Uint8Array | string) => {
  const {read} = await import('@e965/xlsx');
  return firstVisibleSheet(
    read(content, {...OPTIONS, type: typeof content === 'string' ? 'string' : 'array'}),
  );
};
