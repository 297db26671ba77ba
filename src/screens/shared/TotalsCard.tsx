import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Balances } from '../../ledger/reports/balances';
import { Card } from '../../ui/Card';
import { AmountRow } from '../../ui/ValueRow';
import type { EntryType } from '../../values/enums';
import { type Totals } from '../../values/totals';
import { BalanceBreakdown } from './BalanceBreakdown';
import { BalanceHeadline } from './BalanceHeadline';

const DISPLAY_ORDER: EntryType[] = ['income', 'payment', 'expense', 'material'];

interface TotalsCardProps {
  totals: Totals;
  balances: Balances;
  children?: ReactNode;
}

/** The balance and the four totals of a project or client. */
export function TotalsCard({ totals, balances, children }: TotalsCardProps) {
  const { t } = useTranslation();
  return (
    <Card label={t('totals.title')}>
      <BalanceHeadline balance={balances.outstanding} hasUnpaidJobs={balances.owed > 0} />
      <BalanceBreakdown balances={balances} />
      {DISPLAY_ORDER.map((type) => (
        <AmountRow key={type} label={t(`totals.${type}`)} amount={totals[type]} />
      ))}
      {children}
    </Card>
  );
}
