import { test } from '@playwright/test';
import { getDatabasePath } from '../../../src/ledger/storage/paths';
import { corruptRootPage } from '../../faults/support/corruption';
import { openOnboardedLedger } from '../../faults/support/seedRecords';
import { createNodePorts } from '../../support/nodePorts';
import { uploadDirectory } from '../support/browserStorage';

/** Opens a damaged ledger. React logs the error that it catches. */
export async function tourRecovery(tour) {
  const rootDirectory = test.info().outputPath('device');
  const ledger = await openOnboardedLedger(createNodePorts(rootDirectory));
  await ledger.close();
  corruptRootPage(getDatabasePath(ledger.getDirectory()), 'settings');
  await uploadDirectory(tour.app.page, rootDirectory);
  tour.app.expectedConsoleError = /corrupt/i;
  await tour.app.page.goto('/');
  await tour.visitView('recovery', 'recovery.damaged');
}
