import { View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import type { MarginFigures } from '../../ledger/reports/marginRow';
import { HeadlineAmount } from '../../ui/AmountText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { AmountRow, ValueRow } from '../../ui/ValueRow';

export function MarginCard({ figures }: { figures: MarginFigures }) {
  const { t, formatPercent } = useLocalization();
  return (
    <Card label={t('totals.title')}>
      <View accessible>
        <Text variant="labelLarge" tone="muted">
          {t('totals.margin')}
        </Text>
        <HeadlineAmount amount={figures.margin} />
      </View>
      <ValueRow label={t('totals.marginPercent')}>
        <Text variant="titleMedium">{formatPercent(figures.marginPermille)}</Text>
      </ValueRow>
      <AmountRow label={t('totals.income')} amount={figures.income} />
      <AmountRow label={t('totals.costs')} amount={figures.costs} />
    </Card>
  );
}
