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
  expect(storage.sqlite.dump()).toBe('[[],[],[],[],[]]');
});
