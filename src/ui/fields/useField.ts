import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../i18n/errorText';
import { decodeFieldError } from '../../values/fieldError';

export interface FieldProps<Form extends FieldValues, Value> {
  control: Control<Form, unknown, Form>;
  name: FieldPathByValue<Form, Value>;
  label: string;
  hint?: string;
}

/** Binds one form field, and translates its validation error. */
export function useField<Form extends FieldValues, Value>({
  control,
  name,
}: Pick<FieldProps<Form, Value>, 'control' | 'name'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function translateMessage(message: string): string {
    const fieldError = decodeFieldError(message);
    return fieldError ? describeFieldError(t, fieldError) : t('validation.required');
  }

  return {
    value: field.value as Value,
    setValue: (value: Value) => field.onChange(value),
    inputRef: field.ref,
    error: fieldState.error?.message && translateMessage(fieldState.error.message),
  };
}
