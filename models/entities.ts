import type {LogNumber} from './log-number';
import type {Volume} from './volume';

/** A local calendar day, YYYY-MM-DD. */
export type Day = string;

export type NewLog = {
  logNumber: LogNumber;
  volume: Volume;
  species: string | null;
  lengthCm: number | null;
  diameterCm: number | null;
};

export type LoadedOn = {date: Day; unit: string};

export type LogMatch = NewLog & {
  /** The unit that the log is on, or null while it is available. */
  unit: string | null;
};

export type ImportMode = 'add' | 'replace';

export const PARTY_KINDS = ['route', 'driver', 'captain', 'unit'] as const;
export type PartyKind = (typeof PARTY_KINDS)[number];
export type Party = {id: string; name: string};
export type Parties = Record<PartyKind, Party>;

/** Where and when logs are loaded. Its figures count all entries that share these five values. */
export type Session = Parties & {date: Day};

/** The session as last left, which lacks parties until the clerk has picked all four. */
export type Preferences = Partial<Parties> & {
  date: Day;
  /** When the clerk last chose or kept `date`, in milliseconds since 1970. A new unit unsets it. */
  dateChosenAt: number | null;
  usesNumberPad: boolean;
};

export type LoadEntry = Session & {
  id: string;
  /** Rises in the order of recording. */
  position: number;
  logNumber: LogNumber;
  volume: Volume;
  species: string | null;
  note: string | null;
  /** An ISO time: of its recording, or of the import that brought it. */
  createdAt: string;
  importBatchId: string | null;
};

export type Totals = {count: number; volume: Volume};

export type Overview = {logCount: number; loaded: Totals};

export type SessionFigures = {
  session: Totals;
  /** The session's unit over all dates, and the first of them. */
  unit: Totals;
  unitSince: Day | null;
  /** The session's last few entries, newest first. */
  latest: LoadEntry[];
};

export type DateRange = {from?: Day; to?: Day};

export type EntryFilter = Partial<Parties> & DateRange & {search?: string};
