import type {DB} from '@op-engineering/op-sqlite';
import type {Connection} from '../database/connection';

export const toConnection = (db: DB): Connection => ({
  execute: async (sql, params) => (await db.execute(sql, params)).rows,
  close: () => db.closeAsync(),
});
