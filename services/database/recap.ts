import {
  PARTY_KINDS,
  type DateRange,
  type Party,
  type PartyKind,
  type Totals,
} from '../../models/entities';
import type {ExportedEntry, Recap, RecapRepo} from '../../models/repositories';
import {onlyRow, type Database, type Sql} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, whereEntries} from './entry-query';
import {COUNT_AND_SUM, readTotals} from './totals';

const readRecap = async (sql: Sql, groupBy: PartyKind, range: DateRange): Promise<Recap> => {
  const {where, params} = whereEntries(range);
  const rows = await sql<Totals & Party & {logNumbers: string}>(
    `SELECT id, name, count, volume, logNumbers
     FROM (
       SELECT e.${groupBy}Id AS id, ${COUNT_AND_SUM},
         json_group_array(m.logNumber ORDER BY m.logNumber) AS logNumbers
       FROM ${ENTRIES_WITH_LOGS} ${where} GROUP BY e.${groupBy}Id
     ) JOIN Party USING (id)
     ORDER BY nameKey`,
    params,
  );
  const groups = rows.map(({id, name, count, volume, logNumbers}) => ({
    party: {id, name},
    count,
    volume,
    logNumbers: JSON.parse(logNumbers) as string[],
  }));
  return {groupBy, range, groups, total: await readTotals(sql, range)};
};

// As one JSON text, which crosses from SQLite several times faster than 50,000 rows.
const readExportedEntries = async (sql: Sql, groupBy: PartyKind, range: DateRange) => {
  const {where, params} = whereEntries(range);
  const rows = await sql<{entries: string}>(
    `SELECT json_group_array(
       json_object('logNumber', e.logNumber, 'volume', m.volumeTenThousandths, 'date', e.date,
         ${PARTY_KINDS.map(kind => `'${kind}', ${kind}.name`).join(', ')})
       ORDER BY ${groupBy}.nameKey, e.position
     ) AS entries
     FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES} ${where}`,
    params,
  );
  return JSON.parse(onlyRow(rows).entries) as ExportedEntry[];
};

export const recapMethods = (db: Database): RecapRepo => ({
  recap: (groupBy, range) => db.read(sql => readRecap(sql, groupBy, range)),
  recapWithEntries: (groupBy, range) =>
    db.read(async sql => ({
      recap: await readRecap(sql, groupBy, range),
      entries: await readExportedEntries(sql, groupBy, range),
    })),
});
