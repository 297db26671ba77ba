import { existsSync, renameSync } from 'node:fs';
import { expect, test } from 'vitest';
import { countRecords } from '../../src/ledger/backup/recordCounts';
import {
  deleteReplacedLedger,
  hasReplacedLedger,
  swapReplacedLedger,
} from '../../src/ledger/backup/replacedLedger';
import { discardStagedBackup, restoreBackup } from '../../src/ledger/backup/restoreBackup';
import { stageBackup } from '../../src/ledger/backup/stageBackup';
import { deleteJob } from '../../src/ledger/jobs/deleteJob';
import { FREE_LIMITS, getEntitlement } from '../../src/ledger/plan/rules';
import {
  createBackupFile,
  editBackupDatabase,
  restoreBackupFile,
} from '../faults/support/backupFiles';
import { captureContent } from '../faults/support/ledgerContent';
import { listAppFiles } from '../faults/support/storedFiles';
import { createBackedUpLedger, relaunchLedger } from '../faults/support/testLedgers';
import { addPhoto } from '../support/attachments';
import { addClient, addJob, setPro } from '../support/records';
import { createTestLedger } from '../support/testLedger';

test('a backup restores under any file name', async () => {
  const { backupPath, backupContent } = await createBackedUpLedger();
  const { ledger, ports } = await createTestLedger();
  renameSync(backupPath, `${backupPath} (1).bin`);

  await restoreBackupFile(ledger, ports, `${backupPath} (1).bin`);

  expect(await captureContent(ledger)).toEqual(backupContent);
});

test('a free user keeps records and photos above the limits, also after a relaunch', async () => {
  const source = await createTestLedger();
  await setPro(source.ledger, true);
  for (let index = 0; index <= FREE_LIMITS.job; index += 1)
    await addPhoto(source.ledger, { jobId: await addJob(source.ledger) });
  const { ledger, ports } = await createTestLedger();

  await restoreBackupFile(ledger, ports, await createBackupFile(source.ledger, source.ports));
  await ledger.close();

  expect(await captureContent(await relaunchLedger(ports))).toEqual(
    await captureContent(source.ledger),
  );
});

test('Pro carries over to the restored ledger', async () => {
  const { ledger, ports, backupPath } = await createBackedUpLedger();
  await setPro(ledger, true);

  await restoreBackupFile(ledger, ports, backupPath);

  expect(await ledger.read(getEntitlement)).toMatchObject({ isPro: true, productId: 'lifetime' });
});

test('a backup edited to claim Pro is refused', async () => {
  const { ports, backupPath } = await createBackedUpLedger();
  editBackupDatabase(backupPath, 'update entitlement_cache set is_pro = 1');

  await expect(stageBackup(ports, backupPath)).rejects.toMatchObject({ code: 'altered' });
});

test('a restore ends the undo offer', async () => {
  const { ledger, ports, ids, backupPath } = await createBackedUpLedger();
  await ledger.write(deleteJob, ids.jobId);

  await restoreBackupFile(ledger, ports, backupPath);

  expect(ledger.getUndoKind()).toBeNull();
});

test('the replaced ledger can be brought back with its photos', async () => {
  const { ledger, ports, ids, backupPath } = await createBackedUpLedger();
  await addPhoto(ledger, { jobId: ids.jobId });
  const replacedContent = await captureContent(ledger);
  await restoreBackupFile(ledger, ports, backupPath);

  await swapReplacedLedger(ledger, ports);

  expect(await captureContent(ledger)).toEqual(replacedContent);
});

test('records added after a restore survive switching back and forth', async () => {
  const { ledger, ports, backupPath } = await createBackedUpLedger();
  await restoreBackupFile(ledger, ports, backupPath);
  await addClient(ledger);

  await swapReplacedLedger(ledger, ports);
  await swapReplacedLedger(ledger, ports);

  expect((await ledger.read(countRecords)).clients).toBe(3);
});

test('deleting the replaced ledger removes its directory', async () => {
  const { ledger, ports, backupPath } = await createBackedUpLedger();
  const replacedDirectory = ledger.getDirectory();
  await restoreBackupFile(ledger, ports, backupPath);

  await ledger.read(deleteReplacedLedger);

  expect(await ledger.read(hasReplacedLedger)).toBe(false);
  expect(existsSync(replacedDirectory)).toBe(false);
});

test('discarding a staged backup leaves no file', async () => {
  const { ports, backupPath } = await createBackedUpLedger();
  const filesBefore = listAppFiles(ports);

  await discardStagedBackup(ports.files, await stageBackup(ports, backupPath));

  expect(listAppFiles(ports)).toEqual(filesBefore);
});

test('discarding a backup that has been restored keeps it', async () => {
  const { ledger, ports, backupPath, backupContent } = await createBackedUpLedger();
  const backup = await stageBackup(ports, backupPath);
  await restoreBackup(ledger, ports, backup);

  await discardStagedBackup(ports.files, backup);

  expect(await captureContent(ledger)).toEqual(backupContent);
});
