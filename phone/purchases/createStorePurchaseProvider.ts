import { Platform } from 'react-native';
import {
  getAvailablePurchases,
  getPendingTransactionsIOS,
  purchaseErrorListener,
  purchaseUpdatedListener,
  requestPurchase,
  restorePurchases,
  type Purchase,
  type RequestPurchaseProps,
} from 'react-native-iap';
import {
  createPurchaseError,
  createStatusEmitter,
  type PurchaseProvider,
} from '../../src/ports/purchases';
import { STORE_LINKS } from './storeConfig';
import { createStoreCaller } from './storeConnection';
import { getPurchaseErrorCode, isAlreadyOwnedError } from './storeErrors';
import { buildPurchaseRequest, listProducts } from './storeProducts';
import { finishPurchases, getPurchaseStatus, hasExpired, isPaid } from './transactions';

/** The App Store and Google Play. It listens for transactions from creation until the app exits. */
export function createStorePurchaseProvider(): PurchaseProvider {
  const { addStatusListener, emitStatus } = createStatusEmitter();
  const callStore = createStoreCaller();
  let activePurchases: Purchase[] = [];
  let grantCount = 0;
  /** Settles the latest `purchase` call, whose outcome arrives through the store's listeners. */
  let openRequest: { resolve: () => void; reject: (error: Error) => void } | undefined;

  function takeOpenRequest() {
    const request = openRequest;
    openRequest = undefined;
    return request;
  }

  async function refreshStatus(): Promise<void> {
    const initialGrantCount = grantCount;
    const purchases = await callStore(() => getAvailablePurchases());
    // A query that overlaps a new purchase can omit it, and would end the entitlement.
    if (grantCount === initialGrantCount) activePurchases = purchases.filter(isPaid);
    const status = getPurchaseStatus(activePurchases);
    // An active subscription alone does not tell the app that a lifetime purchase was refunded.
    if (status.status === 'active' && status.productId !== 'lifetime')
      emitStatus({ status: 'inactive', productId: 'lifetime' });
    emitStatus(status);
    await finishPurchases(
      Platform.OS === 'ios' ? await getPendingTransactionsIOS().catch(() => []) : purchases,
    );
  }

  /** Resolves to false if the query fails. */
  function confirmEntitlement(): Promise<boolean> {
    return refreshStatus().then(
      () => activePurchases.length > 0,
      () => false,
    );
  }

  async function handlePurchaseUpdate(purchase: Purchase): Promise<void> {
    if (purchase.purchaseState !== 'purchased') {
      takeOpenRequest()?.reject(createPurchaseError('pending'));
    } else if (isPaid(purchase) && !hasExpired(purchase)) {
      grantCount += 1;
      activePurchases = [purchase, ...activePurchases];
      emitStatus(getPurchaseStatus(activePurchases));
      takeOpenRequest()?.resolve();
      await finishPurchases([purchase]);
    } else {
      // iOS also delivers refunds and past renewals here. Only a query shows what is still active.
      await finishPurchases([purchase]);
      await confirmEntitlement();
    }
  }

  async function handlePurchaseError(error: unknown): Promise<void> {
    if (isAlreadyOwnedError(error) && (await confirmEntitlement())) takeOpenRequest()?.resolve();
    else takeOpenRequest()?.reject(createPurchaseError(getPurchaseErrorCode(error), error));
  }

  async function showPaymentSheet(request: RequestPurchaseProps): Promise<void> {
    await requestPurchase(request);
    // On iOS the sheet has now closed, and a transaction that was delivered before raises no event.
    if (Platform.OS === 'ios' && openRequest && (await confirmEntitlement()))
      takeOpenRequest()?.resolve();
  }

  purchaseUpdatedListener((purchase) => void handlePurchaseUpdate(purchase));
  purchaseErrorListener((error) => void handlePurchaseError(error));
  // Connects, and finishes the purchases that completed while the app was closed.
  void confirmEntitlement();

  return {
    links: STORE_LINKS,
    addStatusListener,
    refreshStatus,
    getProducts: () => callStore(listProducts),

    async purchase(productId, onSheetOpen) {
      const request = await callStore(async () =>
        buildPurchaseRequest(productId, (await getAvailablePurchases()).filter(isPaid)),
      );
      onSheetOpen?.();
      await new Promise<void>((resolve, reject) => {
        openRequest = { resolve, reject };
        showPaymentSheet(request).catch(handlePurchaseError);
      });
    },

    async restore(onSheetOpen) {
      // The App Store sync can ask the user to sign in. Google Play needs only the query.
      if (Platform.OS === 'ios') {
        await callStore(() => {
          onSheetOpen?.();
          return restorePurchases();
        });
      }
      await refreshStatus();
    },
  };
}
