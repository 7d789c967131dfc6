import {
  PARTY_KINDS,
  type LoadedOn,
  type LoadEntry,
  type PartyKind,
  type Session,
} from '../../models/entities';
import {DamageError, WriteError} from '../../models/errors';
import {normaliseLogNumber} from '../../models/log-number';
import type {EntryRepo} from '../../models/repositories';
import type {SqlValue} from './connection';
import {onlyRow, type Database, type Sql} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, whereEntries} from './entry-query';
import {newId} from './new-id';
import {isUniqueViolation} from './sqlite-errors';
import {readSessionFigures} from './totals';

type PartiesRow = Record<PartyKind | `${PartyKind}Id`, string>;

const PARTY_COLUMNS = PARTY_KINDS.map(kind => `e.${kind}Id, ${kind}.name AS ${kind}`).join(', ');
const PARTY_IDS = PARTY_KINDS.map(kind => `${kind}Id`).join(', ');

const withParties = <Row extends PartiesRow>({
  routeId,
  driverId,
  captainId,
  unitId,
  ...row
}: Row) => ({
  ...row,
  route: {id: routeId, name: row.route},
  driver: {id: driverId, name: row.driver},
  captain: {id: captainId, name: row.captain},
  unit: {id: unitId, name: row.unit},
});

const readEntries = async (sql: Sql, clauses: string, params: SqlValue[]): Promise<LoadEntry[]> => {
  const rows = await sql<Omit<LoadEntry, PartyKind> & PartiesRow>(
    `SELECT e.id, e.position, m.logNumber, m.volumeTenThousandths AS volume, e.date, e.note,
       ${PARTY_COLUMNS}
     FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES} ${clauses}`,
    params,
  );
  return rows.map(withParties);
};

// Looks back over a few barges' worth of entries, so that it costs the same after years of use.
const RECENT_PARTIES = `
  SELECT ${PARTY_COLUMNS}
  FROM (
    SELECT ${PARTY_IDS}, MAX(position) AS position
    FROM (SELECT position, ${PARTY_IDS} FROM LoadEntry ORDER BY position DESC LIMIT 5000)
    GROUP BY ${PARTY_IDS}
  ) e ${JOIN_PARTIES}
  ORDER BY e.position DESC LIMIT ?`;

const sessionParams = (session: Session) => [
  session.date,
  ...PARTY_KINDS.map(kind => session[kind].id),
];

/**
 * Runs a statement that ties an entry to the log in its last parameter. Nothing is checked
 * beforehand: the unique index refuses a second entry, and this only puts that into words.
 */
const claimLog = async (sql: Sql, statement: string, params: SqlValue[], typed: string) => {
  const logNumber = normaliseLogNumber(typed);
  const claimed = await sql(statement, [...params, logNumber]).catch(async (error: unknown) => {
    if (!isUniqueViolation(error, 'LoadEntry.masterLogId')) {
      throw error;
    }
    const {date, unit} = onlyRow(
      await sql<LoadedOn>(
        `SELECT e.date, unit.name AS unit FROM MasterLog m
         JOIN LoadEntry e ON e.masterLogId = m.id JOIN Party unit ON unit.id = e.unitId
         WHERE m.logNumber = ?`,
        [logNumber],
      ),
    );
    throw new WriteError({code: 'already-loaded', logNumber, loadedOn: {date, unit}});
  });
  if (claimed.length === 0) {
    throw new WriteError({code: 'log-not-found'});
  }
};

const INSERT_ENTRY = `
  INSERT INTO LoadEntry
    (id, date, routeId, driverId, captainId, unitId, createdAt, updatedAt, masterLogId, logNumber)
  SELECT ?, ?, ?, ?, ?, ?, ?, ?, id, logNumber FROM MasterLog WHERE logNumber = ?
  RETURNING position`;

const UPDATE_ENTRY = `
  UPDATE LoadEntry
  SET date = ?, routeId = ?, driverId = ?, captainId = ?, unitId = ?, note = ?, updatedAt = ?,
    masterLogId = m.id, logNumber = m.logNumber
  FROM MasterLog m WHERE LoadEntry.id = ? AND m.logNumber = ?
  RETURNING position`;

const expectEntry = (rows: unknown[]) => {
  if (rows.length === 0) {
    throw new WriteError({code: 'entry-not-found'});
  }
};

type Methods = Omit<EntryRepo, 'overview' | 'totals' | 'sessionFigures'>;

export const entryMethods = (db: Database): Methods => ({
  addEntry: (logNumber, session) =>
    db.write(async sql => {
      const id = newId();
      const now = new Date().toISOString();
      await claimLog(sql, INSERT_ENTRY, [id, ...sessionParams(session), now, now], logNumber);
      // Read before the commit, so that an entry is never saved and then reported as failed.
      const entry = onlyRow(await readEntries(sql, 'WHERE e.id = ?', [id]));
      // A damaged index can lead to another log without any error.
      if (entry.logNumber !== normaliseLogNumber(logNumber)) {
        throw new DamageError(`Asked for ${logNumber}, found ${entry.logNumber}`);
      }
      return {entry, figures: await readSessionFigures(sql, session)};
    }),

  editEntry: (id, {logNumber, session, note}) =>
    db.write(async sql => {
      expectEntry(await sql('SELECT 1 FROM LoadEntry WHERE id = ?', [id]));
      const params = [...sessionParams(session), note.trim() || null, new Date().toISOString(), id];
      await claimLog(sql, UPDATE_ENTRY, params, logNumber);
    }),

  deleteEntry: id =>
    db.write(async sql =>
      expectEntry(await sql('DELETE FROM LoadEntry WHERE id = ? RETURNING 1', [id])),
    ),

  recentParties: limit =>
    db.read(async sql => (await sql<PartiesRow>(RECENT_PARTIES, [limit])).map(withParties)),

  lastEntryAt: () =>
    db.read(async sql => {
      const [last] = await sql<{createdAt: string}>(
        'SELECT createdAt FROM LoadEntry ORDER BY position DESC LIMIT 1',
      );
      return last ? Date.parse(last.createdAt) : null;
    }),

  listEntries: (filter, {limit, before}) => {
    const {where, params} = whereEntries(filter, before);
    // The page is chosen first, so that only its rows are joined.
    // Left to itself, SQLite would walk the captain's entries on all units to spare a sort.
    const index = filter.unit ? 'INDEXED BY LoadEntry_session' : '';
    const page = `SELECT position FROM LoadEntry e ${index} ${where} ORDER BY position DESC LIMIT ?`;
    return db.read(sql =>
      readEntries(sql, `WHERE e.position IN (${page}) ORDER BY e.position DESC`, [
        ...params,
        limit,
      ]),
    );
  },
});
