import type {LogMatch, Totals} from '../entities';
import type {LogNumber} from '../log-number';

export type SearchRepo = {
  hasLogs(): Promise<boolean>;
  /** The exact match, then prefix matches, then endings; within each, loadable logs first. */
  suggest(typed: string, limit: number): Promise<LogMatch[]>;
  /** When the entry of each of these logs that is loaded was last written, in milliseconds. */
  loadedAt(logNumbers: LogNumber[]): Promise<Map<LogNumber, number>>;
  /** Logs that are not loaded, in natural order. */
  listLeft(limit: number): Promise<LogMatch[]>;
  leftTotals(): Promise<Totals>;
};
