import {readFile} from 'node:fs/promises';
import {today} from '../models/day';
import {expect, fixture, test} from './support/test';

const loadTen = async (clerk, ...logNumbers) => {
  await clerk.importList(fixture('ten-logs.csv'));
  await clerk.startSession();
  await clerk.scan(...logNumbers);
  await clerk.expectFigures({'session-count': logNumbers.length});
};

test('1 to 3: a CSV, an overlapping XLSX, then Replace all with an XLS', async ({page, clerk}) => {
  await expect(page.getByText('No log list yet')).toBeVisible();
  await clerk.startImport(fixture('ten-logs.csv'));
  await expect(clerk.byId('import-summary')).toContainText('Added 10');
  await clerk.tap('Back to Home');
  await clerk.expectHome(10, 0, '0.00');

  await clerk.startImport(fixture('overlap.xlsx'));
  await expect(clerk.byId('import-summary')).toContainText(/Added 2.*Skipped 3/);
  await clerk.tap('Back to Home');
  await clerk.startSession();
  await clerk.scan('LG-001', 'LG-002', 'LG-011', 'LG-012');
  await clerk.expectSession(4, '8.58');
  await clerk.back();
  await clerk.expectHome(12, 4, '8.58');

  await clerk.importList(fixture('five-logs.xls'), 'replace');
  await clerk.expectHome(5, 0, '0.00');
  await page.reload();
  await clerk.expectHome(5, 0, '0.00');
});

test('4: an invalid volume is listed, and an unreadable file deletes nothing', async ({
  page,
  clerk,
}) => {
  await clerk.startImport(fixture('bad-first-volume.csv'));
  await expect(clerk.byId('import-summary')).toContainText(/Added 2.*Invalid 1.*Row 2.*“abc”/);
  await clerk.tap('Back to Home');

  await clerk.tap('Import');
  await clerk.chooseFile(fixture('picture.csv'));
  await expect(page.getByText('Could not read file')).toBeVisible();
  await clerk.back();
  await clerk.expectHome(2, 0, '0.00');
});

test('5 to 8: a normalised number, a duplicate, an unknown log and the total', async ({
  page,
  clerk,
}) => {
  await loadTen(clerk);
  await expect(clerk.field).toBeFocused();
  await clerk.field.fill(' lg-001 ');
  await expect(clerk.byId('suggestions')).toContainText('LG-0011.2340');
  await clerk.tap('Add');
  await clerk.expectSession(1, '1.23');
  await expect(clerk.field).toBeFocused();

  await clerk.field.fill('LG-001');
  await clerk.tap('Add');
  await expect(page.getByText('already loaded')).toHaveText(
    /^Log LG-001 already loaded on .+, BG Sinar 8$/,
  );
  await clerk.scan('LG-0011');
  await expect(page.getByText('Log not found')).toBeVisible();
  await expect(clerk.field).toHaveValue('LG-0011');
  await clerk.expectSession(1, '1.23');

  await clerk.scan('LG-002', 'LG-003');
  await clerk.expectSession(3, '3.34');
  await page.reload();
  await clerk.tap('Load Entry');
  await clerk.expectSession(3, '3.34');
});

test('1.005 shows 1.01 and 2.675 shows 2.68', async ({clerk}) => {
  await loadTen(clerk, 'LG-005');
  await clerk.expectSession(1, '1.01');
  await clerk.switchParty('driver', 'Agus');
  await clerk.scan('LG-006');
  await clerk.expectSession(1, '2.68');
});

test('9: a deleted entry frees its log', async ({page, clerk}) => {
  await loadTen(clerk, 'LG-001');
  await clerk.back();
  await clerk.tap('Input Results');
  await page.getByRole('button', {name: 'LG-001'}).click();
  await clerk.tap('Delete entry');
  await clerk.byId('confirm').click();
  await expect(page.getByText('No entries for these filters')).toBeVisible();

  await clerk.back();
  await clerk.tap('Load Entry');
  await clerk.expectSession(0, '0.00');
  await clerk.scan('LG-001');
  await clerk.expectSession(1, '1.23');
});

test('10, 11: the recap of two units, exported with the network off and imported back', async ({
  page,
  context,
  clerk,
}) => {
  await loadTen(clerk, 'LG-001', 'LG-002');
  await clerk.switchParty('unit', '=1+1');
  await clerk.scan('LG-006');
  await clerk.expectSession(1, '2.68');
  await clerk.back();

  await context.setOffline(true);
  await clerk.tap('Recap');
  await expect(clerk.byId('recap-group')).toHaveText(['=1+112.68 m³', 'BG Sinar 823.33 m³']);
  await clerk.expectFigures({'recap-count': 3, 'recap-total': '6.01'});
  const downloads = [];
  page.on('download', download => downloads.push(download));
  await clerk.tap('Export');
  await expect
    .poll(() => downloads.map(download => download.suggestedFilename()).sort())
    .toEqual(['csv', 'txt'].map(type => `recap-by-unit-all-dates-exported-${today()}.${type}`));

  const csv = await downloads
    .find(download => download.suggestedFilename().endsWith('.csv'))
    .path();
  expect(await readFile(csv, 'utf8')).toMatch(
    /^\uFEFFlogNumber,volumeM3,date,route,driver,captain,unit\r\nLG-006,2.6750,[\d-]{10},Km 12,Budi,Hasan,'=1\+1\r\n/,
  );
  await clerk.back();
  await clerk.startImport(csv, 'replace');
  await expect(clerk.byId('import-summary')).toContainText(
    'Added 3 load entries and 3 logs6.01 m³',
  );
});

test('12: a driver in use cannot be deleted', async ({page, clerk}) => {
  await loadTen(clerk, 'LG-001');
  await clerk.back();
  await clerk.tap('Settings');
  await clerk.tap('Delete Budi');
  await expect(page.getByRole('alert')).toContainText('because it is used by load entries');
  await expect(clerk.button('Rename Budi')).toBeVisible();
});
