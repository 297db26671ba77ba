import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDebouncedSearch } from '../../hooks/useDebouncedSearch';
import { usePagedRead } from '../../hooks/useRead';
import { listJobChoices } from '../../ledger/jobs/choices';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { Screen } from '../../ui/Screen';
import { SearchField } from '../../ui/SearchField';
import { JobRow } from '../shared/JobRow';

export function SearchScreen() {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const result = usePagedRead(listJobChoices, { search: useDebouncedSearch(searchText) });
  return (
    <Screen title={t('tabs.Search')}>
      <SearchField label={t('common.search')} value={searchText} onChangeText={setSearchText} />
      <PagedList
        result={result}
        renderRow={(job) => <JobRow job={job} />}
        emptyState={<EmptyState icon="magnify" message={t('picker.noMatch')} />}
      />
    </Screen>
  );
}
