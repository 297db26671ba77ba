import { isDay, type Day } from '../../../values/day';
import { foldText } from '../../../values/foldedText';
import { convertSerialDate } from '../formats/sheet';
import { getOrCreate, memoize } from '../keys';

export const DATE_ORDERS = ['DMY', 'MDY', 'YMD'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The day that a text means under each order; undefined where it is no valid date. */
export type DateReadings = Partial<Record<DateOrder, Day>>;

const MAX_DATE_LENGTH = 80;
/** Two-digit years from this one up are in the 1900s, as in POSIX strptime. */
const CENTURY_PIVOT = 69;
const TIME_OF_DAY =
  /\d{1,2}:\d{2}(?::\d{2}(?:[.,]\d+)?)?(?:\s*(?:gmt|utc)?[+-]\d{1,2}(?::?\d{2})?)?/;
const COMPACT_DATE = /^((?:19|20)\d{2})(\d{2})(\d{2})$/;
/** Spreadsheet serial dates from 1982 to 2064. */
const SERIAL_DATE = /^[345]\d{4}(?:\.\d+)?$/;

function listWords(foldedText: string): string[] {
  return foldedText.replaceAll('.', '').match(/[\p{L}\p{M}]+/gu) ?? [];
}

/** Maps each word of the locale's dates to the months, from 1 to 12, in which it occurs. */
const getMonthsByWord = memoize((locale: string) => {
  const monthsByWord = new Map<string, Set<number>>([['sept', new Set([9])]]);
  for (const monthStyle of ['long', 'short'] as const) {
    // Many languages inflect the month's name beside a day.
    for (const day of ['numeric', undefined] as const) {
      const format = new Intl.DateTimeFormat(locale, { month: monthStyle, day, timeZone: 'UTC' });
      for (let month = 1; month <= 12; month += 1) {
        const words = listWords(foldText(format.format(Date.UTC(2001, month - 1, 15))));
        for (const word of words) getOrCreate(monthsByWord, word, () => new Set()).add(month);
      }
    }
  }
  return monthsByWord;
});

function findMonth(word: string, locale: string): number | undefined {
  const months = getMonthsByWord(locale).get(word) ?? getMonthsByWord('en-US').get(word);
  return months?.size === 1 ? [...months][0] : undefined;
}

function buildDay(year: string, month: string, dayOfMonth: string): Day | undefined {
  const century = Number(year) >= CENTURY_PIVOT ? '19' : '20';
  const fullYear = year.length === 2 ? century + year : year;
  const text = `${fullYear}-${month.padStart(2, '0')}-${dayOfMonth.padStart(2, '0')}`;
  return isDay(text) ? text : undefined;
}

function toFixedReadings(day: Day | undefined): DateReadings {
  return { DMY: day, MDY: day, YMD: day };
}

/** A time of day and a weekday are ignored: the day is taken as written, in no time zone. */
export function parseDateReadings(cellText: string, locale: string): DateReadings {
  if (isDay(cellText)) return toFixedReadings(cellText);
  if (cellText.length > MAX_DATE_LENGTH) return {};
  if (SERIAL_DATE.test(cellText)) return toFixedReadings(convertSerialDate(Number(cellText)));

  const text = foldText(cellText).replace(TIME_OF_DAY, ' ').replace(COMPACT_DATE, '$1-$2-$3');
  const [first, second, third, ...extraNumbers] = text.match(/\d+/g) ?? [];
  if (first === undefined || second === undefined || extraNumbers.length > 0) return {};

  if (third === undefined) {
    // The last match, because a weekday can spell like a month: Italian "mar 5 gen 2027".
    const month = listWords(text)
      .flatMap((word) => findMonth(word, locale) ?? [])
      .pop();
    if (month === undefined) return {};
    const [year, dayOfMonth] = first.length === 4 ? [first, second] : [second, first];
    return toFixedReadings(buildDay(year, String(month), dayOfMonth));
  }
  if (first.length === 4) return toFixedReadings(buildDay(first, second, third));
  return {
    DMY: buildDay(third, second, first),
    MDY: buildDay(third, first, second),
    YMD: buildDay(first, second, third),
  };
}
