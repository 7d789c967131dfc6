import type {Attributes} from 'saxen';
import {FileError} from '../../../models/errors';
import {columnIndex} from '../../../models/log-list/cell-text';
import {
  MAX_CELLS,
  MAX_COLUMNS,
  type Cell,
  type NumberFormat,
  type Sheet,
  type SheetRow,
} from '../../../models/log-list/sheet';
import {addRow} from '../add-row';
import {decodeText, stringVisitor} from './strings';
import type {XmlVisitor} from './walk-xml';

export type Lookups = {strings: string[]; formats: (NumberFormat | undefined)[]};

const toCell = (raw: string, {t: type, s: style}: Attributes, lookups: Lookups): Cell => {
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
      return format ? {value, format} : value;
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
  const right = Math.min(columnIndex(last), MAX_COLUMNS - 1);
  return {top: Number(first.replace(/\D/g, '')), left: columnIndex(first), right};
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

  return {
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
          put(toCell(raw, cellAttributes, lookups));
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
