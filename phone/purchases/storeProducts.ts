import {
  fetchProducts,
  type ProductOrSubscription,
  type Purchase,
  type RequestPurchaseProps,
} from 'react-native-iap';
import { PRODUCT_IDS, type Product, type ProductId } from '../../src/ports/purchases';
import { STORE_SKUS } from './storeConfig';

async function fetchStoreProducts(): Promise<ProductOrSubscription[]> {
  return (await fetchProducts({ skus: Object.values(STORE_SKUS), type: 'all' })) ?? [];
}

/** Google Play lists the base plan among the promotional offers. It alone has one pricing phase. */
function findBasePlan(product: ProductOrSubscription) {
  return product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
}

export async function listProducts(): Promise<Product[]> {
  const storeProducts = await fetchStoreProducts();
  const products = PRODUCT_IDS.flatMap((id) => {
    const product = storeProducts.find((candidate) => candidate.id === STORE_SKUS[id]);
    const displayPrice = product && (findBasePlan(product) ?? product).displayPrice;
    return displayPrice ? [{ id, displayPrice }] : [];
  });
  if (products.length === 0) throw new Error('The store has no product in STORE_SKUS');
  return products;
}

/** Without these parameters, Google Play would bill both subscriptions. */
function getReplacementParams(sku: string, activePurchases: Purchase[]) {
  const subscription = activePurchases.find(
    ({ productId }) => productId !== sku && productId !== STORE_SKUS.lifetime,
  );
  if (!subscription) return {};
  return {
    purchaseToken: subscription.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: subscription.productId,
      replacementMode: 'with-time-proration',
    },
  } as const;
}

export async function buildPurchaseRequest(
  productId: ProductId,
  activePurchases: Purchase[],
): Promise<RequestPurchaseProps> {
  const sku = STORE_SKUS[productId];
  const product = (await fetchStoreProducts()).find(({ id }) => id === sku);
  if (!product) throw new Error(`The store has no product with sku=${sku}`);
  if (productId === 'lifetime')
    return { type: 'in-app', request: { apple: { sku }, google: { skus: [sku] } } };

  const offerToken = findBasePlan(product)?.offerTokenAndroid;
  const google = {
    skus: [sku],
    subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
    ...getReplacementParams(sku, activePurchases),
  };
  return { type: 'subs', request: { apple: { sku }, google } };
}
