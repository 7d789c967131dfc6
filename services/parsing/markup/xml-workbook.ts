import {Parser} from 'htmlparser2';
import {FileError} from '../../../models/file-error';
import {
  MAX_COLUMNS,
  UNCALCULATED,
  type Cell,
  type NumberFormat,
  type Sheet,
  type SheetRow,
} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {booleanCell, isoDateCell, numberFormat, writtenNumberCell} from '../number-format';
import {chooseSheet, createSheetBuilder, textCell, type SheetBuilder} from '../sheet-builder';
import {countOf, feed, type Attributes} from './feed';

const NAMED_FORMATS: Record<string, string> = {
  'General Number': 'General',
  'General Date': 'm/d/yy h:mm',
  'Long Date': 'dddd, mmmm dd, yyyy',
  'Medium Date': 'd-mmm-yy',
  'Short Date': 'm/d/yy',
  Fixed: '0.00',
  Standard: '#,##0.00',
  Currency: '#,##0.00',
  Percent: '0.00%',
  Scientific: '0.00E+00',
};

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

const toCell = (text: string, type: string | undefined, format?: NumberFormat): Cell => {
  switch (type) {
    case 'Number':
      return writtenNumberCell(text, format);
    case 'DateTime':
      return isoDateCell(text);
    case 'Boolean':
      return booleanCell(text === '1');
    default:
      return textCell(text);
  }
};

type Tab = {name: string; isHidden: boolean; sheet?: SheetBuilder};

/** Excel's XML Spreadsheet 2003, which reporting programs save as .xls. */
export function* readXmlWorkbook(xml: string): Steps<Sheet> {
  const formats = new Map<string | undefined, NumberFormat | undefined>();
  const columnStyles: (string | undefined)[] = [];
  const tabs: Tab[] = [];
  let tab: Tab | undefined;
  let attributes: Attributes = {};
  let styleId: string | undefined;
  let rowAttributes: Attributes = {};
  let row: SheetRow = {number: 0, cells: []};
  let column = 0;
  let nextColumn = 0;
  let type: string | undefined;
  let text = '';
  let inComment = false;
  let isWhole = false;

  const put = (cell: Cell) => {
    if (column < MAX_COLUMNS && !inComment) {
      row.cells[column] = cell;
    }
  };
  /** An element without an index follows the one before it. */
  const takeColumns = (more: number) => {
    column = countOf(attributes.Index, nextColumn + 1) - 1;
    nextColumn = column + 1 + more;
  };

  const openers: Partial<Record<string, () => void>> = {
    Style: () => {
      styleId = attributes.ID;
      formats.set(styleId, formats.get(attributes.Parent));
    },
    NumberFormat: () => {
      const {Format: code = ''} = attributes;
      formats.set(styleId, numberFormat(NAMED_FORMATS[code] ?? code));
    },
    // A sheet says only after its rows that it is hidden.
    Worksheet: () => {
      const isCandidate = tabs.every(({isHidden}) => isHidden);
      const sheet = isCandidate ? createSheetBuilder() : undefined;
      tabs.push((tab = {name: attributes.Name ?? '', isHidden: false, sheet}));
      row = {number: 0, cells: []};
      columnStyles.length = nextColumn = 0;
    },
    Column: () => {
      takeColumns(countOf(attributes.Span, 0));
      for (let covered = column; covered < Math.min(nextColumn, MAX_COLUMNS); covered++) {
        columnStyles[covered] = attributes.StyleID;
      }
    },
    Row: () => {
      const following = row.number + 1 + countOf(rowAttributes.Span, 0);
      row = {number: countOf(attributes.Index, row.number === 0 ? 1 : following), cells: []};
      rowAttributes = attributes;
      nextColumn = 0;
    },
    Cell: () => {
      takeColumns(countOf(attributes.MergeAcross, 0));
      styleId = attributes.StyleID ?? rowAttributes.StyleID ?? columnStyles[column];
      const bottom = row.number + countOf(attributes.MergeDown, 0);
      if (bottom > row.number || nextColumn > column + 1) {
        tab?.sheet?.addMerge({top: row.number, bottom, left: column, right: nextColumn - 1});
      }
      if (attributes.Formula) {
        put(UNCALCULATED);
      }
    },
    Data: () => {
      type = attributes.Type;
      text = '';
    },
    Comment: () => (inComment = true),
    Visible: () => (text = ''),
    AutoFilter: () => tab?.sheet?.noteFilter(),
  };
  const closers: Partial<Record<string, () => void>> = {
    Data: () => {
      if (text !== '' || type !== 'Number') {
        put(toCell(text, type, formats.get(styleId)));
      }
    },
    Comment: () => (inComment = false),
    Row: () => tab?.sheet?.addRow(row, rowAttributes.Hidden === '1'),
    Visible: () => tab && (tab.isHidden = text.includes('Hidden')),
    Workbook: () => (isWhole = true),
  };

  const parser = new Parser(
    {
      onopentagname: () => (attributes = {}),
      onattribute: (name, value) => (attributes[localName(name)] = value),
      onopentag: name => openers[localName(name)]?.(),
      ontext: piece => (text += piece),
      onclosetag: name => closers[localName(name)]?.(),
    },
    {xmlMode: true},
  );
  yield* feed(parser, xml);
  if (!isWhole) {
    throw new Error('The workbook never ends');
  }
  const {first, otherSheets} = chooseSheet(tabs);
  if (!first?.sheet) {
    throw new FileError({code: 'unreadable', cause: 'not-a-list'});
  }
  return first.sheet.finish({name: first.name, otherSheets});
}
