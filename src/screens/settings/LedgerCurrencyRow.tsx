import { useState } from 'react';
import { useLedger, useLocalization, useSettings } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useWrite } from '../../hooks/useWrite';
import { describeError } from '../../i18n/errorText';
import { createFormatter } from '../../i18n/localization';
import { changeCurrency, previewCurrencyChange } from '../../ledger/settings/currencyChange';
import { BusyOverlay } from '../../ui/dialogs/BusyOverlay';
import { CurrencyRow } from './CurrencyRow';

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
      {/* Blocks navigation, so that no form opens with the old minor digits. */}
      {isSaving && <BusyOverlay label={t('currencyChange.saving')} />}
    </>
  );
}
