import { resolveLocale } from '../../src/i18n/locale';
import { loadLocalization } from '../../src/i18n/localization';
import { getCurrencyDigits } from '../../src/values/currency';

const DEVICE_LOCALE = { languageTags: ['en-IE'], decimalSeparator: '.', groupingSeparator: ',' };

export function loadTestLocalization({ language = 'en', currencyCode = 'EUR', ...settings } = {}) {
  return loadLocalization(resolveLocale(language, DEVICE_LOCALE), {
    currencyCode,
    minorDigits: getCurrencyDigits(currencyCode),
    numberStyle: 'system',
    dateFormat: 'DMY',
    ...settings,
  });
}
