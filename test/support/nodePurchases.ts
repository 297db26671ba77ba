import { LOCAL_PRODUCTS, LOCAL_STORE_LINKS } from '../../dev/purchases/createLocalPurchaseProvider';
import { createPurchaseError, createStatusEmitter } from '../../src/ports/purchases';

/** A PurchaseProvider that a test scripts through the members above `links`. */
export function createNodePurchases() {
  const { addStatusListener, emitStatus } = createStatusEmitter();
  const pauses = { connection: undefined, sheet: undefined };

  async function simulateCall(methodName, onSheetOpen) {
    purchases.calls.push(methodName);
    await pauses.connection;
    if (purchases.errorCode === 'unavailable') throw createPurchaseError('unavailable');
    if (methodName !== 'purchase' && methodName !== 'restore') return;
    onSheetOpen?.();
    await pauses.sheet;
    if (purchases.errorCode) throw createPurchaseError(purchases.errorCode);
  }

  function emitOwnedProduct() {
    const productId = purchases.ownedProductId;
    emitStatus({ status: productId ? 'active' : 'inactive', productId });
  }

  const purchases = {
    /** Method names, in call order. */
    calls: [],
    ownedProductId: null,
    /** 'unavailable' fails every call; another PurchaseErrorCode fails purchase and restore. */
    errorCode: null,
    emitStatus,
    /** Blocks calls at `stage` ('connection' or 'sheet') until the returned function is called. */
    pauseCalls(stage) {
      let resumeCalls;
      pauses[stage] = new Promise((resolve) => (resumeCalls = resolve));
      return resumeCalls;
    },

    links: LOCAL_STORE_LINKS,
    addStatusListener,
    async getProducts() {
      await simulateCall('getProducts');
      return LOCAL_PRODUCTS;
    },
    async purchase(productId, onSheetOpen) {
      await simulateCall('purchase', onSheetOpen);
      purchases.ownedProductId = productId;
      emitOwnedProduct();
    },
    async restore(onSheetOpen) {
      await simulateCall('restore', onSheetOpen);
      emitOwnedProduct();
    },
    async refreshStatus() {
      await simulateCall('refreshStatus');
      if (purchases.ownedProductId) emitOwnedProduct();
    },
  };
  return purchases;
}
