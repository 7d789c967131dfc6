import {fireEvent, screen, userEvent} from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import {
  choose,
  chooseFile,
  expectFigures,
  expectHome,
  goBack,
  importFile,
  inside,
  prepare,
  see,
  settle,
  startApp,
  tap,
  tapId,
} from '../support/app';
import {fixture} from '../support/lists';
import {disk, picker, storage} from '../support/phone';
import {library} from '../support/phone/picker';

const expectPlan = (added, volume, skipped, invalid) =>
  expectFigures({
    'plan-added': added,
    'plan-volume': volume,
    'plan-skipped': skipped,
    'plan-invalid': invalid,
  });

const openImport = async (logs = {'LG-001': 99_000}) => {
  await prepare(logs, {loaded: ['LG-001']});
  await startApp();
  await tap('Import');
  return storage.sqlite.dump();
};

test.each([
  ['cut-off.xlsx', 'Could not read file', /damaged or incomplete/],
  ['picture.csv', 'Could not read file', /not a CSV, XLS or XLSX/],
  ['open-quote.csv', 'Could not read file', /^Row 2 opens a quotation mark/],
  ['header-only.csv', 'header-only.csv', /no rows to import/],
])('%s imports and deletes nothing', async (name, title, cause) => {
  const before = await openImport();
  await chooseFile(name);
  await see(title);
  await see(cause);
  expect([screen.queryByTestId('import-run'), storage.sqlite.dump(), disk.files.size]).toEqual([
    null,
    before,
    0,
  ]);
});

test('a list with no valid row cannot replace anything, and shows why', async () => {
  await openImport();
  await chooseFile('bad.csv', 'Tag,Vol\nA1,abc');
  await choose('Replace all');
  await see(/has no valid row/);
  await see(/The volume is not a number/);
  expect(screen.queryByTestId('import-run')).toBeNull();
});

test('cancelling the picker keeps the file, and a refused file takes its place', async () => {
  await openImport();
  await chooseFile('ten-logs.csv');
  await expectPlan(9, '20.85', 1, 0);
  picker.file = null;
  await tap('Choose file');
  await expectPlan(9, '20.85', 1, 0);

  await chooseFile('picture.csv');
  await see('Could not read file');
  expect(screen.queryByText('ten-logs.csv')).toBeNull();
});

test('a second tap while the picker is open is no error, and a picker that never answers no dead end', async () => {
  await openImport();
  const pick = jest.spyOn(library, 'pick');
  pick
    .mockReturnValueOnce(new Promise(() => {}))
    .mockRejectedValueOnce({code: 'ASYNC_OP_IN_PROGRESS'});
  await userEvent.press(screen.getByRole('button', {name: 'Choose file'}));
  await tap('Choose file');
  expect(screen.queryByText('Could not read file')).toBeNull();

  await chooseFile('ten-logs.csv');
  await expectPlan(9, '20.85', 1, 0);
});

test('Cancel while reading leaves nothing behind', async () => {
  const before = await openImport();
  let finishReading;
  BlobUtil.fs.readFile.mockImplementationOnce(
    () => new Promise(resolve => (finishReading = resolve)),
  );
  picker.file = {name: 'ten-logs.csv', bytes: fixture('ten-logs.csv')};
  // Unlike fireEvent, it does not wait for the handler to finish.
  await userEvent.press(screen.getByRole('button', {name: 'Choose file'}));
  await see('Reading ten-logs.csv…');
  await tap('Cancel');
  finishReading(Buffer.from(fixture('ten-logs.csv')).toString('base64'));

  await screen.findByRole('button', {name: 'Choose file'});
  expect([
    screen.queryByText(/ten-logs|Could not/),
    storage.sqlite.dump(),
    disk.files.size,
  ]).toEqual([null, before, 0]);
});

test('the figures follow the mode and the mapping, without reading the file again', async () => {
  await openImport({'LG-001': 1, K1: 25_000});
  await chooseFile('gross-and-net.csv');
  await expectPlan(2, '7.05', 1, 0);
  await choose('Replace all');
  await expectPlan(3, '9.55', 0, 0);
  await tapId('map-volume');
  await tap(/^F · Gross Volume/);
  await expectPlan(3, '9.84', 0, 0);
  expect(BlobUtil.fs.readFile).toHaveBeenCalledTimes(1);

  await chooseFile('ten-logs.csv');
  expect(await screen.findByRole('radio', {name: 'Add data'})).toBeChecked();
});

test('a list in an unknown language is mapped by hand, and survives a failed write', async () => {
  await openImport();
  await chooseFile('unknown-language.xls');
  await see(/Choose the columns/);
  await tapId('map-logNumber');
  await tap(/^Column D.*Бирка.*107/);
  await tapId('map-volume');
  await tap(/^Column C/);
  await expectPlan(3, '0.53', 0, 3);

  storage.sqlite.failNext(/COMMIT/, 'database or disk is full');
  await tapId('import-run');
  await see(/storage is full/);
  await tapId('import-run');
  await see('Added 3');
  await goBack();
  await expectHome(4, 1, '9.90');
});

test('a unit changed by hand is the one stored', async () => {
  await openImport();
  await chooseFile('list.csv', 'Tag,Vol,Length\nA1,1,8200');
  await screen.findByTestId('import-run');
  await fireEvent.press(inside('unit-length').getByRole('radio', {name: 'mm'}));
  await settle();
  await tapId('import-run');
  expect(
    storage.sqlite.db.selectValue("SELECT lengthCm FROM MasterLog WHERE logNumber = 'A1'"),
  ).toBe(820);
});

test('the preview names the sheet and shows the first 20 rows', async () => {
  await openImport();
  await chooseFile('several-sheets.xlsx');
  await see('2 other sheets were not read.');
  await see(/^Sheet: /);

  await chooseFile(
    'long.csv',
    `Tag,Vol\n${Array.from({length: 30}, (_, i) => `T${i + 1},0.5`).join('\n')}`,
  );
  await expectPlan(30, '15.00', 0, 0);
  expect(inside('import-preview').getAllByText(/^T\d+$/)).toHaveLength(20);
  expect(inside('import-preview').getByText('21')).toBeOnTheScreen();
});

test('the summary lists warnings and differing volumes, and only a screenful of many rows', async () => {
  await prepare({A1: 10_000, A2: 20_000});
  await startApp();
  await importFile('list.csv', 'Tag,Vol\nA1,1.1\nA2,2\nA3,0');
  await see('This row has 1.1000 m³. The list keeps 1.0000 m³.');
  await see('The volume is 0.');
  expect(screen.getAllByText(/^Row \d/)).toHaveLength(2);
  await tap('Back to Home');

  await importFile('list.csv', `Tag,Vol\nB1,1\n${'B2,x\n'.repeat(5000)}`);
  await see('Invalid 5000');
  expect(screen.getAllByText(/^Row \d/).length).toBeLessThan(100);
});
