import {t} from 'i18next';
import {cellText, columnLetter} from '../../models/log-list/cell-text';
import type {LogList} from '../../models/log-list/log-list';
import {readLogNumber} from '../../models/log-list/log-number-cell';
import type {Mapping} from '../../models/log-list/mapping';
import {isFilled, type SheetRow} from '../../models/log-list/sheet';
import {shorten} from '../../models/text';

export const PREVIEW_ROWS = 20;
const SAMPLES = 3;
const LONGEST_CELL = 28;
const ENDING = 16;

/** Keeps the ending, by which people tell long numbers apart. */
export const shortenMiddle = (text: string) =>
  text.length > LONGEST_CELL
    ? `${text.slice(0, LONGEST_CELL - ENDING - 1)}…${text.slice(-ENDING)}`
    : text;

export const rowSample = ({cells}: SheetRow) =>
  shorten(cells.filter(isFilled).map(cellText).join('  ·  '));

export const columnName = ({headers}: LogList, column: number) => {
  const letter = columnLetter(column);
  return headers[column] ? `${letter} · ${shorten(headers[column])}` : t('import.column', {letter});
};

/** A log number shows as it will be stored, with the zeros that its format gives it. */
export const shownCell = ({cells}: SheetRow, column: number, {columns}: Mapping) =>
  shortenMiddle(
    column === columns.logNumber ? readLogNumber(cells[column]) : cellText(cells[column]),
  );

export const sampleValues = ({rows}: LogList, column: number, mapping: Mapping) =>
  rows
    .slice(0, PREVIEW_ROWS)
    .map(row => shownCell(row, column, mapping))
    .filter(Boolean)
    .slice(0, SAMPLES)
    .join('  ·  ');
