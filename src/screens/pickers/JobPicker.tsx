import { useTranslation } from 'react-i18next';
import { useLocalization } from '../../hooks/contexts';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { usePagedRead } from '../../hooks/useRead';
import { joinDetails } from '../../i18n/textDirection';
import { listJobChoices } from '../../ledger/jobs/choices';
import { StatusBadge } from '../../ui/Badge';
import { ListRow } from '../../ui/ListRow';
import { ChoiceList, RecordPicker, type ChoicesProps, type PickerProps } from './RecordPicker';

interface JobCreation {
  /** A job also needs a client, so the caller opens the job editor. */
  onCreate?: (title: string) => void;
}

function JobChoices({ searchText, onSelect, onCreate }: ChoicesProps & JobCreation) {
  const result = usePagedRead(listJobChoices, { search: useDebouncedSearch(searchText) });
  const { formatDay } = useLocalization();
  return (
    <ChoiceList
      result={result}
      searchText={searchText}
      onCreate={onCreate}
      renderRow={(job) => (
        <ListRow
          title={job.title}
          subtitle={joinDetails([job.clientName, job.startDate && formatDay(job.startDate)])}
          trailing={<StatusBadge status={job.status} />}
          onPress={() => onSelect(job.id)}
        />
      )}
    />
  );
}

export function JobPicker({ onCreate, ...props }: Omit<PickerProps, 'canCreate'> & JobCreation) {
  const { t } = useTranslation();
  return (
    <RecordPicker {...props} canCreate={onCreate !== undefined} title={t('jobs.job')}>
      {(choicesProps) => <JobChoices {...choicesProps} onCreate={onCreate} />}
    </RecordPicker>
  );
}
