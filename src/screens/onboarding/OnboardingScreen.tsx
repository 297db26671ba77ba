import { useState } from 'react';
import { useLocalization, usePorts, useSettings } from '../../hooks/contexts';
import { useWrite } from '../../hooks/useWrite';
import { detectDateOrder } from '../../i18n/dateFormatter';
import { completeOnboarding } from '../../ledger/settings/commands';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { isCurrencyCode } from '../../values/currency';
import type { DateFormat } from '../../values/enums';
import { AppNotices } from '../settings/AppNotices';
import { CurrencyRow } from '../settings/CurrencyRow';
import { DateFormatRow } from '../settings/FormatRows';
import { WelcomeBanner } from './WelcomeBanner';

export function OnboardingScreen() {
  const { t, locale } = useLocalization();
  const navigation = useStackNavigation();
  const { device } = usePorts();
  const settings = useSettings();
  const saveSettings = useWrite(completeOnboarding);
  const [currencyCode, setCurrencyCode] = useState(() => {
    const deviceCurrency = device.getLocale().currencyCode ?? '';
    return isCurrencyCode(deviceCurrency) ? deviceCurrency : settings.currencyCode;
  });
  // The device's own tag gives its date order even if the app lacks that language.
  const [dateFormat, setDateFormat] = useState<DateFormat>(() =>
    detectDateOrder(device.getLocale().languageTags[0] ?? locale.formatTag),
  );

  const footer = (
    <>
      <Button
        mode="filled"
        label={t('onboarding.start')}
        onPress={() => void saveSettings({ currencyCode, dateFormat })}
      />
      <Button label={t('settings.restoreBackup')} onPress={() => navigation.navigate('Restore')} />
    </>
  );
  return (
    <Screen title={t('onboarding.welcome')} footer={footer}>
      <ScrollContent>
        <WelcomeBanner />
        <Card isList>
          <CurrencyRow value={currencyCode} onSelect={setCurrencyCode} />
          <DateFormatRow value={dateFormat} onSelect={setDateFormat} />
        </Card>
        <AppNotices />
      </ScrollContent>
    </Screen>
  );
}
