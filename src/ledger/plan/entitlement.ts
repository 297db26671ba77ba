import { entitlementCache } from '../../db/schema';
import type { ProductId, PurchaseStatus } from '../../ports/purchases';
import type { WriteContext } from '../context';
import { getEntitlement, type Entitlement } from './rules';

export function hasSubscription({ isPro, productId }: Entitlement): boolean {
  return isPro && productId !== 'lifetime';
}

export function canPurchaseProduct(entitlement: Entitlement, productId: ProductId): boolean {
  return entitlement.productId !== 'lifetime' && entitlement.productId !== productId;
}

/** `expiresAt` is only displayed: the store may have renewed while the device was offline. */
function applyStatus(cached: Entitlement, update: PurchaseStatus): Entitlement {
  if (update.status === 'active') {
    // Caching a subscription over a lifetime purchase would let its lapse end Pro.
    if (cached.productId === 'lifetime') return cached;
    const { productId, expiresAt = null } = update;
    return { ...cached, isPro: true, productId, expiresAt };
  }
  const endsCachedProduct = update.productId === null || update.productId === cached.productId;
  return endsCachedProduct ? { ...cached, isPro: false, productId: null, expiresAt: null } : cached;
}

export async function savePurchaseStatus(
  context: WriteContext,
  status: PurchaseStatus,
): Promise<void> {
  const entitlement = applyStatus(await getEntitlement(context), status);
  await context.db.update(entitlementCache).set({ ...entitlement, lastCheckedAt: context.now });
}
