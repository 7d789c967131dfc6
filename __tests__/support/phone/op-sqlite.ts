import {createSqlite} from '../database';

/** `sqlite` is the phone's one database file, which outlives the app. */
export const storage = {};
export const resetStorage = () =>
  Object.assign(storage, {sqlite: createSqlite(), openedWith: null, openError: null});

export const library = {
  open: options => {
    if (storage.openError) {
      throw new Error(storage.openError);
    }
    storage.openedWith = options;
    return {
      execute: async (sql, params) => {
        if (/;\s*\S/.test(sql.replace(/\bBEGIN\b.*\bEND\s*$/s, ''))) {
          throw new Error('op-sqlite is given one statement at a time');
        }
        return {rows: await storage.sqlite.execute(sql, params)};
      },
      closeAsync: async () => {},
    };
  },
};
