import fs from 'node:fs';
import { expect, test } from 'vitest';
import { deleteJob } from '../../src/ledger/jobs/deleteJob';
import { getDatabasePath, getPhotoPath } from '../../src/ledger/storage/paths';
import { sweepStorage } from '../../src/ledger/storage/sweep';
import { addClient } from '../support/records';
import { createSeededLedger, relaunchLedger } from './support/testLedgers';
import { corruptRootPage } from './support/corruption';
import { captureContent } from './support/ledgerContent';
import { listAppFiles } from './support/storedFiles';

const CELL_COUNT_OFFSET = 3;

const listImageFiles = (ports) => listAppFiles(ports).filter((path) => path.endsWith('.jpg'));

test.each([
  ['the next write', ({ ledger }) => addClient(ledger)],
  ['dismissing the undo offer', ({ ledger }) => ledger.dismissUndo()],
  ['the next launch', ({ ledger, ports }) => ledger.close().then(() => relaunchLedger(ports))],
])('%s removes the images of a deleted job', async (_name, endUndoOffer) => {
  const { ledger, ports, ids } = await createSeededLedger();
  await ledger.write(deleteJob, ids.jobId);
  expect(listImageFiles(ports)).toHaveLength(2);

  await endUndoOffer({ ledger, ports });

  expect(listImageFiles(ports)).toEqual([]);
});

test('a sweep during an undo offer leaves its images in the trash', async () => {
  const { ledger, ports, ids } = await createSeededLedger();
  const contentBefore = await captureContent(ledger);
  await ledger.write(deleteJob, ids.jobId);

  await sweepStorage(ledger, ports);
  await ledger.undoLastWrite();

  expect(await captureContent(ledger)).toEqual(contentBefore);
});

test('a sweep removes only the images that no record names', async () => {
  const { ledger, ports } = await createSeededLedger();
  const referencedFiles = listImageFiles(ports);
  fs.writeFileSync(getPhotoPath(ledger.getDirectory(), 'orphan.jpg'), 'orphan');

  await sweepStorage(ledger, ports);

  expect(listImageFiles(ports)).toEqual(referencedFiles);
});

test('a sweep removes no image when a corrupt index hides their records', async () => {
  const { ledger, ports } = await createSeededLedger();
  await ledger.close();
  corruptRootPage(getDatabasePath(ledger.getDirectory()), 'sqlite_autoindex_photo_refs_2', (page) =>
    page.writeUInt16BE(0, CELL_COUNT_OFFSET),
  );

  await relaunchLedger(ports);

  expect(listImageFiles(ports)).toHaveLength(2);
});
