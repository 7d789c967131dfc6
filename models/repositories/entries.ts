import type {
  EntryFilter,
  LoadEntry,
  Overview,
  Parties,
  Session,
  SessionFigures,
  Totals,
} from '../entities';

export type EntryEdit = {logNumber: string; session: Session; note: string};

/** Entries recorded before `before` (a position), newest first. */
export type Page = {limit: number; before?: number};

export type EntryRepo = {
  addEntry(
    logNumber: string,
    session: Session,
  ): Promise<{entry: LoadEntry; figures: SessionFigures}>;
  editEntry(id: string, edit: EntryEdit): Promise<void>;
  deleteEntry(id: string): Promise<void>;
  listEntries(filter: EntryFilter, page: Page): Promise<LoadEntry[]>;
  /** The combinations that entries were last recorded under, newest first. */
  recentParties(limit: number): Promise<Parties[]>;
  /** When the newest entry was recorded, in milliseconds since 1970. */
  lastEntryAt(): Promise<number | null>;

  overview(): Promise<Overview>;
  totals(filter: EntryFilter): Promise<Totals>;
  sessionFigures(session: Session): Promise<SessionFigures>;
};
