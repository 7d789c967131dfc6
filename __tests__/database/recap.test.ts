import {CancelledError} from '../../models/errors';
import {readEntries} from '../../models/recap-files';
import {manyLogs, openDatabase} from '../support/database';

const COUNT = 25_000;
const volumeOf = n => 10_000 + n;
const numbersFrom = (first, step) =>
  Array.from({length: Math.floor((COUNT - first) / step) + 1}, (_, i) => first + i * step);
const totalsOf = numbers => ({
  count: numbers.length,
  volume: numbers.reduce((sum, n) => sum + volumeOf(n), 0),
});

// Odd logs are on Truck 10 and even ones on Truck 2.
let database;
beforeAll(async () => {
  database = await openDatabase();
  await database.importLogs(manyLogs(COUNT));
  const {route, driver, captain, unit: odd} = await database.session({unit: 'Truck 10'});
  const {unit: even} = await database.session({unit: 'Truck 2'});
  await database.sqlite.execute(
    `INSERT INTO LoadEntry
       (id, masterLogId, logNumber, date, routeId, driverId, captainId, unitId, createdAt, updatedAt)
     SELECT id, id, logNumber, '2027-01-06', ?, ?, ?, iif(volumeTenThousandths % 2, ?, ?), '', ''
     FROM MasterLog ORDER BY volumeTenThousandths DESC`,
    [route, driver, captain, odd, even].map(({id}) => id),
  );
});
afterEach(() => {
  database.sqlite.intercept = null;
});

test('a recap counts every entry once, with its groups in natural order', async () => {
  expect(await database.logs.recap('unit', {})).toMatchObject({
    groups: [
      {party: {name: 'Truck 2'}, ...totalsOf(numbersFrom(2, 2))},
      {party: {name: 'Truck 10'}, ...totalsOf(numbersFrom(1, 2))},
    ],
    total: totalsOf(numbersFrom(1, 1)),
  });
});

test('a write waits until the whole recap has been read', async () => {
  const [{id, ...entry}] = await database.logs.listEntries({}, {limit: 1});
  const move = date =>
    database.logs.editEntry(id, {logNumber: entry.logNumber, session: {...entry, date}, note: ''});
  const [{total}] = await Promise.all([
    database.logs.recap('unit', {to: entry.date}),
    move('2027-01-07'),
  ]);
  await move(entry.date);
  expect(total.count).toBe(COUNT);
});

test("a group's numbers are in natural order", async () => {
  const recap = await database.logs.recap('route', {});
  const numbers = await database.logs.recapNumbers(recap, recap.groups[0]);
  expect(numbers.join()).toBe(Object.keys(manyLogs(COUNT)).join());
});

test('an export has the groups in turn, each in the order of recording', async () => {
  const entries = (await readEntries(database.logs, await database.logs.recap('unit', {}))).flat();
  const recorded = [...numbersFrom(2, 2).reverse(), ...numbersFrom(1, 2).reverse()];
  expect(entries.map(({logNumber, volume}) => `${logNumber} ${volume}`).join()).toBe(
    recorded.map(n => `L${n} ${volumeOf(n)}`).join(),
  );
});

test.each([
  ['recap', ({logs}) => logs.recap('unit', {})],
  ['block', ({logs}, recap) => logs.recapNumbers(recap, recap.groups[0])],
  ['export', ({logs}, recap) => readEntries(logs, recap)],
])('a %s that nobody waits for gives up its turn', async (_, read) => {
  const recap = await database.logs.recap('route', {});
  const controller = new AbortController();
  database.sqlite.intercept = jest.fn();
  const reading = read(database.until(controller.signal), recap);
  controller.abort();
  await expect(reading).rejects.toThrow(CancelledError);
  expect(database.sqlite.intercept).not.toHaveBeenCalled();
});

test.each([
  ['deleted', 'DELETE FROM LoadEntry WHERE logNumber = ?'],
  ['corrected', 'UPDATE MasterLog SET volumeTenThousandths = 1 WHERE logNumber = ?'],
])(
  'an export fails rather than differ from its summary when a log is %s meanwhile',
  async (_, change) => {
    const {logs, importLogs, session, sqlite} = await openDatabase();
    await importLogs({A1: 10_000, B1: 20_000});
    await logs.addEntry('A1', await session({unit: 'A'}));
    await logs.addEntry('B1', await session({unit: 'B'}));
    const recap = await logs.recap('unit', {});
    await sqlite.execute(change, ['B1']);
    await expect(readEntries(logs, recap)).rejects.toThrow('read-failed');
  },
);
