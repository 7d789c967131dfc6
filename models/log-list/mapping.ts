import {hasDigit} from './cell-shape';
import {cellText} from './cell-text';
import {FIELDS, type Field, type SizeUnit} from './column-words';
import {namesLog, readHeading, unitOf, type Heading, type HeadingKind} from './headings';
import type {LogList} from './log-list';
import {bestOf, commonest} from './ranking';
import type {SheetRow} from './sheet';
import {isSizeField, readSize, type SizeField} from './size-cell';

export type Mapping = {
  /** Counted from 0. */
  columns: Record<Field, number | null>;
  units: Record<SizeField, SizeUnit>;
};

export type CompleteMapping = Mapping & {columns: {logNumber: number; volume: number}};

export const isComplete = (mapping: Mapping): mapping is CompleteMapping =>
  mapping.columns.logNumber !== null && mapping.columns.volume !== null;

/** How many of a column's cells are looked at to judge it. */
const SAMPLE = 500;

type Column = Heading & {index: number; text: string};

const columnsOf = ({headerCells}: LogList): Column[] =>
  headerCells.map((cells, index) => ({...readHeading(cells), index, text: cells.join(' ')}));

/** Where a second block of the same columns starts, in a list laid out side by side. */
export const secondBlockStart = (list: LogList) => {
  const named = columnsOf(list).filter(({kind}) => kind);
  const same = (a: Column, b: Column) => a.text.toLowerCase() === b.text.toLowerCase();
  const repeats = named.filter(later => named.find(column => same(column, later)) !== later);
  const start = repeats[0]?.index ?? 0;
  const isWholeBlock = (columns: Column[]) =>
    columns.some(namesLog) && columns.some(({kind}) => kind === 'volume');
  return isWholeBlock(named.filter(({index}) => index < start)) && isWholeBlock(repeats)
    ? start
    : undefined;
};

/** The first rows that have digits in the same of these columns as most: no bands or totals. */
const likeRows = ({rows}: LogList, columns: Column[]) => {
  const sample = rows
    .slice(0, SAMPLE)
    .filter(({mayBeUnused}) => !mayBeUnused)
    .map(row => ({
      row,
      layout: columns.map(({index}) => hasDigit(cellText(row.cells[index]))).join(),
    }));
  const usual = commonest(sample, ({layout}) => layout)?.layout;
  return sample.flatMap(({row, layout}) => (layout === usual ? row : []));
};

const rankAsLogNumber = (rows: SheetRow[], {index, kind, namedBy}: Column) => {
  const texts = rows.flatMap(({cells}) => cellText(cells[index]) || []);
  const numbered = texts.filter(hasDigit);
  const distinct = new Set(numbered).size;
  const steps = numbered.filter((text, at) => Number(text) === Number(numbered[at - 1]) + 1).length;
  const restarts = numbered.filter(text => Number(text) === 1).length;
  const countsUp = (steps + restarts) * 4 >= (numbered.length - Number(restarts === 0)) * 3;
  const isRunning = countsUp && restarts > 0;
  return [
    // Even a running number tells logs apart better than a species or a pile does.
    isRunning ? 1 : 2 * Number(distinct * 2 > numbered.length),
    distinct,
    !countsUp,
    new Set(texts).size,
    namedBy !== 'upper',
    kind === 'logNumber',
  ];
};

const chooseLogNumber = (list: LogList, columns: Column[]) => {
  if (columns.length < 2) {
    return columns[0];
  }
  const rows = likeRows(list, columns);
  return bestOf(columns, column => rankAsLogNumber(rows, column));
};

const netFirst = ({words, namedBy}: Column) => [
  words.includes('net'),
  !words.includes('gross') && !words.includes('average'),
  namedBy === 'all',
];

/** A heading over sub-headings that are not known says little, unless it has only one. */
const surest = (columns: Column[]) =>
  columns.length === 1 ? columns : columns.filter(({namedBy}) => namedBy !== 'upper');

const chooseVolume = (columns: Column[]) => {
  const named = surest(columns.filter(({kind}) => kind === 'volume'));
  const unclear = columns.filter(
    column =>
      !named.includes(column) &&
      !column.words.includes('other') &&
      column.words.some(word => word === 'volume' || word === 'm3' || word === 'net'),
  );
  const chosen = bestOf(named, netFirst);
  if (chosen) {
    // The other one may be the net volume, so the clerk has to say.
    return chosen.words.includes('gross') && unclear.length > 0 ? undefined : chosen;
  }
  return unclear.length === 1 ? unclear.find(({text}) => /\(m[3³]\)$/i.test(text)) : undefined;
};

const chooseDiameter = (columns: Column[]) =>
  bestOf(
    columns.filter(({words}) => columns.length === 1 || words.includes('average')),
    ({words}) => [words.includes('diameter'), words.includes('net')],
  );

const MEDIAN_IN_METRES_BELOW = {length: 50, diameter: 3};

const guessUnit = (list: LogList, field: SizeField, column: number | null): SizeUnit => {
  if (column === null) {
    return 'cm';
  }
  const stated = unitOf(readHeading(list.headerCells[column] ?? []));
  if (stated) {
    return stated;
  }
  const filled = list.rows.filter(({cells}) => cells[column]);
  const step = Math.ceil(filled.length / SAMPLE);
  const values = Array.from({length: Math.min(filled.length, SAMPLE)}, (_, at) => filled[at * step])
    .map(row => readSize(row?.cells[column]))
    .flatMap(size => (size && !size.unit && size.value > 0 ? [size.value] : []))
    .sort((a, b) => a - b);
  const median = values[Math.floor((values.length - 1) / 2)] ?? Infinity;
  return median < MEDIAN_IN_METRES_BELOW[field] ? 'm' : 'cm';
};

export const suggestMapping = (list: LogList): Mapping => {
  const block = columnsOf(list).slice(0, secondBlockStart(list));
  const named = (...kinds: HeadingKind[]) => block.filter(({kind}) => kind && kinds.includes(kind));
  const logNumber =
    chooseLogNumber(list, named('logNumber', 'bareLog')) ?? chooseLogNumber(list, named('barcode'));
  const columns = {
    logNumber: logNumber?.index ?? null,
    volume: chooseVolume(block)?.index ?? null,
    species: bestOf(surest(named('species')), netFirst)?.index ?? null,
    length: bestOf(surest(named('length')), netFirst)?.index ?? null,
    diameter: chooseDiameter(named('diameter'))?.index ?? null,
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
