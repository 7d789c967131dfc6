// sqlite-wasm keeps each file's name in a label before its content, and empties a file whose
// label is wiped. That is the one bad sector that would cost everything.
const LABEL_BYTES = 4096;
const FLAGS_AT = 512;
const MAIN_DATABASE = 0x100;
const SQLITE_MAGIC = 'SQLite format 3\0';

const startsWith = async (file: Blob, at: number, text: string) =>
  (await file.slice(at, at + text.length).text()) === text;

const findUnlabelled = async (poolName: string, path: string) => {
  const root = await navigator.storage.getDirectory();
  const folder = await (
    await root.getDirectoryHandle(`.${poolName}`)
  ).getDirectoryHandle('.opaque');
  let unlabelled;
  for await (const name of folder.keys()) {
    const handle = await folder.getFileHandle(name);
    const file = await handle.getFile();
    if (await startsWith(file, 0, `${path}\0`)) {
      return undefined;
    }
    if (await startsWith(file, LABEL_BYTES, SQLITE_MAGIC)) {
      unlabelled = handle;
    }
  }
  return unlabelled;
};

/** Gives the database its name back if it has lost it. Call it before the pool is installed. */
export const mendLabel = async (poolName: string, path: string) => {
  // There is no pool yet, or the page before is still writing to it.
  const handle = await findUnlabelled(poolName, path).catch(() => undefined);
  if (handle) {
    const label = new Uint8Array(LABEL_BYTES);
    new TextEncoder().encodeInto(path, label);
    new DataView(label.buffer).setUint32(FLAGS_AT, MAIN_DATABASE);
    const stream = await handle.createWritable({keepExistingData: true});
    await stream.write(label);
    await stream.close();
  }
};
