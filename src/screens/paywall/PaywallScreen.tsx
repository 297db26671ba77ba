import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { useEntitlement } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { canPurchaseProduct, hasSubscription } from '../../ledger/plan/entitlement';
import type { ScreenProps } from '../../navigation/routes';
import type { ProductId } from '../../ports/purchases';
import { Card } from '../../ui/Card';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { BenefitList } from './BenefitList';
import { BlockedActionNotice } from './BlockedActionNotice';
import { CurrentPlanRow, ManageSubscriptionRow } from './PlanRows';
import { ProductList } from './ProductList';
import { PurchaseActions } from './PurchaseActions';
import { PurchaseTerms } from './PurchaseTerms';
import { useProducts } from './useProducts';

export function PaywallScreen({ navigation, route }: ScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const { blockedAction } = route.params;
  const entitlement = useEntitlement();
  const [initialEntitlement] = useState(entitlement);
  const { products, isLoading, isUnavailable, reloadProducts } = useProducts();
  const [selectedId, setSelectedId] = useState<ProductId>('yearly');

  const offeredProducts = products.filter(({ id }) => canPurchaseProduct(entitlement, id));
  const selectedProduct = offeredProducts.find(({ id }) => id === selectedId) ?? offeredProducts[0];
  // A subscriber who buys lifetime stays here, because the subscription still has to be cancelled.
  const wasSubscriber = hasSubscription(initialEntitlement);
  const hasChosenLifetime = (selectedProduct?.id ?? entitlement.productId) === 'lifetime';

  // Follows the entitlement, not the request, so a late or approved purchase also closes the screen.
  const hasUpgraded = entitlement.isPro && !initialEntitlement.isPro;
  useEffect(() => {
    if (!hasUpgraded || !navigation.isFocused()) return;
    showMessage(t('store.outcomes.active'));
    navigation.goBack();
  }, [hasUpgraded, navigation, showMessage, t]);

  return (
    <Screen
      title={initialEntitlement.isPro ? t('plan.title') : t('plan.upgrade')}
      onClose={() => navigation.goBack()}
      hidesUndo
      footer={
        <PurchaseActions
          product={selectedProduct}
          isStoreUnavailable={isUnavailable}
          onReloadProducts={reloadProducts}
        />
      }
    >
      <ScrollContent>
        {blockedAction && <BlockedActionNotice action={blockedAction} />}
        {initialEntitlement.isPro && (
          <Card isList>
            <CurrentPlanRow />
            {wasSubscriber && <ManageSubscriptionRow />}
          </Card>
        )}
        <BenefitList />
        {isLoading && <ActivityIndicator aria-label={t('store.waiting')} />}
        {selectedProduct && (
          <ProductList
            products={offeredProducts}
            selectedId={selectedProduct.id}
            onSelect={setSelectedId}
          />
        )}
        {wasSubscriber && hasChosenLifetime && <Notice message={t('paywall.cancelSubscription')} />}
        <PurchaseTerms />
      </ScrollContent>
    </Screen>
  );
}
