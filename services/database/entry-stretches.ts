import type {EntryFilter} from '../../models/entities';
import {onlyRow, type Sql} from './driver';
import {whereEntries} from './entry-query';

/** So many entries take about 20 ms to sum. */
const STRETCH = 10_000;

/**
 * A statement's rows for the filter's entries, one stretch of positions at a time. A read can be
 * dropped only between statements, and after years of entries a single one would take a second.
 */
export const selectInStretches = async <Row>(
  sql: Sql,
  filter: EntryFilter,
  statement: (where: string) => string,
) => {
  const {where, params} = whereEntries(filter);
  const within = statement(`${where ? `${where} AND` : 'WHERE'} e.position BETWEEN ? AND ?`);
  const {last} = onlyRow(
    await sql<{last: number}>('SELECT COALESCE(MAX(position), 0) AS last FROM LoadEntry'),
  );
  const rows: Row[] = [];
  for (let first = 1; first <= last; first += STRETCH) {
    rows.push(...(await sql<Row>(within, [...params, first, first + STRETCH - 1])));
  }
  return rows;
};
