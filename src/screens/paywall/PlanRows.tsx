import { useEntitlement, useLocalization, useToday } from '../../hooks/contexts';
import { ListRow } from '../../ui/ListRow';
import { toLocalDay } from '../../values/day';
import { useStoreLink } from './useStoreLink';

export function CurrentPlanRow({ onPress }: { onPress?: () => void }) {
  const { t, formatDay } = useLocalization();
  const { isPro, productId, expiresAt } = useEntitlement();
  const today = useToday();
  const expiryDay = expiresAt === null ? null : toLocalDay(new Date(expiresAt));
  // A past date only means that the store has not been reached since the last renewal.
  const showsExpiry = expiryDay !== null && expiryDay >= today;
  return (
    <ListRow
      icon={isPro ? 'check-decagram' : 'account-outline'}
      title={t(`plan.names.${productId ?? 'free'}`)}
      subtitle={showsExpiry && t('plan.paidUntil', { date: formatDay(expiryDay) })}
      trailingIcon={onPress && 'chevron-right'}
      onPress={onPress}
    />
  );
}

export function ManageSubscriptionRow() {
  const { t } = useLocalization();
  const openStoreLink = useStoreLink();
  return (
    <ListRow
      role="link"
      icon="open-in-new"
      title={t('plan.manageSubscription')}
      subtitle={t('plan.manageHint')}
      onPress={() => openStoreLink('manageSubscriptionUrl')}
    />
  );
}
