import {Parser} from 'htmlparser2';
import {FileError} from '../../../models/file-error';
import type {Cell, Sheet} from '../../../models/log-list/sheet';
import type {Steps} from '../../../models/task';
import {shownNumber} from '../number-format';
import {createSheetBuilder, textCell} from '../sheet-builder';
import {OPENING_LENGTH} from '../text';
import {countOf, feed, type Attributes} from './feed';
import {createHtmlGrid} from './html-grid';

const NOT_SHOWN = new Set(['script', 'style', 'title']);
const STARTS_LINE = new Set('br p div center caption li h1 h2 h3 h4 h5 h6'.split(' '));
const NUMBER = /^-?[\d ,]*[.,]?\d+(?:E\+\d+)?$|^-?[\d.]+,\d+$/;

/** Excel and LibreOffice show a number rounded, and keep all of it in an attribute. */
const toCell = (text: string, attributes: Attributes): Cell => {
  const stored = attributes['x:num'] ?? attributes.sdval;
  return stored && NUMBER.test(text) && Number.isFinite(+stored)
    ? shownNumber(+stored, text)
    : textCell(text);
};

/** A table needs no end tag where something else shows that the file was not cut off. */
const endsWhole = (html: string) =>
  (/<(?:html|body)/i.test(html.slice(0, OPENING_LENGTH))
    ? /<\/(?:html|body)>/i
    : /<\/(?:html|body)>|<\/(?:tr|tbody|tfoot)>\s*$/i
  ).test(html.slice(-OPENING_LENGTH));

/** The tables of a web page saved as .xls. Text between them only takes up its rows. */
export function* readHtml(html: string): Steps<Sheet> {
  const sheet = createSheetBuilder();
  const grid = createHtmlGrid(sheet);
  let cell: Attributes | undefined;
  let text = '';
  let isShown = true;
  let hasCells = false;
  let isFrameset = false;

  const endText = () => {
    const shown = text === '' ? '' : text.replace(/\s+/g, ' ').trim();
    if (shown !== '' && cell) {
      grid.put(toCell(shown, cell));
    } else if (shown !== '' && !grid.isInTable()) {
      grid.nextRow();
    }
    text = '';
    cell = undefined;
  };
  const breakLine = (name: string) => {
    if (cell) {
      text += ' ';
    } else if (name === 'br' && !grid.isInTable() && text.trim() === '') {
      grid.nextRow();
    } else {
      endText();
    }
  };

  const parser = new Parser({
    onopentag(name, attributes) {
      if (name === 'td' || name === 'th') {
        endText();
        grid.openCell(countOf(attributes.rowspan, 1), countOf(attributes.colspan, 1));
        cell = attributes;
        hasCells = true;
      } else if (name === 'tr') {
        endText();
        grid.openRow();
      } else if (name === 'table') {
        endText();
        grid.openTable();
      } else if (STARTS_LINE.has(name)) {
        breakLine(name);
      } else if (NOT_SHOWN.has(name)) {
        isShown = false;
      } else if (name === 'frameset') {
        isFrameset = true;
      }
    },
    ontext(piece) {
      text += isShown ? piece : '';
    },
    onclosetag(name) {
      if (name === 'td' || name === 'th') {
        endText();
      } else if (name === 'table') {
        endText();
        grid.closeTable();
      } else if (NOT_SHOWN.has(name)) {
        isShown = true;
      }
    },
  });

  yield* feed(parser, html);
  if (grid.isInTable() && !endsWhole(html)) {
    throw new Error('The page ends inside a table');
  }
  parser.end();
  if (!hasCells) {
    // Excel saves a workbook of several sheets as frames, with the sheets in a folder beside it.
    throw new FileError({code: 'unreadable', cause: isFrameset ? 'web-page' : 'not-a-list'});
  }
  grid.nextRow();
  return sheet.finish();
}
