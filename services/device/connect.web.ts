import {openAsync} from '@op-engineering/op-sqlite';
import {OpenError} from '../../models/errors';
import {DATABASE_NAME, type Connection} from '../database/connection';
import {toConnection} from './op-sqlite-connection';

// After a reload, the page before may hold the lock for a moment longer.
const LOCK_WAIT_MS = 2000;
let hasLock = false;

/** A second tab must not touch the files: op-sqlite would fail, and go on failing until a reload. */
const lockOutOtherTabs = () =>
  new Promise<void>((resolve, reject) => {
    const holdUntilClosed = () => {
      hasLock = true;
      resolve();
      return new Promise(() => {});
    };
    navigator.locks
      .request(DATABASE_NAME, {signal: AbortSignal.timeout(LOCK_WAIT_MS)}, holdUntilClosed)
      .catch(cause => reject(new OpenError('open-elsewhere', {cause})));
  });

export const connect = async (): Promise<Connection> => {
  if (!hasLock) {
    await lockOutOtherTabs();
  }
  // Asks the browser not to evict the data when its disk runs low.
  void navigator.storage.persist();
  return toConnection(await openAsync({name: DATABASE_NAME}));
};
