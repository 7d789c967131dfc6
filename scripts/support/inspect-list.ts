import type {FileParser} from '../../models/app-services';
import type {NewLog} from '../../models/entities';
import {FileError} from '../../models/file-error';
import {toImport} from '../../models/import/batches';
import {withStatus} from '../../models/import/plan';
import {createPlanner} from '../../models/import/planner';
import {columnIndex, columnLetter} from '../../models/log-list/cell-text';
import {assignColumn, suggestMapping} from '../../models/log-list/mapping';
import {isLog, rowText, type Row} from '../../models/log-list/row';
import {totalsOf} from '../../models/totals';
import {formatLogVolume, formatVolume} from '../../models/volume';
import type {Connection} from '../../services/database/connection';
import {openRepositories} from '../../services/database';

type ColumnLetters = {logNumber?: string; volume?: string};

const rowNumbers = (rows: Row[]) =>
  [...new Set(rows.map(({source}) => source.number))].sort((a, b) => a - b);

const importAndReadBack = async (
  file: string,
  letters: ColumnLetters,
  parser: FileParser,
  connection: Connection,
) => {
  const list = await parser.parse(file);
  let mapping = suggestMapping(list);
  const [first, logPart] = letters.logNumber?.split('+') ?? [];
  for (const field of ['logNumber', 'logPart', 'volume'] as const) {
    const letter = {...letters, logNumber: first, logPart}[field];
    mapping = letter ? assignColumn(list, mapping, field, columnIndex(letter)) : mapping;
  }
  const isLogsOnly = !!(letters.logNumber ?? letters.volume);
  const {logs} = await openRepositories(async () => connection);
  const {plan} = await createPlanner(list).plan(logs, {mode: 'add', mapping, isLogsOnly});
  if (!plan) {
    return {error: list.rows.length > 0 ? 'columns-not-found' : 'no-logs'};
  }
  const {result, total, doubts} = plan.verdict;
  const leftOut = plan.rows.filter(row => !isLog(row) && !row.repeats);
  const invalid = leftOut.map(row => ({
    row: row.source.number,
    logNumber: row.logNumber,
    reason: row.reason,
    text: rowText(row),
  }));
  const warned = plan.rows.filter(row =>
    isLog(row) ? row.warnings.length > 0 : row.warnings.includes('may-hide-rows'),
  );
  if (!plan.rows.some(isLog)) {
    return {error: 'no-logs', invalid};
  }
  await logs.importLogs(toImport(plan, {fileName: file}));

  const stored = (await connection.execute(
    `SELECT logNumber, volumeTenThousandths AS volume, species, lengthCm, diameterCm
     FROM MasterLog ORDER BY id`,
    [],
  )) as NewLog[];
  const sum = totalsOf(stored).volume;
  return {
    sheet: list.sheet.name,
    otherSheets: list.sheet.otherSheets,
    verdict: result,
    doubts: doubts.map(({cause, rows}) => ({
      cause,
      rows: rowNumbers(rows),
      totalM3: formatVolume(totalsOf(rows).volume),
    })),
    mapping: Object.fromEntries(
      Object.entries(mapping.columns).map(([field, at]) => [
        field,
        at === null ? null : columnLetter(at),
      ]),
    ),
    totalM3: formatVolume(sum),
    ownTotal: total
      ? {
          row: total.row,
          totalM3: formatVolume(total.volume),
          differenceM3:
            (sum < total.volume && !total.matches ? '-' : '') +
            formatVolume(total.matches ? 0 : Math.abs(sum - total.volume)),
        }
      : null,
    skippedRows: rowNumbers(withStatus(plan, 'skipped')),
    invalidRows: rowNumbers(leftOut),
    notLogRows: rowNumbers(withStatus(plan, 'not-log')),
    warningRows: rowNumbers(warned),
    invalid,
    warnings: warned.flatMap(row =>
      row.warnings.map(reason => ({row: row.source.number, logNumber: row.logNumber, reason})),
    ),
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
