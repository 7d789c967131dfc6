import {memoize} from '../memoize';
import {splitWords} from './column-words';

/** What a row calls itself. `carried` is a sum brought forward from another page. */
export type Label = 'total' | 'carried' | 'average';

/**
 * A total is known by its sum in any language. These words are for one whose sum is wrong or
 * missing, or that covers a single log. They are written as `splitWords` leaves them.
 */
const WORDS: Record<Label, string> = {
  carried:
    'forward forwarded pindahan dipindahkan dibawa ubertrag uebertrag report reporter transporte ' +
    'transportar anterior 承前 接上页 转下页',
  total:
    'total totals subtotal grandtotal ttl sum jumlah subjumlah jml jlh jmlh totaal totale totaux ' +
    'summe zwischensumme gesamt gesamtsumme insgesamt soma suma somme итого всего ' +
    '合计 小计 总计 共计 累计 合計 小計 總計',
  average:
    'average avg mean rata rata2 rerata purata moyenne media promedio mittel mittelwert ' +
    'durchschnitt 平均',
};

const LABELS = Object.entries(WORDS).map(([label, words]) => ({
  label: label as Label,
  words: new Set(words.split(' ')),
  // Chinese sets no spaces between its words.
  signs: words.split(' ').filter(word => word >= '\u4E00'),
}));

const LONGEST_LABEL = 80;

export const labelIn = memoize((text: string) => {
  const found = splitWords(text.slice(0, LONGEST_LABEL));
  const joined = found.join('');
  return LABELS.find(
    ({words, signs}) =>
      // "T O T A L" is one word too.
      words.has(joined) ||
      found.some(word => words.has(word)) ||
      signs.some(sign => joined.includes(sign)),
  )?.label;
});
