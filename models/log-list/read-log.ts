import {z} from 'zod';
import {MAX_LOG_NUMBER_LENGTH} from '../log-number';
import {LOST_CHARACTER} from '../text';
import {ONE_M3} from '../volume';
import {cellText} from './cell-text';
import {readLogNumber, wasChangedBySpreadsheet} from './log-number-cell';
import type {CompleteMapping} from './mapping';
import type {InvalidReason, LogRow, RowNote, WarningReason} from './row-notes';
import {isFilled, type SheetRow} from './sheet';
import {readCentimetres, type SizeField} from './size-cell';
import {readVolume} from './volume-cell';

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

export type {LogRow};

/** One row's log with what is odd about it, or the reason that the row holds none. */
export const readLog = (
  {number: row, cells}: SheetRow,
  {columns, units}: CompleteMapping,
): LogRow | RowNote<InvalidReason> => {
  const logNumber = readLogNumber(cells[columns.logNumber]);
  const required = {logNumber, volume: readVolume(cells[columns.volume])};
  const textAt = (column: number | null) => (column === null ? '' : cellText(cells[column]));

  if (wasChangedBySpreadsheet(cells[columns.logNumber], required.logNumber)) {
    return {row, logNumber, reason: 'log-changed', text: textAt(columns.logNumber)};
  }
  const {data, error} = requiredCells.safeParse(required);
  if (error) {
    const [issue] = error.issues;
    const reason = issue?.message as InvalidReason;
    const volumeText = textAt(columns.volume);
    if (issue?.path[0] === 'logNumber') {
      return {row, logNumber, reason, text: required.logNumber || cellText(cells.find(isFilled))};
    }
    return volumeText
      ? {row, logNumber, reason, text: volumeText}
      : {row, logNumber, reason: 'volume-missing', text: required.logNumber};
  }

  const warnings: RowNote<WarningReason>[] = [];
  const warn = (reason: WarningReason, column: number | null) =>
    warnings.push({row, logNumber, reason, text: textAt(column)});
  const size = (field: SizeField) => {
    const cell = cells[columns[field] ?? -1];
    const centimetres = cell === undefined ? null : readCentimetres(cell, field, units[field]);
    if (centimetres === null && isFilled(cell)) {
      warn(`${field}-unreadable`, columns[field]);
    }
    return centimetres;
  };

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
