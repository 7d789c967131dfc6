import type {Repositories} from '../../models/app-services';
import {OpenError} from '../../models/errors';
import type {Connection} from './connection';
import {createDatabase, onlyRow, type Database} from './driver';
import {MIGRATIONS, type MigrationStep} from './migrations';
import {createRepositories} from './repositories';

const migrate = async (db: Database, migrations: MigrationStep[][]) => {
  const {user_version: version} = await db.read(async sql => {
    await sql('PRAGMA foreign_keys = ON');
    // A confirmed entry has to outlive a dying battery. FULL alone leaves the commit's last step,
    // deleting the journal, unsynced.
    await sql('PRAGMA synchronous = EXTRA');
    // Android has no temporary folder that SQLite can find for large sorts.
    await sql('PRAGMA temp_store = MEMORY');
    // 50,000 logs with their entries take about 40 MB. The cache grows only as it is used.
    await sql('PRAGMA cache_size = -40000');
    // Cleared data does not linger in the file.
    await sql('PRAGMA secure_delete = ON');
    return onlyRow(await sql<{user_version: number}>('PRAGMA user_version'));
  });
  if (version > migrations.length) {
    throw new OpenError('newer-than-app');
  }
  for (const [index, steps] of [...migrations.entries()].slice(version)) {
    await db.write(async sql => {
      for (const step of [...steps, `PRAGMA user_version = ${index + 1}`]) {
        await (typeof step === 'string' ? sql(step) : step(sql));
      }
    });
  }
};

/** Resolves once the migrations are done, or rejects with an OpenError and leaves the file alone. */
export const openRepositories = async (
  connect: () => Promise<Connection>,
  migrations = MIGRATIONS,
): Promise<Repositories> => {
  let connection: Connection | undefined;
  try {
    connection = await connect();
    const db = createDatabase(connection);
    await migrate(db, migrations);
    return createRepositories(db);
  } catch (cause) {
    await connection?.close().catch(() => {});
    throw cause instanceof OpenError ? cause : new OpenError('cannot-open', {cause});
  }
};
