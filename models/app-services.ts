import type {Exporter, FileAccess, TextFieldWriter} from './device';
import type {LogList} from './log-list/log-list';
import type {LogRepo, PartyRepo, PrefsRepo} from './repositories';
import type {Task} from './task';

export type FileParser = {
  /** Reads the first visible sheet. Rejects with a FileError or a CancelledError. */
  parse(path: string, task?: Task): Promise<LogList>;
};

export type Repositories = {logs: LogRepo; parties: PartyRepo; prefs: PrefsRepo};

/** Everything that the screens need from outside themselves. */
export type Services = Repositories & {
  parser: FileParser;
  files: FileAccess;
  exporter: Exporter;
  textField: TextFieldWriter;
};
