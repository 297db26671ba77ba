import { listCurrencySigns } from './currency';
import { NAME_LOADERS } from './currencyData/nameLoaders';
import { containsSearchTerms, foldText } from './foldedText';

export interface NamedCurrency {
  code: string;
  name: string;
}

/** Returns every currency, sorted by its name in the language of `languageTag`. */
export async function loadNamedCurrencies(languageTag: string): Promise<NamedCurrency[]> {
  const loadNames = NAME_LOADERS[languageTag];
  if (!loadNames) throw new RangeError(`No generated currency names: languageTag=${languageTag}`);
  const { default: nameByCode } = await loadNames();
  return Object.entries(nameByCode).map(([code, name]) => ({ code, name }));
}

/**
 * Filters by code, name and sign. Currencies whose code or sign equals `query` come first, and
 * `preferredCode` comes first among equals.
 */
export function searchCurrencies(
  currencies: readonly NamedCurrency[],
  query: string,
  preferredCode: string,
): NamedCurrency[] {
  const foldedQuery = foldText(query.trim());
  const exactMatches: NamedCurrency[] = [];
  const partialMatches: NamedCurrency[] = [];
  for (const currency of currencies) {
    const signs = listCurrencySigns(currency.code);
    if (!containsSearchTerms([currency.name, ...signs].join(' '), query)) continue;
    const isExactMatch = signs.some((sign) => foldText(sign) === foldedQuery);
    const matches = isExactMatch ? exactMatches : partialMatches;
    if (currency.code === preferredCode) matches.unshift(currency);
    else matches.push(currency);
  }
  return [...exactMatches, ...partialMatches];
}
