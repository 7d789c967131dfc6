import {DamageError} from '../../models/errors';
import type {Connection} from './connection';
import type {Sql} from './driver';

/** About 13,000 loaded logs. Checking a larger file would hold up every start. */
const CHECKED_AT_START_BYTES = 16 * 2 ** 20;
const QUIET_MS = 120_000;

/** SQLite keeps no checksums, so a query over a damaged page can give a wrong answer and no error. */
export const checkEveryPage = async (sql: Sql) => {
  const [row] = await sql<{quick_check: string}>('PRAGMA quick_check(1)');
  if (row?.quick_check !== 'ok') {
    throw new DamageError(row?.quick_check);
  }
};

export const isQuickToCheck = async (sql: Sql) => {
  const [file] = await sql<{bytes: number}>(
    'SELECT page_count * page_size AS bytes FROM pragma_page_count, pragma_page_size',
  );
  return !file || file.bytes <= CHECKED_AT_START_BYTES;
};

/** The same connection. `onQuiet` is called once, the first time that it lies unused for a while. */
export const watchForQuiet = (connection: Connection, onQuiet: () => void): Connection => {
  let wasUsed = false;
  const timer = setInterval(() => {
    if (!wasUsed) {
      clearInterval(timer);
      onQuiet();
    }
    wasUsed = false;
  }, QUIET_MS);
  return {
    ...connection,
    execute(sql, params) {
      wasUsed = true;
      return connection.execute(sql, params);
    },
  };
};
