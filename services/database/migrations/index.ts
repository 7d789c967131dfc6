import type {Sql} from '../driver';
import {VERSION_1} from './version-1';
import {VERSION_2} from './version-2';

/** A statement, or work that SQL alone cannot do. */
export type MigrationStep = string | ((sql: Sql) => Promise<void>);

/**
 * Migration n takes the database from version n - 1 to n. Released ones never change: add another.
 * One statement per string, since op-sqlite runs only the first on a phone.
 */
export const MIGRATIONS: MigrationStep[][] = [VERSION_1, VERSION_2];
