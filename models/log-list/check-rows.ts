import {forEachPaced, visitAll} from '../paced';
import {createPacer, partOf, runPaced, type Task} from '../task';
import type {Volume} from '../volume';
import {holdsOnlyLeftovers} from './cell-shape';
import {createLikeness} from './likeness';
import type {LogList} from './log-list';
import type {CompleteMapping} from './mapping';
import {figureOf, labelledVolumes} from './printed-totals';
import {createLogReader} from './read-log';
import {cellsOf, type Row} from './row';
import {createRowJudge} from './row-judge';
import {createStrayFinder} from './strays';
import {findTables, type Table} from './tables';

/** A figure that the sheet may mean as the sum of its logs. One in a title has no `index`. */
export type PrintedTotal = {volume: Volume; row: number; index?: number};

/** Every row of a file, before the clerk and the stored logs have a say. */
export type CheckedRows<Any = Row> = {rows: Any[]; totals: PrintedTotal[]};

/** In the log-number column, a number would be a log of 0 m³, and an error a log that is lost. */
const isUnused = (row: Row) =>
  !row.volume && !/[1-9#]/.test(row.logNumber) && holdsOnlyLeftovers(cellsOf(row));

function* readTables(tables: Table[], separator: string | null) {
  const count = tables.reduce((sum, table) => sum + table.headerRows.length + table.rows.length, 0);
  const rows: Row[] = [];
  const rowsByTable = new Map<Table, Row[]>();
  for (const table of tables) {
    const read = createLogReader(table, separator);
    table.headerRows.forEach(one => rows.push({...read(one, rows.length), status: 'not-log'}));
    const start = rows.length;
    const steps = visitAll(table.rows, source => {
      const row = read(source, rows.length);
      return isUnused(row) || rows.push(row);
    });
    while (!steps.next().done) {
      yield rows.length / count;
    }
    rowsByTable.set(table, rows.slice(start));
  }
  return {rows, rowsByTable};
}

/** Reads each row of each table as a log, then judges it beside the rows around it. */
export const checkRows = async (
  list: LogList,
  mapping: CompleteMapping,
  task: Task = {},
): Promise<CheckedRows> => {
  const {sheet, header} = list;
  const {tables, margins} = await findTables(list, mapping, partOf(task, 0, 0.1));
  const reading = readTables(tables, sheet.separator);
  const {rows, rowsByTable} = await runPaced(reading, createPacer(partOf(task, 0.1, 0.7)));
  const likeness = createLikeness(rows, rowsByTable);
  const judge = createRowJudge(rows, likeness, sheet.rows.slice(0, header.end));
  await forEachPaced(rows, partOf(task, 0.7, 1), judge);

  const totals: PrintedTotal[] = [];
  const {signal} = task;
  const notLogs = rows.filter(({status}) => status === 'not-log');
  await forEachPaced(notLogs, {signal}, row => {
    const {reason, source, table, index} = row;
    const volume = (reason === 'total-row' || reason === 'carried-row') && figureOf(row);
    const isTitle = reason === 'heading-row' && !table.headerRows.includes(source);
    if (volume) {
      totals.push({volume, row: source.number, index});
    } else if (reason === 'text-row' || isTitle) {
      margins.push({...source, cells: source.cells.slice(0, table.right).fill('', 0, table.left)});
    }
  });
  const findStray = createStrayFinder(tables[0] as Table, likeness);
  await forEachPaced(margins, {signal}, source => {
    const stray = findStray(source, rows.length);
    if (stray) {
      rows.push(stray);
    } else {
      totals.push(...labelledVolumes(source.cells).map(volume => ({volume, row: source.number})));
    }
  });
  return {rows, totals};
};
