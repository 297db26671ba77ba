import { useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useRead } from '../../hooks/useRead';
import { findRecordName } from '../../ledger/recordNames';
import { SelectInput } from '../../ui/fields/SelectInput';
import { useField, type FieldProps } from '../../ui/fields/useField';
import { ClientPicker } from './ClientPicker';

export function ClientField<Form extends FieldValues>({
  onClientChange,
  ...props
}: FieldProps<Form, string> & { onClientChange?: () => void }) {
  const { value, setValue, error } = useField<Form, string>(props);
  const { data: clientName = null } = useRead(findRecordName, { kind: 'client', id: value });
  const [isOpen, setIsOpen] = useState(false);

  function selectClient(clientId: string) {
    setValue(clientId);
    if (clientId !== value) onClientChange?.();
  }

  return (
    <>
      <SelectInput
        label={props.label}
        error={error}
        valueText={clientName}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientPicker canCreate onSelect={selectClient} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
