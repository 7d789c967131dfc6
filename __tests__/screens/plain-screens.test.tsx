import {act, fireEvent, screen} from '@testing-library/react-native';
import i18next from 'i18next';
import {
  choose,
  expectFigures,
  expectHome,
  fill,
  goBack,
  pickParty,
  prepare,
  see,
  settle,
  startApp,
  storedEntries,
  tap,
  tapId,
} from '../support/app';
import {manyLogs} from '../support/database';
import {disk, picker, sharing, storage} from '../support/phone';

// The real calendar draws nothing until it has been laid out.
jest.mock('react-native-paper-dates', () => ({
  Calendar: 'Calendar',
  registerTranslation: () => {},
}));

const pickDay = async (label, day) => {
  await tap(label);
  const [calendar] = screen.root.queryAll(({type}) => type === 'Calendar');
  await act(async () => calendar.props.onChange({date: new Date(`${day}T00:00`)}));
  await settle();
};

const open = async name => {
  const database = await prepare({A1: 10_050, A2: 10_050, B1: 30_000, FREE: 5000});
  await database.logs.addEntry('A1', await database.session({date: '2027-01-04'}));
  await database.logs.addEntry('B1', await database.session({date: '2027-01-06', driver: 'Agus'}));
  await database.logs.addEntry('A2', await database.session({date: '2027-01-05', unit: 'Rakit 3'}));
  await startApp();
  await tap(name);
  return database;
};

const listed = () => screen.queryAllByText(/^([ABL]\d+|FREE)$/).map(text => text.children[0]);
const expectResults = (count, volume) =>
  expectFigures({'results-count': count, 'results-volume': volume});

describe('Input Results', () => {
  test('is newest first, with the totals of what the search and filters show', async () => {
    await open('Input Results');
    expect(listed()).toEqual(['A2', 'B1', 'A1']);
    await fill('Search log number', 'a');
    await expectResults(2, '2.01');
    await tap('Unit');
    await tap('Rakit 3');
    expect(listed()).toEqual(['A2']);

    await tap('Clear filters');
    await pickDay('Date', '2027-01-06');
    await expectResults(1, '3.00');
    await tap('Driver');
    await tap('Budi');
    await see('No entries for these filters');
  });

  test('reads a page at a time', async () => {
    const logs = manyLogs(120);
    await prepare(logs, {loaded: Object.keys(logs)});
    await startApp();
    await tap('Input Results');
    const [list] = screen.root.queryAll(({props}) => props.onEndReached);
    const sizes = [list.props.data.length];
    for (let page = 0; page < 3; page++) {
      await act(() => list.props.onEndReached());
      sizes.push(list.props.data.length);
    }
    expect(sizes).toEqual([50, 100, 120, 120]);
    expect(list.props.data.map(entry => entry.logNumber)).toEqual(Object.keys(logs).reverse());
  });

  test('an edit has the checks of Add, and keeps the input when it is refused or fails', async () => {
    await open('Input Results');
    await tap(/^A1/);
    await fill('Note', 'Split end');
    await pickParty('captain', 'Yusuf');
    const before = storage.sqlite.dump();
    for (const [logNumber, message] of [
      ['a2', 'Log A2 already loaded on 5 Jan 2027, Rakit 3'],
      ['A', 'Log not found'],
    ]) {
      await fill('Log number', logNumber);
      await tap('Save');
      await see(message);
    }
    await fill('Log number', 'free');
    storage.sqlite.failNext(/UPDATE/);
    await tap('Save');
    await see(/Could not save/);
    expect(storage.sqlite.dump()).toBe(before);

    await tap('Save');
    await expectResults(3, '4.51');
    await see(/Yusuf\sSplit end/);
    expect(storedEntries()).toEqual(['FREE', 'B1', 'A2']);
  });

  test('leaving a changed entry asks first', async () => {
    await open('Input Results');
    await tap(/^A1/);
    await fill('Note', 'Split end');
    await goBack();
    await see('Discard your changes?');
    await tapId('confirm');
    await expectResults(3, '5.01');
    expect(storedEntries('note')).toEqual([null, null, null]);
  });

  test('a failed read is not shown as an empty list', async () => {
    await open('Input Results');
    storage.sqlite.failNext(/SELECT/);
    await fill('Search log number', 'B');
    await see('Could not read the stored data.');
    expect(screen.queryByText(/No entries/)).toBeNull();
    await tap('Try again');
    expect(listed()).toEqual(['B1']);
  });
});

