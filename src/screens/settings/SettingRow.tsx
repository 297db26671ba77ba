import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/textDirection';
import { type IconName } from '../../ui/AppIcon';
import { OptionDialog, type Option } from '../../ui/dialogs/OptionDialog';
import { ListRow } from '../../ui/ListRow';

export interface SettingProps<Value> {
  value: Value;
  onSelect: (value: Value) => void;
}

interface SettingRowProps {
  icon: IconName;
  title: string;
  valueText: string;
  renderDialog: (closeDialog: () => void) => ReactNode;
}

/** Shows a setting's value, and opens a dialog to change it. */
export function SettingRow({ icon, title, valueText, renderDialog }: SettingRowProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListRow
        aria-label={t('common.labelledValue', { label: title, value: valueText })}
        icon={icon}
        title={title}
        subtitle={valueText}
        trailingIcon="menu-down"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && renderDialog(() => setIsOpen(false))}
    </>
  );
}

interface OptionSettingRowProps<Value>
  extends SettingProps<Value>, Pick<SettingRowProps, 'icon' | 'title'> {
  options: readonly Option<Value>[];
}

export function OptionSettingRow<Value extends string>({
  icon,
  ...dialogProps
}: OptionSettingRowProps<Value>) {
  const { title, options, value } = dialogProps;
  const selectedOption = options.find((option) => option.value === value);
  return (
    <SettingRow
      icon={icon}
      title={title}
      valueText={joinDetails([selectedOption?.label, selectedOption?.description])}
      renderDialog={(closeDialog) => <OptionDialog {...dialogProps} onDismiss={closeDialog} />}
    />
  );
}
