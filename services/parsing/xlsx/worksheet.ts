import type {Attributes} from 'saxen';
import {FileError} from '../../../models/file-error';
import {columnIndex} from '../../../models/log-list/cell-text';
import {
  MAX_CELLS,
  MAX_COLUMNS,
  type Cell,
  type Sheet,
  type SheetRow,
} from '../../../models/log-list/sheet';
import {addRow} from '../add-row';
import {numberCell, type Lookups} from '../number-format';
import {decodeText, stringVisitor} from './strings';
import type {XmlVisitor} from './walk-xml';

// A row and a cell as Excel, LibreOffice and Google Sheets write them. The groups are the cell's
// column, style and type, and its value or inline text.
const PLAIN_ROW = /<row r="(\d+)"[^>/]*>/y;
const PLAIN_CELL =
  /<c r="([A-Z]+)\d+"(?: s="(\d+)")?(?: t="(\w+)")?(?:\/>|>(?:<f[^<]*(?:<\/f>)?)?(?:<v>([^<]*)<\/v>|<is><t>([^<]*)<\/t><\/is>)?<\/c>)/y;

const toCell = (
  raw: string,
  type: string | undefined,
  style: string | undefined,
  lookups: Lookups,
): Cell => {
  switch (type) {
    case 's':
      return lookups.strings[+raw] ?? '#REF!';
    case 'n':
    case undefined: {
      const value = +raw;
      const format = lookups.formats[style === undefined ? 0 : +style];
      if (Number.isNaN(value) || (value === 0 && raw.trim() === '')) {
        return decodeText(raw);
      }
      return numberCell(value, format);
    }
    case 'b':
      return raw === '1' || raw === 'true' ? 'TRUE' : 'FALSE';
    case 'd':
      return {value: 0, format: {isDate: true, show: () => raw}};
    default:
      return decodeText(raw);
  }
};

const toMergedRange = (reference = '') => {
  const [first = '', last = first] = reference.split(':');
  return {
    top: Number(first.replace(/\D/g, '')),
    bottom: Number(last.replace(/\D/g, '')),
    left: columnIndex(first),
    right: columnIndex(last),
  };
};

/** Fills the sheet's rows and merges. A row or cell without an address follows the last one. */
export const worksheetVisitor = ({rows, merges}: Sheet, lookups: Lookups): XmlVisitor => {
  let row: SheetRow = {number: 0, cells: []};
  let column = -1;
  let cellAttributes: Attributes = {};
  let cellCount = 0;
  let raw = '';
  let inValue = false;
  let inInlineString = false;

  const countCell = () => {
    if (++cellCount > MAX_CELLS) {
      throw new FileError({code: 'too-large', cause: 'unpacked'});
    }
  };
  const put = (cell: Cell) => {
    if (column >= 0 && column < MAX_COLUMNS) {
      countCell();
      row.cells[column] = cell;
    }
  };
  const inlineString = stringVisitor(put);

  const readPlainRow = (xml: string, start: number, end: number) => {
    PLAIN_ROW.lastIndex = start;
    const opening = PLAIN_ROW.exec(xml);
    if (!opening) {
      return false;
    }
    row = {number: Number(opening[1]), cells: []};
    PLAIN_CELL.lastIndex = PLAIN_ROW.lastIndex;
    while (PLAIN_CELL.lastIndex < end) {
      const cell = PLAIN_CELL.exec(xml);
      if (!cell) {
        return false;
      }
      const value = cell[4] ?? cell[5];
      if (value) {
        column = columnIndex(cell[1] ?? '');
        put(toCell(value, cell[3], cell[2], lookups));
      }
    }
    addRow(rows, row);
    return true;
  };

  return {
    shortcut: {endTag: '</row>', read: readPlainRow},
    open: (name, attributes) => {
      if (name === 'c') {
        cellAttributes = attributes();
        column = cellAttributes.r ? columnIndex(cellAttributes.r) : column + 1;
      } else if (name === 'v') {
        inValue = true;
        raw = '';
      } else if (name === 'row') {
        row = {number: Number(attributes().r) || row.number + 1, cells: []};
        column = -1;
      } else if (name === 'is' || inInlineString) {
        inInlineString = true;
        inlineString.open(name, attributes);
      } else if (name === 'mergeCell') {
        countCell();
        merges.push(toMergedRange(attributes().ref));
      }
    },
    text: text => {
      if (inValue) {
        raw += text;
      } else if (inInlineString) {
        inlineString.text(text);
      }
    },
    close: name => {
      if (inValue) {
        inValue = false;
        if (raw !== '') {
          put(toCell(raw, cellAttributes.t, cellAttributes.s, lookups));
        }
      } else if (inInlineString) {
        inInlineString = name !== 'is';
        inlineString.close(name);
      } else if (name === 'row') {
        addRow(rows, row);
      }
    },
  };
};
