import type {FileParser} from '../../models/app-services';
import type {NewLog} from '../../models/entities';
import {FileError} from '../../models/file-error';
import {createPlanner} from '../../models/import-planner';
import {columnIndex, columnLetter} from '../../models/log-list/cell-text';
import {hasValidRows, toBatch} from '../../models/log-list/import-plan';
import {assignColumn, secondBlockStart, suggestMapping} from '../../models/log-list/mapping';
import {mergeByRow} from '../../models/log-list/row-order';
import {findExportColumns} from '../../models/own-export/check-export';
import {formatLogVolume, formatVolume} from '../../models/volume';
import type {Connection} from '../../services/database/connection';
import {openRepositories} from '../../services/database';

type ColumnLetters = {logNumber?: string; volume?: string};

const rowNumbers = (notes: {row: number}[]) => [...new Set(notes.map(({row}) => row))];

const importAndReadBack = async (
  file: string,
  letters: ColumnLetters,
  parser: FileParser,
  connection: Connection,
) => {
  const list = await parser.parse(file);
  let mapping = suggestMapping(list);
  for (const field of ['logNumber', 'volume'] as const) {
    const letter = letters[field];
    mapping = letter ? assignColumn(list, mapping, field, columnIndex(letter)) : mapping;
  }
  const isByHand = !!(letters.logNumber ?? letters.volume);
  const makePlan = createPlanner(list, mapping, isByHand ? undefined : findExportColumns(list));
  if (!makePlan) {
    return {error: list.rows.length > 0 ? 'columns-not-found' : 'no-logs'};
  }
  const {logs} = await openRepositories(async () => connection);
  const plan = await makePlan('add', logs);
  const {notLogs, ownTotal} = plan.checked;
  const leftOut = mergeByRow(plan.invalid, notLogs);
  if (!hasValidRows(plan)) {
    return {error: 'no-logs', invalid: leftOut};
  }
  await logs.importLogs(toBatch(plan, file));

  const stored = (await connection.execute(
    `SELECT logNumber, volumeTenThousandths AS volume, species, lengthCm, diameterCm
     FROM MasterLog ORDER BY id`,
    [],
  )) as NewLog[];
  return {
    sheet: list.sheetName,
    otherSheets: list.otherSheets,
    onlyFirstBlockRead: secondBlockStart(list) !== undefined,
    mapping: Object.fromEntries(
      Object.entries(mapping.columns).map(([field, at]) => [
        field,
        at === null ? null : columnLetter(at),
      ]),
    ),
    totalM3: formatVolume(stored.reduce((sum, {volume}) => sum + volume, 0)),
    ownTotal: ownTotal && {
      row: ownTotal.row,
      totalM3: formatVolume(ownTotal.volume),
      differenceM3:
        (ownTotal.difference < 0 ? '-' : '') + formatVolume(Math.abs(ownTotal.difference)),
    },
    skippedRows: rowNumbers(plan.skipped),
    invalidRows: rowNumbers(leftOut),
    notLogRows: rowNumbers(notLogs),
    warningRows: rowNumbers(plan.warnings),
    invalid: leftOut,
    warnings: plan.warnings,
    logs: stored.map(({logNumber, volume, ...rest}) => ({
      logNumber,
      volumeM3: formatLogVolume(volume),
      ...rest,
    })),
  };
};

/** Imports a list into an empty database, and reports what is then stored or why it was refused. */
export const inspectList = async (...args: Parameters<typeof importAndReadBack>) => {
  try {
    return await importAndReadBack(...args);
  } catch (error) {
    if (error instanceof FileError) {
      const {code, ...details} = error.fault;
      return {error: code, ...details};
    }
    throw error;
  }
};
