import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Editor } from '../../../hooks/useEditor';
import { supportsHours, type EntryForm } from '../../../ledger/entries/form';
import { CheckboxField } from '../../../ui/fields/CheckboxField';
import { ChoiceField } from '../../../ui/fields/ChoiceField';
import { DateField } from '../../../ui/fields/DateField';
import { MoreFields } from '../../../ui/fields/MoreFields';
import { TextField } from '../../../ui/fields/TextField';
import type { EntryType } from '../../../values/enums';
import { CategoryField } from './CategoryField';
import { DescriptionField } from './DescriptionField';
import { JobField } from './JobField';
import { PricingFields } from './PricingFields';

export interface EntryFieldProps {
  form: Editor<EntryForm>['form'];
}

const TYPE_ORDER: EntryType[] = ['expense', 'material', 'income', 'payment'];

export function EntryFields({ form, isNewEntry }: EntryFieldProps & { isNewEntry: boolean }) {
  const { t } = useTranslation();
  const { control } = form;
  const [type, isRefund, isHourly] = useWatch({ control, name: ['type', 'isRefund', 'isHourly'] });
  const typeOptions = TYPE_ORDER.map((value) => ({ value, label: t(`entryType.${value}`) }));

  return (
    <>
      <ChoiceField
        control={control}
        name="type"
        label={t('entries.type')}
        hint={t(`entries.typeHint.${type}`)}
        options={typeOptions}
      />
      <PricingFields form={form} />
      <JobField form={form} />
      {isNewEntry && type === 'income' && !isRefund && (
        <CheckboxField
          control={control}
          name="isPaidNow"
          label={t('entries.paidNow')}
          hint={t('entries.paidNowHint')}
        />
      )}
      <DescriptionField form={form} />
      <CategoryField form={form} />
      <DateField control={control} name="date" label={t('common.date')} />
      <MoreFields hasValue={isRefund || isHourly || form.getValues().reference !== ''}>
        {supportsHours(type) && (
          <CheckboxField control={control} name="isHourly" label={t('entries.hourly')} />
        )}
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
    </>
  );
}
