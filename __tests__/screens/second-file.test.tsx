import {fireEvent, screen} from '@testing-library/react-native';
import {
  choose,
  chooseFile,
  expectFigures,
  expectHome,
  goBack,
  importFile,
  inside,
  see,
  settle,
  startApp,
  storedEntries,
  tap,
  tapId,
} from '../support/app';
import {openDatabase} from '../support/database';
import {expectPlan} from '../support/importing';
import {importInto} from '../support/lists';
import {storage} from '../support/phone';

const range = (from, to) => Array.from({length: to - from + 1}, (_, at) => from + at);
const listOf = (numbers, m3, species = 'Kapur') =>
  ['Log No,Species,Volume', ...numbers.map(n => `LG-${n},${species},${m3}`)].join('\n');
const exportOf = (numbers, {m3 = '1.2000', date = '2027-01-06', unit = 'BG Sinar 8'} = {}) =>
  [
    'logNumber,volumeM3,date,route,driver,captain,unit',
    ...numbers.map(n => `LG-${n},${m3},${date},Km 12,Budi,Hasan,${unit}`),
  ].join('\n');

/** A phone with these files imported, and then these logs recorded. */
const phoneWith = async (files, loaded = []) => {
  const database = await openDatabase(storage.sqlite);
  for (const file of files) {
    await importInto(database.logs, file);
  }
  for (const n of loaded) {
    await database.logs.addEntry(`LG-${n}`, await database.session());
  }
  return database;
};
const preview = async content => {
  await startApp();
  await tap('Import');
  await chooseFile('second.csv', content);
  await screen.findByTestId('import-run');
};
const finish = async (...home) => {
  await tapId('import-run');
  await tap('Back to Home');
  await expectHome(...home);
};
const takeBack = async (index, ...texts) => {
  await tap('Import');
  await fireEvent.press((await screen.findAllByTestId('take-back'))[index]);
  await settle();
  for (const text of texts) {
    await screen.findAllByText(text);
  }
  await tapId('confirm');
  await goBack();
};
const countOf = section => inside(`notes-${section}`).getByText(/^\d+$/).children.join();

describe('a second list', () => {
  const tagged = (numbers, m3) =>
    ['Log No,Barcode,Volume', ...numbers.map(n => `LG-${n},GH4041${n},${m3}`)].join('\n');

  test.each([
    ['its stored logs', tagged(range(1, 4), 1.2), 3],
    ['the heading chosen last time', tagged(range(3, 4), 1.5), 1],
    [
      'its stored logs, under another heading',
      tagged(range(1, 4), 1.2).replace('Barcode', 'Code'),
      3,
    ],
  ])('is read by the same column as before, known by %s', async (_, revision, skipped) => {
    await preview(tagged(range(1, 3), 1.2));
    await tapId('map-logNumber');
    await tap(/^B · Barcode/);
    await finish(3, 0, '0.00');
    await importFile('revision.csv', revision);
    await see('Added 1');
    await see(`Skipped ${skipped}`);
  });

  test('is read by the usual column again once the clerk has gone back to it', async () => {
    for (const [n, heading] of [
      [1, /^B · Barcode/],
      [2, /^A · Log No/],
    ]) {
      await preview(tagged([n], 1.2));
      await tapId('map-logNumber');
      await tap(heading);
      await finish(n, 0, '0.00');
    }
    await preview(tagged([3], 1.2));
    await expectFigures({'plan-first-logs': 'LG-3'});
  });

  test('keeps to one column, or to two, as the stored list has them', async () => {
    const split = 'Log No,Part,Volume\n214,A,2.8\n214,B,2.5\n219,,3.9\n220,A,1.6\n220,B,4.2';
    const {logs, importLogs} = await openDatabase();
    await importLogs({214: 28_000, 219: 39_000, 220: 16_000});
    await importInto(logs, split);
    expect((await logs.overview()).logCount).toBe(3);

    await importLogs({'214 A': 28_000, '214 B': 25_000, '220 A': 16_000}, 'replace');
    await importInto(logs, split.replace('Log No', 'Boom'));
    expect([...(await logs.storedList()).logs.keys()].sort()).toEqual([
      '214 A',
      '214 B',
      '219',
      '220 A',
      '220 B',
    ]);
  });

  test('names the logs that it drops, removes those not loaded, and can be taken back', async () => {
    await phoneWith([listOf(range(1, 10), 1.2)], [10]);
    await preview(`${listOf(range(1, 6), 1.2)}\nLG-7,Kapur,`);
    await see('3 logs are not in this file');
    await see('LG-9');
    await see('loaded, BG Sinar 8');
    await tapId('remove-withdrawn');
    await see('Remove 2 logs?');
    await tapId('confirm');
    await see('2 logs removed');
    await finish(8, 1, '1.20');
    await takeBack(0, '8 → 10 logs');
    await expectHome(10, 1, '1.20');
  });

  test.each([
    ['half of a list', listOf(range(1, 5), 1.2)],
    ['an export', exportOf(range(1, 8))],
  ])('%s is no revision', async (_, file) => {
    await phoneWith([listOf(range(1, 10), 1.2)]);
    await preview(file);
    expect(screen.queryByText(/not in this file/i)).toBeNull();
  });

  test('whose numbers start again offers nothing until they are said to be the same logs', async () => {
    await phoneWith([listOf(range(1, 12), 1.2)], [1, 2]);
    await preview(listOf(range(1, 10), 5.5, 'Ulin'));
    const offers = () => screen.queryAllByTestId(/update-volumes|remove-withdrawn/).length;
    await see('Are these the same logs?');
    expect(offers()).toBe(0);
    await choose('No');
    await see(/export the entries and then use Replace all/);
    expect(offers()).toBe(0);
    await choose('Yes');
    expect(offers()).toBe(2);
  });

  test('that updated volumes gives them back', async () => {
    await phoneWith([listOf([1, 2], 1.2)], [1, 2]);
    await preview(listOf([1, 2], 5.5));
    await tapId('update-volumes');
    await tapId('confirm');
    await goBack();
    await expectHome(2, 2, '11.00');
    await takeBack(0, /2 volumes updated/, '11.00 → 2.40 m³');
    await expectHome(2, 2, '2.40');
  });

  test('keeps all its logs, with its own volumes, when the wrong first one is taken back', async () => {
    const {logs} = await phoneWith(
      [listOf(range(1, 10), 1.2), listOf(range(3, 12), 2, 'Ulin')],
      [3],
    );
    await startApp();
    await takeBack(1, '16.00 → 20.00 m³', '1.20 → 2.00 m³');
    await expectHome(10, 1, '2.00');
    expect(await logs.listLeft(1, 'LG-4')).toMatchObject([{volume: 20_000, species: 'Ulin'}]);
  });
});

