import type * as Library from 'react-native-iap';
import { vi } from 'vitest';

type StoreProduct = Pick<
  Library.ProductOrSubscription,
  'id' | 'displayPrice' | 'subscriptionOffers'
>;

const ErrorCode = {
  AlreadyOwned: 'already-owned',
  ConnectionClosed: 'connection-closed',
  DeferredPayment: 'deferred-payment',
  DuplicatePurchase: 'duplicate-purchase',
  InitConnection: 'init-connection',
  ItemUnavailable: 'item-unavailable',
  NetworkError: 'network-error',
  NotPrepared: 'not-prepared',
  Pending: 'pending',
  PurchaseError: 'purchase-error',
  QueryProduct: 'query-product',
  RemoteError: 'remote-error',
  ServiceDisconnected: 'service-disconnected',
  ServiceError: 'service-error',
  ServiceTimeout: 'service-timeout',
  SkuNotFound: 'sku-not-found',
  UserCancelled: 'user-cancelled',
} satisfies { [Name in keyof typeof Library.ErrorCode]?: `${(typeof Library.ErrorCode)[Name]}` };

/** `phasePrices` has one price per pricing phase. */
function createPlayOffer(id: string, phasePrices: number[]): Library.SubscriptionOffer {
  const pricingPhaseList = phasePrices.map((price) => ({
    billingCycleCount: 0,
    billingPeriod: 'P1M',
    formattedPrice: `€${price}`,
    priceAmountMicros: String(price * 1e6),
    priceCurrencyCode: 'EUR',
    recurrenceMode: 1,
  }));
  return {
    id,
    type: 'introductory',
    price: phasePrices[0],
    displayPrice: pricingPhaseList[0].formattedPrice,
    offerTokenAndroid: `${id}-token`,
    pricingPhasesAndroid: { pricingPhaseList },
  };
}

function createProduct(platform: string, sku: string): StoreProduct {
  if (platform === 'ios' || sku.endsWith('lifetime')) return { id: sku, displayPrice: '€5' };
  // The product's own price is that of its first offer, here a free trial.
  const subscriptionOffers = [createPlayOffer('trial', [0, 5]), createPlayOffer('base', [5])];
  return { id: sku, displayPrice: '€0', subscriptionOffers };
}

/** `store` is the simulated store; its `errorCode` works as in the Node stand-in. */
export function createIapDouble(platform: string) {
  let updateListener;
  let errorListener;
  let transactionCount = 0;

  const store = {
    errorCode: null,
    purchases: [] as Library.Purchase[],
    unfinishedPurchases: new Set<Library.Purchase>(),
    addPurchase(sku: string, overrides = {}) {
      const id = String(++transactionCount);
      const purchase: Library.Purchase = {
        id,
        transactionId: id,
        transactionDate: transactionCount,
        productId: sku,
        purchaseState: 'purchased',
        purchaseToken: `purchase-token-${id}`,
        quantity: 1,
        isAutoRenewing: false,
        store: platform === 'ios' ? 'apple' : 'google',
        ...overrides,
      };
      store.purchases.push(purchase);
      store.unfinishedPurchases.add(purchase);
      return purchase;
    },
    emitUpdate: (purchase: Library.Purchase) => updateListener(purchase),
    emitError: (code: string) => errorListener({ code, message: code }),
  };

  function assertOnline() {
    if (store.errorCode === 'unavailable')
      throw Object.assign(new Error('Offline'), { code: ErrorCode.NetworkError });
  }

  function closePaymentSheet(sku: string) {
    if (store.errorCode === 'cancelled') return store.emitError(ErrorCode.UserCancelled);
    if (store.errorCode === 'refused') return store.emitError(ErrorCode.PurchaseError);
    if (store.errorCode !== 'pending') return store.emitUpdate(store.addPurchase(sku));
    if (platform === 'ios') return store.emitError(ErrorCode.DeferredPayment);
    return store.emitUpdate(store.addPurchase(sku, { purchaseState: 'pending' }));
  }

  const functions = {
    initConnection: vi.fn<typeof Library.initConnection>(async () => true),
    purchaseUpdatedListener(listener) {
      updateListener = listener;
      return { remove() {} };
    },
    purchaseErrorListener(listener) {
      errorListener = listener;
      return { remove() {} };
    },
    // The outcome arrives through the listeners, and on Android only after this has resolved.
    requestPurchase: vi.fn<typeof Library.requestPurchase>(async ({ request }) => {
      if (platform === 'ios') closePaymentSheet(request.apple.sku);
      else setImmediate(() => closePaymentSheet(request.google.skus[0]));
      return [];
    }),
    getAvailablePurchases: vi.fn<typeof Library.getAvailablePurchases>(async () => {
      assertOnline();
      return [...store.purchases];
    }),
    getPendingTransactionsIOS: async () =>
      platform === 'ios' ? ([...store.unfinishedPurchases] as Library.PurchaseIOS[]) : [],
    restorePurchases: vi.fn<typeof Library.restorePurchases>(async () => assertOnline()),
    finishTransaction: vi.fn<typeof Library.finishTransaction>(
      async ({ purchase, isConsumable }) => {
        store.unfinishedPurchases.delete(purchase);
        if (platform === 'android') Object.assign(purchase, { isAcknowledgedAndroid: true });
        if (isConsumable) store.purchases = store.purchases.filter((owned) => owned !== purchase);
      },
    ),
  } satisfies Partial<typeof Library>;

  const fetchProducts = vi.fn(async ({ skus }: Library.ProductRequest) => {
    assertOnline();
    return skus.map((sku) => createProduct(platform, sku)).reverse();
  });

  return { store, ErrorCode, fetchProducts, ...functions };
}
