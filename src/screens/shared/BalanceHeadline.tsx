import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HeadlineAmount } from '../../ui/AmountText';
import { Text } from '../../ui/Text';
import type { Minor } from '../../values/money';

export function BalanceHeadline({ balance }: { balance: Minor }) {
  const { t } = useTranslation();
  return (
    <View accessible>
      <Text variant="labelLarge" tone="muted">
        {t('totals.balance')}
      </Text>
      <HeadlineAmount amount={balance} tone={balance > 0 ? 'owed' : 'normal'} />
      {balance < 0 && (
        <Text variant="bodyMedium" tone="muted">
          {t('totals.paidInAdvance')}
        </Text>
      )}
    </View>
  );
}
