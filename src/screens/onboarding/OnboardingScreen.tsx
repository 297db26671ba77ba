import { useState } from 'react';
import { useLocalization, usePorts, useSettings, useToday } from '../../hooks/contexts';
import { useWrite } from '../../hooks/useWrite';
import { createDateFormatter, detectDateOrder } from '../../i18n/dateFormatter';
import { completeOnboarding } from '../../ledger/settings/commands';
import { useStackNavigation } from '../../navigation/routes';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { OptionDialog } from '../../ui/dialogs/OptionDialog';
import { SelectInput } from '../../ui/fields/SelectInput';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScrollContent } from '../../ui/ScrollContent';
import { isCurrencyCode } from '../../values/currency';
import { DATE_FORMATS, type DateFormat } from '../../values/enums';
import { CurrencyPicker } from '../settings/CurrencyPicker';

export function OnboardingScreen() {
  const { t, locale } = useLocalization();
  const navigation = useStackNavigation();
  const { device } = usePorts();
  const settings = useSettings();
  const today = useToday();
  const saveSettings = useWrite(completeOnboarding);
  const [currencyCode, setCurrencyCode] = useState(() => {
    const deviceCurrency = device.getLocale().currencyCode ?? '';
    return isCurrencyCode(deviceCurrency) ? deviceCurrency : settings.currencyCode;
  });
  const [dateFormat, setDateFormat] = useState<DateFormat>(() => detectDateOrder(locale.formatTag));
  const [isCurrencyOpen, setIsCurrencyOpen] = useState(false);
  const [isDateFormatOpen, setIsDateFormatOpen] = useState(false);
  const dateOptions = DATE_FORMATS.map((value) => ({
    value,
    label: t(`settings.dateFormats.${value}`),
    description: createDateFormatter(locale.formatTag, value).formatDay(today),
  }));

  return (
    <Screen
      title={t('onboarding.title')}
      footer={
        <>
          <Button
            mode="filled"
            label={t('onboarding.start')}
            onPress={() => void saveSettings({ currencyCode, dateFormat })}
          />
          <Button
            label={t('settings.restoreBackup')}
            onPress={() => navigation.navigate('Restore')}
          />
        </>
      }
    >
      <ScrollContent>
        <Card isList>
          <ListRow
            icon="cellphone-lock"
            title={t('onboarding.privacyTitle')}
            subtitle={t('onboarding.privacy')}
          />
          <ListRow
            icon="notebook-outline"
            title={t('common.recordKeepingOnly')}
            subtitle={t('settings.noAdvice')}
          />
        </Card>
        <SelectInput
          label={t('settings.currency')}
          valueText={currencyCode}
          onPress={() => setIsCurrencyOpen(true)}
        />
        <SelectInput
          label={t('settings.dateFormat')}
          valueText={t(`settings.dateFormats.${dateFormat}`)}
          onPress={() => setIsDateFormatOpen(true)}
        />
      </ScrollContent>
      {isCurrencyOpen && (
        <CurrencyPicker onSelect={setCurrencyCode} onDismiss={() => setIsCurrencyOpen(false)} />
      )}
      {isDateFormatOpen && (
        <OptionDialog
          title={t('settings.dateFormat')}
          options={dateOptions}
          value={dateFormat}
          onSelect={setDateFormat}
          onDismiss={() => setIsDateFormatOpen(false)}
        />
      )}
    </Screen>
  );
}
