export const PRODUCT_IDS = ['monthly', 'yearly', 'lifetime'] as const;

export type ProductId = (typeof PRODUCT_IDS)[number];

export interface Product {
  id: ProductId;
  /** Formatted by the store, in the store's currency. */
  displayPrice: string;
}

/** An inactive status with a null `productId` means that the store reports no purchase at all. */
export type PurchaseStatus =
  | { status: 'active'; productId: ProductId; expiresAt?: string }
  | { status: 'inactive'; productId: ProductId | null };

/** The `code` property of the errors that a PurchaseProvider rejects with. */
export type PurchaseErrorCode = 'cancelled' | 'refused' | 'pending' | 'unavailable';

export interface StoreLinks {
  manageSubscriptionUrl: string;
  termsUrl: string;
  privacyUrl: string;
}

/** Entitlement changes arrive only through the listener, before the causing call resolves. */
export interface PurchaseProvider {
  readonly links: StoreLinks;
  getProducts(): Promise<Product[]>;
  /** Calls `onSheetOpen` just before the store's own UI appears, so the caller can stop its timeout. */
  purchase(productId: ProductId, onSheetOpen?: () => void): Promise<void>;
  /** May show the store's sign-in UI, so call it only on a user action. */
  restore(onSheetOpen?: () => void): Promise<void>;
  /** Queries the store without any UI. A failed query rejects and emits nothing. */
  refreshStatus(): Promise<void>;
  /** Returns the function that removes the listener. */
  addStatusListener(listener: (status: PurchaseStatus) => void): () => void;
}

export function createPurchaseError(code: PurchaseErrorCode, cause?: unknown) {
  return Object.assign(new Error(`Store request failed: code=${code}`), { code, cause });
}

/** The listener registry that every PurchaseProvider needs. */
export function createStatusEmitter() {
  const listeners = new Set<(status: PurchaseStatus) => void>();
  const addStatusListener: PurchaseProvider['addStatusListener'] = (listener) => {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  };
  const emitStatus = (status: PurchaseStatus) => listeners.forEach((listener) => listener(status));
  return { addStatusListener, emitStatus };
}
