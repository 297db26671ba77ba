import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { purchaseProduct, restorePurchases } from '../../ledger/plan/store';
import type { Product } from '../../ports/purchases';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { useStoreRequest, type ReportedOutcome } from './useStoreRequest';

const FAILURE_OUTCOMES: ReportedOutcome[] = ['refused', 'unavailable', 'notSaved'];

function OutcomeNotice({ outcome }: { outcome: ReportedOutcome }) {
  const { t } = useTranslation();
  const message = t(`store.outcomes.${outcome}`);
  const isError = FAILURE_OUTCOMES.includes(outcome);
  // Notice announces only errors.
  useAnnouncement(isError ? null : message);
  return <Notice isError={isError} message={message} />;
}

interface PurchaseActionsProps {
  /** Undefined while there is nothing to buy. */
  product: Product | undefined;
  isStoreUnavailable: boolean;
  onReloadProducts: () => void;
}

export function PurchaseActions({
  product,
  isStoreUnavailable,
  onReloadProducts,
}: PurchaseActionsProps) {
  const { t } = useTranslation();
  const [requestOutcome, setRequestOutcome] = useState<ReportedOutcome | null>(null);
  const { isWaiting, startRequest } = useStoreRequest(setRequestOutcome);
  const outcome = requestOutcome ?? (isStoreUnavailable ? 'unavailable' : null);

  function startPurchase({ id }: Product) {
    setRequestOutcome(null);
    startRequest((request) => purchaseProduct(request, id));
  }

  function startRestore() {
    setRequestOutcome(null);
    startRequest(restorePurchases);
  }

  function reloadProducts() {
    setRequestOutcome(null);
    onReloadProducts();
  }

  return (
    <>
      <View aria-live="polite">
        {isWaiting && <Notice message={t('store.waiting')} />}
        {!isWaiting && outcome && <OutcomeNotice outcome={outcome} />}
      </View>
      {isStoreUnavailable && (
        <Button mode="tonal" label={t('common.retry')} onPress={reloadProducts} />
      )}
      {product && (
        <Button
          mode="filled"
          label={t('paywall.buy', {
            price: t(`paywall.prices.${product.id}`, { price: product.displayPrice }),
          })}
          disabled={isWaiting}
          onPress={() => startPurchase(product)}
        />
      )}
      <Button label={t('plan.restorePurchases')} disabled={isWaiting} onPress={startRestore} />
    </>
  );
}
