import {SESSION} from '../scripts/support/clerk';
import {expect, fixture, numberedList, range, test, totalOf} from './support/test';

test('200 numbers with no pause, with repeats and unknown ones, give the exact figures', async ({
  page,
  clerk,
}) => {
  await clerk.importList(numberedList(300, ''));
  await clerk.startSession();
  const scans = range(1, 200).map(n => (n % 10 === 0 ? n - 5 : n % 7 === 0 ? n + 1000 : n));
  const loaded = [...new Set(scans.filter(n => n <= 300))];

  await clerk.scan(...scans.map(String));
  await clerk.expectSession(loaded.length, totalOf(loaded));
  await expect(clerk.byId('attempts').getByText('Refused')).toHaveCount(200 - loaded.length);
  await page.reload();
  await clerk.expectHome(300, loaded.length, totalOf(loaded));
});

test('above a small phone’s keyboard there is room for two suggestions', async ({page, clerk}) => {
  await page.setViewportSize({width: 360, height: 360});
  await clerk.importList(fixture('ten-logs.csv'));
  await clerk.startSession();
  await clerk.scan('LG-001', 'LG-001');
  await expect(page.getByText('already loaded')).toBeVisible();
  await page.keyboard.type('LG-00');

  const second = clerk.byId('suggestions').getByRole('button').nth(1);
  for (const part of [
    page.getByText(SESSION.unit, {exact: true}),
    clerk.byId('session-volume'),
    clerk.byId('last-result'),
    clerk.field,
    second,
  ]) {
    await expect(part).toBeInViewport({ratio: 1});
  }
});

test('a date picked from the calendar needs no question', async ({page, clerk}) => {
  await page.clock.setFixedTime('2027-01-20T12:00:00');
  await clerk.importList(fixture('ten-logs.csv'));
  await clerk.startSession();
  await clerk.tap('Change');
  await clerk.byId('pick-date').click();
  await clerk.byId('react-native-paper-dates-day-2027-0-18').click();
  await expect(clerk.field).toBeFocused();
  await clerk.scan('LG-001', 'LG-001');
  await expect(page.getByText('already loaded on 18 Jan 2027')).toBeVisible();
});

for (const [timezoneId, moment, midnight] of [
  ['Asia/Jakarta', '2027-01-06T00:30:00+07:00', '2027-01-07T00:00:01+07:00'],
  ['America/Manaus', '2027-01-06T23:30:00-04:00', '2027-01-07T00:00:01-04:00'],
]) {
  test.describe(timezoneId, () => {
    test.use({timezoneId});

    test(`${moment} is the 6th, and scans after midnight wait for the question`, async ({
      page,
      clerk,
    }) => {
      await page.clock.setFixedTime(moment);
      await clerk.importList(fixture('ten-logs.csv'));
      await clerk.startSession();
      await clerk.scan('LG-001');
      await clerk.expectSession(1, '1.23');

      await page.clock.setFixedTime(midnight);
      await clerk.scan('LG-002', 'LG-003', 'LG-001');
      await clerk.tap('Use today');
      await clerk.expectSession(2, '2.11');
      await expect(page.getByText('already loaded on 6 Jan 2027')).toBeVisible();
      await expect(page.getByText('7 Jan 2027 · Km 12')).toBeVisible();
      await expect(clerk.field).toBeFocused();
    });
  });
}

test('a second tab says so, and opens the same data once the first is closed', async ({
  page,
  context,
  clerk,
}) => {
  await clerk.importList(fixture('ten-logs.csv'));
  const second = await context.newPage();
  await second.goto('/');
  await expect(second.getByText('The app is open in another tab')).toBeVisible();

  await page.close();
  await second.getByRole('button', {name: 'Try again'}).click();
  await expect(second.getByTestId('home-log-count')).toHaveText('10');
});
