import {CachesDirectoryPath, getFSInfo, unlink, writeFile} from '@dr.pogodin/react-native-fs';
import {isStorageFull} from '../../models/errors';

const PROBE = `${CachesDirectoryPath}/probe`;
const PROBE_BYTES = 65_536;

const tryWriting = async (bytes: number) => {
  // Android's free space counts blocks that no app may use, so only a write can tell.
  await writeFile(PROBE, ' '.repeat(PROBE_BYTES)).finally(() => unlink(PROBE).catch(() => {}));
  return (await getFSInfo()).freeSpace >= bytes + PROBE_BYTES;
};

/** Rejects if the disk has no room for this many bytes. */
export const refuseFullDisk = async (bytes = 0, cause?: unknown) => {
  if (!(await tryWriting(bytes).catch(error => !isStorageFull(error)))) {
    throw new Error('No space left on device', {cause});
  }
};

/** The libraries report a full disk in many ways and languages, so this looks at the disk. */
export const blameFullDisk = (error: unknown, bytes?: number) =>
  refuseFullDisk(bytes, error).then(() => Promise.reject(error));
