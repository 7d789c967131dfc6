import {DamageError, OpenError, ReadError, WriteError} from '../models/errors';
import {FileError} from '../models/file-error';
import '../translation';
import {wordError} from '../translation/errors';
import {manyLogs, openDatabase} from './support/database';

const coded = (code, message) => Object.assign(new Error(message), {code});
const denied = coded('EACCES', 'Permission denied');
const noSpace = coded('RNFS', 'write failed: ENOSPC (No space left on device)');
const noAccess = cause => new FileError({code: 'unreadable', cause: 'no-access'}, {cause});

test.each([
  ['Android', noSpace],
  ['iOS', coded('NSCocoaErrorDomain:640', 'Tidak cukup ruang.')],
  ['a browser', Object.assign(new Error('No space available'), {name: 'QuotaExceededError'})],
  ['a start', new OpenError('cannot-open', {cause: new Error('database or disk is full')})],
  ['a picked file’s copy', noAccess(noSpace)],
])('a full disk, as %s tells it, says to free storage', (_, error) => {
  expect(wordError(error).hint).toMatch(/Free some storage/);
});

test.each([
  [denied, 'Something went wrong'],
  [new ReadError({cause: denied}), 'Could not read the stored data.'],
  [new WriteError({code: 'failed'}, {cause: denied}), expect.stringMatching(/^Could not save/)],
  [new OpenError('cannot-open', {cause: denied}), 'The stored data could not be opened'],
  [new DamageError('damaged', {cause: denied}), 'The stored data is damaged'],
  [noAccess(denied), 'Could not read file'],
])('%s keeps its cause, and does not blame the storage', (error, title) => {
  const words = wordError(error);
  expect(words).toMatchObject({
    title,
    details: expect.stringMatching(/EACCES: Permission denied$/),
  });
  expect(`${words.title} ${words.hint}`).not.toMatch(/free some/i);
});

test('a refusal has no details', () => {
  expect(wordError(new WriteError({code: 'log-not-found'}))).toEqual({title: 'Log not found'});
});

test('whatever is thrown can be worded', () => {
  expect([null, 'oops', {code: 7, message: 'native'}].map(e => wordError(e).details)).toEqual([
    'null',
    'oops',
    '7: native',
  ]);
});

test('a read that fails in the database is worded as a read', async () => {
  const {logs, sqlite, importLogs} = await openDatabase();
  await importLogs(manyLogs(3));
  sqlite.failNext(/SELECT/);
  expect(await logs.overview().catch(wordError)).toEqual({
    title: 'Could not read the stored data.',
    details: expect.stringContaining('disk I/O error'),
  });
});
