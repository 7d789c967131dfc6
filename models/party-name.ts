import {z} from 'zod';
import {WriteError} from './errors';
import {tidyText} from './text';

export const MAX_PARTY_NAME_LENGTH = 60;

const partyName = z.string().overwrite(tidyText).min(1).max(MAX_PARTY_NAME_LENGTH);

export const parsePartyName = (text: string) => {
  const {data} = partyName.safeParse(text);
  if (data === undefined) {
    throw new WriteError({code: 'name-invalid'});
  }
  return data;
};

/** Equal for texts that differ only in case. SQLite's NOCASE knows no accented letters. */
export const caseless = (text: string) => tidyText(text.toUpperCase().toLowerCase());

export const NONE_KEY = 'none';
// What the pickers offer for a raft without a driver, in each of the app's languages.
const WORDS_FOR_NONE = [NONE_KEY, 'tidak ada'];

/** Names with one key are one party. It is stored, so a change needs a migration. */
export const partyNameKey = (name: string) => {
  const key = caseless(name);
  return WORDS_FOR_NONE.includes(key) ? NONE_KEY : key;
};
