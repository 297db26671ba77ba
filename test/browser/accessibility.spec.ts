import axe from 'axe-core';
import { expect, test } from './support/fixtures';
import { seedTypicalLedger } from './tour/ledgers';
import { listAxeViolations, listControlProblems } from './tour/pageChecks';
import { ROUTES } from './tour/routes';
import { Tour } from './tour/Tour';

const MIN_TARGET_SIZE = 48;

for (const colorScheme of ['light', 'dark']) {
  for (const [routeName, runRoute] of ROUTES) {
    test(`accessibility of ${routeName} in the ${colorScheme} theme`, async ({ app, page }) => {
      test.slow();
      await page.emulateMedia({ colorScheme });
      await page.addInitScript(axe.source);
      const tour = await Tour.create(app, 'en', async (viewName) => {
        expect.soft(await page.evaluate(listAxeViolations), viewName).toEqual([]);
        expect
          .soft(await page.evaluate(listControlProblems, MIN_TARGET_SIZE), viewName)
          .toEqual([]);
      });
      await runRoute(tour, seedTypicalLedger);
    });
  }
}
