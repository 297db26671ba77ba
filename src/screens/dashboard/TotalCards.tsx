import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../hooks/contexts';
import { useStackNavigation } from '../../navigation/routes';
import { AmountText } from '../../ui/AmountText';
import { Card } from '../../ui/Card';
import { SPACING } from '../../ui/theme';
import type { EntryType } from '../../values/enums';
import type { Period } from '../../values/period';
import type { Totals } from '../../values/totals';
import { LinkLabel } from './LinkLabel';

const CARD_ORDER: EntryType[] = ['income', 'payment', 'expense', 'material'];

/** Largest first, each with the average character width of an amount, rounded up. */
const AMOUNT_SIZES = [
  { variant: 'titleLarge', characterWidth: 12 },
  { variant: 'titleMedium', characterWidth: 9 },
] as const;
const MIN_LABEL_WIDTH = 112;
/** The screen's gutters, the padding of two cards and the gap between them. */
const TWO_COLUMN_SPACING = 4 * SPACING.lg + 3 * SPACING.md;

export function TotalCards({ totals, period }: { totals: Totals; period: Period }) {
  const { t, formatMoney } = useLocalization();
  const navigation = useStackNavigation();
  const { width, fontScale } = useWindowDimensions();
  const maxAmountLength = Math.max(...CARD_ORDER.map((type) => formatMoney(totals[type]).length));
  const twoColumnSize = AMOUNT_SIZES.find(({ characterWidth }) => {
    const contentWidth = Math.max(maxAmountLength * characterWidth, MIN_LABEL_WIDTH) * fontScale;
    return 2 * contentWidth + TWO_COLUMN_SPACING <= width;
  });
  return (
    <View style={styles.grid}>
      {CARD_ORDER.map((type) => (
        <Card
          key={type}
          style={[styles.card, twoColumnSize && styles.halfWidth]}
          onPress={() => navigation.navigate('Entries', { filter: { types: [type] }, period })}
        >
          <LinkLabel label={t(`totals.${type}`)} />
          <AmountText variant={twoColumnSize?.variant ?? 'titleLarge'} amount={totals[type]} />
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: {
    flexGrow: 1,
    width: '100%',
    justifyContent: 'space-between',
    gap: SPACING.xs,
    paddingEnd: SPACING.md,
  },
  halfWidth: { width: '40%' },
});
