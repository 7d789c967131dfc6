import type {Day, ImportMode, NewLog, Party, PartyKind, Totals} from '../entities';
import type {LogNumber} from '../log-number';
import type {Task} from '../task';
import type {Volume} from '../volume';

/** A session as an export holds it: its parties by name, since ids differ from phone to phone. */
export type NamedSession = Record<PartyKind, string> & {date: Day};

export type NewEntry = {logNumber: LogNumber; session: NamedSession};

export type ImportBatch = {
  fileName: string;
  mode: ImportMode;
  logs: NewLog[];
  /** From the app's own export, in the order of recording. Missing parties are created. */
  entries?: NewEntry[];
  skipped: number;
  invalid: number;
};

export type NewVolume = Pick<NewLog, 'logNumber' | 'volume'>;

/** A unit's total over all dates. */
export type UnitChange = {unit: Party; before: Volume; after: Volume};

export type EarlierImport = {
  id: string;
  fileName: string;
  /** An ISO time. */
  at: string;
  /** Those of its logs that are still in the list. */
  logs: Totals;
  loaded: Totals;
  /** A later file had rows skipped, which may be logs of this one. */
  mayShareLogs: boolean;
};

export type ImportRepo = {
  /** The stored volume of each of these logs that is in the list already. */
  storedVolumes(logNumbers: LogNumber[]): Promise<Map<LogNumber, Volume>>;
  /** The session of each of these logs that is loaded. */
  storedSessions(logNumbers: LogNumber[]): Promise<Map<LogNumber, NamedSession>>;
  importLogs(batch: ImportBatch, onProgress?: Task['onProgress']): Promise<void>;

  /** What `updateVolumes` would do to each unit that carries one of these logs. */
  unitChanges(volumes: NewVolume[]): Promise<UnitChange[]>;
  updateVolumes(volumes: NewVolume[]): Promise<void>;

  /** The imports that still have logs, newest first. */
  earlierImports(): Promise<EarlierImport[]>;
  /** Removes the logs that this import added, except those that are loaded. */
  takeBack(importId: string): Promise<void>;
};
