import {guardFormula} from '../formula-guard';
import {createRowCollector, noVerdicts, type CheckedRows} from '../log-list/checked-rows';
import type {LogList} from '../log-list/log-list';
import type {CompleteMapping} from '../log-list/mapping';
import {createLogReader} from '../log-list/read-log';
import type {RowNote} from '../log-list/row-notes';
import type {Cell, SheetRow} from '../log-list/sheet';
import {forEachPaced} from '../paced';
import {EXPORT_COLUMNS} from '../recap-files';
import type {NamedSession} from '../repositories';
import type {Task} from '../task';
import {readDays} from './read-days';
import {dateText, readSession, type SessionFault} from './read-session';

export type ExportColumns = {mapping: CompleteMapping; date: number; names: number[]};

/** Knows the app's own export by its headings, also with columns moved or added. */
export const findExportColumns = ({headers}: LogList): ExportColumns | undefined => {
  const headings = headers.map(heading => heading.toLowerCase());
  const found = EXPORT_COLUMNS.map(name => headings.indexOf(name.toLowerCase()));
  const [logNumber = -1, volume = -1, date = -1, ...names] = found;
  const columns = {logNumber, volume, species: null, length: null, diameter: null};
  return found.includes(-1)
    ? undefined
    : {mapping: {columns, units: {length: 'cm', diameter: 'cm'}}, date, names};
};

export type CheckedExport = CheckedRows & {
  /** Of each valid row, by its number. Rows with the same cells share one object. */
  sessions: Map<number, NamedSession>;
  /** Rows whose log is fine, but not their date or names. */
  badSessions: RowNote<SessionFault>[];
  /** A spreadsheet has saved it, and may have turned 0012 into 12 without a trace. */
  isSavedAgain: boolean;
};

const cellKey = (cell: Cell | undefined) => (typeof cell === 'object' ? `#${cell.value}` : cell);

/** Reads each different date and set of names once. */
const createSessionReader = async (rows: SheetRow[], {date, names}: ExportColumns, task: Task) => {
  const dates = new Map<ReturnType<typeof cellKey>, string>();
  await forEachPaced(rows, {signal: task.signal}, ({cells}) => {
    if (!dates.has(cellKey(cells[date]))) {
      dates.set(cellKey(cells[date]), dateText(cells[date]));
    }
  });
  const days = readDays(new Set(dates.values()));
  const sessions = new Map<string, ReturnType<typeof readSession>>();

  return ({cells}: SheetRow) => {
    const text = dates.get(cellKey(cells[date])) ?? '';
    const nameCells = names.map(column => cells[column]);
    const key = `${text}\0${nameCells.map(cellKey).join('\0')}`;
    const session = sessions.get(key) ?? readSession(text, days.get(text) ?? [], nameCells);
    sessions.set(key, session);
    return session;
  };
};

const FOUR_DECIMALS = /^\d+\.\d{4}$/;

/** The app writes a CSV with commas and four decimals, and a workbook with only volumes as numbers. */
const isAsExported = (
  {cells}: SheetRow,
  {separator}: LogList,
  {mapping, date, names}: ExportColumns,
) => {
  const volume = cells[mapping.columns.volume];
  return separator === null
    ? typeof volume !== 'string' &&
        [mapping.columns.logNumber, date, ...names].every(
          column => typeof cells[column] === 'string',
        )
    : separator === ',' && FOUR_DECIMALS.test(String(volume));
};

const looksGuarded = (cell: Cell | undefined): cell is string =>
  typeof cell === 'string' && cell[0] === "'";

/** The app's workbook needs no guards, so an apostrophe in it is the clerk's own. */
const asGuarded = (row: SheetRow): SheetRow =>
  row.cells.some(looksGuarded)
    ? {...row, cells: row.cells.map(cell => (looksGuarded(cell) ? guardFormula(cell) : cell))}
    : row;

/** Every row of an export is an entry, so none is guessed to be a total or a heading. */
export const checkExport = async (
  list: LogList,
  columns: ExportColumns,
  task: Task = {},
): Promise<CheckedExport> => {
  const readLog = createLogReader(list, columns.mapping);
  const sessionOf = await createSessionReader(list.rows, columns, task);
  const verdicts = noVerdicts();
  const rows = createRowCollector(verdicts);
  const sessions: CheckedExport['sessions'] = new Map();
  const badSessions: CheckedExport['badSessions'] = [];
  let isSavedAgain = false;

  await forEachPaced(list.rows, task, source => {
    const isOriginal = isAsExported(source, list, columns);
    const sheetRow = isOriginal && list.separator === null ? asGuarded(source) : source;
    const log = readLog(sheetRow);
    if ('reason' in log) {
      verdicts.invalid.push(log);
      return;
    }
    const session = sessionOf(sheetRow);
    if ('reason' in session) {
      badSessions.push({row: log.row, logNumber: log.logNumber, ...session});
      return;
    }
    if (sheetRow.isFilteredOut) {
      verdicts.filteredOut.add(log.row);
    }
    isSavedAgain ||= !isOriginal;
    sessions.set(log.row, session);
    verdicts.valid.push(log);
    rows.add(log);
  });
  return {...rows.finish(), sessions, badSessions, isSavedAgain};
};
