import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateActions } from '../../hooks/useCreateActions';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { usePagedRead } from '../../hooks/useRead';
import { JOB_SORTS, listJobs, type JobFilter, type JobSort } from '../../ledger/jobs/list';
import type { ScreenProps } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { OptionDialog } from '../../ui/dialogs/OptionDialog';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { JobRow } from '../shared/JobRow';
import { JobFilterBar, type JobFilterState } from './JobFilterBar';

const EMPTY_FILTER: JobFilterState = { period: { kind: 'all_time' } };

function isFilterActive({ period, statuses, ...others }: JobFilterState): boolean {
  return (
    period.kind !== 'all_time' || Boolean(statuses?.length) || Object.values(others).some(Boolean)
  );
}

function JobList({ initialFilter }: { initialFilter?: Omit<JobFilter, 'range'> }) {
  const { t } = useTranslation();
  const { openNewJob } = useCreateActions();
  const [filterState, setFilterState] = useState({ ...EMPTY_FILTER, ...initialFilter });
  const [sort, setSort] = useState<JobSort>('dateDescending');
  const [isSortOpen, setIsSortOpen] = useState(false);

  const { period, ...filter } = filterState;
  const result = usePagedRead(listJobs, { ...filter, range: usePeriodRange(period), sort });
  const isFiltered = isFilterActive(filterState);
  const createJob = () => openNewJob({ clientId: filter.clientId, projectId: filter.projectId });
  const sortOptions = JOB_SORTS.map((value) => ({ value, label: t(`jobs.sort.${value}`) }));

  return (
    <Screen
      title={t('tabs.Jobs')}
      actions={[{ icon: 'sort', label: t('jobs.sort.title'), onPress: () => setIsSortOpen(true) }]}
      mainAction={{ label: t('jobs.new'), onPress: createJob }}
    >
      <PagedList
        result={result}
        header={<JobFilterBar filter={filterState} onChange={setFilterState} />}
        renderRow={(job) => <JobRow job={job} />}
        emptyState={
          <EmptyState
            icon="briefcase-outline"
            message={isFiltered ? t('jobs.noMatch') : t('jobs.empty')}
            action={{ label: t('jobs.add'), onPress: createJob }}
          >
            {isFiltered && (
              <Button
                label={t('common.clearFilters')}
                onPress={() => setFilterState(EMPTY_FILTER)}
              />
            )}
          </EmptyState>
        }
      />
      {isSortOpen && (
        <OptionDialog
          title={t('jobs.sort.title')}
          options={sortOptions}
          value={sort}
          onSelect={setSort}
          onDismiss={() => setIsSortOpen(false)}
        />
      )}
    </Screen>
  );
}

export function JobsScreen() {
  return <JobList />;
}

export function FilteredJobsScreen({ route }: ScreenProps<'FilteredJobs'>) {
  return <JobList initialFilter={route.params.filter} />;
}
