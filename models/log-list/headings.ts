import {meaningsOf, SIZE_UNITS, type Field, type Meaning} from './column-words';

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
  words.includes('unknown')
    ? undefined
    : KINDS.find(
        ({needs, allows = []}) =>
          needs.every(anyOf => anyOf.some(word => words.includes(word))) &&
          words.every(word => [...needs, allows, QUALIFIERS].some(list => list.includes(word))),
      )?.kind;

export type Heading = {
  kind: HeadingKind | undefined;
  /** Which of the column's header cells name it: all joined, the lower ones or the upper ones. */
  namedBy?: 'all' | 'lower' | 'upper';
  words: Meaning[];
};

/** What a column's header cells, top to bottom, say about it. */
export const readHeading = (cells: string[]): Heading => {
  const lines = cells.map(meaningsOf);
  const words = lines.flat();
  if (words.includes('other')) {
    return {kind: undefined, words};
  }
  for (let from = 0; from < lines.length; from++) {
    const kind = kindOf(lines.slice(from).flat());
    if (kind) {
      return {kind, namedBy: from === 0 ? 'all' : 'lower', words};
    }
  }
  for (let to = lines.length - 1; to > 0; to--) {
    const kind = kindOf(lines.slice(0, to).flat());
    // An unknown word in brackets is a unit, and a bare "Log" heads all kinds of things.
    const hasOtherUnit = kind !== 'logNumber' && cells[to]?.startsWith('(');
    if (kind && kind !== 'bareLog' && !hasOtherUnit) {
      return {kind, namedBy: 'upper', words};
    }
  }
  return {kind: undefined, words};
};

export const namesLog = ({kind}: Heading) =>
  kind === 'logNumber' || kind === 'bareLog' || kind === 'barcode';

/** The last unit named, since a sub-heading overrules the heading above it. */
export const unitOf = ({words}: Heading) =>
  words.flatMap(word => SIZE_UNITS.filter(unit => unit === word)).pop();
