import type {ImportMode, NewLog} from '../entities';
import type {Task} from '../task';
import type {Volume} from '../volume';

export type ImportBatch = {
  fileName: string;
  mode: ImportMode;
  logs: NewLog[];
  skipped: number;
  invalid: number;
};

export type ImportRepo = {
  /** The stored volume of each of these logs that is in the list already. */
  storedVolumes(logNumbers: string[]): Promise<Map<string, Volume>>;
  importLogs(batch: ImportBatch, onProgress?: Task['onProgress']): Promise<void>;
};
