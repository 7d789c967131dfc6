import {z} from 'zod';
import {MAX_LOG_NUMBER_LENGTH, type LogNumber} from '../log-number';
import {memoize} from '../memoize';
import {LOST_CHARACTER} from '../text';
import {ONE_M3, type Volume} from '../volume';
import {cellText, storedNumber} from './cell-text';
import type {Columns} from './choose-columns';
import {readLogNumber, wasChangedBySpreadsheet} from './log-number-cell';
import type {InvalidReason, Row, Warning} from './row';
import {isFilled, UNCALCULATED, type Cell, type SheetRow} from './sheet';
import {createShiftCheck} from './shifted-cells';
import {readCentimetres} from './size-cell';
import type {Table} from './tables';
import {readVolume} from './volume-cell';

type Cells = SheetRow['cells'];

const MAX_VOLUME = 1_000_000 * ONE_M3;
export const LARGE_VOLUME = 100 * ONE_M3;

// Compiled, it takes a fifteenth of the time.
const requiredCells = z.compile(
  z.object({
    logNumber: z.string().min(1, 'log-missing').max(MAX_LOG_NUMBER_LENGTH, 'log-too-long'),
    volume: z.number('volume-unreadable').max(MAX_VOLUME, 'volume-too-large'),
  }),
);

const DITTO = /^[- ]*(?:["“”„〃″]+|''|,,|do|ditto|idem|s\.?d\.?a)[-. ]*$/i;
const NOTHING = /^[-–—]*$/;
const NO_WARNINGS: Row['warnings'] = [];

export const warn = (row: Row, warning: Warning) => (row.warnings = [...row.warnings, warning]);

/** Reads a species or a size. It is null where there is none, and undefined if it is unreadable. */
const optionalReader = <Value>(column: number | null, read: (cell: Cell) => Value | null) => {
  // A list has few species, lengths and diameters.
  const valueOf = memoize((cell: Cell = '') => {
    if (cell === UNCALCULATED || NOTHING.test(cellText(cell))) {
      return null;
    }
    return DITTO.test(cellText(cell)) ? DITTO : (read(cell) ?? undefined);
  });
  let above: Value | null | undefined;
  return (cells: Cells) => {
    const cell = column === null ? '' : cells[column];
    // Each formatted number is an object of its own, so it is remembered by its value.
    const value = valueOf(typeof cell === 'object' ? (storedNumber(cell) ?? cell) : cell);
    return (above = value === DITTO ? above : (value as typeof above));
  };
};

/** Where only the second of two columns is filled, the first repeats the one above. */
export const logNumberReader = ({logNumber, logPart}: Columns) => {
  let above = '';
  return (cells: Cells) => {
    const first = readLogNumber(cells[logNumber ?? -1]);
    if (logPart === null) {
      return first;
    }
    const second = readLogNumber(cells[logPart]).replace(NOTHING, '');
    const head = second && (first === '' || DITTO.test(first)) ? above : first;
    // A band or a total between two sections of a tree is not its number.
    above = second || /^\d/.test(head) ? head : above;
    return `${head} ${second}`.trim() as LogNumber;
  };
};

/** Reads a table's rows, in order, as logs. It makes no guess at what else a row may be. */
export const createLogReader = (table: Table, separator: string | null) => {
  const {columns, units} = table;
  const isShifted = separator === null ? undefined : createShiftCheck(table, separator);
  const readNumber = logNumberReader(columns);
  const readSpecies = optionalReader(columns.species, cell =>
    cellText(cell).includes(LOST_CHARACTER) ? null : cellText(cell),
  );
  const readLength = optionalReader(columns.length, cell =>
    readCentimetres(cell, 'length', units.length),
  );
  const readDiameter = optionalReader(columns.diameter, cell =>
    readCentimetres(cell, 'diameter', units.diameter),
  );

  const faultOf = (source: SheetRow, logNumber: string, volume: Volume | undefined) => {
    const logCell = source.cells[columns.logNumber];
    const partCell = columns.logPart === null ? undefined : source.cells[columns.logPart];
    const volumeCell = source.cells[columns.volume];
    if (isShifted?.(source)) {
      return 'extra-cells';
    }
    if (logCell === UNCALCULATED || volumeCell === UNCALCULATED) {
      return 'uncalculated';
    }
    if (
      wasChangedBySpreadsheet(logCell, logNumber) ||
      (partCell && wasChangedBySpreadsheet(partCell, readLogNumber(partCell)))
    ) {
      return 'log-changed';
    }
    if (logNumber.includes(LOST_CHARACTER)) {
      return 'log-garbled';
    }
    const fault = requiredCells.safeParse({logNumber, volume}).error?.issues[0]?.message;
    return fault === 'volume-unreadable' && !isFilled(volumeCell)
      ? 'volume-missing'
      : (fault as InvalidReason | undefined);
  };

  return (source: SheetRow, index: number) => {
    const {cells} = source;
    const logNumber = readNumber(cells);
    const volume = readVolume(cells[columns.volume]);
    const reason = faultOf(source, logNumber, volume);
    const species = readSpecies(cells);
    const lengthCm = readLength(cells);
    const diameterCm = readDiameter(cells);
    const row: Row = {
      index,
      source,
      table,
      logNumber,
      volume: reason === 'extra-cells' ? undefined : volume,
      species: species ?? null,
      lengthCm: lengthCm ?? null,
      diameterCm: diameterCm ?? null,
      isValid: !reason,
      status: reason ? 'invalid' : 'added',
      reason,
      warnings: NO_WARNINGS,
    };
    if (source.struck?.some(at => at === columns.logNumber || at === columns.logPart)) {
      Object.assign(row, {status: 'left-out', reason: 'struck-out'});
    }
    if (source.mayHideRows) {
      warn(row, 'may-hide-rows');
    }
    if (volume === 0 || (volume ?? 0) > LARGE_VOLUME) {
      warn(row, volume === 0 ? 'volume-zero' : 'volume-large');
    }
    if (species === undefined) {
      warn(row, 'species-garbled');
    }
    if (lengthCm === undefined) {
      warn(row, 'length-unreadable');
    }
    if (diameterCm === undefined) {
      warn(row, 'diameter-unreadable');
    }
    return row;
  };
};
