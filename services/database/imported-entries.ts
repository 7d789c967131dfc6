import {PARTY_KINDS, type PartyKind} from '../../models/entities';
import type {LogNumber} from '../../models/log-number';
import type {NamedSession, NewEntry} from '../../models/repositories';
import type {Task} from '../../models/task';
import type {Sql} from './driver';
import {JOIN_PARTIES} from './entry-query';
import {inPieces} from './in-pieces';
import {newId} from './new-id';
import {findOrCreateParty} from './party-repo';

const STORED_SESSIONS = `
  SELECT e.date, ${PARTY_KINDS.map(kind => `${kind}.name AS ${kind}`).join(', ')}, numbers
  FROM (
    SELECT date, routeId, driverId, captainId, unitId, json_group_array(m.logNumber) AS numbers
    FROM json_each(?) CROSS JOIN MasterLog m ON m.logNumber = value
    CROSS JOIN LoadEntry ON masterLogId = m.id
    GROUP BY 1, 2, 3, 4, 5
  ) e ${JOIN_PARTIES}`;

export const readStoredSessions = async (sql: Sql, logNumbers: LogNumber[]) => {
  const sessions = new Map<LogNumber, NamedSession>();
  await inPieces(logNumbers, async piece => {
    const rows = await sql<NamedSession & {numbers: string}>(STORED_SESSIONS, [
      JSON.stringify(piece),
    ]);
    for (const {numbers, ...session} of rows) {
      (JSON.parse(numbers) as LogNumber[]).forEach(logNumber => sessions.set(logNumber, session));
    }
  });
  return sessions;
};

// A log that is missing gives NULL, and a loaded one meets the unique index. Both fail the import.
// Ids are counted as those of logs are.
const INSERT_ENTRIES = `
  INSERT INTO LoadEntry
    (id, logNumber, date, routeId, driverId, captainId, unitId, masterLogId, createdAt, updatedAt)
  SELECT format('%.33s%03x', ?, key), value ->> 0, value ->> 1, value ->> 2, value ->> 3,
    value ->> 4, value ->> 5, (SELECT id FROM MasterLog WHERE logNumber = value ->> 0), ?, ?
  FROM jsonb_each(?)`;

export const insertEntries = (
  sql: Sql,
  at: string,
  entries: NewEntry[],
  onProgress?: Task['onProgress'],
) => {
  const partyIds = new Map<string, string>();
  const partyId = async (kind: PartyKind, name: string) => {
    const id = partyIds.get(kind + name) ?? (await findOrCreateParty(sql, kind, name)).id;
    partyIds.set(kind + name, id);
    return id;
  };
  const sessionColumns = new Map<NamedSession, string[]>();
  const learn = async (session: NamedSession) => {
    const columns = [session.date];
    for (const kind of PARTY_KINDS) {
      columns.push(await partyId(kind, session[kind]));
    }
    sessionColumns.set(session, columns);
    return columns;
  };

  return inPieces(entries, async (piece, start) => {
    onProgress?.(start / entries.length);
    const rows = [];
    for (const {logNumber, session} of piece) {
      rows.push([logNumber, ...(sessionColumns.get(session) ?? (await learn(session)))]);
    }
    await sql(INSERT_ENTRIES, [newId(), at, at, JSON.stringify(rows)]);
  });
};
