import type {Task} from '../../models/task';
import type {Sql} from './connection';

// In the order of their making, in which each depends only on earlier ones.
const PARTS = `
  SELECT type, name, sql AS definition FROM sqlite_schema
  WHERE tbl_name IN ('MasterLog', 'LoadEntry', 'LogRecord', 'EntryRecord')
    AND sql IS NOT NULL ORDER BY rowid`;

/**
 * Deletes every log, entry and import, inside the caller's transaction, by making their tables anew.
 * DELETE would visit each row for its foreign keys and triggers, which takes many times as long.
 */
export const emptyList = async (sql: Sql, onProgress?: Task['onProgress']) => {
  const parts = await sql<{type: string; name: string; definition: string}>(PARTS);
  for (const [index, {type, name}] of [...parts].reverse().entries()) {
    await sql(`DROP ${type} ${name}`);
    onProgress?.((index + 1) / parts.length);
  }
  for (const {definition} of parts) {
    await sql(definition);
  }
  await sql('DELETE FROM ImportBatch');
};
