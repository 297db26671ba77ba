import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { hasSubscription } from '../../ledger/plan/entitlement';
import { restorePurchases } from '../../ledger/plan/store';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { CurrentPlanRow, ManageSubscriptionRow } from '../paywall/PlanRows';
import { useStoreRequest } from '../paywall/useStoreRequest';
import { RecordUsage } from './RecordUsage';
import { SettingsSection } from './SettingsSection';

export function PlanSection() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const entitlement = useEntitlement();
  const { showMessage } = useFeedback();
  const { isWaiting, startRequest } = useStoreRequest((outcome) =>
    showMessage(t(`store.outcomes.${outcome}`)),
  );
  const openPaywall = () => navigation.navigate('Paywall', {});

  return (
    <SettingsSection title={t('plan.title')}>
      <CurrentPlanRow onPress={entitlement.isPro ? openPaywall : undefined} />
      <RecordUsage />
      {!entitlement.isPro && (
        <ListRow icon="star-outline" title={t('plan.upgrade')} onPress={openPaywall} />
      )}
      {hasSubscription(entitlement) && <ManageSubscriptionRow />}
      <ListRow
        icon="cart-check"
        title={t('plan.restorePurchases')}
        subtitle={isWaiting && t('store.waiting')}
        onPress={() => startRequest(restorePurchases)}
      />
    </SettingsSection>
  );
}
