import { useTranslation } from 'react-i18next';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent>
        <Notice message={t('settings.noAdvice')} />
      </ScrollContent>
    </Screen>
  );
}
