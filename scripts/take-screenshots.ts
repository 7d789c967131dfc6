// Makes the README's pictures from the browser build.
import {chromium} from '@playwright/test';
import {chromiumOptions} from './support/chromium';
import {PHONE} from './support/clerk';
import {serveBuild} from './support/serve-build';
import {tour} from './support/tour';

const VIEWS = {light: ['home', 'import', 'duplicate'], dark: ['recap']};
const TRANSITION_MS = 400;

const main = async () => {
  const server = await serveBuild();
  const browser = await chromium.launch(chromiumOptions());
  for (const colorScheme of ['light', 'dark'] as const) {
    const page = await browser.newPage({viewport: PHONE, colorScheme, locale: 'en-US'});
    await page.goto(server.url);
    await tour(page, async view => {
      if (VIEWS[colorScheme].includes(view)) {
        await page.waitForTimeout(TRANSITION_MS);
        await page.screenshot({path: `docs/screenshots/${view}.png`});
      }
    });
  }
  await browser.close();
  await server.close();
};

void main();
