import {filledTexts, shapeOf} from './cell-shape';
import {cellText} from './cell-text';
import {labelIn} from './label-words';
import {seriesOf, type Likeness} from './likeness';
import {createLogReader, LARGE_VOLUME} from './read-log';
import type {Row} from './row';
import type {SheetRow} from './sheet';
import type {Table} from './tables';

const NO_COLUMNS = {logPart: null, species: null, length: null, diameter: null};

const startsWithLabel = ({cells}: SheetRow) =>
  filledTexts(cells).some((text, at) => at < 2 && (text.includes(':') || labelIn(text)));

/** Finds what looks like a log in cells that no table reads: a number like theirs, and a volume. */
export const createStrayFinder = (first: Table, {model, series, traitsOf}: Likeness) => {
  const {logNumber: ownColumn, volume: ownVolume} = first.columns;
  const readInPlace = createLogReader(first, null);
  const isLikeModel = (text: string) =>
    Math.abs(text.length - model.length) <= 1 && series.has(seriesOf(text));

  const looksLikeLog = (row: Row) => {
    const {look, isAlike, isSparse, isFull} = traitsOf(row);
    const hasDecimals = shapeOf(row.source.cells[ownVolume]) === 'decimal';
    return !isSparse && (isAlike || (look === 'code' && (isFull || hasDecimals)));
  };

  const readElsewhere = (source: SheetRow) => {
    const {cells} = source;
    const decimals = [...cells.keys()].filter(column => shapeOf(cells[column]) === 'decimal');
    const logNumber =
      decimals.length > 0 ? cells.findIndex(cell => !!cell && isLikeModel(cellText(cell))) : -1;
    const beside = logNumber + ownVolume - ownColumn;
    const volume = decimals.includes(beside) ? beside : (decimals.at(-1) ?? -1);
    const table = {...first, left: 0, right: Infinity, columns: {...NO_COLUMNS, logNumber, volume}};
    return logNumber < 0 || volume === logNumber
      ? undefined
      : createLogReader(table, null)(source, 0);
  };

  return (source: SheetRow, index: number): Row | undefined => {
    const inPlace = source.cells[ownVolume] ? readInPlace(source, index) : undefined;
    const row = inPlace?.isValid && looksLikeLog(inPlace) ? inPlace : readElsewhere(source);
    return row?.isValid && (row.volume ?? 0) <= LARGE_VOLUME && !startsWithLabel(source)
      ? {...row, index, status: 'not-log', reason: 'outside'}
      : undefined;
  };
};
