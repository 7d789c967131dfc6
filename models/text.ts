// eslint-disable-next-line no-control-regex
const INVISIBLE = /[\0-\x08\x0E-\x1F\x7F\xAD\u200B-\u200F\u202A-\u202E\u2060\uFEFF]/g;
const NEEDS_TIDYING = /[^ -~]| {2}/;

/** Makes texts that look the same be the same: one space, nothing invisible, NFC. */
export const tidyText = (text: string) =>
  NEEDS_TIDYING.test(text)
    ? text.replace(INVISIBLE, '').replace(/\s+/g, ' ').trim().normalize('NFC')
    : text.trim();

/** Stands where a file's bytes were not UTF-8. */
export const LOST_CHARACTER = '\uFFFD';

export const shorten = (text: string, length = 120) =>
  text.length > length ? `${text.slice(0, length)}…` : text;
