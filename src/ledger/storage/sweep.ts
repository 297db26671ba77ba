import { passesIntegrityCheck } from '../../db/integrity';
import { photoRefs } from '../../db/schema';
import type { Ports } from '../../ports';
import type { FilePort } from '../../ports/files';
import type { ReadContext } from '../context';
import type { Ledger } from '../Ledger';
import { removeUnusedDirectories } from './directories';
import { getPhotoDirectory } from './paths';
import { ignoreCleanupError, UnusableLedgerError } from './storageErrors';
import { emptyTrash, moveToTrash } from './trash';

export type SweepPorts = Pick<Ports, 'files' | 'photoPicker'>;

export async function listStoredPhotos(files: FilePort, directory: string) {
  const entries = await files.listDirectory(getPhotoDirectory(directory));
  return entries.filter(({ isDirectory }) => !isDirectory);
}

/** Trashes each of `fileNames` that no photo reference names, and returns the others. */
export async function trashOrphanPhotos(
  context: ReadContext,
  fileNames: string[],
): Promise<string[]> {
  const rows = await context.db.select({ filePath: photoRefs.filePath }).from(photoRefs);
  const referencedNames = new Set(rows.map(({ filePath }) => filePath));
  const orphanNames = fileNames.filter((fileName) => !referencedNames.has(fileName));

  // A corrupt index can omit rows without an error, which would make their images look orphaned.
  if (orphanNames.length > 0 && !(await passesIntegrityCheck(context.db, photoRefs))) {
    throw new UnusableLedgerError('damaged', 'integrity check of photo_refs failed');
  }
  for (const fileName of orphanNames) await moveToTrash(context, fileName);
  return fileNames.filter((fileName) => referencedNames.has(fileName));
}

export async function removeTemporaryFiles({ files, photoPicker }: SweepPorts): Promise<void> {
  const cacheEntries = await files.listDirectory(files.cacheDirectory);
  await photoPicker.removeTemporaryFiles();
  for (const { name } of cacheEntries) await files.removePath(`${files.cacheDirectory}/${name}`);
}

async function sweepPhotos(ledger: Ledger, files: FilePort): Promise<void> {
  // Listing thousands of files is slow on a phone, so it runs outside the ledger's queue.
  const fileNames = (await listStoredPhotos(files, ledger.getDirectory())).map(({ name }) => name);
  await ledger.read(async (context) => {
    await trashOrphanPhotos(context, fileNames);
    if (ledger.getUndoKind() === null) await emptyTrash(context);
  });
}

/**
 * Removes what earlier launches left behind. The steps start together, so that each lists its
 * directory before the user can begin an export or a restore.
 */
export async function sweepStorage(ledger: Ledger, ports: SweepPorts): Promise<void> {
  const steps = [
    sweepPhotos(ledger, ports.files),
    removeUnusedDirectories(ports.files),
    removeTemporaryFiles(ports),
  ];
  await Promise.all(steps.map((step) => step.catch(ignoreCleanupError)));
}
