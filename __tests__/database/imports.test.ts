import {faultOf, manyLogs, openDatabase, toLogs} from '../support/database';

const SESSION = {
  date: '2027-01-05',
  route: 'Km 9',
  driver: 'Agus',
  captain: 'Eko',
  unit: 'Rakit 3',
};

const batchOf = (volumes, loaded, mode = 'add') => ({
  ...{fileName: 'export.csv', mode, skipped: 0, invalid: 0},
  logs: toLogs(volumes),
  entries: loaded.map(logNumber => ({logNumber, session: SESSION})),
});

const populated = async (count = 2500) => {
  const database = await openDatabase();
  await database.importLogs(manyLogs(count));
  await database.logs.addEntry('L1', await database.session());
  return database;
};

test('Replace all leaves the tables, indexes and triggers as they were made', async () => {
  const {logs, sqlite, importLogs, session} = await populated();
  const schema = () => sqlite.db.selectValues('SELECT sql FROM sqlite_schema ORDER BY name');
  const before = schema();
  await importLogs(manyLogs(3), 'replace');
  expect(schema()).toEqual(before);

  await logs.addEntry('L1', await session());
  expect((await faultOf(logs.addEntry('L1', await session()))).code).toBe('already-loaded');
  expect((await logs.leftTotals()).count).toBe(2);
});

test('the progress of Replace all moves while it deletes, and never back', async () => {
  const {logs, sqlite} = await populated(6000);
  const fractions = [];
  let whenDeleted;
  sqlite.intercept = sql => {
    whenDeleted ??= /INSERT INTO ImportBatch/.test(sql) ? [...fractions] : undefined;
  };
  const volumes = manyLogs(1500, 'N');
  await logs.importLogs(batchOf(volumes, Object.keys(volumes), 'replace'), fraction =>
    fractions.push(fraction),
  );

  expect(new Set(whenDeleted).size).toBeGreaterThan(5);
  expect(whenDeleted.at(-1)).toBeCloseTo(0.25, 1);
  expect(fractions).toEqual([...fractions].sort((a, b) => a - b));
  expect(fractions.at(-1)).toBeGreaterThan(0.8);
});

test.each([
  ['adds a log that has come since', batchOf({N1: 1, L2: 1}, [])],
  ['loads a log that has been loaded since', batchOf({N1: 1}, ['N1', 'L1'])],
  ['loads a log that has gone since', batchOf({N1: 1}, ['N1', 'GONE'])],
  [
    'removes a log that has been loaded since',
    {...batchOf({}, []), removed: toLogs({L1: 1, L2: 1})},
  ],
])('a stale plan that %s changes nothing', async (_, batch) => {
  const {logs, sqlite} = await populated(3);
  const before = sqlite.dump();
  expect([await faultOf(logs.importLogs(batch)), sqlite.dump()]).toEqual([
    {code: 'failed'},
    before,
  ]);
});

test('a unit’s change adds up over many statements', async () => {
  const {logs} = await openDatabase();
  const volumes = manyLogs(2500);
  await logs.importLogs(batchOf(volumes, Object.keys(volumes)));
  const corrected = toLogs(volumes).map(log => ({...log, volume: log.volume + 2}));
  const before = (await logs.overview()).loaded.volume;

  const update = {...batchOf({}, []), updated: corrected};
  expect(await logs.previewImport(update)).toMatchObject({
    before: {units: [{name: 'Rakit 3', count: 2500, volume: before}]},
    after: {units: [{name: 'Rakit 3', count: 2500, volume: before + 5000}]},
  });
  expect((await logs.overview()).loaded.volume).toBe(before);
  await logs.importLogs(update);
  expect((await logs.overview()).loaded).toEqual({count: 2500, volume: before + 5000});
});

test('earlier imports come newest first, without those that changed nothing', async () => {
  const {logs} = await populated(3);
  await logs.importLogs({...batchOf({N1: 5}, []), fileName: 'later.csv', skipped: 1});
  await logs.importLogs({...batchOf({}, []), fileName: 'nothing-new.csv'});
  expect(await logs.earlierImports()).toMatchObject([
    {fileName: 'later.csv', logs: {count: 1, volume: 5}},
    {fileName: 'list.csv', logs: {count: 3}},
  ]);
});
