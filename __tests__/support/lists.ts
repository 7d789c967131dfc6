import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {utils, write} from '@e965/xlsx';
import {toImport} from '../../models/import/batches';
import {createPlanner} from '../../models/import/planner';
import {inspectList} from '../../scripts/support/inspect-list';
import {createFileParser} from '../../services/parsing/file-parser';
import {createSqlite} from './database';

export const fixture = (name, folder = 'lists') =>
  new Uint8Array(readFileSync(join(__dirname, '../fixtures', folder, name)));

export const toBytes = content =>
  typeof content === 'string' || Buffer.isBuffer(content)
    ? new Uint8Array(Buffer.from(content))
    : content;

export const parse = (content, task) =>
  createFileParser({
    size: async () => toBytes(content).length,
    read: async () => toBytes(content),
  }).parse('list', task);

export const planOf = async (logs, content, mode = 'add') =>
  (await createPlanner(await parse(content)).plan(logs, {mode})).plan;

export const importInto = async (logs, content) => {
  const plan = await planOf(logs, content);
  await logs.importLogs(toImport(plan, {fileName: 'list.csv'}));
  return plan;
};

/** What `npm run inspect` prints for this content. */
export const inspect = async (content, letters = {}) => {
  const sqlite = createSqlite();
  const result = await inspectList('list', letters, {parse: () => parse(content)}, sqlite);
  sqlite.db.close();
  return result;
};

/** `{A1: '1.5000'}` */
export const volumesOf = ({logs}) =>
  Object.fromEntries(logs.map(log => [log.logNumber, log.volumeM3]));

export const reasonsOf = notes =>
  notes.map(({source, row = source.number, reason}) => `${row} ${reason}`);

/** Cells may be SheetJS cell objects, such as `{t: 'n', v: 7, z: '0000'}`. */
export const workbook = (table, bookType, {merges = [], ...options} = {}) => {
  const sheet = {...utils.aoa_to_sheet(table), '!merges': merges.map(utils.decode_range)};
  return new Uint8Array(
    write(utils.book_new(sheet, 'Logs'), {type: 'array', bookType, ...options}),
  );
};
