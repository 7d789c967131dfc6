import {
  CancelledError,
  DamageError,
  isStorageFull,
  ReadError,
  WriteError,
} from '../../models/errors';
import type {Connection, Sql, SqlValue} from './connection';
import {checkIntegrity} from './integrity';
import {isDamage, isOutsideTransaction} from './sqlite-errors';

/** Once it has met damage, every job rejects with that DamageError. */
export type Database = {
  /** Has the database to itself, so its statements all see the same data. */
  read<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** One transaction. Resolves after the commit, or rolls back and rejects with a WriteError. */
  write<Result>(work: (sql: Sql) => Promise<Result>): Promise<Result>;
  /** A write that is rolled back, to see what it would do. */
  dryRun: Database['write'];
};

const asDamage = (cause: unknown) => {
  if (cause instanceof DamageError) {
    return cause;
  }
  return isDamage(cause) ? new DamageError('damaged', {cause}) : undefined;
};

/** Damage also shows as a failed constraint or a missing row, so any odd failure gets a check. */
const findDamage = async (sql: Sql, failure: unknown) =>
  asDamage(failure) ??
  (isStorageFull(failure) ? undefined : checkIntegrity(sql).then(() => undefined, asDamage));

/**
 * Sends every read and write through one queue. op-sqlite queues only its own transactions, so a
 * plain statement could land inside another caller's and see half an import.
 */
export const createDatabase = (
  connection: Connection,
  onDamage?: (damage: DamageError) => void,
): Database => {
  const sql: Sql = <Row>(statement: string, params: SqlValue[] = []) =>
    connection.execute(statement, params) as Promise<Row[]>;
  let queue: Promise<unknown> = Promise.resolve();
  let owesRollback = false;
  let damage: DamageError | undefined;

  const rollBack = async () => {
    owesRollback = true;
    await sql('ROLLBACK').catch(error => {
      // On a full disk SQLite has already rolled back.
      if (!isOutsideTransaction(error)) {
        throw error;
      }
    });
    owesRollback = false;
  };

  const inTurn = <Result>(work: () => Promise<Result>, toError: (cause: unknown) => Error) => {
    const result = queue.then(async () => {
      if (damage) {
        throw damage;
      }
      try {
        if (owesRollback) {
          await rollBack();
        }
        return await work();
      } catch (cause) {
        if (cause instanceof WriteError || cause instanceof CancelledError) {
          throw cause;
        }
        damage = await findDamage(sql, cause);
        if (damage) {
          onDamage?.(damage);
        }
        throw damage ?? toError(cause);
      }
    });
    queue = result.catch(() => {});
    return result;
  };

  const read: Database['read'] = work =>
    inTurn(
      () => work(sql),
      cause => new ReadError({cause}),
    );

  const transaction =
    (end: 'COMMIT' | 'ROLLBACK'): Database['write'] =>
    work =>
      inTurn(
        async () => {
          try {
            await sql('BEGIN IMMEDIATE');
            const result = await work(sql);
            await sql(end);
            return result;
          } catch (error) {
            // The first error is the one to report. A failed rollback is retried before the next job.
            await rollBack().catch(() => {});
            throw error;
          }
        },
        cause => new WriteError({code: isStorageFull(cause) ? 'disk-full' : 'failed'}, {cause}),
      );

  return {read, write: transaction('COMMIT'), dryRun: transaction('ROLLBACK')};
};

/** Once the signal is aborted, a read gives up its turn, at its next statement if it has begun. */
export const readingUntil = (db: Database, signal: AbortSignal): Database => ({
  ...db,
  read: work =>
    db.read(sql =>
      work((statement, params) =>
        signal.aborted ? Promise.reject(new CancelledError()) : sql(statement, params),
      ),
    ),
});
