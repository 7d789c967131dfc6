import type {LogMatch} from '../entities';

export type SearchRepo = {
  hasLogs(): Promise<boolean>;
  /** Prefix matches in order, so an exact match comes first. */
  suggest(prefix: string, limit: number): Promise<LogMatch[]>;
};
