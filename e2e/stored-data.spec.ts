import {unzipSync} from 'fflate';
import {readFileSync} from 'node:fs';
import {
  changeDatabase,
  databaseIn,
  holdFile,
  watchRemovals,
  leaveApp,
  POOL_HEADER,
  readPool,
  writePool,
} from './support/pool';
import {expect, numberedList, range, test, totalOf} from './support/test';

const download = async (page, button) => {
  const started = page.waitForEvent('download');
  await button.click();
  return readFileSync(await (await started).path());
};

const confirmErasing = async (page, clerk) => {
  await page.getByRole('textbox', {name: 'Type DELETE to confirm'}).fill('DELETE');
  await clerk.byId('confirm').click();
};

const setQuota = async (page, baseURL) => {
  const session = await page.context().newCDPSession(page);
  return quotaSize => session.send('Storage.overrideQuotaForOrigin', {origin: baseURL, quotaSize});
};

const loadThree = async clerk => {
  await clerk.importList(numberedList(2000, 'A'));
  await clerk.startSession();
  await clerk.scan('A1', 'A2', 'A3');
  await clerk.expectSession(3, totalOf([1, 2, 3]));
};
const expectThree = clerk => clerk.expectHome(2000, 3, totalOf([1, 2, 3]));

// The files that these versions left in Chromium. Never regenerate them.
for (const version of ['1.0.0', '1.1.0']) {
  test(`what version ${version} stored opens whole`, async ({page, clerk, context, baseURL}) => {
    await clerk.expectHome(0, 0, '0.00');
    await leaveApp(page);
    const session = await context.newCDPSession(page);
    await session.send('Storage.clearDataForOrigin', {origin: baseURL, storageTypes: 'all'});
    await writePool(
      page,
      unzipSync(readFileSync(`__tests__/fixtures/browser/pool-${version}.zip`)),
    );
    await page.clock.setFixedTime('2027-01-05T10:00:00');
    await page.goto('/');
    await clerk.expectHome(310, 103, '104.34');

    await clerk.tap('Recap');
    const csv = (await download(page, clerk.button('Export'))).toString().trim().split('\r\n');
    const line = (logNumber, volume, unit) =>
      `${logNumber},${volume},2027-01-05,Km 12,João,Hasan,${unit}`;
    const numbered = (from, to, unit) =>
      range(from, to).map(n => line(`A${n}`, `1.0${String(50 + n).padStart(3, '0')}`, unit));
    expect(csv.slice(1).sort()).toEqual(
      [
        line('LG-001', '1.2340', 'BG Sinar 8'),
        line('LG-002', '2.1000', 'BG Sinar 8'),
        ...numbered(1, 60, 'BG Sinar 8'),
        line('LG-003', '0.0050', 'Rakit 3'),
        ...numbered(61, 100, 'Rakit 3'),
      ].sort(),
    );

    await clerk.back();
    await clerk.tap('Input Results');
    await expect(page.getByText('Split end')).toBeVisible();
    await clerk.back();
    await clerk.tap('Load Entry');
    await clerk.expectSession(41, '40.53');
    await clerk.scan('LG-004', 'A1');
    await clerk.expectSession(42, '43.98');
    await expect(page.getByText('already loaded on 5 Jan 2027, BG Sinar 8').first()).toBeVisible();
  });
}

test.describe('while another worker holds a file', () => {
  const startHeld = async (page, clerk, context) => {
    await loadThree(clerk);
    await leaveApp(page);
    const other = await context.newPage();
    await leaveApp(other);
    const files = await readPool(other);
    // Not the database's own, which could not be deleted while it is held.
    const spare = Object.keys(files).find(name => name !== databaseIn(files)[0]);
    const release = await holdFile(other, spare);
    await page.goto('/');
    return {files, other, release};
  };

  test('a start fails, deletes nothing, and Try again recovers', async ({page, clerk, context}) => {
    const removals = await watchRemovals(page);
    const {files, other, release} = await startHeld(page, clerk, context);
    await expect(page.getByText('The stored data could not be opened')).toBeVisible();
    await clerk.tap('Details');
    await expect(clerk.byId('error-details')).toContainText('NoModificationAllowedError');
    expect(await readPool(other)).toEqual(files);
    // The held file would foil a removal this time, so the attempt is what counts. The one name
    // is the file with which sqlite-wasm tries out the browser.
    expect(new Set(removals.map(name => name.replace(/\w+$/, '')))).toEqual(
      new Set(['.opfs-sahpool-sync-check-']),
    );

    await release();
    await clerk.tap('Try again');
    await expectThree(clerk);
  });

  test('for a moment only, the start waits', async ({page, clerk, context}) => {
    const {release} = await startHeld(page, clerk, context);
    await page.waitForTimeout(1500);
    await expect(page.getByRole('progressbar')).toBeVisible();
    await release();
    await expectThree(clerk);
  });
});

test('Try again recovers when the worker could not be loaded', async ({page, clerk}) => {
  await loadThree(clerk);
  await page.route('**/sqlite-worker*', route => route.abort(), {times: 1});
  await page.reload();
  await clerk.tap('Try again');
  await expectThree(clerk);
});

test('a full quota says so, at start and on a write, and loses nothing', async ({
  page,
  clerk,
  baseURL,
}) => {
  const limitTo = await setQuota(page, baseURL);
  await loadThree(clerk);
  await leaveApp(page);
  await limitTo(1);
  await page.goto('/');
  await expect(page.getByText('The storage is full')).toBeVisible();

  const {usage} = await page.evaluate(() => navigator.storage.estimate());
  await limitTo(usage + 2 ** 21);
  await clerk.tap('Try again');
  await expectThree(clerk);
  await clerk.startImport(numberedList(20_000, 'B'));
  await expect(page.getByText('Not saved: the storage is full')).toBeVisible();

  await page.reload();
  await expectThree(clerk);
});

test('a file that is cut short can be rescued, copied and replaced', async ({page, clerk}) => {
  await loadThree(clerk);
  const cut = await changeDatabase(page, database => database.subarray(0, -4096));
  await page.goto('/');
  await expect(page.getByText('The stored data is damaged')).toBeVisible();

  const csv = await download(page, clerk.byId('rescue'));
  expect(csv.toString().match(/^A\d+,[\d.]*/gm)).toEqual(['A1,1.0051', 'A2,1.0052', 'A3,1.0053']);
  expect((await download(page, clerk.button('Save a copy of the file'))).equals(cut)).toBe(true);

  await clerk.tap('Start afresh');
  await confirmErasing(page, clerk);
  await loadThree(clerk);
  await page.reload();
  await expectThree(clerk);
});

test('Clear all data gives the space back', async ({page, clerk}) => {
  await clerk.importList(numberedList(20_000, 'B'));
  await clerk.tap('Settings');
  await clerk.tap('Clear all data');
  await confirmErasing(page, clerk);
  await expect(page.getByText('All data was cleared.')).toBeVisible();
  await clerk.back();
  await clerk.expectHome(0, 0, '0.00');

  await leaveApp(page);
  const sizes = Object.values(await readPool(page)).map(file => file.length - POOL_HEADER);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(300_000);
});
