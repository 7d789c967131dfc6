// The space and the accent catch a path that is encoded or decoded wrongly.
export const HOME = '/apps/Timber Lög';
export const CACHE = `${HOME}/Caches`;
export const DOCUMENTS = `${HOME}/Documents`;

export const disk = {files: new Map(), folders: new Map(), isFull: false};

export const resetDisk = () => {
  disk.files.clear();
  disk.folders.clear();
  disk.isFull = false;
};

export const fileAtUri = uri => {
  if (!/^file:\/\/[!-~]+$/.test(uri)) {
    throw new Error(`Not a file URI: ${uri}`);
  }
  const path = decodeURIComponent(uri.slice('file://'.length));
  const bytes = bytesAt(path);
  return {path, name: path.split('/').pop(), bytes, text: bytes.toString()};
};

export const bytesAt = path => {
  if (!disk.files.has(path)) {
    throw Object.assign(new Error(`No such file '${path}'`), {code: 'ENOENT'});
  }
  return Buffer.from(disk.files.get(path));
};

const within = (map, path) => [...map.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
export const exists = async path =>
  [disk.files, disk.folders].some(map => within(map, path).length > 0);
export const remove = async path =>
  [disk.files, disk.folders].forEach(map => within(map, path).forEach(key => map.delete(key)));
