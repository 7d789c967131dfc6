import {guardFormula, unguardFormula} from '../formula-guard';
import {cellText} from '../log-list/cell-text';
import type {CheckedRows} from '../log-list/check-rows';
import type {LogList} from '../log-list/log-list';
import type {CompleteMapping} from '../log-list/mapping';
import {createLogReader} from '../log-list/read-log';
import type {Row} from '../log-list/row';
import type {Cell, Sheet, SheetRow} from '../log-list/sheet';
import {toTable} from '../log-list/tables';
import {forEachPaced} from '../paced';
import {EXPORT_COLUMNS} from '../recap-files';
import type {NamedSession} from '../repositories';
import type {Task} from '../task';
import {readDays} from './read-days';
import {dateText, readSession} from './read-session';

export type ExportColumns = {mapping: CompleteMapping; date: number; names: number[]; note: number};

/** Knows the app's own export by its headings, also with columns moved or added. */
export const findExportColumns = ({headers}: LogList): ExportColumns | undefined => {
  const headings = headers.map(heading => heading.toLowerCase());
  const found = EXPORT_COLUMNS.map(name => headings.indexOf(name.toLowerCase()));
  const [logNumber = -1, volume = -1, date = -1, ...names] = found;
  const columns = {logNumber, logPart: null, volume, species: null, length: null, diameter: null};
  return found.includes(-1)
    ? undefined
    : {
        mapping: {columns, units: {length: 'cm', diameter: 'cm'}},
        date,
        names,
        note: headings.indexOf('note'),
      };
};

export type ExportRow = Row & {
  /** Rows with the same date and names share one object. */
  session?: NamedSession;
  note?: string | null;
  /** A spreadsheet has saved it, and may have turned 0012 into 12 without a trace. */
  isSavedAgain?: boolean;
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

/** The app's CSV has commas and four decimals. Its workbook has log numbers and names as text. */
const isAsExported = (
  {cells}: SheetRow,
  {separator, otherSheets}: Sheet,
  {mapping, date, names}: ExportColumns,
) => {
  const volume = cells[mapping.columns.volume];
  // The workbook of 1.1.0 has one sheet, and its dates are text too.
  const texts = [mapping.columns.logNumber, ...names, ...(otherSheets > 0 ? [] : [date])];
  return separator === null
    ? typeof volume !== 'string' && texts.every(column => typeof cells[column] === 'string')
    : separator === ',' && FOUR_DECIMALS.test(String(volume));
};

const looksGuarded = (cell: Cell | undefined): cell is string =>
  typeof cell === 'string' && cell[0] === "'";

/** The app's workbook needs no guards, so an apostrophe in it is the clerk's own. */
const asGuarded = (row: SheetRow): SheetRow =>
  row.cells.some(looksGuarded)
    ? {...row, cells: row.cells.map(cell => (looksGuarded(cell) ? guardFormula(cell) : cell))}
    : row;

const readNote = (cell: Cell | undefined) =>
  unguardFormula(typeof cell === 'string' ? cell.trim() : cellText(cell)) || null;

/** Every row of an export is an entry, so none is guessed to be a total or a heading. */
export const checkExport = async (
  list: LogList,
  columns: ExportColumns,
  task: Task = {},
): Promise<CheckedRows<ExportRow>> => {
  const {separator} = list.sheet;
  const {headings} = list.header;
  const readLog = createLogReader(
    {...toTable(columns.mapping, headings, headings.length), rows: list.rows},
    separator,
  );
  const sessionOf = await createSessionReader(list.rows, columns, task);
  const rows: ExportRow[] = [];

  await forEachPaced(list.rows, task, (source, index) => {
    const isOriginal = isAsExported(source, list.sheet, columns);
    const sheetRow = isOriginal && separator === null ? asGuarded(source) : source;
    const row: ExportRow = readLog(sheetRow, index);
    const session = sessionOf(sheetRow);
    row.note = readNote(sheetRow.cells[columns.note]);
    row.isSavedAgain = !isOriginal && row.isValid;
    // A note may well have several lines.
    if (row.note?.includes('\n')) {
      row.warnings = row.warnings.filter(warning => warning !== 'may-hide-rows');
    }
    if (typeof session !== 'string') {
      row.session = session;
    } else if (row.isValid) {
      Object.assign(row, {isValid: false, status: 'invalid', reason: session});
    }
    rows.push(row);
  });
  return {rows, totals: []};
};
