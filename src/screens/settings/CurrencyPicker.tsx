import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { PickerSheet } from '../../ui/dialogs/PickerSheet';
import { ListRow } from '../../ui/ListRow';
import { CURRENCY_CODES } from '../../values/currency';
import { containsSearchTerms } from '../../values/foldedText';

interface CurrencyPickerProps {
  onSelect: (currencyCode: string) => void;
  onDismiss: () => void;
}

export function CurrencyPicker({ onSelect, onDismiss }: CurrencyPickerProps) {
  const { t } = useTranslation();
  function selectCurrency(currencyCode: string) {
    onDismiss();
    onSelect(currencyCode);
  }
  return (
    <PickerSheet title={t('settings.currency')} onDismiss={onDismiss}>
      {(searchText) => (
        <FlashList
          data={CURRENCY_CODES.filter((code) => containsSearchTerms(code, searchText))}
          keyboardShouldPersistTaps="handled"
          renderItem={({ item }) => <ListRow title={item} onPress={() => selectCurrency(item)} />}
        />
      )}
    </PickerSheet>
  );
}
