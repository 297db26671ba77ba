import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateActions } from '../../hooks/useCreateActions';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { listEntries } from '../../ledger/entries/list';
import { getEntryTotals } from '../../ledger/entries/totals';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { layout, SPACING } from '../../ui/theme';
import { EntryRow } from '../shared/EntryRow';
import { EntryFilterBar } from './EntryFilterBar';
import { EntryTotalsCard } from './EntryTotalsCard';

export function EntriesScreen({ route }: ScreenProps<'Entries'>) {
  const { t } = useTranslation();
  const { openNewEntry } = useCreateActions();
  const [period, setPeriod] = useState(route.params.period);
  const [filter, setFilter] = useState(route.params.filter);
  const range = usePeriodRange(period);
  const entriesResult = usePagedRead(listEntries, { ...filter, range });
  const totalsResult = useRead(getEntryTotals, { ...filter, range });

  const { types = [] } = filter;
  const createEntry = () => openNewEntry({ jobId: filter.jobId, type: types[0] });

  return (
    <Screen
      title={t('entries.title')}
      mainAction={{ label: t('entries.add'), onPress: createEntry }}
    >
      <PagedList
        result={entriesResult}
        header={
          <>
            <EntryFilterBar
              filter={filter}
              period={period}
              onFilterChange={setFilter}
              onPeriodChange={setPeriod}
            />
            <View style={[layout.gutter, styles.header]}>
              <ReadView result={totalsResult}>
                {(totals) => <EntryTotalsCard types={types} totals={totals} />}
              </ReadView>
            </View>
          </>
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
