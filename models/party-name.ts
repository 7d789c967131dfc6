import {z} from 'zod';
import {WriteError} from './errors';
import {tidyText} from './text';

const MAX_PARTY_NAME_LENGTH = 60;

const partyName = z.string().overwrite(tidyText).min(1).max(MAX_PARTY_NAME_LENGTH);

export const parsePartyName = (text: string) => {
  const {data} = partyName.safeParse(text);
  if (data === undefined) {
    throw new WriteError({code: 'name-invalid'});
  }
  return data;
};

/** Equal for names that differ only in case. SQLite's NOCASE knows no accented letters. */
export const partyNameKey = (name: string) => tidyText(name.toUpperCase().toLowerCase());
