import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../i18n/textDirection';
import type { SearchResults } from '../../ledger/search/searchLedger';

/** Announces the number of hits in each group, because the focus stays in the search field. */
export function useResultAnnouncement({ terms, groups }: SearchResults): void {
  const { t, formatCount } = useLocalization();
  const groupTexts = groups.map(({ kind, hits, hasMore }) =>
    t('common.labelledValue', {
      label: t(`search.group.${kind}`),
      value: formatCount(hits.length) + (hasMore ? '+' : ''),
    }),
  );
  const message = terms.length === 0 ? null : joinDetails(groupTexts) || t('search.noMatch');
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
