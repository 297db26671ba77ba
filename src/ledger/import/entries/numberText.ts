import Big from 'big.js';
import { normalizeNumberText, type DecimalMark } from '../../../values/decimal';

export interface Sign {
  /** With a `direction`, this marks a reversal. */
  isNegative: boolean;
  /** Set if the file says which way the money moved, by a DR or CR suffix or by the column. */
  direction?: 'debit' | 'credit';
}

/** Longer text is not a number. The bound keeps the patterns below from backtracking for long. */
const MAX_NUMBER_LENGTH = 60;
const PLAIN_NUMBER = /^[\d.,]*$/;
const EXPONENT_NOTATION = /^-?\d+(?:[.,]\d+)?e[+-]?\d{1,2}$/i;
const DIRECTION_SUFFIX = /([\d\s])([cd])r\.?$/i;
/** "12,-" and "12.–" mean a whole amount. */
const DASH_FOR_DECIMALS = /(\d)[.,][-–]{1,2}(?!\d)/;
const NEGATIVE_FORMS = [
  /^(\D*)\((.*\d.*)\)(\D*)$/,
  /^(\D*?)[-−–](.*\d)(\D*)$/,
  /^(.*\d)(\D*?)[-−–](\D*)$/,
];

/** Separates the sign from "-5", "€-5", "5-", "(5)", "+5" or "5 DR". */
export function splitSign(cellText: string): Sign & { unsignedText: string } {
  if (PLAIN_NUMBER.test(cellText) || cellText.length > MAX_NUMBER_LENGTH) {
    return { isNegative: false, unsignedText: cellText };
  }
  const normalizedText = normalizeNumberText(cellText).replace(DASH_FOR_DECIMALS, '$1');
  const suffixLetter = DIRECTION_SUFFIX.exec(normalizedText)?.[2]?.toLowerCase();
  const direction = suffixLetter && (suffixLetter === 'd' ? 'debit' : 'credit');
  const text = normalizedText.replace(DIRECTION_SUFFIX, '$1');
  const negativeForm = NEGATIVE_FORMS.find((pattern) => pattern.test(text));
  const unsignedText = negativeForm
    ? text.replace(negativeForm, '$1$2$3')
    : text.replace(/^(\D*)\+/, '$1');
  return {
    isNegative: negativeForm !== undefined && !direction,
    direction: direction || undefined,
    unsignedText: unsignedText.trim(),
  };
}

/** Writes "1.2505E+03" as "1250.5". Returns null for text without an exponent. */
export function expandExponent(cellText: string): string | null {
  if (!EXPONENT_NOTATION.test(cellText)) return null;
  return new Big(cellText.replace(',', '.')).toFixed();
}

/** Returns the decimal mark that a number proves, 'ambiguous' for "1.234", or null for no mark. */
export function inferDecimalMark(cellText: string): DecimalMark | 'ambiguous' | null {
  const [digits = ''] = /\d(?:[\d., ]*\d)?/.exec(normalizeNumberText(cellText)) ?? [];
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits)) return 'ambiguous';
  const dotIndex = digits.lastIndexOf('.');
  const commaIndex = digits.lastIndexOf(',');
  if (dotIndex === commaIndex) return null;
  // A repeated mark separates groups.
  if (dotIndex > commaIndex) return digits.indexOf('.') === dotIndex ? '.' : ',';
  return digits.indexOf(',') === commaIndex ? ',' : '.';
}

/** Removes zeros past `scale` decimals, which accounting programs write: "65.0000". */
export function trimExtraZeros(text: string, decimalMark: DecimalMark, scale: number): string {
  const fractionIndex = text.lastIndexOf(decimalMark) + 1;
  if (fractionIndex === 0 || text.length - fractionIndex <= scale) return text;
  const fraction = text
    .slice(fractionIndex)
    .replace(/^\d+(?![\d.,])/, (digits) =>
      /^0*$/.test(digits.slice(scale)) ? digits.slice(0, scale) : digits,
    );
  return text.slice(0, fractionIndex) + fraction;
}
