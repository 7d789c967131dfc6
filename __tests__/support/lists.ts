import {readFileSync} from 'node:fs';
import {join} from 'node:path';
import {utils, write} from '@e965/xlsx';
import {inspectList} from '../../scripts/support/inspect-list';
import {createFileParser} from '../../services/parsing/file-parser';
import {createSqlite} from './database';

export const fixture = (name, folder = 'lists') =>
  new Uint8Array(readFileSync(join(__dirname, '../fixtures', folder, name)));

export const toBytes = content =>
  typeof content === 'string' ? Uint8Array.from(Buffer.from(content)) : content;

export const parse = (content, task) =>
  createFileParser({
    size: async () => toBytes(content).length,
    read: async () => toBytes(content),
  }).parse('list', task);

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

export const reasonsOf = notes => notes.map(({row, reason}) => `${row} ${reason}`);

/** Cells may be SheetJS cell objects, such as `{t: 'n', v: 7, z: '0000'}`. */
export const workbook = (table, bookType, {merges = [], ...options} = {}) => {
  const sheet = {...utils.aoa_to_sheet(table), '!merges': merges.map(utils.decode_range)};
  return new Uint8Array(
    write(utils.book_new(sheet, 'Logs'), {type: 'array', bookType, ...options}),
  );
};
