import { sql } from 'drizzle-orm';
import { addClient, addJob, addProject } from '../support/records';
import { expect, test } from './support/fixtures';

test('an invalid field shows its error and the form keeps its text', async ({ app }) => {
  await app.openWithLedger();
  await app.pressButton('Add your first client');
  await app.fillField('Email', 'anna at example');

  await app.pressButton('Save');

  await expect(app.getByRole('alert')).toHaveText([/required/, /email address/, /Not saved/]);
  await expect(app.getByRole('textbox', 'Email')).toHaveValue('anna at example');
});

test('a double tap on Save makes one record', async ({ app, page }) => {
  await app.openWithLedger();
  await app.pressButton('Add your first client');
  await app.fillField('Name', 'Anna Rossi');

  await app.getByRole('button', 'Save').evaluate((button) => {
    button.click();
    button.click();
  });

  await expect(app.getByRole('button', 'Add your first job')).toBeVisible();
  await page.reload();
  await app.openTab('Clients');
  await expect(app.getByRole('button', /^Anna Rossi/)).toHaveCount(1);
});

test('leaving a changed form asks first', async ({ app }) => {
  await app.openWithLedger();
  await app.pressButton('Add your first client');
  await app.fillField('Name', 'Anna');

  await app.pressButton('Back');
  await app.pressButton('Keep editing');
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Anna');

  await app.pressButton('Back');
  await app.pressButton('Discard');
  await expect(app.getByRole('button', 'Add your first client')).toBeVisible();
});

test('a failed write says so and keeps what was typed', async ({ app }) => {
  const failingTrigger = sql`create trigger fail_insert before insert on clients begin select raise(abort, 'disk I/O error'); end`;
  await app.openWithLedger((ledger) => ledger.write(({ db }) => db.run(failingTrigger)));
  await app.pressButton('Add your first client');
  await app.fillField('Name', 'Anna Rossi');

  await app.pressButton('Save');

  await expect(app.getByRole('alert')).toContainText('Could not save');
  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Anna Rossi');
});

test('moving a project asks first, then takes its jobs along', async ({ app }) => {
  await app.openWithLedger(async (ledger) => {
    const clientId = await addClient(ledger);
    await addJob(ledger, { clientId, projectId: await addProject(ledger, { clientId }) });
  });
  await app.openClient('Anna Rossi');
  await app.pressButton('Renovation 1 job');
  await app.pressButton('Edit project');
  await app.pressButton('Client: Anna Rossi');
  await app.getByRole('searchbox').fill('Bruno');
  await app.pressButton('Add “Bruno”');
  await app.pressButton('Save');

  await expect(app.getByRole('dialog')).toContainText('1 job moves with it.');
  await app.pressButton('Move');

  await app.pressButton(/^Boiler repair/);
  await expect(app.getByRole('link', 'Bruno')).toBeVisible();
});

test('deleting a client states its project count and can be undone', async ({ app }) => {
  await app.openWithLedger(async (ledger) =>
    addProject(ledger, { clientId: await addClient(ledger) }),
  );
  await app.openClient('Anna Rossi');

  await app.pressButton('Delete client');
  await expect(app.getByRole('dialog')).toContainText('1 project will be deleted too.');
  await app.pressButton('Delete');
  await expect(app.getByRole('button', 'Add a client')).toBeVisible();

  await app.pressButton('Undo');
  await app.pressButton(/^Anna Rossi/);
  await expect(app.getByRole('button', /^Renovation/)).toBeVisible();
});

test('"this month" moves on while the app stays open', async ({ app, page }) => {
  await app.openWithLedger();
  await expect(app.getByRole('button', /^Outstanding on 31\/01\/2027/)).toBeVisible();

  await page.clock.setSystemTime('2027-01-31T23:59:30Z');
  await page.clock.fastForward('01:00');

  await expect(app.getByRole('button', /^Outstanding on 28\/02\/2027/)).toBeVisible();
});
