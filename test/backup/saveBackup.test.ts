import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { expect, test } from 'vitest';
import { saveBackup } from '../../src/ledger/backup/saveBackup';
import { getLastBackupTime } from '../../src/ledger/backup/status';
import { deleteNote } from '../../src/ledger/notes/commands';
import { getPhotoPath } from '../../src/ledger/storage/paths';
import { createBackupFile, readBackupFile } from '../faults/support/backupFiles';
import { listAppFiles } from '../faults/support/storedFiles';
import { createBackedUpLedger, createSeededLedger } from '../faults/support/testLedgers';
import { listPhotoFileNames } from '../support/attachments';
import { setPro } from '../support/records';

async function readSnapshotText(ledger, ports) {
  const { bytesByPath } = readBackupFile(await createBackupFile(ledger, ports));
  return Buffer.from(bytesByPath['ledger.sqlite']).toString('latin1');
}

test('the manifest has the format version and the record counts', async () => {
  const { backupPath } = await createBackedUpLedger();

  expect(readBackupFile(backupPath).manifest).toMatchObject({
    format: 'contractor-job-ledger-backup',
    formatVersion: 1,
    counts: { clients: 2, projects: 2, jobs: 1, entries: 4, notes: 1, photos: 3 },
  });
});

test('the manifest has the checksum of every other file', async () => {
  const { manifest, bytesByPath } = readBackupFile((await createBackedUpLedger()).backupPath);

  const hashes = Object.entries(bytesByPath).map(([path, bytes]) => [
    path,
    createHash('sha256').update(bytes).digest('hex'),
  ]);
  expect(manifest.sha256ByPath).toEqual(Object.fromEntries(hashes));
});

test('the snapshot has no trace of the purchase', async () => {
  const { ledger, ports } = await createSeededLedger();
  await setPro(ledger, true);

  expect((await readSnapshotText(ledger, ports)).includes('lifetime')).toBe(false);
});

test('the snapshot has no trace of a deleted note', async () => {
  const { ledger, ports, ids } = await createSeededLedger();
  await ledger.write(deleteNote, ids.noteId);

  expect((await readSnapshotText(ledger, ports)).includes('Caldaia')).toBe(false);
});

test('a missing image file does not prevent a backup of its record', async () => {
  const { ledger, ports } = await createSeededLedger();
  fs.rmSync(getPhotoPath(ledger.getDirectory(), (await listPhotoFileNames(ledger))[0]));

  const { manifest } = readBackupFile(await createBackupFile(ledger, ports));

  expect(manifest.counts.photos).toBe(3);
});

test('an image that no record names is left out', async () => {
  const { ledger, ports } = await createSeededLedger();
  fs.writeFileSync(getPhotoPath(ledger.getDirectory(), 'orphan.jpg'), 'orphan');

  const { bytesByPath } = readBackupFile(await createBackupFile(ledger, ports));

  expect(Object.keys(bytesByPath)).not.toContain('photos/orphan.jpg');
});

test('a zip that fails verification is not offered', async () => {
  const { ledger, ports } = await createSeededLedger();
  const { createZip } = ports.archives;
  ports.archives.createZip = async (sourceDirectories, zipPath) => {
    await createZip(sourceDirectories, zipPath);
    fs.writeFileSync(zipPath, fs.readFileSync(zipPath).fill(7, 1000, 1100));
  };

  await expect(saveBackup(ledger, ports)).rejects.toMatchObject({ code: 'verificationFailed' });

  expect(ports.documents.savedDocuments).toEqual([]);
});

test('a backup that does not fit in the free space is refused', async () => {
  const { ledger, ports } = await createSeededLedger();
  ports.files.getFreeByteCount = async () => 1e6;

  await expect(saveBackup(ledger, ports)).rejects.toMatchObject({ code: 'insufficientSpace' });
});

test('the last backup time is when the save finished', async () => {
  const { ledger, ports } = await createSeededLedger();
  ports.documents.saveDocument = async () => {
    ports.device.setCurrentTime('2027-01-16T08:30:00Z');
    return 'saved';
  };

  await saveBackup(ledger, ports);

  expect(await ledger.read(getLastBackupTime)).toMatch(/^2027-01-16T08:30/);
});

test('closing the save dialog records no backup', async () => {
  const { ledger, ports } = await createSeededLedger();
  ports.documents.saveOutcome = 'cancelled';

  await saveBackup(ledger, ports);

  expect(await ledger.read(getLastBackupTime)).toBeNull();
});

test('progress rises to 1 and never falls', async () => {
  const { ledger, ports } = await createSeededLedger();
  const fractions = [];

  await saveBackup(ledger, ports, { onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual(fractions.toSorted((first, second) => first - second));
  expect(fractions.at(-1)).toBe(1);
});

test.each([0, 0.3, 0.6, 1])('cancelling at progress %d leaves no file', async (threshold) => {
  const { ledger, ports } = await createSeededLedger();
  const filesBefore = listAppFiles(ports);
  const controller = new AbortController();
  const onProgress = (fraction) => fraction >= threshold && controller.abort();

  const result = saveBackup(ledger, ports, { signal: controller.signal, onProgress });

  await expect(result).rejects.toMatchObject({ code: 'cancelled' });
  expect(listAppFiles(ports)).toEqual(filesBefore);
});
