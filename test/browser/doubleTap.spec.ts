import { addEntry, addJob } from '../support/records';
import { expect, test } from './support/fixtures';

/** Taps `control` again as soon as `result` shows, with the clock stopped, as one double tap. */
async function doubleTap(page, control, result) {
  await control.hover();
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 5000));
  await page.mouse.down();
  await page.mouse.up();
  // React Query delivers results through zero-delay timers, which need the clock to tick.
  await expect
    .poll(() => page.clock.runFor(1).then(() => result.isVisible()), { intervals: [100] })
    .toBe(true);
  await page.mouse.down();
  await page.mouse.up();
  await page.clock.resume();
}

test.beforeEach(({ app }) =>
  app.openWithLedger(async (ledger) =>
    addEntry(ledger, { jobId: await addJob(ledger), type: 'income', amount: '500' }),
  ),
);

test('a double tap on "Delete job" does not confirm the deletion', async ({ app, page }) => {
  await app.openJob('Boiler repair');
  await app.pressButton('More actions');

  await doubleTap(page, app.getByRole('button', 'Delete job'), app.getByRole('button', 'Delete'));

  await app.pressButton('Cancel');
  await app.expectTotals({ Balance: '€500.00' });
});

test('a double tap on "Paid" does not record a payment', async ({ app, page }) => {
  await app.openJob('Boiler repair');
  await app.pressButton('Status: Open');

  await doubleTap(page, app.getByRole('radio', 'Paid'), app.getByRole('button', /^Record a pay/));

  await app.pressButton('Cancel');
  await app.expectTotals({ Balance: '€500.00' });
});

test('a double tap on Save does not press the tab under it', async ({ app, page }) => {
  await app.pressButton('Quick add');
  await app.fillField('Amount', '12');

  await doubleTap(page, app.getByRole('button', 'Save'), app.getByRole('tablist'));

  await expect(app.getByRole('button', 'Expenses €12.00')).toBeVisible();
});
