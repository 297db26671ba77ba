import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCreateActions } from '../../hooks/useCreateActions';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { usePagedRead, useRead } from '../../hooks/useRead';
import { getAdvancedSummary } from '../../ledger/reports/advancedSummary';
import { listMargins, MARGIN_GROUPINGS, type MarginGrouping } from '../../ledger/reports/margins';
import type { MarginRow } from '../../ledger/reports/marginRow';
import type { ScreenProps } from '../../navigation/routes';
import { ChipBar } from '../../ui/Chip';
import { EmptyState } from '../../ui/EmptyState';
import { PagedList } from '../../ui/PagedList';
import { PeriodSelector } from '../../ui/PeriodSelector';
import { ReadView } from '../../ui/ReadView';
import { Screen } from '../../ui/Screen';
import { TabStrip } from '../../ui/TabStrip';
import { layout, SPACING } from '../../ui/theme';
import { JobRankingCards } from './JobRankingCards';
import { MarginCard } from './MarginCard';
import { CategoryMarginRow, RecordMarginRow } from './MarginRows';

export function AdvancedSummaryScreen({ navigation, route }: ScreenProps<'AdvancedSummary'>) {
  const { t } = useTranslation();
  const { openNewEntry } = useCreateActions();
  const [period, setPeriod] = useState(route.params.period);
  const [grouping, setGrouping] = useState<MarginGrouping>('job');
  const range = usePeriodRange(period);
  const summaryResult = useRead(getAdvancedSummary, range);
  const rowsResult = usePagedRead(listMargins, { range, grouping });

  const tabs = MARGIN_GROUPINGS.map((value) => ({
    value,
    label: t(`advancedSummary.grouping.${value}`),
  }));
  const openEntries = ({ filter }: MarginRow) => navigation.navigate('Entries', { filter, period });

  function renderRow(row: MarginRow) {
    const onPress = () => openEntries(row);
    // Decided by the row, because the previous tab's rows stay until the next ones have loaded.
    if (row.filter.category === undefined) return <RecordMarginRow row={row} onPress={onPress} />;
    return (
      <CategoryMarginRow row={row} largestRow={rowsResult.data?.[0] ?? row} onPress={onPress} />
    );
  }

  return (
    <Screen title={t('advancedSummary.title')}>
      <ChipBar>
        <PeriodSelector period={period} onChange={setPeriod} />
      </ChipBar>
      <PagedList
        result={rowsResult}
        header={
          <ReadView result={summaryResult}>
            {(summary) => (
              <View style={[layout.gutter, layout.stack, styles.header]}>
                <MarginCard figures={summary} />
                <TabStrip tabs={tabs} value={grouping} onChange={setGrouping} />
                {grouping === 'job' && summary.worstJobs.length > 0 && (
                  <JobRankingCards summary={summary} onPressJob={openEntries} />
                )}
              </View>
            )}
          </ReadView>
        }
        renderRow={renderRow}
        emptyState={
          <EmptyState
            icon="chart-bar"
            message={t('advancedSummary.empty')}
            action={{ label: t('entries.new'), onPress: openNewEntry }}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACING.xs },
});
