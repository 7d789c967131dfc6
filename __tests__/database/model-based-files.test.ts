import {toImport, toRemoval, toUpdate, unitsAfter} from '../../models/import/batches';
import {createPlanner} from '../../models/import/planner';
import {toLogList} from '../../models/log-list/log-list';
import {EXPORT_COLUMNS, readEntries, savedEntryFiles} from '../../models/recap-files';
import {seededDice} from '../../scripts/support/invented-list';
import {openDatabase} from '../support/database';
import {bytesOf} from '../support/exports';
import {importInto} from '../support/lists';

const NUMBERS = Array.from({length: 14}, (_, at) => `L-${at + 10}`);
const SESSIONS = ['2027-01-05 Rakit', '2027-01-06 Rakit', '2027-01-06 Barge'];

/** What there should be, worked out anew from all that has happened. */
const replay = events => {
  const state = {logs: new Map(), entries: new Map(), dismissed: new Set()};
  events.forEach(({apply}) => apply(state));
  return state;
};
const addLogs = (logs, rows) => rows.forEach(([n, volume]) => logs.has(n) || logs.set(n, volume));
const takeOff = ({entries, dismissed}, n, session) => {
  if (entries.get(n)?.session === session) {
    dismissed.add(n + session);
  }
  entries.delete(n);
};

