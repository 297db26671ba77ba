import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocalization } from '../../../hooks/contexts';
import { useDebouncedSearch } from '../../../hooks/useDebouncedSearch';
import { useRead } from '../../../hooks/useRead';
import { joinDetails } from '../../../i18n/textDirection';
import { supportsHours } from '../../../ledger/entries/form';
import {
  listDescriptionSuggestions,
  type DescriptionSuggestion,
} from '../../../ledger/entries/suggestions';
import { Chip, ChipBar } from '../../../ui/Chip';
import { TextField } from '../../../ui/fields/TextField';
import { formatAmountInput } from '../../../values/money';
import type { EntryFieldProps } from './EntryFields';

export function DescriptionField({ form }: EntryFieldProps) {
  const { t, amountFormat, formatMoney } = useLocalization();
  const { control } = form;
  const [type, typedText] = useWatch({ control, name: ['type', 'description'] });
  // Text that was loaded or taken from a suggestion needs no suggestions.
  const [acceptedText, setAcceptedText] = useState(typedText);
  const isAccepted = typedText === acceptedText;
  const search = useDebouncedSearch(isAccepted ? '' : typedText);
  const { data: suggestions = [] } = useRead(listDescriptionSuggestions, { type, search });

  /** Never overwrites a category or an amount that the user has typed. */
  function applySuggestion({ description, category, unitCostMinor }: DescriptionSuggestion) {
    const options = { shouldDirty: true, shouldValidate: true };
    const currentValues = form.getValues();
    setAcceptedText(description);
    form.setValue('description', description, options);
    if (category && currentValues.category === '') form.setValue('category', category, options);
    if (unitCostMinor && currentValues.amount === '') {
      form.setValue('isHourly', supportsHours(type), options);
      form.setValue('amount', formatAmountInput(unitCostMinor, amountFormat), options);
    }
  }

  return (
    <>
      <TextField control={control} name="description" label={t('common.description')} />
      {!isAccepted && suggestions.length > 0 && (
        <ChipBar isInForm>
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion.description}
              label={joinDetails([
                suggestion.description,
                suggestion.category,
                suggestion.unitCostMinor !== null && formatMoney(suggestion.unitCostMinor),
              ])}
              onPress={() => applySuggestion(suggestion)}
            />
          ))}
        </ChipBar>
      )}
    </>
  );
}
