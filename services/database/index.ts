import type {Repositories} from '../../models/app-services';
import {DamageError, OpenError} from '../../models/errors';
import type {Connection, Sql} from './connection';
import {createDatabase, type Database} from './driver';
import {checkIntegrity} from './integrity';
import {MIGRATIONS, type MigrationStep} from './migrations';
import {createRepositories} from './repositories';
import {onlyRow} from './rows';

const configure = async (sql: Sql) => {
  await sql('PRAGMA foreign_keys = ON');
  // A confirmed entry has to outlive a dying battery. FULL alone leaves the commit's last step,
  // deleting the journal, unsynced.
  await sql('PRAGMA synchronous = EXTRA');
  // On iOS, a plain sync stops short of the flash.
  await sql('PRAGMA fullfsync = ON');
  // Android has no temporary folder that SQLite can find for large sorts.
  await sql('PRAGMA temp_store = MEMORY');
  // 50,000 logs with their entries take about 40 MB. The cache grows only as it is used.
  await sql('PRAGMA cache_size = -40000');
  // Deleted entries do not linger in the file.
  await sql('PRAGMA secure_delete = ON');
};

const readVersion = async (sql: Sql) =>
  onlyRow(await sql<{user_version: number}>('PRAGMA user_version')).user_version;

const migrate = async (db: Database, migrations: MigrationStep[][], version: number) => {
  for (const [index, steps] of [...migrations.entries()].slice(version)) {
    await db.write(async sql => {
      for (const step of [...steps, `PRAGMA user_version = ${index + 1}`]) {
        await (typeof step === 'string' ? sql(step) : step(sql));
      }
    });
  }
};

type Options = {migrations?: MigrationStep[][]; onDamage?: (damage: DamageError) => void};

/**
 * Resolves once the migrations are done, or rejects with an OpenError or a DamageError and leaves
 * the file alone. Every page is checked first.
 */
export const openRepositories = async (
  connect: () => Promise<Connection>,
  {migrations = MIGRATIONS, onDamage}: Options = {},
): Promise<Repositories> => {
  let connection: Connection | undefined;
  try {
    connection = await connect();
    const opening = createDatabase(connection);
    await opening.read(configure);
    const version = await opening.read(readVersion);
    if (version > migrations.length) {
      throw new OpenError('newer-than-app');
    }
    await opening.read(checkIntegrity);
    await migrate(opening, migrations, version);
    return createRepositories(createDatabase(connection, onDamage));
  } catch (cause) {
    await connection?.close().catch(() => {});
    throw cause instanceof OpenError || cause instanceof DamageError
      ? cause
      : new OpenError('cannot-open', {cause});
  }
};
