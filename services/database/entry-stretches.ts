import type {EntryFilter} from '../../models/entities';
import type {SqlValue} from './connection';
import {onlyRow, type Database} from './driver';
import {whereEntries} from './entry-query';

/** So many entries take about 20 ms to sum. */
const STRETCH = 10_000;

/**
 * Runs a statement over the filter's entries, one stretch of positions at a time and each in a turn
 * of its own. After years of entries, a single statement would hold the database for seconds.
 */
export async function* inStretches<Row>(
  db: Database,
  filter: EntryFilter,
  statement: (where: string) => string,
) {
  const {where, params} = whereEntries(filter);
  const within = statement(`${where ? `${where} AND` : 'WHERE'} e.position BETWEEN ? AND ?`);
  const {last} = onlyRow(
    await db.read(sql =>
      sql<{last: number}>('SELECT COALESCE(MAX(position), 0) AS last FROM LoadEntry'),
    ),
  );
  for (let first = 1; first <= last; first += STRETCH) {
    const values: SqlValue[] = [...params, first, first + STRETCH - 1];
    yield await db.read(sql => sql<Row>(within, values));
  }
}
