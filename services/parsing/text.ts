import {getBOMEncoding, legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import {FileError} from '../../models/file-error';
import type {Steps} from '../../models/task';
import {LOST_CHARACTER} from '../../models/text';

const PIECE_LENGTH = 32_768;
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

/** Some bytes of an unknown code page pass as UTF-8, and would be stored as other letters. */
export const loseLetters = (text: string) => text.replace(OUTSIDE_ASCII, LOST_CHARACTER);

const dropPadding = (text: string) => text.replace(PADDING, '');

function* changeInPieces(text: string, change: (piece: string) => string): Steps<string> {
  const pieces: string[] = [];
  for (let at = 0; at < text.length; at += PIECE_LENGTH) {
    pieces.push(change(text.slice(at, at + PIECE_LENGTH)));
    yield 0;
  }
  return pieces.join('');
}

/** The text of a CSV, HTML or XML file, without padding. */
export function* readText(bytes: Uint8Array): Steps<string> {
  let text = legacyHookDecode(bytes);
  yield 0;
  const hole = text.indexOf(HOLE);
  if (hole === 0 || NOT_TEXT.test(text.slice(0, OPENING_LENGTH))) {
    throw new FileError({code: 'unreadable', cause: 'not-a-list'});
  }
  if (hole > 0 && (yield* changeInPieces(text.slice(hole), dropPadding)).trim() !== '') {
    throw new Error('Part of the text is missing');
  }
  if (text.includes('\0') || text.includes('\x1A')) {
    text = yield* changeInPieces(text, dropPadding);
  }
  const isOtherCodePage = !getBOMEncoding(bytes) && text.includes(LOST_CHARACTER);
  return isOtherCodePage ? yield* changeInPieces(text, loseLetters) : text;
}
