import {getBOMEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {decodeXML} from 'entities';
import {unpack, type ZipEntry} from './zip';

/**
 * Gets each start tag: its name without the namespace prefix, its attributes as written, and the
 * text up to the next tag, with entities still encoded. A workbook needs no end tags to be read.
 * A leading address such as r="B12" comes apart from the attributes, which then repeat.
 */
export type TagVisitor = (
  name: string,
  attributes: string,
  text: string,
  letters?: string,
  digits?: string,
) => void;

// A phone runs an XML library's loop over each character several times slower than this.
// Half of all tags are a <v> straight after another, and one match takes in both.
const startTags = ({source: attributes}: RegExp) =>
  new RegExp(`<(?:[\\w.-]+:)?(\\w+)\\b(?: r="([A-Z]*)(\\d+)")?(${attributes})>(<v>)?([^<]*)`, 'g');

export const ANY_TAGS = startTags(/[^<>"']*(?:(?:"[^<"]*"|'[^<']*')[^<>"']*)*/);
/** Twice as fast, for the parts in which no attribute that is read can hold a ">". */
export const CELL_TAGS = startTags(/[^<>]*/);

const ASIDE = /<!\[CDATA\[([^]*?)\]\]>|<!--[^]*?-->|<!DOCTYPE[^>]*>/g;
const ROOT = /<([\w.:-]+)/;
// No real cell is this long, and what is held back is searched again with each piece.
const MAX_ELEMENT_LENGTH = 1024 * 1024;

const asPlainText = (_: string, data = '') => data.replace(/&/g, '&amp;').replace(/</g, '&lt;');

export const visitTags = (xml: string, tags: RegExp, visit: TagVisitor) => {
  tags.lastIndex = 0;
  for (let tag = tags.exec(xml); tag; tag = tags.exec(xml)) {
    const attributes = tag[4] ?? '';
    const hasValue = tag[5] !== undefined;
    const text = tag[6] ?? '';
    const isEmpty = hasValue || (text !== '' && attributes !== '' && attributes.endsWith('/'));
    visit(tag[1] ?? '', attributes, isEmpty ? '' : text, tag[2], tag[3]);
    if (hasValue) {
      visit('v', '', text);
    }
  }
};

/** Makes a reader of one attribute, with or without a namespace prefix. */
export const attribute = (name: string) => {
  const pattern = new RegExp(`[\\s:]${name}\\s*=\\s*(?:"([^"]*)"|'([^']*)')`);
  return (attributes: string) => {
    const match = pattern.exec(attributes);
    return match ? (match[1] ?? match[2]) : undefined;
  };
};

export const isTrue = (value: string | undefined) => value === '1' || value === 'true';

export const decodeText = (raw: string) => {
  const text = raw.includes('&') ? decodeXML(raw) : raw;
  // Excel writes characters that XML forbids as _x000D_.
  return text.includes('_x')
    ? text.replace(/_x([\da-f]{4})_/gi, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      )
    : text;
};

/** One part of the workbook in pieces that each end before a tag, with their unpacked sizes. */
export function* xmlPieces(entry: ZipEntry) {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  let root: string | undefined;
  let held = '';
  for (const bytes of unpack(entry)) {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
    let xml = held + decoder.decode(bytes, {stream: true});
    let unfinishedAside = xml.indexOf('<!');
    if (unfinishedAside !== -1) {
      xml = xml.replace(ASIDE, asPlainText);
      unfinishedAside = xml.indexOf('<!');
    }
    // The last character may be the start of a CDATA, which belongs to the tag before it.
    const limit = unfinishedAside === -1 ? xml.length - 1 : unfinishedAside;
    const cut = Math.max(0, xml.lastIndexOf('<', limit - 1));
    const whole = xml.slice(0, cut);
    held = xml.slice(cut);
    if (held.length > MAX_ELEMENT_LENGTH) {
      throw new Error('XML element never ends');
    }
    root ??= ROOT.exec(whole)?.[1];
    yield {xml: whole, size: bytes.length};
  }
  // A program that fails half way can still close the archive properly.
  if (root !== undefined && !held.startsWith(`</${root}`)) {
    throw new Error('XML is cut short');
  }
}
