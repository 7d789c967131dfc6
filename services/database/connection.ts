export type SqlValue = string | number | null;

/** All that a platform has to provide: one open SQLite database, one statement at a time. */
export type Connection = {
  execute(sql: string, params: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
};

/** Stored data is found by this name, so it never changes. */
export const DATABASE_NAME = 'timber-log-inventory.sqlite';
