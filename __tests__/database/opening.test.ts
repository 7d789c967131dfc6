import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {DamageError} from '../../models/errors';
import {openRepositories} from '../../services/database';
import {MIGRATIONS} from '../../services/database/migrations';
import {faultOf, manyLogs, openDatabase, sqliteOnFile} from '../support/database';

const versionOf = ({db}) => db.selectValue('PRAGMA user_version');
const openWith = (sqlite, migrations) => openRepositories(async () => sqlite, {migrations});

const fixture = name => sqliteOnFile(readFileSync(join(__dirname, '../fixtures/databases', name)));

test('a new database has its tables, with foreign keys on', async () => {
  const {sqlite} = await openDatabase();
  const tables = sqlite.db.selectValues(
    "SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name",
  );
  expect(tables).toEqual([
    'EntryRecord',
    'ImportBatch',
    'LoadEntry',
    'LogRecord',
    'MasterLog',
    'Party',
    'Preferences',
  ]);
  expect([versionOf(sqlite), sqlite.db.selectValue('PRAGMA foreign_keys')]).toEqual([
    MIGRATIONS.length,
    1,
  ]);
});

test('a migration commits with its version or not at all', async () => {
  const {sqlite} = await openDatabase();
  const next = [...MIGRATIONS, ['CREATE TABLE Later (id TEXT)']];
  sqlite.failNext(/user_version =/);
  expect(await faultOf(openWith(sqlite, next))).toBe('cannot-open');
  expect(versionOf(sqlite)).toBe(MIGRATIONS.length);

  await openWith(sqlite, next);
  expect(versionOf(sqlite)).toBe(next.length);
});

test('a database newer than the app is refused and left alone', async () => {
  const {sqlite, importLogs} = await openDatabase();
  await importLogs(manyLogs(3));
  sqlite.db.exec('PRAGMA user_version = 999');
  const before = sqlite.dump();
  expect(await faultOf(openWith(sqlite))).toBe('newer-than-app');
  expect([sqlite.dump(), versionOf(sqlite)]).toEqual([before, 999]);
});

test('a commit is synced to the disk, down to the deletion of its journal', async () => {
  const {sqlite, importLogs} = await openDatabase(fixture('version-1.sqlite'));
  await importLogs(manyLogs(3));
  const EXTRA = 3;
  expect(sqlite.db.selectValue('PRAGMA synchronous')).toBe(EXTRA);
  expect(sqlite.db.selectValue('PRAGMA fullfsync')).toBe(1);
});

test('a file that is no database is refused as damaged, again and again, not recreated', async () => {
  const sqlite = sqliteOnFile(Buffer.alloc(8192, 'x'));
  await expect(openWith(sqlite)).rejects.toThrow(DamageError);
  await expect(openWith(sqlite)).rejects.toThrow(DamageError);
  expect(sqlite.bytes()).toEqual(Buffer.alloc(8192, 'x'));
});

test('a damaged file is not migrated', async () => {
  const sqlite = fixture('version-1.sqlite');
  const damaged = Buffer.from(sqlite.bytes().fill(0, sqlite.bytes().length - 4096));
  const next = [...MIGRATIONS, ['CREATE TABLE Later (id TEXT)']];
  await expect(openWith(sqlite, next)).rejects.toThrow(DamageError);
  expect(sqlite.bytes().equals(damaged)).toBe(true);
});

test('damage that only a migration runs into is told as damage', async () => {
  const {sqlite} = await openDatabase();
  sqlite.failNext(/Later/, 'database disk image is malformed');
  const next = [...MIGRATIONS, ['CREATE TABLE Later (id TEXT)']];
  await expect(openWith(sqlite, next)).rejects.toThrow(DamageError);
  expect(versionOf(sqlite)).toBe(MIGRATIONS.length);
});

// Written by version 1. Never regenerate it: every later version has to open it whole.
test('the version 1 database opens whole', async () => {
  const file = fixture('version-1.sqlite');
  const {logs, parties, prefs} = await openDatabase(file);
  const named = name => expect.objectContaining({name});

  expect(await logs.overview()).toEqual({logCount: 12, loaded: {count: 4, volume: 43_440}});
  expect(
    (await logs.listEntries({}, {limit: 10})).map(e => [
      e.logNumber,
      e.volume,
      e.date,
      e.driver.name,
      e.unit.name,
      e.note,
    ]),
  ).toEqual([
    ['LG-005', 10_050, '2027-01-06', 'None', 'Rakit 3', null],
    ['LG-003', 50, '2027-01-06', 'None', 'Rakit 3', null],
    ['LG-002', 21_000, '2027-01-05', 'João', 'BG Sinar 8', 'Split end'],
    ['LG-001', 12_340, '2027-01-05', 'João', 'BG Sinar 8', null],
  ]);
  expect(await prefs.load()).toEqual({
    date: '2027-01-06',
    dateChosenAt: null,
    usesNumberPad: false,
    route: named('Km 12'),
    driver: named('None'),
    captain: named('Hasan'),
    unit: named('Rakit 3'),
  });
  expect((await parties.listUsage()).map(({name, entryCount}) => `${name} ${entryCount}`)).toEqual([
    'BG Sinar 8 2',
    'Hasan 4',
    'João 2',
    'Km 12 4',
    'Km 40 0',
    'None 2',
    'Rakit 3 2',
  ]);
  expect(
    file.db.selectArray(
      "SELECT species, lengthCm, diameterCm FROM MasterLog WHERE logNumber = 'LG-010'",
    ),
  ).toEqual(['Meranti', 890, 59]);
  expect(
    file.db.selectArrays('SELECT fileName, added, skipped FROM ImportBatch ORDER BY id'),
  ).toEqual([
    ['ten-logs.csv', 10, 0],
    ['overlap.xlsx', 2, 3],
  ]);
  expect((await faultOf(logs.addEntry('LG-001', await prefs.load()))).code).toBe('already-loaded');
});
