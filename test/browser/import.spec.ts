import { buildWorkbook } from '../import/buildWorkbook';
import { addJob } from '../support/records';
import { expect, test } from './support/fixtures';

async function chooseFile(app, name, content) {
  const fileChooser = app.page.waitForEvent('filechooser');
  await app.pressButton('Choose a file');
  const file = { name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) };
  await (await fileChooser).setFiles(file);
}

async function openClientsImport(app) {
  await app.openTab('Clients');
  await app.pressButton('Import clients');
}

async function openEntriesImport(app) {
  await app.openTab('Settings');
  await app.pressButton(/^Import/);
  await app.selectRadio('Entries');
}

test('previews, imports and undoes a clients file', async ({ app }) => {
  await app.openWithLedger();
  await openClientsImport(app);
  await chooseFile(app, 'clients.csv', 'Name;E-mail\nAnna Rossi;anna@example.com\nLee;lee\nZoë;');

  await expect(app.getByRole('group', 'Will be added')).toContainText('Clients2');
  await expect(app.getByText('Row 3 · E-mail')).toBeVisible();
  await app.pressButton('Import 2 rows');
  await expect(app.getByRole('button', /^Zoë/)).toBeVisible();

  await app.pressButton('Undo');
  await expect(app.getByRole('button', 'Import clients')).toBeVisible();
});

test('imports a workbook after the user matches a column, answers and chooses a job', async ({
  app,
}) => {
  await app.openWithLedger((ledger) => addJob(ledger));
  await openEntriesImport(app);
  const rows = [
    ['When', 'Details', 'Amount'],
    ['01/02/2026', 'Pipe', -40],
  ];
  await chooseFile(app, 'bank.xlsx', buildWorkbook([{ rows }]));

  await app.pressButton(/^When/);
  await app.selectRadio('Date');
  await expect(app.getByRole('button', 'Import')).toBeDisabled();
  await app.selectRadio(/February/);
  await expect(
    app.getByRole('button', 'Negative amounts are: Money out, not refunds'),
  ).toBeVisible();
  await app.pressButton(/^Job for rows without one/);
  await app.pressButton(/^Boiler repair/);
  await expect(app.getByRole('button', /^Job for rows without one: Boiler repair/)).toBeVisible();
  await app.pressButton('Import 1 row');

  await app.openJob('Boiler repair');
  await expect(app.getByRole('button', /^Pipe €40.00 01\/02\/2026/)).toBeVisible();
});

test('says that a free limit would be passed, and imports after the upgrade', async ({ app }) => {
  await app.openWithLedger();
  await openEntriesImport(app);
  await chooseFile(app, 'costs.csv', `Date,Amount${'\n2027-01-05,1'.repeat(301)}`);
  await app.selectRadio('Expense');

  await expect(app.getByRole('alert')).toContainText('New entries: 301. Room left: 300.');
  await app.pressButton('Upgrade to import');
  await app.selectRadio(/^Pro lifetime/);
  await app.pressButton(/^Buy/);
  await app.pressButton('Import 301 rows');
  await expect(app.getByText('Import finished')).toBeVisible();
});

test('says how to save a file in a legacy code page', async ({ app }) => {
  await app.openWithLedger();
  await openClientsImport(app);
  await chooseFile(app, 'clients.csv', Buffer.from('Name\nZoë', 'latin1'));
  await expect(app.getByRole('alert')).toContainText('Save it as CSV UTF-8 or xlsx');
});
