import {exists, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {DATABASE_NAME, type DatabaseFile} from '../database/connection';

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

/** SQLite reads nothing before the first statement, so this works on a damaged file too. */
const openFile = async () => open({name: DATABASE_NAME, ...(await location())});

export const databaseFile: DatabaseFile = {
  async connect() {
    const db = await openFile();
    return {
      execute: async (sql, params) => (await db.execute(sql, params)).rows,
      close: () => db.closeAsync(),
    };
  },

  async content() {
    const db = await openFile();
    const copyOf = db.getDbPath();
    await db.closeAsync();
    return {copyOf};
  },

  async erase() {
    const db = await openFile();
    const path = db.getDbPath();
    db.delete();
    // op-sqlite does not look at whether the removal worked.
    if (await exists(path)) {
      throw new Error(`Could not delete ${path}`);
    }
  },
};
