import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/contexts';
import { useWrite } from '../../hooks/useWrite';
import { LANGUAGES } from '../../i18n/languages';
import { updatePreferences } from '../../ledger/settings/commands';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { LanguageDialog } from './LanguageDialog';
import { RecordsSection } from './RecordsSection';
import { SettingRow } from './SettingRow';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { language, businessName } = useSettings();
  const savePreferences = useWrite(updatePreferences);
  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent>
        <SettingsSection title={t('settings.formats')}>
          <SettingRow
            icon="translate"
            title={t('settings.language')}
            valueText={
              LANGUAGES.find(({ tag }) => tag === language)?.nativeName ??
              t('settings.systemLanguage')
            }
            dialog={LanguageDialog}
            value={language}
            onSelect={(tag) => void savePreferences({ language: tag })}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.business')}>
          <ListRow
            icon="card-account-details-outline"
            title={t('businessDetails.title')}
            subtitle={businessName ?? t('businessDetails.purpose')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
        </SettingsSection>
        <RecordsSection />
        <Notice message={t('settings.noAdvice')} />
      </ScrollContent>
    </Screen>
  );
}
