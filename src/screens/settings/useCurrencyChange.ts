import { useLedger, useLocalization, useSettings } from '../../hooks/contexts';
import { useFeedback } from '../../hooks/useFeedback';
import { useWrite } from '../../hooks/useWrite';
import { describeError } from '../../i18n/errorText';
import { createFormatter } from '../../i18n/localization';
import { changeCurrency, previewCurrencyChange } from '../../ledger/settings/currencyChange';

/** Returns a function that warns that amounts are not converted, then changes the currency. */
export function useCurrencyChange(): (currencyCode: string) => void {
  const { t, locale, formatMoney } = useLocalization();
  const ledger = useLedger();
  const settings = useSettings();
  const { askConfirmation, showError } = useFeedback();
  const saveCurrency = useWrite(changeCurrency);

  async function confirmAndSave(currencyCode: string): Promise<void> {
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
    if (isConfirmed) await saveCurrency(currencyCode);
  }

  return (currencyCode) => {
    if (currencyCode === settings.currencyCode) return;
    confirmAndSave(currencyCode).catch((error: unknown) =>
      showError(describeError(t, error, 'readFailed')),
    );
  };
}
