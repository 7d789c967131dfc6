import {TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {Parser, type Attributes} from 'saxen';
import {unpack, type ZipEntry} from './zip';

/** Tag names come without their namespace prefix, and text with its entities still encoded. */
export type XmlVisitor = {
  open: (name: string, attributes: () => Attributes) => void;
  close?: (name: string) => void;
  text?: (text: string) => void;
};

const SLICE_BYTES = 32_768;
// saxen holds an unfinished element and rereads it with each slice. No real cell is this long.
const MAX_SLICES_PER_ELEMENT = 64;

const localName = (name: string) => name.slice(name.indexOf(':') + 1);

/** Streams one part of the workbook through a visitor, yielding the bytes of each slice done. */
export function* walkXml(entry: ZipEntry, {open, close = () => {}, text = () => {}}: XmlVisitor) {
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
  let unfinishedSlices = 0;
  for (const piece of unpack(entry)) {
    for (let at = 0; at < piece.length; at += SLICE_BYTES) {
      const slice = piece.subarray(at, at + SLICE_BYTES);
      const xml = decoder.decode(slice, {stream: true});
      unfinishedSlices = xml.includes('</') || xml.includes('/>') ? 0 : unfinishedSlices + 1;
      if (unfinishedSlices > MAX_SLICES_PER_ELEMENT) {
        throw new Error('XML element never ends');
      }
      parser.write(xml);
      yield slice.length;
    }
  }
  parser.end();
}
