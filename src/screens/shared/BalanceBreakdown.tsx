import { useTranslation } from 'react-i18next';
import type { Balances } from '../../ledger/reports/balances';
import { AmountRow } from '../../ui/ValueRow';

/** Shows debts and deposits apart where both exist, so that a deposit cannot hide a debt. */
export function BalanceBreakdown({ balances: { owed, paidInAdvance } }: { balances: Balances }) {
  const { t } = useTranslation();
  if (owed === 0 || paidInAdvance === 0) return null;
  return (
    <>
      <AmountRow label={t('totals.owed')} amount={owed} />
      <AmountRow label={t('totals.paidInAdvance')} amount={paidInAdvance} />
    </>
  );
}
