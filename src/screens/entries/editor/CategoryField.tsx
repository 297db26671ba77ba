import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useRead } from '../../../hooks/useRead';
import { listCategories } from '../../../ledger/entries/suggestions';
import { Chip, ChipBar } from '../../../ui/Chip';
import { TextField } from '../../../ui/fields/TextField';
import { containsSearchTerms } from '../../../values/foldedText';
import type { EntryFieldProps } from './EntryFields';

const MAX_SUGGESTIONS = 6;

export function CategoryField({ form }: EntryFieldProps) {
  const { t } = useTranslation();
  const { control } = form;
  const [type, typedText] = useWatch({ control, name: ['type', 'category'] });
  const { data: categories = [] } = useRead(listCategories, type);
  const suggestions = categories
    .filter((category) => category !== typedText && containsSearchTerms(category, typedText))
    .slice(0, MAX_SUGGESTIONS);
  const selectCategory = (category: string) =>
    form.setValue('category', category, { shouldDirty: true });

  return (
    <>
      <TextField control={control} name="category" label={t('entries.category')} />
      {suggestions.length > 0 && (
        <ChipBar isInForm>
          {suggestions.map((category) => (
            <Chip key={category} label={category} onPress={() => selectCategory(category)} />
          ))}
        </ChipBar>
      )}
    </>
  );
}
