import {normaliseLogNumber} from '../../models/log-number';
import type {Scan} from './store';

// Invisible, and no part of a log number. Each write begins with the one that the field has not.
const MARKS = ['\u200B', '\u2060'];
// Some scanners insert the key that ends a scan as text.
const SCAN_END = /[\t\r\n]/;

const markOf = (text: string) => MARKS.find(mark => text.startsWith(mark));

/**
 * Follows the text of an uncontrolled input and knows which part of it is the next log number.
 *
 * A phone drops our write when another key has arrived in the meantime, so "123" after "12" could
 * be 3 behind a dropped clear, or 123 inserted whole. The mark tells: it changes if the write worked.
 */
export const createTypedNumber = (mayDropWrites: boolean) => {
  let reported = '';
  /** The start of the field's text that has been submitted or overwritten. */
  let spent = '';
  let number = '';
  let isUnclear = false;

  const follow = (text: string) => {
    spent = text.startsWith(spent) ? spent : '';
    // Without a mark, which the clerk may delete or paste over, neither reading is safe.
    isUnclear = mayDropWrites && spent !== '' && text !== spent && !markOf(spent);
    number = isUnclear ? text : text.slice(spent.length);
    reported = text;
  };

  const toScans = (...texts: string[]): Scan[] =>
    texts
      .map(text => ({logNumber: normaliseLogNumber(text), isUnclear}))
      .filter(scan => scan.logNumber);

  return {
    current: () => normaliseLogNumber(number),

    /** Follows an edit, and hands over the scans that it has ended. */
    change: (text: string) => {
      follow(text);
      const ended = number.split(SCAN_END);
      if (ended.length === 1) {
        return [];
      }
      number = ended.pop() ?? '';
      spent = text.slice(0, text.length - number.length);
      return toScans(...ended);
    },

    /** The number for an Add, or for an Enter, which tells the field's text. */
    toSubmit: (text?: string) => {
      const written = number;
      if (text !== undefined) {
        follow(text);
      }
      const [scan] = toScans(number);
      // A second Enter may have overtaken our write, which still stands.
      number = scan ? number : written;
      return scan;
    },

    /** What to write into the field so that it shows `text`, and where `text` starts in that. */
    overwrite: (text: string) => {
      const mark = (mayDropWrites && MARKS.find(other => other !== markOf(reported))) || '';
      spent = mayDropWrites ? reported : '';
      number = text;
      isUnclear = false;
      return {text: mark + text, start: mark.length};
    },
  };
};
