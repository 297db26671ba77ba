import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useLocalization } from '../../hooks/contexts';
import { isDay, type Day } from '../../values/day';
import { CalendarDialog } from '../dialogs/CalendarDialog';
import type { FieldFrameProps } from './FieldFrame';
import { SelectInput } from './SelectInput';
import { useField, type FieldProps } from './useField';

interface DateInputProps extends FieldFrameProps {
  day: Day | null;
  onSelect: (day: Day) => void;
  onClear?: () => void;
}

export function DateInput({ day, onSelect, ...inputProps }: DateInputProps) {
  const { formatDay } = useLocalization();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <SelectInput
        {...inputProps}
        icon="calendar-outline"
        valueText={day && formatDay(day)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <CalendarDialog
          title={inputProps.label}
          day={day}
          onSelect={onSelect}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

export function DateField<Form extends FieldValues>({
  isOptional,
  ...props
}: FieldProps<Form, string> & { isOptional?: boolean }) {
  const { value, setValue, error } = useField<Form, string>(props);
  return (
    <DateInput
      label={props.label}
      error={error}
      day={isDay(value) ? value : null}
      onSelect={setValue}
      onClear={isOptional ? () => setValue('') : undefined}
    />
  );
}
