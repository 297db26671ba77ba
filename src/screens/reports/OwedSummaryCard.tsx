import { View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useLocalization } from '../../hooks/contexts';
import { AGE_BANDS, type AgeBand } from '../../ledger/reports/debtAging';
import type { OwedSummary } from '../../ledger/reports/whoOwes';
import { Card } from '../../ui/Card';
import { HorizontalBar } from '../../ui/charts/HorizontalBar';
import { Headline } from '../../ui/Headline';
import { useAppTheme } from '../../ui/theme';
import { AmountRow } from '../../ui/ValueRow';
import type { Day } from '../../values/day';
import { ZERO_MINOR } from '../../values/money';

export function OwedSummaryCard({ summary, asOf }: { summary: OwedSummary; asOf: Day | null }) {
  const { t, formatDay } = useLocalization();
  const { colors } = useAppTheme();
  const { owed, owedByAge, paidInAdvance } = summary;
  const describeBand = ({ minAge, maxAge }: AgeBand) =>
    maxAge === null
      ? t('whoOwes.ageOver', { days: minAge - 1 })
      : t('whoOwes.ageBetween', { from: minAge, to: maxAge });

  return (
    <Card label={t('totals.owed')}>
      <Headline
        label={asOf ? t('whoOwes.owedAsOf', { date: formatDay(asOf) }) : t('totals.owed')}
        amount={owed}
        tone={owed > 0 ? 'owed' : 'normal'}
      />
      {owed !== 0 &&
        AGE_BANDS.map((band, index) => {
          const amount = owedByAge[index] ?? ZERO_MINOR;
          return (
            <View key={band.minAge}>
              <AmountRow label={describeBand(band)} amount={amount} />
              <HorizontalBar value={amount} domain={[owed]} color={colors.owed} />
            </View>
          );
        })}
      {paidInAdvance !== 0 && (
        <>
          <Divider />
          <AmountRow label={t('totals.paidInAdvance')} amount={paidInAdvance} />
        </>
      )}
    </Card>
  );
}
