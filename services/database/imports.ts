import {WriteError} from '../../models/errors';
import type {LogNumber} from '../../models/log-number';
import type {ImportRepo} from '../../models/repositories';
import {partOf} from '../../models/task';
import type {Volume} from '../../models/volume';
import {correctionMethods} from './corrections';
import {onlyRow, type Database, type Sql} from './driver';
import {emptyList} from './empty-list';
import {insertEntries, readStoredSessions} from './imported-entries';
import {inPieces} from './in-pieces';
import {insertLogs} from './insert-logs';
import {newId} from './new-id';

const STORED_VOLUMES = `
  SELECT json_group_array(json_array(m.logNumber, m.volumeTenThousandths)) AS pairs
  FROM json_each(?) CROSS JOIN MasterLog m ON m.logNumber = value`;

/** About as many rows are dropped in the time that one takes to insert. */
const DROPS_PER_INSERT = 6;

const countRows = async (sql: Sql) =>
  onlyRow(
    await sql<{count: number}>(
      'SELECT (SELECT COUNT(*) FROM MasterLog) + (SELECT COUNT(*) FROM LoadEntry) AS count',
    ),
  ).count;

export const importMethods = (db: Database): ImportRepo => ({
  ...correctionMethods(db),

  storedVolumes: logNumbers =>
    db.read(async sql => {
      const volumes = new Map<LogNumber, Volume>();
      await inPieces(logNumbers, async piece => {
        const {pairs} = onlyRow(
          await sql<{pairs: string}>(STORED_VOLUMES, [JSON.stringify(piece)]),
        );
        (JSON.parse(pairs) as [LogNumber, Volume][]).forEach(pair => volumes.set(pair[0], pair[1]));
      });
      return volumes;
    }),

  storedSessions: logNumbers => db.read(sql => readStoredSessions(sql, logNumbers)),

  importLogs: ({fileName, mode, logs, entries = [], skipped, invalid}, onProgress) =>
    db.write(async sql => {
      if (mode === 'replace' && logs.length === 0) {
        throw new WriteError({code: 'no-logs'});
      }
      const dropping = mode === 'replace' ? (await countRows(sql)) / DROPS_PER_INSERT : 0;
      const work = dropping + logs.length + entries.length;
      const step = (before: number, size: number) =>
        partOf({onProgress}, before / work, (before + size) / work).onProgress;

      if (mode === 'replace') {
        await emptyList(sql, step(0, dropping));
      }
      const batch = {id: newId(), at: new Date().toISOString()};
      await sql(
        `INSERT INTO ImportBatch (id, fileName, mode, added, skipped, invalid, at)
         VALUES (?, ?, ?, ?, ?, ?, ?)`,
        [batch.id, fileName, mode, logs.length, skipped, invalid, batch.at],
      );
      await insertLogs(sql, batch, logs, step(dropping, logs.length));
      await insertEntries(sql, batch.at, entries, step(dropping + logs.length, entries.length));
    }),
});