test.each([1, 2, 3, 4, 5, 6])(
  'taking back any file, in any order, leaves what there would be without it (seed %d)',
  async seed => {
    const {between, oneOf} = seededDice(seed);
    const database = await openDatabase();
    const {logs, sqlite} = database;
    let events = [];
    let now = replay(events);
    const seen = new Set();

    const sessionOf = text => database.session({date: text.slice(0, 10), unit: text.slice(11)});
    const idOf = n => sqlite.db.selectValue('SELECT id FROM LoadEntry WHERE logNumber = ?', n);
    const someRows = (odds = between(1, 6)) =>
      NUMBERS.filter((_, at) => at === 0 || between(0, odds) > 0).map(n => [
        n,
        oneOf([11_000, 12_345, 13_050]),
        oneOf(SESSIONS),
      ]);
    const planOf = async table => {
      const rows = table.map((cells, at) => ({number: at + 1, cells}));
      return (await createPlanner(toLogList({separator: null, rows})).plan(logs, {mode: 'add'}))
        .plan;
    };
    const tally = async () => (await logs.storedList()).tally;

    const operations = {
      /** A list, of which the clerk confirms some steps in some order. */
      async list() {
        const rows = someRows();
        const file = {fileName: 'list'};
        for (const step of oneOf(['i', 'i', 'u', 'r', 'ri', 'ui', 'iu', 'uri', 'ir'])) {
          const plan = await planOf([
            ['Tag', 'Vol'],
            ...rows.map(([n, volume]) => [n, volume / 10_000]),
          ]);
          const batch = {i: toImport, u: toUpdate, r: toRemoval}[step](plan, file);
          const {after} = await logs.previewImport(batch);
          file.batchId = await logs.importLogs(batch);
          expect(await tally()).toEqual(after);

          const listed = step === 'i' ? rows : rows.filter(([n]) => now.logs.has(n));
          const removed = (batch.removed ?? []).map(log => log.logNumber);
          expect(
            removed.filter(n => now.entries.has(n) || rows.some(([other]) => other === n)),
          ).toEqual([]);
          seen.add(removed.length > 0 && 'removed');
          events.push({
            file: file.batchId,
            apply(state) {
              addLogs(state.logs, listed);
              removed.forEach(n => state.logs.delete(n));
              rows.forEach(
                ([n, volume]) => step === 'u' && state.logs.has(n) && state.logs.set(n, volume),
              );
            },
          });
          now = replay(events);
        }
      },

      async export() {
        const rows = someRows(1);
        const volumes = oneOf(['file', 'list']);
        const plan = await planOf([
          EXPORT_COLUMNS,
          ...rows.map(([n, volume, session]) => [
            n,
            volume / 10_000,
            session.slice(0, 10),
            'Km 12',
            'Budi',
            'Hasan',
            session.slice(11),
          ]),
        ]);
        const file = await logs.importLogs(toImport(plan, {fileName: 'export', volumes}));
        expect(new Set((await tally()).units)).toEqual(new Set(unitsAfter(plan, volumes)));

        const refused = rows.filter(
          ([n, , session]) =>
            now.dismissed.has(n + session) && now.entries.get(n)?.session !== session,
        );
        const listed = rows.filter(row => !refused.includes(row) || now.entries.has(row[0]));
        const corrected = listed.filter(
          ([n, volume]) =>
            volumes === 'file' && !now.entries.has(n) && (now.logs.get(n) ?? volume) !== volume,
        );
        seen.add(refused.length > 0 && 'stays deleted');
        events.push({
          file,
          apply(state) {
            addLogs(state.logs, listed);
            corrected.forEach(([n, volume]) => state.logs.set(n, volume));
            for (const [n, , session] of rows) {
              if (refused.some(([other]) => other === n)) {
                state.dismissed.add(n + session);
              } else if (!state.entries.has(n)) {
                state.entries.set(n, {session});
              }
            }
          },
        });
      },

      /** Records a free log, or changes its entry. Either makes the entry the clerk's own. */
      async record(n = oneOf([...now.logs.keys()]), session = oneOf(SESSIONS)) {
        const before = now.entries.get(n);
        const note = before ? oneOf(['', 'split, "bad"\nend', '=1+1', '0012']) : '';
        if (n) {
          await (before
            ? logs.editEntry(idOf(n), {logNumber: n, session: await sessionOf(session), note})
            : logs.addEntry(n, await sessionOf(session)));
        }
        if (n && (before?.session !== session || (before.note ?? '') !== note)) {
          events.push({
            apply(state) {
              takeOff(state, n, before?.session === session ? '' : (before?.session ?? ''));
              state.entries.set(n, {session, note, isOwn: true});
            },
          });
        }
      },

      async remove([n, entry] = oneOf([...now.entries]) ?? []) {
        if (n) {
          await logs.deleteEntry(idOf(n));
          events.push({apply: state => takeOff(state, n, entry.session)});
        }
      },

      async takeBack(file = oneOf(events.flatMap(event => event.file ?? []))) {
        if (file) {
          const {after} = await logs.previewTakeBack(file);
          await logs.takeBack(file);
          expect(await tally()).toEqual(after);
          expect((await logs.earlierImports()).map(({id}) => id)).not.toContain(file);

          const place = events.findLastIndex(event => event.file === file);
          const without = replay(events.filter(event => event.file !== file));
          const kept = [...now.logs].filter(
            ([n]) => now.entries.get(n)?.isOwn && !without.logs.has(n),
          );
          seen.add(kept.length > 0 && 'kept');
          events[place] = {apply: state => addLogs(state.logs, kept)};
          events = events.filter(event => event.file !== file);
        }
      },

      async replaceAll() {
        const entries = (await readEntries(logs, await logs.recap('unit', {}))).flat();
        const files = await savedEntryFiles('saved', entries);
        const saved = now;
        await database.importLogs({NEW1: 5}, 'replace');
        for (const file of files) {
          await importInto(logs, bytesOf(file));
        }
        const apply = state => {
          addLogs(state.logs, [
            ['NEW1', 5],
            ...[...saved.logs].filter(([n]) => saved.entries.has(n)),
          ]);
          state.entries = new Map(saved.entries);
        };
        events = [{apply}];
      },
    };
    const bag = Object.entries({list: 5, export: 4, record: 4, remove: 12, takeBack: 7}).flatMap(
      ([name, weight]) => Array(weight).fill(name),
    );

    for (let step = 1; step <= 400; step++) {
      const name = step % 40 === 0 ? 'replaceAll' : oneOf(bag);
      await operations[name]();
      now = replay(events);
      const entries = await logs.listEntries({}, {limit: 99});
      expect({
        at: [step, name],
        logs: new Map(
          sqlite.db.selectArrays('SELECT logNumber, volumeTenThousandths FROM MasterLog'),
        ),
        entries: entries
          .map(entry => `${entry.logNumber} ${entry.date} ${entry.unit.name} ${entry.note ?? ''}`)
          .sort(),
      }).toEqual({
        at: [step, name],
        logs: now.logs,
        entries: [...now.entries]
          .map(([n, {session, note = ''}]) => `${n} ${session} ${note}`)
          .sort(),
      });
    }
    expect([...seen]).toEqual(expect.arrayContaining(['removed', 'stays deleted', 'kept']));
  },
);
