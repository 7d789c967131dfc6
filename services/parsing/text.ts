import {getBOMEncoding, normalizeEncoding, TextDecoder} from '@exodus/bytes/encoding-lite.js';
import {FileError} from '../../models/file-error';
import type {Steps} from '../../models/task';
import {LOST_CHARACTER} from '../../models/text';

const PIECE_BYTES = 32_768;
// Enough of a file to tell what kind it is.
export const OPENING_LENGTH = 4096;

/* eslint-disable no-control-regex */
const OUTSIDE_ASCII = /[^\0-\x7F]/g;
// NUL, and the end-of-file mark of DOS.
const PADDING = /[\0\x1A]+/g;
// A NUL beside every letter is UTF-16 without its byte-order mark.
const NOT_TEXT = /^%PDF|^\{\\rtf|[\x01-\x08\x0E-\x19\x1B]|^\0?(?:[^\0]\0){4}/;
/* eslint-enable no-control-regex */
// A disk block that was never written.
const HOLE = '\0'.repeat(512);
const STATED_ENCODING = /<(?:meta[^>]+charset|\?xml[^>]+encoding)\s*=\s*["']?([\w-]+)/i;
// The decoders for the encodings of East Asia are too large to ship.
const SINGLE_BYTE = /^(?:windows-|iso-8859|koi8|ibm866|macintosh|x-mac)/;

/** The decoder's name for an encoding that a file states, if it can be read. */
export const codePageNamed = (label = '') => {
  const encoding = normalizeEncoding(label) ?? '';
  return SINGLE_BYTE.test(encoding) && !/ascii/i.test(label) ? encoding : undefined;
};

/** Some bytes of an unknown code page pass as UTF-8, and would be stored as other letters. */
export const loseLetters = (text: string) => text.replace(OUTSIDE_ASCII, LOST_CHARACTER);

function* decodePieces(bytes: Uint8Array, encoding: string): Steps<string[]> {
  const decoder = new TextDecoder(encoding);
  const pieces: string[] = [];
  for (let at = 0; at < bytes.length; at += PIECE_BYTES) {
    const stream = at + PIECE_BYTES < bytes.length;
    pieces.push(decoder.decode(bytes.subarray(at, at + PIECE_BYTES), {stream}));
    yield 0;
  }
  return pieces;
}

function* joinCleaned(pieces: string[], trustsLetters: boolean): Steps<string> {
  const cleaned: string[] = [];
  let isPastHole = false;
  for (const piece of pieces) {
    const hole: number = isPastHole ? 0 : piece.indexOf(HOLE);
    isPastHole = hole !== -1;
    if (isPastHole && piece.slice(hole).replace(PADDING, '').trim() !== '') {
      throw new Error('Part of the text is missing');
    }
    const text =
      piece.includes('\0') || piece.includes('\x1A') ? piece.replace(PADDING, '') : piece;
    cleaned.push(trustsLetters ? text : loseLetters(text));
    yield 0;
  }
  return cleaned.join('');
}

/** The text of a CSV, HTML or XML file, without padding. */
export function* readText(bytes: Uint8Array): Steps<string> {
  const marked = getBOMEncoding(bytes);
  const pieces = yield* decodePieces(bytes, marked ?? 'utf-8');
  const opening = pieces[0]?.slice(0, OPENING_LENGTH) ?? '';
  if (NOT_TEXT.test(opening) || opening.startsWith(HOLE)) {
    throw new FileError({code: 'unreadable', cause: 'not-a-list'});
  }
  if (marked || !pieces.some(piece => piece.includes(LOST_CHARACTER))) {
    return yield* joinCleaned(pieces, true);
  }
  // Pages that are UTF-8 often state another encoding, so that counts only now.
  const stated = codePageNamed(STATED_ENCODING.exec(opening)?.[1]);
  return yield* joinCleaned(stated ? yield* decodePieces(bytes, stated) : pieces, !!stated);
}
