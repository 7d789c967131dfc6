import {today} from '../../models/day';
import {faultOf, manyLogs, openDatabase} from '../support/database';

const numbersOf = rows => rows.map(({logNumber}) => logNumber);

test('%, _ and quotes are ordinary characters, and 007 is not 7', async () => {
  const {logs, importLogs, session} = await openDatabase();
  const numbers = ['A%1', 'A_1', "A'1", 'A"1', 'AB1', '007', '7'];
  await importLogs(Object.fromEntries(numbers.map(logNumber => [logNumber, 1])));
  for (const logNumber of numbers) {
    await logs.addEntry(logNumber, await session({driver: "'); DROP TABLE Party; --"}));
  }
  for (const search of ['a%', 'a_', "a'", 'a"', '00']) {
    const expected = numbers.filter(logNumber => logNumber.startsWith(search.toUpperCase()));
    expect(numbersOf((await logs.suggest(search, 10)).matches)).toEqual(expected);
    expect(numbersOf(await logs.listEntries({search}, {limit: 10}))).toEqual(expected);
  }
});

test('the largest volumes sum exactly', async () => {
  const {logs, importLogs, session} = await openDatabase();
  await importLogs({A1: 10_000_000_000, A2: 9_999_999_999});
  await logs.addEntry('A1', await session());
  expect((await logs.addEntry('A2', await session())).figures.session).toEqual({
    count: 2,
    volume: 19_999_999_999,
  });
});

test('entries come newest first, whatever their dates or edits', async () => {
  const {logs, importLogs, session} = await openDatabase();
  await importLogs(manyLogs(5));
  const {entry} = await logs.addEntry('L3', await session({date: '2027-02-01'}));
  for (const logNumber of ['L1', 'L5', 'L2']) {
    await logs.addEntry(logNumber, await session());
  }
  await logs.editEntry(entry.id, {logNumber: 'l3', session: entry, note: ' split '});

  expect(numbersOf(await logs.listEntries({}, {limit: 3}))).toEqual(['L2', 'L5', 'L1']);
  expect((await logs.listEntries({}, {limit: 9}))[3]).toMatchObject({
    logNumber: 'L3',
    note: 'split',
  });
});

test('a name is found in any case, and belongs to one kind', async () => {
  const {parties} = await openDatabase();
  const budi = await parties.findOrCreate('driver', 'Budi');
  expect(await parties.findOrCreate('driver', ' budi ')).toEqual(budi);
  expect((await parties.findOrCreate('captain', 'Budi')).id).not.toBe(budi.id);
  expect(await faultOf(parties.findOrCreate('driver', ' '))).toEqual({code: 'name-invalid'});

  await parties.rename(budi.id, 'BUDI');
  expect(await parties.list('driver')).toEqual([{id: budi.id, name: 'BUDI'}]);
});

test('the session is remembered through Replace all, and loses a deleted party', async () => {
  const {parties, prefs, importLogs, session} = await openDatabase();
  expect(await prefs.load()).toEqual({date: today(), dateChosenAt: null, usesNumberPad: false});
  const saved = {...(await session()), dateChosenAt: 1_799_000_000_000, usesNumberPad: true};
  await prefs.save(saved);
  await importLogs(manyLogs(1), 'replace');
  expect(await prefs.load()).toEqual(saved);

  await parties.remove(saved.driver.id);
  expect(await prefs.load()).toEqual({...saved, driver: undefined});
});

test('an import is recorded with its counts', async () => {
  const {logs, sqlite} = await openDatabase();
  await logs.importLogs({fileName: '007.csv', mode: 'add', logs: [], skipped: 3, invalid: 1});
  expect(
    sqlite.db.selectArrays('SELECT fileName, mode, added, skipped, invalid FROM ImportBatch'),
  ).toEqual([['007.csv', 'add', 0, 3, 1]]);
});

test('names sort as people count', async () => {
  const {parties} = await openDatabase();
  const names = ['Émile', 'Eva', 'truck 2', 'Truck 09', 'Truck 10', 'Zain'];
  for (const name of [...names].reverse()) {
    await parties.findOrCreate('unit', name);
  }
  expect((await parties.list('unit')).map(({name}) => name)).toEqual([
    'Eva',
    'Émile',
    ...names.slice(2),
  ]);
});

test('joining two names moves the entries and the remembered session, within one kind only', async () => {
  const {logs, parties, prefs, importLogs, session} = await openDatabase();
  await importLogs(manyLogs(2));
  const [right, misspelt] = [await session(), await session({driver: 'Bdui'})];
  await logs.addEntry('L1', right);
  await logs.addEntry('L2', misspelt);
  await prefs.save({...misspelt, dateChosenAt: null, usesNumberPad: false});

  expect(await faultOf(parties.join(misspelt.driver.id, right.captain.id))).toEqual({
    code: 'failed',
  });
  await parties.join(misspelt.driver.id, right.driver.id);
  expect((await logs.sessionFigures(right)).session.count).toBe(2);
  expect([await parties.list('driver'), (await prefs.load()).driver]).toEqual([
    [right.driver],
    right.driver,
  ]);
});
