import { toLocalDay, type Day } from '../values/day';
import type { DateFormat } from '../values/enums';
import { createDigitLocalizer } from './localDigits';

type ExplicitDateFormat = Exclude<DateFormat, 'system'>;

/** Intl defaults to the Buddhist calendar for Thai and to the Solar Hijri calendar for Persian. */
export function toGregorianTag(formatTag: string): string {
  return `${formatTag}-u-ca-gregory`;
}

export function detectDateOrder(formatTag: string): ExplicitDateFormat {
  const firstPart = new Intl.DateTimeFormat(toGregorianTag(formatTag))
    .formatToParts(0)
    .find((part) => part.type !== 'literal');
  if (firstPart?.type === 'day') return 'DMY';
  // Hermes on Android gives a year in non-ASCII digits the type "yearName", not "year".
  return firstPart?.type === 'month' ? 'MDY' : 'YMD';
}

/** Applies the order of `dateFormat`, with the separator and the digits of the locale. */
function createNumericDayFormat(formatTag: string, dateFormat: ExplicitDateFormat) {
  const sample = new Intl.DateTimeFormat(toGregorianTag(formatTag)).format(0);
  const [separator = '/'] = /[./-]/.exec(sample) ?? [];
  const localizeDigits = createDigitLocalizer(formatTag);
  return (day: Day): string => {
    const [year, month, dayOfMonth] = day.split('-');
    const partsByFormat = {
      DMY: [dayOfMonth, month, year],
      MDY: [month, dayOfMonth, year],
      YMD: [year, month, dayOfMonth],
    };
    return localizeDigits(partsByFormat[dateFormat].join(separator));
  };
}

/** Lazy and memoized, because constructing and calling Intl.DateTimeFormat is slow on Hermes. */
function createDayFormat(formatTag: string, options: Intl.DateTimeFormatOptions) {
  const textByDay = new Map<Day, string>();
  let intlFormat: Intl.DateTimeFormat | undefined;
  return (day: Day): string => {
    intlFormat ??= new Intl.DateTimeFormat(toGregorianTag(formatTag), {
      ...options,
      timeZone: 'UTC',
    });
    const text = textByDay.get(day) ?? intlFormat.format(Date.parse(day));
    textByDay.set(day, text);
    return text;
  };
}

export function createDateFormatter(formatTag: string, dateFormat: DateFormat) {
  const formatDay =
    dateFormat === 'system'
      ? createDayFormat(formatTag, { day: 'numeric', month: 'short', year: 'numeric' })
      : createNumericDayFormat(formatTag, dateFormat);

  let timeFormat: Intl.DateTimeFormat | undefined;
  const formatTimestamp = (isoTimestamp: string) => {
    const instant = new Date(isoTimestamp);
    timeFormat ??= new Intl.DateTimeFormat(formatTag, { hour: 'numeric', minute: '2-digit' });
    return `${formatDay(toLocalDay(instant))} ${timeFormat.format(instant)}`;
  };

  return {
    formatDay,
    formatTimestamp,
    formatMonth: createDayFormat(formatTag, { month: 'long', year: 'numeric' }),
    formatMonthName: createDayFormat(formatTag, { month: 'long' }),
    formatYear: createDayFormat(formatTag, { year: 'numeric' }),
    formatFullDay: createDayFormat(formatTag, {
      weekday: 'long',
      day: 'numeric',
      month: 'long',
      year: 'numeric',
    }),
    formatNarrowWeekday: createDayFormat(formatTag, { weekday: 'narrow' }),
    formatShortMonth: createDayFormat(formatTag, { month: 'short' }),
    formatDayAndMonth: createDayFormat(formatTag, { day: 'numeric', month: 'long' }),
  };
}