describe('another phone’s export', () => {
  const LIST = listOf(range(1, 100), 1.2);

  test('can be taken back, with the names that it made', async () => {
    const {parties} = await phoneWith([LIST, exportOf(range(1, 90), {unit: 'Wrong'})], [91]);
    await startApp();
    await takeBack(0, /90 load entries/, '91 → 1 log');
    await expectHome(100, 1, '1.20');
    expect(await parties.list('unit')).toMatchObject([{name: 'BG Sinar 8'}]);
  });

  test('names a log that both clerks recorded, and folds away an export that has come back', async () => {
    await phoneWith([LIST], range(51, 57));
    await preview(exportOf(range(57, 59)));
    await expectPlan(2, '2.40', 1, 0);
    expect(screen.getByText('Row 2').parent).toHaveTextContent(/LG-57/);
    await chooseFile('own.csv', exportOf(range(51, 57)));
    await expectPlan(0, '0.00', 7, 0);
    expect([countOf('recorded'), screen.queryByText('Row 2')]).toEqual(['7', null]);
  });

  test('that differs only in the date is counted twice', async () => {
    await phoneWith([LIST], [1]);
    await preview(exportOf([1], {date: '2027-01-07'}));
    await see('1 log is counted twice');
  });

  test('does not bring back a deleted entry, unless the clerk says so', async () => {
    const {logs} = await phoneWith([LIST, exportOf([1, 2])]);
    await logs.deleteEntry((await logs.listEntries({}, {limit: 1}))[0].id);
    await preview(exportOf([1, 2, 3]));
    expect(countOf('dismissed')).toBe('1');
    await finish(100, 2, '2.40');
    expect(storedEntries()).toEqual(['LG-1', 'LG-3']);

    await tap('Import');
    await chooseFile('again.csv', exportOf([1, 2, 3]));
    await tap('Import anyway: Row 3');
    await finish(100, 3, '3.60');
  });

  test('shows only the real clash after a unit is renamed, and what it no longer has', async () => {
    const {parties} = await phoneWith([LIST, exportOf(range(1, 8), {unit: 'BG 9'})], [20]);
    await parties.rename((await parties.findOrCreate('unit', 'BG 9')).id, 'Sinar 9');
    await preview(exportOf([...range(1, 7), 20], {unit: 'BG 9'}));
    expect(['clash', 'imported', 'lacking'].map(countOf)).toEqual(['1', '7', '1']);
    await see('LG-8');
  });

  test('knows this phone’s own entries under their name before a rename', async () => {
    const {parties, session} = await phoneWith([LIST], [1, 2]);
    await parties.rename((await session()).unit.id, 'Sinar Delapan');
    await preview(exportOf([1, 2]));
    expect([countOf('recorded'), screen.queryByTestId('notes-clash')]).toEqual(['2', null]);
  });

  test('names a log that the clerk has put on an imported entry', async () => {
    const {logs} = await phoneWith([LIST, exportOf([1, 2])]);
    const [entry] = await logs.entriesOf(['LG-2']);
    await logs.editEntry(entry.id, {logNumber: 'LG-3', session: entry, note: ''});
    await preview(exportOf([1, 2, 3]));
    expect(['imported', 'dismissed', 'recorded'].map(countOf)).toEqual(['1', '1', '1']);
  });

  test.each([
    ['The file’s volumes: 6.20 m³', '5.00', '6.20'],
    ['The list’s volumes: 3.60 m³', '2.40', '3.60'],
  ])('with other volumes waits for the choice %s', async (choice, added, total) => {
    await phoneWith([LIST], [9]);
    await preview(exportOf([1, 2], {m3: '2.5000'}));
    expect(screen.getByTestId('import-run')).toBeDisabled();
    expect(screen.queryByTestId('update-volumes')).toBeNull();
    await choose(choice);
    await expectPlan(2, added, 0, 0);
    expect(screen.getAllByText(`1.20 → ${total} m³`)).toHaveLength(2);
    await finish(100, 3, total);
  });

  test('gives an entry with no volume the list’s', async () => {
    await phoneWith([LIST]);
    await preview(exportOf([1, 2, 500], {m3: ''}));
    await expectPlan(2, '2.40', 0, 1);
    await finish(100, 2, '2.40');
  });

  test('is in doubt when most of its logs are not in the list', async () => {
    await phoneWith([LIST]);
    await preview(exportOf([1, 501, 502]));
    await see(/2 not in this phone’s list.*rows 3, 4/);
  });
});
