import { useTranslation } from 'react-i18next';
import { Headline } from '../../ui/Headline';
import type { Minor } from '../../values/money';

export function BalanceHeadline({ balance }: { balance: Minor }) {
  const { t } = useTranslation();
  return (
    <Headline
      label={t('totals.balance')}
      amount={balance}
      tone={balance > 0 ? 'owed' : 'normal'}
      caption={balance < 0 ? t('totals.paidInAdvance') : undefined}
    />
  );
}
