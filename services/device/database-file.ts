import {exists, LibraryDirectoryPath, mkdir} from '@dr.pogodin/react-native-fs';
import {open} from '@op-engineering/op-sqlite';
import {Platform} from 'react-native';
import {DATABASE_NAME, type DatabaseFile} from '../database/connection';
import {blameFullDisk} from './free-space';

// What SQLite says when the disk is too full even for its journal: an I/O error, or cannot open.
const MAY_BE_FULL: unknown[] = [10, 14];

const explain = (error: {code?: unknown}) =>
  MAY_BE_FULL.includes(error.code) ? blameFullDisk(error) : Promise.reject(error);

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
    const db = await openFile().catch(blameFullDisk);
    return {
      execute: async (sql, params) => (await db.execute(sql, params).catch(explain)).rows,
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
