import {OpenError} from '../../models/errors';
import {DATABASE_NAME, type DatabaseFile} from '../database/connection';
import {callWorker} from './sqlite-calls.web';

// After a reload, the page before may hold the lock for a moment longer.
const LOCK_WAIT_MS = 2000;
let hasLock = false;

/** Tells another tab, which keeps the files for good, from a page that is on its way out. */
const lockOutOtherTabs = () =>
  new Promise<void>((resolve, reject) => {
    const holdUntilClosed = () => {
      hasLock = true;
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(DATABASE_NAME, {signal: AbortSignal.timeout(LOCK_WAIT_MS)}, holdUntilClosed)
      .catch(() => reject(new OpenError('open-elsewhere')));
  });

export const databaseFile: DatabaseFile = {
  async connect() {
    if (!hasLock) {
      await lockOutOtherTabs();
    }
    // Asks the browser not to evict the data when its disk runs low.
    void navigator.storage.persist();
    const id = await callWorker('open');
    return {
      execute: (sql, params) => callWorker('execute', id, sql, params),
      close: () => callWorker('close', id),
    };
  },
  content: async () => ({pieces: [await callWorker('content')]}),
  erase: () => callWorker('erase'),
};
