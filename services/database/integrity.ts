import {DamageError} from '../../models/errors';
import type {Sql} from './connection';

/**
 * SQLite keeps no checksums, so a query over a damaged page can give a wrong answer and no error.
 * Unlike `quick_check`, this compares each table with its indexes, which hold every volume and id.
 */
export const checkIntegrity = async (sql: Sql) => {
  const [row] = await sql<{integrity_check: string}>('PRAGMA integrity_check(1)');
  if (row?.integrity_check !== 'ok') {
    throw new DamageError(row?.integrity_check);
  }
  const [orphan] = await sql<object>('SELECT * FROM pragma_foreign_key_check LIMIT 1');
  if (orphan) {
    throw new DamageError(`A reference is broken: ${JSON.stringify(orphan)}`);
  }
};
