import type { ArchiveEntry } from '../../ports/archives';
import { scaleProgress, type TaskOptions } from '../../values/task';
import { DATABASE_FILE_NAME, PHOTO_DIRECTORY_NAME } from '../storage/paths';
import { ZIP_SIGNATURE } from '../zipFormat';
import { BackupError, refuseOnError } from './BackupError';
import type { BackupPorts } from './backupPorts';
import {
  assertFreeSpace,
  assertWithinLimits,
  MAX_MANIFEST_BYTE_COUNT,
  sumByteCounts,
} from './limits';
import { hashFiles, MANIFEST_FILE_NAME, parseManifest, type Manifest } from './manifest';

// An absolute path, a drive letter, a backslash or a ".." segment.
const UNSAFE_PATH = /^\/|^[a-z]:|\\|(^|\/)\.\.(\/|$)/i;
const PHOTO_PATH = new RegExp(`^${PHOTO_DIRECTORY_NAME}/[\\w-][\\w.-]*$`);

interface Extraction {
  zipPath: string;
  outputDirectory: string;
  maxSchemaVersion: number;
}

async function listFileEntries({ files, archives }: BackupPorts, zipPath: string) {
  const leadingBytes = await files.readLeadingBytes(zipPath, ZIP_SIGNATURE.length);
  const startsLikeZip = leadingBytes.every((byte, index) => byte === ZIP_SIGNATURE[index]);
  if (!startsLikeZip) throw new BackupError('foreign');

  // A zip's directory is at its end, so truncation makes the listing fail.
  const entries = await refuseOnError('truncated', () => archives.listZipEntries(zipPath));
  assertWithinLimits(entries);
  if (entries.some(({ path }) => UNSAFE_PATH.test(path))) throw new BackupError('unsafePath');
  return entries.filter(({ isDirectory }) => !isDirectory);
}

async function readManifest(
  { files, archives }: BackupPorts,
  { zipPath, outputDirectory, maxSchemaVersion }: Extraction,
  entries: ArchiveEntry[],
): Promise<Manifest> {
  const entry = entries.find(({ path }) => path === MANIFEST_FILE_NAME);
  if (!entry || entry.byteCount > MAX_MANIFEST_BYTE_COUNT) throw new BackupError('foreign');
  await assertFreeSpace(files, entry.byteCount);

  const manifestPath = `${outputDirectory}/${MANIFEST_FILE_NAME}`;
  const entryPaths = [MANIFEST_FILE_NAME];
  const manifest = await refuseOnError('altered', async () => {
    await archives.extractZip(zipPath, outputDirectory, { entryPaths });
    return parseManifest(await files.readText(manifestPath), maxSchemaVersion);
  });
  await files.removePath(manifestPath);
  return manifest;
}

function assertEntriesMatch(entries: ArchiveEntry[], listedPaths: string[]): void {
  const entryPaths = new Set(entries.map(({ path }) => path));
  const isValidPath = (path: string) =>
    entryPaths.has(path) && (path === DATABASE_FILE_NAME || PHOTO_PATH.test(path));
  // The manifest does not list itself.
  if (entries.length !== listedPaths.length + 1 || !listedPaths.every(isValidPath)) {
    throw new BackupError('altered', { rule: 'fileList' });
  }
}

/** Extracts a backup and checks its files against its manifest. The cheap checks run first. */
export async function extractArchive(
  ports: BackupPorts,
  extraction: Extraction,
  options: TaskOptions,
): Promise<Manifest> {
  const { files, archives } = ports;
  const { zipPath, outputDirectory } = extraction;
  const entries = await listFileEntries(ports, zipPath);
  const manifest = await readManifest(ports, extraction, entries);
  const paths = Object.keys(manifest.sha256ByPath);
  assertEntriesMatch(entries, paths);
  await assertFreeSpace(files, sumByteCounts(entries));

  await refuseOnError('altered', () =>
    archives.extractZip(zipPath, outputDirectory, scaleProgress(options, 0, 0.6)),
  );
  const hashes = await hashFiles(files, outputDirectory, paths, scaleProgress(options, 0.6, 1));
  if (paths.some((path) => hashes[path] !== manifest.sha256ByPath[path])) {
    throw new BackupError('altered', { rule: 'checksum' });
  }
  return manifest;
}
