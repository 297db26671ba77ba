import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme';
import type { EntryType } from '../../values/enums';
import type { Period } from '../../values/period';
import type { Totals } from '../../values/totals';
import { LinkLabel } from './LinkLabel';

const CARD_ORDER: EntryType[] = ['income', 'payment', 'expense', 'material'];

export function TotalCards({ totals, period }: { totals: Totals; period: Period }) {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <View style={styles.grid}>
      {CARD_ORDER.map((type) => (
        <Card
          key={type}
          style={styles.card}
          onPress={() => navigation.navigate('Entries', { filter: { types: [type] }, period })}
        >
          <LinkLabel label={t(`totals.${type}`)} />
          <AmountText variant="titleLarge" amount={totals[type]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, minWidth: '47%', maxWidth: '100%', gap: SPACING.xs },
});
