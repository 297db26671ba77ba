import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../hooks/useRead';
import {
  searchLedger,
  type SearchGroup,
  type SearchRequest,
} from '../../ledger/search/searchLedger';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { DebouncedSearchField } from '../../ui/DebouncedSearchField';
import { SearchResultList } from './SearchResultList';

const LIMIT_INCREMENT = 25;

export function SearchScreen() {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  // Raised limits apply only to the query that they were raised for.
  const [expandedRequest, setExpandedRequest] = useState<SearchRequest | null>(null);
  const request: SearchRequest = expandedRequest?.query === query ? expandedRequest : { query };
  // Results are keyed by request, so a late result of an earlier query is never displayed.
  const result = useRead(searchLedger, request);

  function expandGroup({ kind, hits }: SearchGroup) {
    setExpandedRequest({
      query,
      limits: { ...request.limits, [kind]: hits.length + LIMIT_INCREMENT },
    });
  }

  return (
    <Screen title={t('tabs.Search')}>
      <DebouncedSearchField label={t('common.search')} onSearch={setQuery} />
      <ReadView result={result}>
        {(results) => <SearchResultList results={results} onExpandGroup={expandGroup} />}
      </ReadView>
    </Screen>
  );
}
