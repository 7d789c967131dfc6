import {fromBase64} from '@exodus/bytes/base64.js';
import {createPacer, runPaced, type Steps} from '../../models/task';

// Four characters make three bytes, so a piece is a multiple of four.
const PIECE_LENGTH = 65_536;

function* decodeInPieces(text: string): Steps<Uint8Array> {
  const bytes = new Uint8Array(Math.ceil(text.length * 0.75));
  let length = 0;
  for (let at = 0; at < text.length; at += PIECE_LENGTH) {
    const piece = fromBase64(text.slice(at, at + PIECE_LENGTH));
    bytes.set(piece, length);
    length += piece.length;
    yield 0;
  }
  return bytes.subarray(0, length);
}

/** A phone hands a file over as base64, which takes seconds to decode at the size limit. */
export const decodeBase64 = (text: string) => runPaced(decodeInPieces(text), createPacer({}));
