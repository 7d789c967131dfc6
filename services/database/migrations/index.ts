import type {Sql} from '../connection';
import {VERSION_1} from './version-1';
import {VERSION_2} from './version-2';
import {VERSION_3} from './version-3';

/** A statement, or work that SQL alone cannot do. */
export type MigrationStep = string | ((sql: Sql) => Promise<void>);

/**
 * Migration n takes the database from version n - 1 to n. Released ones never change: add another.
 * Each string is one statement, which is all that a Connection promises to run.
 */
export const MIGRATIONS: MigrationStep[][] = [VERSION_1, VERSION_2, VERSION_3];
