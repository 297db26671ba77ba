import { finishTransaction, type Purchase } from 'react-native-iap';
import { PRODUCT_IDS, type ProductId, type PurchaseStatus } from '../../src/ports/purchases';
import { STORE_SKUS } from './storeConfig';

function findProductId(purchase: Purchase): ProductId | undefined {
  return PRODUCT_IDS.find((id) => STORE_SKUS[id] === purchase.productId);
}

/** Google Play reports no expiry: it omits an expired subscription from its query result. */
function getExpiryTime(purchase: Purchase): number | null {
  return 'expirationDateIOS' in purchase ? (purchase.expirationDateIOS ?? null) : null;
}

export function hasExpired(purchase: Purchase): boolean {
  const expiryTime = getExpiryTime(purchase);
  return expiryTime !== null && expiryTime <= Date.now();
}

/** False for a pending or refunded purchase, and for a product that is not in STORE_SKUS. */
export function isPaid(purchase: Purchase): boolean {
  const isRevoked = 'revocationDateIOS' in purchase && Boolean(purchase.revocationDateIOS);
  return (
    purchase.purchaseState === 'purchased' && !isRevoked && findProductId(purchase) !== undefined
  );
}

/** Reports the lifetime purchase if there is one, and otherwise the latest subscription. */
export function getPurchaseStatus(activePurchases: Purchase[]): PurchaseStatus {
  const [latestPurchase] = [...activePurchases].sort(
    (first, second) => second.transactionDate - first.transactionDate,
  );
  const purchase =
    activePurchases.find(({ productId }) => productId === STORE_SKUS.lifetime) ?? latestPurchase;
  const productId = purchase && findProductId(purchase);
  if (!purchase || !productId) return { status: 'inactive', productId: null };
  const expiryTime = getExpiryTime(purchase);
  if (expiryTime === null) return { status: 'active', productId };
  return { status: 'active', productId, expiresAt: new Date(expiryTime).toISOString() };
}

function needsFinishing(purchase: Purchase): boolean {
  const isAcknowledged = 'isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid;
  return purchase.purchaseState === 'purchased' && !isAcknowledged;
}

/**
 * Google refunds an unfinished purchase after three days, and iOS redelivers it at each launch.
 * This never rejects: the next status refresh finds an unfinished purchase again and retries.
 */
export async function finishPurchases(purchases: Purchase[]): Promise<void> {
  await Promise.allSettled(
    purchases
      .filter(needsFinishing)
      .map((purchase) => finishTransaction({ purchase, isConsumable: false })),
  );
}
