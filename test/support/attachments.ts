import { resolve } from 'node:path';
import { saveNote } from '../../src/ledger/notes/commands';
import { savePhoto } from '../../src/ledger/photos/commands';
import { toPhotoForm } from '../../src/ledger/photos/form';
import { FREE_LIMITS } from '../../src/ledger/plan/rules';
import { getPhotoDirectory } from '../../src/ledger/storage/paths';

/** A 240 × 180 drawing of a pipe with a valve. */
export const TEST_JPEG_PATH = resolve('test/support/valve.jpg');

/** The value of a photo form's `image` or an entry form's `receipt` after a pick. */
export const PICKED_IMAGE = { kind: 'picked', path: TEST_JPEG_PATH };
export const NO_IMAGE = { kind: 'none' };

export function addNote(ledger, fields) {
  return ledger.write(saveNote, { form: { body: 'Key is under the mat', ...fields } });
}

/** Stores a copy of the test JPEG, unless `fields.image` is set. */
export function addPhoto(ledger, fields) {
  return ledger.write(savePhoto, { form: { ...toPhotoForm({}), image: PICKED_IMAGE, ...fields } });
}

/** Adds as many text-only photo references as the free plan allows. */
export function fillPhotoLimit(ledger, jobId) {
  return ledger.write(async (context) => {
    for (let index = 0; index < FREE_LIMITS.photo; index += 1) {
      await savePhoto(context, { form: toPhotoForm({ jobId, caption: `Print ${index}` }) });
    }
  });
}

export function listPhotoFileNames(ledger) {
  return ledger.read(async ({ files, directory }) => {
    const directoryEntries = await files.listDirectory(getPhotoDirectory(directory));
    return directoryEntries.map((entry) => entry.name).sort();
  });
}
