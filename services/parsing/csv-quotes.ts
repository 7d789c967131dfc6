import {dsvFormat} from 'd3-dsv';
import {FileError} from '../../models/file-error';

const closingQuote = (text: string, open: number) => {
  let close = text.indexOf('"', open + 1);
  while (close !== -1 && text[close + 1] === '"') {
    close = text.indexOf('"', close + 2);
  }
  return close;
};

export const hasLineBreak = (text: string) => text.includes('\n') || text.includes('\r');

/**
 * d3-dsv trusts its quotes: one left open swallows the rows after it, and a space or a word
 * beside one shifts the cells. This refuses the first and moves the others inside the quotes.
 */
export const mendQuotes = (text: string, separator: string) => {
  const endsCell = (char = '\n') => char === separator || char === '\n' || char === '\r';
  let mended = '';
  let copiedTo = 0;
  let hasMultilineCell = false;

  for (let open = text.indexOf('"'), next = 0; open !== -1; open = text.indexOf('"', next)) {
    let start = open;
    while (text[start - 1] === ' ') {
      start--;
    }
    next = open + 1;
    if (!endsCell(text[start - 1])) {
      continue; // An inch mark.
    }
    const close = closingQuote(text, open);
    next = close + 1;
    while (!endsCell(text[next])) {
      next++;
    }
    const inside = text.slice(open + 1, close);
    const after = text.slice(close + 1, next);
    const isMultiline = hasLineBreak(inside);
    // With text after it, the "closing" quote really opens a cell in a later row.
    if (close === -1 || (isMultiline && after.trim() !== '')) {
      const before = mended + text.slice(copiedTo, start);
      const row = dsvFormat(separator).parseRows(`${before}x`).length;
      throw new FileError({code: 'unreadable', cause: 'open-quote', row});
    }
    hasMultilineCell ||= isMultiline;
    if (start < open || after !== '') {
      mended += `${text.slice(copiedTo, start)}"${inside}${after.replace(/"/g, '""')}"`;
      copiedTo = next;
    }
  }
  return {text: mended + text.slice(copiedTo), hasMultilineCell};
};
