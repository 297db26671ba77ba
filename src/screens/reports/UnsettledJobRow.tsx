import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../i18n/textDirection';
import type { UnsettledJob } from '../../ledger/reports/whoOwes';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { countDaysBetween, type Day } from '../../values/day';
import { createPeriodUntil } from '../shared/createPeriodUntil';

interface JobCardProps {
  job: UnsettledJob;
  agingDate: Day;
  onRecordPayment: () => void;
}

const isPrepaid = (job: UnsettledJob | undefined) => job?.owedSince === null;

function ClientHeader({ job, asOf }: { job: UnsettledJob; asOf: Day | null }) {
  const { t } = useLocalization();
  const navigation = useStackNavigation();
  const { clientId, clientName } = job;
  return (
    <View style={[layout.splitRow, styles.clientHeader]}>
      <Touchable
        style={styles.client}
        onPress={() => navigation.navigate('ClientDetail', { clientId })}
      >
        <Text variant="titleMedium">{clientName}</Text>
        <AmountText
          variant="titleLarge"
          amount={job.clientAmount}
          tone={isPrepaid(job) ? 'normal' : 'owed'}
        />
      </Touchable>
      <Button
        label={t('common.sendStatement')}
        aria-label={t('common.labelledValue', {
          label: t('common.sendStatement'),
          value: clientName,
        })}
        onPress={() =>
          navigation.navigate('Statement', { clientId, period: createPeriodUntil(asOf) })
        }
      />
    </View>
  );
}

function JobCard({ job, agingDate, onRecordPayment }: JobCardProps) {
  const { t, formatDay, formatMoney } = useLocalization();
  const navigation = useStackNavigation();
  const { owedSince, currentBalance } = job;

  function describeDebt(date: Day): string {
    const ageInDays = countDaysBetween(date, agingDate);
    return joinDetails([
      t('whoOwes.owedSince', { date: formatDay(date) }),
      ageInDays > 0 && t('whoOwes.age', { count: ageInDays }),
      currentBalance !== job.amount &&
        t('whoOwes.currentBalance', { amount: formatMoney(currentBalance) }),
    ]);
  }

  return (
    <Card isList>
      <ListRow
        title={job.title}
        trailing={<AmountText amount={job.amount} />}
        subtitle={owedSince && describeDebt(owedSince)}
        onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
      />
      {!isPrepaid(job) && currentBalance > 0 && (
        <Button
          mode="tonal"
          icon="cash-check"
          label={t('common.recordPayment')}
          aria-label={t('common.labelledValue', {
            label: t('common.recordPayment'),
            value: job.title,
          })}
          style={styles.paymentButton}
          onPress={onRecordPayment}
        />
      )}
    </Card>
  );
}

/** A job, preceded by the headings of the section and the client that start with it. */
export function UnsettledJobRow({
  previousJob,
  asOf,
  ...props
}: JobCardProps & { previousJob: UnsettledJob | undefined; asOf: Day | null }) {
  const { t } = useLocalization();
  const { job } = props;
  const startsPrepaidSection = isPrepaid(job) && !isPrepaid(previousJob);
  return (
    <View style={[layout.gutter, styles.row]}>
      {startsPrepaidSection && (
        <Text role="heading" variant="titleLarge" style={styles.sectionHeading}>
          {t('totals.paidInAdvance')}
        </Text>
      )}
      {(startsPrepaidSection || job.clientId !== previousJob?.clientId) && (
        <ClientHeader job={job} asOf={asOf} />
      )}
      <JobCard {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: SPACING.sm },
  sectionHeading: { paddingTop: SPACING.xl },
  clientHeader: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
  client: { flexGrow: 1, flexShrink: 1, minWidth: '40%' },
  paymentButton: {
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.md,
    alignSelf: 'flex-start',
  },
});
