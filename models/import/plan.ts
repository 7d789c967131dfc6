import type {ImportMode, NewLog} from '../entities';
import type {CheckedRows} from '../log-list/check-rows';
import {isLog, type Row} from '../log-list/row';
import type {Sheet} from '../log-list/sheet';
import {judgeFile, type Verdict} from '../log-list/verdict';
import type {ExportRow} from '../own-export/check-export';
import {createEntryMatcher, type EntryMatch} from '../own-export/match-entries';
import {forEachPaced} from '../paced';
import type {
  ChosenHeadings,
  FileEntry,
  KnownEntries,
  StoredList,
  StoredLog,
  Tally,
} from '../repositories';
import type {Task} from '../task';
import {withdrawnLogs} from './revision';

/** By a row's place: whether the clerk wants it imported. */
export type Overrides = ReadonlyMap<string, boolean>;

export const placeOf = ({source, table}: Row) => `${source.number} ${table.left}`;

/** In an export a row's status is its entry's, and its log is added too unless it is `stored`. */
export type PlanRow = ExportRow & Partial<EntryMatch> & {stored?: StoredLog};

/** What an import will do. The preview, the write and the summary all use this one result. */
export type ImportPlan = {
  mode: ImportMode;
  rows: PlanRow[];
  verdict: Verdict;
  isExport: boolean;
  hasEntries: boolean;
  headings: ChosenHeadings;
  /** The logs that this file drops from a list that it may revise. Loaded ones have a unit. */
  withdrawn: (StoredLog & {unit?: string})[];
  /** Entries that an earlier export brought, and that this one lacks. */
  lacking: Omit<FileEntry, 'note'>[];
  before: Tally;
};

type PlanInput = {
  headings: ChosenHeadings;
  sheet: Sheet;
  stored: StoredList;
  /** Only for the app's own export. */
  knownEntries?: KnownEntries;
  mode: ImportMode;
  overrides?: Overrides;
};

export const planImport = async (
  checked: CheckedRows<ExportRow>,
  {sheet, stored, knownEntries, mode, overrides, headings}: PlanInput,
  task: Task = {},
): Promise<ImportPlan> => {
  const isAdding = mode === 'add';
  const storedLogs = isAdding && stored.logs.size > 0 ? stored.logs : undefined;
  const matcher = createEntryMatcher((isAdding && knownEntries) || []);
  const firstRows = new Map<string, Row>();

  // Most rows of a first list stay as they are, and so are not copied.
  const planRow = (checkedRow: ExportRow): PlanRow => {
    let row: PlanRow = checkedRow;
    const log = storedLogs?.get(row.logNumber);
    if (log && row.session && row.reason === 'volume-missing') {
      row = {...row, volume: log.volume, isValid: true, status: 'added', reason: undefined};
    }
    const isWanted = overrides?.get(placeOf(row));
    if (isWanted !== undefined && row.isValid && (isWanted || !row.reason)) {
      row = {...row, status: isWanted ? 'added' : 'left-out'};
    }
    if (row.status !== 'added') {
      return row;
    }
    const repeats = firstRows.get(row.logNumber);
    if (repeats) {
      return {...row, status: 'skipped', repeats};
    }
    firstRows.set(row.logNumber, row);
    if (row.session) {
      return {...row, stored: log, ...matcher.match(row.logNumber, row.session, isWanted)};
    }
    return log ? {...row, stored: log, status: 'skipped'} : row;
  };
  const rows: PlanRow[] = [];
  await forEachPaced(checked.rows, task, row => rows.push(planRow(row)));

  // The two phones may have read the list by different columns.
  const strangers = knownEntries && storedLogs ? rows.filter(row => isLog(row) && !row.stored) : [];
  const isOtherList = stored.lists.length > 0 && strangers.length * 2 > firstRows.size;
  return {
    mode,
    rows,
    verdict: judgeFile(
      rows,
      checked.totals,
      isOtherList ? [{cause: 'other-list', rows: strangers}] : [],
    ),
    headings,
    isExport: !!knownEntries,
    hasEntries: !!knownEntries && rows.some(row => row.session),
    withdrawn: storedLogs && !knownEntries ? await withdrawnLogs(rows, sheet, stored, task) : [],
    lacking: knownEntries ? matcher.lackingFrom(rows) : [],
    before: stored.tally,
  };
};

export const withStatus = ({rows}: ImportPlan, status: Row['status']) =>
  rows.filter(row => row.status === status);

/** The file and the list differ on its volume. */
export const hasOtherVolume = (row: PlanRow): row is PlanRow & NewLog & {stored: StoredLog} =>
  !!row.stored && row.stored.volume !== row.volume;
