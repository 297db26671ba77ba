import { memo } from 'react';
import { useLocalization } from '../../hooks/contexts';
import type { Dashboard } from '../../ledger/reports/dashboard';
import { useStackNavigation } from '../../navigation/routes';
import { HeadlineAmount } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { AmountRow } from '../../ui/ValueRow';
import { calculateBalance } from '../../values/totals';
import { BalanceBreakdown } from '../shared/BalanceBreakdown';
import { createPeriodUntil } from '../shared/createPeriodUntil';
import { LinkLabel } from './LinkLabel';

export const OutstandingCard = memo(function OutstandingCard({
  dashboard,
}: {
  dashboard: Dashboard;
}) {
  const { t, formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const { outstanding } = dashboard.balances;
  const asOf = dashboard.range.to;

  function openEntries() {
    const period = createPeriodUntil(asOf);
    navigation.navigate('Entries', { filter: { types: ['income', 'payment'] }, period });
  }

  return (
    <Card label={t('totals.outstanding')}>
      <Touchable onPress={openEntries}>
        <LinkLabel
          label={
            asOf ? t('totals.outstandingAsOf', { date: formatDay(asOf) }) : t('totals.outstanding')
          }
        />
        <HeadlineAmount amount={outstanding} tone={outstanding > 0 ? 'owed' : 'normal'} />
      </Touchable>
      {asOf && (
        <AmountRow
          label={t('dashboard.changeInPeriod')}
          amount={calculateBalance(dashboard.totals)}
        />
      )}
      <BalanceBreakdown balances={dashboard.balances} />
      <Button
        mode="tonal"
        label={t('whoOwes.title')}
        onPress={() => navigation.navigate('WhoOwes', { asOf })}
      />
    </Card>
  );
});
