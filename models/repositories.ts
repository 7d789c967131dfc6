import type {
  DateRange,
  EntryFilter,
  ExportedEntry,
  ImportMode,
  LoadEntry,
  LogMatch,
  NewLog,
  Overview,
  Party,
  PartyKind,
  Preferences,
  Recap,
  SessionFigures,
  SessionHeader,
  Totals,
} from './entities';
import type {Task} from './task';
import type {Volume} from './volume';

// Every write is one transaction. It rejects with a WriteError and then has changed nothing.

export type ImportBatch = {
  fileName: string;
  mode: ImportMode;
  logs: NewLog[];
  skipped: number;
  invalid: number;
};

export type EntryEdit = {logNumber: string; header: SessionHeader; note: string};

/** Entries recorded before `before` (a position), newest first. */
export type Page = {limit: number; before?: number};

export type LogRepo = {
  overview(): Promise<Overview>;
  hasLogs(): Promise<boolean>;
  /** The stored volume of each of these logs that is in the list already. */
  storedVolumes(logNumbers: string[]): Promise<Map<string, Volume>>;
  importLogs(batch: ImportBatch, onProgress?: Task['onProgress']): Promise<void>;
  /** Prefix matches in order, so an exact match comes first. */
  suggest(prefix: string, limit: number): Promise<LogMatch[]>;

  addEntry(
    logNumber: string,
    header: SessionHeader,
  ): Promise<{entry: LoadEntry; figures: SessionFigures}>;
  editEntry(id: string, edit: EntryEdit): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  listEntries(filter: EntryFilter, page: Page): Promise<LoadEntry[]>;

  totals(filter: EntryFilter): Promise<Totals>;
  sessionFigures(header: SessionHeader): Promise<SessionFigures>;
  recap(groupBy: PartyKind, range: DateRange): Promise<Recap>;
  /** The recap and its entries, read at one moment so that they agree. */
  recapWithEntries(
    groupBy: PartyKind,
    range: DateRange,
  ): Promise<{recap: Recap; entries: ExportedEntry[]}>;

  /** Empties every table, parties and preferences included. */
  clearAll(): Promise<void>;
};

export type PartyUsage = Party & {kind: PartyKind; entryCount: number};

export type PartyRepo = {
  list(kind: PartyKind): Promise<Party[]>;
  listUsage(): Promise<PartyUsage[]>;
  /** The party of that name, in whatever case, created if there is none. */
  findOrCreate(kind: PartyKind, name: string): Promise<Party>;
  rename(id: string, name: string): Promise<void>;
  remove(id: string): Promise<void>;
};

export type PrefsRepo = {
  /** Today and no parties, until something is saved. */
  load(): Promise<Preferences>;
  save(preferences: Preferences): Promise<void>;
};
