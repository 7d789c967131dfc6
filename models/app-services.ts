import type {Exporter, FileAccess, OutgoingFile, ScreenLock, TextFieldWriter} from './device';
import type {DamageError} from './errors';
import type {LogList} from './log-list/log-list';
import type {CsvEntry} from './recap-files';
import type {LogRepo, PartyRepo, PrefsRepo} from './repositories';
import type {Task} from './task';

export type FileParser = {
  /** Reads the first visible sheet. Rejects with a FileError or a CancelledError. */
  parse(path: string, task?: Task): Promise<LogList>;
};

export type Repositories = {
  logs: LogRepo;
  parties: PartyRepo;
  prefs: PrefsRepo;
  /** The same repositories, whose reads are dropped once nobody waits for them. */
  until(signal: AbortSignal): Repositories;
};

/** Every entry that can still be read, in the order of recording, and how many there should be. */
export type Rescued = {entries: CsvEntry[]; count?: number};

/** The database's file. Each method first shuts out the repositories that were opened before. */
export type StoredData = {
  /** Rejects with an OpenError or a DamageError. Damage that shows later goes to `onDamage`. */
  open(onDamage: (damage: DamageError) => void): Promise<Repositories>;
  rescueEntries(): Promise<Rescued>;
  /** The file as it is. */
  copy(): Promise<OutgoingFile>;
  erase(): Promise<void>;
};

/** What works whether or not the database opens. */
export type Device = {
  storedData: StoredData;
  parser: FileParser;
  files: FileAccess;
  exporter: Exporter;
  textField: TextFieldWriter;
  screenLock: ScreenLock;
};

/** Everything that the screens need from outside themselves. */
export type Services = Repositories &
  Omit<Device, 'storedData'> & {
    /** Replaces the database by an empty one. The screens then get a new Services object. */
    clearAll(): Promise<void>;
  };
