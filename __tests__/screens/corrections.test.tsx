import {fireEvent, screen, waitFor} from '@testing-library/react-native';
import {
  choose,
  chooseFile,
  expectHome,
  goBack,
  importFile,
  prepare,
  see,
  settle,
  startApp,
  storedEntries,
  tap,
  tapId,
} from '../support/app';
import {expectPlan, holdNext} from '../support/importing';
import {sharing, storage} from '../support/phone';

const HEADER = 'logNumber,volumeM3,date,route,driver,captain,unit';

const start = async () => {
  await prepare({A1: 10_000, A2: 20_000, A3: 30_000}, {loaded: ['A1', 'A2'], date: '2027-01-06'});
  await startApp();
};
const preview = async (...file) => {
  await start();
  await tap('Import');
  await chooseFile(...file);
};

describe('corrected volumes', () => {
  const CORRECTED = 'Tag,Vol\nA1,1.505\nA2,2\nA3,2.5';

  test('are shown with each unit’s total, and applied though the file adds no log', async () => {
    await preview('corrected.csv', CORRECTED);
    await see('2 volumes differ');
    await tapId('update-volumes');
    await screen.findAllByText('3.00 → 3.51 m³');
    await see('1.0000 → 1.5050 m³');
    await see('3.0000 → 2.5000 m³');

    const before = storage.sqlite.dump();
    storage.sqlite.failNext(/COMMIT/);
    await tapId('confirm');
    await see(/Could not save/);
    expect(storage.sqlite.dump()).toBe(before);

    await tapId('confirm');
    await see('2 volumes updated');
    await expectPlan(0, '0.00', 3, 0);
    expect(screen.queryByTestId('update-volumes')).toBeNull();
    await goBack();
    await expectHome(3, 2, '3.51');
  });

  test('are left alone by Import, whose summary still offers them', async () => {
    await start();
    await importFile('corrected.csv', `${CORRECTED}\nA4,1`);
    await see('In the list before this file: 1.0000 m³.');
    await tapId('update-volumes');
    await screen.findAllByText('3.00 → 3.51 m³');
    await tapId('confirm');
    await see('2 volumes updated');
    await tap('Back to Home');
    await expectHome(4, 2, '3.51');
  });

  test('are warned about like new ones, and one that is left out stays as it is', async () => {
    await preview('corrected.csv', 'Tag,Vol\nA1,1505\nA2,2.5');
    await see('2 volumes differ');
    await tap('Leave out: Row 2');
    await see('1 volume differs');
    await tapId('update-volumes');
    await screen.findAllByText('3.00 → 3.50 m³');
  });

  test('are not offered with Replace all', async () => {
    await preview('corrected.csv', CORRECTED);
    await choose('Replace all');
    await expectPlan(3, '6.01', 0, 0);
    expect(screen.queryByTestId('update-volumes')).toBeNull();
  });
});

describe('taking a file back', () => {
  const askAbout = async index => {
    await fireEvent.press((await screen.findAllByTestId('take-back'))[index]);
    await settle();
  };

  test('removes its logs and no others', async () => {
    await start();
    await importFile('december.csv', 'Tag,Vol\nD1,1.5\nD2,2.25\nA3,3');
    await tap('Back to Home');
    await tap('Import');
    await see(/\d\d:\d\d 2 logs · 3\.75\sm³$/);
    await askAbout(0);
    await see('Take back december.csv?');
    await tapId('confirm');
    await see('december.csv was taken back');
    expect(screen.getAllByTestId('take-back')).toHaveLength(1);
    await chooseFile('picture.csv');
    await see('Could not read file');
    expect(screen.queryByText(/was taken back/)).toBeNull();
    await goBack();
    await expectHome(3, 2, '3.00');
  });

  test('keeps its loaded logs, and says how many', async () => {
    await start();
    await tap('Import');
    await askAbout(0);
    await see('3 → 2 logs');
    await see('2 loaded logs stay.');
    await tapId('confirm');
    await see('list.csv was taken back');
    expect(storedEntries()).toEqual(['A1', 'A2']);
  });

  test('is not offered on a new phone', async () => {
    await startApp();
    await tap('Import');
    await see('Bring in the log list');
    expect(screen.queryByText('Earlier imports')).toBeNull();
  });
});

describe('the app’s own export', () => {
  const EXPORT = `${HEADER}
A1,1.0000,2027-01-06,Km 12,Budi,Hasan,BG Sinar 8
A2,2.0000,2027-01-05,Km 9,Agus,Eko,Rakit 3
A3,3.0000,2027-01-05,Km 9,Agus,Eko,Rakit 3
B1,0.5000,2027-01-05,Km 9,Agus,Eko,Rakit 3
B2,0.5000,05/01/2027,Km 9,Agus,Eko,Rakit 3`;

  const expectClash = async () => {
    await see('1 log is counted twice');
    await see(
      'Here: BG Sinar 8 · 6 Jan 2027 · Km 12 · Budi · Hasan\nIn the file: Rakit 3 · 5 Jan 2027 · Km 9 · Agus · Eko',
    );
  };

  test('brings its entries back by default, and shows a log that was counted twice', async () => {
    await preview('recap.csv', EXPORT);
    await expectPlan(2, '3.50', 2, 1);
    await see('0.00 → 3.50 m³');
    await see(/day and month cannot be told apart/);
    await expectClash();

    await tap('Import 2 load entries and 1 log');
    await see('Added 2 load entries and 1 log');
    await expectClash();
    await tap('Back to Home');
    await expectHome(4, 4, '6.50');
  });

  test('can be imported as a plain list', async () => {
    await preview('recap.csv', EXPORT);
    await tap('Logs only');
    await expectPlan(2, '1.00', 3, 0);
    await tap('Import 2 logs');
    await tap('Back to Home');
    await expectHome(5, 2, '3.00');
  });

  test('made from the Replace all dialog undoes the loss of the entries', async () => {
    await preview('new.csv', 'Tag,Vol\nN1,1');
    await choose('Replace all');
    await tapId('import-run');
    const release = holdNext(/LoadEntry/);
    await tap('Export the entries first');
    expect(screen.getByTestId('confirm')).toBeDisabled();
    await release();
    await waitFor(() => expect(screen.getByTestId('confirm')).toBeEnabled());
    await tapId('confirm');
    await tap('Back to Home');
    await expectHome(1, 0, '0.00');

    await importFile('recap.csv', sharing.sheets[0].files[0].bytes);
    await tap('Back to Home');
    await expectHome(3, 2, '3.00');
  });
});

test('Replace all offers no export while nothing is loaded', async () => {
  await prepare({A1: 1});
  await startApp();
  await tap('Import');
  await chooseFile('ten-logs.csv');
  await choose('Replace all');
  await tapId('import-run');
  await see('Replace all data?');
  expect(screen.queryByText('Export the entries first')).toBeNull();
});
