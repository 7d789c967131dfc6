import type {NewLog} from '../../models/entities';
import {groupBy} from '../../models/group-by';
import type {Sql} from './connection';
import {inPieces, type OnRows} from './in-pieces';
import {overwriteLogs} from './insert-logs';
import {selectJson} from './rows';

type Action = 'removed' | 'listed' | 'updated';

const VALUES = 'volumeTenThousandths, species, lengthCm, diameterCm';

const RECORD = `
  REPLACE INTO LogRecord
  SELECT value ->> 0, ?, ?, value ->> 1, value ->> 2, value ->> 3, value ->> 4 FROM jsonb_each(?)`;

type LogWrite<Kind> = (
  sql: Sql,
  batchId: string,
  action: Kind,
  logs: Partial<NewLog>[],
  onRows: OnRows,
) => Promise<void>;

const toJson = (logs: Partial<NewLog>[]) =>
  JSON.stringify(
    logs.map(log => [log.logNumber, log.volume, log.species, log.lengthCm, log.diameterCm]),
  );

export const recordLogs: LogWrite<Action> = (sql, batchId, action, logs, onRows) =>
  inPieces(logs, piece => sql(RECORD, [batchId, action, toJson(piece)]), onRows);

const recorded = (actions: string) =>
  `SELECT logNumber FROM LogRecord WHERE importBatchId = ?1 AND action IN (${actions})`;
const CHANGED = recorded("'removed', 'updated'");

// Until a log is changed, its own row says what the file that added it had.
const RECORD_ORIGINALS = `
  INSERT OR IGNORE INTO LogRecord
  SELECT logNumber, importBatchId, 'listed', ${VALUES} FROM MasterLog WHERE logNumber IN (${CHANGED})`;

const APPLY = {
  updated: `
    UPDATE MasterLog AS m SET volumeTenThousandths = r.volumeTenThousandths FROM LogRecord r
    WHERE r.importBatchId = ? AND r.action = 'updated' AND r.logNumber = m.logNumber
      AND r.volumeTenThousandths <> m.volumeTenThousandths`,
  // The foreign key refuses a log that has been loaded meanwhile.
  removed: `DELETE FROM MasterLog WHERE logNumber IN (${recorded("'removed'")})`,
};

/** Records a batch's updates or removals, carries them out, and counts them. */
export const changeLogs: LogWrite<keyof typeof APPLY> = async (
  sql,
  batchId,
  action,
  logs,
  onRows,
) => {
  if (logs.length === 0) {
    return;
  }
  await recordLogs(sql, batchId, action, logs, onRows);
  await sql(RECORD_ORIGINALS, [batchId]);
  await sql(APPLY[action], [batchId]);
  await sql(`UPDATE ImportBatch SET ${action} = ${action} + changes() WHERE id = ?`, [batchId]);
};

// The rowid is the order of importing, which a changed clock cannot upset.
const OTHERS_RECORDS = `
  SELECT json_group_array(
    json_object('batchId', b.id, 'action', action, 'logNumber', logNumber, 'species', species,
      'volume', volumeTenThousandths, 'lengthCm', lengthCm, 'diameterCm', diameterCm)
    ORDER BY b.rowid, action <> 'removed', action
  ) AS json
  FROM ImportBatch b CROSS JOIN LogRecord ON importBatchId = b.id
  WHERE b.id <> ?1
    AND +logNumber IN (${CHANGED} UNION ALL SELECT logNumber FROM MasterLog WHERE importBatchId = ?1)`;

/** Plays the other files' records again for each log that this one added or changed. */
export const takeBackLogs = async (sql: Sql, batchId: string) => {
  await sql(RECORD_ORIGINALS, [batchId]);
  const records = await selectJson<NewLog & {batchId: string; action: Action}>(
    sql,
    OTHERS_RECORDS,
    [batchId],
  );
  const logs = new Map<string, (typeof records)[number]>();
  records.forEach(record => {
    const log = logs.get(record.logNumber);
    if (record.action === 'removed') {
      logs.delete(record.logNumber);
    } else if (record.action === 'listed') {
      logs.set(record.logNumber, log ?? record);
    } else if (log) {
      log.volume = record.volume;
    }
  });
  for (const [owner, own] of groupBy([...logs.values()], log => log.batchId)) {
    await overwriteLogs(sql, owner, own);
  }
  await sql('DELETE FROM MasterLog WHERE importBatchId = ? AND isLoaded = 0', [batchId]);
  await sql('DELETE FROM LogRecord WHERE importBatchId = ?', [batchId]);
};
