import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateActions } from '../../hooks/useCreateActions';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { usePagedRead, useRead } from '../../hooks/useRead';
import type { EntryFilter } from '../../ledger/entries/filter';
import { listEntries } from '../../ledger/entries/list';
import { getEntryTotals } from '../../ledger/entries/totals';
import type { ScreenProps } from '../../navigation/routes';
import { Chip, ChipBar, RemovableChip } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { layout, SPACING } from '../../ui/theme';
import { toggleMember } from '../../values/collections';
import { ENTRY_TYPES } from '../../values/enums';
import { ClientFilterChip, JobFilterChip } from '../pickers/RecordFilterChips';
import { EntryRow } from '../shared/EntryRow';
import { EntryTotalsCard } from './EntryTotalsCard';

export function EntriesScreen({ route }: ScreenProps<'Entries'>) {
  const { t } = useTranslation();
  const { openNewEntry } = useCreateActions();
  const [period, setPeriod] = useState(route.params.period);
  const [filter, setFilter] = useState(route.params.filter);
  const range = usePeriodRange(period);
  const entriesResult = usePagedRead(listEntries, { ...filter, range });
  const totalsResult = useRead(getEntryTotals, { ...filter, range });

  const { types = [], category } = filter;
  const updateFilter = (changes: EntryFilter) => setFilter({ ...filter, ...changes });
  const createEntry = () => openNewEntry({ jobId: filter.jobId, type: types[0] });

  return (
    <Screen
      title={t('entries.title')}
      mainAction={{ label: t('entries.add'), onPress: createEntry }}
    >
      <ChipBar>
        <PeriodSelector period={period} onChange={setPeriod} />
        {filter.isOpenWork && (
          <RemovableChip
            label={t('totals.openWork')}
            onRemove={() => updateFilter({ isOpenWork: false })}
          />
        )}
        {category !== undefined && (
          <RemovableChip
            label={category ?? t('entries.noCategory')}
            onRemove={() => updateFilter({ category: undefined })}
          />
        )}
        <ClientFilterChip
          recordId={filter.clientId}
          onChange={(clientId) => updateFilter({ clientId, jobId: undefined })}
        />
        <JobFilterChip
          recordId={filter.jobId}
          onChange={(jobId) => updateFilter({ jobId, clientId: undefined })}
        />
      </ChipBar>
      <ChipBar>
        {ENTRY_TYPES.map((type) => (
          <Chip
            key={type}
            role="checkbox"
            label={t(`entryType.${type}`)}
            isSelected={types.includes(type)}
            onPress={() => updateFilter({ types: toggleMember(types, type) })}
          />
        ))}
      </ChipBar>
      <PagedList
        result={entriesResult}
        header={
          <View style={[layout.gutter, styles.header]}>
            <ReadView result={totalsResult}>
              {(totals) => <EntryTotalsCard types={types} totals={totals} />}
            </ReadView>
          </View>
        }
        renderRow={(entry) => <EntryRow entry={entry} showsJob />}
        emptyState={
          <EmptyState
            icon="cash-multiple"
            message={t('entries.noMatch')}
            action={{ label: t('entries.new'), onPress: createEntry }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: SPACING.sm },
});
