import {
  PARTY_KINDS,
  type DateRange,
  type Party,
  type PartyKind,
  type Totals,
} from '../../models/entities';
import type {ExportedEntry, Recap, RecapGroup, RecapRepo} from '../../models/repositories';
import {createPacer, type Task} from '../../models/task';
import {addTotals, NO_TOTALS} from '../../models/totals';
import {onlyRow, type Database} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, whereEntries} from './entry-query';
import {readInStretches} from './entry-stretches';
import {COUNT_AND_SUM} from './totals';

const ENTRIES_PER_PAGE = 500;

const readRecap = async (db: Database, groupBy: PartyKind, range: DateRange): Promise<Recap> => {
  const sums = new Map<string, Totals>();
  const rows = await readInStretches<Totals & {id: string}>(
    db,
    range,
    // The plus keeps SQLite from walking the party's whole index to spare a sort.
    where => `SELECT e.${groupBy}Id AS id, ${COUNT_AND_SUM} FROM ${ENTRIES_WITH_LOGS} ${where}
      GROUP BY +e.${groupBy}Id`,
  );
  rows.forEach(row => sums.set(row.id, addTotals(sums.get(row.id) ?? NO_TOTALS, row)));
  const parties = await db.read(sql =>
    sql<Party>('SELECT id, name FROM Party WHERE kind = ? ORDER BY nameKey', [groupBy]),
  );
  const groups = parties.flatMap(party => {
    const sum = sums.get(party.id);
    return sum ? [{party, ...sum}] : [];
  });
  return {groupBy, range, groups, total: [...sums.values()].reduce(addTotals, NO_TOTALS)};
};

// As one JSON text, which crosses from SQLite several times faster than its rows would.
const readList = <Item>(db: Database, statement: string, params: (string | number | null)[]) =>
  db.read(
    async sql => JSON.parse(onlyRow(await sql<{list: string}>(statement, params)).list) as Item[],
  );

async function* entriesOf(db: Database, {groupBy, range}: Recap, {party}: RecapGroup) {
  const {where, params} = whereEntries({...range, [groupBy]: party});
  const positions = await readList<number>(
    db,
    `SELECT json_group_array(position ORDER BY position) AS list FROM LoadEntry e ${where}`,
    params,
  );
  for (let start = 0; start < positions.length; start += ENTRIES_PER_PAGE) {
    yield await readList<ExportedEntry>(
      db,
      `SELECT json_group_array(
         json_object('logNumber', e.logNumber, 'volume', m.volumeTenThousandths, 'date', e.date,
           ${PARTY_KINDS.map(kind => `'${kind}', ${kind}.name`).join(', ')})
         ORDER BY e.position
       ) AS list
       FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES}
       WHERE e.position IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(positions.slice(start, start + ENTRIES_PER_PAGE))],
    );
  }
}

async function* readEntries(db: Database, recap: Recap, task: Task) {
  const pacer = createPacer(task);
  let done = 0;
  for (const group of recap.groups) {
    let [count, volume] = [0, 0];
    for await (const page of entriesOf(db, recap, group)) {
      yield page;
      count += page.length;
      volume += page.reduce((sum, entry) => sum + entry.volume, 0);
      if (pacer.isDue()) {
        await pacer.pause((done + count) / recap.total.count);
      }
    }
    if (count !== group.count || volume !== group.volume) {
      throw new Error(`The entries of ${group.party.name} changed while they were being read`);
    }
    done += count;
  }
}

export const recapMethods = (db: Database): RecapRepo => ({
  recap: (groupBy, range) => readRecap(db, groupBy, range),
  recapNumbers: async (recap, group) => {
    const numbers: string[] = [];
    for await (const page of entriesOf(db, recap, group)) {
      numbers.push(...page.map(entry => entry.logNumber));
    }
    return numbers.sort();
  },
  recapEntries: (recap, task = {}) => readEntries(db, recap, task),
});
