import {randomUUID} from 'node:crypto';
import {Platform} from 'react-native';
import {CACHE, disk, fileAtUri} from './disk';

const OPERATION_CANCELED = 'OPERATION_CANCELED';
// On iOS the rejection is a plain object.
const cancel = () => Promise.reject({code: OPERATION_CANCELED, message: 'user canceled'});

/** `file` is what the clerk picks next; null cancels. */
export const picker = {};
export const resetPicker = () =>
  Object.assign(picker, {
    file: null,
    copyError: null,
    copies: 0,
    saved: [],
    saveError: null,
    savesBeforeCancel: Infinity,
  });

export const library = {
  errorCodes: {OPERATION_CANCELED, IN_PROGRESS: 'ASYNC_OP_IN_PROGRESS'},
  isErrorWithCode: error => typeof error === 'object' && error !== null && 'code' in error,
  types: Platform.select({
    android: {
      allFiles: '*/*',
      csv: ['text/csv', 'text/comma-separated-values'],
      xls: 'xls',
      xlsx: 'xlsx',
    },
    ios: {
      allFiles: 'public.item',
      csv: 'public.comma-separated-values-text',
      xls: 'com.microsoft.excel.xls',
      xlsx: 'org.openxmlformats.spreadsheetml.sheet',
    },
  }),

  pick: async ({type}) => {
    picker.askedFor = type;
    if (!picker.file) {
      return cancel();
    }
    const {name = null, bytes, size = bytes.length} = picker.file;
    return [{uri: 'content://documents/1', name, size}];
  },

  // It resolves even when it fails, and percent-encodes its URI.
  keepLocalCopy: async ({files: [{uri, fileName}]}) => {
    if (disk.isFull && Platform.OS === 'android') {
      throw new Error('The app has crashed');
    }
    if (picker.copyError) {
      return [{status: 'error', sourceUri: uri, copyError: picker.copyError}];
    }
    picker.copies++;
    const folder = Platform.OS === 'ios' ? randomUUID().toUpperCase() : randomUUID();
    const path = `${CACHE}/${folder}/${fileName}`;
    disk.files.set(path, picker.file.bytes);
    return [{status: 'success', sourceUri: uri, localUri: encodeURI(`file://${path}`)}];
  },

  // Android saves only the first file, and resolves with `error` after a failed copy, but also
  // after a good one whose metadata it could not read.
  saveDocuments: async ({sourceUris, copy}) => {
    if (picker.savesBeforeCancel-- <= 0) {
      return cancel();
    }
    const files = sourceUris.slice(0, Platform.OS === 'android' ? 1 : undefined).map(fileAtUri);
    picker.saved.push(...files.map(file => ({...file, isMoved: !copy})));
    return files.map(({name}) => ({uri: `content://saved/${name}`, name, error: picker.saveError}));
  },
};
