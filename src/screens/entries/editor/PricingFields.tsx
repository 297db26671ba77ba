import { useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useLocalization } from '../../../hooks/contexts';
import { hasQuantity, parsePricing } from '../../../ledger/entries/form';
import type { Entry } from '../../../ledger/entries/queries';
import { CHARACTER_WIDTH_RATIO } from '../../../ui/AmountText';
import { AmountField } from '../../../ui/fields/AmountField';
import { TextField } from '../../../ui/fields/TextField';
import { layout, SPACING } from '../../../ui/theme';
import { AmountRow } from '../../../ui/ValueRow';
import type { EntryFieldProps } from './EntryFields';

const INPUT_FONT_SIZE = 24;
const MIN_AMOUNT_WIDTH = 170;
const MIN_QUANTITY_WIDTH = 100;

export function PricingFields({
  form: { control },
  storedEntry,
}: EntryFieldProps & { storedEntry?: Entry }) {
  const { t, amountFormat } = useLocalization();
  const [type, isHourly, amount, quantity] = useWatch({
    control,
    name: ['type', 'isHourly', 'amount', 'quantity'],
  });
  const showsQuantity = hasQuantity({ type, isHourly });
  const pricing = parsePricing({ type, isHourly, amount, quantity }, amountFormat, storedEntry);
  const unitPriceLabel = type === 'material' ? t('entries.unitCost') : t('entries.hourlyRate');
  const quantityLabel = type === 'material' ? t('entries.quantity') : t('entries.hours');

  // The quantity wraps to its own line if a long amount or a large font needs the full width.
  const { fontScale } = useWindowDimensions();
  const typedWidth = amount.length * INPUT_FONT_SIZE * CHARACTER_WIDTH_RATIO + 2 * SPACING.lg;
  const amountWidth = Math.max(typedWidth, MIN_AMOUNT_WIDTH) * fontScale;

  return (
    <>
      <View style={styles.row}>
        <View style={[styles.amountColumn, { flexBasis: amountWidth }]}>
          <AmountField
            control={control}
            name="amount"
            label={showsQuantity ? unitPriceLabel : t('entries.amount')}
            errorTexts={{ notPositive: t('entries.negativeHint') }}
            autoFocus={!storedEntry}
            style={styles.input}
          />
        </View>
        {showsQuantity && (
          <View style={[layout.grow, { flexBasis: MIN_QUANTITY_WIDTH * fontScale }]}>
            <TextField
              control={control}
              name="quantity"
              label={quantityLabel}
              inputMode="decimal"
              selectTextOnFocus
              style={styles.input}
            />
          </View>
        )}
      </View>
      {showsQuantity && pricing.ok && (
        <AmountRow label={t('entries.amount')} amount={pricing.value.amountMinor} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  amountColumn: { flexGrow: 3, flexShrink: 1 },
  input: { fontSize: INPUT_FONT_SIZE, fontWeight: '600' },
});
