import fc from 'fast-check';
import { afterEach, expect, test, vi } from 'vitest';
import { detectDateOrder } from '../../src/i18n/dateFormatter';
import { LANGUAGES } from '../../src/i18n/languages';
import { toAsciiDigits } from '../../src/values/digits';
import { NUMBER_STYLES } from '../../src/values/enums';
import { MAX_AMOUNT_MINOR, parseAmount } from '../../src/values/money';
import { loadTestLocalization } from '../support/localization';

afterEach(() => vi.unstubAllEnvs());

test.each([
  [{ language: 'en' }, -123456789, '-€1,234,567.89'],
  [{ language: 'it' }, 123456789, '1.234.567,89\u00a0€'],
  [{ language: 'it', numberStyle: 'dot_decimal' }, 123456, '1,234.56\u00a0€'],
  [{ language: 'en', numberStyle: 'comma_decimal' }, 5, '€0,05'],
  [{ language: 'en', currencyCode: 'KWD' }, 1250, 'KWD\u00a01.250'],
  [{ language: 'en', currencyCode: 'HUF' }, 99000, 'HUF\u00a0990.00'],
  [{ language: 'en' }, Number.MAX_SAFE_INTEGER, '€90,071,992,547,409.91'],
])('with %o, %i minor units display as %s', async (settings, amount, expectedText) => {
  expect((await loadTestLocalization(settings)).formatMoney(amount)).toBe(expectedText);
});

test.each(LANGUAGES)('a displayed amount can be pasted back in $tag', async ({ tag }) => {
  await fc.assert(
    fc.asyncProperty(
      fc.integer({ min: 0, max: MAX_AMOUNT_MINOR }),
      fc.constantFrom('EUR', 'USD', 'JPY', 'KWD', 'INR', 'CHF'),
      fc.constantFrom(...NUMBER_STYLES),
      async (amount, currencyCode, numberStyle) => {
        const { formatMoney, amountFormat } = await loadTestLocalization({
          language: tag,
          currencyCode,
          numberStyle,
        });
        expect(parseAmount(formatMoney(amount), amountFormat)).toEqual({ ok: true, value: amount });
      },
    ),
    { numRuns: 30 },
  );
});

test('counts in a sentence follow the number style setting', async () => {
  const { t } = await loadTestLocalization({ numberStyle: 'comma_decimal' });
  expect(t('jobs.count', { count: 2000 })).toBe('2.000 jobs');
});

test.each([
  ['DMY', '05/03/2027'],
  ['MDY', '03/05/2027'],
  ['YMD', '2027/03/05'],
  ['system', '5 mar 2027'],
])('in Italian, the date format %s gives %s', async (dateFormat, expectedText) => {
  const { formatDay } = await loadTestLocalization({ language: 'it', dateFormat });
  expect(formatDay('2027-03-05')).toBe(expectedText);
});

test.each([
  ['de', '05.03.2027'],
  ['nl', '05-03-2027'],
  ['fa', '۰۵/۰۳/۲۰۲۷'],
])(
  'an explicit date order keeps the separator and digits of %s',
  async (language, expectedText) => {
    expect((await loadTestLocalization({ language })).formatDay('2027-03-05')).toContain(
      expectedText,
    );
  },
);

test.each(['Pacific/Kiritimati', 'Pacific/Pago_Pago'])(
  'a day does not shift in %s',
  async (timeZone) => {
    vi.stubEnv('TZ', timeZone);
    const { formatDay } = await loadTestLocalization({ dateFormat: 'system' });
    expect(formatDay('2027-01-01')).toBe('1 Jan 2027');
  },
);

test.each(LANGUAGES)('dates are Gregorian in $tag', async ({ tag }) => {
  const { formatDay } = await loadTestLocalization({ language: tag, dateFormat: 'system' });
  expect(toAsciiDigits(formatDay('2027-03-05'))).toContain('2027');
});

test.each([
  ['en-US', 'MDY'],
  ['en-GB', 'DMY'],
  ['ja-JP', 'YMD'],
])('the default date order of %s is %s', (tag, expectedOrder) => {
  expect(detectDateOrder(tag)).toBe(expectedOrder);
});
