import type { TFunction } from 'i18next';
import { ZodError } from 'zod';
import { isStorageFullError } from '../ledger/storage/storageErrors';
import { decodeFieldError, type FieldError } from '../values/fieldError';
import { Refusal } from '../values/refusal';

/** `fallback` selects the text for an error whose cause is unknown. */
export function describeError(
  t: TFunction,
  error: unknown,
  fallback: 'writeFailed' | 'readFailed' | 'actionFailed',
): string {
  if (error instanceof Refusal) return t(`errors.${error.code}`, error.params);
  const fieldError = error instanceof ZodError && decodeFieldError(error.issues[0]?.message ?? '');
  if (fieldError) return describeFieldError(t, fieldError);
  return t(isStorageFullError(error) ? 'errors.storageFull' : `errors.${fallback}`);
}

export function describeFieldError(t: TFunction, { code, limit }: FieldError): string {
  return t(`validation.${code}`, { limit });
}
