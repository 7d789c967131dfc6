import {bytesAt, remove} from './disk';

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
