import type {LogMatch, Totals} from '../entities';

export type SearchRepo = {
  hasLogs(): Promise<boolean>;
  /** The exact match, then prefix matches, then endings; within each, loadable logs first. */
  suggest(typed: string, limit: number): Promise<{matches: LogMatch[]; hasMore: boolean}>;
  /** Logs that are not loaded or, for a search, all that have the text anywhere in their number. */
  listLeft(limit: number, search?: string): Promise<LogMatch[]>;
  leftTotals(): Promise<Totals>;
};
