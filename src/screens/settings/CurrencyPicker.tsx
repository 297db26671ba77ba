import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../i18n/textDirection';
import { AppIcon } from '../../ui/AppIcon';
import { PickerSheet } from '../../ui/dialogs/PickerSheet';
import { ListRow } from '../../ui/ListRow';
import { EmptyState } from '../../ui/EmptyState';
import { useAppTheme } from '../../ui/theme';
import { listCurrencySigns } from '../../values/currency';
import { searchCurrencies, type NamedCurrency } from '../../values/currencyNames';
import type { SettingProps } from './SettingRow';

interface CurrencyPickerProps extends SettingProps<string> {
  currencies: readonly NamedCurrency[];
  onDismiss: () => void;
}

export function CurrencyPicker({ currencies, value, onSelect, onDismiss }: CurrencyPickerProps) {
  const { t } = useTranslation();
  const { colors } = useAppTheme();

  function renderCurrency({ code, name }: NamedCurrency) {
    const [, mainSign] = listCurrencySigns(code);
    return (
      <ListRow
        title={name}
        subtitle={joinDetails([code, mainSign])}
        trailing={code === value && <AppIcon name="check" color={colors.primary} />}
        onPress={() => {
          onDismiss();
          onSelect(code);
        }}
      />
    );
  }

  return (
    <PickerSheet title={t('settings.currency')} onDismiss={onDismiss}>
      {(searchText) => (
        <FlashList
          // Remounting resets the scroll offset, so the best match is visible.
          key={searchText}
          data={searchCurrencies(currencies, searchText, value)}
          keyExtractor={({ code }) => code}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => renderCurrency(item)}
          ListEmptyComponent={<EmptyState icon="magnify" message={t('picker.noMatch')} />}
        />
      )}
    </PickerSheet>
  );
}
