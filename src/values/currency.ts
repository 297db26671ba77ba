import currencies from './currencyData/currencies.json';

const currencyByCode = new Map<string, { digits: number; signs: string[] }>(
  Object.entries(currencies),
);

export const CURRENCY_CODES = [...currencyByCode.keys()];

export function isCurrencyCode(code: string): boolean {
  return currencyByCode.has(code);
}

/** Uses ISO 4217 rather than Intl, whose answer changes between OS releases. */
export function getCurrencyDigits(code: string): number {
  const currency = currencyByCode.get(code);
  if (!currency) throw new RangeError(`Unknown ISO 4217 currency: code=${code}`);
  return currency.digits;
}

/** Returns the ISO code, then every sign that people write for the currency, English first. */
export function listCurrencySigns(code: string): string[] {
  return [code, ...(currencyByCode.get(code)?.signs ?? [])];
}
