import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../hooks/contexts';
import { Card } from '../../ui/Card';
import { Headline } from '../../ui/Headline';
import { AmountRow } from '../../ui/ValueRow';
import { ENTRY_TYPES, type EntryType } from '../../values/enums';
import {
  calculateBalance,
  calculateCosts,
  calculateMargin,
  type Totals,
} from '../../values/totals';

/** Returns the one figure that entries of `types` add up to, or null if they have no common sum. */
function getHeadline(types: EntryType[], totals: Totals, isPro: boolean) {
  const [firstType] = types;
  if (firstType && types.length === 1) return { name: firstType, amount: totals[firstType] };
  if (isPro && types.length === 3 && !types.includes('payment')) {
    return { name: 'margin', amount: calculateMargin(totals) } as const;
  }
  if (types.length !== 2) return null;
  if (types.includes('income') && types.includes('payment')) {
    return { name: 'incomeMinusPayments', amount: calculateBalance(totals) } as const;
  }
  if (types.includes('expense') && types.includes('material')) {
    return { name: 'costs', amount: calculateCosts(totals) } as const;
  }
  return null;
}

export function EntryTotalsCard({
  types,
  totals,
}: {
  types: readonly EntryType[];
  totals: Totals;
}) {
  const { t } = useTranslation();
  const { isPro } = useEntitlement();
  const listedTypes = ENTRY_TYPES.filter((type) => types.length === 0 || types.includes(type));
  const headline = getHeadline(listedTypes, totals, isPro);
  return (
    <Card label={t('totals.title')}>
      {headline && <Headline label={t(`totals.${headline.name}`)} amount={headline.amount} />}
      {listedTypes.length > 1 &&
        listedTypes.map((type) => (
          <AmountRow key={type} label={t(`totals.${type}`)} amount={totals[type]} />
        ))}
    </Card>
  );
}
