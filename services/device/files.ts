import {keepLocalCopy, pick, types} from '@react-native-documents/picker';
import {Platform} from 'react-native';
import BlobUtil from 'react-native-blob-util';
import type {FileAccess} from '../../models/device';
import {refuseNoAccess} from '../../models/file-error';
import {MAX_FILE_BYTES, refuseOversized} from '../../models/log-list/sheet';
import {decodeBase64} from '../parsing/base64';
import {blameFullDisk, refuseFullDisk} from './free-space';
import {unlessCancelled} from './picker-cancel';

// The picked name may be missing, or be no valid path.
const COPY_NAME = 'log-list';

// Android knows a CSV under several MIME types, and would grey some out.
const acceptedTypes = () =>
  Platform.OS === 'android' ? [types.allFiles] : [types.csv, types.xls, types.xlsx].flat();

export const files: FileAccess = {
  async pick() {
    const [picked] =
      (await unlessCancelled(pick({type: acceptedTypes()}))
        .catch(error => blameFullDisk(error, MAX_FILE_BYTES))
        .catch(refuseNoAccess)) ?? [];
    if (!picked) {
      return null;
    }
    refuseOversized(picked.size ?? 0);
    // On Android, a copy that cannot make its folder crashes the app.
    await refuseFullDisk(picked.size ?? 0).catch(refuseNoAccess);
    const [copy] = await keepLocalCopy({
      files: [{uri: picked.uri, fileName: COPY_NAME}],
      destination: 'cachesDirectory',
    }).catch(refuseNoAccess);
    if (copy.status === 'error') {
      return blameFullDisk(copy.copyError).catch(refuseNoAccess);
    }
    // The URI is percent-encoded, and blob-util does not decode it.
    const path = decodeURIComponent(copy.localUri.replace(/^file:\/\//, ''));
    return {name: picked.name ?? COPY_NAME, path};
  },

  size: path => BlobUtil.fs.stat(path).then(({size}) => Number(size), refuseNoAccess),

  // As base64, because blob-util's utf8 loses bytes.
  read: path => BlobUtil.fs.readFile(path, 'base64').then(decodeBase64, refuseNoAccess),

  // The picker puts each copy in a folder of its own.
  discard: path => BlobUtil.fs.unlink(path.slice(0, path.lastIndexOf('/'))).catch(() => {}),
};
