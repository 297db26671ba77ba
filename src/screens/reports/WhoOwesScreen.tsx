import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useToday } from '../../hooks/contexts';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { useCreateActions } from '../../hooks/useCreateActions';
import {
  getAgingDate,
  getOwedSummary,
  listUnsettledJobs,
  type UnsettledJob,
} from '../../ledger/reports/whoOwes';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { layout } from '../../ui/theme';
import { toMinor } from '../../values/money';
import { OwedSummaryCard } from './OwedSummaryCard';
import { UnsettledJobRow } from './UnsettledJobRow';

export function WhoOwesScreen({ route }: ScreenProps<'WhoOwes'>) {
  const { asOf } = route.params;
  const { t } = useTranslation();
  const { openNewEntry } = useCreateActions();
  const agingDate = getAgingDate(asOf, useToday());
  const summaryResult = useRead(getOwedSummary, asOf);
  const jobsResult = usePagedRead(listUnsettledJobs, { asOf });

  // The current balance is lower if a payment was recorded after asOf.
  const recordPayment = (job: UnsettledJob) =>
    openNewEntry({
      jobId: job.id,
      type: 'payment',
      amountMinor: toMinor(Math.min(job.amount, job.currentBalance)),
    });

  return (
    <Screen title={t('whoOwes.title')}>
      <PagedList
        result={jobsResult}
        ItemSeparatorComponent={null}
        header={
          <View style={layout.gutter}>
            <ReadView result={summaryResult}>
              {(summary) => <OwedSummaryCard summary={summary} asOf={asOf} />}
            </ReadView>
          </View>
        }
        renderRow={(job, previousJob) => (
          <UnsettledJobRow
            job={job}
            previousJob={previousJob}
            asOf={asOf}
            agingDate={agingDate}
            onRecordPayment={() => recordPayment(job)}
          />
        )}
        emptyState={
          <EmptyState
            icon="check-circle-outline"
            message={t('whoOwes.empty')}
            action={{ label: t('entries.new'), onPress: () => openNewEntry({ type: 'income' }) }}
          />
        }
      />
    </Screen>
  );
}
