import {expect} from '@playwright/test';

// Spelled out, so that a test fails if the app looks anywhere else.
const FOLDERS = ['.opsqlite-opfs-sahpool', '.opaque'];
const DATABASE = '/timber-log-inventory.sqlite\0';
/** Each file of the pool starts with this many bytes that hold its name. */
export const POOL_HEADER = 4096;

/** Leaves the app for a page of the same origin, from which its files can be reached. */
export const leaveApp = async page => {
  await page.route('**/outside', route => route.fulfill({contentType: 'text/html', body: ''}));
  await page.goto('/outside');
};

const folderOf = page =>
  page.evaluateHandle(async names => {
    let folder = await navigator.storage.getDirectory();
    for (const name of names) {
      folder = await folder.getDirectoryHandle(name, {create: true});
    }
    return folder;
  }, FOLDERS);

/** `{name: content}` */
export const readPool = async page => {
  const files = await page.evaluate(
    async folder => {
      const read = async ([name, handle]) => [
        name,
        (await (await handle.getFile()).bytes()).toBase64(),
      ];
      return Promise.all((await Array.fromAsync(folder)).map(read));
    },
    await folderOf(page),
  );
  return Object.fromEntries(files.map(([name, text]) => [name, Buffer.from(text, 'base64')]));
};

export const writePool = async (page, files) => {
  const folder = await folderOf(page);
  for (const [name, content] of Object.entries(files)) {
    const write = () =>
      folder.evaluate(
        async (pool, file) => {
          const stream = await (
            await pool.getFileHandle(file.name, {create: true})
          ).createWritable();
          await stream.write(Uint8Array.fromBase64(file.text));
          await stream.close();
        },
        {name, text: Buffer.from(content).toString('base64')},
      );
    // The app's worker lets go a moment after its page.
    await expect(write).toPass();
  }
};

/** The name and content of the pool's file that holds the database. */
export const databaseIn = files =>
  Object.entries(files).find(
    ([, file]) => file.toString('latin1', 0, DATABASE.length) === DATABASE,
  );

/** Holds one of the pool's files from another worker, until the returned function is called. */
export const holdFile = async (page, name) => {
  const file = await (
    await folderOf(page)
  ).evaluateHandle((pool, own) => pool.getFileHandle(own), name);
  const worker = await file.evaluateHandle(async handle => {
    const hold = ({data}) =>
      data.createSyncAccessHandle().then(
        access => postMessage(!!(globalThis.access = access)),
        () => setTimeout(globalThis.onmessage, 20, {data}),
      );
    const holder = new Worker(URL.createObjectURL(new Blob([`onmessage = ${hold}`])));
    holder.postMessage(handle);
    await new Promise(resolve => (holder.onmessage = resolve));
    return holder;
  });
  return () => worker.evaluate(holder => holder.terminate());
};

/** From the open app: leaves it, and puts `change(database)` in the database's place. */
export const changeDatabase = async (page, change) => {
  await leaveApp(page);
  const [name, file] = databaseIn(await readPool(page));
  const content = await change(file.subarray(POOL_HEADER));
  await writePool(page, {[name]: Buffer.concat([file.subarray(0, POOL_HEADER), content])});
  return content;
};

/** The names of the files and folders that the app's worker tries to remove, from its next start. */
export const watchRemovals = async page => {
  const spy = () => {
    const {removeEntry} = FileSystemDirectoryHandle.prototype;
    FileSystemDirectoryHandle.prototype.removeEntry = function (name, options) {
      console.debug('removing', name);
      return removeEntry.call(this, name, options);
    };
  };
  await page.route('**/sqlite-worker*', async route => {
    const response = await route.fetch();
    await route.fulfill({response, body: `(${spy})();${await response.text()}`});
  });
  const names = [];
  page.on('console', message => names.push(...(message.text().match(/(?<=^removing ).*/) ?? [])));
  return names;
};
