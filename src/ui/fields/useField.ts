import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { describeFieldError } from '../../i18n/errorText';
import { decodeFieldError, type FieldErrorCode } from '../../values/fieldError';

export interface FieldProps<Form extends FieldValues, Value> {
  control: Control<Form, unknown, Form>;
  name: FieldPathByValue<Form, Value>;
  label: string;
  hint?: string;
  /** Replaces the standard text of these errors. */
  errorTexts?: Partial<Record<FieldErrorCode, string>>;
}

/** Binds one form field, and translates its validation error. */
export function useField<Form extends FieldValues, Value>({
  control,
  name,
  errorTexts,
}: Pick<FieldProps<Form, Value>, 'control' | 'name' | 'errorTexts'>) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });

  function translateMessage(message: string): string {
    const fieldError = decodeFieldError(message);
    if (!fieldError) return t('validation.required');
    return errorTexts?.[fieldError.code] ?? describeFieldError(t, fieldError);
  }

  return {
    value: field.value as Value,
    setValue: (value: Value) => field.onChange(value),
    inputRef: field.ref,
    isDirty: fieldState.isDirty,
    error: fieldState.error?.message && translateMessage(fieldState.error.message),
  };
}
