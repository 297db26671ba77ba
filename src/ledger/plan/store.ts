import type {
  Product,
  ProductId,
  PurchaseErrorCode,
  PurchaseProvider,
} from '../../ports/purchases';
import type { Ledger } from '../Ledger';
import { savePurchaseStatus } from './entitlement';
import { getEntitlement } from './rules';

const STORE_TIMEOUT_MS = 8000;

/** 'notSaved' means that the store confirmed Pro but the entitlement cache could not be written. */
export type StoreOutcome = 'active' | 'noPurchase' | 'notSaved' | PurchaseErrorCode;

export interface StoreRequest {
  ledger: Ledger;
  purchases: PurchaseProvider;
  /** Called after STORE_TIMEOUT_MS without an answer. The request continues and may still settle. */
  onTimeout: () => void;
}

/** The cached entitlement stays in force, and the next refresh tries again. */
function ignoreSyncError(): void {}

/** Writes every status from the store to the cache. Returns the function that unsubscribes. */
export function subscribeToStore(ledger: Ledger, purchases: PurchaseProvider): () => void {
  return purchases.addStatusListener((status) => {
    ledger.writeMetadata(savePurchaseStatus, status).catch(ignoreSyncError);
  });
}

/** Never rejects. No screen waits for it, so it needs no timeout. */
export function refreshEntitlement(purchases: PurchaseProvider): Promise<void> {
  return purchases.refreshStatus().catch(ignoreSyncError);
}

/** `callStore` receives the function that stops the timer once the store's own sheet opens. */
async function callWithTimeout<Result>(
  callStore: (onSheetOpen: () => void) => Promise<Result>,
  onTimeout: () => void,
): Promise<Result> {
  const timer = setTimeout(onTimeout, STORE_TIMEOUT_MS);
  try {
    return await callStore(() => clearTimeout(timer));
  } finally {
    clearTimeout(timer);
  }
}

function toErrorCode(error: unknown): PurchaseErrorCode {
  const code = error instanceof Error && 'code' in error ? error.code : undefined;
  return code === 'cancelled' || code === 'refused' || code === 'pending' ? code : 'unavailable';
}

/** Requires an active `subscribeToStore`, which writes the result. */
async function requestEntitlement(
  { ledger, purchases, onTimeout }: StoreRequest,
  callStore: (onSheetOpen: () => void) => Promise<void>,
): Promise<StoreOutcome> {
  let isConfirmed = false;
  const removeListener = purchases.addStatusListener(({ status }) => {
    if (status === 'active') isConfirmed = true;
  });
  try {
    await callWithTimeout(callStore, onTimeout);
  } catch (error) {
    return toErrorCode(error);
  } finally {
    removeListener();
  }
  if (!isConfirmed) return 'noPurchase';
  // This read is queued behind the cache write that the status triggered.
  const entitlement = await ledger.read(getEntitlement).catch(() => null);
  return entitlement?.isPro ? 'active' : 'notSaved';
}

export function loadProducts({
  purchases,
  onTimeout,
}: Omit<StoreRequest, 'ledger'>): Promise<Product[]> {
  return callWithTimeout(() => purchases.getProducts(), onTimeout);
}

export function purchaseProduct(
  request: StoreRequest,
  productId: ProductId,
): Promise<StoreOutcome> {
  return requestEntitlement(request, (onSheetOpen) =>
    request.purchases.purchase(productId, onSheetOpen),
  );
}

export function restorePurchases(request: StoreRequest): Promise<StoreOutcome> {
  return requestEntitlement(request, (onSheetOpen) => request.purchases.restore(onSheetOpen));
}
