import {activateKeepAwake, deactivateKeepAwake} from '@sayem314/react-native-keep-awake';
import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import BlobUtil from 'react-native-blob-util';
import * as planning from '../../models/import/plan';
import * as checking from '../../models/log-list/check-rows';
import {
  choose,
  chooseFile,
  expectHome,
  fill,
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
import {expectPlan, holdNext} from '../support/importing';
import {fixture, toBytes} from '../support/lists';
import {disk, picker, storage} from '../support/phone';
import {library} from '../support/phone/picker';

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
  expect(await screen.findByRole('radio', {name: 'Replace all'})).toBeChecked();
  await goBack();
  await tap('Import');
  await chooseFile('ten-logs.csv');
  expect(await screen.findByRole('radio', {name: 'Add data'})).toBeChecked();
});

test('a list in an unknown language is mapped by hand, and survives a failed write', async () => {
  await openImport();
  await chooseFile('unknown-language.xls');
  await see(/Choose the columns/);
  await tapId('map-logNumber');
  await tap(/^D · Бирка.*107/);
  await tapId('map-volume');
  await tap(/^C · /);
  await expectPlan(3, '0.53', 0, 0);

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
  await see('In the list before this file: 1.0000 m³.');
  await see('The volume is 0.');
  expect(screen.getAllByText(/^Row \d/)).toHaveLength(2);
  await tap('Back to Home');

  await importFile('list.csv', `Tag,Vol\nB1,1\n${'B2,x\n'.repeat(5000)}`);
  await see('Invalid 5000');
  expect(screen.getAllByText(/^Row \d/).length).toBeLessThan(100);
});

const FORM = `Tag,Vol
A1,1.5
A2,0
A3,2.25
A1,1.6
A4,abc
Total,5.35`;
const DOUBTS = `• 1.60 m³ short of the list’s own total of 5.35 m³ (row 7)
• 1 invalid: row 6
• 1 repeated with another volume: row 5 · 1.60 m³
• 1 with a warning: row 3`;

test('the top says what decides: the first numbers and the verdict, which stays to the end', async () => {
  await openImport();
  await chooseFile('form.csv', FORM);
  await expectPlan(3, '3.75', 1, 1);
  expect(screen.getByTestId('plan-first-logs')).toHaveTextContent('A1A2A3');
  await see(DOUBTS);
  await see('Repeats row 2, so it is skipped. It has 1.6000 m³, and that row 1.5000 m³.');
  expect(screen.getByText('Row 6').parent).toHaveTextContent('Row 6A4');
  await see(/^“abc”: The volume is not a number/);

  await choose('Replace all');
  await tap('Replace all with 3 logs');
  expect(screen.getAllByText(DOUBTS, {includeHiddenElements: true})).toHaveLength(2);
  await tapId('confirm');
  await see('Deleted 1 log and 1 load entry');
  await see(DOUBTS);
  await see('Invalid 1');
  await see('1 repeat in the file');
  expect(screen.queryByText(/already in the list/)).toBeNull();
});

test.each([
  ['4', /0\.25 m³ short of the list’s own total of 4\.00 m³/],
  ['3.5', /0\.25 m³ over the list’s own total of 3\.50 m³/],
])('a total of %s that the rows miss is told, and is not invalid', async (total, text) => {
  await openImport();
  await chooseFile('form.csv', `Tag,Vol\nA1,1.5\nA2,2.25\nTotal,${total}`);
  await expectPlan(2, '3.75', 0, 0);
  await see(text);
});

test('the clerk leaves out a warned row and imports one taken for no log, and can undo both', async () => {
  await openImport();
  await chooseFile('form.csv', FORM);
  await tap('Leave out: Row 3');
  await expectPlan(2, '3.75', 1, 1);
  await see(/^Left out\./);
  await tap('Put back: Row 3');
  await expectPlan(3, '3.75', 1, 1);
  await tap('Leave out: Row 3');

  await tapId('notes-notLogs');
  await tap('Import anyway: Row 7');
  await expectPlan(3, '9.10', 1, 1);
  expect(screen.queryByText(/own total/)).toBeNull();
  expect(screen.queryByRole('button', {name: /Row 6/})).toBeNull();

  await choose('Replace all');
  await tapId('import-run');
  await tapId('confirm');
  await see('Added 3');
  await see('Left out 1');
  expect(storage.sqlite.db.selectValues('SELECT logNumber FROM MasterLog ORDER BY 1')).toEqual([
    'A1',
    'A3',
    'TOTAL',
  ]);
});

test('the clerk names the header’s row, or none', async () => {
  await openImport();
  await chooseFile('two.csv', 'Tag,Vol\nA1,1\nA2,2\nVol,Log No\n4,B1\n8,B2');
  await tapId('map-header');
  await tap(/^Row 4/);
  await expectPlan(2, '12.00', 0, 0);
  expect(screen.getByTestId('plan-first-logs')).toHaveTextContent('B1B2');

  await tap('Header row: Row 4');
  await tap('No header');
  await see(/Choose the columns/);
  expect(screen.queryByTestId('import-run')).toBeNull();
});

test('the preview keeps the end of a long number', async () => {
  await openImport();
  await chooseFile('long.csv', `Tag,Vol\n${'7'.repeat(90)}0041,1`);
  expect(await inside('import-preview').findByText(/^7+…7+0041$/)).toBeOnTheScreen();
});

