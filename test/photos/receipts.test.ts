import { expect, test } from 'vitest';
import { deleteEntry } from '../../src/ledger/entries/commands';
import { listEntries } from '../../src/ledger/entries/list';
import { savePhoto } from '../../src/ledger/photos/commands';
import { toPhotoForm } from '../../src/ledger/photos/form';
import { findReceipt, listPhotos } from '../../src/ledger/photos/queries';
import { fillPhotoLimit, listPhotoFileNames, NO_IMAGE, PICKED_IMAGE } from '../support/attachments';
import { createLedgerWithJob, editEntry } from '../support/ledgerWithJob';
import { addEntry, addJob, FIRST_PAGE } from '../support/records';
import { dumpRecords } from '../support/testLedger';

async function createLedgerWithReceipt() {
  const { ledger, jobId } = await createLedgerWithJob();
  const entryId = await addEntry(ledger, { jobId, date: '2027-01-03', receipt: PICKED_IMAGE });
  return { ledger, jobId, entryId, receipt: await ledger.read(findReceipt, entryId) };
}

function listJobPhotos(ledger, jobId) {
  return ledger.read(listPhotos, { jobId, ...FIRST_PAGE });
}

test('a receipt is a photo of the job, dated like its entry', async () => {
  const { ledger, jobId, entryId } = await createLedgerWithReceipt();

  expect(await listJobPhotos(ledger, jobId)).toMatchObject([{ entryId, takenAt: '2027-01-03' }]);
});

test('with "Paid now" the receipt belongs to the income alone', async () => {
  const { ledger, jobId } = await createLedgerWithJob();

  await addEntry(ledger, { jobId, type: 'income', isPaidNow: true, receipt: PICKED_IMAGE });

  expect(await ledger.read(listEntries, FIRST_PAGE)).toMatchObject([
    { type: 'payment', hasReceipt: false },
    { type: 'income', hasReceipt: true },
  ]);
});

test('an entry whose receipt exceeds the photo limit is rolled back', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await fillPhotoLimit(ledger, jobId);
  const originalRecords = await dumpRecords(ledger);

  await expect(addEntry(ledger, { jobId, receipt: PICKED_IMAGE })).rejects.toThrow(
    'photoLimitReached',
  );

  expect(await dumpRecords(ledger)).toEqual(originalRecords);
});

test('saving an untouched entry with a receipt changes nothing', async () => {
  const { ledger, entryId, receipt } = await createLedgerWithReceipt();
  const originalRecords = await dumpRecords(ledger);

  await editEntry(ledger, entryId, { receipt: toPhotoForm(receipt).image });

  expect(await dumpRecords(ledger)).toEqual(originalRecords);
});

test('a receipt moves to another job with its entry', async () => {
  const { ledger, entryId, receipt } = await createLedgerWithReceipt();
  const targetJobId = await addJob(ledger);

  await editEntry(ledger, entryId, { jobId: targetJobId });

  expect(await listJobPhotos(ledger, targetJobId)).toEqual([{ ...receipt, jobId: targetJobId }]);
});

test('a receipt replaced during a move stays attached', async () => {
  const { ledger, entryId, receipt } = await createLedgerWithReceipt();
  const targetJobId = await addJob(ledger);

  await editEntry(ledger, entryId, { jobId: targetJobId, receipt: PICKED_IMAGE });

  const [filePath] = await listPhotoFileNames(ledger);
  expect(filePath).not.toBe(receipt.filePath);
  expect(await listJobPhotos(ledger, targetJobId)).toMatchObject([{ entryId, filePath }]);
});

test('removing a receipt deletes its photo', async () => {
  const { ledger, jobId, entryId } = await createLedgerWithReceipt();

  await editEntry(ledger, entryId, { receipt: NO_IMAGE });

  expect(await listJobPhotos(ledger, jobId)).toEqual([]);
  expect(await listPhotoFileNames(ledger)).toEqual([]);
});

test('removing a captioned receipt keeps the caption under Photos', async () => {
  const { ledger, jobId, entryId, receipt } = await createLedgerWithReceipt();
  const form = { ...toPhotoForm(receipt), caption: 'Original in the van' };
  await ledger.write(savePhoto, { photoId: receipt.id, form });

  await editEntry(ledger, entryId, { receipt: NO_IMAGE });

  expect(await listJobPhotos(ledger, jobId)).toMatchObject([
    { caption: 'Original in the van', filePath: null, entryId: null },
  ]);
});

test('deleting an entry keeps its receipt under Photos', async () => {
  const { ledger, jobId, entryId, receipt } = await createLedgerWithReceipt();

  await ledger.write(deleteEntry, entryId);
  await ledger.dismissUndo();

  expect(await listJobPhotos(ledger, jobId)).toEqual([{ ...receipt, entryId: null }]);
  expect(await listPhotoFileNames(ledger)).toEqual([receipt.filePath]);
});
