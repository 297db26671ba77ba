import { createDay, splitDay, type Day } from './day';

export const DAYS_PER_WEEK = 7;
const MAX_WEEKS_PER_MONTH = 6;

/** Returns the first day of the month that is `monthOffset` months after the month of `day`. */
export function getMonthStart(day: Day, monthOffset = 0): Day {
  const { year, month } = splitDay(day);
  return createDay(year, month + monthOffset, 1);
}

/**
 * Returns six whole weeks that cover the month of `day`, so they include days of the adjacent
 * months. `firstWeekday` is 0 for Sunday.
 */
export function listCalendarWeeks(day: Day, firstWeekday: number): Day[][] {
  const { year, month } = splitDay(day);
  const startWeekday = new Date(getMonthStart(day)).getUTCDay();
  const leadingDayCount = (startWeekday - firstWeekday + DAYS_PER_WEEK) % DAYS_PER_WEEK;
  return Array.from({ length: MAX_WEEKS_PER_MONTH }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) =>
      createDay(year, month, weekIndex * DAYS_PER_WEEK + dayIndex - leadingDayCount + 1),
    ),
  );
}
