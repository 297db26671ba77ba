import { readdirSync } from 'node:fs';
import { expect, test } from 'vitest';
import { LANGUAGES } from '../../src/i18n/languages';
import { resolveLocale } from '../../src/i18n/locale';
import { createNumberFormatter } from '../../src/i18n/numberFormatter';

function buildDeviceLocale(languageTags, decimalSeparator = '.', groupingSeparator = ',') {
  return { languageTags, decimalSeparator, groupingSeparator };
}

test('every catalog file is offered as a language', () => {
  const expectedFileNames = LANGUAGES.map(({ tag }) => `${tag}.json`).sort();
  expect(readdirSync('src/i18n/catalogs').sort()).toEqual(expectedFileNames);
});

test.each([
  [['pt-PT'], 'pt-BR', 'pt-PT'],
  [['zh-TW'], 'zh-Hant', 'zh-TW'],
  [['zh-Hans-HK'], 'zh-Hans', 'zh-Hans-HK'],
  [['zh-Hant-US'], 'zh-Hant', 'zh-Hant-US'],
  [['de-CH'], 'de', 'de-CH'],
  [['nn-NO'], 'nb', 'nn-NO'],
  [['es-419'], 'es', 'es-419'],
  [['ar-EG-u-nu-latn'], 'ar', 'ar-EG'],
  [['ca-ES', 'es-ES'], 'es', 'es-ES'],
  [['sk-SK'], 'en', 'sk-SK'],
  [[], 'en', 'en'],
])('"system" with %j gives the language %s and the formats of %s', (deviceTags, tag, formatTag) => {
  expect(resolveLocale('system', buildDeviceLocale(deviceTags))).toMatchObject({
    language: { tag },
    formatTag,
  });
});

test("a chosen language keeps the device's region for that language", () => {
  expect(resolveLocale('en', buildDeviceLocale(['it-IT', 'en-GB'])).formatTag).toBe('en-GB');
});

test.each([
  [buildDeviceLocale(['de-CH'], '.', '’'), 'CHF', 'CHF\u00a01’234’567.89'],
  [buildDeviceLocale(['hi-IN']), 'INR', '₹12,34,567.89'],
  [buildDeviceLocale(['en-US'], ',', ' '), 'USD', '$1 234 567,89'],
])('"system" formats amounts as the device %j does', (deviceLocale, currencyCode, expectedText) => {
  const settings = { currencyCode, minorDigits: 2, numberStyle: 'system' };
  const { formatMoney } = createNumberFormatter(
    resolveLocale('system', deviceLocale),
    settings,
    '',
  );
  expect(formatMoney(123456789)).toBe(expectedText);
});
