import type { FilePort } from '../../ports/files';

// SQLite, POSIX (Android) and Cocoa wording.
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|No space left|enough space/i;
// SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_MESSAGE = /image is malformed|malformed database schema|file is not a database/i;
// SQLITE_IOERR and SQLITE_CANTOPEN.
const IO_ERROR_MESSAGE = /disk I\/O error|unable to open database/i;
const MIN_FREE_BYTE_COUNT = 5_000_000;

/** The stored ledger must not be opened. Its files are left as they are. */
export class UnusableLedgerError extends Error {
  constructor(
    readonly code: 'damaged' | 'newer',
    detail: string,
  ) {
    super(`Ledger is unusable: code=${code} detail=${detail}`);
    this.name = 'UnusableLedgerError';
  }
}

function matchesCauseChain(error: unknown, pattern: RegExp): boolean {
  if (!(error instanceof Error)) return false;
  return (
    pattern.test(error.message) || ('cause' in error && matchesCauseChain(error.cause, pattern))
  );
}

export function isStorageFullError(error: unknown): boolean {
  return matchesCauseChain(error, STORAGE_FULL_MESSAGE);
}

/** SQLite reports a full disk as a plain I/O error when it fails to sync or to create a file. */
export async function diagnoseIoError(files: FilePort, error: unknown): Promise<unknown> {
  if (!matchesCauseChain(error, IO_ERROR_MESSAGE)) return error;
  const freeByteCount = await files.getFreeByteCount();
  if (freeByteCount >= MIN_FREE_BYTE_COUNT) return error;
  return new Error(`ENOSPC: freeByteCount=${freeByteCount} cause=${String(error)}`);
}

export function isCorruptionError(error: unknown): boolean {
  return matchesCauseChain(error, CORRUPTION_MESSAGE);
}

/** A failed clean-up leaves only unreferenced files, which the next launch removes. */
export function ignoreCleanupError(): void {}
