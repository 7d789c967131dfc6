import {PARTY_KINDS, type Party} from '../../models/entities';
import {WriteError} from '../../models/errors';
import {parsePartyName, partyNameKey} from '../../models/party-name';
import type {PartyRepo, PartyUsage} from '../../models/repositories';
import {onlyRow, type Database} from './driver';
import {newId} from './new-id';
import {isForeignKeyViolation, isUniqueViolation} from './sqlite-errors';

const ENTRY_COUNT = PARTY_KINDS.map(
  kind => `(SELECT COUNT(*) FROM LoadEntry WHERE ${kind}Id = Party.id)`,
).join(' + ');

export const createPartyRepo = (db: Database): PartyRepo => ({
  list: kind =>
    db.read(sql =>
      sql<Party>('SELECT id, name FROM Party WHERE kind = ? ORDER BY nameKey', [kind]),
    ),

  listUsage: () =>
    db.read(sql =>
      sql<PartyUsage>(
        `SELECT id, kind, name, ${ENTRY_COUNT} AS entryCount FROM Party ORDER BY nameKey`,
      ),
    ),

  findOrCreate: (kind, typed) =>
    db.write(async sql => {
      const name = parsePartyName(typed);
      const key = partyNameKey(name);
      await sql(
        'INSERT INTO Party (id, kind, name, nameKey) VALUES (?, ?, ?, ?) ON CONFLICT DO NOTHING',
        [newId(), kind, name, key],
      );
      return onlyRow(
        await sql<Party>('SELECT id, name FROM Party WHERE kind = ? AND nameKey = ?', [kind, key]),
      );
    }),

  rename: (id, typed) =>
    db.write(async sql => {
      const name = parsePartyName(typed);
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

  remove: id =>
    db.write(async sql => {
      try {
        await sql('DELETE FROM Party WHERE id = ?', [id]);
      } catch (error) {
        throw isForeignKeyViolation(error) ? new WriteError({code: 'party-in-use'}) : error;
      }
    }),
});
