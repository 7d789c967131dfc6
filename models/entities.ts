import type {Volume} from './volume';

/** A local calendar day, YYYY-MM-DD. */
export type Day = string;

export type NewLog = {
  logNumber: string;
  volume: Volume;
  species: string | null;
  lengthCm: number | null;
  diameterCm: number | null;
};

export type LoadedOn = {date: Day; unit: string};

export type LogMatch = Pick<NewLog, 'logNumber' | 'volume' | 'species'> & {
  /** The unit that the log is on, or null while it is available. */
  unit: string | null;
};

export type ImportMode = 'add' | 'replace';

export const PARTY_KINDS = ['route', 'driver', 'captain', 'unit'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];
export type Party = {id: string; name: string};
export type Parties = Record<PartyKind, Party>;

/** A session is all entries that share one header. */
export type SessionHeader = Parties & {date: Day};

/** The header as last left, which lacks parties until the clerk has picked all four. */
export type Preferences = Partial<Parties> & {
  date: Day;
  /** The day on which the clerk last chose or kept `date`. */
  dateConfirmedOn: Day;
};

export type LoadEntry = SessionHeader & {
  id: string;
  /** Rises in the order of recording. */
  position: number;
  logNumber: string;
  volume: Volume;
  note: string | null;
};

export type Totals = {count: number; volume: Volume};

export type Overview = {logCount: number; loaded: Totals};

/** `unit` covers the session's unit over all dates. */
export type SessionFigures = {session: Totals; unit: Totals};

export type DateRange = {from?: Day; to?: Day};

export type EntryFilter = Partial<Parties> & DateRange & {search?: string};

export type RecapGroup = Totals & {party: Party; logNumbers: string[]};
export type Recap = {groupBy: PartyKind; range: DateRange; groups: RecapGroup[]; total: Totals};

/** One line of the exported CSV. */
export type ExportedEntry = Record<PartyKind, string> & {
  logNumber: string;
  volume: Volume;
  date: Day;
};
