import { sql } from 'drizzle-orm';
import { getDatabasePath } from '../../src/ledger/storage/paths';
import { corruptRootPage } from '../faults/support/corruption';
import { openOnboardedLedger, seedRecords } from '../faults/support/seedRecords';
import { createNodePorts } from '../support/nodePorts';
import { expectSeededTotals, pickBackupFile, seedAndBackUp } from './support/backupSteps';
import { uploadDirectory } from './support/browserStorage';
import { captureDownload } from './support/devControls';
import { expect, test } from './support/fixtures';

test('a damaged ledger can be shared, then replaced from a backup', async ({
  app,
  page,
}, testInfo) => {
  app.expectedConsoleError = /corrupt/i;
  const rootDirectory = testInfo.outputPath('device');
  const ports = createNodePorts(rootDirectory);
  const ledger = await openOnboardedLedger(ports);
  const backupBytes = await seedAndBackUp(ledger, ports);
  await ledger.close();
  corruptRootPage(getDatabasePath(ledger.getDirectory()), 'daily_totals');
  await uploadDirectory(page, rootDirectory);

  await page.goto('/');
  await expect(app.getByText('The file that holds the records is damaged.')).toBeVisible();
  const sharedFile = await captureDownload(page, () => app.pressButton(/^Share the file/));
  expect(sharedFile.name).toBe('job-ledger-files.zip');

  await pickBackupFile(app, backupBytes, 'Restore a backup');
  await app.pressButton('Restore');
  await expectSeededTotals(app);
});

test('a screen that throws shows a way back', async ({ app }) => {
  app.expectedConsoleError = /Invalid time value/;
  await app.openWithLedger(async (ledger) => {
    await seedRecords(ledger);
    // Formatting this timestamp throws while the note renders.
    await ledger.write(({ db }) => db.run(sql`update notes set created_at = 'invalid'`));
  });
  await app.openJob('Boiler repair');
  await app.openTab(/^Notes/);
  await expect(app.getByRole('heading', 'This screen could not be shown')).toBeVisible();

  await app.pressButton('Back');

  await expect(app.getByRole('heading', 'Jobs')).toBeVisible();
});

test('a full disk is a clear message, and the form is kept', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const session = await context.newCDPSession(page);
  const setQuota = (quotaSize) =>
    session.send('Storage.overrideQuotaForOrigin', { origin: baseURL, quotaSize });
  await app.openWithLedger(seedRecords);
  await app.openJob('Boiler repair');
  await setQuota(1);
  // Chromium's estimate hides the real quota.
  await page.evaluate(() => {
    navigator.storage.estimate = async () => ({ quota: 1, usage: 1 });
  });

  await app.addEntry('Payment', { Amount: '15' });
  await expect(app.getByRole('alert')).toContainText('storage is full');

  await setQuota(undefined);
  await app.pressButton('Save');
  await app.expectTotals({ Balance: '€25.00' });
});
