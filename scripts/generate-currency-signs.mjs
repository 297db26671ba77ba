// Writes the signs that CLDR knows for each ISO 4217 currency. Hermes cannot list them at run time.
import { writeFileSync } from 'node:fs';
import currencyCodes from 'currency-codes';

const LANGUAGES =
  'en it es pt fr de nl pl ro cs hu el sv da nb fi tr uk ru ar he fa hi th vi id ja ko zh zh-Hant'.split(
    ' ',
  );

function listSigns(currency) {
  const homeLocale = new Intl.Locale(`und-${currency.slice(0, 2)}`).maximize().toString();
  const signs = [...LANGUAGES, homeLocale].flatMap((locale) =>
    ['symbol', 'narrowSymbol'].map((currencyDisplay) =>
      new Intl.NumberFormat(locale, { style: 'currency', currency, currencyDisplay })
        .formatToParts(1)
        .find((part) => part.type === 'currency')
        .value.replace(/\p{Cf}/gu, ''),
    ),
  );
  return [...new Set(signs)].filter((sign) => sign !== currency && sign !== '');
}

const signsByCode = Object.fromEntries(
  currencyCodes.codes().map((code) => [code, listSigns(code)]),
);
writeFileSync('src/values/currencySigns.json', JSON.stringify(signsByCode));
