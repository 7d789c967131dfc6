import {readFile} from 'node:fs/promises';
import {read, utils} from '@e965/xlsx';
import {today} from '../models/day';
import {clerkAt} from '../scripts/support/clerk';
import {id} from '../translation/resources/id';
import {expect, numberedList, range, test, totalOf} from './support/test';

/** Logs P1 to P20 on BG Sinar 8, and then one on each of the trucks. Ends at Home. */
const load = async (clerk, trucks) => {
  await clerk.importList(numberedList(40, 'P'));
  await clerk.startSession();
  await clerk.scan(...range(1, 20).map(n => `P${n}`));
  await clerk.expectSession(20, totalOf(range(1, 20)));
  for (const truck of trucks) {
    await clerk.switchParty('unit', `Truck ${truck}`);
    await clerk.scan(`P${20 + truck}`);
    await clerk.expectFigures({'session-count': 1});
  }
  await clerk.back();
};

test('Recap shows every total at once, and its workbook downloads offline', async ({
  page,
  context,
  clerk,
}) => {
  await load(clerk, [10, 2]);
  await context.setOffline(true);
  await clerk.tap('Recap');
  const groups = clerk.byId('recap-group');
  await expect(groups).toHaveText([/^BG Sinar 8/, /^Truck 2/, /^Truck 10/]);
  await expect(page.getByText('P30', {exact: true})).toBeInViewport();

  await expect(page.getByText('P10', {exact: true})).toBeHidden();
  await groups.first().click();
  await expect(page.getByText('P10', {exact: true})).toBeInViewport();

  const downloading = page.waitForEvent('download');
  await clerk.byId('export-excel').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe(`recap-by-unit-all-dates-exported-${today()}.xlsx`);
  const rows = utils.sheet_to_json(read(await readFile(await download.path())).Sheets.Data);
  expect(rows).toHaveLength(22);
  expect(rows.at(-1)).toMatchObject({logNumber: 'P30', volumeM3: 1.008, unit: 'Truck 10'});
});

test.describe('in Indonesian on a small phone', () => {
  test.use({locale: 'id-ID', viewport: {width: 360, height: 640}});

  test('Recap has a group in sight, with a decimal comma', async ({page, clerk: {byId}}) => {
    const clerk = clerkAt(page, id);
    await clerk.importList(numberedList(5, 'P'));
    await clerk.startSession();
    await clerk.scan('P1');
    await clerk.expectSession(1, '1,01');
    await clerk.back();
    await clerk.tap(id.screens.recap);
    for (const part of [byId('recap-group'), byId('export-excel'), clerk.button(id.recap.export)]) {
      await expect(part).toBeInViewport({ratio: 1});
    }
  });
});

test('Settings keeps Clear all data near, and shows a refusal from the lowest row', async ({
  page,
  clerk,
}) => {
  await load(clerk, range(1, 8));
  await clerk.tap('Settings');
  await expect(clerk.button('Show all 9 units')).toBeVisible();
  const {y} = await clerk.button('Clear all data').boundingBox();
  expect(y).toBeLessThan(1.2 * page.viewportSize().height);

  await clerk.tap('Show all 9 units');
  const bin = clerk.button('Delete Truck 8');
  await bin.evaluate(element => element.scrollIntoView({block: 'end'}));
  await bin.click();
  await expect(page.getByText(/^Truck 8 cannot be deleted/)).toBeInViewport({ratio: 1});
});

test('no filter stretches across a row, and the note is several lines high', async ({
  page,
  clerk,
}) => {
  await load(clerk, []);
  await clerk.tap('Input Results');
  expect((await clerk.button('Unit').boundingBox()).width).toBeLessThan(100);
  await page.getByRole('button', {name: /^P20/}).click();
  expect((await page.getByLabel('Note').boundingBox()).height).toBeGreaterThan(80);
});
