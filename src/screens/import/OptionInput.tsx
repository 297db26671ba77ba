import { useState } from 'react';
import { OptionDialog, type Option } from '../../ui/dialogs/OptionDialog';
import { SelectInput } from '../../ui/fields/SelectInput';

interface OptionInputProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSelect: (value: Value) => void;
}

export function OptionInput<Value extends string>({
  label,
  ...listProps
}: OptionInputProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = listProps.options.find((option) => option.value === listProps.value);
  return (
    <>
      <SelectInput
        label={label}
        valueText={selectedOption?.label ?? null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <OptionDialog {...listProps} title={label} onDismiss={() => setIsOpen(false)} />}
    </>
  );
}
