import {
  appendFile,
  CachesDirectoryPath,
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  readDir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {toBase64} from '@exodus/bytes/base64.js';
import {utf8fromStringLoose} from '@exodus/bytes/utf8.js';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {Exporter, ExportOutcome, OutgoingFile} from '../../models/device';
import {workbookFile} from '../workbook';
import {blameFullDisk} from './free-space';
import {unlessCancelled} from './picker-cancel';
import {openShareSheet} from './share-sheet';

// react-native-share can serve files from the cache only.
const CACHE_FOLDER = `${CachesDirectoryPath}/Exports`;
const KEPT_FOLDER = `${DocumentDirectoryPath}/Exports`;
// The picker puts each copy in a folder of the cache that is named by a uuid.
const PICKED_COPY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
// Android's picker reports this in the same field as a failed write, after a good one.
const ONLY_METADATA_FAILED = 'Could not read file metadata';

// A mail app with no signal reads a shared file much later.
const SHARED_FILES_KEPT_MS = 7 * 24 * 60 * 60 * 1000;

type WrittenFile = OutgoingFile & {copyOf: string};

const cachedUri = ({copyOf}: WrittenFile) => encodeURI(`file://${copyOf}`);

const remove = async (path: string) => {
  if (await exists(path)) {
    await unlink(path);
  }
};

const writeInto = async (folder: string, file: OutgoingFile) => {
  const path = `${folder}/${file.name}`;
  try {
    await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
    // iOS does not copy over a file.
    await remove(path);
    if ('copyOf' in file) {
      return await copyFile(file.copyOf, path);
    }
    await writeFile(path, '');
    for (const piece of file.pieces) {
      const bytes = typeof piece === 'string' ? utf8fromStringLoose(piece) : piece;
      await appendFile(path, toBase64(bytes), 'base64');
    }
  } catch (error) {
    // Half a file would go on filling a full disk.
    await blameFullDisk(error).finally(() => remove(path).catch(() => {}));
  }
};

/** The documents folder shows in iOS's Files app. On Android nobody could open it. */
const keep = async (files: WrittenFile[]): Promise<ExportOutcome> => {
  const isKept = Platform.OS === 'ios';
  for (const file of isKept ? files : []) {
    await writeInto(KEPT_FOLDER, file);
  }
  return {status: 'not-shared', isKept};
};

/** Whether the clerk saved them. Android takes the name and type of its one file from us. */
const askToSave = async (files: WrittenFile[]) => {
  const results = await unlessCancelled(
    saveDocuments({
      sourceUris: files.map(cachedUri),
      fileName: files[0]?.name,
      mimeType: files[0]?.mimeType,
      copy: true,
    }),
  );
  for (const {error} of results ?? []) {
    if (error && !error.startsWith(ONLY_METADATA_FAILED)) {
      throw new Error(error);
    }
  }
  return !!results;
};

const save = async (files: WrittenFile[]): Promise<ExportOutcome> => {
  const names = files.map(({name}) => name);
  let count = 0;
  for (const dialog of Platform.OS === 'android' ? files.map(file => [file]) : [files]) {
    if (!(await askToSave(dialog))) {
      break;
    }
    count += dialog.length;
  }
  return count > 0
    ? {status: 'saved', saved: names.slice(0, count), unsaved: names.slice(count)}
    : {status: 'handed-over'};
};

const clearCache = async () => {
  for (const {path, mtime} of (await exists(CACHE_FOLDER)) ? await readDir(CACHE_FOLDER) : []) {
    if (Math.abs(Date.now() - Number(mtime)) > SHARED_FILES_KEPT_MS) {
      await unlink(path);
    }
  }
  for (const {name, path} of await readDir(CachesDirectoryPath)) {
    if (PICKED_COPY.test(name)) {
      await unlink(path);
    }
  }
};

export const exporter: Exporter = {
  workbookFile,

  async write({files, summary}) {
    // A folder of its own, so that it replaces no file that is still waiting to be sent.
    const folder = `${CACHE_FOLDER}/${Date.now()}`;
    const written: WrittenFile[] = [];
    for (const file of files.concat(summary ?? [])) {
      await writeInto(folder, file);
      written.push({...file, copyOf: `${folder}/${file.name}`});
    }
    const [shared] = written
      .slice(0, files.length)
      .map(file => ({url: cachedUri(file), type: file.mimeType}));
    const share = () =>
      openShareSheet(shared, summary?.pieces.join('')).then(
        (): ExportOutcome => ({status: 'handed-over'}),
        () => keep(written),
      );
    // A share sheet takes one file.
    return {share: files.length > 1 ? () => save(written) : share, save: () => save(written)};
  },

  clearCache,

  async clear() {
    await remove(KEPT_FOLDER);
    await remove(CACHE_FOLDER);
    await clearCache();
  },
};
