// SQLite, POSIX (Android) and Cocoa wording.
const STORAGE_FULL_MESSAGE = /disk is full|ENOSPC|No space left|enough space/i;

export function isStorageFullError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  return (
    STORAGE_FULL_MESSAGE.test(error.message) ||
    ('cause' in error && isStorageFullError(error.cause))
  );
}
