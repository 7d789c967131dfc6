import {cellText} from './cell-text';
import {
  FIELDS,
  isAverage,
  isGross,
  isLogHeading,
  isNet,
  recognise,
  unitInHeading,
  type Field,
  type HeadingKind,
  type SizeUnit,
} from './column-words';
import type {LogList} from './log-list';
import {isSizeField, readSize, type SizeField} from './size-cell';
import {hasTotalWord} from './total-rows';

export type Mapping = {
  /** Counted from 0. */
  columns: Record<Field, number | null>;
  units: Record<SizeField, SizeUnit>;
};

export type CompleteMapping = Mapping & {columns: {logNumber: number; volume: number}};

export const isComplete = (mapping: Mapping): mapping is CompleteMapping =>
  mapping.columns.logNumber !== null && mapping.columns.volume !== null;

type Candidate = {column: number; heading: string; kind: HeadingKind; dropped: number};

const candidatesOf = ({headerCells}: LogList) =>
  headerCells.flatMap((cells, column): Candidate[] => {
    const match = recognise(cells);
    return match ? [{...match, column, heading: cells.join(' ')}] : [];
  });

/** Where a second block of the same columns starts, in a list laid out side by side. */
export const secondBlockStart = (list: LogList) => {
  const candidates = candidatesOf(list);
  const same = (a: Candidate, b: Candidate) => a.heading.toLowerCase() === b.heading.toLowerCase();
  const repeats = candidates.filter(later => candidates.find(c => same(c, later)) !== later);
  const block = candidates.filter(({column}) => column < (repeats[0]?.column ?? 0));
  const isWholeBlock = (columns: Candidate[]) =>
    columns.some(({kind}) => isLogHeading(kind)) && columns.some(({kind}) => kind === 'volume');
  return isWholeBlock(block) && isWholeBlock(repeats) ? repeats[0]?.column : undefined;
};

/** The leftmost of those that score highest. */
const best = (candidates: Candidate[], score: (candidate: Candidate) => number) => {
  const scores = candidates.length > 1 ? candidates.map(score) : [0];
  return candidates[scores.indexOf(Math.max(...scores))]?.column ?? null;
};

const distinctValues = ({rows}: LogList, column: number) => {
  const values = new Set(rows.map(({cells}) => cellText(cells[column])));
  return [...values].filter(value => value !== '' && !hasTotalWord(value)).length;
};

const MEDIAN_IN_METRES_BELOW = {length: 50, diameter: 3};
const MEDIAN_SAMPLE = 2000;

const guessUnit = (list: LogList, field: SizeField, column: number | null): SizeUnit => {
  if (column === null) {
    return 'cm';
  }
  const stated = unitInHeading(list.headers[column] ?? '');
  if (stated) {
    return stated;
  }
  const filled = list.rows.filter(({cells}) => cells[column]);
  const step = Math.ceil(filled.length / MEDIAN_SAMPLE);
  const values = filled
    .filter((_, index) => index % step === 0)
    .map(({cells}) => readSize(cells[column]))
    .flatMap(size => (size && !size.unit && size.value > 0 ? [size.value] : []))
    .sort((a, b) => a - b);
  const median = values[Math.floor((values.length - 1) / 2)] ?? Infinity;
  return median < MEDIAN_IN_METRES_BELOW[field] ? 'm' : 'cm';
};

export const suggestMapping = (list: LogList): Mapping => {
  const blockEnd = secondBlockStart(list) ?? Infinity;
  const candidates = candidatesOf(list).filter(({column}) => column < blockEnd);
  const named = (...kinds: HeadingKind[]) => candidates.filter(({kind}) => kinds.includes(kind));
  const byDistinctValues = ({column, kind}: Candidate) =>
    distinctValues(list, column) * 2 + Number(kind === 'logNumber');
  const netFirst = ({heading, dropped}: Candidate) =>
    (Number(isNet(heading)) - Number(isGross(heading) || isAverage(heading))) * 10 - dropped;

  const diameters = named('diameter');
  const columns = {
    logNumber:
      best(named('logNumber', 'bareLog'), byDistinctValues) ??
      best(named('barcode'), byDistinctValues),
    volume: best(named('volume'), netFirst),
    species: best(named('species'), netFirst),
    length: best(named('length'), netFirst),
    diameter: best(
      diameters.filter(({heading}) => diameters.length === 1 || isAverage(heading)),
      netFirst,
    ),
  };
  const units = {
    length: guessUnit(list, 'length', columns.length),
    diameter: guessUnit(list, 'diameter', columns.diameter),
  };
  return {columns, units};
};

/** Maps by hand. A column cannot serve two fields, so the field that had it loses it. */
export const assignColumn = (
  list: LogList,
  mapping: Mapping,
  field: Field,
  column: number | null,
): Mapping => {
  const columns = {...mapping.columns};
  for (const other of FIELDS) {
    columns[other] = columns[other] === column ? null : columns[other];
  }
  columns[field] = column;
  const needsUnit = isSizeField(field) && column !== mapping.columns[field];
  const units = needsUnit
    ? {...mapping.units, [field]: guessUnit(list, field, column)}
    : mapping.units;
  return {columns, units};
};
