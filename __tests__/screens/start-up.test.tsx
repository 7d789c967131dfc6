import {act, screen} from '@testing-library/react-native';
import {MIGRATIONS} from '../../services/database/migrations';
import * as volume from '../../models/volume';
import {expectHome, prepare, see, startApp, tap} from '../support/app';
import {disk, storage} from '../support/phone';
import {CACHE} from '../support/phone/disk';

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'cannot be opened',
    'The stored data could not be opened',
    broken => (storage.openError = broken && 'unable to open'),
  ],
  [
    'finds no room',
    'The storage is full',
    broken => (storage.openError = broken && 'database or disk is full'),
  ],
  [
    'is newer than the app',
    'The stored data is from a newer version',
    broken => storage.sqlite.db.exec(`PRAGMA user_version = ${broken ? 99 : MIGRATIONS.length}`),
  ],
])('a database that %s says so, and is whole after a retry', async (_, message, setBroken) => {
  await prepare({A1: 26_750}, {loaded: ['A1']});
  setBroken(true);
  await startApp();
  await tap('Try again');
  expect(await see(message)).toBeOnTheScreen();

  setBroken(false);
  await tap('Try again');
  await expectHome(1, 1, '2.68');
});

test('the cause of a failed start is under Details, and can be selected', async () => {
  storage.openError = 'Permission denied';
  await startApp();
  expect(screen.queryByText(/Permission denied|storage/)).toBeNull();
  await tap('Details');
  expect(await see(/Permission denied/)).toHaveProp('selectable', true);
});

test('a slow start shows that the app is working', async () => {
  let release;
  const held = new Promise(resolve => (release = resolve));
  storage.sqlite.intercept = () => held;
  await startApp();
  expect(screen.getByText('Checking the stored data…')).toBeOnTheScreen();

  await act(release);
  await expectHome(0, 0, '0.00');
});

test('a start removes old exports from the cache', async () => {
  disk.files.set(`${CACHE}/Exports/recap.csv`, Buffer.from('A1'));
  await startApp();
  expect([...disk.files.keys()]).toEqual([]);
});

test('a render error shows a screen that recovers', async () => {
  await prepare({A1: 10_050}, {loaded: ['A1']});
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const broken = jest.spyOn(volume, 'formatVolume').mockImplementation(() => {
    throw new Error('render');
  });
  await startApp();
  expect(await see('Something went wrong')).toBeOnTheScreen();

  broken.mockRestore();
  await tap('Try again');
  await expectHome(1, 1, '1.01');
});
