import { useTranslation } from 'react-i18next';
import { useSettings } from '../../hooks/contexts';
import { useWrite } from '../../hooks/useWrite';
import { updatePreferences } from '../../ledger/settings/commands';
import { useStackNavigation } from '../../navigation/routes';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { AppNotices } from './AppNotices';
import { FinancialYearRow } from './FinancialYearRow';
import { DateFormatRow, LanguageRow, NumberStyleRow } from './FormatRows';
import { LedgerCurrencyRow } from './LedgerCurrencyRow';
import { PlanSection } from './PlanSection';
import { RecordsSection } from './RecordsSection';
import { SettingsSection } from './SettingsSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const settings = useSettings();
  const savePreferences = useWrite(updatePreferences);
  return (
    <Screen title={t('tabs.Settings')}>
      <ScrollContent>
        <SettingsSection title={t('settings.formats')}>
          <LanguageRow
            value={settings.language}
            onSelect={(language) => void savePreferences({ language })}
          />
          <LedgerCurrencyRow />
          <NumberStyleRow
            value={settings.numberStyle}
            onSelect={(numberStyle) => void savePreferences({ numberStyle })}
          />
          <DateFormatRow
            value={settings.dateFormat}
            onSelect={(dateFormat) => void savePreferences({ dateFormat })}
          />
        </SettingsSection>
        <SettingsSection title={t('settings.business')}>
          <ListRow
            icon="card-account-details-outline"
            title={t('businessDetails.title')}
            subtitle={settings.businessName ?? t('businessDetails.purpose')}
            onPress={() => navigation.navigate('BusinessDetails')}
          />
          <FinancialYearRow
            value={settings.financialYearStart}
            onSelect={(financialYearStart) => void savePreferences({ financialYearStart })}
          />
        </SettingsSection>
        <RecordsSection />
        <PlanSection />
        <AppNotices />
      </ScrollContent>
    </Screen>
  );
}
