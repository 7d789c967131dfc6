import {readFile, stat} from 'node:fs/promises';
import {refuseNoAccess} from '../../models/file-error';
import {createFileParser} from '../../services/parsing/file-parser';

/** The app's parser over this computer's files. */
export const diskParser = createFileParser({
  size: path => stat(path).then(({size}) => size, refuseNoAccess),
  read: path => readFile(path).then(bytes => new Uint8Array(bytes), refuseNoAccess),
});
