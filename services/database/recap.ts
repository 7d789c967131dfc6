import type {DateRange, Party, PartyKind} from '../../models/entities';
import {DamageError} from '../../models/errors';
import type {ExportedEntry, Recap, RecapGroup, RecapRepo} from '../../models/repositories';
import {sumTotals, totalsOf} from '../../models/totals';
import type {Sql} from './connection';
import type {Database} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, SESSION_FIELDS, whereEntries} from './entry-query';
import {byName} from './party-repo';
import {selectJson} from './rows';
import {ENTRY_TOTALS, readTotals, toTotals, type TotalsRow} from './totals';

export const readRecap = async (sql: Sql, groupBy: PartyKind, range: DateRange): Promise<Recap> => {
  const {where, params} = whereEntries(range);
  const rows = await sql<Party & TotalsRow>(
    `SELECT e.${groupBy}Id AS id, (SELECT name FROM Party WHERE id = e.${groupBy}Id) AS name,
       ${ENTRY_TOTALS} ${where} GROUP BY 1`,
    params,
  );
  if (rows.some(({name}) => !name)) {
    throw new DamageError(`An entry has lost its ${groupBy}`);
  }
  const groups = rows
    .sort(byName)
    .map(row => ({party: {id: row.id, name: row.name}, ...toTotals(row)}));
  return {groupBy, range, groups, total: sumTotals(groups)};
};

const NUMBERS = `
  SELECT json_group_array(m.logNumber ORDER BY m.naturalKey, m.logNumber) AS json
  FROM ${ENTRIES_WITH_LOGS}`;

const ENTRIES = `
  SELECT json_group_array(
    json_object('logNumber', m.logNumber, 'volume', m.volumeTenThousandths, 'species', m.species,
      'lengthCm', m.lengthCm, 'diameterCm', m.diameterCm, 'note', e.note, ${SESSION_FIELDS})
    ORDER BY e.position
  ) AS json
  FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES}`;

const filterOf = ({groupBy, range}: Recap, {party}: RecapGroup) => ({...range, [groupBy]: party});

const readGroup = <Item>(sql: Sql, select: string, recap: Recap, group: RecapGroup) => {
  const {where, params} = whereEntries(filterOf(recap, group));
  return selectJson<Item>(sql, `${select} ${where}`, params);
};

export const recapMethods = (db: Database): RecapRepo => ({
  recap: (groupBy, range) => db.read(sql => readRecap(sql, groupBy, range)),
  recapNumbers: (recap, group) => db.read(sql => readGroup(sql, NUMBERS, recap, group)),

  recapEntries: (recap, group) =>
    db.read(async sql => {
      const entries = await readGroup<ExportedEntry>(sql, ENTRIES, recap, group);
      const {count, volume} = totalsOf(entries);
      if (count !== group.count || volume !== group.volume) {
        const now = await readTotals(sql, filterOf(recap, group));
        const Failure = now.count === count && now.volume === volume ? Error : DamageError;
        throw new Failure(`The entries of ${group.party.name} do not add up to the recap`);
      }
      return entries;
    }),
});
