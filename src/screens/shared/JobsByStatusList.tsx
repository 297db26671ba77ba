import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePagedRead } from '../../hooks/useRead';
import { listJobs, type JobFilter } from '../../ledger/jobs/list';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { SectionHeading } from '../../ui/SectionHeading';
import { layout } from '../../ui/theme';
import { JobRow } from './JobRow';

interface JobsByStatusListProps {
  filter: Pick<JobFilter, 'clientId' | 'projectId'>;
  onCreateJob: () => void;
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function JobsByStatusList({ filter, onCreateJob, children }: JobsByStatusListProps) {
  const { t } = useTranslation();
  const result = usePagedRead(listJobs, { ...filter, sort: 'status' });
  return (
    <PagedList
      result={result}
      header={<View style={[layout.gutter, layout.stack]}>{children}</View>}
      emptyState={
        <EmptyState
          icon="briefcase-outline"
          message={t('jobs.empty')}
          action={{ label: t('jobs.add'), onPress: onCreateJob }}
        />
      }
      renderRow={(job, previousJob) => (
        <>
          {job.status !== previousJob?.status && (
            <View style={layout.gutter}>
              <SectionHeading title={t(`jobs.group.${job.status}`)} />
            </View>
          )}
          <JobRow job={job} hidesClient />
        </>
      )}
    />
  );
}
