import type { Ports } from '../../ports';
import type { FilePort } from '../../ports/files';
import { getPhotoDirectory } from './paths';
import { listPointers, readPointer } from './pointer';

const LEDGER_DIRECTORY_PREFIX = 'ledger';

/** Has a fixed name, so that an interrupted first launch resumes in the same directory. */
export function getInitialDirectory(files: FilePort): string {
  return `${files.dataDirectory}/${LEDGER_DIRECTORY_PREFIX}`;
}

export async function listLedgerDirectories(files: FilePort): Promise<string[]> {
  return (await files.listDirectory(files.dataDirectory))
    .filter(({ name, isDirectory }) => isDirectory && name.startsWith(LEDGER_DIRECTORY_PREFIX))
    .map(({ name }) => `${files.dataDirectory}/${name}`);
}

/** Creates an empty ledger directory, which is unused until a pointer names it. */
export async function createStagingDirectory({
  files,
  device,
}: Pick<Ports, 'files' | 'device'>): Promise<string> {
  const directory = `${files.dataDirectory}/${LEDGER_DIRECTORY_PREFIX}-${device.createId()}`;
  await files.makeDirectory(getPhotoDirectory(directory));
  return directory;
}

/** Does nothing if `directory` has become the active one. */
export async function removeStagingDirectory(files: FilePort, directory: string): Promise<void> {
  if ((await readPointer(files))?.activeDirectory !== directory) await files.removePath(directory);
}

/** Removes superseded pointers, and the ledger directories that the current one does not name. */
export async function removeUnusedDirectories(files: FilePort): Promise<void> {
  const [pointer, ...supersededPointers] = await listPointers(files);
  if (!pointer) return;
  const unusedDirectories = (await listLedgerDirectories(files)).filter(
    (directory) => directory !== pointer.activeDirectory && directory !== pointer.replacedDirectory,
  );
  for (const { path } of supersededPointers) await files.removePath(path);
  for (const directory of unusedDirectories) await files.removePath(directory);
}
