import { addNote } from '../support/attachments';
import { addClient, addJob } from '../support/records';
import { expect, test } from './support/fixtures';

test('acceptance 6: a search for CALDAIA finds the job of the note "caldaia rotta"', async ({
  app,
}) => {
  await app.openWithLedger(async (ledger) => {
    await addNote(ledger, { jobId: await addJob(ledger), body: 'caldaia rotta' });
  });
  await app.openTab('Search');

  await app.getByRole('searchbox').fill('CALDAIA');

  await expect(app.getByRole('heading')).toHaveText(['Search', 'Notes']);
  await app.pressButton('Boiler repair caldaia rotta Anna Rossi');
  await expect(app.getByRole('heading', 'Boiler repair')).toBeVisible();
  await expect(app.getByRole('tab', /^Notes/)).toHaveAttribute('aria-selected', 'true');
});

test('an empty search lists recent records and shows more on demand', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    const clientId = await addClient(ledger);
    for (const number of [1, 2, 3, 4, 5])
      await addJob(ledger, { clientId, title: `Tap ${number}` });
  });
  await app.openTab('Search');
  await expect(app.getByRole('button', /^Tap \d/)).toHaveCount(3);

  await app.pressButton('Show more: Jobs');

  await expect(app.getByRole('button', /^Tap \d/)).toHaveCount(5);
});

test('a result shows the field that matched', async ({ app }) => {
  await app.openWithLedger((ledger) =>
    addClient(ledger, { phone: '055 123 4567', address: 'Via Dante 4' }),
  );
  await app.openTab('Search');

  await app.getByRole('searchbox').fill('1234567');

  await expect(app.getByRole('button', 'Anna Rossi 055 123 4567')).toBeVisible();
});

test('a search without a match offers to add a client', async ({ app }) => {
  await app.openWithLedger((ledger) => addClient(ledger));
  await app.openTab('Search');
  await app.getByRole('searchbox').fill('unknown');

  await app.pressButton('Add a client');

  await expect(app.getByRole('heading', 'New client')).toBeVisible();
});
