import { addEntry, addJob } from '../support/records';
import { expect, test } from './support/fixtures';

test('quick add takes 2 taps on the last job and 3 on a recent job', async ({ app, page }) => {
  // The area that a small phone has left above its keyboard.
  await page.setViewportSize({ width: 360, height: 340 });
  await app.openWithLedger(async (ledger) => {
    const jobId = await addJob(ledger, { title: 'Bathroom' });
    await addJob(ledger, { title: 'Kitchen' });
    await addEntry(ledger, { jobId, type: 'material', amount: '10' });
    await addEntry(ledger, { jobId, type: 'income', amount: '100' });
  });
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), true);
  });
  async function countQuickAddTaps(amount, selectJob) {
    await page.evaluate(() => (window.tapCount = 0));
    await app.pressButton('Quick add');
    await expect(app.getByText('Material · Bathroom · Anna Rossi')).toBeInViewport();
    await expect(app.getByRole('textbox', 'Unit cost')).toBeFocused();
    await page.keyboard.type(amount);
    await selectJob?.();
    await app.pressButton('Save');
    await expect(app.getByRole('button', 'Quick add')).toBeVisible();
    return page.evaluate(() => window.tapCount);
  }

  expect(await countQuickAddTaps('12.50')).toBe(2);
  expect(await countQuickAddTaps('7', () => app.pressButton('Kitchen · Anna Rossi'))).toBe(3);

  await app.openJob('Bathroom');
  await app.expectTotals({ Materials: '€22.50' });
  await app.pressButton('Back');
  await app.openJob('Kitchen');
  await app.expectTotals({ Materials: '€7.00' });
});

test('a double tap on "Save and add another" saves once and shows no error', async ({ app }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.openJob('Boiler repair');
  await app.pressButton('Add entry');
  await app.fillField('Amount', '5');

  await app.getByRole('button', 'Save and add another').dblclick();
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('');
  await app.pressButton('Save and add another');
  await app.fillField('Amount', '0');

  await expect(app.getByRole('alert')).toHaveCount(0);
  await app.fillField('Amount', '0.70');
  await app.pressButton('Save and add another');
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('');
  await app.pressButton('Save');
  await app.expectTotals({ Expenses: '€5.70' });
});

test('a job is billed by the hour, discounted and paid off', async ({ app }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.openJob('Boiler repair');
  await app.pressButton('Add entry');
  await app.selectRadio('Income');
  await app.getByRole('checkbox', 'Hours × rate').click();
  await app.fillField('Hourly rate', '55');
  await app.fillField('Hours', '2,5');
  await app.pressButton('Save and add another');
  await app.fillField('Amount', '40');
  await app.getByRole('checkbox', /^Paid now/).click();
  await app.pressButton('Save and add another');
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('');
  await app.fillField('Amount', '7.50');
  await app.pressButton('More details');
  await app.getByRole('checkbox', /^Refund/).click();
  await app.pressButton('Save');
  await app.expectTotals({ Income: '€170.00', Balance: '€130.00', 'Hours charged': '2.5' });

  await app.pressButton('Record payment');
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('130.00');
  await app.fillField('Amount', '100');
  await app.pressButton('Save');
  await app.expectTotals({ Balance: '€30.00' });
  await app.pressButton('Status: Open');
  await app.selectRadio('Paid');
  await app.pressButton('Record a payment of €30.00');

  await app.expectTotals({ 'Payments received': '€170.00', Balance: '€0.00' });
  await expect(app.getByRole('button', 'Status: Paid')).toBeVisible();
});

test('a suggested description fills in its category and unit cost', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    const fields = {
      type: 'material',
      description: 'Copper pipe',
      category: 'Pipes',
      amount: '7.50',
    };
    await addEntry(ledger, { ...fields, jobId: await addJob(ledger) });
  });
  await app.pressButton('Quick add');

  await app.fillField('Description', 'cop');
  await app.pressButton('Copper pipe · Pipes · €7.50');

  await expect(app.getByRole('textbox', 'Category')).toHaveValue('Pipes');
  await expect(app.getByRole('textbox', 'Unit cost')).toHaveValue('7.50');
});

test('creating a job from the job picker keeps the typed entry', async ({ app }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.pressButton('Quick add');
  await app.fillField('Amount', '23');

  await app.pressButton(/^Job: /);
  await app.getByRole('searchbox').fill('Gutter');
  await app.pressButton('Add “Gutter”');
  await app.pressButton('Client: Choose');
  await app.pressButton('Anna Rossi');
  await app.pressButton('Save');
  await expect(app.getByRole('button', 'Job: Gutter · Anna Rossi')).toBeVisible();
  await app.pressButton('Save');

  await app.openJob('Gutter');
  await app.expectTotals({ Expenses: '€23.00' });
});

test('a duplicated job is open, with the quote and none of the money', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    const jobId = await addJob(ledger, { status: 'completed', quotedAmount: '300' });
    await addEntry(ledger, { jobId, type: 'income', amount: '280' });
  });
  await app.openJob('Boiler repair');

  await app.pressButton('More actions');
  await app.pressButton('Duplicate job');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Status: Open')).toBeVisible();
  await app.expectTotals({ 'Quoted amount': '€300.00', Income: '€0.00' });
});

test('a note is added, edited, deleted and restored with its timestamps', async ({ app, page }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.openJob('Boiler repair');
  await app.openTab('Notes');
  await app.pressButton('Add note');
  await app.fillField('Note', 'Door code 1234');
  await app.pressButton('Save');

  await app.pressButton(/^Door code 1234 15\/01\/2027 15:0\d$/);
  await page.clock.setSystemTime('2027-01-15T17:30:00Z');
  await app.fillField('Note', 'Door code 4321');
  await app.pressButton('Save');
  await app.pressButton(/^Door code 4321/);
  await app.pressButton('Delete note');
  await app.pressButton('Delete');
  await expect(app.getByRole('button', 'New note')).toBeVisible();
  await app.pressButton('Undo');

  await expect(
    app.getByRole('button', /^Door code 4321 .*15:0\d · Edited 15\/01\/2027 17:3\d$/),
  ).toBeVisible();
});
