import {openRepositories} from '../../services/database';
import {wasmConnection} from '../../scripts/support/wasm-connection';

const TABLES = [
  'MasterLog',
  'ImportBatch',
  'LoadEntry',
  'Party',
  'Preferences',
  'LogRecord',
  'EntryRecord',
];

/** Real SQLite in memory. `intercept` sees each statement first, and may throw or delay it. */
export const createSqlite = () => {
  const sqlite = {
    db: new sqlite3.oo1.DB(),
    intercept: null,
    execute: async (sql, params = []) => {
      await sqlite.intercept?.(sql, params);
      return wasmConnection(sqlite.db).execute(sql, params);
    },
    // The data stays, as a file's would.
    close: async () => {},
    /** The next statement that matches fails. */
    failNext: (pattern, message = 'disk I/O error') => {
      sqlite.intercept = sql => {
        if (pattern.test(sql)) {
          sqlite.intercept = null;
          throw new Error(message);
        }
      };
    },
    dump: () =>
      JSON.stringify(TABLES.map(table => sqlite.db.selectArrays(`SELECT * FROM ${table}`))),
  };
  return sqlite;
};

/** SQLite on a file with this content. `bytes()` is the file itself, to look at or to damage. */
export const sqliteOnFile = (content, room = content.length * 2 + 2 ** 18) => {
  const {capi, wasm} = sqlite3;
  const sqlite = createSqlite();
  const start = wasm.alloc(room);
  const bytes = () => Buffer.from(wasm.heap8u().buffer, start, content.length);
  bytes().set(content);
  const flags = capi.SQLITE_DESERIALIZE_FREEONCLOSE;
  sqlite.db.checkRc(
    capi.sqlite3_deserialize(sqlite.db, 'main', start, content.length, room, flags),
  );
  return Object.assign(sqlite, {bytes});
};

export const contentOf = ({db}) => Buffer.from(sqlite3.capi.sqlite3_js_db_export(db));

export const toLogs = volumes =>
  Object.entries(volumes).map(([logNumber, volume]) => ({
    logNumber,
    volume,
    species: null,
    lengthCm: null,
    diameterCm: null,
  }));

/** `{L1: 10001, L2: 10002, …}` */
export const manyLogs = (count, prefix = 'L') =>
  Object.fromEntries(Array.from({length: count}, (_, i) => [`${prefix}${i + 1}`, 10_001 + i]));

export const openDatabase = async (sqlite = createSqlite()) => {
  const repos = await openRepositories(async () => sqlite);
  return {
    ...repos,
    sqlite,
    importLogs: (volumes, mode = 'add') =>
      repos.logs.importLogs({
        fileName: 'list.csv',
        mode,
        logs: toLogs(volumes),
        skipped: 0,
        invalid: 0,
      }),
    session: async ({date = '2027-01-06', ...names} = {}) => {
      const session = {date};
      const all = {route: 'Km 12', driver: 'Budi', captain: 'Hasan', unit: 'BG Sinar 8', ...names};
      for (const [kind, name] of Object.entries(all)) {
        session[kind] = await repos.parties.findOrCreate(kind, name);
      }
      return session;
    },
  };
};

export const faultOf = promise =>
  promise.then(
    () => undefined,
    error => error.fault ?? error,
  );
