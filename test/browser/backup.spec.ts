import { seedRecords } from '../faults/support/seedRecords';
import { addJob } from '../support/records';
import { expectSeededTotals, pickBackupFile, seedAndBackUp } from './support/backupSteps';
import { listStoredFiles } from './support/browserStorage';
import { captureDownload, reinstallApp } from './support/devControls';
import { expect, test } from './support/fixtures';

async function openFromSettings(app, rowName) {
  await app.openTab('Settings');
  await app.pressButton(rowName);
}

test('back up, reinstall and restore gives the same totals and photos', async ({ app, page }) => {
  await app.openWithLedger(seedRecords);
  await openFromSettings(app, /^Back up/);
  const backup = await captureDownload(page, () => app.pressButton('Back up now'));
  await app.pressButton('Back');
  await expect(app.getByText('Last backup: 15/01/2027')).toBeVisible();

  await reinstallApp(page);
  await app.pressButton('Restore a backup');
  await pickBackupFile(app, backup.bytes);
  await app.pressButton('Restore');

  await expectSeededTotals(app);
  await app.openTab(/^Photos/);
  const listImageWidths = () =>
    page.locator('main img').evaluateAll((images) => images.map((image) => image.naturalWidth));
  await expect.poll(listImageWidths).toEqual([240, 240]);
});

test('a restore shows what it replaces, and the replaced data can be brought back', async ({
  app,
}) => {
  const backupBytes = await app.openWithLedger(async (ledger, ports) => {
    const bytes = await seedAndBackUp(ledger, ports);
    await addJob(ledger, { title: 'Later job' });
    return bytes;
  });
  await openFromSettings(app, 'Restore a backup');
  await pickBackupFile(app, backupBytes);
  await expect(app.getByRole('heading', /^Backup from 15\/01\/2027/)).toBeVisible();
  await expect(app.getByRole('group', 'Jobs: 1 in the backup, 2 on this device')).toBeVisible();

  await app.pressButton('Restore');
  await app.openTab('Jobs');
  await expect(app.getByRole('button', /^(Boiler repair|Later job)/)).toHaveText([
    /^Boiler repair/,
  ]);

  await openFromSettings(app, 'Restore a backup');
  await app.pressButton('Bring it back');
  await app.getByRole('dialog').getByRole('button', { name: 'Bring it back' }).click();
  await app.openJob('Later job');
});

test('a truncated backup is refused with its cause', async ({ app }) => {
  const backupBytes = await app.openWithLedger(seedAndBackUp);
  await openFromSettings(app, 'Restore a backup');

  await pickBackupFile(app, backupBytes.subarray(0, 5000));

  await expect(app.getByRole('alert')).toContainText('This file is incomplete.');
});

test('Delete all data saves a backup, removes the photos and returns to first launch', async ({
  app,
  page,
}) => {
  await app.openWithLedger(seedRecords);
  await openFromSettings(app, 'Delete all data');
  await expect(app.getByRole('button', 'Delete all data')).toBeDisabled();

  await app.fillField('Type DELETE to confirm', 'delete ');
  const backup = await captureDownload(page, () => app.pressButton('Delete all data'));

  expect(backup.name).toBe('job-ledger-backup-2027-01-15.zip');
  await expect(app.getByRole('button', 'Start')).toBeVisible();
  expect((await listStoredFiles(page)).filter((path) => path.endsWith('.jpg'))).toEqual([]);
});

test('the Dashboard reminds of changes that are 14 days old, until dismissed', async ({ app }) => {
  await app.openWithLedger(async (ledger, ports) => {
    ports.device.setCurrentTime('2026-12-20T12:00:00');
    await seedAndBackUp(ledger, ports);
    await addJob(ledger);
  });

  await app.getByRole('group', 'Backup').getByRole('button', { name: 'Dismiss' }).click();

  await expect(app.getByRole('group', 'Backup')).toBeHidden();
});
