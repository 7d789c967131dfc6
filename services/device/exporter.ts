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
import {filesOf} from '../../models/parcel';
import {workbookFile} from '../workbook';
import {unlessCancelled} from './picker-cancel';
import {openShareSheet} from './share-sheet';

// react-native-share can serve files from the cache only.
const CACHE_FOLDER = `${CachesDirectoryPath}/Exports`;
const KEPT_FOLDER = `${DocumentDirectoryPath}/Exports`;
// The picker puts each copy in a folder of the cache that is named by a uuid.
const PICKED_COPY = /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i;
// Android's picker reports this in the same field as a failed write, after a good one.
const ONLY_METADATA_FAILED = 'Could not read file metadata';

const cachedPath = ({name}: OutgoingFile) => `${CACHE_FOLDER}/${name}`;
const cachedUri = (file: OutgoingFile) => encodeURI(`file://${cachedPath(file)}`);

const remove = async (path: string) => {
  if (await exists(path)) {
    await unlink(path);
  }
};

const writeInto = async (folder: string, file: OutgoingFile) => {
  const path = `${folder}/${file.name}`;
  await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
  // iOS does not copy over a file.
  await remove(path);
  try {
    if ('copyOf' in file) {
      return await copyFile(file.copyOf, path);
    }
    await writeFile(path, '');
    for await (const piece of file.pieces) {
      const bytes = typeof piece === 'string' ? utf8fromStringLoose(piece) : piece;
      await appendFile(path, toBase64(bytes), 'base64');
    }
  } catch (error) {
    // Half a file would go on filling a full disk.
    await remove(path).catch(() => {});
    throw error;
  }
};

/** The documents folder shows in iOS's Files app. On Android nobody could open it. */
const keep = async (files: OutgoingFile[]): Promise<ExportOutcome> => {
  const isKept = Platform.OS === 'ios';
  for (const file of isKept ? files : []) {
    await writeInto(KEPT_FOLDER, {...file, copyOf: cachedPath(file)});
  }
  return {status: 'not-shared', isKept};
};

/** Whether the clerk saved them. Android takes the name and type of its one file from us. */
const askToSave = async (files: OutgoingFile[]) => {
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

const save = async (files: OutgoingFile[]): Promise<ExportOutcome> => {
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
  await remove(CACHE_FOLDER);
  for (const {name, path} of await readDir(CachesDirectoryPath)) {
    if (PICKED_COPY.test(name)) {
      await unlink(path);
    }
  }
};

export const exporter: Exporter = {
  workbookFile,

  async write(parcel) {
    const files = filesOf(parcel);
    for (const file of files) {
      await writeInto(CACHE_FOLDER, file);
    }
    const {file, summary} = parcel;
    return {
      share: () =>
        openShareSheet(
          file ? {url: cachedUri(file), type: file.mimeType} : undefined,
          summary?.text,
        ).then(
          () => ({status: 'handed-over'}),
          () => keep(files),
        ),
      save: () => save(files),
    };
  },

  clearCache,

  async clear() {
    await remove(KEPT_FOLDER);
    await clearCache();
  },
};
