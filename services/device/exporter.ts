import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import {saveDocuments} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import type {Exporter, RecapFiles} from '../../models/device';
import {unlessCancelled} from './picker-cancel';
import {openShareSheet} from './share-sheet';

// react-native-share can serve files from the cache only.
const CACHE_FOLDER = `${CachesDirectoryPath}/Exports`;
const KEPT_FOLDER = `${DocumentDirectoryPath}/Exports`;

const writeInto = async (folder: string, {csv, summary}: RecapFiles) => {
  await mkdir(folder, {NSURLIsExcludedFromBackupKey: true});
  await writeFile(`${folder}/${csv.name}`, csv.text, 'utf8');
  await writeFile(`${folder}/${summary.name}`, summary.text, 'utf8');
  const uri = (name: string) => encodeURI(`file://${folder}/${name}`);
  return {csvUri: uri(csv.name), summaryUri: uri(summary.name)};
};

export const exporter: Exporter = {
  async share(files) {
    const uris = await writeInto(CACHE_FOLDER, files);
    try {
      await openShareSheet({...uris, summaryText: files.summary.text});
      return {status: 'handed-over'};
    } catch {
      await writeInto(KEPT_FOLDER, files);
      return {status: 'kept', folder: KEPT_FOLDER};
    }
  },

  async save(files) {
    const {csvUri, summaryUri} = await writeInto(CACHE_FOLDER, files);
    // Android saves one file per dialog.
    const dialogs =
      Platform.OS === 'android'
        ? [
            {sourceUris: [csvUri], fileName: files.csv.name, mimeType: 'text/csv'},
            {sourceUris: [summaryUri], fileName: files.summary.name, mimeType: 'text/plain'},
          ]
        : [{sourceUris: [csvUri, summaryUri]}];
    let isSaved = false;
    for (const dialog of dialogs) {
      const results = await unlessCancelled(saveDocuments({...dialog, copy: true}));
      if (!results) {
        break;
      }
      const failure = results.find(({error}) => error)?.error;
      if (failure) {
        throw new Error(failure);
      }
      isSaved = true;
    }
    return {status: isSaved ? 'saved' : 'handed-over'};
  },

  async clear() {
    for (const folder of [CACHE_FOLDER, KEPT_FOLDER]) {
      if (await exists(folder)) {
        await unlink(folder);
      }
    }
  },
};
