import fc from 'fast-check';
import {PARTY_KINDS} from '../../models/entities';
import {otherVolumes} from '../../models/import/batches';
import {withStatus} from '../../models/import/plan';
import {normaliseLogNumber} from '../../models/log-number';
import {EXPORT_COLUMNS, savedEntryFiles} from '../../models/recap-files';
import {exportRecap} from '../../scripts/support/export-recap';
import {openDatabase} from '../support/database';
import {bytesOf} from '../support/exports';
import {fixture, importInto, reasonsOf} from '../support/lists';

const entriesOf = async logs =>
  (await logs.listEntries({}, {limit: 1000}))
    .map(entry =>
      [
        entry.logNumber,
        entry.volume,
        entry.date,
        ...PARTY_KINDS.map(kind => entry[kind].name),
      ].join('|'),
    )
    .sort();

/** What Recap shows under each grouping. */
const recapsOf = async logs => {
  const shown = [];
  for (const kind of PARTY_KINDS) {
    const recap = await logs.recap(kind, {});
    shown.push(recap.total);
    for (const group of recap.groups) {
      shown.push({
        ...group,
        party: group.party.name,
        numbers: await logs.recapNumbers(recap, group),
      });
    }
  }
  return shown;
};

const AWKWARD = [
  ...['Total', 'Jumlah', 'Log No', 'volumeM3', '1', '2', '3', '0012', '1.10', '12E3', '1/2'],
  ...['MAR-01', '123456789012345678', '=1+1', "'=A1", "'7", '+62 81', '-5', '@a'],
  ...['a,b', 'a;b', '12"', '"x"', 'Émile', 'TRUE', '2027-01-06', '<A&B>', '_x0041_', '-', '0'],
];
const text = fc.oneof(
  fc.constantFrom(...AWKWARD),
  fc.stringMatching(/^[\w=+'",;./-]{1,2}( [a-z\d]{1,3})?$/),
);
const entries = fc.uniqueArray(
  fc.record({
    logNumber: text.map(normaliseLogNumber),
    volume: fc.oneof(fc.nat(99_999), fc.constantFrom(0, 10_000, 20_000, 30_000, 10_050)),
    session: fc.record({
      date: fc.constantFrom('2027-01-06', '2027-06-01', '2026-12-31'),
      ...Object.fromEntries(PARTY_KINDS.map(kind => [kind, text])),
    }),
  }),
  {selector: ({logNumber}) => logNumber, minLength: 1, maxLength: 25},
);

test.each(['csv', 'workbook'])(
  'any %s export gives the same recaps on an empty phone, and once only',
  async format => {
    await fc.assert(
      fc.asyncProperty(entries, fc.constantFrom(...PARTY_KINDS), async (recorded, groupBy) => {
        const [before, after] = [await openDatabase(), await openDatabase()];
        await before.importLogs(
          Object.fromEntries(recorded.map(log => [log.logNumber, log.volume])),
        );
        for (const {logNumber, session} of recorded) {
          await before.logs.addEntry(logNumber, await before.session(session));
        }
        const bytes = bytesOf(
          await exportRecap(before.logs, await before.logs.recap(groupBy, {}), format),
        );

        await importInto(after.logs, bytes);
        const again = await importInto(after.logs, bytes);
        expect(again.rows).toMatchObject(
          recorded.map(() => ({status: 'skipped', group: 'imported', isSavedAgain: false})),
        );
        expect(otherVolumes(again)).toEqual([]);
        expect(await entriesOf(after.logs)).toEqual(await entriesOf(before.logs));
        expect(await recapsOf(after.logs)).toEqual(await recapsOf(before.logs));
      }),
      {seed: 14, numRuns: 200},
    );
  },
);

const EXPORTED = [
  '0012|15000|2027-01-06|Km 12|Budi|Hasan|Total',
  '=A1|5|2027-01-06|Km 12|Budi|Hasan|Total',
  'LG-7|29107|2027-02-01|+3, "hulu"|None|Émile|08',
];
// Version 1.0.0 did not guard the zeros, so the spreadsheet has dropped them.
const WITHOUT_ZEROS = EXPORTED.map(entry => entry.replace(/^00|0(?=8$)/, ''));
const SAVED_AGAIN = [
  'saved-again.csv',
  'saved-again-id.csv',
  'saved-again.xls',
  'saved-again.xlsx',
];

test.each([
  ['released.csv', EXPORTED, false],
  ['released-1.1.0.xlsx', EXPORTED, false],
  ...SAVED_AGAIN.map(name => [name, EXPORTED, true]),
  ...SAVED_AGAIN.map(name => [`released-${name}`, WITHOUT_ZEROS, true]),
])('%s comes back, and a spreadsheet’s hand in it is told', async (name, stored, isSavedAgain) => {
  const {logs} = await openDatabase();
  const {rows} = await importInto(logs, fixture(name, 'exports'));
  expect(rows.some(row => row.isSavedAgain)).toBe(isSavedAgain);
  expect(await entriesOf(logs)).toEqual(stored);
});

const exportOf = (...rows) => [EXPORT_COLUMNS, ...rows].join('\n');

test.each([
  ['06/01/2027 13/01/2027', ['2027-01-06', '2027-01-13'], []],
  ['1/6/2027 1/13/2027', ['2027-01-06', '2027-01-13'], []],
  ['05.05.2027 2027/1/6', ['2027-01-06', '2027-05-05'], []],
  ['06/01/2027 07/01/2027', [], ['2 date-ambiguous', '3 date-ambiguous']],
  ['06/01/2027 2027-01-13', ['2027-01-13'], ['2 date-ambiguous']],
  ['2027-02-30 soon ', [], ['2 date-unreadable', '3 date-unreadable', '4 date-missing']],
])('the dates %j are read only where the file settles them', async (texts, dates, invalid) => {
  const rows = texts.split(' ').map((date, at) => `A${at},1.5000,${date},Km 12,Budi,Hasan,BG 8`);
  const plan = await importInto((await openDatabase()).logs, exportOf(...rows));
  expect(
    withStatus(plan, 'added')
      .map(({session}) => session.date)
      .sort(),
  ).toEqual(dates);
  expect(reasonsOf(withStatus(plan, 'invalid'))).toEqual(invalid);
});

test('a row with a missing or overlong name is invalid, and adds no log', async () => {
  const {logs} = await openDatabase();
  const rows = ['Budi', '', 'x'.repeat(61)].map(
    (driver, at) => `A${at},1.5000,2027-01-06,Km 12,${driver},Hasan,BG 8`,
  );
  expect(reasonsOf(withStatus(await importInto(logs, exportOf(...rows)), 'invalid'))).toEqual([
    '3 name-missing',
    '4 name-too-long',
  ]);
  expect(await logs.overview()).toEqual({logCount: 1, loaded: {count: 1, volume: 15_000}});
});

test.each([
  ['over 50,000 entries', 50_001, null, 2],
  ['notes of over 20 MB', 3600, '木'.repeat(2000), 2],
])('%s are saved in files that Import takes back', async (_, count, note, fileCount) => {
  const session = {date: '2027-01-06', route: 'Km 12', driver: 'Budi', captain: '?', unit: 'BG 8'};
  const saved = Array.from({length: count}, (__, at) => ({
    logNumber: `A${at}`,
    volume: 10_001,
    ...session,
    note,
  }));
  const files = await savedEntryFiles('saved', saved);
  const {logs} = await openDatabase();
  for (const file of files) {
    await importInto(logs, bytesOf(file));
  }
  expect([files.length, await logs.totals({})]).toEqual([
    fileCount,
    {count, volume: count * 10_001},
  ]);
  expect(await logs.listEntries({}, {limit: 1})).toMatchObject([{note}]);
});
