import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../i18n/textDirection';
import { toggleMember } from '../values/collections';
import { Chip } from './Chip';
import { Dialog } from './dialogs/Dialog';
import type { Option } from './dialogs/OptionDialog';
import { CheckboxRow } from './fields/CheckboxField';

interface MultiSelectChipProps<Value> {
  /** Also the chip's text while nothing is selected. */
  title: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

export function MultiSelectChip<Value extends string>({
  title,
  options,
  values,
  onChange,
}: MultiSelectChipProps<Value>) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const selectedOptions = options.filter((option) => values.includes(option.value));
  return (
    <>
      <Chip
        trailingIcon="menu-down"
        label={joinDetails(selectedOptions.map((option) => option.label)) || title}
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog title={title} dismissLabel={t('common.done')} onDismiss={() => setIsOpen(false)}>
          {options.map(({ value, label }) => (
            <CheckboxRow
              key={value}
              label={label}
              isChecked={values.includes(value)}
              onChange={() => onChange(toggleMember(values, value))}
            />
          ))}
        </Dialog>
      )}
    </>
  );
}
