import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';
import { createLocalStore } from './localStore';

const LOCAL_STORE_MODES = {
  unavailable: 'offline',
  cancelled: 'cancelling',
  refused: 'refusing',
  pending: 'pending',
};

async function createProvider(name) {
  if (name === 'the local store') {
    const { purchases, state } = createLocalStore();
    return { purchases, setErrorCode: (code) => (state.mode = LOCAL_STORE_MODES[code]) };
  }
  const { ports, doubles } = await createImplementation(name);
  const store = doubles?.iap.store ?? ports.purchases;
  return { purchases: ports.purchases, setErrorCode: (code) => (store.errorCode = code) };
}

describe.each([...PLATFORMS, 'the local store'])('PurchaseProvider on %s', (name) => {
  let purchases, setErrorCode, listener, removeListener;
  beforeEach(async () => {
    ({ purchases, setErrorCode } = await createProvider(name));
    await purchases.refreshStatus();
    listener = vi.fn();
    removeListener = purchases.addStatusListener(listener);
  });

  test('lists the three products in order, with prices', async () => {
    const displayPrice = expect.stringMatching(/^€[1-9]/);
    expect(await purchases.getProducts()).toEqual(
      ['monthly', 'yearly', 'lifetime'].map((id) => ({ id, displayPrice })),
    );
  });

  test.each(['monthly', 'lifetime'])('emits %s before purchase resolves', async (productId) => {
    await purchases.purchase(productId);
    expect(listener).toHaveBeenLastCalledWith({ status: 'active', productId });
  });

  test('calls onSheetOpen before it emits the outcome', async () => {
    const onSheetOpen = vi.fn();
    await purchases.purchase('yearly', onSheetOpen);
    expect(onSheetOpen).toHaveBeenCalledBefore(listener);
  });

  test.each(['cancelled', 'refused', 'pending'])('a %s purchase emits nothing', async (code) => {
    setErrorCode(code);
    await expect(purchases.purchase('lifetime')).rejects.toMatchObject({ code });
    expect(listener).not.toHaveBeenCalled();
  });

  test.each([
    ['getProducts', []],
    ['purchase', ['lifetime']],
    ['restore', []],
    ['refreshStatus', []],
  ])('%s rejects and emits nothing when offline', async (methodName, args) => {
    setErrorCode('unavailable');
    await expect(purchases[methodName](...args)).rejects.toMatchObject({ code: 'unavailable' });
    expect(listener).not.toHaveBeenCalled();
  });

  test.each(['restore', 'refreshStatus'])('%s emits an earlier purchase', async (methodName) => {
    await purchases.purchase('lifetime');
    listener.mockClear();
    await purchases[methodName]();
    expect(listener).toHaveBeenLastCalledWith({ status: 'active', productId: 'lifetime' });
  });

  test('restore emits inactive if there is no purchase', async () => {
    await purchases.restore();
    expect(listener).toHaveBeenLastCalledWith({ status: 'inactive', productId: null });
  });

  test('does not call a removed listener', async () => {
    removeListener();
    await purchases.purchase('lifetime');
    expect(listener).not.toHaveBeenCalled();
  });
});
