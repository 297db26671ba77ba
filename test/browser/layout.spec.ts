import { LANGUAGES } from '../../src/i18n/languages';
import { expect, test } from './support/fixtures';
import { seedLargeValueLedger, seedTypicalLedger } from './tour/ledgers';
import { listLayoutProblems } from './tour/pageChecks';
import { ROUTES, tourDenseScreens } from './tour/routes';
import { Tour } from './tour/Tour';

test.use({ viewport: { width: 320, height: 640 } });

function createLayoutTour(app, language) {
  return Tour.create(app, language, async (viewName) => {
    expect.soft(await app.page.evaluate(listLayoutProblems), viewName).toEqual([]);
  });
}

for (const [routeName, runRoute] of ROUTES) {
  test(`layout of ${routeName} fits 320 dp with long names and amounts`, async ({ app }) => {
    await runRoute(await createLayoutTour(app, 'en'), seedLargeValueLedger);
  });
}

for (const { tag } of LANGUAGES) {
  test.describe(() => {
    test.use({ locale: tag });

    test(`layout fits 320 dp in ${tag}`, async ({ app }) => {
      await tourDenseScreens(await createLayoutTour(app, tag), seedTypicalLedger);
    });
  });
}
