import type {NewLog} from '../entities';
import type {Volume} from '../volume';
import {filledTexts} from './cell-shape';
import type {SheetRow} from './sheet';
import type {Table} from './tables';

export type Status = 'added' | 'skipped' | 'invalid' | 'not-log' | 'left-out';

export type InvalidReason =
  | 'extra-cells'
  | 'uncalculated'
  | `log-${'missing' | 'too-long' | 'garbled' | 'changed'}`
  | `volume-${'missing' | 'unreadable' | 'too-large'}`
  | `date-${'missing' | 'unreadable' | 'ambiguous'}`
  | `name-${'missing' | 'too-long' | 'garbled' | 'changed'}`;

/** An `outside` row looks like a log, but stands in no table. */
export type NotLogReason =
  `${'total' | 'carried' | 'summary' | 'heading' | 'text'}-row` | 'column-numbers' | 'outside';

export type Warning =
  | `volume-${'zero' | 'large'}`
  | `log-${'zero' | 'without-digit' | 'like-date' | 'unlike-others' | 'like-total'}`
  | 'may-hide-rows'
  | 'species-garbled'
  | `${'length' | 'diameter'}-unreadable`;

/** One row of one table. Whatever the clerk is told about a file is a filter over these. */
export type Row = Omit<NewLog, 'volume'> & {
  /** Its place among the file's rows. Tables side by side share their row numbers. */
  index: number;
  source: SheetRow;
  table: Table;
  /** Undefined if it cannot be read. */
  volume: Volume | undefined;
  /** Its cells make a log, whatever the row is taken for. Only then can it be imported. */
  isValid: boolean;
  status: Status;
  /** Why the app itself would not import it. It stays when the clerk overrides that. */
  reason: InvalidReason | NotLogReason | 'struck-out' | undefined;
  warnings: readonly Warning[];
  /** The earlier row with the same log number. */
  repeats?: Row;
};

/** One of the logs that the file gives, whether or not it is stored already. */
export const isLog = <Any extends Row>(row: Any): row is Any & NewLog =>
  row.status === 'added' || (row.status === 'skipped' && !row.repeats);

export const cellsOf = ({source, table}: Row) => source.cells.slice(table.left, table.right);

/** The merged cell that reaches over the volume's column from its left. */
export const mergeOverVolume = ({source, table: {columns}}: Row) =>
  source.merges?.find(({left, right}) => left < columns.volume && right >= columns.volume);

export const rowText = (row: Row) => filledTexts(cellsOf(row)).join(' | ');
