import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { describePeriod, describeRange } from '../../i18n/periodText';
import { joinDetails } from '../../i18n/textDirection';
import {
  CHART_SERIES,
  type Chart,
  type ChartBucket,
  type ChartSeries,
} from '../../ledger/reports/chart';
import { IconButton } from '../../ui/Button';
import { Card } from '../../ui/Card';
import type { BarFill } from '../../ui/charts/Bar';
import { ChartLegend, ColumnChart, type ChartColumn } from '../../ui/charts/ColumnChart';
import { ListRow } from '../../ui/ListRow';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { AmountRow } from '../../ui/ValueRow';
import { splitDay } from '../../values/day';
import type { DayRange } from '../../values/period';

const MIN_BUCKET_COUNT = 6;

const SERIES_FILLS: Record<ChartSeries, BarFill> = {
  income: 'solid',
  costs: 'striped',
  payment: 'outlined',
};

interface ChartCardProps {
  chart: Chart;
  selectedRange: DayRange;
  onSelectRange: (unit: Chart['unit'], range: DayRange) => void;
}

function overlapsRange({ range }: ChartBucket, { from, to }: DayRange): boolean {
  return (from === null || range.to >= from) && (to === null || range.from <= to);
}

/** Otherwise a new ledger's chart would open with a row of empty months. */
function trimLeadingEmptyBuckets(buckets: ChartBucket[]): ChartBucket[] {
  const firstDataIndex = buckets.findIndex((bucket) =>
    CHART_SERIES.some((series) => bucket[series] !== 0),
  );
  return buckets.slice(-Math.max(buckets.length - firstDataIndex, MIN_BUCKET_COUNT));
}

export const ChartCard = memo(function ChartCard({
  chart,
  selectedRange,
  onSelectRange,
}: ChartCardProps) {
  const { unit } = chart;
  const buckets = trimLeadingEmptyBuckets(chart.buckets);
  const localization = useLocalization();
  const { t, formatMoney, formatShortMonth, formatYear } = localization;
  const [showsList, setShowsList] = useState(false);
  const isEveryBucketSelected = buckets.every((bucket) => overlapsRange(bucket, selectedRange));

  function describeBucket({ range }: ChartBucket): string {
    if (unit === 'month') return describePeriod(localization, { kind: 'custom', ...range });
    const isWholeYear = range.from.endsWith('-01-01') && range.to.endsWith('-12-31');
    return isWholeYear ? formatYear(range.from) : describeRange(localization, range);
  }

  function createColumn(bucket: ChartBucket, index: number): ChartColumn {
    const { from } = bucket.range;
    const startsYear = index === 0 || splitDay(from).month === 1;
    const amountTexts = CHART_SERIES.map((series) =>
      t('common.labelledValue', {
        label: t(`totals.${series}`),
        value: formatMoney(bucket[series]),
      }),
    );
    return {
      id: from,
      label: unit === 'month' ? formatShortMonth(from) : formatYear(from),
      caption: unit === 'month' && startsYear ? formatYear(from) : undefined,
      accessibleName: joinDetails([describeBucket(bucket), ...amountTexts]),
      bars: CHART_SERIES.map((series) => ({ fill: SERIES_FILLS[series], value: bucket[series] })),
      isSelected: !isEveryBucketSelected && overlapsRange(bucket, selectedRange),
      onPress: () => onSelectRange(unit, bucket.range),
    };
  }

  const title = t(`chart.title.${unit}`);
  return (
    <Card isList label={title} style={styles.card}>
      <View style={[layout.row, styles.header]}>
        <Text role="heading" variant="labelLarge" tone="muted" style={layout.fill}>
          {title}
        </Text>
        <IconButton
          icon={showsList ? 'chart-bar' : 'format-list-bulleted'}
          label={showsList ? t('chart.showChart') : t('chart.showList')}
          onPress={() => setShowsList(!showsList)}
        />
      </View>
      {showsList ? (
        buckets.map((bucket) => (
          <ListRow
            key={bucket.range.from}
            title={describeBucket(bucket)}
            onPress={() => onSelectRange(unit, bucket.range)}
          >
            {CHART_SERIES.map((series) => (
              <AmountRow key={series} label={t(`totals.${series}`)} amount={bucket[series]} />
            ))}
          </ListRow>
        ))
      ) : (
        <View style={layout.stack}>
          <ColumnChart columns={buckets.map(createColumn)} />
          <View style={layout.gutter}>
            <ChartLegend
              items={CHART_SERIES.map((series) => ({
                fill: SERIES_FILLS[series],
                label: t(`totals.${series}`),
              }))}
            />
          </View>
        </View>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.lg },
  header: { paddingStart: SPACING.lg, paddingEnd: 2, paddingTop: 2 },
});
