import { useRef } from 'react';
import { useLocalization } from '../../../hooks/contexts';
import type { Editor } from '../../../hooks/useEditor';
import {
  hasQuantity,
  parsePricing,
  type EntryForm,
  type Pricing,
} from '../../../ledger/entries/form';
import { formatAmountInput } from '../../../values/money';

type PricingMode = Pick<EntryForm, 'type' | 'isHourly'>;
type PricingText = Pick<EntryForm, 'amount' | 'quantity'>;

/**
 * Returns a function that changes the type or the hourly option without changing the entry's
 * total. Hiding the quantity multiplies it into the amount, and showing it again reverses that.
 */
export function usePricingMode(form: Editor<EntryForm>['form'], storedPricing?: Pricing) {
  const { amountFormat } = useLocalization();
  const hiddenPricing = useRef<(PricingText & { total: string }) | null>(null);

  function setPricingText({ amount, quantity }: PricingText) {
    form.setValue('amount', amount);
    form.setValue('quantity', quantity);
  }

  function hideQuantity(values: EntryForm) {
    form.clearErrors('quantity');
    const pricing = parsePricing(values, amountFormat, storedPricing);
    if (!pricing.ok) return;
    const total = formatAmountInput(pricing.value.amountMinor, amountFormat);
    hiddenPricing.current = { amount: values.amount, quantity: values.quantity, total };
    setPricingText({ amount: total, quantity: '1' });
  }

  function restoreQuantity({ amount }: EntryForm) {
    if (hiddenPricing.current?.total === amount) setPricingText(hiddenPricing.current);
  }

  return (mode: PricingMode): void => {
    const values = form.getValues();
    if (hasQuantity(values) && !hasQuantity(mode)) hideQuantity(values);
    if (!hasQuantity(values) && hasQuantity(mode)) restoreQuantity(values);
    form.setValue('type', mode.type, { shouldDirty: true });
    form.setValue('isHourly', mode.isHourly, { shouldDirty: true });
  };
}
