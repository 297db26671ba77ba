import { expect, test } from 'vitest';
import { LANGUAGES } from '../../src/i18n/languages';
import { CURRENCY_CODES, getCurrencyDigits, isCurrencyCode } from '../../src/values/currency';
import { loadNamedCurrencies, searchCurrencies } from '../../src/values/currencyNames';

async function searchCodes(languageTag, query, preferredCode = 'EUR') {
  const currencies = await loadNamedCurrencies(languageTag);
  return searchCurrencies(currencies, query, preferredCode).map(({ code }) => code);
}

test.each(Object.entries({ JPY: 0, HUF: 2, IDR: 2, XCG: 2, ZWG: 2, KWD: 3 }))(
  '%s has %i minor digits',
  (code, expectedDigits) => {
    expect(getCurrencyDigits(code)).toBe(expectedDigits);
  },
);

test('metals, funds and test codes are not currencies', () => {
  expect(['XAU', 'CLF', 'USN', 'XDR', 'XTS', 'XXX'].filter(isCurrencyCode)).toEqual([]);
});

test.each(LANGUAGES)('$tag has a name for every currency', async ({ tag }) => {
  expect((await searchCodes(tag, '')).sort()).toEqual(CURRENCY_CODES);
});

test.each([
  ['en', 'chf', 'CHF'],
  ['en', 'ron', 'RON'],
  ['en', '₹', 'INR'],
  ['en', 'zł', 'PLN'],
  ['en', 'dollar canad', 'CAD'],
  ['it', 'sterlina brit', 'GBP'],
  ['de', 'danische', 'DKK'],
  ['ja', '日本円', 'JPY'],
])('in %s, the first result for "%s" is %s', async (languageTag, query, expectedCode) => {
  expect((await searchCodes(languageTag, query))[0]).toBe(expectedCode);
});

test('the preferred currency is listed first', async () => {
  expect((await searchCodes('en', '', 'SEK'))[0]).toBe('SEK');
});
