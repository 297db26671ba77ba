import { addClient, addEntry, addJob, setPro } from '../support/records';
import { ENTRIES_HEADER, parseCsvZip } from '../support/sharing';
import { captureDownload, readSharedText } from './support/devControls';
import { expect, test } from './support/fixtures';

async function seedTwoMonths(ledger, clientFields = {}) {
  const jobId = await addJob(ledger, { clientId: await addClient(ledger, clientFields) });
  await addEntry(ledger, { jobId, type: 'income', amount: '100', date: '2026-12-20' });
  await addEntry(ledger, { jobId, type: 'expense', amount: '7.50', description: 'Parking, città' });
  await addEntry(ledger, { jobId, type: 'payment', amount: '60' });
}

test('acceptance 8: a free export holds only the current month, and "all" is locked', async ({
  app,
  page,
}) => {
  await app.openWithLedger((ledger) => seedTwoMonths(ledger));
  await app.pressButton('Export');

  const file = await captureDownload(page, () => app.pressButton('Share'));

  expect(file.name).toBe('entries_2027-01-01_2027-01-31.csv');
  expect(file.bytes.toString('utf8')).toBe(
    `\ufeff${ENTRIES_HEADER}\r\n` +
      '2027-01-15,Boiler repair,Anna Rossi,,expense,"Parking, città",,,,7.50,EUR\r\n' +
      '2027-01-15,Boiler repair,Anna Rossi,,payment,,,,,60.00,EUR\r\n',
  );
  await app.selectRadio(/^All records Pro/);
  await expect(app.getByRole('button', 'Restore purchases')).toBeVisible();
  await app.pressButton('Close');
  await expect(app.getByRole('radio', /^Entries/)).toBeChecked();
  await app.pressButton('Period: This month');
  await expect(app.getByRole('radio', 'All time Pro')).toBeVisible();
});

test('an empty range shows "Nothing to export"', async ({ app }) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await app.pressButton('Export');

  await app.pressButton('Share');

  await expect(app.getByText('Nothing to export')).toBeVisible();
});

test('a purchase from the export lock goes on to the zip', async ({ app, page }) => {
  await app.openWithLedger((ledger) => seedTwoMonths(ledger));
  await app.pressButton('Export');
  await app.selectRadio(/^All records/);
  await app.pressButton(/^Buy/);
  await app.pressButton('Period: This month');
  await app.selectRadio('All time');

  const file = await captureDownload(page, () => app.pressButton('Share'));

  expect(file.name).toBe('all-records_all-time.zip');
  expect(parseCsvZip(file.path)['entries.csv']).toHaveLength(3);
});

test('a job summary shows costs only once "Full record" is chosen', async ({ app, page }) => {
  await app.openWithLedger((ledger) => seedTwoMonths(ledger));
  await app.openJob('Boiler repair');
  await app.pressButton('More actions');
  await app.pressButton('Share summary');
  await expect(app.getByRole('group', 'Preview')).toContainText('Balance due: €40.00');
  await app.pressButton('Share');
  expect(await readSharedText(page)).not.toContain('7.50');

  await app.selectRadio('Full record');

  await expect(app.getByRole('group', 'Preview')).toContainText('Expenses: €7.50');
  await app.pressButton('Share');
  expect(await readSharedText(page)).toContain('Expenses: €7.50');
});

test('a period summary shares the text of its preview', async ({ app, page }) => {
  await app.openWithLedger((ledger) => seedTwoMonths(ledger));
  await app.pressButton('Share summary');
  await app.pressButton('Period: This month');
  await app.selectRadio(/^Last month/);

  await app.pressButton('Share');

  const sharedText = await readSharedText(page);
  expect(sharedText).toContain('Summary · 01/12/2026 – 31/12/2026\n\nIncome: €100.00');
  await expect(app.getByRole('group', 'Preview')).toHaveText(sharedText, { useInnerText: true });
});

test('a PDF statement prints the business details and the client name as typed', async ({
  app,
  page,
  context,
}) => {
  await app.openWithLedger(async (ledger) => {
    await setPro(ledger, true);
    await seedTwoMonths(ledger, { name: '<b>Smith & Sons</b>' });
  });
  await app.openJob('Boiler repair');
  await app.pressButton('Send statement');
  await app.pressButton(/^Add your business details/);
  await app.fillField('Business name', 'Neri Plumbing');
  await app.pressButton('Save');

  const file = await captureDownload(page, () => app.pressButton('Share PDF'));

  const statementPage = await context.newPage();
  await statementPage.setContent(file.bytes.toString('utf8'));
  await expect(statementPage.getByRole('banner')).toContainText('Neri Plumbing');
  await expect(statementPage.getByText('<b>Smith & Sons</b>')).toBeVisible();
  await expect(statementPage.getByRole('row', { name: 'Balance due €40.00' })).toBeVisible();
  await expect(statementPage.getByText('For record keeping only')).toBeVisible();
});

test('a message shows while Undo is on offer', async ({ app }) => {
  await app.openWithLedger((ledger) => addClient(ledger));
  await app.openClient('Anna Rossi');
  await app.pressButton('Delete client');
  await app.pressButton('Delete');
  await app.openTab('Dashboard');
  await app.pressButton('Export');

  await app.pressButton('Share');

  await expect(app.getByRole('status')).toContainText(['Nothing to export', 'Client deleted']);
});
