import {PARTY_KINDS, type DateRange, type PartyKind, type Totals} from '../../models/entities';
import {mergeSorted} from '../../models/merge-sorted';
import type {ExportedEntry, Recap, RecapGroup, RecapRepo} from '../../models/repositories';
import {createPacer, type Task} from '../../models/task';
import {addTotals, NO_TOTALS} from '../../models/totals';
import type {SqlValue} from './connection';
import {onlyRow, type Database, type Sql} from './driver';
import {ENTRIES_WITH_LOGS, JOIN_PARTIES, whereEntries} from './entry-query';
import {selectInStretches} from './entry-stretches';
import {listParties} from './party-repo';
import {COUNT_AND_SUM} from './totals';

type PageQuery = {size: number; select: string};

const EXPORTED_ENTRIES: PageQuery = {
  size: 500,
  select: `
    SELECT json_group_array(
      json_object('logNumber', m.logNumber, 'volume', m.volumeTenThousandths, 'date', e.date,
        ${PARTY_KINDS.map(kind => `'${kind}', ${kind}.name`).join(', ')})
      ORDER BY e.position
    ) AS list
    FROM ${ENTRIES_WITH_LOGS} ${JOIN_PARTIES}`,
};

// Each behind its sort key and a tab, which no log number has and which sorts before any character.
const SORTED_NUMBERS: PageQuery = {
  size: 10_000,
  select: `
    SELECT json_group_array(m.naturalKey || char(9) || m.logNumber ORDER BY m.naturalKey, m.logNumber) AS list
    FROM ${ENTRIES_WITH_LOGS}`,
};

const readRecap = async (sql: Sql, groupBy: PartyKind, range: DateRange): Promise<Recap> => {
  const sums = new Map<string, Totals>();
  const rows = await selectInStretches<Totals & {id: string}>(
    sql,
    range,
    // The plus keeps SQLite from walking the party's whole index to spare a sort.
    where => `SELECT e.${groupBy}Id AS id, ${COUNT_AND_SUM} FROM ${ENTRIES_WITH_LOGS} ${where}
      GROUP BY +e.${groupBy}Id`,
  );
  rows.forEach(row => sums.set(row.id, addTotals(sums.get(row.id) ?? NO_TOTALS, row)));
  const parties = await listParties(sql, groupBy);
  const groups = parties.flatMap(party => {
    const sum = sums.get(party.id);
    return sum ? [{party, ...sum}] : [];
  });
  return {groupBy, range, groups, total: [...sums.values()].reduce(addTotals, NO_TOTALS)};
};

// As one JSON text, which crosses from SQLite several times faster than its rows would.
const readList = <Item>(db: Database, statement: string, params: SqlValue[]) =>
  db.read(
    async sql => JSON.parse(onlyRow(await sql<{list: string}>(statement, params)).list) as Item[],
  );

/** A group's entries in the order of recording, cut into pages. A page is one short statement. */
async function* pagesOf<Item>(
  db: Database,
  {groupBy, range}: Recap,
  {party}: RecapGroup,
  page: PageQuery,
) {
  const {where, params} = whereEntries({...range, [groupBy]: party});
  const positions = await readList<number>(
    db,
    `SELECT json_group_array(position) AS list
     FROM (SELECT position FROM LoadEntry e ${where} ORDER BY position)`,
    params,
  );
  for (let start = 0; start < positions.length; start += page.size) {
    yield await readList<Item>(
      db,
      `${page.select} WHERE e.position IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(positions.slice(start, start + page.size))],
    );
  }
}

// SQLite sorts each page. To sort a route's 300,000 logs at once, it would be busy for a second.
const readNumbers = async (db: Database, recap: Recap, group: RecapGroup) => {
  const pages: string[][] = [];
  for await (const page of pagesOf<string>(db, recap, group, SORTED_NUMBERS)) {
    pages.push(page);
  }
  const pacer = createPacer({});
  const numbers: string[] = [];
  for (const keyed of mergeSorted(pages)) {
    numbers.push(keyed.slice(keyed.indexOf('\t') + 1));
    if (pacer.isDue()) {
      await pacer.pause(0);
    }
  }
  return numbers;
};

async function* readEntries(db: Database, recap: Recap, task: Task) {
  const pacer = createPacer(task);
  let done = 0;
  for (const group of recap.groups) {
    let [count, volume] = [0, 0];
    for await (const page of pagesOf<ExportedEntry>(db, recap, group, EXPORTED_ENTRIES)) {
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
  recap: (groupBy, range) => db.read(sql => readRecap(sql, groupBy, range)),
  recapNumbers: (recap, group) => readNumbers(db, recap, group),
  recapEntries: (recap, task = {}) => readEntries(db, recap, task),
});
