import {
  PARTY_KINDS,
  type EntryFilter,
  type LoadEntry,
  type PartyKind,
  type Session,
} from '../../models/entities';
import type {EntryRepo, Page} from '../../models/repositories';
import {sessionFilter} from '../../models/session';
import type {SqlValue, Sql} from './connection';
import type {Database} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, whereEntries} from './entry-query';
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
    `SELECT e.id, e.position, m.logNumber, m.volumeTenThousandths AS volume, e.date, e.note,
       ${PARTY_COLUMNS}
     FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES} ${clauses}`,
    params,
  );
  return rows.map(withParties);
};

const readPage = (sql: Sql, filter: EntryFilter, {limit, before}: Page) => {
  const {where, params} = whereEntries(filter, before);
  // The page is chosen first, so that only its rows are joined.
  // Left to itself, SQLite would walk the captain's entries on all units to spare a sort.
  const index = filter.unit ? 'INDEXED BY LoadEntry_session' : '';
  const page = `SELECT position FROM LoadEntry e ${index} ${where} ORDER BY position DESC LIMIT ?`;
  return readEntries(sql, `WHERE e.position IN (${page}) ORDER BY e.position DESC`, [
    ...params,
    limit,
  ]);
};

const LATEST_ENTRIES = 20;

export const readSessionFigures = async (sql: Sql, session: Session) => ({
  session: await readTotals(sql, sessionFilter(session)),
  unit: await readTotals(sql, {unit: session.unit}),
  latest: await readPage(sql, sessionFilter(session), {limit: LATEST_ENTRIES}),
});

// Looks back over a few barges' worth of entries, so that it costs the same after years of use.
const RECENT_PARTIES = `
  SELECT ${PARTY_COLUMNS}
  FROM (
    SELECT ${PARTY_IDS}, MAX(position) AS position
    FROM (SELECT position, ${PARTY_IDS} FROM LoadEntry ORDER BY position DESC LIMIT 5000)
    GROUP BY ${PARTY_IDS}
  ) e ${JOIN_PARTIES}
  ORDER BY e.position DESC LIMIT ?`;

type Methods = Pick<EntryRepo, 'recentParties' | 'lastEntryAt' | 'listEntries' | 'sessionFigures'>;

export const entryListMethods = (db: Database): Methods => ({
  recentParties: limit =>
    db.read(async sql => (await sql<PartiesRow>(RECENT_PARTIES, [limit])).map(withParties)),

  lastEntryAt: () =>
    db.read(async sql => {
      const [last] = await sql<{createdAt: string}>(
        'SELECT createdAt FROM LoadEntry ORDER BY position DESC LIMIT 1',
      );
      return last ? Date.parse(last.createdAt) : null;
    }),

  listEntries: (filter, page) => db.read(sql => readPage(sql, filter, page)),

  sessionFigures: session => db.read(sql => readSessionFigures(sql, session)),
});
