import fc from 'fast-check';
import {PARTY_KINDS} from '../../models/entities';
import {toBatch} from '../../models/log-list/import-plan';
import {normaliseLogNumber} from '../../models/log-number';
import {checkExport, findExportColumns} from '../../models/own-export/check-export';
import {planExport} from '../../models/own-export/plan-export';
import {csvFile, EXPORT_COLUMNS} from '../../models/recap-files';
import {workbookFile} from '../../services/workbook';
import {openDatabase} from '../support/database';
import {bytesOf} from '../support/exports';
import {fixture, parse, reasonsOf} from '../support/lists';

const bringBack = async (logs, content) => {
  const list = await parse(content);
  const plan = await planExport(await checkExport(list, findExportColumns(list)), 'add', logs);
  await logs.importLogs(toBatch(plan, 'export'));
  return plan;
};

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

test.each([
  ['CSV', csvFile],
  ['XLSX', workbookFile],
])('any %s export gives the same recaps on an empty phone, and once only', async (_, toFile) => {
  await fc.assert(
    fc.asyncProperty(entries, fc.constantFrom(...PARTY_KINDS), async (recorded, groupBy) => {
      const [before, after] = [await openDatabase(), await openDatabase()];
      await before.importLogs(Object.fromEntries(recorded.map(log => [log.logNumber, log.volume])));
      for (const {logNumber, session} of recorded) {
        await before.logs.addEntry(logNumber, await before.session(session));
      }
      const pages = before.logs.recapEntries(await before.logs.recap(groupBy, {}));
      const bytes = new Uint8Array(await bytesOf(toFile('recap', pages)));

      await bringBack(after.logs, bytes);
      expect(await bringBack(after.logs, bytes)).toMatchObject({
        added: [],
        otherVolumes: [],
        entries: {added: [], clashes: [], alreadyHere: recorded.length, isSavedAgain: false},
      });
      expect(await entriesOf(after.logs)).toEqual(await entriesOf(before.logs));
      expect(await recapsOf(after.logs)).toEqual(await recapsOf(before.logs));
    }),
    {seed: 14, numRuns: 200},
  );
});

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
  ...SAVED_AGAIN.map(name => [name, EXPORTED, true]),
  ...SAVED_AGAIN.map(name => [`released-${name}`, WITHOUT_ZEROS, true]),
])('%s comes back, and a spreadsheet’s hand in it is told', async (name, stored, isSavedAgain) => {
  const {logs} = await openDatabase();
  expect(await bringBack(logs, fixture(name, 'exports'))).toMatchObject({entries: {isSavedAgain}});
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
  const plan = await bringBack((await openDatabase()).logs, exportOf(...rows));
  expect(plan.entries.added.map(({session}) => session.date)).toEqual(dates);
  expect(reasonsOf(plan.invalid)).toEqual(invalid);
});

test('a row with a missing or overlong name is invalid, and adds no log', async () => {
  const {logs} = await openDatabase();
  const rows = ['Budi', '', 'x'.repeat(61)].map(
    (driver, at) => `A${at},1.5000,2027-01-06,Km 12,${driver},Hasan,BG 8`,
  );
  expect(reasonsOf((await bringBack(logs, exportOf(...rows))).invalid)).toEqual([
    '3 name-missing',
    '4 name-too-long',
  ]);
  expect(await logs.overview()).toEqual({logCount: 1, loaded: {count: 1, volume: 15_000}});
});
