// op-sqlite's own worker lets sqlite-wasm delete the file pool when it cannot be opened.
import loadSqlite, {type Database, type SAHPoolUtil} from '@sqlite.org/sqlite-wasm';
import {describeError} from '../../models/errors';
import {DATABASE_NAME, type SqlValue} from '../database/connection';

const POOL = {
  // Stored data is found by this name, so it never changes.
  name: 'opsqlite-opfs-sahpool',
  initialCapacity: 6,
  preserveOnInitFailure: true,
  forceReinitIfPreviouslyFailed: true,
};
const PATH = `/${DATABASE_NAME}`;

// A reloaded page's worker keeps the files until the browser stops it: about 2 s if it is busy.
const FILES_WAIT_MS = 6000;
const FILES_POLL_MS = 50;

let pool: SAHPoolUtil | undefined;
const databases = new Map<string, Database>();
// SQLite calls every refusal by the browser an I/O error. Only the pool's log names a full quota.
let fileFailure: unknown;

const noteFileFailure = (...logged: unknown[]) => {
  const error = logged.at(-1);
  // In a private window, a write past the quota falls short instead of throwing.
  const isShortWrite = String(error).includes('Unknown write() failure');
  fileFailure = isShortWrite ? new DOMException(String(error), 'QuotaExceededError') : error;
};

const installPool = async () => {
  Object.assign(globalThis, {sqlite3ApiConfig: {error: noteFileFailure, warn: () => {}}});
  const sqlite = await loadSqlite();
  const deadline = performance.now() + FILES_WAIT_MS;
  for (;;) {
    try {
      return await sqlite.installOpfsSAHPoolVfs(POOL);
    } catch (error) {
      const isHeld = error instanceof Error && error.name === 'NoModificationAllowedError';
      if (!isHeld || performance.now() > deadline) {
        throw error;
      }
      await new Promise(resolve => setTimeout(resolve, FILES_POLL_MS));
    }
  }
};

const filePool = async () => {
  pool ??= await installPool();
  await pool.unpauseVfs();
  // A first start that was cut short may have left too few files for a journal.
  await pool.reserveMinimumCapacity(POOL.initialCapacity);
  return pool;
};

const operations = {
  async open() {
    const id = crypto.randomUUID();
    databases.set(id, new (await filePool()).OpfsSAHPoolDb(PATH));
    return id;
  },
  execute(id: string, sql: string, bind: SqlValue[]) {
    const db = databases.get(id);
    if (!db) {
      throw new Error('The database is closed');
    }
    return db.exec(sql, {bind, rowMode: 'object', returnValue: 'resultRows'});
  },
  close(id: string) {
    databases.get(id)?.close();
    databases.delete(id);
  },
  content: async () => (await filePool()).exportFile(PATH),
  async erase() {
    const files = await filePool();
    // In this order, a kill in between leaves no database that lacks its journal.
    [PATH, `${PATH}-journal`].forEach(path => files.unlink(path));
    // The browser counts the space against the quota until the files are let go of.
    files.pauseVfs();
  },
};

export type Operations = typeof operations;
export type Call = {id: number; name: keyof Operations; args: unknown[]};
export type Answer = {id: number; result?: unknown; failure?: string};

onmessage = async ({data: {id, name, args}}: MessageEvent<Call>) => {
  fileFailure = undefined;
  try {
    const result: unknown = await Reflect.apply(operations[name], undefined, args);
    postMessage({id, result} satisfies Answer);
  } catch (error) {
    const causes = [...new Set([error, fileFailure ?? error])];
    postMessage({id, failure: causes.map(describeError).join('\n')} satisfies Answer);
  }
};
