import {existsSync} from 'node:fs';
import {delimiter, join} from 'node:path';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Launch options for the Chromium named by $CHROMIUM, or else found on PATH. */
export const chromiumOptions = () => {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const executablePath =
    process.env.CHROMIUM ??
    NAMES.flatMap(name => folders.map(folder => join(folder, name))).find(existsSync);
  if (!executablePath) {
    throw new Error('No Chromium on PATH. Install it, or set CHROMIUM to its path.');
  }
  return {executablePath};
};
