import { readdirSync } from 'node:fs';
import { describe, expect, test } from 'vitest';
import { deleteEntry } from '../../src/ledger/entries/commands';
import { deleteJob } from '../../src/ledger/jobs/deleteJob';
import { deleteNote } from '../../src/ledger/notes/commands';
import { deletePhoto } from '../../src/ledger/photos/commands';
import { findReceipt } from '../../src/ledger/photos/queries';
import { addNote, addPhoto, fillPhotoLimit, PICKED_IMAGE } from '../support/attachments';
import { createLedgerWithJob } from '../support/ledgerWithJob';
import { addClient, addEntry, setPro } from '../support/records';
import { dumpRecords } from '../support/testLedger';

async function createPopulatedJob() {
  const { ledger, ports, jobId } = await createLedgerWithJob({ quotedAmount: '500' });
  const entryId = await addEntry(ledger, {
    jobId,
    type: 'material',
    quantity: '2.5',
    receipt: PICKED_IMAGE,
  });
  await addEntry(ledger, { jobId, type: 'income', isRefund: true, date: '2026-12-31' });
  const ids = {
    job: jobId,
    entry: entryId,
    note: await addNote(ledger, { jobId }),
    photo: await addPhoto(ledger, { jobId, caption: 'Before', takenAt: '2027-01-02' }),
    receipt: (await ledger.read(findReceipt, entryId)).id,
  };
  await addNote(ledger, { jobId });
  return { ledger, ports, ids };
}

function listImagePaths(ports) {
  return readdirSync(ports.files.dataDirectory, { recursive: true })
    .filter((path) => path.endsWith('.jpg'))
    .sort();
}

describe.each([
  { kind: 'job', command: deleteJob, remainingImageCount: 0 },
  { kind: 'entry', command: deleteEntry, remainingImageCount: 2 },
  { kind: 'note', command: deleteNote, remainingImageCount: 2 },
  { kind: 'photo', command: deletePhoto, remainingImageCount: 1 },
  { kind: 'receipt', command: deletePhoto, remainingImageCount: 1 },
])('deleting one $kind', ({ kind, command, remainingImageCount }) => {
  test('undo restores every row and image file exactly', async () => {
    const { ledger, ports, ids } = await createPopulatedJob();
    const originalState = [await dumpRecords(ledger), listImagePaths(ports)];
    await ledger.write(command, ids[kind]);
    expect([await dumpRecords(ledger), listImagePaths(ports)]).not.toEqual(originalState);

    await ledger.undoLastWrite();

    expect([await dumpRecords(ledger), listImagePaths(ports)]).toEqual(originalState);
  });

  test(`the next write leaves ${remainingImageCount} of 2 image files`, async () => {
    const { ledger, ports, ids } = await createPopulatedJob();
    await ledger.write(command, ids[kind]);

    await addClient(ledger);

    expect(listImagePaths(ports)).toHaveLength(remainingImageCount);
  });
});

test('the free limit does not block an undo', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await fillPhotoLimit(ledger, jobId);
  await setPro(ledger, true);
  const photoId = await addPhoto(ledger, { jobId });
  await setPro(ledger, false);
  await ledger.write(deletePhoto, photoId);

  await ledger.undoLastWrite();

  expect((await dumpRecords(ledger)).photo_refs).toHaveLength(31);
});
