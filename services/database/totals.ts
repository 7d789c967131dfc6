import type {EntryFilter, Totals} from '../../models/entities';
import {DamageError} from '../../models/errors';
import type {LogRepo} from '../../models/repositories';
import type {Sql} from './connection';
import type {Database} from './driver';
import {whereEntries} from './entry-query';
import {onlyRow} from './rows';

export const COUNT_AND_SUM =
  'COUNT(*) AS count, COALESCE(SUM(m.volumeTenThousandths), 0) AS volume';

/** An outer join, so that an entry whose log is lost shows instead of dropping out of the sum. */
export const ENTRY_TOTALS = `${COUNT_AND_SUM}, COUNT(m.volumeTenThousandths) AS summed
  FROM LoadEntry e LEFT JOIN MasterLog m ON m.id = e.masterLogId`;

export type TotalsRow = Totals & {summed: number};

export const toTotals = ({count, volume, summed}: TotalsRow): Totals => {
  if (summed !== count) {
    throw new DamageError(`Only ${summed} of ${count} entries have a volume`);
  }
  return {count, volume};
};

export const readTotals = async (sql: Sql, filter: EntryFilter) => {
  const {where, params} = whereEntries(filter);
  return toTotals(onlyRow(await sql<TotalsRow>(`SELECT ${ENTRY_TOTALS} ${where}`, params)));
};

export const totalsMethods = (db: Database): Pick<LogRepo, 'overview' | 'totals'> => ({
  totals: filter => db.read(sql => readTotals(sql, filter)),

  overview: () =>
    db.read(async sql => ({
      ...onlyRow(await sql<{logCount: number}>('SELECT COUNT(*) AS logCount FROM MasterLog')),
      loaded: await readTotals(sql, {}),
    })),
});
