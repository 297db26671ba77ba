import { addClient, addEntry, addJob, setPro } from '../support/records';
import { reinstallApp, setStoreMode } from './support/devControls';
import { expect, test } from './support/fixtures';

const STORE_UNAVAILABLE = 'Store unavailable, try again later';

/** Adds 50 jobs. The newest, "Boiler", has a margin of 70.00. */
async function fillJobLimit(ledger) {
  const clientId = await addClient(ledger);
  for (let index = 1; index < 50; index++)
    await addJob(ledger, { clientId, title: `Job ${index}` });
  const jobId = await addJob(ledger, { clientId, title: 'Boiler' });
  await addEntry(ledger, { jobId, type: 'income', amount: '100' });
  await addEntry(ledger, { jobId, type: 'expense', amount: '30' });
}

async function buyProduct(app, productName) {
  await app.selectRadio(new RegExp(`^${productName}`));
  await app.pressButton(/^Buy/);
}

async function openPaywall(app) {
  await app.openTab('Settings');
  await app.pressButton('Upgrade to Pro');
}

function simulateForeground(page) {
  return page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

test('acceptance 7: at 50 jobs, a free user gets the Paywall and no job is created', async ({
  app,
}) => {
  await app.openWithLedger(fillJobLimit);
  await app.openTab('Jobs');

  await app.pressButton('New job');

  await expect(app.getByText('The free plan holds up to 50 jobs')).toBeVisible();
  await expect(app.getByRole('radio')).toHaveText([
    /Pro monthly€4\.99 a month/,
    /Pro yearly€39\.99 a year/,
    /Pro lifetime€89\.99, paid once/,
  ]);
  await app.pressButton('Close');
  await app.openTab('Settings');
  await expect(app.getByText('50 of 50')).toBeVisible();
});

test('acceptance 9: lifetime lifts the limits, shows the margin and is restored after a reinstall', async ({
  app,
  page,
}) => {
  await app.openWithLedger(fillJobLimit);
  await app.openTab('Jobs');
  await app.pressButton('New job');

  await buyProduct(app, 'Pro lifetime');

  await app.fillField('Title', 'Job 51');
  await app.pressButton('Client: Choose');
  await app.pressButton('Anna Rossi');
  await app.pressButton('Save');
  await expect(app.getByRole('heading', 'Job 51')).toBeVisible();
  await app.pressButton('Back');
  await app.openJob('Boiler');
  await app.expectTotals({ Margin: '€70.00' });

  await reinstallApp(page);
  await app.pressButton('Start');
  await app.openTab('Settings');
  await expect(app.getByText('Free plan')).toBeVisible();
  await app.pressButton('Restore purchases');
  await expect(app.getByRole('button', 'Pro lifetime')).toBeVisible();
});

test('acceptance 10: offline, the Paywall reports the store and cached Pro keeps working', async ({
  app,
  page,
}) => {
  await app.openWithLedger(async (ledger) => {
    await fillJobLimit(ledger);
    await setPro(ledger, true);
  });
  await setStoreMode(page, 'offline');
  await page.reload();

  await app.openTab('Settings');
  await app.pressButton('Pro lifetime');

  await expect(app.getByRole('alert')).toContainText(STORE_UNAVAILABLE);
  await app.pressButton('Close');
  await app.openJob('Boiler');
  await app.expectTotals({ Margin: '€70.00' });
  await app.pressButton('Back');
  await app.pressButton('New job');
  await expect(app.getByRole('textbox', 'Title')).toBeVisible();
});

test('a lapsed subscription ends Pro on return to the app', async ({ app, page }) => {
  await app.openWithLedger();
  await openPaywall(app);
  await buyProduct(app, 'Pro monthly');
  await expect(app.getByRole('link', /^Manage subscription/)).toBeVisible();

  await setStoreMode(page, 'lapsed');
  await simulateForeground(page);

  await expect(app.getByText('Free plan')).toBeVisible();
});

test('a slow purchase times out, and its late answer still starts Pro', async ({ app, page }) => {
  await app.openWithLedger();
  await openPaywall(app);
  await expect(app.getByRole('radio')).toHaveCount(3);
  await setStoreMode(page, 'slow');
  await page.clock.pauseAt('2027-01-15T16:00:00Z');
  await app.pressButton(/^Buy/);
  await expect(app.getByText('Contacting the store')).toBeVisible();

  await page.clock.runFor(8000);
  await expect(app.getByRole('alert')).toContainText(STORE_UNAVAILABLE);

  await page.clock.runFor(2000);
  await page.clock.resume();
  await expect(app.getByRole('button', 'Pro yearly')).toBeVisible();
});

test('a refused purchase is explained and the plan stays free', async ({ app, page }) => {
  await app.openWithLedger();
  await setStoreMode(page, 'refusing');
  await openPaywall(app);

  await buyProduct(app, 'Pro yearly');

  await expect(app.getByRole('alert')).toContainText('The store refused the purchase');
  await app.pressButton('Close');
  await expect(app.getByText('Free plan')).toBeVisible();
});

test('the Advanced summary offers Close when Pro lapses while it is open', async ({
  app,
  page,
}) => {
  await app.openWithLedger();
  await app.pressButton(/^Advanced summary/);
  await buyProduct(app, 'Pro monthly');
  await expect(app.getByRole('heading', 'Advanced summary')).toBeVisible();

  await setStoreMode(page, 'lapsed');
  await simulateForeground(page);
  await app.pressButton('Close');

  await expect(app.getByRole('heading', 'Dashboard')).toBeVisible();
});