test('rows that a filter hides are in doubt, until all are left out', async () => {
  await openImport();
  const {checkRows} = checking;
  jest
    .spyOn(checking, 'checkRows')
    .mockImplementationOnce((list, ...rest) =>
      checkRows(
        {...list, rows: list.rows.map((row, i) => ({...row, isFilteredOut: i < 2}))},
        ...rest,
      ),
    );
  await chooseFile('ten-logs.csv');
  await see('• 2 hidden by a filter: rows 2, 3 · 3.33 m³');
  await tap('Leave out all 2');
  await expectPlan(8, '18.75', 0, 0);
  await see(/^Not checked/);
});

test('any log can be left out, among all the rows', async () => {
  await openImport();
  await chooseFile(
    'long.csv',
    `Tag,Vol\n${Array.from({length: 300}, (_, i) => `T${i + 1},0.5`).join('\n')}\nTotal,149.5`,
  );
  await tap('All rows');
  await fill('Search log number', 't250');
  await tap('Leave out: Row 251');
  await fireEvent.press(screen.getByText('Close'));
  await expectPlan(299, '149.50', 0, 0);
  await see('Agrees with the list’s own total of 149.50 m³');
  await tapId('import-run');
  await see('Left out 1');
  await see('T250');
});

test('the screen stays awake while a file is read, checked or saved, and no longer', async () => {
  await openImport();
  await chooseFile('ten-logs.csv');
  await screen.findByTestId('import-run');
  jest.clearAllMocks();
  const release = holdNext(/COMMIT/);
  await tapId('import-run');
  expect([activateKeepAwake.mock.calls.length, deactivateKeepAwake.mock.calls.length]).toEqual([
    1, 0,
  ]);
  await release();
  expect(deactivateKeepAwake).toHaveBeenCalledTimes(1);
});

describe('cancelling a second file keeps the first one’s mapping and mode', () => {
  const chooseSecond = async hold => {
    await openImport();
    await chooseFile('gross-and-net.csv');
    await choose('Replace all');
    await tapId('map-volume');
    await tap(/^F · Gross Volume/);
    await expectPlan(3, '9.84', 0, 0);
    hold();
    picker.file = {name: 'second.csv', bytes: toBytes('Tag,Vol\nA1,1')};
    await userEvent.press(screen.getByRole('button', {name: 'Choose file'}));
  };
  const expectFirst = async () => {
    await expectPlan(3, '9.84', 0, 0);
    expect(screen.getByRole('radio', {name: 'Replace all'})).toBeChecked();
  };

  test('while it is read', async () => {
    let finishReading;
    await chooseSecond(() =>
      BlobUtil.fs.readFile.mockImplementationOnce(
        () => new Promise(resolve => (finishReading = resolve)),
      ),
    );
    await see('Reading second.csv…');
    await tap('Cancel');
    finishReading('');
    await expectFirst();
  });

  test('while its rows are checked', async () => {
    await chooseSecond(() =>
      jest.spyOn(checking, 'checkRows').mockReturnValueOnce(new Promise(() => {})),
    );
    await see('second.csv');
    await tap('Cancel');
    await expectFirst();
  });
});

test.each([
  [
    'check',
    () => jest.spyOn(checking, 'checkRows').mockRejectedValueOnce(new RangeError('memory')),
  ],
  ['look-up', () => storage.sqlite.failNext(/json_group_array/)],
])('Try again reruns a failed %s', async (_, fail) => {
  await openImport();
  fail();
  await chooseFile('ten-logs.csv');
  await tap('Try again');
  await expectPlan(9, '20.85', 1, 0);
});

describe('a plan for other choices cannot be imported', () => {
  const holdPlan = () => {
    const {planImport} = planning;
    let release;
    const held = new Promise(resolve => (release = resolve));
    jest
      .spyOn(planning, 'planImport')
      .mockImplementationOnce((...args) => held.then(() => planImport(...args)));
    return async () => {
      release();
      await settle();
    };
  };
  const expectNoPlan = () => {
    expect(screen.queryByTestId('import-run')).toBeNull();
    expect(screen.getByTestId('plan-added')).toHaveTextContent('…');
  };

  test.each([
    ['column', async () => tapId('map-volume').then(() => tap(/^C · Kubik/)), [1, '7.00', 1, 0]],
    ['row', () => tap('Leave out: Row 3'), [0, '0.00', 1, 0]],
  ])('after a change of %s', async (_, change, figures) => {
    await openImport();
    await chooseFile('list.csv', 'Tag,Vol,Kubik2\nLG-001,9.9,9.9\nA2,0,7');
    await expectPlan(1, '0.00', 1, 0);
    const release = holdPlan();
    await change();
    expectNoPlan();
    await release();
    await expectPlan(...figures);
  });

  test('after a change of mode, also when an older answer comes last', async () => {
    await openImport();
    await chooseFile('ten-logs.csv');
    await choose('Replace all');
    await expectPlan(10, '22.08', 0, 0);
    const release = holdPlan();
    await choose('Add data');
    expectNoPlan();

    await choose('Replace all');
    await release();
    await expectPlan(10, '22.08', 0, 0);
  });
});

test('two presses of Import, before the screen has answered, write once', async () => {
  await openImport();
  await chooseFile('again.csv', 'Tag,Vol\nLG-001,9.9');
  const button = await screen.findByTestId('import-run');
  const click = () => button.props.onClick({nativeEvent: {}});
  await act(async () => [click(), click()]);
  await see('Skipped 1');
  expect(
    storage.sqlite.db.selectValue("SELECT COUNT(*) FROM ImportBatch WHERE fileName = 'again.csv'"),
  ).toBe(1);
});
