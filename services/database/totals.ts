import type {EntryFilter, Totals} from '../../models/entities';
import type {LogRepo} from '../../models/repositories';
import {addTotals, NO_TOTALS} from '../../models/totals';
import {onlyRow, type Database, type Sql} from './driver';
import {ENTRIES_WITH_LOGS, whereEntries} from './entry-query';
import {selectInStretches} from './entry-stretches';

export const COUNT_AND_SUM =
  'COUNT(*) AS count, COALESCE(SUM(m.volumeTenThousandths), 0) AS volume';

const sumOf = (where: string) => `SELECT ${COUNT_AND_SUM} FROM ${ENTRIES_WITH_LOGS} ${where}`;

export const readTotals = async (sql: Sql, filter: EntryFilter): Promise<Totals> => {
  const {where, params} = whereEntries(filter);
  return onlyRow(await sql<Totals>(sumOf(where), params));
};

type Methods = Pick<LogRepo, 'overview' | 'totals'>;

const sumInStretches = async (sql: Sql, filter: EntryFilter) =>
  (await selectInStretches<Totals>(sql, filter, sumOf)).reduce(addTotals, NO_TOTALS);

export const totalsMethods = (db: Database): Methods => ({
  totals: filter => db.read(sql => sumInStretches(sql, filter)),

  overview: () =>
    db.read(async sql => ({
      ...onlyRow(await sql<{logCount: number}>('SELECT COUNT(*) AS logCount FROM MasterLog')),
      loaded: await sumInStretches(sql, {}),
    })),
});
