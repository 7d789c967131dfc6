import type {EntryFilter, Session, Totals} from '../../models/entities';
import type {LogRepo} from '../../models/repositories';
import {sessionFilter} from '../../models/session';
import {onlyRow, type Database, type Sql} from './driver';
import {ENTRIES_WITH_LOGS, whereEntries} from './entry-query';

export const COUNT_AND_SUM =
  'COUNT(*) AS count, COALESCE(SUM(m.volumeTenThousandths), 0) AS volume';

export const readTotals = async (sql: Sql, filter: EntryFilter): Promise<Totals> => {
  const {where, params} = whereEntries(filter);
  return onlyRow(
    await sql<Totals>(`SELECT ${COUNT_AND_SUM} FROM ${ENTRIES_WITH_LOGS} ${where}`, params),
  );
};

export const readSessionFigures = async (sql: Sql, session: Session) => ({
  session: await readTotals(sql, sessionFilter(session)),
  unit: await readTotals(sql, {unit: session.unit}),
});

type Methods = Pick<LogRepo, 'overview' | 'totals' | 'sessionFigures'>;

export const totalsMethods = (db: Database): Methods => ({
  overview: () =>
    db.read(async sql => ({
      logCount: onlyRow(await sql<{count: number}>('SELECT COUNT(*) AS count FROM MasterLog'))
        .count,
      loaded: await readTotals(sql, {}),
    })),
  totals: filter => db.read(sql => readTotals(sql, filter)),
  sessionFigures: session => db.read(sql => readSessionFigures(sql, session)),
});
