import {CACHE, disk, DOCUMENTS, exists, HOME, remove} from './disk';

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
