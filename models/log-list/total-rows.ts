import type {Volume} from '../volume';
import {cellText} from './cell-text';
import type {SheetRow} from './sheet';

const WORD = '(?:(?:sub|grand)[ -]?)?(?:totals?|jumlah)';
const MENTIONED = /total|jumlah/i;
const AT_EITHER_END = new RegExp(`^[(*]*${WORD}(?:[ :=(]|\\W*$)|[ (]${WORD}\\W*$`, 'i');
const ALONE = new RegExp(`^\\W*${WORD}\\W*$`, 'i');

export const hasTotalWord = (text: string) => MENTIONED.test(text) && AT_EITHER_END.test(text);

/** The text of the cell that calls this row a total, if one does. */
export const totalLabel = ({cells}: SheetRow, logColumn: number, end = cells.length) => {
  for (let column = 0; column < end; column++) {
    const cell = cells[column];
    if (typeof cell === 'string' && cell.length >= 5 && MENTIONED.test(cell)) {
      const text = cellText(cell);
      if ((column <= logColumn ? AT_EITHER_END : ALONE).test(text)) {
        return text;
      }
    }
  }
  return undefined;
};

export const hasDigit = (text: string) => /\d/.test(text);

const VOLUME_UNIT = /^\(?(?:M[3³]|CBM|FM)\)?$/;
// 3 or 3 PCS, but not 3 A, which is a piece of log 3.
const COUNT = /^([1-9]\d*)(?: ?[^\d\s\-/]{2,})?$/;

type Outcome = 'valid' | 'repeated' | 'invalid';
type Tally = {count: number; volume: Volume; withoutDigit: number};
type Span = Record<Outcome, Tally>;

const emptyTally = () => ({count: 0, volume: 0, withoutDigit: 0});
const emptySpan = (): Span => ({
  valid: emptyTally(),
  repeated: emptyTally(),
  invalid: emptyTally(),
});

const addTo = (tally: Tally, volume: Volume, withoutDigit: number) => {
  tally.count++;
  tally.volume += volume;
  tally.withoutDigit += withoutDigit;
};

// The office's sum may or may not take in the rows that we skip or refuse.
const COUNTED: Outcome[][] = [
  ['valid'],
  ['valid', 'repeated'],
  ['valid', 'invalid'],
  ['valid', 'repeated', 'invalid'],
];

const sumsSpan = (span: Span, logNumber: string, volume: Volume) => {
  const most = span.valid.volume + span.repeated.volume + span.invalid.volume;
  if (volume * 100 < span.valid.volume * 99 || volume * 100 > most * 101) {
    return false;
  }
  return COUNTED.some(outcomes => {
    const sum = (key: keyof Tally) => outcomes.reduce((n, outcome) => n + span[outcome][key], 0);
    return (
      sum('count') >= 2 &&
      Math.abs(volume - sum('volume')) * 100 <= sum('volume') &&
      (VOLUME_UNIT.test(logNumber) ||
        Number(COUNT.exec(logNumber)?.[1]) === sum('count') ||
        (!hasDigit(logNumber) && sum('withoutDigit') === 0))
    );
  });
};

/** Knows a total row in any language, by its sum. Tell it every row, in order. */
export const createTotalSpotter = () => {
  const all = emptySpan();
  let sinceLastTotal = emptySpan();
  return {
    isTotal: (logNumber: string, volume: Volume) =>
      sumsSpan(all, logNumber, volume) || sumsSpan(sinceLastTotal, logNumber, volume),
    passTotal: () => {
      sinceLastTotal = emptySpan();
    },
    passRow: (outcome: Outcome, logNumber: string, volume: Volume | undefined) => {
      const isNumbered = hasDigit(logNumber);
      // With neither, it is a title or a repeated header, which nobody counts.
      if (isNumbered || volume !== undefined) {
        const withoutDigit = isNumbered || logNumber === '' ? 0 : 1;
        addTo(all[outcome], volume ?? 0, withoutDigit);
        addTo(sinceLastTotal[outcome], volume ?? 0, withoutDigit);
      }
    },
  };
};
