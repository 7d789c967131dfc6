import type {LogMatch, Totals} from '../entities';
import type {LogNumber} from '../log-number';

export type SearchRepo = {
  hasLogs(): Promise<boolean>;
  /** The exact match, then prefix matches, then endings; within each, loadable logs first. */
  suggest(typed: string, limit: number): Promise<LogMatch[]>;
  loadedAmong(logNumbers: LogNumber[]): Promise<LogNumber[]>;
  /** Logs that are not loaded, in natural order. */
  listLeft(limit: number): Promise<LogMatch[]>;
  leftTotals(): Promise<Totals>;
};
