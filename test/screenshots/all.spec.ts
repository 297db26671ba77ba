import { test } from '../browser/support/fixtures';
import { seedTypicalLedger } from '../browser/tour/ledgers';
import { ROUTES } from '../browser/tour/routes';
import { Tour } from '../browser/tour/Tour';

const OPTIONS_BY_LANGUAGE = {
  en: { locale: 'en-IE' },
  de: { locale: 'de-DE', colorScheme: 'dark', viewport: { width: 320, height: 640 } },
  ar: { locale: 'ar-EG' },
};

for (const [language, options] of Object.entries(OPTIONS_BY_LANGUAGE)) {
  test.describe(language, () => {
    test.use(options);

    for (const [routeName, runRoute] of ROUTES) {
      test(`screenshots of ${routeName}`, async ({ app, page }) => {
        const tour = await Tour.create(app, language, (viewName) =>
          page.screenshot({ path: `build/screenshots/${language}/${viewName}.png` }),
        );
        await runRoute(tour, seedTypicalLedger);
      });
    }
  });
}
