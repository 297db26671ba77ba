import { addJob } from '../support/records';
import { expect, test } from './support/fixtures';

test.describe('on a device set to US English', () => {
  test.use({ locale: 'en-US' });

  test('acceptance 1: a new install shows zero totals and the first client prompt', async ({
    app,
    page,
  }) => {
    await page.goto('/');
    await app.pressButton(/^Currency: .*USD/);
    await app.getByRole('searchbox').fill('eur');
    await app.pressButton(/\bEUR\b/);
    await app.pressButton(/^Date format: Month/);
    await app.selectRadio(/^Day/);
    await app.pressButton('Start');

    await expect(app.getByRole('button', 'Add your first client')).toBeVisible();
    for (const label of [
      'Income',
      'Expenses',
      'Payments received',
      'Materials',
      'Outstanding on 31/01/2027',
    ]) {
      await expect(app.getByRole('button', `${label} €0.00`)).toBeVisible();
    }
    await expect(app.getByRole('button', 'Open work €0.00 0 open jobs, as quoted')).toBeVisible();
  });
});

test('acceptance 2: job totals match the Dashboard and survive a reload', async ({ app, page }) => {
  await page.goto('/');
  await app.pressButton('Start');
  await app.pressButton('Add your first client');
  await app.fillField('Name', 'Anna Rossi');
  await app.pressButton('Save');
  await app.pressButton('Add your first job');
  await app.fillField('Title', 'Boiler repair');
  await app.pressButton('Client: Choose');
  await app.pressButton('Anna Rossi');
  await app.pressButton('Save');

  await app.addEntry('Income', { Amount: '100.00' });
  await app.addEntry('Material', { 'Unit cost': '12.50', Quantity: '3' });
  await app.addEntry('Payment', { Amount: '60.00' });

  await app.expectTotals({
    Income: '€100.00',
    Materials: '€37.50',
    'Payments received': '€60.00',
    Balance: '€40.00',
  });
  await page.reload();
  for (const name of [
    'Income €100.00',
    'Materials €37.50',
    'Payments received €60.00',
    'Outstanding on 31/01/2027 €40.00',
  ]) {
    await expect(app.getByRole('button', name)).toBeVisible();
  }
});

test('acceptance 3: cancelling a job removes it from open work', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    await addJob(ledger, { title: 'Bathroom', quotedAmount: '500.00' });
    await addJob(ledger, { title: 'Kitchen', quotedAmount: '120.00' });
  });
  await expect(app.getByRole('button', 'Open work €620.00 2 open jobs, as quoted')).toBeVisible();

  await app.openJob('Bathroom');
  await app.pressButton('Status: Open');
  await app.selectRadio('Cancelled');
  await app.pressButton('Back');
  await app.openTab('Dashboard');

  await expect(app.getByRole('button', 'Open work €120.00 1 open job, as quoted')).toBeVisible();
});

test('acceptance 4: a client with a job cannot be deleted', async ({ app, page }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.openClient('Anna Rossi');

  await app.pressButton('Delete client');

  await expect(app.getByRole('dialog')).toContainText("Delete or move this client's jobs first");
  await page.reload();
  await app.openTab('Clients');
  await expect(app.getByRole('button', 'Anna Rossi 1 open job')).toBeVisible();
});
