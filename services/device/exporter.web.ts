import type {Exporter, ExportOutcome, OutgoingFile} from '../../models/device';
import {filesOf} from '../../models/parcel';
import {workbookFile} from '../workbook';

const REVOKE_AFTER_MS = 60_000;

const toFile = async (file: OutgoingFile) => {
  if ('copyOf' in file) {
    throw new Error('A browser has no paths to copy from');
  }
  // As blobs, the pieces leave the page's memory one by one.
  const parts: Blob[] = [];
  for await (const piece of file.pieces) {
    parts.push(new Blob([piece as BlobPart]));
  }
  return new File(parts, file.name, {type: file.mimeType});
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
    const files = await Promise.all(filesOf(parcel).map(toFile));
    const downloadAll = async (): Promise<ExportOutcome> => {
      files.forEach(download);
      return {status: 'handed-over'};
    };
    return {share: downloadAll, save: downloadAll};
  },
  clearCache: clear,
  clear,
};
