import type {LogMatch} from './entities';
import type {LogNumber} from './log-number';
import {maxBy} from './ranking';

// Not %, _ or quotes, which are ordinary characters in a search.
const PUNCTUATION = /[ !#$&(-/:-@[-^{-~\xB7\u2010-\u2015\u2212]/g;

const withoutPunctuation = (text: string) => text.replace(PUNCTUATION, '');

/** Backwards, so that an index finds endings as prefixes. It is stored, so a change needs a migration. */
export const endingKey = (logNumber: LogNumber) =>
  [...withoutPunctuation(logNumber)].reverse().join('');

/** The exact match, prefixes, endings, and the number that the text ends with. */
export const rankSuggestions = (found: LogMatch[], typed: LogNumber, limit: number) => {
  const key = endingKey(typed);
  const exact = found.filter(({logNumber}) => logNumber === typed);
  const prefixes = found.filter(({logNumber}) => logNumber.startsWith(typed));
  const endings = found.filter(({logNumber}) => key && endingKey(logNumber).startsWith(key));
  const tails = found.filter(({logNumber}) => typed.endsWith(logNumber));
  const rest = endings.concat(maxBy(tails, ({logNumber}) => logNumber.length) ?? []);
  // A start that the whole list shares says nothing, and must not crowd out the endings.
  const isShared = prefixes.length > limit;
  const both = isShared
    ? endings.filter(match => prefixes.includes(match) && match.unit === null)
    : [];
  const first = [...new Set([...exact, ...both, ...prefixes])];
  const sure = first.slice(0, Math.ceil(limit / 2));
  const room = limit - rest.filter(match => !sure.includes(match)).length;
  const ranked = [...new Set([...sure, ...first.slice(0, Math.max(0, room)), ...rest, ...first])];
  return {matches: ranked.slice(0, limit), hasMore: ranked.length > limit};
};

export type Span = {from: number; to: number};

/** The part of a found log number that the clerk has typed: its ending, its start or any other. */
export const matchedSpan = (logNumber: LogNumber, typed: LogNumber): Span => {
  const [plain, sought] = [withoutPunctuation(logNumber), withoutPunctuation(typed)];
  if (!sought || (logNumber.startsWith(typed) && !plain.endsWith(sought))) {
    return {from: 0, to: logNumber.startsWith(typed) ? typed.length : 0};
  }
  const places = [...logNumber.split('').keys()].filter(at =>
    withoutPunctuation(logNumber.charAt(at)),
  );
  const at = plain.lastIndexOf(sought);
  return at < 0
    ? {from: 0, to: logNumber.length}
    : {from: places[at] ?? 0, to: (places[at + sought.length - 1] ?? 0) + 1};
};
