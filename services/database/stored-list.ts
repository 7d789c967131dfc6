import type {Totals} from '../../models/entities';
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

const ADDED = `
  SELECT json_group_array(
    json_object('logNumber', m.logNumber, 'volume', volumeTenThousandths, 'species', species, 'unit', name)
  ) AS json
  FROM MasterLog m LEFT JOIN LoadEntry e ON m.isLoaded AND e.masterLogId = m.id
  LEFT JOIN Party ON Party.id = e.unitId
  WHERE m.importBatchId = ?`;

const LISTED_AGAIN = `
  SELECT json_group_array(logNumber) AS json FROM LogRecord r CROSS JOIN MasterLog m USING (logNumber)
  WHERE r.importBatchId = ?1 AND action = 'listed' AND m.importBatchId <> ?1`;

export const readStoredList = async (sql: Sql): Promise<StoredList> => {
  const stored: StoredList = {
    logs: new Map(),
    lists: [],
    headings: {},
    tally: await readTally(sql),
  };
  const batches = await sql<{id: string; headings: string; isList: number}>(
    'SELECT id, headings, NOT (isExport OR isTakenBack) AS isList FROM ImportBatch ORDER BY rowid',
  );
  for (const {id, headings, isList} of batches) {
    const added = await selectJson<StoredLog>(sql, ADDED, [id]);
    added.forEach(log => stored.logs.set(log.logNumber, log));
    if (isList) {
      const again = await selectJson<LogNumber>(sql, LISTED_AGAIN, [id]);
      stored.lists.push(added.map(log => log.logNumber).concat(again));
      stored.headings = headings === '{}' ? stored.headings : JSON.parse(headings);
    }
  }
  return stored;
};
