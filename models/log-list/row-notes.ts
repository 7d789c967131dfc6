import type {Volume} from '../volume';

export type InvalidReason =
  | 'total-row'
  | 'column-numbers'
  | 'extra-cells'
  | 'log-missing'
  | 'log-too-long'
  | 'log-garbled'
  | 'log-changed'
  | 'volume-missing'
  | 'volume-unreadable'
  | 'volume-too-large';

export type WarningReason =
  | 'volume-zero'
  | 'volume-large'
  | 'log-without-digit'
  | 'species-garbled'
  | 'length-unreadable'
  | 'diameter-unreadable'
  | 'may-hide-rows';

/** `row` is the number that a spreadsheet shows, and `text` the cell at fault. */
export type RowNote<Reason> = {row: number; reason: Reason; text: string};

export type SkippedRow = {row: number; logNumber: string; volume: Volume; keptVolume: Volume};
