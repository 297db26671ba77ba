import { Refusal } from '../../values/refusal';
import { isStorageFullError } from '../storage/storageErrors';

export type BackupErrorCode =
  | 'foreign'
  | 'truncated'
  | 'altered'
  | 'newer'
  | 'unsafePath'
  | 'tooLarge'
  | 'insufficientSpace'
  | 'verificationFailed';

/** A refusal to create or restore a backup. Screens translate `code`, interpolating `params`. */
export class BackupError extends Error {
  constructor(
    readonly code: BackupErrorCode,
    readonly params: Record<string, string | number> = {},
  ) {
    super(`Backup refused: code=${code} params=${JSON.stringify(params)}`);
    this.name = 'BackupError';
  }
}

/** Runs `operation` on an untrusted file, and reports an error of unknown cause as `code`. */
export async function refuseOnError<Result>(
  code: BackupErrorCode,
  operation: () => Promise<Result>,
): Promise<Result> {
  try {
    return await operation();
  } catch (error) {
    const hasKnownCause =
      error instanceof BackupError || error instanceof Refusal || isStorageFullError(error);
    throw hasKnownCause ? error : new BackupError(code, { cause: String(error) });
  }
}
