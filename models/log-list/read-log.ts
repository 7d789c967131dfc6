import {z} from 'zod';
import {MAX_LOG_NUMBER_LENGTH, type LogNumber} from '../log-number';
import {memoize} from '../memoize';
import {LOST_CHARACTER} from '../text';
import {ONE_M3} from '../volume';
import {rowText} from './cell-shape';
import {cellText, storedNumber} from './cell-text';
import type {LogList} from './log-list';
import {readLogNumber, wasChangedBySpreadsheet} from './log-number-cell';
import type {CompleteMapping} from './mapping';
import type {InvalidReason, LogRow, RowNote, WarningReason} from './row-notes';
import {isFilled, UNCALCULATED, type Cell, type SheetRow} from './sheet';
import {createShiftCheck} from './shifted-cells';
import {readCentimetres, type SizeField} from './size-cell';
import {readVolume} from './volume-cell';

const MAX_VOLUME = 1_000_000 * ONE_M3;
export const LARGE_VOLUME = 100 * ONE_M3;

// Compiled, it takes a fifteenth of the time.
const requiredCells = z.compile(
  z.object({
    logNumber: z.string().min(1).max(MAX_LOG_NUMBER_LENGTH),
    volume: z.number().max(MAX_VOLUME),
  }),
);

const NO_WARNINGS: LogRow['warnings'] = [];

export const withWarning = (log: LogRow, reason: WarningReason, text: string): LogRow => ({
  ...log,
  warnings: [...log.warnings, {row: log.row, logNumber: log.logNumber, reason, text}],
});

export type Reading = LogRow | RowNote<InvalidReason>;

/** Reads a row as a log, or says why it is invalid. It makes no guess at what else the row may be. */
export const createLogReader = (list: LogList, mapping: CompleteMapping) => {
  const {columns, units} = mapping;
  const isShifted = createShiftCheck(list, mapping);
  // A list has few species, lengths and diameters.
  const readSpecies = memoize((cell: Cell | undefined) => {
    const name = cellText(cell);
    return name && !name.includes(LOST_CHARACTER) && name !== UNCALCULATED ? name : null;
  });
  const sizeReader = (field: SizeField) => {
    const read = memoize((cell: Cell | undefined) => readCentimetres(cell, field, units[field]));
    // Each formatted number is an object of its own, so it is remembered by its value.
    return (cell: Cell | undefined) => read(typeof cell === 'object' ? storedNumber(cell) : cell);
  };
  const readLength = sizeReader('length');
  const readDiameter = sizeReader('diameter');

  const invalid = (
    source: SheetRow,
    logNumber: LogNumber,
    reason: InvalidReason,
    column?: number,
  ) => ({
    row: source.number,
    logNumber: logNumber === UNCALCULATED ? '' : logNumber,
    reason,
    text: (column !== undefined && cellText(source.cells[column])) || rowText(source),
  });

  const explain = (source: SheetRow, logNumber: LogNumber, [issue]: z.core.$ZodIssue[]) => {
    const isTooBig = issue?.code === 'too_big';
    if (issue?.path[0] === 'logNumber') {
      return invalid(
        source,
        logNumber,
        isTooBig ? 'log-too-long' : 'log-missing',
        columns.logNumber,
      );
    }
    const unread = isFilled(source.cells[columns.volume]) ? 'volume-unreadable' : 'volume-missing';
    return invalid(source, logNumber, isTooBig ? 'volume-too-large' : unread, columns.volume);
  };

  const warnIfUnread = (log: LogRow, cell: Cell | undefined, reason: WarningReason) =>
    isFilled(cell) ? withWarning(log, reason, cellText(cell)) : log;

  return (source: SheetRow): Reading => {
    const {cells} = source;
    const logCell = cells[columns.logNumber];
    const volumeCell = cells[columns.volume];
    const logNumber = readLogNumber(logCell);
    if (isShifted(source)) {
      return invalid(source, logNumber, 'extra-cells');
    }
    if (logCell === UNCALCULATED || volumeCell === UNCALCULATED) {
      return {...invalid(source, logNumber, 'uncalculated'), text: ''};
    }
    if (wasChangedBySpreadsheet(logCell, logNumber)) {
      return invalid(source, logNumber, 'log-changed', columns.logNumber);
    }
    if (logNumber.includes(LOST_CHARACTER)) {
      return invalid(source, logNumber, 'log-garbled', columns.logNumber);
    }
    const {data, error} = requiredCells.safeParse({logNumber, volume: readVolume(volumeCell)});
    if (error) {
      return explain(source, logNumber, error.issues);
    }

    const {volume} = data;
    const speciesCell = columns.species === null ? undefined : cells[columns.species];
    const lengthCell = columns.length === null ? undefined : cells[columns.length];
    const diameterCell = columns.diameter === null ? undefined : cells[columns.diameter];
    let log: LogRow = {
      row: source.number,
      logNumber,
      volume,
      species: readSpecies(speciesCell),
      lengthCm: readLength(lengthCell),
      diameterCm: readDiameter(diameterCell),
      warnings: NO_WARNINGS,
    };
    if (volume === 0 || volume > LARGE_VOLUME) {
      log = withWarning(log, volume === 0 ? 'volume-zero' : 'volume-large', cellText(volumeCell));
    }
    if (log.species === null && speciesCell !== UNCALCULATED) {
      log = warnIfUnread(log, speciesCell, 'species-garbled');
    }
    if (log.lengthCm === null) {
      log = warnIfUnread(log, lengthCell, 'length-unreadable');
    }
    return log.diameterCm === null ? warnIfUnread(log, diameterCell, 'diameter-unreadable') : log;
  };
};
