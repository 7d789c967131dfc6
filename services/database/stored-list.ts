import type {Totals} from '../../models/entities';
import {groupBy} from '../../models/group-by';
import type {LogNumber} from '../../models/log-number';
import type {StoredList, StoredLog, Tally} from '../../models/repositories';
import type {Sql} from './connection';
import {readRecap} from './recap';
import {onlyRow, selectJson} from './rows';
import {COUNT_AND_SUM} from './totals';

export const readTally = async (sql: Sql): Promise<Tally> => ({
  logs: onlyRow(await sql<Totals>(`SELECT ${COUNT_AND_SUM} FROM MasterLog m`)),
  units: (await readRecap(sql, 'unit', {})).groups.map(({party, ...totals}) => ({
    name: party.name,
    ...totals,
  })),
});

// In one pass over the table, which is several times faster than a look-up for each log.
const LOGS = `
  SELECT json_group_array(
    json_object('logNumber', logNumber, 'volume', volumeTenThousandths, 'species', species,
      'batch', (SELECT rowid FROM ImportBatch WHERE id = importBatchId))
  ) AS json FROM MasterLog`;

const LISTS = `
  SELECT rowid AS batch, headings, (
    SELECT json_group_array(logNumber) FROM LogRecord WHERE importBatchId = b.id AND action = 'listed'
  ) AS listed
  FROM ImportBatch b WHERE NOT (isExport OR isTakenBack) ORDER BY rowid`;

export const readStoredList = async (sql: Sql): Promise<StoredList> => {
  const all = await selectJson<StoredLog & {batch: number}>(sql, LOGS);
  const logs = new Map<LogNumber, (typeof all)[number]>();
  all.forEach(log => logs.set(log.logNumber, log));
  const added = groupBy(all, ({batch}) => batch);
  const files = await sql<{batch: number; headings: string; listed: string}>(LISTS);
  const lists = files.map(({batch, listed}) =>
    (JSON.parse(listed) as LogNumber[])
      .flatMap(logNumber => logs.get(logNumber) ?? [])
      .filter(log => log.batch !== batch)
      .concat(added.get(batch) ?? []),
  );
  const {headings = '{}'} = files.filter(file => file.headings !== '{}').pop() ?? {};
  return {logs, lists, headings: JSON.parse(headings), tally: await readTally(sql)};
};
