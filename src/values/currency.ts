import { data as iso4217 } from 'currency-codes';
import currencySigns from './currencySigns.json';

const signsByCode: Record<string, string[] | undefined> = currencySigns;
const digitsByCode = new Map(iso4217.map(({ code, digits }) => [code, digits]));

export const CURRENCY_CODES = [...digitsByCode.keys()];

export function isCurrencyCode(code: string): boolean {
  return digitsByCode.has(code);
}

/** Uses ISO 4217 rather than Intl, whose answer changes between OS releases. */
export function getCurrencyDigits(code: string): number {
  const digits = digitsByCode.get(code);
  if (digits === undefined) throw new RangeError(`Unknown ISO 4217 currency: code=${code}`);
  return digits;
}

/** Returns the ISO code and every sign that people write for the currency. */
export function listCurrencySigns(code: string): string[] {
  return [code, ...(signsByCode[code] ?? [])];
}
