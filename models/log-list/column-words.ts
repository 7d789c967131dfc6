import {LOST_CHARACTER} from '../text';

export const FIELDS = ['logNumber', 'volume', 'species', 'length', 'diameter'] as const;
export type Field = (typeof FIELDS)[number];

export const SIZE_UNITS = ['m', 'cm', 'mm'] as const;
export type SizeUnit = (typeof SIZE_UNITS)[number];

// All words are written as `fold` leaves them. A space inside one is optional.

const eitherOrder = (firsts: string[], seconds: string[]) =>
  firsts.flatMap(first => seconds.flatMap(second => [`${first} ${second}`, `${second} ${first}`]));

const NUMBER = ['number', 'no', 'n', 'nr', 'num', 'nomor', 'id'];
const LOG = ['log', 'timber', 'bunch', 'tag'];
const NET = ['net', 'nett', 'netto', 'neto', 'bersih'];
const GROSS = ['gross', 'bruto', 'brutto', 'kotor'];
const AVERAGE = ['avg', 'average', 'rata rata', 'rata 2'];
const QUALIFIERS = [...NET, ...GROSS, ...AVERAGE, 'log', 'kayu', 'id'];
const METRES = ['m', 'meter', 'meters', 'metre', 'metres'];
const CUBIC_METRES = ['m 3', 'cbm', 'fm', 'cu m'];
const SIZES = [...METRES, 'cm', 'mm'];

const HEADINGS = {
  logNumber: {
    words: [
      ...eitherOrder(LOG, NUMBER),
      ...eitherOrder(['nomor', 'no'], ['kayu', 'batang', 'balak']),
      ...['n grume', 'no grume', 'n da tora', 'no da tora', 'codigo de troza', 'holznummer'],
    ],
    units: [],
  },
  /** "Timber" alone may as well head the species. */
  bareLog: {words: LOG, units: []},
  barcode: {words: ['bar code', ...eitherOrder(['bar code'], NUMBER)], units: []},
  volume: {
    words: ['volume', 'vol', 'volumen', 'isi', 'kubikasi', 'isi padu', ...CUBIC_METRES],
    units: [...CUBIC_METRES, 'm'],
  },
  species: {words: ['species', 'jenis', 'essence', 'especie', 'holzart'], units: []},
  length: {
    words: ['length', 'panjang', 'longueur', 'comprimento', 'longitud', 'largo', 'lange', 'laenge'],
    units: SIZES,
  },
  diameter: {
    words: ['diameter', 'dia', 'diam', 'ø', '⌀', 'diametre', 'diametro', 'durchmesser'],
    units: SIZES,
  },
};

export type HeadingKind = keyof typeof HEADINGS;

/** Above a column, these make it something else: a defect's length, a price per m³, cubic feet. */
const OTHER_SUBJECTS = [
  ...['cacat', 'gerowong', 'growong', 'defect', 'defects', 'deduction', 'price', 'harga', 'rate'],
  ...['ft', 'ft 3', 'cft', 'feet', 'bf', 'inch', 'inches', 'ton', 'tons', 'girth'],
];

const LONGEST_HEADING = 60;

/** Lower case, without accents or punctuation. `%`, `$` and foot marks mean something and stay. */
const fold = (heading: string) =>
  heading
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036F]/g, '')
    .replace(/\(['"]\)/g, ' ft ')
    .replace(/[\s!"#&'()*+,\-./:;<=>?[\\\]^_`{|}~°·\u2010-\u201F]+/g, ' ')
    .trim();

// A lost character stands for any letter, or for a mark between words.
const GAP = `[ ${LOST_CHARACTER}]{0,2}`;
const anyOf = (words: string[]) => {
  const spell = (word: string) =>
    word.replace(/./g, letter => (letter === ' ' ? GAP : `[${letter}${LOST_CHARACTER}]`));
  return `(?:${words.map(spell).join('|')})`;
};

// Words may run together (volumeM3), except a lone m, or "Mid dia" would be in metres.
const headingPattern = ({words, units}: {words: string[]; units: string[]}) => {
  const joining = anyOf([...QUALIFIERS, ...units.filter(unit => unit !== 'm')]);
  const extra = units.includes('m') ? `(?:${joining}|\\bm\\b)` : joining;
  return new RegExp(`^(?:${extra} ?){0,3}${anyOf(words)}(?: ?${extra}){0,4}$`);
};

const PATTERNS = Object.entries(HEADINGS).map(
  ([kind, heading]) => [kind as HeadingKind, headingPattern(heading)] as const,
);

const mentions = (words: string[]) => {
  const pattern = new RegExp(`\\b(?:${words.join('|').replace(/ /g, ' ?')})\\b`);
  return (heading: string) => pattern.test(fold(heading.replace(/([a-z])([A-Z])/g, '$1 $2')));
};

export const isNet = mentions(NET);
export const isGross = mentions(GROSS);
export const isAverage = mentions(AVERAGE);
const isOtherSubject = mentions(OTHER_SUBJECTS);

const kindOf = (heading: string) => {
  const folded = heading.length > LONGEST_HEADING ? '' : fold(heading);
  // A heading in another alphabet is all lost characters, which would match anything.
  const lost = folded.split(LOST_CHARACTER).length - 1;
  const isLegible = lost <= 1 || lost * 3 <= folded.length;
  return isLegible ? PATTERNS.find(([, pattern]) => pattern.test(folded))?.[0] : undefined;
};

/** What a column's header cells name: joined, or else its lower ones, which ranks below. */
export const recognise = (cells: string[]) => {
  for (let dropped = 0; dropped < cells.length; dropped++) {
    const kind = kindOf(cells.slice(dropped).join(' '));
    if (kind) {
      return isOtherSubject(cells.slice(0, dropped).join(' ')) ? undefined : {kind, dropped};
    }
  }
  return undefined;
};

export const isLogHeading = (kind: HeadingKind | undefined) =>
  kind === 'logNumber' || kind === 'bareLog' || kind === 'barcode';

const UNIT_IN_HEADING = new RegExp(`(cm|mm)\\b|\\b(?:${METRES.join('|')})\\b(?! 3)`, 'g');

/** The last unit named, since a sub-heading overrules the heading above it. */
export const unitInHeading = (heading: string): SizeUnit | undefined => {
  const unit = fold(heading).match(UNIT_IN_HEADING)?.pop();
  return unit === undefined || unit === 'cm' || unit === 'mm' ? unit : 'm';
};
