import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {openRepositories} from '../../services/database';
import {MIGRATIONS} from '../../services/database/migrations';
import {createSqlite, faultOf, openDatabase, sqliteOnFile} from '../support/database';

const fixture = version =>
  sqliteOnFile(readFileSync(join(__dirname, `../fixtures/databases/version-${version}.sqlite`)));

const found = async (logs, typed) =>
  (await logs.suggest(typed, 10)).matches.map(({logNumber, unit}) => [logNumber, unit]);

test('version 1’s logs are found by their endings, and known to be loaded or left', async () => {
  const {logs} = await openDatabase(fixture(1));
  expect(await found(logs, '2')).toEqual([
    ['LG-012', null],
    ['LG-002', 'BG Sinar 8'],
  ]);
  expect(await found(logs, 'lg010')).toEqual([['LG-010', null]]);
  expect((await logs.listLeft(3)).map(({logNumber}) => logNumber)).toEqual([
    'LG-004',
    'LG-006',
    'LG-007',
  ]);
  expect((await logs.leftTotals()).count).toBe(8);
});

test('version 1’s None of each language becomes one party, with all its entries', async () => {
  const sqlite = fixture(1);
  sqlite.db.exec(`
    INSERT INTO Party VALUES ('d', 'driver', 'Tidak ada', 'tidak ada'), ('c', 'captain', 'Tidak ada', 'tidak ada');
    UPDATE LoadEntry SET driverId = 'd', captainId = 'c' WHERE logNumber = 'LG-001';
    UPDATE Preferences SET lastDriverId = 'd'`);
  const {parties, prefs} = await openDatabase(sqlite);

  const nones = (await parties.listUsage()).filter(({name}) => /None|Tidak/.test(name));
  expect(nones.map(({kind, name, entryCount}) => [kind, name, entryCount])).toEqual([
    ['driver', 'None', 3],
    ['captain', 'Tidak ada', 1],
  ]);
  expect((await prefs.load()).driver.name).toBe('None');
  expect((await parties.findOrCreate('captain', 'None')).id).toBe('c');
});

// Written by version 2. Never regenerate it: every later version has to open it whole.
test('the version 2 database opens whole', async () => {
  const {logs, prefs} = await openDatabase(fixture(2));
  expect(await logs.overview()).toEqual({logCount: 5, loaded: {count: 2, volume: 33_340}});
  expect(
    (await logs.listEntries({}, {limit: 9})).map(e => [
      e.logNumber,
      e.date,
      e.driver.name,
      e.unit.name,
      e.note,
    ]),
  ).toEqual([
    ['125/A', '2027-01-06', 'Tidak ada', 'Rakit 3', 'Split end'],
    ['007', '2027-01-05', 'João', 'BG Sinar 8', null],
  ]);
  expect((await logs.listLeft(9)).map(({logNumber, volume}) => [logNumber, volume])).toEqual([
    ['1702A13ABCD0000000012345', 29_100],
    ['LG-9', 50],
    ['LG-10', 10_050],
  ]);
  expect(await found(logs, '125a')).toEqual([['125/A', 'Rakit 3']]);
  const preferences = await prefs.load();
  expect(preferences).toMatchObject({
    date: '2027-01-06',
    dateChosenAt: 1_799_200_000_000,
    usesNumberPad: true,
    unit: {name: 'Rakit 3'},
  });
  expect((await faultOf(logs.addEntry('007', preferences))).code).toBe('already-loaded');
});

test('every one of 4,500 logs of version 1 is migrated', async () => {
  const sqlite = createSqlite();
  await openRepositories(async () => sqlite, {migrations: MIGRATIONS.slice(0, 1)});
  sqlite.db.exec(`
    INSERT INTO ImportBatch VALUES ('b', 'list.csv', 'add', 4500, 0, 0, '');
    INSERT INTO Party VALUES ('p', 'unit', 'Rakit', 'rakit');
    WITH RECURSIVE n(i) AS (SELECT 1001 UNION ALL SELECT i + 1 FROM n WHERE i < 5500)
    INSERT INTO MasterLog SELECT i, 'LG-' || i, i, NULL, NULL, NULL, 'b', '' FROM n;
    INSERT INTO LoadEntry VALUES (1, 'e', '5500', 'LG-5500', '2027-01-06', 'p', 'p', 'p', 'p', NULL, 'x', 'x')`);
  const {logs} = await openDatabase(sqlite);
  expect([await found(logs, '5500'), await found(logs, '3333')]).toEqual([
    [['LG-5500', 'Rakit']],
    [['LG-3333', null]],
  ]);
  expect((await logs.leftTotals()).count).toBe(4499);
});

// Written by version 2: a list, an export of A1, A2 and B1, a note on A2, and A3 recorded.
describe('an import of version 2', () => {
  const numbersOf = async logs => (await logs.listEntries({}, {limit: 9})).map(e => e.logNumber);

  test('that brought entries can be taken back, but for the clerk’s own work', async () => {
    const {logs} = await openDatabase(fixture('2-with-export'));
    const [exported] = await logs.earlierImports();
    expect(exported).toMatchObject({fileName: 'other-phone.csv', entries: 3, logs: {count: 1}});
    await logs.takeBack(exported.id);
    expect([await numbersOf(logs), (await logs.overview()).logCount]).toEqual([['A3', 'A2'], 5]);
  });

  test('that brought the list leaves the logs that the export needs, until that goes too', async () => {
    const {logs} = await openDatabase(fixture('2-with-export'));
    const [exported, list] = await logs.earlierImports();
    await logs.takeBack(list.id);
    expect(await logs.overview()).toEqual({logCount: 4, loaded: {count: 4, volume: 70_000}});
    await logs.takeBack(exported.id);
    expect(await logs.overview()).toEqual({logCount: 2, loaded: {count: 2, volume: 55_000}});
  });
});

// Written by version 3: a list of A1 to A5, a revision that corrects A1 and drops A5, an export of
// A2 and A3, the entry of A3 deleted, and A1 recorded. Never regenerate it.
test('the version 3 database opens whole, with what each file did', async () => {
  const {logs, prefs} = await openDatabase(fixture(3));
  expect(await logs.listEntries({}, {limit: 9})).toMatchObject([
    {logNumber: 'A1', volume: 15_000, unit: {name: 'BG Sinar 8'}},
    {logNumber: 'A2', volume: 20_000, unit: {name: 'Rakit 3'}, note: 'Split end'},
  ]);
  expect((await prefs.load()).driver.name).toBe('João');
  expect(await logs.knownEntries()).toContainEqual(
    expect.objectContaining({state: 'dismissed', logNumbers: ['A3']}),
  );
  const [exported, revision] = await logs.earlierImports();
  await logs.takeBack(revision.id);
  await logs.takeBack(exported.id);
  expect(await logs.overview()).toEqual({logCount: 5, loaded: {count: 1, volume: 10_000}});
});
