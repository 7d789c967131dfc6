import type {Exporter, TextFile} from '../../models/device';

const REVOKE_AFTER_MS = 60_000;

const download = ({name, text}: TextFile, type: string) => {
  const href = URL.createObjectURL(new Blob([text], {type: `${type};charset=utf-8`}));
  Object.assign(document.createElement('a'), {href, download: name}).click();
  setTimeout(() => URL.revokeObjectURL(href), REVOKE_AFTER_MS);
};

const downloadBoth: Exporter['share'] = async ({csv, summary}) => {
  download(csv, 'text/csv');
  download(summary, 'text/plain');
  return {status: 'handed-over'};
};

export const exporter: Exporter = {
  share: downloadBoth,
  save: downloadBoth,
  // A download belongs to the browser, so the app holds nothing.
  clear: async () => {},
};
