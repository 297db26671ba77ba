import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { deleteClient } from '../../src/ledger/clients/commands';
import { getEntitlement } from '../../src/ledger/plan/rules';
import {
  loadProducts,
  purchaseProduct,
  refreshEntitlement,
  restorePurchases,
  subscribeToStore,
} from '../../src/ledger/plan/store';
import { addClient, setPro } from '../support/records';
import { createTestLedger } from '../support/testLedger';

let ledger;
let purchases;
let request;

beforeEach(async () => {
  const testLedger = await createTestLedger();
  ledger = testLedger.ledger;
  purchases = testLedger.ports.purchases;
  request = { ledger, purchases, onTimeout: vi.fn() };
  subscribeToStore(ledger, purchases);
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
});

afterEach(() => vi.useRealTimers());

const purchaseYearly = (storeRequest) => purchaseProduct(storeRequest, 'yearly');
const isProCached = async () => (await ledger.read(getEntitlement)).isPro;

test('a purchase is cached before it resolves', async () => {
  expect(await purchaseYearly(request)).toBe('active');
  expect(await ledger.read(getEntitlement)).toMatchObject({ isPro: true, productId: 'yearly' });
});

test.each(['refused', 'cancelled', 'pending', 'unavailable'])(
  'a purchase that is %s changes nothing',
  async (errorCode) => {
    const expected = await ledger.read(getEntitlement);
    purchases.errorCode = errorCode;

    expect(await purchaseYearly(request)).toBe(errorCode);
    expect(await ledger.read(getEntitlement)).toEqual(expected);
  },
);

test('an error without a known code counts as unavailable', async () => {
  vi.spyOn(purchases, 'purchase').mockRejectedValue(new Error('Billing client disconnected'));

  expect(await purchaseYearly(request)).toBe('unavailable');
});

test('a pending purchase starts Pro once the store approves it', async () => {
  purchases.errorCode = 'pending';
  await purchaseYearly(request);

  purchases.emitStatus({ status: 'active', productId: 'yearly' });

  expect(await isProCached()).toBe(true);
});

test('a failed cache write is reported, and the next refresh repairs it', async () => {
  vi.spyOn(ledger, 'writeMetadata').mockRejectedValueOnce(new Error('database or disk is full'));
  expect(await purchaseYearly(request)).toBe('notSaved');

  await refreshEntitlement(purchases);

  expect(await isProCached()).toBe(true);
});

test('restore caches an owned product', async () => {
  purchases.ownedProductId = 'lifetime';

  expect(await restorePurchases(request)).toBe('active');
  expect(await isProCached()).toBe(true);
});

test('restore reports an account without purchases', async () => {
  expect(await restorePurchases(request)).toBe('noPurchase');
});

test('a failed refresh keeps the cached entitlement', async () => {
  await setPro(ledger, true);
  purchases.errorCode = 'unavailable';

  await refreshEntitlement(purchases);

  expect(await isProCached()).toBe(true);
});

test('a status update keeps the undo offer', async () => {
  await ledger.write(deleteClient, await addClient(ledger));

  await purchaseYearly(request);

  expect(ledger.getUndoKind()).toBe('client');
});

describe('the timeout', () => {
  test.each(Object.entries({ loadProducts, purchaseYearly, restorePurchases }))(
    'fires after 8 s of %s',
    async (_name, sendRequest) => {
      purchases.pauseCalls('connection');
      void sendRequest(request);

      await vi.advanceTimersByTimeAsync(7999);
      expect(request.onTimeout).not.toHaveBeenCalled();
      await vi.advanceTimersByTimeAsync(1);
      expect(request.onTimeout).toHaveBeenCalledOnce();
    },
  );

  test.each(Object.entries({ purchaseYearly, restorePurchases }))(
    'does not run while the sheet of %s is open',
    async (_name, sendRequest) => {
      purchases.pauseCalls('sheet');
      void sendRequest(request);

      await vi.advanceTimersByTimeAsync(600_000);

      expect(request.onTimeout).not.toHaveBeenCalled();
    },
  );

  test('does not fire after an answer', async () => {
    await loadProducts(request);

    await vi.runAllTimersAsync();

    expect(request.onTimeout).not.toHaveBeenCalled();
  });

  test('does not discard a late answer', async () => {
    const resumeCalls = purchases.pauseCalls('connection');
    const outcome = purchaseYearly(request);
    await vi.advanceTimersByTimeAsync(20_000);

    resumeCalls();

    expect(await outcome).toBe('active');
    expect(await isProCached()).toBe(true);
  });
});
