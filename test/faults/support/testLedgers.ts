import { onTestFinished } from 'vitest';
import { openLedger } from '../../../src/ledger/storage/openLedger';
import { sweepStorage } from '../../../src/ledger/storage/sweep';
import { createTestLedger } from '../../support/testLedger';
import { createBackupFile } from './backupFiles';
import { captureContent } from './ledgerContent';
import { seedRecords } from './seedRecords';

export async function createSeededLedger() {
  const { ledger, ports } = await createTestLedger();
  return { ledger, ports, ids: await seedRecords(ledger) };
}

/** Opens a seeded ledger and saves a backup of it. */
export async function createBackedUpLedger() {
  const { ledger, ports, ids } = await createSeededLedger();
  const backupPath = await createBackupFile(ledger, ports);
  return { ledger, ports, ids, backupPath, backupContent: await captureContent(ledger) };
}

/** Opens and sweeps the ledger, as a launch of the app does. */
export async function relaunchLedger(ports) {
  const ledger = await openLedger(ports);
  onTestFinished(() => ledger.close());
  await sweepStorage(ledger, ports);
  return ledger;
}
