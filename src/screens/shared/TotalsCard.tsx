import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../ui/Card';
import { AmountRow } from '../../ui/ValueRow';
import type { EntryType } from '../../values/enums';
import { calculateBalance, type Totals } from '../../values/totals';
import { BalanceHeadline } from './BalanceHeadline';

const DISPLAY_ORDER: EntryType[] = ['income', 'payment', 'expense', 'material'];

/** The balance and the four totals of a project or client. */
export function TotalsCard({ totals, children }: { totals: Totals; children?: ReactNode }) {
  const { t } = useTranslation();
  return (
    <Card label={t('totals.title')}>
      <BalanceHeadline balance={calculateBalance(totals)} />
      {DISPLAY_ORDER.map((type) => (
        <AmountRow key={type} label={t(`totals.${type}`)} amount={totals[type]} />
      ))}
      {children}
    </Card>
  );
}
