import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SearchGroup, SearchHit, SearchResults } from '../../ledger/search/searchLedger';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { FIRST_RENDER_OPTIONS } from '../../ui/PagedList';
import { SectionHeading } from '../../ui/SectionHeading';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { SearchHitRow } from './SearchHitRow';
import { useResultAnnouncement } from './useResultAnnouncement';

type ListItem =
  | { type: 'heading' | 'expander'; key: string; group: SearchGroup }
  | { type: 'hit'; key: string; hit: SearchHit };

function flattenGroup(group: SearchGroup): ListItem[] {
  const items: ListItem[] = [
    { type: 'heading', key: `heading-${group.kind}`, group },
    ...group.hits.map((hit) => ({ type: 'hit' as const, key: hit.id, hit })),
  ];
  if (group.hasMore) items.push({ type: 'expander', key: `expander-${group.kind}`, group });
  return items;
}

function SearchEmptyState({ hasQuery }: { hasQuery: boolean }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <EmptyState
      icon="magnify"
      message={hasQuery ? t('search.noMatch') : t('search.empty')}
      action={{ label: t('clients.add'), onPress: () => navigation.navigate('ClientEditor', {}) }}
    />
  );
}

interface SearchResultListProps {
  results: SearchResults;
  onExpandGroup: (group: SearchGroup) => void;
}

export function SearchResultList({
  results: { terms, groups },
  onExpandGroup,
}: SearchResultListProps) {
  const { t } = useTranslation();
  const items = useMemo(() => groups.flatMap(flattenGroup), [groups]);
  const hasQuery = terms.length > 0;
  useResultAnnouncement({ terms, groups });

  const listRef = useRef<FlashListRef<ListItem>>(null);
  const termsKey = terms.join(' ');
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [termsKey]);

  function renderItem({ item }: { item: ListItem }) {
    if (item.type === 'hit') return <SearchHitRow hit={item.hit} terms={terms} />;
    const title = t(`search.group.${item.group.kind}`);
    return (
      <View style={layout.gutter}>
        {item.type === 'heading' ? (
          <SectionHeading title={title} />
        ) : (
          <Button
            icon="chevron-down"
            label={t('search.showMore')}
            aria-label={t('common.labelledValue', { label: t('search.showMore'), value: title })}
            onPress={() => onExpandGroup(item.group)}
          />
        )}
      </View>
    );
  }

  const recentHeading = (
    <Text
      role="heading"
      variant="labelLarge"
      tone="primary"
      style={[layout.gutter, styles.recentHeading]}
    >
      {t('search.recent')}
    </Text>
  );

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      ListHeaderComponent={!hasQuery && items.length > 0 ? recentHeading : null}
      ListEmptyComponent={<SearchEmptyState hasQuery={hasQuery} />}
      overrideProps={FIRST_RENDER_OPTIONS}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.lg },
  recentHeading: { paddingTop: SPACING.sm },
});
