import { readFileSync, rmSync } from 'node:fs';
import { expect, test } from 'vitest';
import { deletePhoto, savePhoto } from '../../src/ledger/photos/commands';
import { toImageValue, toPhotoForm } from '../../src/ledger/photos/form';
import { findImageUri } from '../../src/ledger/photos/imageFiles';
import { getPhoto, getPhotoDetail, listPhotos } from '../../src/ledger/photos/queries';
import {
  addPhoto,
  fillPhotoLimit,
  listPhotoFileNames,
  NO_IMAGE,
  PICKED_IMAGE,
  TEST_JPEG_PATH,
} from '../support/attachments';
import { createLedgerWithJob } from '../support/ledgerWithJob';
import { addJob, FIRST_PAGE, setPro } from '../support/records';

async function editPhoto(ledger, photoId, fields, command = savePhoto) {
  const form = { ...toPhotoForm(await ledger.read(getPhoto, photoId)), ...fields };
  return ledger.write(command, { photoId, form });
}

async function savePhotoThenFail(context, input) {
  await savePhoto(context, input);
  throw new Error('Injected failure');
}

async function findPhotoUri(ledger, photoId) {
  const { filePath } = await ledger.read(getPhoto, photoId);
  return ledger.read(findImageUri, toImageValue(filePath));
}

test('stores a copy of the picked image', async () => {
  const { ledger, jobId } = await createLedgerWithJob();

  const uri = await findPhotoUri(ledger, await addPhoto(ledger, { jobId }));

  expect(readFileSync(new URL(uri))).toEqual(readFileSync(TEST_JPEG_PATH));
});

test('the stored name is generated and relative, whatever the label', async () => {
  const { ledger, jobId } = await createLedgerWithJob();

  const photoId = await addPhoto(ledger, { jobId, referenceLabel: '../ledger.sqlite' });

  expect((await ledger.read(getPhoto, photoId)).filePath).toMatch(/^[0-9a-f-]{36}\.jpg$/);
});

test.each([{ caption: 'Old valve' }, { referenceLabel: 'Drawer 4' }])(
  'saves a text-only reference: %o',
  async (fields) => {
    const { ledger, jobId } = await createLedgerWithJob();

    const photoId = await addPhoto(ledger, { jobId, image: NO_IMAGE, ...fields });

    expect(await ledger.read(getPhoto, photoId)).toMatchObject({ ...fields, filePath: null });
  },
);

test('refuses a reference without image, caption or label', async () => {
  const { ledger, jobId } = await createLedgerWithJob();

  await expect(addPhoto(ledger, { jobId, image: NO_IMAGE, caption: ' ' })).rejects.toThrow(
    'photoIsEmpty',
  );
});

test('editing the text keeps the image', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });
  const originalUri = await findPhotoUri(ledger, photoId);

  await editPhoto(ledger, photoId, { caption: 'After' });

  expect(await findPhotoUri(ledger, photoId)).toBe(originalUri);
});

test('editing the text updates the search text', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });

  await editPhoto(ledger, photoId, { caption: 'Bidè', referenceLabel: 'A4' });

  expect((await ledger.read(getPhoto, photoId)).searchText).toBe('bide\na4');
});

test('replacing the image removes the previous file', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });
  const [previousFileName] = await listPhotoFileNames(ledger);

  await editPhoto(ledger, photoId, { image: PICKED_IMAGE });

  const { filePath } = await ledger.read(getPhoto, photoId);
  expect(filePath).not.toBe(previousFileName);
  expect(await listPhotoFileNames(ledger)).toEqual([filePath]);
});

test('a rolled-back replacement keeps the previous file only', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });
  const originalFileNames = await listPhotoFileNames(ledger);

  await expect(
    editPhoto(ledger, photoId, { image: PICKED_IMAGE }, savePhotoThenFail),
  ).rejects.toThrow('Injected failure');

  expect(await listPhotoFileNames(ledger)).toEqual(originalFileNames);
});

test('a copy that fails midway leaves no file and no record', async () => {
  const { ledger, ports, jobId } = await createLedgerWithJob();
  ports.files.copyFile = async (_sourcePath, targetPath) => {
    await ports.files.writeText(targetPath, 'partial');
    throw new Error('ENOSPC');
  };

  await expect(addPhoto(ledger, { jobId })).rejects.toThrow('ENOSPC');

  expect(await listPhotoFileNames(ledger)).toEqual([]);
  expect(await ledger.read(listPhotos, { jobId, ...FIRST_PAGE })).toEqual([]);
});

test('a reference whose file is missing has no URI', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });

  rmSync(new URL(await findPhotoUri(ledger, photoId)));

  expect(await findPhotoUri(ledger, photoId)).toBeNull();
});

test('a reference whose file is missing can be deleted', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const photoId = await addPhoto(ledger, { jobId });
  rmSync(new URL(await findPhotoUri(ledger, photoId)));

  await ledger.write(deletePhoto, photoId);

  expect(await ledger.read(listPhotos, { jobId, ...FIRST_PAGE })).toEqual([]);
});

test('the free limit refuses a new photo and stores no file', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await fillPhotoLimit(ledger, jobId);

  await expect(addPhoto(ledger, { jobId })).rejects.toThrow('photoLimitReached');

  expect(await listPhotoFileNames(ledger)).toEqual([]);
});

test('a photo above the free limit stays editable after Pro lapses', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  await fillPhotoLimit(ledger, jobId);
  await setPro(ledger, true);
  const photoId = await addPhoto(ledger, { jobId });
  await setPro(ledger, false);

  await editPhoto(ledger, photoId, { image: PICKED_IMAGE, caption: 'Retaken' });

  expect((await ledger.read(getPhoto, photoId)).caption).toBe('Retaken');
});

test('the viewer pages through one job in the order of the grid', async () => {
  const { ledger, jobId } = await createLedgerWithJob();
  const otherJobId = await addJob(ledger);
  for (const id of [jobId, otherJobId, jobId, jobId, otherJobId])
    await addPhoto(ledger, { jobId: id });
  const [first, second, third] = await ledger.read(listPhotos, { jobId, ...FIRST_PAGE });

  const details = await Promise.all(
    [first, second, third].map(({ id }) => ledger.read(getPhotoDetail, id)),
  );

  expect(details).toMatchObject([
    { index: 0, photoCount: 3, previousPhotoId: null, nextPhotoId: second.id },
    { index: 1, photoCount: 3, previousPhotoId: first.id, nextPhotoId: third.id },
    { index: 2, photoCount: 3, previousPhotoId: second.id, nextPhotoId: null },
  ]);
});
