import { memo } from 'react';
import { useWatch } from 'react-hook-form';
import { useLocalization } from '../../../hooks/contexts';
import type { Editor } from '../../../hooks/useEditor';
import type { EntryDraft } from '../../../ledger/entries/draft';
import { type EntryForm } from '../../../ledger/entries/form';
import { DeferredContent } from '../../../ui/DeferredContent';
import { CheckboxField, CheckboxInput } from '../../../ui/fields/CheckboxField';
import { ChoiceInput } from '../../../ui/fields/ChoiceField';
import { DateField } from '../../../ui/fields/DateField';
import { MoreFields } from '../../../ui/fields/MoreFields';
import { TextField } from '../../../ui/fields/TextField';
import type { EntryType } from '../../../values/enums';
import { ImageInput } from '../../photos/ImageInput';
import { CategoryField } from './CategoryField';
import { DescriptionField } from './DescriptionField';
import { JobField } from './JobField';
import { PricingFields } from './PricingFields';
import { usePricingMode } from './usePricingMode';

export interface EntryFieldProps {
  form: Editor<EntryForm>['form'];
}

const TYPE_ORDER: EntryType[] = ['expense', 'material', 'income', 'payment'];

export const EntryFields = memo(function EntryFields({
  form,
  draft,
}: EntryFieldProps & { draft: EntryDraft }) {
  const { t } = useLocalization();
  const { control } = form;
  const { storedEntry, receiptFileName } = draft;
  const [type, isRefund, isHourly, receipt] = useWatch({
    control,
    name: ['type', 'isRefund', 'isHourly', 'receipt'],
  });
  const setPricingMode = usePricingMode(form, storedEntry);
  const typeOptions = TYPE_ORDER.map((value) => ({ value, label: t(`entryType.${value}`) }));
  const hourlyField = (
    <CheckboxInput
      label={t('entries.hourly')}
      isChecked={isHourly}
      onChange={(isChecked) => setPricingMode({ type, isHourly: isChecked })}
    />
  );
  const isHourlyExpense = isHourly && type === 'expense';

  return (
    <>
      <ChoiceInput
        label={t('entries.type')}
        hint={t(`entries.typeHint.${type}`)}
        options={typeOptions}
        value={type}
        onSelect={(nextType) => setPricingMode({ type: nextType, isHourly })}
      />
      <PricingFields form={form} storedEntry={storedEntry} />
      {type === 'income' && hourlyField}
      {!storedEntry && type === 'income' && !isRefund && (
        <CheckboxField
          control={control}
          name="isPaidNow"
          label={t('entries.paidNow')}
          hint={t('entries.paidNowHint')}
        />
      )}
      <JobField form={form} />
      <DescriptionField form={form} />
      {/* In a new entry, the keyboard covers these fields. */}
      <DeferredContent>
        <CategoryField form={form} />
        <DateField control={control} name="date" label={t('common.date')} />
        <ImageInput
          label={t('entries.receipt')}
          image={receipt ?? { kind: 'none' }}
          checksLimit={!receiptFileName}
          onChange={(image) => form.setValue('receipt', image, { shouldDirty: true })}
        />
        <MoreFields hasValue={isRefund || isHourlyExpense || form.getValues().reference !== ''}>
          {type === 'expense' && hourlyField}
          <CheckboxField
            control={control}
            name="isRefund"
            label={t('entries.refund')}
            hint={t(`entries.refundHint.${type}`)}
          />
          <TextField
            control={control}
            name="reference"
            label={t('entries.reference')}
            hint={t('entries.referenceHint')}
            autoCorrect={false}
          />
        </MoreFields>
      </DeferredContent>
    </>
  );
});
