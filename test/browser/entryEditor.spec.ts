import { addJob } from '../support/records';
import { addCharges } from '../support/sharing';
import { expect, test } from './support/fixtures';

async function openNewEntry(app, typeName, seedLedger = (ledger) => addJob(ledger)) {
  await app.openWithLedger(seedLedger);
  await app.pressButton('Quick add');
  await app.selectRadio(typeName);
}

test('unticking "Hours × rate" keeps the total, and ticking it restores the hours', async ({
  app,
}) => {
  await openNewEntry(app, 'Income');
  const hourlyCheckbox = app.getByRole('checkbox', 'Hours × rate');
  await hourlyCheckbox.click();
  await app.fillField('Hourly rate', '55');
  await app.fillField('Hours', '2.5');

  await hourlyCheckbox.click();
  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('137.50');

  await hourlyCheckbox.click();
  await expect(app.getByRole('textbox', 'Hourly rate')).toHaveValue('55');
  await expect(app.getByRole('textbox', 'Hours')).toHaveValue('2.5');
});

test('a limit that is reached on saving opens the Paywall and keeps the form', async ({ app }) => {
  await openNewEntry(app, 'Income', async (ledger) =>
    addCharges(ledger, await addJob(ledger), 299),
  );
  await app.fillField('Amount', '80');
  await app.getByRole('checkbox', /^Paid now/).click();

  await app.pressButton('Save');
  await app.pressButton(/^Buy/);
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Payments received €80.00')).toBeVisible();
});

test('a negative amount points to the Refund option', async ({ app }) => {
  await openNewEntry(app, 'Expense');
  await app.fillField('Amount', '-12');

  await app.pressButton('Save');

  await expect(app.getByText('For money back, tick Refund')).toBeVisible();
});
