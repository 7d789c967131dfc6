import {chooseColumns, SAMPLE, type Columns} from './choose-columns';
import {FIELDS, type Field, type SizeUnit} from './column-words';
import {claimOf, namesLog, unitOf, type Heading} from './headings';
import type {LogList} from './log-list';
import type {SheetRow} from './sheet';
import {isSizeField, readSize, type SizeField} from './size-cell';

export type Mapping = {columns: Columns; units: Record<SizeField, SizeUnit>};

export type CompleteMapping = Mapping & {columns: {logNumber: number; volume: number}};

export const isComplete = (mapping: Mapping): mapping is CompleteMapping =>
  mapping.columns.logNumber !== null && mapping.columns.volume !== null;

/** What a heading has in common with the same one over another table. */
const roleOf = (heading: Heading | undefined) =>
  heading?.kind ? heading.kind + claimOf(heading) : heading?.cells.at(-1)?.toLowerCase();

/** Splits a header wherever headings for both the log number and the volume stand again. */
export const splitSideBySide = (
  headings: Heading[],
  log = headings.find(namesLog),
  volume = headings.find(({kind}) => kind === 'volume'),
) => {
  const roles = headings.map(roleOf);
  const wanted = [roleOf(log), roleOf(volume)];
  const isTable = (from: number, to?: number) =>
    wanted[0] !== wanted[1] && wanted.every(role => role && roles.slice(from, to).includes(role));
  const first = roles.findIndex(role => wanted.includes(role));
  const starts = [0];
  for (let column = first + 1; column < roles.length; column++) {
    // The columns that lead the first table, such as a running number, lead the next one too.
    let start = column;
    while (roles[start - 1] && roles[start - 1] === roles[first - (column - start) - 1]) {
      start--;
    }
    if (roles[column] === roles[first] && isTable(starts.at(-1) ?? 0, start) && isTable(start)) {
      starts.push(start);
    }
  }
  return starts.map((start, at) => headings.slice(start, starts[at + 1]));
};

const MEDIAN_IN_METRES_BELOW = {length: 50, diameter: 3};

const guessUnit = (
  field: SizeField,
  column: number | null,
  headings: Heading[],
  rows: SheetRow[],
) => {
  const [stated] = headings.filter(heading => heading.column === column).map(unitOf);
  const values: number[] = [];
  for (let at = 0; column !== null && at < rows.length && values.length < SAMPLE; at++) {
    const size = readSize(rows[at]?.cells[column]);
    if (size && !size.unit && size.value > 0) {
      values.push(size.value);
    }
  }
  const median = values.sort((a, b) => a - b)[Math.floor((values.length - 1) / 2)] ?? Infinity;
  return stated ?? (median < MEDIAN_IN_METRES_BELOW[field] ? 'm' : 'cm');
};

export const withUnits = (columns: Columns, headings: Heading[], rows: SheetRow[]): Mapping => ({
  columns,
  units: {
    length: guessUnit('length', columns.length, headings, rows),
    diameter: guessUnit('diameter', columns.diameter, headings, rows),
  },
});

export const suggestMapping = ({header, rows}: LogList) => {
  const [headings = []] = splitSideBySide(header.headings);
  return withUnits(chooseColumns(headings, rows), headings, rows);
};

/** Maps by hand. A column cannot serve two fields, so the field that had it loses it. */
export const assignColumn = (
  {header, rows}: LogList,
  mapping: Mapping,
  field: Field,
  column: number | null,
): Mapping => {
  const columns = {...mapping.columns};
  for (const other of FIELDS) {
    const isLost = columns[other] === column || (field === 'logNumber' && other === 'logPart');
    columns[other] = isLost ? null : columns[other];
  }
  columns[field] = column;
  const units = {...mapping.units};
  if (isSizeField(field) && column !== mapping.columns[field]) {
    units[field] = guessUnit(field, column, header.headings, rows);
  }
  return {columns, units};
};
