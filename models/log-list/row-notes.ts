import type {NewLog} from '../entities';
import type {Volume} from '../volume';

export type InvalidReason =
  | 'extra-cells'
  | 'log-missing'
  | 'log-too-long'
  | 'log-garbled'
  | 'log-changed'
  | 'uncalculated'
  | 'volume-missing'
  | 'volume-unreadable'
  | 'volume-too-large';

export type NotLogReason =
  'total-row' | 'summary-row' | 'heading-row' | 'column-numbers' | 'text-row';

export type WarningReason =
  | 'volume-zero'
  | 'volume-large'
  | 'log-without-digit'
  | 'log-unlike-others'
  | 'species-garbled'
  | 'length-unreadable'
  | 'diameter-unreadable'
  | 'may-hide-rows';

export type RowNote<Reason> = {
  /** As a spreadsheet shows it. */
  row: number;
  /** Empty if the row has none. */
  logNumber: string;
  reason: Reason;
  /** The cell at fault, or the whole row. */
  text: string;
};

export type LogRow = NewLog & {row: number; warnings: readonly RowNote<WarningReason>[]};

/** A row that was taken for no log. That is a guess, and no error. */
export type NotLog = RowNote<NotLogReason> & {
  /** What importing it anyway would add. Null if it would be invalid. */
  log: LogRow | null;
};

export type SkippedRow = {row: number; logNumber: string; volume: Volume; keptVolume: Volume};

/** A log number that is valid earlier in the file, in `keptRow`. */
export type Repeat = SkippedRow & {keptRow: number};
