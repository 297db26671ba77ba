import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import { LANGUAGES } from '../../src/i18n/languages';
import { expect, test } from './support/fixtures';
import { seedLargeValueLedger, seedTypicalLedger } from './tour/ledgers';
import { listLayoutProblems } from './tour/pageChecks';
import { ROUTES, tourDenseScreens } from './tour/routes';
import { Tour } from './tour/Tour';

test.use({ viewport: { width: 320, height: 640 } });

function createLayoutTour(app, language) {
  return Tour.create(app, language, async (viewName, tag) => {
    expect.soft(await app.page.evaluate(listLayoutProblems), `${viewName} in ${tag}`).toEqual([]);
  });
}

for (const [routeName, runRoute] of ROUTES) {
  test(`layout of ${routeName} fits 320 dp with long names and amounts`, async ({ app }) => {
    await runRoute(await createLayoutTour(app, 'en'), seedLargeValueLedger);
  });
}

// Launching the app costs more than the short route, so one test switches through several languages.
const languageGroups = Object.values(groupBy(LANGUAGES, 'direction')).flatMap((languages) =>
  chunk(languages, 7),
);

for (const languages of languageGroups) {
  const tags = languages.map(({ tag }) => tag);

  test.describe(() => {
    test.use({ locale: tags[0] });

    test(`layout fits 320 dp in ${tags.join(', ')}`, async ({ app }) => {
      test.slow();
      const tour = await createLayoutTour(app, tags[0]);
      await app.openWithLedger(seedTypicalLedger);
      for (const language of languages) {
        await tour.switchLanguage(language);
        await tourDenseScreens(tour);
      }
    });
  });
}
