import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useLocalization } from '../../hooks/contexts';
import { joinDetails } from '../../i18n/textDirection';
import { loadNamedCurrencies } from '../../values/currencyNames';
import { CurrencyPicker } from './CurrencyPicker';
import { SettingRow, type SettingProps } from './SettingRow';

export function CurrencyRow({ value, onSelect }: SettingProps<string>) {
  const { t, locale } = useLocalization();
  const { data: currencies = [] } = useQuery({
    queryKey: ['currencies', locale.language.tag],
    queryFn: () => loadNamedCurrencies(locale.language.tag),
    placeholderData: keepPreviousData,
  });
  const currencyName = currencies.find(({ code }) => code === value)?.name;
  return (
    <SettingRow
      icon="cash-multiple"
      title={t('settings.currency')}
      valueText={joinDetails([currencyName, value])}
      renderDialog={(closeDialog) => (
        <CurrencyPicker
          currencies={currencies}
          value={value}
          onSelect={onSelect}
          onDismiss={closeDialog}
        />
      )}
    />
  );
}
