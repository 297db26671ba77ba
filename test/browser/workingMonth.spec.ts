import { addClient, addJob } from '../support/records';
import { parseCsv } from '../support/sharing';
import { captureDownload, readSharedText } from './support/devControls';
import { expect, test } from './support/fixtures';

// Job      Client  December     January                                    Balance
// Boiler   Anna    billed 600   paid 600                                         0
// Gutter   moved   billed 200   paid 80                                        120
// Kitchen  Bruno                deposit 500                                   -500
// Tap      Anna                 billed 150, paid 180, 30 given back,             0
//                               2 parts at 20, 1 returned
//
// January: income 150; payments 600 + 80 + 500 + 180 - 30 = 1,330; materials 40 - 20 = 20.

async function seedJobs(ledger) {
  const annaId = await addClient(ledger, { name: 'Anna Rossi' });
  const brunoId = await addClient(ledger, { name: 'Bruno Verdi' });
  for (const title of ['Boiler', 'Gutter', 'Tap'])
    await addJob(ledger, { clientId: annaId, title });
  await addJob(ledger, { clientId: brunoId, title: 'Kitchen' });
}

async function recordOnJob(app, title, typeName, amount) {
  await app.openJob(title);
  await app.addEntry(typeName, { Amount: amount });
  await leaveJob(app);
}

async function leaveJob(app) {
  await expect(app.getByRole('group', 'Totals')).toBeVisible();
  await app.pressButton('Back');
}

async function addRefund(app, typeName, amountLabel, amount) {
  await app.pressButton('Add entry');
  await app.selectRadio(typeName);
  await app.fillField(amountLabel, amount);
  await app.pressButton('More details');
  await app.getByRole('checkbox', /^Refund/).click();
  await app.pressButton('Save');
}

test('working month: the Dashboard, Who owes me, statement and CSV agree', async ({
  app,
  page,
}) => {
  await test.step('bill two jobs in December', async () => {
    await page.clock.setSystemTime('2026-12-10T15:00:00Z');
    await app.openWithLedger(seedJobs);
    await recordOnJob(app, 'Boiler', 'Income', '600');
    await recordOnJob(app, 'Gutter', 'Income', '200');
  });

  await test.step('take payments and a deposit in January', async () => {
    await page.clock.setSystemTime('2027-01-15T15:00:00Z');
    await page.reload();
    await recordOnJob(app, 'Boiler', 'Payment', '600');
    await recordOnJob(app, 'Gutter', 'Payment', '80');
    await recordOnJob(app, 'Kitchen', 'Payment', '500');
  });

  await test.step('bill a job, return a part and give back an overpayment', async () => {
    await app.openJob('Tap');
    await app.addEntry('Income', { Amount: '150' });
    await app.addEntry('Material', { 'Unit cost': '20', Quantity: '2' });
    await addRefund(app, 'Material', 'Unit cost', '20');
    await app.addEntry('Payment', { Amount: '180' });
    await addRefund(app, 'Payment', 'Amount', '30');
    await leaveJob(app);
  });

  await test.step('move a job to another client', async () => {
    await app.openJob('Gutter');
    await app.pressButton('Edit job');
    await app.pressButton('Client: Anna Rossi');
    await app.pressButton('Bruno Verdi');
    await app.pressButton('Save');
    await leaveJob(app);
  });

  await test.step('check the Dashboard', async () => {
    await app.openTab('Dashboard');
    for (const name of [
      'Income €150.00',
      'Payments received €1,330.00',
      'Materials €20.00',
      'Outstanding on 31/01/2027 -€380.00',
    ]) {
      await expect(app.getByRole('button', name)).toBeVisible();
    }
    await expect(app.getByRole('group', 'Outstanding')).toContainText('Owed to you€120.00');
    await expect(app.getByRole('group', 'Outstanding')).toContainText('Paid in advance€500.00');
  });

  await test.step('check the CSV', async () => {
    await app.pressButton('Export');
    const { bytes } = await captureDownload(page, () => app.pressButton('Share'));
    expect(parseCsv(bytes).map((row) => [row.job, row.client, row.type, row.amount])).toEqual([
      ['Boiler', 'Anna Rossi', 'payment', '600.00'],
      ['Gutter', 'Bruno Verdi', 'payment', '80.00'],
      ['Kitchen', 'Bruno Verdi', 'payment', '500.00'],
      ['Tap', 'Anna Rossi', 'income', '150.00'],
      ['Tap', 'Anna Rossi', 'material', '40.00'],
      ['Tap', 'Anna Rossi', 'material', '-20.00'],
      ['Tap', 'Anna Rossi', 'payment', '180.00'],
      ['Tap', 'Anna Rossi', 'payment', '-30.00'],
    ]);
    await app.pressButton('Back');
  });

  await test.step('check Who owes me', async () => {
    await app.pressButton('Who owes me');
    await expect(app.getByRole('group', 'Owed to you')).toContainText('31–60 days€120.00');
    await expect(app.getByRole('group', 'Owed to you')).toContainText('Paid in advance€500.00');
    await expect(app.getByRole('button', /^Gutter €120.00/)).toBeVisible();
    await expect(app.getByRole('button', /^Kitchen €500.00/)).toBeVisible();
    await expect(app.getByText('Anna Rossi')).toHaveCount(0);
  });

  await test.step('check the statement of the client who received the job', async () => {
    await app.pressButton('Back');
    await app.openClient('Bruno Verdi');
    await app.expectTotals({ 'Owed to you': '€120.00', 'Paid in advance': '€500.00' });
    await app.pressButton('Send statement');
    await app.pressButton('Period: All time');
    await app.selectRadio(/^This month/);
    await app.pressButton('Share text');
    expect((await readSharedText(page)).split('\n\n')).toEqual([
      'Statement · 15/01/2027',
      'Client: Bruno Verdi\nPeriod: 01/01/2027 – 31/01/2027',
      'Opening balance: €200.00',
      '15/01/2027 · Payment · €80.00\nGutter\nBalance: €120.00',
      '15/01/2027 · Payment · €500.00\nKitchen\nBalance: -€380.00',
      'Charges: €0.00\nPayments: €580.00\nDue on unpaid jobs: €120.00\nPaid in advance: €500.00\nBalance: -€380.00',
      'For record keeping only',
    ]);
  });
});
