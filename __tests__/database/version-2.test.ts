import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {faultOf, openDatabase, sqliteOnFile} from '../support/database';

const fixture = version =>
  sqliteOnFile(readFileSync(join(__dirname, `../fixtures/databases/version-${version}.sqlite`)));

const found = async (logs, typed) =>
  (await logs.suggest(typed, 10)).map(({logNumber, unit}) => [logNumber, unit]);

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
