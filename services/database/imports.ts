import {WriteError} from '../../models/errors';
import type {ImportRepo} from '../../models/repositories';
import type {Volume} from '../../models/volume';
import {onlyRow, type Database} from './driver';
import {insertLogs, ROWS_PER_STATEMENT} from './insert-logs';
import {newId} from './new-id';

const STORED_VOLUMES = `
  SELECT json_group_array(json_array(m.logNumber, m.volumeTenThousandths)) AS pairs
  FROM json_each(?) CROSS JOIN MasterLog m ON m.logNumber = value`;

export const importMethods = (db: Database): ImportRepo => ({
  storedVolumes: logNumbers =>
    db.read(async sql => {
      const volumes = new Map<string, Volume>();
      for (let start = 0; start < logNumbers.length; start += ROWS_PER_STATEMENT) {
        const asked = JSON.stringify(logNumbers.slice(start, start + ROWS_PER_STATEMENT));
        const {pairs} = onlyRow(await sql<{pairs: string}>(STORED_VOLUMES, [asked]));
        (JSON.parse(pairs) as [string, Volume][]).forEach(pair => volumes.set(pair[0], pair[1]));
      }
      return volumes;
    }),

  importLogs: ({fileName, mode, logs, skipped, invalid}, onProgress) =>
    db.write(async sql => {
      if (mode === 'replace') {
        if (logs.length === 0) {
          throw new WriteError({code: 'no-logs'});
        }
        await sql('DELETE FROM LoadEntry');
        await sql('DELETE FROM MasterLog');
      }
      const batchId = newId();
      const now = new Date().toISOString();
      await sql(
        `INSERT INTO ImportBatch (id, fileName, mode, added, skipped, invalid, at)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [batchId, fileName, mode, logs.length, skipped, invalid, now],
      );
      await insertLogs(sql, {id: batchId, at: now}, logs, onProgress);
    }),
});
