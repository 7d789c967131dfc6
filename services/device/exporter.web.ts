import type {Exporter, ExportOutcome, OutgoingFile} from '../../models/device';
import {workbookFile} from '../workbook';

const REVOKE_AFTER_MS = 60_000;

const toFile = (file: OutgoingFile) => {
  if ('copyOf' in file) {
    throw new Error('A browser has no paths to copy from');
  }
  return new File(file.pieces as BlobPart[], file.name, {type: file.mimeType});
};

const download = (file: File) => {
  const href = URL.createObjectURL(file);
  Object.assign(document.createElement('a'), {href, download: file.name}).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
};

// A download belongs to the browser, so the app holds nothing.
const clear = async () => {};

export const exporter: Exporter = {
  workbookFile,

  async write(parcel) {
    const files = parcel.files.concat(parcel.summary ?? []).map(toFile);
    const downloadAll = async (): Promise<ExportOutcome> => {
      files.forEach(download);
      return {status: 'handed-over'};
    };
    return {share: downloadAll, save: downloadAll};
  },
  clearCache: clear,
  clear,
};
