import type {Repositories} from '../../models/app-services';
import {DamageError, OpenError} from '../../models/errors';
import type {Connection} from './connection';
import {createDatabase, onlyRow, type Database, type Sql} from './driver';
import {MIGRATIONS, type MigrationStep} from './migrations';
import {checkEveryPage, isQuickToCheck, watchForQuiet} from './page-check';
import {createRepositories} from './repositories';

const configure = async (sql: Sql) => {
  await sql('PRAGMA foreign_keys = ON');
  // A confirmed entry has to outlive a dying battery. FULL alone leaves the commit's last step,
  // deleting the journal, unsynced.
  await sql('PRAGMA synchronous = EXTRA');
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
 * the file alone. Every page is checked first, or in a large file when the clerk next pauses.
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
    const checksNow = version < migrations.length || (await opening.read(isQuickToCheck));
    if (checksNow) {
      await opening.read(checkEveryPage);
    }
    await migrate(opening, migrations, version);

    // Damage reaches `onDamage`, and no other failure of this check concerns the clerk.
    const checkLater = () => db.read(checkEveryPage).catch(() => {});
    const db: Database = createDatabase(
      checksNow ? connection : watchForQuiet(connection, checkLater),
      onDamage,
    );
    return createRepositories(db);
  } catch (cause) {
    await connection?.close().catch(() => {});
    throw cause instanceof OpenError || cause instanceof DamageError
      ? cause
      : new OpenError('cannot-open', {cause});
  }
};
