import type {LogNumber} from './log-number';

// Not %, _ or quotes, which are ordinary characters in a search.
const PUNCTUATION = /[ !#$&(-/:-@[-^{-~\xB7\u2010-\u2015\u2212]/g;

const withoutPunctuation = (text: string) => text.replace(PUNCTUATION, '');

/** Backwards, so that an index finds endings as prefixes. It is stored, so a change needs a migration. */
export const endingKey = (logNumber: LogNumber) =>
  Array.from(withoutPunctuation(logNumber)).reverse().join('');

export type Span = {from: number; to: number};

/** The part of a found log number that the clerk has typed. */
export const matchedSpan = (logNumber: LogNumber, typed: LogNumber): Span => {
  if (logNumber.startsWith(typed)) {
    return {from: 0, to: typed.length};
  }
  let from = logNumber.length;
  for (let left = withoutPunctuation(typed).length; left > 0 && from > 0;) {
    left -= withoutPunctuation(logNumber.charAt(--from)).length;
  }
  return {from, to: logNumber.length};
};
