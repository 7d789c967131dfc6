import type {FileContent} from '../../models/device';

export type SqlValue = string | number | null;

export type Sql = <Row = never>(statement: string, params?: SqlValue[]) => Promise<Row[]>;

/** One open SQLite database, one statement at a time. Once closed, it refuses every statement. */
export type Connection = {
  execute(sql: string, params: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
};

/** All that a platform has to provide. Only `erase` ever deletes anything. */
export type DatabaseFile = {
  connect(): Promise<Connection>;
  content(): Promise<FileContent>;
  /** Deletes the file and its journal, without reading them. No connection may be open. */
  erase(): Promise<void>;
};

/** Stored data is found by this name, so it never changes. */
export const DATABASE_NAME = 'timber-log-inventory.sqlite';
