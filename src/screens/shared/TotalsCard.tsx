import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AmountText } from '../../ui/AmountText';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';
import { layout } from '../../ui/theme';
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
      <View style={layout.wrapRow}>
        {DISPLAY_ORDER.map((type) => (
          <View key={type} accessible style={styles.cell}>
            <Text variant="bodyMedium" tone="muted">
              {t(`totals.${type}`)}
            </Text>
            <AmountText amount={totals[type]} />
          </View>
        ))}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  cell: { minWidth: '48%', maxWidth: '100%' },
});
