import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {Parser, type Attributes} from 'saxen';
import {unpack, type ZipEntry} from './zip';

/** Tag names come without their namespace prefix, and text with its entities still encoded. */
export type XmlVisitor = {
  open: (name: string, attributes: () => Attributes) => void;
  close?: (name: string) => void;
  text?: (text: string) => void;
  shortcut?: Shortcut;
};

/**
 * A list repeats one element in one plain shape, which a regular expression reads several times
 * faster than the parser. When `read` declines an element, the parser gets it.
 */
type Shortcut = {endTag: string; read: (xml: string, start: number, end: number) => boolean};

const feed = (parser: Parser, xml: string, shortcut: Shortcut | undefined) => {
  let start = 0;
  while (shortcut) {
    const {endTag, read} = shortcut;
    const end = xml.indexOf(endTag, start);
    if (end === -1) {
      break;
    }
    // The parser may hold the beginning of the piece's first element.
    if (start === 0 || !read(xml, start, end)) {
      parser.write(xml.slice(start, end + endTag.length));
    }
    start = end + endTag.length;
  }
  parser.write(xml.slice(start));
};

// saxen holds an unfinished element and rereads it with each piece. No real cell is this long.
const MAX_ELEMENT_BYTES = 1024 * 1024;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Streams one part of the workbook through a visitor, yielding the bytes of each piece done. */
export function* walkXml(
  entry: ZipEntry,
  {open, close = () => {}, text = () => {}, shortcut}: XmlVisitor,
) {
  const parser = new Parser();
  parser.on('text', text).on('cdata', raw => text(raw.replace(/&/g, '&amp;')));
  // Few files use a prefix, so only they pay for removing it.
  parser.on('openTag', root => {
    const isPrefixed = root.includes(':');
    parser.on(
      'openTag',
      isPrefixed ? (name, attributes) => open(localName(name), attributes) : open,
    );
    parser.on('closeTag', isPrefixed ? name => close(localName(name)) : close);
  });

  const decoder = new TextDecoder();
  let unfinishedBytes = 0;
  for (const piece of unpack(entry)) {
    const xml = decoder.decode(piece, {stream: true});
    unfinishedBytes = xml.includes('</') || xml.includes('/>') ? 0 : unfinishedBytes + piece.length;
    if (unfinishedBytes > MAX_ELEMENT_BYTES) {
      throw new Error('XML element never ends');
    }
    feed(parser, xml, shortcut);
    yield piece.length;
  }
  parser.end();
}
