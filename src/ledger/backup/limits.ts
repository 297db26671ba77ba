import type { FilePort } from '../../ports/files';
import { BackupError } from './BackupError';

const BYTES_PER_MEGABYTE = 1e6;
const BYTES_PER_GIGABYTE = 1e9;
// Covers zip headers, the manifest and SQLite's journals.
const SPACE_MARGIN_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

const BACKUP_LIMITS = { gigabyteCount: 64, fileCount: 100_000 };
export const MAX_BACKUP_BYTE_COUNT = BACKUP_LIMITS.gigabyteCount * BYTES_PER_GIGABYTE;
export const MAX_MANIFEST_BYTE_COUNT = 20 * BYTES_PER_MEGABYTE;

type SizedFiles = readonly { byteCount: number }[];

export function sumByteCounts(sizedFiles: SizedFiles): number {
  return sizedFiles.reduce((sum, { byteCount }) => sum + byteCount, 0);
}

export function assertWithinLimits(sizedFiles: SizedFiles): void {
  if (
    sizedFiles.length > BACKUP_LIMITS.fileCount ||
    sumByteCounts(sizedFiles) > MAX_BACKUP_BYTE_COUNT
  ) {
    throw new BackupError('tooLarge', BACKUP_LIMITS);
  }
}

export function createSpaceError(byteCount: number): BackupError {
  const megabyteCount = Math.ceil((byteCount + SPACE_MARGIN_BYTE_COUNT) / BYTES_PER_MEGABYTE);
  return new BackupError('insufficientSpace', { megabyteCount });
}

export async function assertFreeSpace(files: FilePort, byteCount: number): Promise<void> {
  if ((await files.getFreeByteCount()) < byteCount + SPACE_MARGIN_BYTE_COUNT) {
    throw createSpaceError(byteCount);
  }
}
