import {holdsDigits, isSameSeries, shapeOf} from './cell-shape';
import {cellText} from './cell-text';
import {labelIn, type Label} from './label-words';
import type {Line} from './lines';
import type {SheetRow} from './sheet';

/** What a row's log-number cell holds, seen beside the logs around it. */
export type Entry =
  /** Nothing. */
  | 'empty'
  /** No digit, where the others have one: `Summe`. */
  | 'words'
  /** Words with a number, unlike the others: `Jml 3 btg`, `Page 2`. */
  | 'phrase'
  /** A small whole number, which may be a log's or a count of logs. */
  | 'count'
  /** Anything else. */
  | 'code';

const COUNT = /^[1-9]\d{0,4}$/;
const HAS_WORD = /[A-Z]{3}|[^ -~]|[A-Z]{2}\.? \d|\d [A-Z]{2}|\bM3\b|[:=]/;

/** Whether its log number is of the same series as that of one of these logs. */
export const isAlike = (line: Line, logs: Line[]) => {
  if (line.logNumber === '') {
    return false;
  }
  // A total's unit may stand in this column.
  if (line.logNumber === 'M3') {
    return logs.some(({logNumber}) => /^M\d/.test(logNumber));
  }
  if (line.isNumbered) {
    const label = labelIn(line.logNumber);
    return logs.some(
      ({logNumber}) =>
        isSameSeries(logNumber, line.logNumber) && (!label || labelIn(logNumber) === label),
    );
  }
  const plain = logs.filter(({isNumbered}) => !isNumbered);
  return (
    plain.length * 2 > logs.length &&
    plain.some(({logNumber}) => logNumber.length + 3 > line.logNumber.length) &&
    !labelIn(line.logNumber)
  );
};

export const entryOf = ({logNumber, isNumbered}: Line, isLikeOthers: boolean): Entry => {
  if (logNumber === '') {
    return 'empty';
  }
  if (COUNT.test(logNumber)) {
    return 'count';
  }
  if (isLikeOthers) {
    return 'code';
  }
  if (!isNumbered) {
    return 'words';
  }
  return HAS_WORD.test(logNumber) ? 'phrase' : 'code';
};

/** How the row's other cells compare with those that each of these logs fills. */
export const compareCells = ({cells}: SheetRow, logs: Line[], columns: number[]) => {
  const kindAt = (row: SheetRow['cells'], column: number) => {
    const shape = shapeOf(row[column]);
    return holdsDigits(shape) ? 'digits' : shape;
  };
  const [model, ...others] = logs.slice(-3).map(({source}) => source.cells);
  const usual = columns.filter(column => {
    const kind = kindAt(model ?? [], column);
    return kind !== 'empty' && others.every(other => kindAt(other, column) === kind);
  });
  const missing = usual.filter(column => kindAt(cells, column) !== kindAt(model ?? [], column));
  if (usual.length === 0) {
    return 'nothing-to-compare';
  }
  return missing.length * 2 >= usual.length ? 'sparse' : 'full';
};

/** Whether it carries on the running number of the logs above. */
export const countsOn = ({cells}: SheetRow, above: Line[], columns: number[]) =>
  columns.some(column => {
    const [before = 0, last = 0] = [above.at(-2), above.at(-1)].map(log =>
      Number(cellText(log?.source.cells[column])),
    );
    const isRunning = last === 1 || (before > 0 && last === before + 1);
    return isRunning && Number(cellText(cells[column])) === last + 1;
  });

/** A word such as "Total" in another cell, in a column where the logs have none. */
export const labelBeside = ({cells}: SheetRow, logs: Line[], columns: number[]) => {
  const labelAt = (row: SheetRow['cells'], column: number): Label | undefined => {
    const cell = row[column];
    return typeof cell === 'string' && cell.length > 1 ? labelIn(cell) : undefined;
  };
  return columns
    .filter(column => labelAt(cells, column))
    .filter(column => !logs.some(({source}) => labelAt(source.cells, column)))
    .map(column => labelAt(cells, column))[0];
};
