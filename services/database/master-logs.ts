import type {LogMatch} from '../../models/entities';
import {WriteError} from '../../models/errors';
import {normaliseLogNumber} from '../../models/log-number';
import type {LogRepo} from '../../models/repositories';
import type {Volume} from '../../models/volume';
import {onlyRow, type Database} from './driver';
import {newId} from './new-id';

// Rows cross to SQLite as one JSON parameter, rather than as a bound parameter per cell.
const ROWS_PER_STATEMENT = 1000;
const LAST_CHARACTER = '\u{10FFFF}';

const INSERT_LOGS = `
  INSERT INTO MasterLog
    (id, logNumber, volumeTenThousandths, species, lengthCm, diameterCm, importBatchId, createdAt)
  SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value ->> 5, ?, ?
  FROM json_each(?)`;

const STORED_VOLUMES = `
  SELECT json_group_array(json_array(m.logNumber, m.volumeTenThousandths)) AS pairs
  FROM json_each(?) CROSS JOIN MasterLog m ON m.logNumber = value`;

// A range uses the index, and has no wildcards to escape as LIKE would.
const SUGGEST = `
  SELECT m.logNumber, m.volumeTenThousandths AS volume, m.species, unit.name AS unit
  FROM MasterLog m
  LEFT JOIN LoadEntry e ON e.masterLogId = m.id
  LEFT JOIN Party unit ON unit.id = e.unitId
  WHERE m.logNumber >= ? AND m.logNumber < ?
  ORDER BY m.logNumber LIMIT ?`;

type Methods = Pick<LogRepo, 'hasLogs' | 'storedVolumes' | 'importLogs' | 'suggest' | 'clearAll'>;

export const masterLogMethods = (db: Database): Methods => ({
  hasLogs: () => db.read(async sql => (await sql('SELECT 1 FROM MasterLog LIMIT 1')).length > 0),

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
      for (let start = 0; start < logs.length; start += ROWS_PER_STATEMENT) {
        onProgress?.(start / logs.length);
        const rows = logs
          .slice(start, start + ROWS_PER_STATEMENT)
          .map(log => [
            newId(),
            log.logNumber,
            log.volume,
            log.species,
            log.lengthCm,
            log.diameterCm,
          ]);
        await sql(INSERT_LOGS, [batchId, now, JSON.stringify(rows)]);
      }
    }),

  suggest: (typed, limit) => {
    const prefix = normaliseLogNumber(typed);
    return db.read(sql => sql<LogMatch>(SUGGEST, [prefix, prefix + LAST_CHARACTER, limit]));
  },

  clearAll: () =>
    db.write(async sql => {
      for (const table of ['LoadEntry', 'MasterLog', 'ImportBatch', 'Preferences', 'Party']) {
        await sql(`DELETE FROM ${table}`);
      }
    }),
});
