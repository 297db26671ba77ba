import { ErrorCode } from 'react-native-iap';
import type { PurchaseErrorCode } from '../../src/ports/purchases';
import { getErrorCode } from '../errorCode';

/** Classifies an error from the store's payment sheet. */
export function getPurchaseErrorCode(error: unknown): PurchaseErrorCode {
  switch (getErrorCode(error)) {
    case ErrorCode.UserCancelled:
      return 'cancelled';
    case ErrorCode.Pending:
    case ErrorCode.DeferredPayment:
      return 'pending';
    case ErrorCode.ConnectionClosed:
    case ErrorCode.InitConnection:
    case ErrorCode.ItemUnavailable:
    case ErrorCode.NetworkError:
    case ErrorCode.NotPrepared:
    case ErrorCode.QueryProduct:
    case ErrorCode.RemoteError:
    case ErrorCode.ServiceDisconnected:
    case ErrorCode.ServiceError:
    case ErrorCode.ServiceTimeout:
    case ErrorCode.SkuNotFound:
      return 'unavailable';
    default:
      return 'refused';
  }
}

export function isAlreadyOwnedError(error: unknown): boolean {
  const code = getErrorCode(error);
  return code === ErrorCode.AlreadyOwned || code === ErrorCode.DuplicatePurchase;
}
