import type {Totals} from '../../models/entities';
import {WriteError} from '../../models/errors';
import type {EarlierImport, ImportBatch, ImportRepo} from '../../models/repositories';
import type {Task} from '../../models/task';
import type {Sql} from './connection';
import type {Database} from './driver';
import {emptyList} from './empty-list';
import {insertEntries, readKnownEntries, recordEntries, takeBackEntries} from './entry-records';
import {insertLogs} from './insert-logs';
import {changeLogs, recordLogs, takeBackLogs} from './log-records';
import {newId} from './new-id';
import {readStoredList, readTally} from './stored-list';

const SAVE_BATCH = `
  INSERT INTO ImportBatch (id, fileName, mode, added, skipped, invalid, headings, isExport, at)
  VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)
  ON CONFLICT DO UPDATE SET added = added + ?4, skipped = ?5, invalid = ?6, headings = ?7`;

const writeBatch = async (sql: Sql, batch: ImportBatch, onProgress?: Task['onProgress']) => {
  const {id = newId(), fileName, mode, skipped, invalid, headings = {}, isExport = false} = batch;
  const {logs = [], relisted = [], updated = [], removed = [], entries = []} = batch;
  const named = entries.concat(batch.otherEntries ?? []);
  const parts = [logs, relisted, updated, removed, entries, named];
  const rows = parts.reduce((sum, {length}) => sum + length, 0);
  let done = 0;
  // Deleting takes about a third as long as writing.
  const share = mode === 'replace' ? 0.75 : 1;
  const onRows = (count: number) => onProgress?.(1 - share + (share * (done += count)) / rows);

  if (mode === 'replace') {
    if (logs.length === 0) {
      throw new WriteError({code: 'no-logs'});
    }
    await emptyList(sql, fraction => onProgress?.(fraction * (1 - share)));
  }
  const facts = [fileName, mode, logs.length, skipped, invalid, JSON.stringify(headings)];
  await sql(SAVE_BATCH, [id, ...facts, Number(isExport), new Date().toISOString()]);
  await recordLogs(sql, id, 'listed', relisted, onRows);
  await changeLogs(sql, id, 'updated', updated, onRows);
  await changeLogs(sql, id, 'removed', removed, onRows);
  await insertLogs(sql, id, logs, onRows);
  await insertEntries(sql, id, entries, onRows);
  await recordEntries(sql, id, named, onRows);
  return id;
};

// A file that was taken back comes up again when a log that stayed for its entry is free.
const EARLIER_IMPORTS = `
  SELECT b.id, fileName, mode, at, updated, removed, COUNT(m.id) AS count,
    COALESCE(SUM(volumeTenThousandths), 0) AS volume,
    (SELECT COUNT(*) FROM LoadEntry WHERE importBatchId = b.id) AS entries
  FROM ImportBatch b LEFT JOIN MasterLog m ON m.importBatchId = b.id AND NOT (isTakenBack AND isLoaded)
  GROUP BY b.rowid HAVING count OR entries OR updated OR removed ORDER BY b.rowid DESC`;

const EDITED = 'SELECT masterLogId AS id FROM LoadEntry WHERE importBatchId = ?1 AND isEdited';

const takeBack = async (sql: Sql, id: string) => {
  await sql('UPDATE ImportBatch SET isTakenBack = 1, updated = 0, removed = 0 WHERE id = ?', [id]);
  const edited = await sql<{id: string}>(EDITED, [id]);
  await takeBackEntries(sql, id);
  await takeBackLogs(sql, id);
  const kept = await sql<{id: string}>('SELECT id FROM MasterLog WHERE importBatchId = ?', [id]);
  return {kept: new Set([...edited, ...kept].map(log => log.id)).size};
};

/** Does the write itself and rolls it back, so the preview cannot differ from the result. */
const preview = <Result>(db: Database, write: (sql: Sql) => Promise<Result>) =>
  db.dryRun(async sql => ({
    before: await readTally(sql),
    ...(await write(sql)),
    after: await readTally(sql),
  }));

export const importMethods = (db: Database): ImportRepo => ({
  storedList: () => db.read(readStoredList),
  knownEntries: () => db.read(readKnownEntries),
  importLogs: (batch, onProgress) => db.write(sql => writeBatch(sql, batch, onProgress)),
  previewImport: batch => preview(db, async sql => ({id: await writeBatch(sql, batch)})),

  earlierImports: () =>
    db.read(async sql =>
      (await sql<Omit<EarlierImport, 'logs'> & Totals>(EARLIER_IMPORTS)).map(
        ({count, volume, ...file}) => ({...file, logs: {count, volume}}),
      ),
    ),
  takeBack: id => db.write(sql => takeBack(sql, id)),
  previewTakeBack: id => preview(db, sql => takeBack(sql, id)),
});
