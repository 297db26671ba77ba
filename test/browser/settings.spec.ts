import { addEntry, addJob } from '../support/records';
import { expect, test } from './support/fixtures';

async function addIncome(ledger) {
  await addEntry(ledger, { jobId: await addJob(ledger), type: 'income', amount: '1500' });
}

test('acceptance 11: in Italian, all tabs are translated and dates follow the chosen format', async ({
  app,
  page,
}) => {
  await app.openWithLedger(addIncome);
  await app.openTab('Settings');
  await app.pressButton(/^Date format/);
  await app.selectRadio('Year/month/day 2027/12/31');

  await app.pressButton(/^Language/);
  await app.selectRadio('Italiano');

  for (const name of ['Riepilogo', 'Lavori', 'Clienti', 'Cerca', 'Impostazioni']) {
    await expect(app.getByRole('tab', name)).toBeVisible();
  }
  await page.reload();
  await expect(app.getByRole('button', /2027\/01\/31 1\.500,00\s€/)).toBeVisible();
});

test('a currency change shows one amount before and after, and converts nothing', async ({
  app,
}) => {
  await app.openWithLedger(addIncome);
  await app.openTab('Settings');
  await app.pressButton(/^Currency/);
  await app.getByRole('searchbox').fill('yen');
  await app.pressButton(/^Japanese Yen/);

  await expect(app.getByRole('dialog')).toContainText('€1,500.00 becomes JP¥1,500.');
  await app.pressButton('Change currency');

  await app.openTab('Dashboard');
  await expect(app.getByRole('button', 'Income JP¥1,500')).toBeVisible();
});

test('a financial year that starts on 6 April ends on 5 April', async ({ app }) => {
  await app.openWithLedger(addIncome);
  await app.openTab('Settings');

  await app.pressButton(/^First day of the financial year/);
  await app.selectRadio('April');
  await app.selectRadio('6 April');

  await app.openTab('Dashboard');
  await app.pressButton(/^Period/);
  await app.selectRadio(/^This financial year/);
  await expect(app.getByRole('button', /^Outstanding on 05\/04\/2027/)).toBeVisible();
});
