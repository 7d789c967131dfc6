import type {Database} from '@sqlite.org/sqlite-wasm';
import type {Connection} from '../../services/database/connection';

/** The phone's SQLite version, without a phone or a compiler. */
export const wasmConnection = (db: Database): Connection => ({
  execute: async (sql, params) =>
    db
      .exec(sql, {bind: params, rowMode: 'object', returnValue: 'resultRows'})
      .map(row => ({...row})),
  close: async () => db.close(),
});
