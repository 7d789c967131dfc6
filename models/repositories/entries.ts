import type {
  Day,
  EntryFilter,
  LoadEntry,
  Overview,
  Parties,
  Session,
  SessionFigures,
  Totals,
} from '../entities';

type EntryEdit = {
  logNumber: string;
  /** A party without an id is created. */
  session: Session;
  note: string;
  /** The position of the last of its following entries that moves to the session too. */
  movesUpTo?: number;
};

export type EntryRepo = {
  addEntry(
    logNumber: string,
    session: Session,
  ): Promise<{entry: LoadEntry; figures: SessionFigures}>;
  editEntry(id: string, edit: EntryEdit): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  /** Newest first, after a search's exact match. */
  listEntries(filter: EntryFilter, page: {limit: number}): Promise<LoadEntry[]>;
  /** The entries of those of these logs that are loaded. */
  entriesOf(logNumbers: string[]): Promise<LoadEntry[]>;
  /** Those recorded on this phone after it, up to the next one of another session. */
  followingEntries(entry: LoadEntry): Promise<LoadEntry[]>;
  /** Each unit of this day and of the last day with entries before it, with its latest names. */
  recentParties(day: Day): Promise<Parties[]>;
  /** When the newest entry was recorded on this phone, in milliseconds since 1970. */
  lastEntryAt(): Promise<number | null>;

  overview(): Promise<Overview>;
  totals(filter: EntryFilter): Promise<Totals>;
  sessionFigures(session: Session): Promise<SessionFigures>;
};
