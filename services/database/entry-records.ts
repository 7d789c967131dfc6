import {PARTY_KINDS} from '../../models/entities';
import {groupBy} from '../../models/group-by';
import type {EntryState, FileEntry, KnownEntries, NamedSession} from '../../models/repositories';
import type {SqlValue, Sql} from './connection';
import {JOIN_PARTIES, SESSION_FIELDS} from './entry-query';
import {inPieces, type OnRows} from './in-pieces';
import {newId} from './new-id';
import {ENTRY_COUNT, findOrCreateParty} from './party-repo';
import {selectJson} from './rows';

const SESSION = `json_object(${SESSION_FIELDS})`;

const KNOWN_ENTRIES = `
  SELECT json_group_array(
    json_object('session', json(session), 'state', state, 'logNumbers', json(numbers))
  ) AS json
  FROM (
    SELECT ${SESSION} AS session, state, numbers
    FROM (
      SELECT unitId, date, routeId, driverId, captainId,
        iif(importBatchId IS NULL, 'recorded', 'imported') AS state,
        json_group_array(logNumber) AS numbers
      FROM LoadEntry GROUP BY 1, 2, 3, 4, 5, 6
    ) e ${JOIN_PARTIES}
    UNION ALL
    SELECT session, state, json_group_array(DISTINCT logNumber) FROM EntryRecord GROUP BY 1, 2
  )`;

export const readKnownEntries = (sql: Sql) => selectJson<KnownEntries[number]>(sql, KNOWN_ENTRIES);

const RECORD = `
  INSERT INTO EntryRecord
  SELECT value ->> 0, ?, value ->> 1, value ->> 2, value ->> 3 FROM jsonb_each(?)`;

type Named = FileEntry & {state?: EntryState};

const toJson = (entries: Named[]) =>
  JSON.stringify(entries.map(one => [one.logNumber, one.session, one.note, one.state ?? 'held']));

export const recordEntries = (sql: Sql, batchId: string, entries: Named[], onRows?: OnRows) =>
  inPieces(entries, piece => sql(RECORD, [batchId, toJson(piece)]), onRows);

// A log that is missing gives NULL, and a loaded one meets the unique index. Both fail the import.
// Ids are counted as those of logs are.
const INSERT_ENTRIES = `
  INSERT INTO LoadEntry
    (id, logNumber, note, date, routeId, driverId, captainId, unitId, masterLogId, importBatchId,
     createdAt, updatedAt)
  SELECT format('%.33s%03x', ?1, key), value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4,
    value ->> 5, value ->> 6, (SELECT id FROM MasterLog WHERE logNumber = value ->> 0), ?2, ?3, ?3
  FROM jsonb_each(?4)`;

export const insertEntries = async (
  sql: Sql,
  batchId: string,
  entries: FileEntry[],
  onRows?: OnRows,
) => {
  const partyIds = new Map<string, string>();
  const columns = new Map<NamedSession, string[]>();
  for (const session of new Set(entries.map(entry => entry.session))) {
    const ids = [];
    for (const kind of PARTY_KINDS) {
      const key = kind + session[kind];
      const id =
        partyIds.get(key) ?? (await findOrCreateParty(sql, kind, session[kind], batchId)).id;
      partyIds.set(key, id);
      ids.push(id);
    }
    columns.set(session, [session.date, ...ids]);
  }
  const toRow = ({logNumber, note, session}: FileEntry) =>
    [logNumber, note].concat(columns.get(session) ?? []);
  const at = new Date().toISOString();
  await inPieces(
    entries,
    piece => sql(INSERT_ENTRIES, [newId(), batchId, at, JSON.stringify(piece.map(toRow))]),
    onRows,
  );
};

/** Call it before the clerk deletes or changes these entries, so that no export brings them back. */
export const dismissEntries = async (sql: Sql, where: string, params: SqlValue[]) => {
  await sql(
    `UPDATE EntryRecord SET state = 'dismissed'
     WHERE state = 'held' AND logNumber IN (SELECT logNumber FROM LoadEntry e ${where})`,
    params,
  );
  await sql(
    `INSERT INTO EntryRecord
     SELECT e.logNumber, iif(e.isEdited, NULL, e.importBatchId), ${SESSION}, NULL, 'dismissed'
     FROM LoadEntry e ${JOIN_PARTIES} ${where}`,
    params,
  );
};

// For each entry of a batch, the first later file that names its log and so would have brought it.
const HEIRS = `
  SELECT r.*, e.position, MIN(b.rowid)
  FROM LoadEntry e CROSS JOIN EntryRecord r ON r.logNumber = e.logNumber
  CROSS JOIN ImportBatch b ON b.id = r.importBatchId
  WHERE e.importBatchId = ?1 AND NOT e.isEdited AND r.state <> 'dismissed'
    AND b.rowid > (SELECT rowid FROM ImportBatch WHERE id = ?1)
  GROUP BY e.position`;

const PASS_ON_SAME = `
  UPDATE LoadEntry SET importBatchId = heir.importBatchId, note = heir.note
  FROM (${HEIRS}) heir WHERE heir.position = LoadEntry.position AND heir.state = 'held'`;

const CLASHING_HEIRS = `
  SELECT json_group_array(
    json_object('batchId', importBatchId, 'logNumber', logNumber, 'session', json(session), 'note', note)
  ) AS json FROM (${HEIRS})`;

const HOLD_HEIRS = `
  UPDATE EntryRecord AS r SET state = iif(lower(r.session) = lower(heir.session), 'held', 'clash')
  FROM (${HEIRS}) heir WHERE heir.logNumber = r.logNumber AND r.state <> 'dismissed'`;

const DELETE_UNUSED_PARTIES = `
  DELETE FROM Party WHERE importBatchId IN (SELECT id FROM ImportBatch WHERE isTakenBack)
    AND ${ENTRY_COUNT} = 0 AND NOT EXISTS (
      SELECT 1 FROM Preferences
      WHERE Party.id IN (lastRouteId, lastDriverId, lastCaptainId, lastUnitId)
    )`;

/** Each entry that a batch brought goes, passes to a later file, or stays as the clerk's own. */
export const takeBackEntries = async (sql: Sql, batchId: string) => {
  await sql(PASS_ON_SAME, [batchId]);
  const heirs = await selectJson<FileEntry & {batchId: string}>(sql, CLASHING_HEIRS, [batchId]);
  await sql(HOLD_HEIRS, [batchId]);
  await sql('DELETE FROM LoadEntry WHERE importBatchId = ? AND NOT isEdited', [batchId]);
  await sql('UPDATE LoadEntry SET importBatchId = NULL WHERE importBatchId = ?', [batchId]);
  await sql('DELETE FROM EntryRecord WHERE importBatchId = ?', [batchId]);
  for (const [heirId, entries] of groupBy(heirs, heir => heir.batchId)) {
    await insertEntries(sql, heirId, entries);
  }
  await sql(DELETE_UNUSED_PARTIES);
};
