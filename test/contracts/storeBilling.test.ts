import { setImmediate as flushPromises } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { createNativeError } from './doubles/nativeError';
import { createImplementation, PHONE_PLATFORMS } from './implementations';

const ACTIVE_LIFETIME = { status: 'active', productId: 'lifetime' };
const INACTIVE = { status: 'inactive', productId: null };

async function setUpBilling(platform) {
  const { ports, doubles } = await createImplementation(platform);
  const { STORE_SKUS: skus } = await import('../../phone/purchases/storeConfig');
  await flushPromises();
  const statuses = [];
  ports.purchases.addStatusListener((status) => statuses.push(status));
  return { purchases: ports.purchases, iap: doubles.iap, store: doubles.iap.store, skus, statuses };
}

describe.each(PHONE_PLATFORMS)('store billing on %s', (platform) => {
  test('finishes a lifetime purchase without consuming it', async () => {
    const { purchases, store } = await setUpBilling(platform);
    await purchases.purchase('lifetime');
    expect(store.unfinishedPurchases.size).toBe(0);
    expect(store.purchases).toHaveLength(1);
  });

  test('finishes a purchase that it finds at launch', async () => {
    const { doubles } = await createImplementation(platform, {
      beforeLaunch: ({ iap }) => iap.store.addPurchase('any_sku'),
    });
    await flushPromises();
    expect(doubles.iap.store.unfinishedPurchases.size).toBe(0);
  });

  test('retries a failed finishTransaction at the next refresh', async () => {
    const { purchases, iap, store } = await setUpBilling(platform);
    iap.finishTransaction.mockRejectedValueOnce(createNativeError('network-error', 'Offline'));
    await purchases.purchase('lifetime');
    await purchases.refreshStatus();
    expect(store.unfinishedPurchases.size).toBe(0);
  });

  test('neither grants nor finishes a pending purchase', async () => {
    const { purchases, store, skus, statuses } = await setUpBilling(platform);
    store.addPurchase(skus.lifetime, { purchaseState: 'pending' });
    await purchases.refreshStatus();
    expect(statuses).toEqual([INACTIVE]);
    expect(store.unfinishedPurchases.size).toBe(1);
  });

  test('grants a purchase that completes outside a purchase call', async () => {
    const { store, skus, statuses } = await setUpBilling(platform);
    store.emitUpdate(store.addPurchase(skus.lifetime));
    expect(statuses).toEqual([ACTIVE_LIFETIME]);
  });

  test('reports lifetime when a subscription renews beside it', async () => {
    const { purchases, store, skus, statuses } = await setUpBilling(platform);
    await purchases.purchase('lifetime');
    store.emitUpdate(store.addPurchase(skus.monthly));
    expect(statuses.at(-1)).toEqual(ACTIVE_LIFETIME);
  });

  test('emits inactive once a successful query omits the subscription', async () => {
    const { purchases, store, statuses } = await setUpBilling(platform);
    await purchases.purchase('monthly');
    store.purchases = [];
    await purchases.refreshStatus();
    expect(statuses.at(-1)).toEqual(INACTIVE);
  });

  test('keeps a purchase that arrives during a query', async () => {
    const { purchases, iap, store, skus, statuses } = await setUpBilling(platform);
    iap.getAvailablePurchases.mockImplementationOnce(async () => {
      store.emitUpdate(store.addPurchase(skus.lifetime));
      return [];
    });
    await purchases.refreshStatus();
    expect(statuses.at(-1)).toEqual(ACTIVE_LIFETIME);
  });

  test('grants a product that the store reports as already owned', async () => {
    const { purchases, iap, store, skus, statuses } = await setUpBilling(platform);
    store.addPurchase(skus.lifetime);
    iap.requestPurchase.mockImplementation(async () => store.emitError('already-owned'));
    await purchases.purchase('lifetime');
    expect(statuses.at(-1)).toEqual(ACTIVE_LIFETIME);
  });

  test('reconnects after a failed query', async () => {
    const { purchases, iap } = await setUpBilling(platform);
    iap.fetchProducts.mockRejectedValueOnce(createNativeError('service-disconnected', 'Closed'));
    await expect(purchases.getProducts()).rejects.toThrow('unavailable');
    await purchases.getProducts();
    expect(iap.initConnection).toHaveBeenCalledTimes(2);
  });

  test('is unavailable if the store returns no products', async () => {
    const { purchases, iap } = await setUpBilling(platform);
    iap.fetchProducts.mockResolvedValue([]);
    await expect(purchases.getProducts()).rejects.toMatchObject({ code: 'unavailable' });
  });
});

describe('App Store billing', () => {
  test('reports the expiry of a subscription', async () => {
    const { store, skus, statuses } = await setUpBilling('ios');
    const expiresAt = '2999-01-01T00:00:00.000Z';
    store.emitUpdate(store.addPurchase(skus.yearly, { expirationDateIOS: Date.parse(expiresAt) }));
    expect(statuses).toEqual([{ status: 'active', productId: 'yearly', expiresAt }]);
  });

  test.each(['revocationDateIOS', 'expirationDateIOS'])(
    'grants nothing for a transaction with a past %s',
    async (fieldName) => {
      const { store, skus, statuses } = await setUpBilling('ios');
      const purchase = store.addPurchase(skus.monthly, { [fieldName]: Date.parse('2020-01-01') });
      store.purchases = [];
      store.emitUpdate(purchase);
      await flushPromises();
      expect(statuses).toEqual([INACTIVE]);
    },
  );

  test('completes a repeated purchase, which raises no event', async () => {
    const { purchases, iap, store, skus, statuses } = await setUpBilling('ios');
    store.addPurchase(skus.lifetime);
    iap.requestPurchase.mockResolvedValue([]);
    await purchases.purchase('lifetime');
    expect(statuses).toEqual([ACTIVE_LIFETIME]);
  });

  test('reports a closed sign-in dialog as a cancelled restore', async () => {
    const { purchases, iap } = await setUpBilling('ios');
    iap.restorePurchases.mockRejectedValue(createNativeError('user-cancelled', 'Cancelled'));
    await expect(purchases.restore()).rejects.toMatchObject({ code: 'cancelled' });
  });
});

describe('Google Play billing', () => {
  test('buys the base plan of a subscription', async () => {
    const { purchases, iap, skus } = await setUpBilling('android');
    await purchases.purchase('monthly');
    const [{ request }] = iap.requestPurchase.mock.lastCall;
    expect(request.google).toEqual({
      skus: [skus.monthly],
      subscriptionOffers: [{ sku: skus.monthly, offerToken: 'base-token' }],
    });
  });

  test('replaces the active subscription on a plan change', async () => {
    const { purchases, iap, store, skus } = await setUpBilling('android');
    const { purchaseToken } = store.addPurchase(skus.monthly);
    await purchases.purchase('yearly');
    const [{ request }] = iap.requestPurchase.mock.lastCall;
    expect(request.google).toMatchObject({
      purchaseToken,
      subscriptionProductReplacementParams: { oldProductId: skus.monthly },
    });
  });
});
