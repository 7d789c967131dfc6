import {expect, type Page} from '@playwright/test';
import {en} from '../../translation/resources/en';
import {clerkAt, SESSION} from './clerk';
import {inventedLogNumber} from './invented-list';

const numbers = (from: number, to: number) =>
  Array.from({length: to - from + 1}, (_, index) => inventedLogNumber(from - 1 + index));

/** A new clerk's day: import, load 30 logs with mistakes, correct them, export. Stops at each view. */
export const tour = async (page: Page, stop: (view: string) => Promise<void>, words = en) => {
  const clerk = clerkAt(page, words);
  const {tap, byId, back} = clerk;
  const see = async (view: string, text: string) => {
    await expect(page.getByText(text).filter({visible: true}).first()).toBeVisible();
    await stop(view);
  };
  const named = (text: string, name: string) => text.replace(/\{\{\w+\}\}/, name);

  await see('home-empty', words.common.noList);
  await tap(words.screens.import);
  await clerk.chooseFile('__tests__/fixtures/lists/cut-off.xlsx');
  await see('import-refused', words.fileError.unreadable);
  await clerk.chooseFile('samples/office-form.xlsx');
  await clerk.expectFigures({'plan-added': 300});
  await stop('import');
  await byId('map-volume').click();
  await see('import-column', words.common.cancel);
  await tap(words.common.cancel);
  await byId('import-preview').scrollIntoViewIfNeeded();
  await stop('import-preview');
  await clerk.choose(words.import.replace);
  await byId('import-run').click();
  await see('import-confirm', words.import.replaceTitle);
  await byId('confirm').click();
  await see('import-summary', words.import.backHome);
  await tap(words.import.backHome);

  await tap(words.screens.loadEntry);
  await see('session', words.loadEntry.chooseSession);
  await byId('pick-date').click();
  await see('calendar', words.calendar.today);
  await tap(words.calendar.today);
  await byId('pick-driver').click();
  await see('party-picker', words.partyPicker.none);
  await tap(words.common.cancel);
  await back();
  await clerk.startSession();
  await clerk.scan(...numbers(1, 18));
  await clerk.expectFigures({'session-count': 18});
  await clerk.switchParty('unit', 'Rakit 3');
  await clerk.scan(...numbers(19, 28), 'LG-9999', 'LG-0290', 'LG-0300', 'LG-0004');
  await see('duplicate', `, ${SESSION.unit}`);
  await tap(named(words.loadEntry.undoLog, 'LG-0300'));
  await see('undo', named(words.common.deleteEntryTitle, 'LG-0300'));
  await byId('confirm').click();
  await clerk.scan('LG-0030');
  await clerk.expectFigures({'session-count': 12});
  await clerk.field.fill('LG-003');
  await expect(clerk.button(named(words.loadEntry.addLog, 'LG-0039'))).toBeVisible();
  await stop('load-entry');
  await tap(words.loadEntry.change);
  await see('change', words.loadEntry.recent);
  await tap(words.loadEntry.done);
  await byId('refusal-count').click();
  await see('refusals', words.loadEntry.refusedTitle);
  await byId('confirm').click();
  await back();
  await clerk.expectFigures({'home-loaded-count': 30});
  await stop('home');
  await byId('left-open').click();
  await clerk.expectFigures({'left-count': 270});
  await stop('logs-left');
  await back();

  await tap(words.screens.inputResults);
  await see('input-results', 'LG-0290');
  await page.getByRole('button', {name: /LG-0290/}).click();
  await clerk.field.fill('LG-0028');
  await tap(words.common.save);
  await see('edit-entry', ', Rakit 3');
  await clerk.field.fill('LG-0029');
  await tap(words.common.save);
  await expect(page.getByRole('button', {name: /LG-0029/})).toBeVisible();
  await back();

  await tap(words.screens.recap);
  await see('recap', SESSION.unit);
  const download = page.waitForEvent('download');
  await tap(words.recap.export);
  await download;
  await back();

  await tap(words.screens.settings);
  await tap(named(words.settings.remove, SESSION.driver));
  await see('settings', named(words.settings.inUse, SESSION.driver));
  await tap(words.settings.clear);
  await see('clear-all', words.settings.clearBody);
};
