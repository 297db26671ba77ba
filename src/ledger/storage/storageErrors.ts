// SQLite, POSIX (Android) and Cocoa wording.
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|No space left|enough space/i;
// SQLITE_CORRUPT and SQLITE_NOTADB.
const CORRUPTION_MESSAGE = /image is malformed|malformed database schema|file is not a database/i;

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

export function isCorruptionError(error: unknown): boolean {
  return matchesCauseChain(error, CORRUPTION_MESSAGE);
}

/** A failed clean-up leaves only unreferenced files, which the next launch removes. */
export function ignoreCleanupError(): void {}
