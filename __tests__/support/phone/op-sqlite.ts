import {createSqlite} from '../database';
import {disk, HOME} from './disk';

/** `sqlite` is the phone's one database file, which outlives the app. */
export const storage = {};
export const resetStorage = () =>
  Object.assign(storage, {
    sqlite: createSqlite(),
    openedWith: null,
    openError: null,
    isUndeletable: false,
  });

export const library = {
  open: options => {
    if (storage.openError) {
      throw new Error(storage.openError);
    }
    storage.openedWith = options;
    const path = `${options.location ?? `${HOME}/databases`}/${options.name}`;
    let isClosed = false;
    return {
      execute: async (sql, params) => {
        if (isClosed) {
          throw new Error('[op-sqlite][execute] database is closed');
        }
        if (/;\s*\S/.test(sql.replace(/\bBEGIN\b.*\bEND\s*$/s, ''))) {
          throw new Error('op-sqlite is given one statement at a time');
        }
        return {rows: await storage.sqlite.execute(sql, params)};
      },
      closeAsync: async () => {
        isClosed = true;
      },
      getDbPath: () => path,
      // A removal that fails goes unreported.
      delete: () => {
        isClosed = true;
        if (storage.isUndeletable) {
          disk.files.set(path, Buffer.alloc(0));
        } else {
          disk.files.delete(path);
          storage.sqlite.db = new sqlite3.oo1.DB();
        }
      },
    };
  },
};
