import type { FieldValues } from 'react-hook-form';
import { useWatch } from 'react-hook-form';
import { useLocalization } from '../../hooks/contexts';
import { parseAmount } from '../../values/money';
import { TextField, type TextFieldProps } from './TextField';

/** A money field whose hint shows how the typed text was parsed. */
export function AmountField<Form extends FieldValues>(props: Omit<TextFieldProps<Form>, 'hint'>) {
  const { t, amountFormat, formatMoney } = useLocalization();
  const typedText: string = useWatch({ control: props.control, name: props.name });
  const amount = parseAmount(typedText, amountFormat);
  const hint = amount.ok
    ? t('form.amountReadAs', { amount: formatMoney(amount.value) })
    : t('form.amountCurrency', { currency: amountFormat.currencyCode });
  return <TextField {...props} inputMode="decimal" selectTextOnFocus hint={hint} />;
}
