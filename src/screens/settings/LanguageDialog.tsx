import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../../i18n/languages';
import { OptionDialog } from '../../ui/dialogs/OptionDialog';
import type { SettingDialogProps } from './settingDialogProps';

export function LanguageDialog(props: SettingDialogProps<string>) {
  const { t } = useTranslation();
  const options = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map(({ tag, nativeName }) => ({ value: tag, label: nativeName })),
  ];
  return <OptionDialog {...props} title={t('settings.language')} options={options} />;
}
