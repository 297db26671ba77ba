import type { Ports } from '../../ports';
import type { FilePort } from '../../ports/files';
import type { TaskOptions } from '../../values/task';
import { listLedgerDirectories } from '../storage/directories';
import { readPointer, writePointer } from '../storage/pointer';
import { ZIP_MIME_TYPE } from '../zipFormat';

// These run when no ledger can be opened.

/** Shares the unusable ledger's files as they are: database, logs, safety copy and photos. */
export async function shareLedgerFiles(
  { files, archives, share }: Pick<Ports, 'files' | 'archives' | 'share'>,
  options?: TaskOptions,
): Promise<void> {
  const sourceDirectory = (await readPointer(files))?.activeDirectory ?? files.dataDirectory;
  const path = `${files.cacheDirectory}/job-ledger-files.zip`;
  await files.makeDirectory(files.cacheDirectory);
  await files.removePath(path);
  await archives.createZip([sourceDirectory], path, options);
  await share.shareFile({ path, mimeType: ZIP_MIME_TYPE });
}

/** Makes `directory` the ledger that opens next. The unusable one is kept as the replaced ledger. */
export async function recoverFromDirectory(files: FilePort, directory: string): Promise<void> {
  const unusableDirectory =
    (await readPointer(files))?.activeDirectory ??
    (await listLedgerDirectories(files)).find((existing) => existing !== directory);
  await writePointer(files, {
    activeDirectory: directory,
    replacedDirectory: unusableDirectory ?? null,
  });
}
