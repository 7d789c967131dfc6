import {maxBy} from '../ranking';
import {hasDigit, isRecord} from './cell-shape';
import {cellText} from './cell-text';
import type {Field} from './column-words';
import {claimOf, namesLog, type Heading, type HeadingKind} from './headings';
import type {SheetRow} from './sheet';

/** Counted from 0. */
export type Columns = Record<Field, number | null>;

/** How many rows are looked at to judge a column. */
export const SAMPLE = 200;

const SHORT_CODE = /^[A-Z\d]{1,4}[-/.]?$/i;

const distinct = (texts: string[]) => new Set(texts).size;

/** It counts up from 1, though it may start again under each band, or have been sorted. */
const isRunningNumber = (texts: string[]) => {
  const numbers = new Set(texts.map(Number).filter(number => number > 0));
  const steps = [...numbers].filter(number => number === 1 || numbers.has(number - 1));
  return numbers.has(1) && steps.length * 4 >= numbers.size * 3;
};

type TextsAt = (column: number) => string[];

const chooseLogNumber = (named: Heading[], barcodes: Heading[], textsAt: TextsAt) => {
  const numbersOf = ({column}: Heading) => textsAt(column).filter(hasDigit);
  // A running number counts for a little less than a column that is nearly all distinct.
  const weight = (heading: Heading) => {
    const texts = numbersOf(heading);
    return isRunningNumber(texts)
      ? distinct(texts.filter(Number)) * 0.9 - 1
      : distinct(texts) + Number(heading.isExact) / 2;
  };
  const best = maxBy(named, weight);
  const isPoor = !best || numbersOf(best).length === 0 || isRunningNumber(numbersOf(best));
  return isPoor ? maxBy([...named, ...barcodes], weight) : best;
};

/** The neighbour that holds the other part of the log number, as in `KA 1229` or `214 A`. */
const chooseOtherPart = (own: Heading, free: Heading[], textsAt: TextsAt) => {
  const isShortCode = (column: number) => {
    const codes = textsAt(column).filter(Boolean);
    const numbers = codes.filter(hasDigit);
    return (
      codes.filter(code => SHORT_CODE.test(code)).length > codes.length * 0.7 &&
      // Numbers that hardly repeat are a count or a measurement.
      (numbers.length * 2 <= codes.length || distinct(numbers) <= numbers.length * 0.7)
    );
  };
  const isRepeatingCode = (column: number) => {
    const texts = textsAt(column).filter(Boolean);
    return (
      isShortCode(column) &&
      !isRunningNumber(texts) &&
      distinct(texts) <= texts.length * (hasDigit(texts[0] ?? '') ? 0.5 : 0.75)
    );
  };
  /** The share of the numbers that repeat, by themselves or with this column's codes. */
  const repeatsOf = (column: number, isJoined: boolean) => {
    const codes = textsAt(column).map(code => (SHORT_CODE.test(code) ? code : ''));
    let above = '';
    const numbers = textsAt(own.column).flatMap((text, at) =>
      hasDigit(text) || (!text && codes[at] && column > own.column)
        ? `${(above = text || above)} ${isJoined && codes[at]}`
        : [],
    );
    return (numbers.length - distinct(numbers)) / numbers.length;
  };
  const sharing = free.filter(({cells}) => cells[0] === own.cells[0]);
  const isOtherPart = (other: Heading) => {
    const {column, key} = other;
    // A CSV leaves the second cell of a merged heading empty.
    const sharesHeading = key
      ? sharing.length === 2 && sharing.includes(other)
      : column > own.column;
    return (
      (sharesHeading &&
        textsAt(column).some(Boolean) &&
        [own.column, column].some(isRepeatingCode)) ||
      (isShortCode(column) && repeatsOf(column, false) >= 0.2 && repeatsOf(column, true) < 0.1)
    );
  };
  return free
    .filter(other => Math.abs(other.column - own.column) === 1 && isOtherPart(other))
    .pop();
};

/** None where the clerk has to say: two have an equal claim, or another may be the net volume. */
const chooseVolume = (headings: Heading[]) => {
  const volumes = headings.filter(({kind}) => kind === 'volume');
  const best = maxBy(volumes, claimOf);
  const isRival = (other: Heading) =>
    !!best &&
    other !== best &&
    (other.kind === 'volume'
      ? claimOf(other) === claimOf(best) || (claimOf(best) < 2 && !best.isExact)
      : claimOf(best) < 2 && !other.kind && claimOf(other) === 2 && !other.words.includes('other'));
  return headings.some(isRival) ? undefined : best;
};

/** The columns of one table that its headings name. */
export const chooseColumns = (allHeadings: Heading[], rows: SheetRow[]): Columns => {
  const records = rows.slice(0, SAMPLE).filter(isRecord);
  const textsAt = (column: number) => records.map(({cells}) => cellText(cells[column]));
  const ofKind = (some: Heading[], ...kinds: HeadingKind[]) =>
    some.filter(({kind}) => kind && kinds.includes(kind));
  const own = chooseLogNumber(
    ofKind(allHeadings, 'logNumber', 'bareLog'),
    ofKind(allHeadings, 'barcode'),
    textsAt,
  );

  /** Not in a short recap beside the list, nor the empty rest of a cell merged over several. */
  const isInTable = ({key, column}: Heading, at: number) => {
    const filled = textsAt(column).filter(Boolean).length;
    const isApart = allHeadings.some(
      gap => !gap.key && (gap.column - column) * (gap.column - (own?.column ?? column)) < 0,
    );
    return key === allHeadings[at - 1]?.key
      ? filled > 0
      : !isApart || filled >= records.length * 0.7;
  };
  const headings = allHeadings.filter(isInTable);
  const named = (kind: Field) => ofKind(headings, kind);
  const surest = (kind: Field) =>
    named(kind).filter(({isExact}, _, all) => isExact || all.length === 1);
  const averages = named('diameter').filter(
    ({words}, _, all) => all.length === 1 || words.includes('average'),
  );
  const columns = {
    volume: chooseVolume(headings)?.column ?? null,
    species: surest('species')[0]?.column ?? null,
    length: maxBy(surest('length'), claimOf)?.column ?? null,
    diameter:
      maxBy(averages, one => 3 * Number(one.words.includes('diameter')) + claimOf(one))?.column ??
      null,
  };

  const free = headings.filter(heading => !heading.kind || namesLog(heading));
  const [logNumber = null, logPart = null] = [own, own && chooseOtherPart(own, free, textsAt)]
    .flatMap(heading => heading?.column ?? [])
    .sort((a, b) => a - b);
  return {logNumber, logPart, ...columns};
};
