import { addClient } from '../support/records';
import { reinstallApp, setPhotoPermission, setStoreMode } from './support/devControls';
import { expect, test } from './support/fixtures';

const WIDE_VIEWPORT = { width: 1200, height: 900 };

test('a second tab waits until the first tab is closed', async ({ app, page, context }) => {
  await app.openWithLedger();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('The ledger is open in another tab.')).toBeVisible();

  await page.close();
  await expect(secondPage.getByRole('tab', { name: 'Dashboard' })).toBeVisible();
});

test('the panel loads the sample ledger', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.goto('/');
  page.once('dialog', (dialog) => dialog.accept());
  await page.getByRole('button', { name: 'Load sample ledger' }).click();

  await expect(app.getByRole('button', /^Open work.*€[1-9]/)).toBeVisible({ timeout: 60_000 });
});

test('the panel reinstalls the app only after a confirmation', async ({ app, page }) => {
  await page.setViewportSize(WIDE_VIEWPORT);
  await app.openWithLedger((ledger) => addClient(ledger, { name: 'Rossi' }));
  page.once('dialog', (dialog) => dialog.dismiss());
  await page.getByRole('button', { name: 'Reinstall' }).click();
  await app.openClient('Rossi');

  await reinstallApp(page);
  await expect(app.getByRole('button', 'Start')).toBeVisible();
});

test('the panel keeps its settings over a reload', async ({ app, page }) => {
  await app.openWithLedger();
  await setStoreMode(page, 'offline');
  await setPhotoPermission(page, false);
  await page.setViewportSize(WIDE_VIEWPORT);
  await page.reload();

  await expect(page.getByLabel('Store mode')).toHaveValue('offline');
  await expect(page.getByLabel('Photo permission')).toHaveValue('denied');
});
