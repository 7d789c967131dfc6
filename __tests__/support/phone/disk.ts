// The space and the accent catch a path that is encoded or decoded wrongly.
const HOME = '/apps/Timber Lög';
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
  return {path, name: path.split('/').pop(), text: bytesAt(path).toString()};
};

const bytesAt = path => {
  if (!disk.files.has(path)) {
    throw Object.assign(new Error(`No such file '${path}'`), {code: 'ENOENT'});
  }
  return Buffer.from(disk.files.get(path));
};

const within = (map, path) => [...map.keys()].filter(key => `${key}/`.startsWith(`${path}/`));
const exists = async path => [disk.files, disk.folders].some(map => within(map, path).length > 0);
const remove = async path =>
  [disk.files, disk.folders].forEach(map => within(map, path).forEach(key => map.delete(key)));

// It takes paths literally, reads without a limit, and its utf8 is lossy.
export const blobUtil = {
  __esModule: true,
  default: {
    fs: {
      stat: async path => ({size: bytesAt(path).length}),
      readFile: jest.fn(async (path, encoding) => bytesAt(path).toString(encoding)),
      unlink: remove,
    },
  },
};

export const reactNativeFs = {
  CachesDirectoryPath: CACHE,
  DocumentDirectoryPath: DOCUMENTS,
  LibraryDirectoryPath: `${HOME}/Library`,
  exists,
  mkdir: async (path, options) => {
    disk.folders.set(path, options);
  },
  writeFile: async (path, text, encoding) => {
    if (disk.isFull || !disk.folders.has(path.slice(0, path.lastIndexOf('/')))) {
      throw new Error(disk.isFull ? 'ENOSPC' : 'ENOENT');
    }
    disk.files.set(path, Buffer.from(text, encoding));
  },
  // Unlike blob-util's, it rejects when nothing is there.
  unlink: async path => ((await exists(path)) ? remove(path) : Promise.reject(new Error('ENOENT'))),
};
