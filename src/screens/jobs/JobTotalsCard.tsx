import { View } from 'react-native';
import { useEntitlement, useLocalization } from '../../hooks/contexts';
import { useCreateActions } from '../../hooks/useCreateActions';
import type { JobDetail } from '../../ledger/jobs/queries';
import { useStackNavigation } from '../../navigation/routes';
import { LockBadge } from '../../ui/Badge';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { AmountRow, ValueRow } from '../../ui/ValueRow';
import { calculateMargin, calculateMarginPermille, type Totals } from '../../values/totals';
import { BalanceHeadline } from '../shared/BalanceHeadline';
import { JobMoneyBars } from './JobMoneyBars';

function MarginRows({ totals }: { totals: Totals }) {
  const { t, formatPercent } = useLocalization();
  const navigation = useStackNavigation();
  const { isPro } = useEntitlement();
  const openPaywall = () => navigation.navigate('Paywall', { blockedAction: 'margin' });
  if (!isPro) {
    return (
      <Touchable onPress={openPaywall}>
        <ValueRow label={t('totals.margin')}>
          <LockBadge />
        </ValueRow>
      </Touchable>
    );
  }
  return (
    <>
      <AmountRow label={t('totals.margin')} amount={calculateMargin(totals)} />
      <ValueRow label={t('totals.marginPercent')}>
        <Text variant="titleMedium">{formatPercent(calculateMarginPermille(totals))}</Text>
      </ValueRow>
    </>
  );
}

function HoursRow({ label, hoursMilli }: { label: string; hoursMilli: number }) {
  const { formatQuantity } = useLocalization();
  if (hoursMilli === 0) return null;
  return (
    <ValueRow label={label}>
      <Text variant="titleMedium">{formatQuantity(hoursMilli)}</Text>
    </ValueRow>
  );
}

export function JobTotalsCard({ job }: { job: JobDetail }) {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { openNewEntry } = useCreateActions();
  const openPayment = () =>
    openNewEntry({ jobId: job.id, type: 'payment', amountMinor: job.balanceMinor });
  const openStatement = () => navigation.navigate('Statement', { jobId: job.id });
  return (
    <Card label={t('totals.title')}>
      <BalanceHeadline balance={job.balanceMinor} />
      <JobMoneyBars job={job} />
      <HoursRow label={t('jobs.hoursCharged')} hoursMilli={job.hoursMilli.income} />
      <HoursRow label={t('jobs.hoursPaidFor')} hoursMilli={job.hoursMilli.expense} />
      <MarginRows totals={job.totals} />
      {job.balanceMinor > 0 && (
        <View style={layout.wrapRow}>
          <Button
            mode="tonal"
            label={t('common.recordPayment')}
            style={layout.grow}
            onPress={openPayment}
          />
          <Button
            mode="tonal"
            label={t('common.sendStatement')}
            style={layout.grow}
            onPress={openStatement}
          />
        </View>
      )}
    </Card>
  );
}
