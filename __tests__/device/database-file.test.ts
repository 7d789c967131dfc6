import {Platform} from 'react-native';
import {device} from '../../services';
import {manyLogs, openDatabase} from '../support/database';
import {disk, storage} from '../support/phone';

const {storedData} = device;

test('the database keeps its name and place, which on iOS is not backed up', async () => {
  await storedData.open(jest.fn());
  const location = Platform.select({ios: '/apps/Timber Lög/Library/Database'});
  expect(storage.openedWith).toEqual({name: 'timber-log-inventory.sqlite', location});
  expect(disk.folders.get(location)).toEqual(
    Platform.select({ios: {NSURLIsExcludedFromBackupKey: true}}),
  );
});

test('erasing runs no statement, and nothing opened before it can write into the new file', async () => {
  await (await openDatabase(storage.sqlite)).importLogs(manyLogs(3));
  const before = await storedData.open(jest.fn());
  storage.sqlite.intercept = jest.fn();
  await storedData.erase();
  expect(storage.sqlite.intercept).not.toHaveBeenCalled();

  await storedData.open(jest.fn());
  await expect(before.parties.findOrCreate('unit', 'Rakit 3')).rejects.toThrow('failed');
  expect(storage.sqlite.dump()).toBe('[[],[],[],[],[],[],[]]');
});

test.each([
  [10, true, 'disk-full'],
  [14, true, 'disk-full'],
  [10, false, 'failed'],
])('SQLite’s error %d, when the disk is full (%s), is told as %s', async (code, isFull, fault) => {
  const {parties} = await storedData.open(jest.fn());
  disk.isFull = isFull;
  storage.sqlite.intercept = sql =>
    /INSERT/.test(sql) && Promise.reject({code, message: 'disk I/O error'});
  await expect(parties.findOrCreate('unit', 'Rakit 3')).rejects.toThrow(fault);
});
