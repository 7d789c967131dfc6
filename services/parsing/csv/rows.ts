import {FileError} from '../../../models/file-error';
import {MAX_CELL_LENGTH, MAX_COLUMNS} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {textCell, type SheetBuilder} from '../sheet-builder';

const STEP_LENGTH = 8192;

/** The next place of a character, or the end. It never searches a stretch twice. */
const createFinder = (text: string, char: string) => {
  let found = -1;
  return (from: number) => {
    if (found < from) {
      found = text.indexOf(char, from);
      found = found === -1 ? text.length : found;
    }
    return found;
  };
};

/**
 * Splits a CSV into rows. The libraries trust its quotes: one left open swallows the rows after
 * it, and a space or a word beside one shifts the cells. They also look at each character in
 * JavaScript, which takes three times as long on a phone.
 */
export function* splitRows(text: string, separator: string, sheet: SheetBuilder): Steps {
  const nextQuote = createFinder(text, '"');
  const nextSeparator = createFinder(text, separator);
  const nextLineFeed = createFinder(text, '\n');
  const nextReturn = createFinder(text, '\r');
  const lineEnd = (from: number) => Math.min(nextLineFeed(from), nextReturn(from));
  const plainCells = (from: number, to: number) => {
    const cells = text.slice(from, to).split(separator, MAX_COLUMNS);
    return to - from > MAX_CELL_LENGTH ? cells.map(textCell) : cells;
  };
  // Many programs quote every text, though it holds no separator, quote or line break.
  const mark = `\\u${separator.charCodeAt(0).toString(16).padStart(4, '0')}`;
  const needlesslyQuoted = new RegExp(`^(?:(?:"[^"${mark}]*"|[^"${mark}]*)(?:${mark}|$))*$`);

  /** Where the cell that this quote opens begins, or -1 for an inch mark inside a cell. */
  const cellStart = (quote: number, from: number) => {
    let start = text[quote - 1] === '=' ? quote - 1 : quote;
    while (text[start - 1] === ' ') {
      start--;
    }
    return start === from || text[start - 1] === separator ? start : -1;
  };
  const closingQuote = (open: number) => {
    let close = nextQuote(open + 1);
    while (text[close + 1] === '"') {
      close = nextQuote(close + 2);
    }
    return close;
  };

  for (let at = 0, number = 1, stepEnd = 0; at < text.length; number++) {
    let cells: string[] = [];
    let mayHideRows = false;
    let end = lineEnd(at);

    const quoted = nextQuote(at) < end && end - at < MAX_CELL_LENGTH && text.slice(at, end);
    if (quoted && needlesslyQuoted.test(quoted)) {
      cells = quoted.replaceAll('"', '').split(separator);
      at = end + 1;
    }
    for (let open = nextQuote(at); open < end;) {
      const start = cellStart(open, at);
      if (start === -1) {
        open = nextQuote(open + 1);
        continue;
      }
      if (start > at) {
        cells.push(...plainCells(at, start - 1));
      }
      const close = closingQuote(open);
      const isMultiline = close > end;
      end = isMultiline ? lineEnd(close) : end;
      const cellEnd = Math.min(nextSeparator(close), end);
      const inside = text.slice(open + 1, close);
      const after = text.slice(close + 1, cellEnd);
      // With text after it, the "closing" quote really opens a cell in a later row.
      if (close === text.length || (isMultiline && after.trim() !== '')) {
        throw new FileError({code: 'unreadable', cause: 'open-quote', row: number});
      }
      mayHideRows ||= isMultiline && inside.includes(separator);
      cells.push(textCell((inside.includes('"') ? inside.replace(/""/g, '"') : inside) + after));
      at = cellEnd + 1;
      open = nextQuote(at);
    }
    if (at <= end) {
      cells = cells.length === 0 ? plainCells(at, end) : cells.concat(plainCells(at, end));
    }
    sheet.addRow(mayHideRows ? {number, cells, mayHideRows} : {number, cells});

    at = end + (text[end] === '\r' && text[end + 1] === '\n' ? 2 : 1);
    if (at > stepEnd) {
      stepEnd = at + STEP_LENGTH;
      yield Math.min(1, at / text.length);
    }
  }
}
