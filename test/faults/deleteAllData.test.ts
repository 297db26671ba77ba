import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { deleteAllData } from '../../src/ledger/backup/deleteAllData';
import { countRecords } from '../../src/ledger/backup/recordCounts';
import { pickAndStageBackup } from '../../src/ledger/backup/stageBackup';
import { deletePhoto } from '../../src/ledger/photos/commands';
import { getEntitlement } from '../../src/ledger/plan/rules';
import { updatePreferences } from '../../src/ledger/settings/commands';
import { getSettings } from '../../src/ledger/settings/queries';
import { getDatabasePath, getSafetyCopyPath } from '../../src/ledger/storage/paths';
import { addNote, addPhoto } from '../support/attachments';
import { addJob, setPro } from '../support/records';
import { createTestLedger } from '../support/testLedger';
import { createBackupFile, restoreBackupFile } from './support/backupFiles';
import { createSeededLedger } from './support/testLedgers';
import { listAppFiles } from './support/storedFiles';

const MARKER = 'xylophonist';

function listFilesWithMarker(ports) {
  return listAppFiles(ports).filter((path) => readFileSync(path).includes(MARKER));
}

/** Leaves the marker in every kind of file that the app stores. */
async function storeMarkerEverywhere(ledger, ports) {
  const jobId = await addJob(ledger, { title: MARKER });
  ports.photoPicker.queuePhoto(MARKER);
  const { path } = await ports.photoPicker.pickPhoto('camera');
  const photoId = await addPhoto(ledger, { jobId, image: { kind: 'picked', path } });
  const backupPath = await createBackupFile(ledger, ports);
  await restoreBackupFile(ledger, ports, backupPath);
  ports.documents.queueDocument(backupPath);
  await pickAndStageBackup(ports);
  await addNote(ledger, { jobId, body: MARKER });
  await ledger.write(deletePhoto, photoId);
  copyFileSync(getDatabasePath(ledger.getDirectory()), getSafetyCopyPath(ledger.getDirectory()));
  writeFileSync(`${ports.files.cacheDirectory}/entries.csv`, MARKER);
}

test('a marker word saved earlier is in no file afterwards', async () => {
  const { ledger, ports } = await createTestLedger();
  await storeMarkerEverywhere(ledger, ports);
  // Three databases with an image each, a write-ahead log, a safety copy and two cache files.
  expect(listFilesWithMarker(ports)).toHaveLength(10);

  await deleteAllData(ledger, ports);

  expect(listFilesWithMarker(ports)).toEqual([]);
});

test('no record remains', async () => {
  const { ledger, ports } = await createSeededLedger();

  await deleteAllData(ledger, ports);

  expect(Object.values(await ledger.read(countRecords))).toEqual([0, 0, 0, 0, 0, 0]);
});

test('the app returns to first launch in the same language', async () => {
  const { ledger, ports } = await createTestLedger();
  await ledger.write(updatePreferences, { language: 'it' });

  await deleteAllData(ledger, ports);

  expect(await ledger.read(getSettings)).toMatchObject({ onboarded: false, language: 'it' });
});

test('Pro stays', async () => {
  const { ledger, ports } = await createTestLedger();
  await setPro(ledger, true);

  await deleteAllData(ledger, ports);

  expect(await ledger.read(getEntitlement)).toMatchObject({ isPro: true, productId: 'lifetime' });
});
