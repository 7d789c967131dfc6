import {columnIndex} from '../../../models/log-list/cell-text';
import {MAX_COLUMNS, UNCALCULATED, type Cell, type SheetRow} from '../../../models/log-list/sheet';
import {memoize} from '../../../models/memoize';
import {booleanCell, isoDateCell, writtenNumberCell, type Lookups} from '../number-format';
import {textCell, type SheetBuilder} from '../sheet-builder';
import {refuseTooManyCells, runVisitor} from './strings';
import {attribute, decodeText, isTrue, type TagVisitor} from './xml';

const referenceOf = attribute('r');
const typeOf = attribute('t');
const styleOf = attribute('s');
const hiddenOf = attribute('hidden');
const rangeOf = attribute('ref');

// A table keeps its filter in a part of its own.
const FILTERS = new Set(['autoFilter', 'tablePart']);

/** How the value of a cell with these attributes is read. */
const valueReader = (attributes: string, {strings, formats}: Lookups): ((raw: string) => Cell) => {
  switch (typeOf(attributes)) {
    case 's':
      return raw => strings[+raw] ?? '#REF!';
    case 'n':
    case undefined: {
      const format = formats[+(styleOf(attributes) ?? 0)];
      return raw => writtenNumberCell(decodeText(raw), format);
    }
    case 'b':
      return raw => booleanCell(isTrue(raw));
    case 'd':
      return isoDateCell;
    default:
      return raw => textCell(decodeText(raw));
  }
};

const toMergedRange = (reference = '') => {
  const [first = '', last = first] = reference.replace(/\$/g, '').split(':');
  const rowOf = (cell: string) => Number(cell.replace(/\D/g, ''));
  return {
    top: rowOf(first),
    bottom: rowOf(last),
    left: columnIndex(first),
    right: columnIndex(last),
  };
};

/** A row or cell without an address follows the last one. */
export const createWorksheetReader = (
  sheet: SheetBuilder,
  lookups: Lookups,
  calculatesOnOpening: boolean,
) => {
  let row: SheetRow = {number: 0, cells: []};
  let rowAttributes = '';
  let column = -1;
  let cellAttributes = '';
  let isFormula = false;
  let inlineText = '';
  let keptCells = 0;
  let cellsInRow = 0;

  const columnOf = memoize(columnIndex);
  const readerOf = memoize((attributes: string) => valueReader(attributes, lookups));
  const isHidden = memoize((attributes: string) => isTrue(hiddenOf(attributes)));
  const hasStruckStyle = lookups.isStruck.includes(true);
  const isStruck = memoize((attributes: string) => lookups.isStruck[+(styleOf(attributes) ?? 0)]);

  const put = (cell: Cell) => {
    if (column >= 0 && column < MAX_COLUMNS) {
      cellsInRow += row.cells[column] === undefined ? 1 : 0;
      row.cells[column] = cell;
      if (hasStruckStyle && isStruck(cellAttributes)) {
        (row.struck ??= []).push(column);
      }
    }
  };
  const endRow = () => {
    if (cellsInRow > 0 && sheet.addRow(row, isHidden(rowAttributes))) {
      refuseTooManyCells((keptCells += cellsInRow));
    }
    cellsInRow = 0;
  };
  /** Empty text is a formula's result only where the cell says that it is text. */
  const isResult = (raw: string) =>
    raw === '' ? typeOf(cellAttributes) === 'str' : !(calculatesOnOpening && +raw === 0);
  const visitRun = runVisitor(raw => put((inlineText = textCell(inlineText + decodeText(raw)))));

  const visit: TagVisitor = (name, attributes, text, letters, digits) => {
    if (name === 'c') {
      const reference = letters ?? referenceOf(attributes);
      column = reference ? columnOf(reference) : column + 1;
      cellAttributes = attributes;
      isFormula = false;
      inlineText = '';
    } else if (name === 'v') {
      if (isFormula ? isResult(text) : text !== '') {
        put(readerOf(cellAttributes)(text));
      }
    } else if (name === 'row') {
      endRow();
      row = {number: Number(digits ?? referenceOf(attributes)) || row.number + 1, cells: []};
      rowAttributes = attributes;
      column = -1;
    } else if (name === 'f') {
      isFormula = true;
      put(row.cells[column] ?? UNCALCULATED);
    } else if (name === 'mergeCell') {
      refuseTooManyCells(++keptCells);
      sheet.addMerge(toMergedRange(rangeOf(attributes)));
    } else if (FILTERS.has(name)) {
      sheet.noteFilter();
    } else if (name === 'extLst') {
      // Extensions have an <f> and a <t> of their own.
      column = MAX_COLUMNS;
    } else {
      visitRun(name, attributes, text);
    }
  };
  return {visit, endRow};
};
