import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePagedRead } from '../../hooks/useRead';
import { listEntries } from '../../ledger/entries/list';
import type { JobDetail } from '../../ledger/jobs/queries';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { layout, SPACING } from '../../ui/theme';
import { EntryRow } from '../shared/EntryRow';
import { JobDetailsCard } from './JobDetailsCard';
import { JobTotalsCard } from './JobTotalsCard';

export function JobEntriesTab({ job, onCreate }: { job: JobDetail; onCreate: () => void }) {
  const { t } = useTranslation();
  const result = usePagedRead(listEntries, { jobId: job.id });
  return (
    <PagedList
      result={result}
      header={
        <View style={[layout.gutter, layout.stack, styles.header]}>
          <JobTotalsCard job={job} />
          <JobDetailsCard job={job} />
        </View>
      }
      renderRow={(entry) => <EntryRow entry={entry} />}
      emptyState={
        <EmptyState
          icon="cash-multiple"
          message={t('entries.emptyJob')}
          action={{ label: t('entries.addFirst'), onPress: onCreate }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.md },
});
