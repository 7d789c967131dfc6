import type {EntryFilter, LoadEntry, Overview, Session, SessionFigures, Totals} from '../entities';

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

  overview(): Promise<Overview>;
  totals(filter: EntryFilter): Promise<Totals>;
  sessionFigures(session: Session): Promise<SessionFigures>;
};
