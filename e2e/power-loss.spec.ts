import {chromium} from '@playwright/test';
import {setTimeout as sleep} from 'node:timers/promises';
import {chromiumOptions} from '../scripts/support/chromium';
import {clerkAt, PHONE} from '../scripts/support/clerk';
import {expect, numberedList, range, test, totalOf} from './support/test';

const KILLS = 10;

/** A browser on a lasting profile, whose processes can be killed without warning. */
const switchOn = async baseURL => {
  const context = await chromium.launchPersistentContext(test.info().outputPath('profile'), {
    ...chromiumOptions(),
    viewport: PHONE,
    locale: 'en-US',
  });
  const page = context.pages()[0];
  await page.goto(baseURL);
  const session = await context.browser().newBrowserCDPSession();
  const {processInfo} = await session.send('SystemInfo.getProcessInfo');
  const browserId = processInfo.find(({type}) => type === 'browser').id;
  const kill = async () => {
    const closed = context.waitForEvent('close');
    // Playwright starts the browser as the leader of its own process group.
    process.kill(-browserId, 'SIGKILL');
    await closed;
  };
  const clerk = clerkAt(page);
  const figure = async id => Number(await clerk.byId(id).textContent());
  return {page, clerk, figure, kill};
};

test.describe.configure({timeout: 600_000});

test('killed while loading, every confirmed entry is there afterwards', async ({baseURL}) => {
  let phone = await switchOn(baseURL);
  await phone.clerk.importList(numberedList(2000, 'A'));
  await phone.clerk.startSession();
  let stored = 0;

  for (let round = 0; round < KILLS; round++) {
    const scanning = phone.clerk
      .scan(...range(stored + 1, stored + 150).map(n => `A${n}`))
      .catch(() => {});
    await expect
      .poll(() => phone.figure('session-count'), {intervals: [10]})
      .toBeGreaterThan(stored + round);
    const confirmed = await phone.figure('session-count');
    await phone.kill();
    await scanning;

    phone = await switchOn(baseURL);
    stored = await phone.figure('home-loaded-count');
    expect(stored).toBeGreaterThanOrEqual(confirmed);
    await phone.clerk.expectHome(2000, stored, totalOf(range(1, stored)));
    await phone.clerk.tap('Load Entry');
  }
  await phone.kill();
});

test('killed during Replace all, the list is wholly the old one or wholly the new', async ({
  baseURL,
}) => {
  const sizes = {A: 40_000, B: 45_000};
  let phone = await switchOn(baseURL);
  await phone.clerk.importList(numberedList(sizes.A, 'A'));
  await phone.clerk.startSession();
  let [old, next] = ['A', 'B'];
  let interrupted = 0;

  for (let round = 0; round < KILLS; round++) {
    // The first and the last log of the list are there, and give it entries to lose.
    await phone.clerk.scan(`${old}1`, `${old}${sizes[old]}`);
    await phone.clerk.expectSession(2, totalOf([1, sizes[old]]));
    await phone.clerk.back();
    await phone.clerk.startImport(numberedList(sizes[next], next), 'replace');
    await phone.page.waitForFunction(
      percent => {
        const bar = document.querySelector('[aria-label^="Saving"]');
        return bar
          ? bar.ariaValueNow >= percent
          : document.querySelector('[data-testid=import-summary]');
      },
      Math.min(round * 25, 97),
    );
    // The later rounds fall in and around the commit, when the database file itself is written.
    await sleep(Math.max(0, round - 4) ** 2 * 40);
    await phone.kill();

    phone = await switchOn(baseURL);
    if ((await phone.figure('home-log-count')) === sizes[old]) {
      interrupted++;
      await phone.clerk.expectHome(sizes[old], 2, totalOf([1, sizes[old]]));
    } else {
      await phone.clerk.expectHome(sizes[next], 0, '0.00');
      [old, next] = [next, old];
    }
    await phone.clerk.tap('Load Entry');
  }
  expect(interrupted).toBeGreaterThan(0);
  await phone.kill();
});
