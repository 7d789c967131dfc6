import type {EntryFilter} from '../../models/entities';
import {onlyRow, type Database} from './driver';
import {whereEntries} from './entry-query';

/** So many entries take about 20 ms to sum. */
const STRETCH = 10_000;

/**
 * A statement's rows for the filter's entries, one stretch of positions at a time and each in a turn
 * of its own. After years of entries, a single statement would hold the database for seconds.
 */
export const readInStretches = async <Row>(
  db: Database,
  filter: EntryFilter,
  statement: (where: string) => string,
) => {
  const {where, params} = whereEntries(filter);
  const within = statement(`${where ? `${where} AND` : 'WHERE'} e.position BETWEEN ? AND ?`);
  const {last} = onlyRow(
    await db.read(sql =>
      sql<{last: number}>('SELECT COALESCE(MAX(position), 0) AS last FROM LoadEntry'),
    ),
  );
  const rows: Row[] = [];
  for (let first = 1; first <= last; first += STRETCH) {
    rows.push(...(await db.read(sql => sql<Row>(within, [...params, first, first + STRETCH - 1]))));
  }
  return rows;
};
