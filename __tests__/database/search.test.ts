import {matchedSpan} from '../../models/log-search';
import {manyLogs, openDatabase} from '../support/database';

const listOf = async (numbers, loaded = []) => {
  const database = await openDatabase();
  await database.importLogs(Object.fromEntries(numbers.map(logNumber => [logNumber, 10_050])));
  const session = await database.session();
  for (const logNumber of loaded) {
    await database.logs.addEntry(logNumber, session);
  }
  const found = async typed =>
    (await database.logs.suggest(typed, 10)).matches.map(
      ({logNumber, unit}) => logNumber + (unit ? '*' : ''),
    );
  return {...database, found};
};

test('the exact match, then prefixes, then endings, each with its loadable logs first', async () => {
  const {found} = await listOf(
    ['12', '120', '121', '1200', '112', 'A-12', '1-2', '13', '2125'],
    ['12', '120', '112'],
  );
  expect(await found(' 12')).toEqual(['12*', '121', '1200', '120*', '1-2', 'A-12', '112*']);
});

test.each([
  ['125a', '125/A', '125/A'],
  ['125/a', 'KT 125 A', '125 A'],
  ['12345', '1702A13ABCD0000000012345', '12345'],
  ['é1', 'LG-É.1', 'É.1'],
  ['𠮷7', 'A𠮷-7', '𠮷-7'],
  ['lg-0', 'LG-001', 'LG-0'],
  [']C0LG-001', 'LG-001', 'LG-001'],
  ['0590123', '590123', '590123'],
])('%s finds %s, and marks %s', async (typed, logNumber, marked) => {
  const {found} = await listOf([logNumber, 'OTHER-9']);
  expect(await found(typed)).toEqual([logNumber]);
  const {from, to} = matchedSpan(logNumber, typed.toUpperCase());
  expect(logNumber.slice(from, to)).toBe(marked);
});

test('punctuation alone, % and _ match no ending', async () => {
  const {found} = await listOf(['A-1', 'AB1']);
  expect(await Promise.all(['-', '%', '%1', '_1'].map(found))).toEqual([[], [], [], []]);
});

test('loaded logs do not fill the suggestions, and a shared start does not hide an ending', async () => {
  const numbers = Object.keys(manyLogs(99, '17-'));
  const {found} = await listOf(numbers, numbers.slice(0, 97));
  expect((await found('17-')).slice(0, 3)).toEqual(['17-98', '17-99', '17-1*']);

  const other = await listOf([...numbers, 'B-17']);
  expect(await other.found('17')).toContain('B-17');
});

test('the logs left follow every add, edit and delete, in natural order', async () => {
  const {logs} = await listOf(['A-10', 'A-9', 'A-2/10', 'A-2/3', 'B-1', 'A-1'], ['A-1', 'B-1']);
  const [b1, a1] = await logs.listEntries({}, {limit: 2});
  await logs.editEntry(a1.id, {logNumber: 'A-9', session: a1, note: ''});
  await logs.editEntry(a1.id, {logNumber: 'A-9', session: a1, note: 'same log'});
  await logs.deleteEntry(b1.id);

  expect((await logs.listLeft(10)).map(({logNumber}) => logNumber)).toEqual([
    'A-1',
    'A-2/3',
    'A-2/10',
    'A-10',
    'B-1',
  ]);
  expect(await logs.leftTotals()).toEqual({count: 5, volume: 50_250});
});

test('a tag that ends like the start that all share comes first', async () => {
  const tag = n => `1903A13ABCD${String(n).padStart(16, '0')}`;
  const {found} = await listOf(Array.from({length: 30}, (_, at) => tag(at + 1)));
  expect((await found('19'))[0]).toBe(tag(19));
});

test('prefix matches come as people count, and a list that is cut short says so', async () => {
  const {found, logs} = await listOf(Object.keys(manyLogs(1200, 'LG-')));
  expect((await found('LG-1')).map(number => +number.slice(3))).toEqual([
    1, 10, 11, 12, 13, 14, 15, 16, 17, 18,
  ]);
  expect(await Promise.all(['LG-1', 'LG-120'].map(typed => logs.suggest(typed, 10)))).toMatchObject(
    [{hasMore: true}, {hasMore: false}],
  );
});

test('a search of the entries has the exact match first, and needs no punctuation', async () => {
  const numbers = ['LG-3', ...Object.keys(manyLogs(60, 'LG-3'))];
  const {logs} = await listOf(numbers, numbers);
  const entries = await logs.listEntries({search: 'lg3'}, {limit: 3});
  expect(entries.map(({logNumber}) => logNumber)).toEqual(['LG-3', 'LG-360', 'LG-359']);
  expect((await logs.totals({search: 'lg3'})).count).toBe(61);
});
