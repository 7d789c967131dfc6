import {expect, type Page} from '@playwright/test';
import {PARTY_KINDS, type PartyKind} from '../../models/entities';
import {en} from '../../translation/resources/en';

export const PHONE = {width: 390, height: 844};
export const SESSION = {route: 'Km 12', driver: 'Budi', captain: 'Hasan', unit: 'BG Sinar 8'};

type ListFile = string | {name: string; mimeType: string; buffer: Buffer};

export const listFile = (name: string, content: string | Uint8Array): ListFile => ({
  name,
  mimeType: 'application/octet-stream',
  buffer: Buffer.from(content),
});

/** What a clerk does in the browser build, for its tests, screenshots and benchmark. */
export const clerkAt = (page: Page, words = en) => {
  const button = (name: string) => page.getByRole('button', {name, exact: true});
  const byId = (id: string) => page.getByTestId(id);
  const field = page.getByRole('textbox', {name: words.common.logNumber, exact: true});
  const tap = (name: string) => button(name).click();
  const choose = (name: string) => page.getByRole('radio', {name}).click();
  const back = () => page.getByLabel(/back$/i).filter({visible: true}).click();

  const chooseFile = async (file: ListFile) => {
    const chooser = page.waitForEvent('filechooser');
    await tap(words.import.chooseFile);
    await (await chooser).setFiles(file);
  };

  /** From Home to the summary. */
  const startImport = async (file: ListFile, mode: 'add' | 'replace' = 'add') => {
    await tap(words.screens.import);
    await chooseFile(file);
    if (mode === 'replace') {
      await choose(words.import.replace);
    }
    await byId('import-run').click();
    if (mode === 'replace') {
      await byId('confirm').click();
    }
  };

  const importList = async (...args: Parameters<typeof startImport>) => {
    await startImport(...args);
    await tap(words.import.backHome);
  };

  const pickParty = async (kind: PartyKind, name: string) => {
    await byId(`pick-${kind}`).click();
    await byId('party-name').fill(name);
    await byId('party-save').click();
    await expect(byId('party-name')).toBeHidden();
  };

  /** From Home to a field that is ready. */
  const startSession = async (session = SESSION) => {
    await tap(words.screens.loadEntry);
    for (const kind of PARTY_KINDS) {
      await pickParty(kind, session[kind]);
    }
  };

  const switchParty = async (kind: PartyKind, name: string) => {
    await tap(words.loadEntry.change);
    await pickParty(kind, name);
    await tap(words.loadEntry.done);
  };

  /** As a scanner does: each number and Enter, with no pause. */
  const scan = async (...logNumbers: string[]) => {
    await field.focus();
    await page.keyboard.type(logNumbers.map(logNumber => `${logNumber}\n`).join(''));
  };

  const expectFigures = async (figures: Record<string, string | number>) => {
    for (const [id, value] of Object.entries(figures)) {
      await expect(byId(id)).toHaveText(String(value));
    }
  };
  const expectSession = (count: number, volume: string) =>
    expectFigures({'session-count': count, 'session-volume': volume});
  const expectHome = (logs: number, loaded: number, volume: string) =>
    expectFigures({
      'home-log-count': logs,
      'home-loaded-count': loaded,
      'home-loaded-volume': volume,
    });

  return {
    ...{button, byId, field, tap, choose, back, chooseFile, startImport, importList},
    ...{pickParty, startSession, switchParty, scan, expectFigures, expectSession, expectHome},
  };
};
