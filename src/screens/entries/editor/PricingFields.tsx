import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useLocalization } from '../../../hooks/contexts';
import { hasQuantity, parsePricing } from '../../../ledger/entries/form';
import type { Entry } from '../../../ledger/entries/queries';
import { AmountField } from '../../../ui/fields/AmountField';
import { TextField } from '../../../ui/fields/TextField';
import { SPACING } from '../../../ui/theme';
import { AmountRow } from '../../../ui/ValueRow';
import type { EntryFieldProps } from './EntryFields';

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

  return (
    <>
      <View style={styles.row}>
        <View style={styles.amountColumn}>
          <AmountField
            control={control}
            name="amount"
            label={showsQuantity ? unitPriceLabel : t('entries.amount')}
            autoFocus={!storedEntry}
            style={styles.input}
          />
        </View>
        {showsQuantity && (
          <View style={styles.quantityColumn}>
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
  amountColumn: { flexGrow: 3, flexBasis: 170 },
  quantityColumn: { flexGrow: 1, flexBasis: 100 },
  input: { fontSize: 24, fontWeight: '600' },
});
