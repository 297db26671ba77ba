import { listCurrencySigns } from './currency';
import { formatDecimal, normalizeNumberText, parseDecimal, type DecimalMark } from './decimal';
import { failParse, type ParseResult } from './fieldError';

/** An integer count of minor currency units, or NaN for a total that is too large to be exact. */
export type Minor = number & { readonly brand: 'Minor' };

export interface AmountFormat {
  currencyCode: string;
  minorDigits: number;
  decimalMark: DecimalMark;
}

export const MAX_AMOUNT_MINOR = 10_000_000_000_000;
export const ZERO_MINOR = 0 as Minor;

/**
 * SQLite returns integers above 2^53 rounded. They become NaN here, which propagates through
 * arithmetic, so a screen shows an error for that one figure and the records stay editable.
 */
export function toMinor(value: number): Minor {
  return (Number.isSafeInteger(value) ? value : NaN) as Minor;
}

export function sumMinor(amounts: readonly Minor[]): Minor {
  return amounts.reduce((total, amount) => toMinor(total + amount), ZERO_MINOR);
}

export function subtractMinor(minuend: Minor, subtrahend: Minor): Minor {
  return toMinor(minuend - subtrahend);
}

export function negateMinor(amount: Minor): Minor {
  return subtractMinor(ZERO_MINOR, amount);
}

function stripCurrencySign(text: string, currencyCode: string): string {
  if (/^[\d., ]*$/.test(text)) return text;
  const lowercaseText = text.toLowerCase();
  const signs = listCurrencySigns(currencyCode)
    .map((sign) => normalizeNumberText(sign).toLowerCase())
    .sort((first, second) => second.length - first.length);
  for (const sign of signs) {
    if (lowercaseText.startsWith(sign)) return lowercaseText.slice(sign.length);
    if (lowercaseText.endsWith(sign)) return lowercaseText.slice(0, -sign.length);
  }
  return text;
}

/** Parses a typed amount from 0 to MAX_AMOUNT_MINOR, with an optional sign of the currency. */
export function parseAmount(typedText: string, format: AmountFormat): ParseResult<Minor> {
  const text = stripCurrencySign(normalizeNumberText(typedText), format.currencyCode);
  if (/\p{Sc}/u.test(text)) return failParse('otherCurrency');
  const decimalFormat = { scale: format.minorDigits, decimalMark: format.decimalMark };
  const result = parseDecimal(text, decimalFormat, MAX_AMOUNT_MINOR);
  return result.ok ? { ok: true, value: toMinor(result.value) } : result;
}

/** Returns field text that `parseAmount` reads back as the same amount; "" for null. */
export function formatAmountInput(amount: Minor | null, format: AmountFormat): string {
  return amount === null ? '' : formatDecimal(amount, format.minorDigits, format.decimalMark);
}
