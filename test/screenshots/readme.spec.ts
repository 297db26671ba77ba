import { test } from '../browser/support/fixtures';
import { NAMES, seedTypicalLedger } from '../browser/tour/ledgers';
import { Tour } from '../browser/tour/Tour';

test.use({ deviceScaleFactor: 1.5 });

test('screenshots of the README', async ({ app, page }) => {
  const tour = await Tour.create(app, 'en', (viewName) =>
    page.screenshot({ path: `docs/screenshots/${viewName}.png` }),
  );
  await app.openWithLedger(seedTypicalLedger);
  await tour.visitView('dashboard', 'chart.title.month');

  await tour.pressControl('whoOwes.title');
  await tour.visitView('who-owes', 'common.recordPayment');
  await tour.goBack();

  await page.emulateMedia({ colorScheme: 'dark' });
  await app.openJob(NAMES.job);
  await tour.visitView('job', 'jobs.quotedAmount');
  await tour.goBack();

  await page.emulateMedia({ colorScheme: 'light' });
  await tour.openTab('Dashboard');
  await tour.pressControl('dashboard.quickAdd');
  await tour.pressControl('entryType.expense', 'radio');
  await tour.fillField('entries.amount', '42.50');
  await app.pressButton('Fuel');
  await tour.visitView('quick-add', 'form.amountReadAs');
});
