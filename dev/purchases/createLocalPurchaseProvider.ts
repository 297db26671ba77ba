import {
  createPurchaseError,
  createStatusEmitter,
  type Product,
  type ProductId,
  type PurchaseProvider,
  type PurchaseStatus,
} from '../../src/ports/purchases';
import type { StoreState, StoreStateStorage } from './storeState';

export const LOCAL_PRODUCTS: Product[] = [
  { id: 'monthly', displayPrice: '€4.99' },
  { id: 'yearly', displayPrice: '€39.99' },
  { id: 'lifetime', displayPrice: '€89.99' },
];

export const LOCAL_STORE_LINKS = {
  manageSubscriptionUrl: 'https://store.example/subscriptions',
  termsUrl: 'https://store.example/terms',
  privacyUrl: 'https://store.example/privacy',
};

// Longer than the app's 8 s timeout for provider calls.
const SLOW_RESPONSE_MS = 10_000;

function getStatus({ mode, ownedProductId }: StoreState): PurchaseStatus {
  const hasExpired = mode === 'lapsed' && ownedProductId !== 'lifetime';
  return ownedProductId === null || hasExpired
    ? { status: 'inactive', productId: ownedProductId }
    : { status: 'active', productId: ownedProductId };
}

/** A store that runs on the device and charges nothing. */
export function createLocalPurchaseProvider(storage: StoreStateStorage): PurchaseProvider {
  const { addStatusListener, emitStatus } = createStatusEmitter();

  async function connectToStore(): Promise<StoreState> {
    const { mode } = await storage.readState();
    if (mode === 'offline') throw createPurchaseError('unavailable');
    if (mode === 'slow')
      await new Promise<void>((resolve) => setTimeout(resolve, SLOW_RESPONSE_MS));
    return storage.readState();
  }

  async function completePurchase(state: StoreState, productId: ProductId): Promise<void> {
    await storage.updateState({
      mode: state.mode === 'lapsed' ? 'normal' : state.mode,
      ownedProductId: state.ownedProductId === 'lifetime' ? 'lifetime' : productId,
      pendingProductId: null,
      needsRestore: false,
    });
    emitStatus(getStatus(await storage.readState()));
  }

  return {
    links: LOCAL_STORE_LINKS,
    addStatusListener,

    async getProducts() {
      await connectToStore();
      return LOCAL_PRODUCTS;
    },

    async purchase(productId, onSheetOpen) {
      const state = await connectToStore();
      onSheetOpen?.();
      if (state.mode === 'refusing') throw createPurchaseError('refused');
      if (state.mode === 'cancelling') throw createPurchaseError('cancelled');
      if (state.mode === 'pending') {
        await storage.updateState({ pendingProductId: productId });
        throw createPurchaseError('pending');
      }
      await completePurchase(state, productId);
    },

    async restore(onSheetOpen) {
      const state = await connectToStore();
      onSheetOpen?.();
      await storage.updateState({ needsRestore: false });
      emitStatus(getStatus(state));
    },

    async refreshStatus() {
      const state = await connectToStore();
      if (state.pendingProductId && state.mode === 'normal')
        return completePurchase(state, state.pendingProductId);
      // Without a known purchase nothing is emitted, so a ledger that was seeded as Pro stays Pro.
      const hasKnownPurchase = state.ownedProductId !== null && !state.needsRestore;
      if (hasKnownPurchase || state.mode === 'lapsed') emitStatus(getStatus(state));
    },
  };
}
