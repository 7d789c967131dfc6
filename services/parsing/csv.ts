import {dsvFormat} from 'd3-dsv';
import {findHeader} from '../../models/log-list/header';
import type {Sheet, SheetRow} from '../../models/log-list/sheet';
import {addRow} from './add-row';
import {hasLineBreak, mendQuotes} from './csv-quotes';

// The comma comes last, because it also turns up in titles and decimals.
const SEPARATORS = ['\t', ';', '|', ','];
const SEPARATOR_LINE = /^"?sep=([^\r\n"])"?[,;\t]*(?:\r\n?|\n)/i;
const SAMPLE_LENGTH = 16_384;

const splitRows = (text: string, separator: string, hasMultilineCell = false) => {
  const rows: SheetRow[] = [];
  const hidesRows = (cell: string) => hasLineBreak(cell) && cell.includes(separator);
  dsvFormat(separator).parseRows(text, (cells, index) => {
    const number = index + 1;
    const mayHideRows = hasMultilineCell && cells.some(hidesRows);
    addRow(rows, mayHideRows ? {number, cells, mayHideRows} : {number, cells});
    return null;
  });
  return rows;
};

/** The separator that brings out a header, or else the first that splits most rows. */
const chooseSeparator = (text: string) => {
  const sample = text.slice(0, SAMPLE_LENGTH);
  const present = SEPARATORS.filter(separator => sample.includes(separator));
  if (present.length <= 1) {
    return present[0] ?? ',';
  }
  const trials = present.map(separator => ({separator, rows: splitRows(sample, separator)}));
  const splitsMost = (rows: SheetRow[]) =>
    rows.filter(({cells}) => cells.length > 1).length * 2 > rows.length;
  const likely = trials.filter(({rows}) => splitsMost(rows));
  const unlikely = trials.filter(trial => !likely.includes(trial));
  const chosen = [...likely, ...unlikely].find(({rows}) => findHeader(rows, [])) ?? likely[0];
  return chosen?.separator ?? ',';
};

export const readCsv = (fileText: string): Sheet => {
  const declared = SEPARATOR_LINE.exec(fileText);
  const body = fileText.slice(declared?.[0].length);
  const separator = declared?.[1] ?? chooseSeparator(body);
  const {text, hasMultilineCell} = mendQuotes(body, separator);
  const rows = splitRows(text, separator, hasMultilineCell);
  return {name: null, otherSheets: 0, separator, rows, merges: []};
};
