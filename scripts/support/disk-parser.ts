import {readFile, stat} from 'node:fs/promises';
import {FileError} from '../../models/errors';
import {createFileParser} from '../../services/parsing/file-parser';

const noAccess = (cause: unknown): never => {
  throw new FileError({code: 'unreadable', cause: 'no-access'}, {cause});
};

/** The app's parser over this computer's files. */
export const diskParser = createFileParser({
  size: path => stat(path).then(({size}) => size, noAccess),
  read: path => readFile(path).then(bytes => new Uint8Array(bytes), noAccess),
});
