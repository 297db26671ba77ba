import { useLocalization } from '../../hooks/contexts';
import type { Dashboard } from '../../ledger/reports/dashboard';
import { useStackNavigation } from '../../navigation/routes';
import { HeadlineAmount } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Touchable } from '../../ui/Touchable';
import { AmountRow } from '../../ui/ValueRow';
import type { Period } from '../../values/period';
import { calculateBalance } from '../../values/totals';
import { LinkLabel } from './LinkLabel';

export function OutstandingCard({ dashboard }: { dashboard: Dashboard }) {
  const { t, formatDay } = useLocalization();
  const navigation = useStackNavigation();
  const { outstanding, owed, paidInAdvance } = dashboard.balances;
  const asOf = dashboard.range.to;

  function openEntries() {
    const period: Period = asOf ? { kind: 'custom', from: null, to: asOf } : { kind: 'all_time' };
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
      {owed > 0 && paidInAdvance > 0 && (
        <>
          <AmountRow label={t('totals.owed')} amount={owed} />
          <AmountRow label={t('totals.paidInAdvance')} amount={paidInAdvance} />
        </>
      )}
      <Button
        mode="tonal"
        label={t('whoOwes.title')}
        onPress={() => navigation.navigate('WhoOwes', { asOf })}
      />
    </Card>
  );
}