describe('Recap', () => {
  test('the range includes both ends, is the one exported, and is refused when reversed', async () => {
    await open('Recap');
    await pickDay('From', '2027-01-04');
    await pickDay('To', '2027-01-05');
    await expectFigures({'recap-total': '2.01'});
    await see('Totals use unrounded volumes.');
    await choose('Driver');
    expect(screen.queryByText('Totals use unrounded volumes.')).toBeNull();
    await tap('Save to device');
    await see('Saved to the device.');
    expect(picker.saved[0].name).toBe('recap-by-driver-from-2027-01-04-to-2027-01-05.csv');
    expect(picker.saved[0].text.match(/^[AB]\d/gm)).toEqual(['A1', 'A2']);

    await pickDay(/^From/, '2027-01-06');
    await see('The From date is after the To date.');
    expect(screen.queryByRole('button', {name: 'Export'})).toBeNull();
  });

  test('a failed share shows where the files are, and a full disk says so', async () => {
    await open('Recap');
    sharing.isBroken = true;
    await tap('Export');
    await see('Could not share. The files are in /apps/Timber Lög/Documents/Exports');
    disk.isFull = true;
    await tap('Export');
    await see(/Could not write the files/);
  });
});

describe('Settings', () => {
  test('a rename shows everywhere, but not onto another name', async () => {
    await open('Settings');
    await tap('Rename Budi');
    await fill('Name', 'AGUS');
    await tapId('confirm');
    await see('That name is already in this list.');
    await fill('Name', 'Budi S.');
    await tapId('confirm');
    await goBack();
    await tap('Load Entry');
    expect(await see(/Km 12 · Budi S\. · Hasan/)).toBeOnTheScreen();
  });

  test('an unused name is deleted after a confirmation', async () => {
    const {parties} = await prepare({A1: 1});
    await startApp();
    await tap('Settings');
    await tap('Delete Km 12');
    await tapId('confirm');
    await see('None yet. Add them in Load Entry.');
    expect(await parties.list('route')).toEqual([]);
  });

  test('Clear all data needs DELETE, and takes the exports too', async () => {
    await open('Recap');
    await tap('Export');
    await goBack();
    await tap('Settings');
    await tap('Clear all data');
    await fill('Type DELETE to confirm', 'delete');
    await fireEvent.press(screen.getByTestId('confirm'));
    expect(storedEntries()).toHaveLength(3);

    await fill('Type DELETE to confirm', 'DELETE');
    await tapId('confirm');
    await see('All data was cleared.');
    expect([storage.sqlite.dump(), disk.files.size]).toEqual(['[[],[],[],[],[]]', 0]);
    await goBack();
    await expectHome(0, 0, '0.00');
  });
});

test('in Indonesian the summary is translated, and the CSV and DELETE are not', async () => {
  await i18next.changeLanguage('id');
  await open('Rekap');
  await tap('Ekspor');
  const [{files, message}] = sharing.sheets;
  expect(message).toContain('Total keseluruhan: 3 batang, 5.01 m³');
  expect(files[0].text).toContain(
    'logNumber,volumeM3,date,route,driver,captain,unit\r\nA1,1.0050,2027-01-04,',
  );
  await goBack();
  await tap('Pengaturan');
  await tap('Hapus semua data');
  expect(screen.getByLabelText('Ketik DELETE untuk konfirmasi')).toBeOnTheScreen();
  await act(() => i18next.changeLanguage('en'));
});
