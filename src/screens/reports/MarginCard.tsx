import { useLocalization } from '../../hooks/contexts';
import type { MarginFigures } from '../../ledger/reports/marginRow';
import { Card } from '../../ui/Card';
import { Headline } from '../../ui/Headline';
import { Text } from '../../ui/Text';
import { AmountRow, ValueRow } from '../../ui/ValueRow';

export function MarginCard({ figures }: { figures: MarginFigures }) {
  const { t, formatPercent } = useLocalization();
  return (
    <Card label={t('totals.title')}>
      <Headline label={t('totals.margin')} amount={figures.margin} />
      <ValueRow label={t('totals.marginPercent')}>
        <Text variant="titleMedium">{formatPercent(figures.marginPermille)}</Text>
      </ValueRow>
      <AmountRow label={t('totals.income')} amount={figures.income} />
      <AmountRow label={t('totals.costs')} amount={figures.costs} />
    </Card>
  );
}
