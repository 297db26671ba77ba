import { formatDecimal } from '../values/decimal';
import type { NumberStyle } from '../values/enums';
import type { AmountFormat, Minor } from '../values/money';
import { formatQuantityInput } from '../values/quantity';
import { createBidiIsolates } from './bidi';
import { createDigitLocalizer } from './localDigits';
import type { ResolvedLocale, Separators } from './locale';

// Intl.NumberFormat takes a float and has no formatToParts on iOS. It formats one sample here,
// which yields the locale's pattern; the digits of a real amount come from its integer.

export interface NumberSettings {
  currencyCode: string;
  minorDigits: number;
  numberStyle: NumberStyle;
}

interface Affixes {
  prefix: string;
  suffix: string;
}

interface NumberPattern extends Separators {
  positive: Affixes;
  negative: Affixes;
  groupBoundary: RegExp;
  localizeDigits: (text: string) => string;
  isolateResult: (text: string) => string;
}

const SAMPLE_NUMBER = 1234567.89;
const WESTERN_GROUP_BOUNDARY = /\B(?=(\d{3})+$)/g;
const INDIAN_GROUP_BOUNDARY = /\B(?=(\d{2})*\d{3}$)/g;

const STYLE_SEPARATORS: Record<NumberStyle, Separators | null> = {
  system: null,
  comma_decimal: { decimal: ',', grouping: '.' },
  dot_decimal: { decimal: '.', grouping: ',' },
};

function splitSample(sample: string) {
  const [, prefix = '', body = '', suffix = ''] = /^(\P{Nd}*)(.*\p{Nd})(.*)$/u.exec(sample) ?? [];
  return { prefix, body, suffix };
}

function derivePattern(
  locale: ResolvedLocale,
  numberStyle: NumberStyle,
  options: Intl.NumberFormatOptions,
): NumberPattern {
  const intlFormat = new Intl.NumberFormat(locale.formatTag, {
    ...options,
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
  const positive = splitSample(intlFormat.format(SAMPLE_NUMBER));
  const marks: string[] = positive.body.match(/\P{Nd}+/gu) ?? [];
  const localeSeparators = { decimal: marks.at(-1) ?? '.', grouping: marks.at(-2) ?? '' };
  const hasIndianGroups = positive.body.split(/\P{Nd}+/u)[1]?.length === 2;
  return {
    ...(STYLE_SEPARATORS[numberStyle] ?? locale.deviceSeparators ?? localeSeparators),
    positive,
    negative: splitSample(intlFormat.format(-SAMPLE_NUMBER)),
    groupBoundary:
      hasIndianGroups && numberStyle === 'system' ? INDIAN_GROUP_BOUNDARY : WESTERN_GROUP_BOUNDARY,
    localizeDigits: createDigitLocalizer(numberStyle === 'system' ? locale.formatTag : 'en'),
    isolateResult: createBidiIsolates(locale.language.direction).isolateLocalized,
  };
}

/** `decimalText` is a plain decimal such as "-1234.50". */
function applyPattern(decimalText: string, pattern: NumberPattern): string {
  const { prefix, suffix } = decimalText.startsWith('-') ? pattern.negative : pattern.positive;
  const [integerPart = '', fractionPart] = decimalText.replace('-', '').split('.');
  const groupedInteger = integerPart.replace(pattern.groupBoundary, pattern.grouping);
  const body = fractionPart ? groupedInteger + pattern.decimal + fractionPart : groupedInteger;
  return pattern.isolateResult(prefix + pattern.localizeDigits(body) + suffix);
}

/** `inexactTotalText` replaces a total that is too large to be exact. */
export function createNumberFormatter(
  locale: ResolvedLocale,
  { currencyCode, minorDigits, numberStyle }: NumberSettings,
  inexactTotalText: string,
) {
  const moneyPattern = derivePattern(locale, numberStyle, {
    style: 'currency',
    currency: currencyCode,
  });
  const plainPattern = derivePattern(locale, numberStyle, { style: 'decimal' });
  const percentPattern = derivePattern(locale, numberStyle, { style: 'percent' });
  const amountFormat: AmountFormat = {
    currencyCode,
    minorDigits,
    decimalMark: moneyPattern.decimal === ',' ? ',' : '.',
  };

  return {
    amountFormat,
    formatMoney: (amount: Minor) =>
      Number.isNaN(amount)
        ? inexactTotalText
        : applyPattern(formatDecimal(amount, minorDigits), moneyPattern),
    formatCount: (count: number) => applyPattern(String(count), plainPattern),
    formatQuantity: (quantityMilli: number) =>
      applyPattern(formatQuantityInput(quantityMilli), plainPattern),
    formatPercent: (permille: number | null) =>
      permille === null ? '—' : applyPattern((permille / 10).toFixed(1), percentPattern),
  };
}
