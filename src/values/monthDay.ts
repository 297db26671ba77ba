import { isDay, type Day } from './day';

// A month is MM. A month-day is MM-DD and occurs in every year, which excludes 29 February.

const COMMON_YEAR = 2001;

function listTwoDigitNumbers(count: number): string[] {
  return Array.from({ length: count }, (_, index) => String(index + 1).padStart(2, '0'));
}

export const MONTHS = listTwoDigitNumbers(12);

export function getMonth(monthDay: string): string {
  return monthDay.slice(0, 2);
}

/** Returns `monthDay` in an arbitrary non-leap year, for formatting. */
export function toCommonYearDay(monthDay: string): Day {
  return `${COMMON_YEAR}-${monthDay}` as Day;
}

export function listMonthDays(month: string): string[] {
  return listTwoDigitNumbers(31)
    .map((dayOfMonth) => `${month}-${dayOfMonth}`)
    .filter((monthDay) => isDay(toCommonYearDay(monthDay)));
}
