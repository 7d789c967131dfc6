import {z} from 'zod';
import type {NewLog} from '../entities';
import {MAX_LOG_NUMBER_LENGTH, type LogNumber} from '../log-number';
import {LOST_CHARACTER} from '../text';
import {ONE_M3, type Volume} from '../volume';
import {cellText} from './cell-text';
import {wasChangedBySpreadsheet} from './log-number-cell';
import type {CompleteMapping} from './mapping';
import type {InvalidReason, RowNote, WarningReason} from './row-notes';
import {isFilled, type SheetRow} from './sheet';
import {readCentimetres, type SizeField} from './size-cell';

const MAX_VOLUME = 1_000_000 * ONE_M3;
const LARGE_VOLUME = 100 * ONE_M3;

const because = (reason: InvalidReason) => reason;

const requiredCells = z.object({
  logNumber: z
    .string()
    .min(1, because('log-missing'))
    .max(MAX_LOG_NUMBER_LENGTH, because('log-too-long'))
    .refine(text => !text.includes(LOST_CHARACTER), because('log-garbled')),
  volume: z.number(because('volume-unreadable')).max(MAX_VOLUME, because('volume-too-large')),
});

export type LogRow = NewLog & {row: number; warnings: RowNote<WarningReason>[]};

/** One row's log with what is odd about it, or the reason that the row holds none. */
export const readLog = (
  {number: row, cells}: SheetRow,
  {columns, units}: CompleteMapping,
  required: {logNumber: LogNumber; volume: Volume | undefined},
): LogRow | RowNote<InvalidReason> => {
  const textAt = (column: number | null) => (column === null ? '' : cellText(cells[column]));

  if (wasChangedBySpreadsheet(cells[columns.logNumber], required.logNumber)) {
    return {row, reason: 'log-changed', text: textAt(columns.logNumber)};
  }
  const {data, error} = requiredCells.safeParse(required);
  if (error) {
    const [issue] = error.issues;
    const reason = issue?.message as InvalidReason;
    const volumeText = textAt(columns.volume);
    if (issue?.path[0] === 'logNumber') {
      return {row, reason, text: required.logNumber || cellText(cells.find(isFilled))};
    }
    return volumeText
      ? {row, reason, text: volumeText}
      : {row, reason: 'volume-missing', text: required.logNumber};
  }

  const warnings: RowNote<WarningReason>[] = [];
  const warn = (reason: WarningReason, column: number | null) =>
    warnings.push({row, reason, text: textAt(column)});
  const size = (field: SizeField) => {
    const cell = cells[columns[field] ?? -1];
    const centimetres = cell === undefined ? null : readCentimetres(cell, field, units[field]);
    if (centimetres === null && isFilled(cell)) {
      warn(`${field}-unreadable`, columns[field]);
    }
    return centimetres;
  };

  const {logNumber} = required;
  const {volume} = data;
  const species = textAt(columns.species) || null;
  if (volume === 0 || volume > LARGE_VOLUME) {
    warn(volume === 0 ? 'volume-zero' : 'volume-large', columns.volume);
  }
  if (species?.includes(LOST_CHARACTER)) {
    warn('species-garbled', columns.species);
  }
  const lengthCm = size('length');
  const diameterCm = size('diameter');
  return {row, logNumber, volume, species, lengthCm, diameterCm, warnings};
};
