import { addClient, addJob, addProject } from '../support/records';
import { expect, test } from './support/fixtures';

test('the client picker does not offer to add a name that exists', async ({ app }) => {
  await app.openWithLedger((ledger) => addClient(ledger));
  await app.pressButton('Add your first job');
  await app.pressButton('Client: Choose');
  const rows = app.getByRole('button', /anna/i);

  await app.getByRole('searchbox').fill('anna');
  await expect(rows).toHaveText(['Anna Rossi', /Add “anna”/]);

  await app.getByRole('searchbox').fill('anna rossi');
  await expect(rows).toHaveText(['Anna Rossi']);
});

test('deleting a client removes the Jobs filter on that client', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    await addJob(ledger);
    await addClient(ledger, { name: 'Bob' });
  });
  await app.openTab('Jobs');
  await app.pressButton('Client');
  await app.pressButton('Bob');
  await expect(app.getByRole('button', 'Remove filter: Bob')).toBeVisible();

  await app.openClient('Bob');
  await app.pressButton('Delete client');
  await app.pressButton('Delete');
  await app.openTab('Jobs');

  await expect(app.getByRole('button', /^Boiler repair/)).toBeVisible();
});

test('a new job takes the project of the Jobs filter, and its client', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    const clientId = await addClient(ledger);
    await addProject(ledger, { clientId, name: 'Renovation' });
    await addJob(ledger, { clientId });
  });
  await app.openTab('Jobs');
  await app.pressButton('Project');
  await app.pressButton(/^Renovation/);

  await app.pressButton('New job');

  await expect(app.getByRole('button', 'Client: Anna Rossi')).toBeVisible();
  await expect(app.getByRole('button', 'Project: Renovation')).toBeVisible();
});
