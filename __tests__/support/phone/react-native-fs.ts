import {Platform} from 'react-native';
import {bytesAt, CACHE, disk, DOCUMENTS, exists, HOME, remove} from './disk';

const madeAt = new Map();
const parentOf = path => path.slice(0, path.lastIndexOf('/'));
const fail = (code, message) => Promise.reject(Object.assign(new Error(message), {code}));

const store = async (path, bytes) => {
  if (parentOf(path) !== CACHE && !(await exists(parentOf(path)))) {
    return fail('ENOENT', `ENOENT: no such file or directory, open '${path}'`);
  }
  if (disk.isFull && bytes.length > 0) {
    return Platform.OS === 'ios'
      ? fail(
          'NSCocoaErrorDomain:640',
          'You can’t save the file because the volume is out of space.',
        )
      : fail('RNFS', 'write failed: ENOSPC (No space left on device)');
  }
  disk.files.set(path, bytes);
};

// Android copies over a file, and iOS refuses to.
const copyFile = async (from, into) =>
  Platform.OS === 'ios' && disk.files.has(into)
    ? fail('NSCocoaErrorDomain:516', 'An item with the same name already exists.')
    : store(into, bytesAt(from));

export const reactNativeFs = {
  CachesDirectoryPath: CACHE,
  DocumentDirectoryPath: DOCUMENTS,
  LibraryDirectoryPath: `${HOME}/Library`,
  exists,
  // Android counts the blocks that are kept back for the system.
  getFSInfo: async () => ({freeSpace: disk.isFull && Platform.OS === 'ios' ? 0 : 2 ** 27}),
  mkdir: async (path, options) => {
    disk.folders.set(path, options);
    madeAt.set(path, new Date());
  },
  writeFile: (path, text, encoding) => store(path, Buffer.from(text, encoding)),
  appendFile: jest.fn((path, text, encoding) =>
    store(path, Buffer.concat([disk.files.get(path) ?? Buffer.of(), Buffer.from(text, encoding)])),
  ),
  copyFile,
  moveFile: (from, into) => copyFile(from, into).then(() => remove(from)),
  readDir: async folder => {
    // The system makes these two.
    if (![CACHE, DOCUMENTS].includes(folder) && !(await exists(folder))) {
      return fail('RNFS', 'Folder does not exist');
    }
    const names = [...disk.files.keys(), ...disk.folders.keys()]
      .filter(path => path.startsWith(`${folder}/`))
      .map(path => path.slice(folder.length + 1).split('/')[0]);
    return [...new Set(names)].map(name => {
      const path = `${folder}/${name}`;
      const isFile = disk.files.has(path);
      return {
        name,
        path,
        mtime: madeAt.get(path) ?? null,
        isFile: () => isFile,
        isDirectory: () => !isFile,
      };
    });
  },
  // Unlike blob-util's, it rejects when nothing is there.
  unlink: async path => ((await exists(path)) ? remove(path) : fail('RNFS', 'File does not exist')),
};
