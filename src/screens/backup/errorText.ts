import type { TFunction } from 'i18next';
import { describeError } from '../../i18n/errorText';
import { BackupError } from '../../ledger/backup/BackupError';
import {
  isCorruptionError,
  isStorageFullError,
  UnusableLedgerError,
} from '../../ledger/storage/storageErrors';

function describeUnusableLedger(t: TFunction, error: unknown): string | null {
  if (error instanceof UnusableLedgerError) return t(`recovery.${error.code}`);
  return isCorruptionError(error) ? t('recovery.damaged') : null;
}

export function describeBackupError(t: TFunction, error: unknown): string {
  if (error instanceof BackupError) return t(`backupErrors.${error.code}`, error.params);
  return describeUnusableLedger(t, error) ?? describeError(t, error, 'actionFailed');
}

export function describeFatalError(t: TFunction, error: unknown): string {
  if (isStorageFullError(error)) return t('errors.storageFull');
  return describeUnusableLedger(t, error) ?? t('recovery.unexpectedError');
}
