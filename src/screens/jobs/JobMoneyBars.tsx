import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { JobDetail } from '../../ledger/jobs/queries';
import { AmountText } from '../../ui/AmountText';
import { Text } from '../../ui/Text';
import { layout, SPACING, useAppTheme } from '../../ui/theme';
import type { Minor } from '../../values/money';

const BAR_HEIGHT = 8;

interface Segment {
  label: string;
  amount: Minor;
  color: string;
}

/** A negative or inexact (NaN) total has no length. */
function getSegmentLength({ amount }: Segment): number {
  return amount > 0 ? amount : 0;
}

function getBarLength(segments: Segment[]): number {
  return segments.reduce((length, segment) => length + getSegmentLength(segment), 0);
}

function MoneyBar({ segments, maxLength }: { segments: Segment[]; maxLength: number }) {
  const { colors } = useAppTheme();
  return (
    <View>
      <View style={layout.splitRow}>
        {segments.map(({ label, amount, color }) => (
          <View key={label} accessible style={[layout.splitRow, styles.figure]}>
            <View style={[layout.row, layout.shrink]}>
              {segments.length > 1 && <View style={[styles.swatch, { backgroundColor: color }]} />}
              <Text variant="bodyMedium" tone="muted" style={layout.shrink}>
                {label}
              </Text>
            </View>
            <AmountText amount={amount} />
          </View>
        ))}
      </View>
      <View aria-hidden style={[styles.track, { backgroundColor: colors.background }]}>
        {segments.map((segment) => (
          <View
            key={segment.label}
            style={{
              width: `${(getSegmentLength(segment) / maxLength) * 100}%`,
              backgroundColor: segment.color,
            }}
          />
        ))}
      </View>
    </View>
  );
}

/** Quoted, charged, paid and cost on one scale. The figures are the bars' text alternative. */
export function JobMoneyBars({ job: { totals, quotedAmountMinor } }: { job: JobDetail }) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();
  const bars: Segment[][] = [
    [{ label: t('totals.income'), amount: totals.income, color: colors.primary }],
    [{ label: t('totals.payment'), amount: totals.payment, color: colors.tertiary }],
    [
      { label: t('totals.expense'), amount: totals.expense, color: colors.onSurface },
      { label: t('totals.material'), amount: totals.material, color: colors.outline },
    ],
  ];
  if (quotedAmountMinor !== null) {
    bars.unshift([
      { label: t('jobs.quotedAmount'), amount: quotedAmountMinor, color: colors.inversePrimary },
    ]);
  }
  const maxLength = Math.max(1, ...bars.map(getBarLength));
  return bars.map((segments, index) => (
    <MoneyBar key={index} segments={segments} maxLength={maxLength} />
  ));
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%', columnGap: SPACING.xs },
  swatch: { width: BAR_HEIGHT, height: BAR_HEIGHT, borderRadius: BAR_HEIGHT / 2 },
  track: {
    flexDirection: 'row',
    height: BAR_HEIGHT,
    borderRadius: BAR_HEIGHT / 2,
    overflow: 'hidden',
  },
});
