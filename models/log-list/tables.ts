import {forEachPaced} from '../paced';
import type {Task} from '../task';
import {isNumber} from './cell-shape';
import {chooseColumns, SAMPLE} from './choose-columns';
import {FIELDS, meaningsOf} from './column-words';
import {HEADER_REACH, headerFrom} from './header-rows';
import type {Heading} from './headings';
import type {LogList} from './log-list';
import {
  isComplete,
  splitSideBySide,
  withUnits,
  type CompleteMapping,
  type Mapping,
} from './mapping';
import type {Cell, SheetRow} from './sheet';
import {isSizeField} from './size-cell';

export type Table = CompleteMapping & {
  headings: Heading[];
  /** Its first column, and the first one past it. */
  left: number;
  right: number;
  /** How many cells its header's row has, with those of its neighbours. */
  headerWidth: number;
  /** Empty for the sheet's first header, which is not listed. */
  headerRows: SheetRow[];
  rows: SheetRow[];
};

/** A table ends at the first column without a heading after those that are read. */
export const toTable = (
  mapping: CompleteMapping,
  headings: Heading[],
  headerWidth: number,
): Table => {
  const left = headings[0]?.column ?? 0;
  let right = Math.max(...Object.values(mapping.columns).map(Number)) + 1;
  while (headings[right - left]?.key) {
    right++;
  }
  right = headings.length > 0 ? right : Infinity;
  return {...mapping, headings, left, right, headerWidth, headerRows: [], rows: []};
};

/** Maps other tables by the headings of the mapped one, or else by known words. */
const createTableMapper = (list: LogList, mapping: CompleteMapping) => {
  const headingAt = (column: number | null) => list.header.headings[column ?? -1];
  const split = (headings: Heading[]) => {
    const blocks = splitSideBySide(
      headings,
      headingAt(mapping.columns.logNumber),
      headingAt(mapping.columns.volume),
    );
    return blocks.length > 1 ? blocks : splitSideBySide(headings);
  };
  const firstBlocks = split(list.header.headings);
  const blockAt = (column: number | null) =>
    firstBlocks.find(block => block.some(heading => heading.column === column)) ?? [];
  const suggested = chooseColumns(blockAt(mapping.columns.logNumber), list.rows);

  const twinOf = (column: number | null, block: Heading[]) => {
    const {key, cells = []} = headingAt(column) ?? {};
    const own = blockAt(column);
    const inSamePlace = block.filter((_, at) => own[at]?.column === column);
    const candidates = key ? [...inSamePlace, ...block] : inSamePlace;
    return (
      candidates.find(other => other.key === key) ??
      // Each table may have a title of its own over its headings.
      inSamePlace.find(other => key && other.cells.at(-1) === cells.at(-1))
    );
  };

  const mapBlock = (block: Heading[], rows: SheetRow[]) => {
    const known = withUnits(chooseColumns(block, rows), block, rows);
    for (const field of FIELDS) {
      const column = mapping.columns[field];
      const twin = twinOf(column, block);
      if (twin || (column === null && (suggested[field] !== null || field === 'logPart'))) {
        known.columns[field] = twin?.column ?? null;
      }
      if (twin && isSizeField(field)) {
        known.units[field] = mapping.units[field];
      }
    }
    return known;
  };

  // Each page may repeat its header.
  const mapped = new Map<string, {block: Heading[]; found: Mapping}[]>();
  return (headings: Heading[], rows: SheetRow[]) => {
    const key = headings.map(heading => heading.key).join();
    const isOnlyTable = headings === list.header.headings && firstBlocks.length === 1;
    const blocks =
      mapped.get(key) ??
      split(headings).map(block => ({block, found: isOnlyTable ? mapping : mapBlock(block, rows)}));
    mapped.set(key, blocks);
    return blocks.flatMap(({block, found}) =>
      isComplete(found) ? toTable(found, block, headings.length) : [],
    );
  };
};

/** The row without the cells of these tables. */
const outside = (row: SheetRow, tables: Table[]): SheetRow => ({
  ...row,
  cells: row.cells.map((cell, column) =>
    tables.some(({left, right}) => column >= left && column < right) ? '' : cell,
  ),
});

/** Every table of the sheet with its rows, and the `margins`: what stands above or beside them. */
export const findTables = async (list: LogList, mapping: CompleteMapping, task: Task) => {
  const {sheet, header, rows} = list;
  const tablesUnder = createTableMapper(list, mapping);
  const ownTexts = new Set(
    header.headings.flatMap(({cells}) => cells.map(text => text.toLowerCase())),
  );
  const mayBeHeading = (cell: Cell | undefined) =>
    typeof cell === 'string' &&
    (ownTexts.has(cell.trim().toLowerCase()) ||
      (!/[0-24-9]/.test(cell) && meaningsOf(cell).some(word => word !== 'unknown')));

  const tables = tablesUnder(header.headings, rows);
  let open = [...tables];
  const margins = sheet.rows
    .slice(0, header.end)
    .map((row, index) => (index < header.start ? row : outside(row, open)));

  const startTables = (index: number, busy: Table[]) => {
    const near = rows.slice(index, index + HEADER_REACH);
    const {end, headings, startsWithTitle} = headerFrom(
      near.map(row => outside(row, busy)),
      0,
    );
    const started = startsWithTitle
      ? []
      : tablesUnder(headings, rows.slice(index + end, index + SAMPLE));
    for (const table of started) {
      const first = table.headings.find(({key}) => key)?.column ?? 0;
      open = open.filter(({left, right}) => right <= first || left >= table.right);
      table.left = Math.max(table.left, ...open.map(({right}) => (right <= first ? right : 0)));
      table.headerRows = near.slice(0, end);
      open.push(table);
      tables.push(table);
    }
    const headerWidth = Math.max(...open.map(table => table.headerWidth));
    open.forEach(table => (table.headerWidth = headerWidth));
  };

  await forEachPaced(rows, task, (row, index) => {
    const {cells} = row;
    const last = open[open.length - 1] as Table;
    // Most rows are a log of the only table.
    if (
      open.length === 1 &&
      cells.length <= last.right &&
      isNumber(cells[last.columns.volume]) &&
      last.rows.length > 0
    ) {
      return last.rows.push(row);
    }
    const busy = open.filter(
      table => table.headerRows.includes(row) || isNumber(cells[table.columns.volume]),
    );
    if (outside(row, busy).cells.some(mayBeHeading)) {
      startTables(index, busy);
    }
    open.forEach(table => table.headerRows.includes(row) || table.rows.push(row));
    margins.push(outside(row, open));
  });
  return {tables, margins: margins.filter(({cells}) => cells.some(Boolean))};
};
