import {readFile} from 'node:fs/promises';
import AxeBuilder from '@axe-core/playwright';
import {listFile} from '../scripts/support/clerk';
import {expect, numberedList, test} from './support/test';

const FORM = listFile(
  'log list for January, block 12.csv',
  'Log list\nTag,Vol\nA1,1.5\nA2,0\nA3,2.25\nA1,1.6\nA4,abc\nTotal,6',
);

const expectAccessible = async page =>
  expect(
    (await new AxeBuilder({page}).withTags(['wcag2a', 'wcag2aa']).analyze()).violations,
  ).toEqual([]);

/** From an empty app to Home, with P1 to P3 of five logs on one unit. */
const loadThree = async clerk => {
  await clerk.importList(numberedList(5, 'P'));
  await clerk.startSession();
  await clerk.scan('P1', 'P2', 'P3');
  await clerk.expectSession(3, '3.02');
  await clerk.back();
  await clerk.tap('Import');
};

for (const viewport of [
  {width: 390, height: 844},
  {width: 360, height: 640},
]) {
  test(`what decides an import is in view at ${viewport.width}×${viewport.height}`, async ({
    page,
    clerk,
  }) => {
    await page.setViewportSize(viewport);
    await clerk.importList(listFile('first.csv', 'Tag,Vol\nA3,2'));
    await clerk.tap('Import');
    await clerk.chooseFile(FORM);
    await clerk.expectFigures({'plan-added': 2, 'plan-skipped': 2, 'plan-invalid': 1});

    for (const part of [
      ...['plan-volume', 'plan-first-logs', 'update-volumes', 'import-run'].map(clerk.byId),
      page.getByText(/2\.25\sm³ short of the list’s own total/),
      page.getByText(/1 repeated with another volume: row 6 · 1.60/),
    ]) {
      await expect(part).toBeInViewport({ratio: 0.99});
    }
    await expectAccessible(page);
  });
}

test('the clerk has the last word on a row', async ({clerk}) => {
  await clerk.tap('Import');
  await clerk.chooseFile(FORM);
  await clerk.tap('Leave out: Row 4');
  await clerk.expectFigures({'plan-added': 2, 'plan-volume': '3.75'});
  await clerk.byId('notes-notLogs').click();
  await clerk.tap('Import anyway: Row 8');
  await clerk.tap('Import 3 logs');
  await clerk.tap('Back to Home');
  await clerk.expectHome(3, 0, '0.00');
});

for (const [form, csv, logNumber] of [
  [
    'two blocks',
    'No,Tag,m3,,No,Tag,m3\n1,K-11,1.5,,3,K-13,2.25\n2,K-12,1.1,,4,K-14,3\n,,,,,Total,7.85',
    'K-13',
  ],
  [
    'a number in two columns',
    'No Batang,,Volume\n214,A,1.5\n,B,2.25\n215,A,1.1\n,B,3\nJumlah,,7.85',
    '214 B',
  ],
]) {
  test(`a form with ${form} is imported whole, and its logs load`, async ({page, clerk}) => {
    await clerk.startImport(listFile('form.csv', csv));
    await expect(page.getByText('Agrees with the list’s own total of 7.85 m³')).toBeVisible();
    await clerk.tap('Back to Home');
    await clerk.expectHome(4, 0, '0.00');
    await clerk.startSession();
    await clerk.scan(logNumber);
    await clerk.expectSession(1, '2.25');
  });
}

test('corrected volumes reach the totals, and a wrong file is taken back', async ({
  page,
  clerk,
}) => {
  await loadThree(clerk);
  await clerk.chooseFile(listFile('corrected.csv', 'Log No,Volume\nP1,2.0051\nP2,1.0052\nX1,4'));
  await clerk.byId('update-volumes').click();
  await expect(page.getByRole('dialog')).toContainText('3.02 → 4.02');
  await expectAccessible(page);
  await clerk.byId('confirm').click();
  await expect(page.getByText('1 volume updated')).toBeVisible();
  await clerk.byId('import-run').click();
  await clerk.tap('Back to Home');
  await clerk.expectHome(6, 3, '4.02');

  await clerk.tap('Import');
  await expect(clerk.byId('take-back')).toHaveCount(2);
  await expectAccessible(page);
  await clerk.byId('take-back').last().click();
  await expect(page.getByRole('dialog')).toContainText('1 loaded log stays.');
  await clerk.byId('confirm').click();
  await expect(page.getByText('P.csv was taken back')).toBeVisible();
  await page.reload();
  await clerk.expectHome(4, 3, '4.02');
});

test('entries exported before Replace all come back, and cannot be loaded twice', async ({
  page,
  clerk,
}) => {
  await loadThree(clerk);
  await clerk.chooseFile(numberedList(2, 'Q'));
  await clerk.choose('Replace all');
  await clerk.byId('import-run').click();
  const download = page.waitForEvent('download', file => file.suggestedFilename().endsWith('.csv'));
  await clerk.tap('Export the entries first');
  const exported = listFile('recap.csv', await readFile(await (await download).path()));
  await clerk.byId('confirm').click();
  await clerk.tap('Back to Home');
  await clerk.expectHome(2, 0, '0.00');

  await clerk.tap('Import');
  await clerk.chooseFile(exported);
  await expect(clerk.byId('import-run')).toHaveText('Import 3 load entries and 3 logs');
  await expect(page.getByText('BG Sinar 8').first()).toBeInViewport();
  await expectAccessible(page);
  await clerk.byId('import-run').click();
  await clerk.tap('Back to Home');
  await clerk.expectHome(5, 3, '3.02');

  await clerk.tap('Load Entry');
  await clerk.scan('P2');
  await expect(page.getByText(/P2 already loaded/).first()).toBeVisible();
});
