import { expect, test } from './support/fixtures';
import { seedTypicalLedger } from './tour/ledgers';
import { ROUTES } from './tour/routes';
import { Tour } from './tour/Tour';

const UNFORMATTED_VALUE = /{{|undefined|NaN|\[object|in_progress/;

// The `app` fixture fails these on a console error or a request to another origin.
for (const [routeName, runRoute] of ROUTES) {
  test(`walk of ${routeName} logs no error and stays on its own origin`, async ({ app, page }) => {
    const tour = await Tour.create(app, 'en', (viewName) =>
      expect(page.getByRole('main'), viewName).not.toContainText(UNFORMATTED_VALUE),
    );
    await runRoute(tour, seedTypicalLedger);
  });
}
