import type {Day, ImportMode, NewLog, PartyKind, Totals} from '../entities';
import type {Field} from '../log-list/column-words';
import type {LogNumber} from '../log-number';
import type {Task} from '../task';

/** A session as an export holds it: its parties by name, since ids differ from phone to phone. */
export type NamedSession = Record<PartyKind, string> & {date: Day};

/**
 * What has become of an entry that a file named: it is the one `held` here, the clerk has
 * `dismissed` it by deleting or changing it, or it would `clash` with its log's entry here.
 */
export type EntryState = 'held' | 'dismissed' | 'clash';

export type FileEntry = {logNumber: LogNumber; session: NamedSession; note: string | null};

/** The columns that were chosen against the app's suggestion, each by its heading. */
export type ChosenHeadings = Partial<Record<Field, string>>;

/** One confirmed step of a file: its import, its update of volumes, or its removal of logs. */
export type ImportBatch = {
  /** Set once an earlier step of the same file has been written. */
  id?: string;
  fileName: string;
  mode: ImportMode;
  isExport?: boolean;
  headings?: ChosenHeadings;
  skipped: number;
  invalid: number;
  logs?: NewLog[];
  /** Stored logs that the file lists again. */
  relisted?: NewLog[];
  /** Logs that take the file's volume. */
  updated?: NewLog[];
  removed?: Pick<NewLog, 'logNumber'>[];
  /** To be added, in the order of recording. Missing parties are created. */
  entries?: FileEntry[];
  otherEntries?: (FileEntry & {state: EntryState})[];
};

/** The list's total, and each unit's over all dates. */
export type Tally = {logs: Totals; units: (Totals & {name: string})[]};
export type TallyChange = {before: Tally; after: Tally};

export type StoredLog = Pick<NewLog, 'logNumber' | 'volume' | 'species'>;

export type StoredList = {
  logs: Map<LogNumber, StoredLog>;
  /** The logs of each earlier list. */
  lists: StoredLog[][];
  headings: ChosenHeadings;
  tally: Tally;
};

/** The entries that are loaded here or are remembered, by session. */
export type KnownEntries = {
  session: NamedSession;
  state: EntryState | 'recorded' | 'imported';
  logNumbers: LogNumber[];
}[];

export type EarlierImport = Record<'entries' | 'updated' | 'removed', number> & {
  id: string;
  fileName: string;
  mode: ImportMode;
  /** An ISO time. */
  at: string;
  /** The logs that are in the list because of it. */
  logs: Totals;
};

export type ImportRepo = {
  storedList(): Promise<StoredList>;
  knownEntries(): Promise<KnownEntries>;
  /** Gives the batch's id. */
  importLogs(batch: ImportBatch, onProgress?: Task['onProgress']): Promise<string>;
  previewImport(batch: ImportBatch): Promise<TallyChange>;

  /** The files that have changed anything, newest first. */
  earlierImports(): Promise<EarlierImport[]>;
  /** Leaves the data as if the file had never come, but for the clerk's own work. */
  takeBack(importId: string): Promise<unknown>;
  /** `kept` counts the logs that would stay for the clerk's own entries. */
  previewTakeBack(importId: string): Promise<TallyChange & {kept: number}>;
};
