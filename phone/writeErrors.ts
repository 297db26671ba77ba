import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { getErrorCode } from './errorCode';

// NSFileWriteOutOfSpaceError.
const IOS_OUT_OF_SPACE_CODE = 'NSCocoaErrorDomain:640';
const MIN_FREE_BYTE_COUNT = 16 * 1024 * 1024;

/**
 * Rethrows the error of a failed write, as ENOSPC if storage is full. On iOS the libraries report
 * full storage with a localized message, as ENOENT, or with no cause at all.
 */
export async function rethrowWriteError(error: unknown): Promise<never> {
  const { freeSpace } = await getFSInfo();
  if (getErrorCode(error) === IOS_OUT_OF_SPACE_CODE || freeSpace < MIN_FREE_BYTE_COUNT)
    throw Object.assign(new Error(`ENOSPC: write failed, freeSpace=${freeSpace}`), {
      cause: error,
    });
  throw error;
}
