import { useTranslation } from 'react-i18next';
import { Headline } from '../../ui/Headline';
import type { Minor } from '../../values/money';

interface BalanceHeadlineProps {
  balance: Minor;
  /** Whether `balance` includes a debt, so that it cannot be called paid in advance. */
  hasUnpaidJobs?: boolean;
}

export function BalanceHeadline({ balance, hasUnpaidJobs }: BalanceHeadlineProps) {
  const { t } = useTranslation();
  return (
    <Headline
      label={t('totals.balance')}
      amount={balance}
      tone={balance > 0 ? 'owed' : 'normal'}
      caption={balance < 0 && !hasUnpaidJobs ? t('totals.paidInAdvance') : undefined}
    />
  );
}
