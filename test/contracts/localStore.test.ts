import { expect, onTestFinished, test, vi } from 'vitest';
import { createLocalStore } from './localStore';

test('after a reinstall, only restore emits the purchase', async () => {
  const { purchases, statuses } = createLocalStore({
    ownedProductId: 'yearly',
    needsRestore: true,
  });
  await purchases.refreshStatus();
  expect(statuses).toEqual([]);
  await purchases.restore();
  expect(statuses).toEqual([{ status: 'active', productId: 'yearly' }]);
});

test.each([
  ['monthly', 'inactive'],
  ['lifetime', 'active'],
])('in lapsed mode, %s is %s', async (productId, status) => {
  const { purchases, statuses } = createLocalStore({ mode: 'lapsed', ownedProductId: productId });
  await purchases.refreshStatus();
  expect(statuses).toEqual([{ status, productId }]);
});

test('a pending purchase is approved in normal mode', async () => {
  const { purchases, state, statuses } = createLocalStore({ mode: 'pending' });
  await expect(purchases.purchase('monthly')).rejects.toThrow('pending');
  state.mode = 'normal';
  await purchases.refreshStatus();
  expect(statuses).toEqual([{ status: 'active', productId: 'monthly' }]);
});

test('in slow mode, a purchase completes after the 8 s timeout', async () => {
  vi.useFakeTimers();
  onTestFinished(() => vi.useRealTimers());
  const { purchases, statuses } = createLocalStore({ mode: 'slow' });
  purchases.purchase('lifetime');
  await vi.advanceTimersByTimeAsync(8_000);
  expect(statuses).toEqual([]);
  await vi.runAllTimersAsync();
  expect(statuses).toEqual([{ status: 'active', productId: 'lifetime' }]);
});
