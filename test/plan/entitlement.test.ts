import { expect, test } from 'vitest';
import { canPurchaseProduct, savePurchaseStatus } from '../../src/ledger/plan/entitlement';
import { getEntitlement } from '../../src/ledger/plan/rules';
import { PRODUCT_IDS } from '../../src/ports/purchases';
import { createTestLedger } from '../support/testLedger';

test.each([
  // Cached product, status, its product, expected product.
  [null, 'active', 'monthly', 'monthly'],
  [null, 'inactive', 'monthly', null],
  ['monthly', 'active', 'yearly', 'yearly'],
  ['monthly', 'active', 'lifetime', 'lifetime'],
  ['monthly', 'inactive', 'monthly', null],
  ['monthly', 'inactive', null, null],
  ['yearly', 'inactive', 'monthly', 'yearly'],
  ['lifetime', 'active', 'monthly', 'lifetime'],
  ['lifetime', 'inactive', 'monthly', 'lifetime'],
  ['lifetime', 'inactive', 'lifetime', null],
  ['lifetime', 'inactive', null, null],
])('with %s cached, "%s" for %s gives %s', async (cachedId, status, productId, expectedId) => {
  const { ledger } = await createTestLedger();
  if (cachedId) {
    await ledger.writeMetadata(savePurchaseStatus, { status: 'active', productId: cachedId });
  }

  await ledger.writeMetadata(savePurchaseStatus, { status, productId });

  expect(await ledger.read(getEntitlement)).toMatchObject({
    isPro: expectedId !== null,
    productId: expectedId,
  });
});

test('passing expiresAt does not end Pro', async () => {
  const { ledger, ports } = await createTestLedger();
  const expiresAt = '2027-02-15T12:00:00.000Z';
  await ledger.writeMetadata(savePurchaseStatus, {
    status: 'active',
    productId: 'monthly',
    expiresAt,
  });

  ports.device.setCurrentTime('2028-01-01T12:00:00Z');

  expect(await ledger.read(getEntitlement)).toMatchObject({ isPro: true, expiresAt });
});

test.each([
  [null, ['monthly', 'yearly', 'lifetime']],
  ['monthly', ['yearly', 'lifetime']],
  ['lifetime', []],
])('the owner of %s can purchase %j', (productId, expectedIds) => {
  expect(PRODUCT_IDS.filter((id) => canPurchaseProduct({ productId }, id))).toEqual(expectedIds);
});
