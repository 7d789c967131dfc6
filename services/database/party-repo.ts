import {PARTY_KINDS, type Party, type PartyKind} from '../../models/entities';
import {WriteError} from '../../models/errors';
import {compareNaturally} from '../../models/natural-order';
import {parsePartyName, partyNameKey} from '../../models/party-name';
import type {PartyRepo, PartyUsage} from '../../models/repositories';
import type {Sql} from './connection';
import type {Database} from './driver';
import {JOIN_PARTIES, SESSION_FIELDS} from './entry-query';
import {newId} from './new-id';
import {onlyRow} from './rows';
import {isForeignKeyViolation, isUniqueViolation} from './sqlite-errors';

export const ENTRY_COUNT = PARTY_KINDS.map(
  kind => `(SELECT COUNT(*) FROM LoadEntry WHERE ${kind}Id = Party.id)`,
).join(' + ');

const LAST_USED = {
  route: 'lastRouteId',
  driver: 'lastDriverId',
  captain: 'lastCaptainId',
  unit: 'lastUnitId',
};

// Exports that have left the phone still have the old name, and may come back.
const RECORD_OLD_NAMES = `
  INSERT INTO EntryRecord SELECT e.logNumber, NULL, json_object(${SESSION_FIELDS}), NULL, 'held'
  FROM LoadEntry e ${JOIN_PARTIES}
  WHERE e.importBatchId IS NULL AND ? IN (routeId, driverId, captainId, unitId)`;

export const byName = (a: Party, b: Party) => compareNaturally(a.name, b.name);

const listParties = async (sql: Sql, kind: PartyKind) =>
  (await sql<Party>('SELECT id, name FROM Party WHERE kind = ?', [kind])).sort(byName);

export const findOrCreateParty = async (
  sql: Sql,
  kind: PartyKind,
  typed: string,
  batchId: string | null = null,
) => {
  const name = parsePartyName(typed);
  const key = partyNameKey(name);
  await sql(
    `INSERT INTO Party (id, kind, name, nameKey, importBatchId) VALUES (?, ?, ?, ?, ?)
     ON CONFLICT DO NOTHING`,
    [newId(), kind, name, key, batchId],
  );
  return onlyRow(
    await sql<Party>('SELECT id, name FROM Party WHERE kind = ? AND nameKey = ?', [kind, key]),
  );
};

export const createPartyRepo = (db: Database): PartyRepo => ({
  list: kind => db.read(sql => listParties(sql, kind)),

  listUsage: () =>
    db.read(async sql =>
      (
        await sql<PartyUsage>(`SELECT id, kind, name, ${ENTRY_COUNT} AS entryCount FROM Party`)
      ).sort(byName),
    ),

  findOrCreate: (kind, name) => db.write(sql => findOrCreateParty(sql, kind, name)),

  rename: (id, typed) =>
    db.write(async sql => {
      const name = parsePartyName(typed);
      await sql(RECORD_OLD_NAMES, [id]);
      try {
        await sql('UPDATE Party SET name = ?, nameKey = ? WHERE id = ?', [
          name,
          partyNameKey(name),
          id,
        ]);
      } catch (error) {
        throw isUniqueViolation(error, 'Party.name') ? new WriteError({code: 'name-taken'}) : error;
      }
    }),

  join: (id, intoId) =>
    db.write(async sql => {
      const {kind} = onlyRow(
        await sql<{kind: PartyKind}>(
          'SELECT kind FROM Party a JOIN Party b USING (kind) WHERE a.id = ? AND b.id = ? AND a.id <> b.id',
          [id, intoId],
        ),
      );
      await sql(RECORD_OLD_NAMES, [id]);
      await sql(`UPDATE LoadEntry SET ${kind}Id = ?, updatedAt = ? WHERE ${kind}Id = ?`, [
        intoId,
        new Date().toISOString(),
        id,
      ]);
      await sql(`UPDATE Preferences SET ${LAST_USED[kind]} = ? WHERE ${LAST_USED[kind]} = ?`, [
        intoId,
        id,
      ]);
      await sql('DELETE FROM Party WHERE id = ?', [id]);
    }),

  remove: id =>
    db.write(async sql => {
      try {
        await sql('DELETE FROM Party WHERE id = ?', [id]);
      } catch (error) {
        throw isForeignKeyViolation(error) ? new WriteError({code: 'party-in-use'}) : error;
      }
    }),
});
