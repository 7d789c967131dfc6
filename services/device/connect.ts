import {LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {DATABASE_NAME, type Connection} from '../database/connection';
import {toConnection} from './op-sqlite-connection';

// Stored data is found in these places, so they never change.
const location = async () => {
  if (Platform.OS !== 'ios') {
    return {}; // The app's private databases folder.
  }
  // op-sqlite's default folder on iOS goes to iCloud.
  const folder = `${LibraryDirectoryPath}/Database`;
  await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
  return {location: folder};
};

export const connect = async (): Promise<Connection> =>
  toConnection(open({name: DATABASE_NAME, ...(await location())}));
