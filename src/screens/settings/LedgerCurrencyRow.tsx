import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useLedger, useLocalization, useSettings } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useWrite } from '../../hooks/useWrite';
import { describeError } from '../../i18n/errorText';
import { createFormatter } from '../../i18n/localization';
import { changeCurrency, previewCurrencyChange } from '../../ledger/settings/currencyChange';
import { Overlay } from '../../ui/dialogs/Overlay';
import { Text } from '../../ui/Text';
import { layout, SPACING } from '../../ui/theme';
import { CurrencyRow } from './CurrencyRow';

function ignoreDismissal(): void {}

/** Blocks navigation while amounts are rescaled, so that no form opens with the old digits. */
function SavingOverlay() {
  const { t } = useLocalization();
  const label = t('currencyChange.saving');
  return (
    <Overlay label={label} onDismiss={ignoreDismissal}>
      <View style={[layout.row, styles.saving]}>
        <ActivityIndicator aria-hidden />
        <Text style={layout.fill}>{label}</Text>
      </View>
    </Overlay>
  );
}

/** Changes the ledger's currency after a warning that amounts are not converted. */
export function LedgerCurrencyRow() {
  const { t, locale, formatMoney } = useLocalization();
  const ledger = useLedger();
  const settings = useSettings();
  const { askConfirmation, showError } = useFeedback();
  const saveCurrency = useWrite(changeCurrency);
  const [isSaving, setIsSaving] = useState(false);

  async function confirmCurrencyChange(currencyCode: string): Promise<void> {
    const preview = await ledger.read(previewCurrencyChange, currencyCode);
    const newSettings = { ...settings, currencyCode, minorDigits: preview.minorDigits };
    const isConfirmed = await askConfirmation({
      title: t('currencyChange.title', { currency: currencyCode }),
      message: t('currencyChange.message', {
        before: formatMoney(preview.amountBefore),
        after: createFormatter(locale, newSettings, t).formatMoney(preview.amountAfter),
      }),
      confirmLabel: t('currencyChange.confirm'),
    });
    if (!isConfirmed) return;
    setIsSaving(true);
    await saveCurrency(currencyCode);
    setIsSaving(false);
  }

  function selectCurrency(currencyCode: string): void {
    if (currencyCode === settings.currencyCode) return;
    confirmCurrencyChange(currencyCode).catch((error: unknown) =>
      showError(describeError(t, error, 'readFailed')),
    );
  }

  return (
    <>
      <CurrencyRow value={settings.currencyCode} onSelect={selectCurrency} />
      {isSaving && <SavingOverlay />}
    </>
  );
}

const styles = StyleSheet.create({
  saving: { padding: SPACING.xl, gap: SPACING.lg },
});
