import { expect, test } from '@playwright/test';
import { sql } from 'drizzle-orm';
import { getDatabasePath } from '../../src/ledger/storage/paths';
import { corruptRootPage } from '../faults/support/corruption';
import { openOnboardedLedger, seedRecords } from '../faults/support/seedRecords';
import { createNodePorts } from '../support/nodePorts';
import { AppDriver } from './support/AppDriver';
import { expectSeededTotals, pickBackupFile, seedAndBackUp } from './support/backupSteps';
import { uploadDirectory } from './support/browserStorage';
import { captureDownload } from './support/devControls';

// The `app` fixture fails on console errors, and React logs one for each error that it catches.

test('a damaged ledger can be shared, then replaced from a backup', async ({ page }, testInfo) => {
  const rootDirectory = testInfo.outputPath('device');
  const ports = createNodePorts(rootDirectory);
  const ledger = await openOnboardedLedger(ports);
  const backupBytes = await seedAndBackUp(ledger, ports);
  await ledger.close();
  corruptRootPage(getDatabasePath(ledger.getDirectory()), 'daily_totals');
  await uploadDirectory(page, rootDirectory);
  const app = new AppDriver(page);

  await page.goto('/');
  await expect(app.getByText('The file that holds the records is damaged.')).toBeVisible();
  const sharedFile = await captureDownload(page, () => app.pressButton(/^Share the file/));
  expect(sharedFile.name).toBe('job-ledger-files.zip');

  await pickBackupFile(app, backupBytes, 'Restore a backup');
  await app.pressButton('Restore');
  await expectSeededTotals(app);
});

test('a screen that throws shows a way back', async ({ page }) => {
  const app = new AppDriver(page);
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
