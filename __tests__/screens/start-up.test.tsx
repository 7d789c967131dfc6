import * as volume from '../../models/volume';
import {expectHome, prepare, see, startApp, tap} from '../support/app';
import {storage} from '../support/phone';

afterEach(() => jest.restoreAllMocks());

test.each([
  [
    'cannot be opened',
    'The stored data could not be opened',
    broken => (storage.openError = broken && 'unable to open'),
  ],
  [
    'is newer than the app',
    'The stored data is from a newer version',
    broken => storage.sqlite.db.exec(`PRAGMA user_version = ${broken ? 99 : 1}`),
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
