import {meaningsOf, SIZE_UNITS, splitWords, type Field, type Meaning} from './column-words';

/** `bareLog` is "Timber" alone, which may as well head the species. */
export type HeadingKind = Field | 'bareLog' | 'barcode';

const SIZE: Meaning[] = ['m', 'cm', 'mm'];
const QUALIFIERS: Meaning[] = ['net', 'gross', 'average', 'log', 'wood', 'id', 'filler'];

/** A heading needs a word from each of `needs`, and may hold only those, `allows` and qualifiers. */
const KINDS: {kind: HeadingKind; needs: Meaning[][]; allows?: Meaning[]}[] = [
  {kind: 'volume', needs: [['volume', 'm3']], allows: ['m']},
  {kind: 'species', needs: [['species']]},
  {kind: 'length', needs: [['length']], allows: SIZE},
  {kind: 'diameter', needs: [['diameter', 'average']], allows: SIZE},
  {kind: 'barcode', needs: [['barcode']], allows: ['number']},
  {
    kind: 'logNumber',
    needs: [
      ['number', 'id'],
      ['log', 'stem', 'wood'],
    ],
  },
  {kind: 'bareLog', needs: [['log']]},
];

const kindOf = (words: Meaning[]) =>
  KINDS.find(
    ({needs, allows = []}) =>
      needs.every(anyOf => anyOf.some(word => words.includes(word))) &&
      words.every(word => [...needs, allows, QUALIFIERS].some(list => list.includes(word))),
  )?.kind;

export type Heading = {
  column: number;
  /** Its header cells, top to bottom. */
  cells: string[];
  /** Equal for headings that differ only in case, accents and punctuation. */
  key: string;
  words: Meaning[];
  kind: HeadingKind | undefined;
  /** It has no unknown word in or under the cells that give its kind. */
  isExact: boolean;
};

export const namesVolume = (words: Meaning[]) =>
  !words.includes('other') && (words.includes('volume') || words.includes('m3'));

/** Tries the cells joined, then the lower ones, and then a heading over unknown sub-headings. */
export const readHeading = (cells: string[], column = 0): Heading => {
  const lines = cells.map(meaningsOf);
  const words = lines.flat();
  const firstKind = (part: (at: number) => Meaning[][]) =>
    words.includes('other')
      ? undefined
      : lines.map((_, at) => kindOf(part(at).flat())).find(Boolean);
  const exact = firstKind(at => lines.slice(at));
  const upper = firstKind(at => lines.slice(0, -at));
  // A bare "Log" heads all kinds of things.
  const loose = namesVolume(words) ? 'volume' : upper === 'bareLog' ? undefined : upper;
  const key = cells.flatMap(splitWords).join('');
  return {column, cells, key, words, kind: exact ?? loose, isExact: !!exact};
};

export const namesLog = ({kind}: Heading) =>
  kind === 'logNumber' || kind === 'bareLog' || kind === 'barcode';

/** Net comes before plain, and plain before gross. */
export const claimOf = ({words}: Heading) =>
  words.includes('net') ? 2 : Number(!words.includes('gross') && !words.includes('average'));

/** The last unit named, since a sub-heading overrules the heading above it. */
export const unitOf = ({words}: Heading) =>
  words.flatMap(word => SIZE_UNITS.filter(unit => unit === word)).pop();
