import fc from 'fast-check';
import { expect, test } from 'vitest';
import { formatDecimal } from '../../src/values/decimal';
import {
  formatAmountInput,
  MAX_AMOUNT_MINOR,
  parseAmount,
  subtractMinor,
  sumMinor,
} from '../../src/values/money';
import { calculateLineTotal, formatQuantityInput, parseQuantity } from '../../src/values/quantity';
import { calculateMarginPermille } from '../../src/values/totals';
import { EUR_FORMAT } from '../support/records';

const amountArbitrary = fc.integer({ min: 0, max: MAX_AMOUNT_MINOR });
const decimalMarkArbitrary = fc.constantFrom('.', ',');

test('an amount formatted for a field parses back to itself', () => {
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.integer({ min: 0, max: 4 }),
      decimalMarkArbitrary,
      (amount, minorDigits, decimalMark) => {
        const format = { currencyCode: 'EUR', minorDigits, decimalMark };
        expect(parseAmount(formatAmountInput(amount, format), format)).toEqual({
          ok: true,
          value: amount,
        });
      },
    ),
    { numRuns: 1000 },
  );
});

test('an amount as any locale prints it parses back to itself', () => {
  const locales = ['en-US', 'de-DE', 'fr-FR', 'de-CH', 'en-IN', 'ar-EG', 'fa-IR', 'bn-BD', 'sv-SE'];
  fc.assert(
    fc.property(
      amountArbitrary,
      fc.constantFrom(...locales),
      decimalMarkArbitrary,
      (amount, locale, decimalMark) => {
        const text = new Intl.NumberFormat(locale, { style: 'currency', currency: 'EUR' }).format(
          formatDecimal(amount, 2),
        );
        expect(parseAmount(text, { ...EUR_FORMAT, decimalMark })).toEqual({
          ok: true,
          value: amount,
        });
      },
    ),
    { numRuns: 500 },
  );
});

test.each([
  ['0,123', 'tooManyDecimals'],
  ['12.345', 'tooManyDecimals'],
  ['01,234.00', 'invalidGrouping'],
  ['12,34,56', 'invalidGrouping'],
  ['1,234.567,8', 'invalidGrouping'],
  ['12 50', 'invalidGrouping'],
  ['$40', 'otherCurrency'],
  ['2²', 'notANumber'],
  ['.', 'notANumber'],
  ['€-5', 'notPositive'],
  ['9'.repeat(400), 'numberTooLarge'],
])('"%s" in a EUR ledger is refused as %s', (text, code) => {
  expect(parseAmount(text, EUR_FORMAT)).toMatchObject({ ok: false, error: { code } });
});

test.each([
  ['１２．５', 1250],
  ['१२.५०', 1250],
  ['eur 7', 700],
  ['1’234.5', 123450],
])('"%s" parses as %i minor units', (text, value) => {
  expect(parseAmount(text, EUR_FORMAT)).toEqual({ ok: true, value });
});

test('a quantity formatted for a field parses back to itself', () => {
  const quantityArbitrary = fc
    .tuple(fc.integer({ min: 1, max: 99_999 }), fc.integer({ min: 0, max: 6 }))
    .map(([digits, exponent]) => digits * 10 ** exponent);
  fc.assert(
    fc.property(quantityArbitrary, decimalMarkArbitrary, (quantityMilli, decimalMark) => {
      const text = formatQuantityInput(quantityMilli, decimalMark);
      expect(parseQuantity(text, decimalMark)).toEqual({ ok: true, value: quantityMilli });
    }),
    { numRuns: 1000 },
  );
});

test('a line total equals half-up rounding in BigInt arithmetic', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 500, max: 9_999_999 }),
      fc.integer({ min: 1, max: 1e9 }),
      (quantityMilli, unitCost) => {
        const expected = Number((BigInt(quantityMilli) * BigInt(unitCost) + 500n) / 1000n);
        expect(calculateLineTotal(quantityMilli, unitCost)).toEqual({ ok: true, value: expected });
      },
    ),
    { numRuns: 1000 },
  );
});

test('an inexact total stays inexact through later arithmetic', () => {
  const inexactTotal = sumMinor([Number.MAX_SAFE_INTEGER, 2]);
  expect(subtractMinor(inexactTotal, Number.MAX_SAFE_INTEGER)).toBeNaN();
});

test('margin percent is rounded to a tenth', () => {
  expect(calculateMarginPermille({ income: 300, expense: 60, material: 40, payment: 0 })).toBe(667);
});

test('margin percent is undefined without income', () => {
  expect(calculateMarginPermille({ income: 0, expense: 60, material: 0, payment: 0 })).toBeNull();
});
