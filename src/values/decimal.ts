import { toAsciiDigits } from './digits';
import { failParse, type ParseResult } from './fieldError';
import { Refusal } from './refusal';

export type DecimalMark = '.' | ',';

export interface DecimalFormat {
  /** The number of decimals: a value is stored as an integer count of 10^-scale. */
  scale: number;
  /** The mark that the app displays. It decides ambiguous input such as "1.234". */
  decimalMark: DecimalMark;
}

const ARABIC_DECIMAL_MARK = '\u066b';
const WESTERN_GROUPS = /^[1-9]\d{0,2}([ .,])\d{3}(\1\d{3})*$/;
const INDIAN_GROUPS = /^[1-9]\d?([ .,])(\d{2}\1)+\d{3}$/;

/** Maps digits to ASCII, removes bidi controls, and maps group spaces and apostrophes to " ". */
export function normalizeNumberText(text: string): string {
  if (/^[\d.,]*$/.test(text)) return text;
  // NFKC on the whole text would read "2²" as 22, so only full-width forms are normalized.
  return toAsciiDigits(text)
    .replace(/[\uff00-\uffef]/g, (character) => character.normalize('NFKC'))
    .replace(/\p{Cf}/gu, '')
    .replace(/\u060c/g, ',')
    .trim()
    .replace(/[\s'’ʼ\u066c]/g, ' ');
}

/** Returns the index of the decimal mark in `text`, or `text.length` if it has none. */
function findDecimalIndex(text: string, format: DecimalFormat): ParseResult<number> {
  const marks = text.replace(/[\d ]/g, '');
  const lastMark = marks.slice(-1);
  const isRepeated = marks.indexOf(lastMark) < marks.length - 1;
  if (marks === '' || isRepeated) return { ok: true, value: text.length };

  const couldBeGrouping = marks.length === 1 && WESTERN_GROUPS.test(text);
  if (couldBeGrouping && lastMark !== format.decimalMark) {
    return format.scale >= 3 ? failParse('ambiguousSeparator') : { ok: true, value: text.length };
  }
  return { ok: true, value: text.lastIndexOf(lastMark) };
}

/** Parses a typed, non-negative number into an integer count of 10^-scale. Never rounds. */
export function parseDecimal(
  typedText: string,
  format: DecimalFormat,
  maxValue: number,
): ParseResult<number> {
  const text = normalizeNumberText(typedText);
  if (text === '') return failParse('required');
  if (/^[-−–]/.test(text)) return failParse('notPositive');
  if (!/\d/.test(text) || /[^\d., ]/.test(text.replace(ARABIC_DECIMAL_MARK, ''))) {
    return failParse('notANumber');
  }

  const decimalIndex = findDecimalIndex(text, format);
  if (!decimalIndex.ok) return decimalIndex;
  const integerPart = text.slice(0, decimalIndex.value);
  const fractionPart = text.slice(decimalIndex.value + 1);

  const hasValidGroups =
    !/\D/.test(integerPart) || WESTERN_GROUPS.test(integerPart) || INDIAN_GROUPS.test(integerPart);
  if (!hasValidGroups || /\D/.test(fractionPart)) return failParse('invalidGrouping');
  if (fractionPart.length > format.scale) {
    return failParse(format.scale === 0 ? 'decimalsNotAllowed' : 'tooManyDecimals', format.scale);
  }

  const value = Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(format.scale, '0'));
  return value > maxValue ? failParse('numberTooLarge') : { ok: true, value };
}

/** Formats an integer count of 10^-scale without grouping: (-1250, 2) gives "-12.50". */
export function formatDecimal(
  value: number,
  scale: number,
  decimalMark: DecimalMark = '.',
): string {
  if (!Number.isSafeInteger(value)) throw new Refusal('totalTooLarge');
  const sign = value < 0 ? '-' : '';
  const digits = String(Math.abs(value)).padStart(scale + 1, '0');
  if (scale === 0) return sign + digits;
  return sign + digits.slice(0, -scale) + decimalMark + digits.slice(-scale);
}
