import { initConnection } from 'react-native-iap';
import { createPurchaseError } from '../../src/ports/purchases';
import { getPurchaseErrorCode } from './storeErrors';

/**
 * Returns a function that runs `request` on an open connection. It rejects with 'cancelled' or
 * 'unavailable', and the next call then reconnects.
 */
export function createStoreCaller() {
  let connection: Promise<boolean> | undefined;
  return async <Result>(request: () => Promise<Result>): Promise<Result> => {
    try {
      connection ??= initConnection();
      if (!(await connection)) throw new Error('initConnection returned false');
      return await request();
    } catch (error) {
      connection = undefined;
      const isCancelled = getPurchaseErrorCode(error) === 'cancelled';
      throw createPurchaseError(isCancelled ? 'cancelled' : 'unavailable', error);
    }
  };
}
