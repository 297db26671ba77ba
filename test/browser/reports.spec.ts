import { addEntry, addJob, setPro } from '../support/records';
import { expect, test } from './support/fixtures';

async function addPartlyPaidJob(ledger) {
  const jobId = await addJob(ledger);
  await addEntry(ledger, { jobId, type: 'income', amount: '500', date: '2026-11-20' });
  await addEntry(ledger, {
    jobId,
    type: 'material',
    amount: '120',
    date: '2026-11-20',
    category: 'Parts',
  });
  await addEntry(ledger, { jobId, type: 'payment', amount: '200', date: '2027-01-05' });
}

test('recording a payment from Who owes me settles the debt', async ({ app }) => {
  await app.openWithLedger(addPartlyPaidJob);
  await app.pressButton('Who owes me');
  await expect(app.getByRole('group', 'Owed to you')).toContainText('31–60 days€300.00');

  await app.pressButton('Record payment: Boiler repair');
  await app.pressButton('Save');

  await expect(app.getByText('Nobody owes you anything.')).toBeVisible();
});

test('tapping a month of the chart selects it', async ({ app }) => {
  await app.openWithLedger(addPartlyPaidJob);

  await app.pressButton(
    'November 2026 · Income: €500.00 · Costs: €120.00 · Payments received: €0.00',
  );

  await expect(app.getByRole('button', 'Period: November 2026')).toBeVisible();
  await expect(app.getByRole('button', 'Outstanding on 30/11/2026 €500.00')).toBeVisible();
});

test('the Advanced summary card opens the Paywall on the free plan', async ({ app }) => {
  await app.openWithLedger(addPartlyPaidJob);

  await app.pressButton(/^Advanced summary .* Pro$/);

  await expect(app.getByRole('button', 'Restore purchases')).toBeVisible();
});

test('a category of the Advanced summary opens its entries', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    await setPro(ledger, true);
    await addPartlyPaidJob(ledger);
  });
  await app.pressButton(/^November 2026/);
  await app.pressButton(/^Advanced summary/);
  await app.expectTotals({ Margin: '€380.00', 'Margin %': '76.0%' });

  await app.openTab('Categories');
  await app.pressButton(/^Parts/);

  await expect(app.getByRole('button', 'Remove filter: Parts')).toBeVisible();
  await app.expectTotals({ Income: '€0.00', Materials: '€120.00' });
});

test('Who owes me for a past period offers only the debt of that date as a payment', async ({
  app,
}) => {
  await app.openWithLedger(async (ledger) => {
    const jobId = await addJob(ledger);
    await addEntry(ledger, { jobId, type: 'income', amount: '100', date: '2026-12-10' });
    await addEntry(ledger, { jobId, type: 'income', amount: '40' });
  });
  await app.pressButton(/^December 2026/);
  await expect(app.getByRole('button', /^Outstanding on 31\/12\/2026/)).toBeVisible();
  await app.pressButton('Who owes me');

  await app.pressButton(/^Record payment/);

  await expect(app.getByRole('textbox', 'Amount')).toHaveValue('100.00');
});
