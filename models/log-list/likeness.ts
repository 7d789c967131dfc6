import {memoize} from '../memoize';
import {commonest} from '../ranking';
import {filledTexts, hasDigit, isNumber, shapeOf} from './cell-shape';
import {SAMPLE} from './choose-columns';
import {labelIn} from './label-words';
import {cellsOf, type Row} from './row';
import type {Cell} from './sheet';
import type {Table} from './tables';
import {readTotalVolume} from './volume-cell';

const DIGITS = /\d+/g;
const COUNT = /^\(?([1-9]\d{0,4})\)?$/;
const UNIT = /(?:^|[ (/])M3\b/;
const WORD = /(?:^| )[A-Z]{4,}|(?<=\d )[A-Z]{3}|[^ -~]|[:=]/g;

/** A `phrase` has words and a number (`Jml 3 btg`, `Grade 1`), and a `code` is any other number. */
export const lookOf = (text: string) => {
  if (!hasDigit(text.replace(UNIT, ''))) {
    return text ? 'words' : 'empty';
  }
  return text.match(WORD) ? 'phrase' : 'code';
};

/** `K-99` and `MRT-100` are of one series. `PAGE-1` is not, since a word has to be the same. */
export const seriesOf = (text: string) => {
  const pattern = text.toUpperCase().replace(DIGITS, '9');
  return labelIn(pattern)
    ? pattern
    : pattern
        .replace(WORD, word => word.toLowerCase())
        .replace(/[A-Z]+/g, 'A')
        .replace(/ /g, '');
};

/** Equal for log numbers that differ only in their digits. A long tag is known by its start. */
export const patternOf = ({logNumber}: Row) =>
  logNumber.length > 12 && !logNumber.includes(' ')
    ? logNumber.slice(0, 2)
    : logNumber.replace(DIGITS, '#');

const kindOf = (cell: Cell | undefined) => (isNumber(cell) ? 'number' : shapeOf(cell));

/** The columns besides the number and the volume that most of these logs fill, and with what. */
const usualCells = (logs: Row[], {columns, left, right}: Table) =>
  [...(logs[0]?.source.cells.keys() ?? [])]
    .slice(left, right)
    .filter(column => ![columns.logNumber, columns.logPart, columns.volume].includes(column))
    .flatMap(column => {
      const kinds = logs.map(({source}) => kindOf(source.cells[column]));
      const kind = commonest(kinds, String);
      const share = kinds.filter(other => other === kind).length / kinds.length;
      return kind !== 'empty' && share > 0.7 ? [{column, kind}] : [];
    });

/** Tells how a row stands out from the logs. `series` are theirs, from the commonest one on. */
export const createLikeness = (rows: Row[], rowsByTable: Map<Table, Row[]>) => {
  const sample = rows.slice(0, SAMPLE).filter(row => row.logNumber && row.volume !== undefined);
  const numbers = sample.map(row => row.logNumber as string);
  const numbered = numbers.filter(hasDigit);
  const hasDigits = numbered.length * 5 >= numbers.filter(text => !labelIn(text)).length;
  // Codes count double, or the subtotals of short sections could pass for the logs.
  const model =
    commonest([...numbered.filter(text => lookOf(text) === 'code'), ...numbered], seriesOf) ?? '';
  const series = new Set([seriesOf(model)]);

  const usualIn = memoize((table: Table) => {
    const valid =
      rowsByTable
        .get(table)
        ?.slice(0, 30)
        .filter(row => row.isValid) ?? [];
    const alike = valid.filter(row => series.has(seriesOf(row.logNumber)));
    return usualCells(alike.length > 0 ? alike : valid, table);
  });

  const traitsOf = (row: Row, logsAbove = 0) => {
    const {logNumber, source, table} = row;
    const usual = usualIn(table);
    const missing = usual.filter(({column, kind}) => kindOf(source.cells[column]) !== kind);
    const isSparse = missing.length > 0 && missing.length * 2 >= usual.length;
    const isCode = hasDigits
      ? logNumber === 'M3' && model[0] === 'M'
      : /^\S{1,6}$/.test(logNumber) && !labelIn(logNumber);
    const look = isCode ? 'code' : lookOf(logNumber);
    const hasNumber = look === 'code' || look === 'phrase';
    const bare = Number(COUNT.exec(logNumber)?.[1]);
    const count = bare <= logsAbove * 2 ? bare : 0;
    const isShort = count > 0 && logNumber.length < model.length - 1;
    const isAlike = isCode || (hasNumber && !isShort && series.has(seriesOf(logNumber)));
    return {
      look,
      hasNumber,
      isAlike,
      /** Its number, if that is small enough to be a count of the logs above. */
      count,
      volume:
        row.volume ?? (isAlike ? undefined : readTotalVolume(source.cells[table.columns.volume])),
      /** It leaves out half of the usual cells, or fills most. With two columns, it does neither. */
      isSparse,
      isFull: usual.length > 0 && !isSparse,
      firstText: filledTexts(cellsOf(row)).find(text => !isNumber(text)) ?? '',
    };
  };
  return {traitsOf, series, model};
};

export type Likeness = ReturnType<typeof createLikeness>;
export type Traits = ReturnType<Likeness['traitsOf']>;
