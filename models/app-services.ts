import type {Exporter, FileAccess, TextFieldWriter} from './device';
import type {LogList} from './log-list/log-list';
import type {LogRepo, PartyRepo, PrefsRepo} from './repositories';
import type {Signal, Task} from './task';

export type FileParser = {
  /** Reads the first visible sheet. Rejects with a FileError or a CancelledError. */
  parse(path: string, task?: Task): Promise<LogList>;
};

export type Repositories = {
  logs: LogRepo;
  parties: PartyRepo;
  prefs: PrefsRepo;
  /** The same repositories, whose reads are dropped once nobody waits for them. */
  until(signal: Signal): Repositories;
};

/** Everything that the screens need from outside themselves. */
export type Services = Repositories & {
  parser: FileParser;
  files: FileAccess;
  exporter: Exporter;
  textField: TextFieldWriter;
};
