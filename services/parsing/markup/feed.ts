import type {Parser} from 'htmlparser2';
import type {Steps} from '../../../models/task';

const PIECE_LENGTH = 8192;

export type Attributes = Record<string, string | undefined>;

/** Leaves the parser open, so that the caller can see what a cut-off file left unclosed. */
export function* feed(parser: Parser, text: string): Steps {
  for (let at = 0; at < text.length; at += PIECE_LENGTH) {
    parser.write(text.slice(at, at + PIECE_LENGTH));
    yield at / text.length;
  }
}

/** An attribute that counts rows or columns. */
export const countOf = (attribute: string | undefined, missing: number) =>
  attribute === undefined ? missing : Math.max(missing, parseInt(attribute, 10) || 0);
