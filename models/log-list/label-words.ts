import {memoize} from '../memoize';
import {splitWords} from './column-words';

/** What a row calls itself: a sum, one from another page, another figure, or a group of logs. */
export type Label = 'total' | 'carried' | 'summary' | 'band';

/**
 * A total is known by its sum in any language. These words are for one whose sum is wrong or
 * missing, or that covers a single log. They are written as `splitWords` leaves them.
 */
const WORDS: Record<Label, string> = {
  carried:
    'forward forwarded pindahan dipindahkan dibawa ubertrag uebertrag report reporter transporte ' +
    'transportar anterior previous sebelumnya cf bf 承前 接上页 转下页',
  total:
    'total totals subtotal grandtotal reporttotal ttl sum jumlah subjumlah jml jlh jmlh ' +
    'totaal totale totaux summe zwischensumme gesamt gesamtsumme insgesamt soma suma somme итого всего ' +
    '合计 小计 总计 共计 累计 合計 小計 總計',
  summary:
    'average avg mean rata rata2 rerata purata moyenne media promedio mittel mittelwert ' +
    'durchschnitt 平均 page pages halaman hal hlm pagina seite ' +
    'price harga prix preco precio preis rate amount vat tax ppn',
  band: 'lot los tpk tpn rkt',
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
  // "T O T A L" is one word too.
  const whole = LABELS.find(({words}) => words.has(joined));
  const isIn = ({words, signs}: (typeof LABELS)[number]) =>
    found.some(word => words.has(word)) || signs.some(sign => joined.includes(sign));
  return (whole ?? LABELS.find(isIn))?.label;
});
