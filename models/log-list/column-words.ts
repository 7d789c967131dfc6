import {memoize} from '../memoize';
import {LOST_CHARACTER} from '../text';

/** `logPart` is the second column of a log number that takes two. */
export const FIELDS = ['logNumber', 'logPart', 'volume', 'species', 'length', 'diameter'] as const;
export type Field = (typeof FIELDS)[number];

export const SIZE_UNITS = ['m', 'cm', 'mm'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

/** The words of headings by what they mean, written as `splitWords` leaves them. */
const WORDS = {
  diameter: 'ø ⌀ φ diameter dia diam diametre diametro durchmesser',
  length: 'length panjang pjg longueur comprimento longitud largo lange laenge',
  species: 'species jenis jns essence especie holzart',
  volume: 'volume vol volumen isi isipadu kubikasi cubage cubagem',
  barcode: 'barcode',
  /** These name the log number even alone. */
  log: 'log timber bunch tag plaqueta codificacion',
  /** These name it only beside a word for number. */
  stem: 'batang btg balak grume bille tora troza stamm holz produksi label ticket plaquette',
  wood: 'kayu',
  number: 'number no n nr num nomor numero nummer cod codigo kode',
  id: 'id',
  net: 'net nett netto neto bersih liquido',
  gross: 'gross bruto brutto brut kotor',
  average: 'avg average rata rata2 rt2 moyen medio promedio',
  m3: 'm3 cbm fm festmeter cum',
  m: 'm meter meters metre metres',
  cm: 'cm',
  mm: 'mm',
  filler: 'de da du la en cubic kubik',
  /** These make a column something else: a defect's length, a price per m³, cubic feet. */
  other:
    'cacat cct gerowong growong reduksi potongan defect defects deduction defaut refaction ' +
    'defeito desconto defecto descuento abzug cumulative kumulatif ' +
    'price harga rate prix preco precio preis usd eur idr weight berat girth keliling lilit ' +
    'ft ft3 cft cuft feet foot kaki pies pieds bf bft mbf fbm hoppus doyle scribner ' +
    'inch inches ton tons kg cm3 dm3 liter litre litres',
};

export type Meaning = keyof typeof WORDS | 'unknown';

const VOCABULARY = Object.entries(WORDS)
  .flatMap(([meaning, words]) =>
    words.split(' ').map(word => ({word, meaning: meaning as Meaning})),
  )
  .sort((a, b) => b.word.length - a.word.length);

const LONGEST_HEADING = 60;

/** Lower case, without accents or punctuation. A sign that matters becomes a word. */
export const splitWords = (text: string) =>
  text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/\((?:['"]|pt)\)/g, ' ft ')
    .replace(/[%$€£]|(?<!(?:vol|volume|isi)\W*)(?:\/|\bper) ?m3/g, ' rate ')
    .replace(/[\s!"#&'()*+,\-./:;<=>?[\\\]^_`{|}~°·\u2010-\u201F]+/g, ' ')
    .replace(/\b(m|ft|rata|rt|isi|bar|cu) (?=(?:[23]|padu|code|m)\b)/g, '$1')
    .split(' ')
    .filter(Boolean);

const startsWith = (text: string, word: string) =>
  text.includes(LOST_CHARACTER)
    ? [...word].every((letter, at) => text[at] === letter || text[at] === LOST_CHARACTER)
    : text.startsWith(word);

/** The known words that have run together into this one, as in `volumem3`. */
const spell = (text: string, isWhole = true): Meaning[] | undefined => {
  if (text === '') {
    return [];
  }
  for (const {word, meaning} of VOCABULARY) {
    // A single letter only ends a word, or "Mid" would be metres and an id.
    const fits = word.length > 1 || (text.length === 1 && (isWhole || word === 'm'));
    const rest = fits && startsWith(text, word) && spell(text.slice(word.length), false);
    if (rest) {
      return [meaning, ...rest];
    }
  }
  // A lost character may also have been a mark between two words.
  return text[0] === LOST_CHARACTER ? spell(text.slice(1), false) : undefined;
};

// A word in another alphabet is all lost characters, which would match anything.
const isLegible = (word: string) => {
  const lost = word.split(LOST_CHARACTER).length - 1;
  return lost <= 1 || (lost <= 3 && lost * 3 <= word.length);
};

/** What each word of a heading means. The search for the header asks about each cell many times. */
export const meaningsOf = memoize((heading: string): Meaning[] =>
  heading.length > LONGEST_HEADING
    ? ['unknown']
    : splitWords(heading).flatMap<Meaning>(word => (isLegible(word) && spell(word)) || ['unknown']),
);
