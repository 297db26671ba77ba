import { useState, type ComponentType } from 'react';
import type { IconName } from '../../ui/AppIcon';
import { ListRow } from '../../ui/ListRow';
import type { SettingDialogProps } from './settingDialogProps';

interface SettingRowProps<Value> extends Omit<SettingDialogProps<Value>, 'onDismiss'> {
  icon: IconName;
  title: string;
  valueText: string;
  dialog: ComponentType<SettingDialogProps<Value>>;
}

/** Shows a setting's value, and opens `dialog` to change it. */
export function SettingRow<Value>({
  icon,
  title,
  valueText,
  dialog: SettingDialog,
  value,
  onSelect,
}: SettingRowProps<Value>) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow icon={icon} title={title} subtitle={valueText} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <SettingDialog value={value} onSelect={onSelect} onDismiss={() => setIsOpen(false)} />
      )}
    </>
  );
}
