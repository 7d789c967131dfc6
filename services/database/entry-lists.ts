import {
  PARTY_KINDS,
  type Day,
  type EntryFilter,
  type LoadEntry,
  type PartyKind,
  type Session,
} from '../../models/entities';
import {normaliseLogNumber} from '../../models/log-number';
import {endingKey} from '../../models/log-search';
import type {EntryRepo} from '../../models/repositories';
import {sessionFilter} from '../../models/session';
import type {SqlValue, Sql} from './connection';
import type {Database} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, sessionColumns, whereEntries} from './entry-query';
import {byName} from './party-repo';
import {onlyRow} from './rows';
import {readTotals} from './totals';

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

export const readEntries = async (
  sql: Sql,
  clauses: string,
  params: SqlValue[],
): Promise<LoadEntry[]> => {
  const rows = await sql<Omit<LoadEntry, PartyKind> & PartiesRow>(
    `SELECT e.id, e.position, m.logNumber, m.volumeTenThousandths AS volume, m.species, e.date, e.note,
       e.createdAt, e.importBatchId, ${PARTY_COLUMNS}
     FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES} ${clauses}`,
    params,
  );
  return rows.map(withParties);
};

const IS_EXACT = 'masterLogId IN (SELECT id FROM MasterLog WHERE isLoaded = 1 AND endingKey = ?)';

const readPage = async (sql: Sql, filter: EntryFilter, limit: number) => {
  // The page is chosen first, so that only its rows are joined.
  // Left to itself, SQLite would walk the captain's entries on all units to spare a sort.
  const index = filter.unit ? 'INDEXED BY LoadEntry_session' : '';
  const newest = ({where, params}: ReturnType<typeof whereEntries>) =>
    readEntries(
      sql,
      `WHERE e.position IN (SELECT position FROM LoadEntry e ${index} ${where} ORDER BY position DESC LIMIT ?)
       ORDER BY e.position DESC`,
      [...params, limit],
    );
  const page = await newest(whereEntries(filter));
  const key = endingKey(normaliseLogNumber(filter.search ?? ''));
  const exact = key ? await newest(whereEntries({...filter, search: ''}, [IS_EXACT, key])) : [];
  const others = page.filter(({id}) => !exact.some(entry => entry.id === id));
  return [...exact, ...others].slice(0, limit);
};

/** The WHERE clause for an entry's following entries, up to a position. */
export const whereFollowing = (entry: LoadEntry, upTo = Number.MAX_SAFE_INTEGER) => ({
  where: `
    WHERE e.importBatchId IS NULL AND e.position > ?1 AND e.position <= ?2 AND e.position <= COALESCE((
      SELECT MIN(position) - 1 FROM LoadEntry
      WHERE importBatchId IS NULL AND position > ?1 AND (date, ${PARTY_IDS}) <> (?3, ?4, ?5, ?6, ?7)
    ), ?2)`,
  params: [entry.position, upTo, ...sessionColumns(entry)],
});

const LATEST_ENTRIES = 20;

export const readSessionFigures = async (sql: Sql, session: Session) => ({
  session: await readTotals(sql, sessionFilter(session)),
  unit: await readTotals(sql, {unit: session.unit}),
  ...onlyRow(
    await sql<{unitSince: Day | null}>(
      'SELECT MIN(date) AS unitSince FROM LoadEntry WHERE unitId = ?',
      [session.unit.id],
    ),
  ),
  latest: await readPage(sql, sessionFilter(session), LATEST_ENTRIES),
});

// Unit by unit, since only their index has the dates.
const RECENT_PARTIES = `
  SELECT ${PARTY_COLUMNS} FROM Party p CROSS JOIN LoadEntry e ON e.position = (
    SELECT MAX(+position) FROM LoadEntry WHERE unitId = p.id AND date >= COALESCE((
      SELECT MAX((SELECT MAX(date) FROM LoadEntry WHERE unitId = Party.id AND date < ?1)) FROM Party
    ), ?1)
  ) ${JOIN_PARTIES}`;

const OF_LOGS = `
  WHERE e.masterLogId IN (SELECT MasterLog.id FROM json_each(?) CROSS JOIN MasterLog ON logNumber = value)`;

type Methods = Omit<EntryRepo, `${string}Entry` | 'overview' | 'totals'>;

export const entryListMethods = (db: Database): Methods => ({
  recentParties: day =>
    db.read(async sql =>
      (await sql<PartiesRow>(RECENT_PARTIES, [day]))
        .map(withParties)
        .sort((a, b) => byName(a.unit, b.unit)),
    ),

  lastEntryAt: () =>
    db.read(async sql => {
      const [last] = await sql<{createdAt: string}>(
        'SELECT createdAt FROM LoadEntry WHERE importBatchId IS NULL ORDER BY position DESC LIMIT 1',
      );
      return last ? Date.parse(last.createdAt) : null;
    }),

  listEntries: (filter, {limit}) => db.read(sql => readPage(sql, filter, limit)),

  entriesOf: logNumbers => db.read(sql => readEntries(sql, OF_LOGS, [JSON.stringify(logNumbers)])),

  followingEntries(entry) {
    const {where, params} = whereFollowing(entry);
    return db.read(sql => readEntries(sql, `${where} ORDER BY e.position`, params));
  },

  sessionFigures: session => db.read(sql => readSessionFigures(sql, session)),
});
