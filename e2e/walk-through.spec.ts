import AxeBuilder from '@axe-core/playwright';
import {tour} from '../scripts/support/tour';
import {en} from '../translation/resources/en';
import {id} from '../translation/resources/id';
import {doubleText} from './support/large-text';
import {expect, test} from './support/test';

/** Runs in the page: controls too small for a thumb, and text that runs off the side. */
const layoutFaults = () =>
  [
    ...document.querySelectorAll(
      ':is([role=main], [role=dialog]) :is(button, [role=radio], input, [dir=auto])',
    ),
  ]
    .filter(element => !element.closest('[data-testid=import-preview], [data-testid=calendar]'))
    // On a phone, Paper widens the search bar's icons by a hit slop.
    .filter(element => !element.matches('[data-testid^=search-bar-]'))
    .flatMap(element => {
      const {width, height, left, right} = element.getBoundingClientRect();
      const isControl = !element.matches('[dir=auto]') || element.matches('input');
      const isSmall = isControl && Math.min(width, height) < 48;
      const isClipped = left < 0 || right > window.innerWidth + 1;
      return width > 0 && (isSmall || isClipped)
        ? [`${element.ariaLabel ?? element.textContent} ${width}×${height}`]
        : [];
    });

for (const [width, height, colorScheme, locale, text] of [
  [390, 844, 'light', 'en', 100],
  [390, 844, 'dark', 'id', 100],
  [360, 640, 'dark', 'en', 200],
  [360, 640, 'light', 'id', 200],
]) {
  test.describe(`${width}×${height}, ${colorScheme}, ${locale}, text at ${text}%`, () => {
    test.use({viewport: {width, height}, colorScheme, locale});

    test('a clerk’s day passes the accessibility check on every view', async ({page, clerk}) => {
      if (text === 200) {
        await page.addInitScript(doubleText);
        await page.reload();
      }
      await clerk.expectHome(0, 0, locale === 'id' ? '0,00' : '0.00');
      const check = async view => {
        const {violations} = await new AxeBuilder({page})
          .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'])
          .analyze();
        const faults = violations.map(
          ({id: rule, nodes}) => `${rule}: ${nodes[0].html.slice(0, 200)}`,
        );
        expect.soft([...faults, ...(await page.evaluate(layoutFaults))], view).toEqual([]);
      };
      await tour(page, check, {en, id}[locale]);
    });
  });
}
