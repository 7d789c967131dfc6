import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {useResultsStore} from '../../components/entries/results-store';
import {
  expectHome,
  fill,
  goBack,
  importFile,
  prepare,
  see,
  startApp,
  storedEntries,
  tap,
  tapId,
  type,
} from '../support/app';
import {contentOf, sqliteOnFile} from '../support/database';
import {disk, picker, storage} from '../support/phone';
import {HOME} from '../support/phone/disk';

const DAMAGED = 'The stored data is damaged';

const prepareLoads = () =>
  prepare({A1: 12_340, A2: 21_000, A3: 50}, {loaded: ['A2', 'A1'], date: '2027-01-05'});

/** Wipes the first page of each named table or index. */
const damage = (...names) => {
  const {db} = storage.sqlite;
  const size = db.selectValue('PRAGMA page_size');
  const content = contentOf(storage.sqlite);
  for (const name of names) {
    const page = db.selectValue('SELECT rootpage FROM sqlite_schema WHERE name = ?', [name]);
    content.fill(0, (page - 1) * size, page * size);
  }
  storage.sqlite = sqliteOnFile(content);
  return content;
};

const confirmErasing = async () => {
  await fill('Type DELETE to confirm', 'DELETE');
  await tapId('confirm');
};

afterEach(() => jest.restoreAllMocks());

describe('damaged data', () => {
  test('can be saved as the export’s CSV and as it is, and then replaced', async () => {
    await prepareLoads();
    const content = damage('MasterLog_logNumber');
    await startApp();
    await see(DAMAGED);
    await see('2 of 2 load entries can still be read.');

    await tapId('rescue');
    await see('Saved to the device.');
    expect(picker.saved[0].text).toBe(
      '\uFEFFlogNumber,volumeM3,date,route,driver,captain,unit,note\r\n' +
        'A2,2.1000,2027-01-05,Km 12,Budi,Hasan,BG Sinar 8,\r\n' +
        'A1,1.2340,2027-01-05,Km 12,Budi,Hasan,BG Sinar 8,\r\n',
    );

    disk.files.set(`${HOME}/Library/Database/timber-log-inventory.sqlite`, storage.sqlite.bytes());
    await tap('Save a copy of the file');
    expect(picker.saved[1].name).toBe('timber-log-inventory.sqlite');
    expect(picker.saved[1].bytes.equals(content)).toBe(true);

    await tap('Start afresh');
    expect(screen.getByTestId('confirm')).toBeDisabled();
    await confirmErasing();
    await expectHome(0, 0, '0.00');
  });

  test('keeps an entry whose names are lost, and says so', async () => {
    await prepareLoads();
    damage('Party', 'Party_name');
    await startApp();
    await see('A volume or a name is lost in 2 of them.');
    await tapId('rescue');
    await see('Saved to the device.');
    expect(picker.saved[0].text).toContain('\r\nA2,2.1000,2027-01-05,?,?,?,?,\r\n');
  });

  test('comes back after the fresh start, with its notes, and with the list’s volumes where they were lost', async () => {
    await prepareLoads();
    storage.sqlite.db.exec("UPDATE LoadEntry SET note = 'split, bent' WHERE logNumber = 'A1'");
    damage('MasterLog', 'MasterLog_batch');
    await startApp();
    await see(/import the list, and after it the saved entries/);
    await see('A volume or a name is lost in 2 of them.');
    await tapId('rescue');
    await see('Saved to the device.');
    await tap('Start afresh');
    await confirmErasing();
    await prepare({A1: 12_340, A2: 21_000});
    await importFile('rescued.csv', picker.saved[0].bytes);
    await tap('Back to Home');
    await expectHome(2, 2, '3.33');
    expect(storedEntries('note')).toEqual([null, 'split, bent']);
  });

  test.each([
    [63, 0],
    [60, 1],
  ])('with byte %d set to %d can be saved and replaced', async (at, value) => {
    await prepareLoads();
    storage.sqlite = sqliteOnFile(contentOf(storage.sqlite).fill(value, at, at + 1));
    await startApp();
    await see('2 of 2 load entries can still be read.');
    expect(
      screen.getAllByRole('button', {
        name: /Save the entries|Save a copy|Start afresh/,
        disabled: false,
      }),
    ).toHaveLength(3);
  });

  test('is not what a busy file is: that can be saved, but not erased', async () => {
    await prepareLoads();
    storage.sqlite.failNext(/user_version/, 'database is locked');
    await startApp();
    await see('2 of 2 load entries can still be read.');
    expect(screen.queryByText('Start afresh')).toBeNull();
    await tap('Try again');
    await expectHome(3, 2, '3.33');
  });

  test('with no header offers only the copy and the fresh start', async () => {
    await prepareLoads();
    storage.sqlite = sqliteOnFile(contentOf(storage.sqlite).fill('x', 0, 100));
    await startApp();
    await see('No load entry can be read.');
    expect(screen.getByTestId('rescue')).toBeDisabled();
    expect(screen.getByRole('button', {name: 'Save a copy of the file'})).toBeEnabled();

    await tap('Start afresh');
    await confirmErasing();
    await expectHome(0, 0, '0.00');
  });

  test('that shows during loading stops the loading, and the fresh start forgets the session', async () => {
    await prepare({A1: 12_340, A2: 21_000, A3: 50});
    await startApp();
    useResultsStore.setState({filter: {search: 'A1'}});
    await tap('Load Entry');
    await type('A1\n');
    storage.sqlite.failNext(/INSERT INTO LoadEntry/, 'database disk image is malformed');
    await type('A2\n');
    await see(DAMAGED);
    await see('1 of 1 load entries can still be read.');
    expect(storedEntries()).toEqual(['A1']);

    await tap('Start afresh');
    await confirmErasing();
    await prepare({B1: 10_000}).then(({sqlite}) => sqlite.db.exec('DELETE FROM Preferences'));
    await tap('Load Entry');
    expect(await screen.findByTestId('pick-route')).toBeOnTheScreen();
    expect(screen.queryByText(/BG Sinar 8/)).toBeNull();
    expect(useResultsStore.getState().filter).toEqual({});
  });
});

describe('Clear all data', () => {
  const askToClear = async () => {
    await prepareLoads();
    await startApp();
    await tap('Settings');
    await tap('Clear all data');
  };

  test('shows that it has begun, and then cannot be dismissed', async () => {
    const listen = jest.spyOn(BackHandler, 'addEventListener');
    await askToClear();
    let release;
    const held = new Promise(resolve => (release = resolve));
    storage.sqlite.intercept = () => held;
    await fill('Type DELETE to confirm', 'DELETE');
    // Unlike fireEvent, it does not wait for the write.
    await userEvent.press(screen.getByTestId('confirm'));

    expect(screen.getByLabelText('Working…')).toBeOnTheScreen();
    await fireEvent.press(screen.getByRole('button', {name: 'Cancel'}));
    await fireEvent.press(screen.getByLabelText('Close', {includeHiddenElements: true}));
    await act(() => listen.mock.lastCall[1]());
    expect(screen.getByTestId('confirm')).toBeDisabled();

    await act(release);
    await see('All data was cleared.');
    expect(screen.queryByTestId('confirm')).toBeNull();
  });

  test('says so when the file cannot be deleted, and the app goes on with its data', async () => {
    await askToClear();
    storage.isUndeletable = true;
    await confirmErasing();
    await see('Something went wrong');
    await tap('Cancel');
    await goBack();
    await expectHome(3, 2, '3.33');
  });
});
