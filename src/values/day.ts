/** A Gregorian calendar day as YYYY-MM-DD. Days compare correctly as strings. */
export type Day = `${number}-${number}-${number}`;

const MILLISECONDS_PER_DAY = 86_400_000;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;

/** `month` is 1-based. An out-of-range month or dayOfMonth rolls over, as in Date.UTC. */
export function createDay(year: number, month: number, dayOfMonth: number): Day {
  return new Date(Date.UTC(year, month - 1, dayOfMonth)).toISOString().slice(0, 10) as Day;
}

export function splitDay(day: Day) {
  return {
    year: Number(day.slice(0, 4)),
    month: Number(day.slice(5, 7)),
    dayOfMonth: Number(day.slice(8, 10)),
  };
}

export function isDay(text: string): text is Day {
  if (!/^\d{4}-\d{2}-\d{2}$/.test(text)) return false;
  const { year, month, dayOfMonth } = splitDay(text as Day);
  return year >= MIN_YEAR && year <= MAX_YEAR && createDay(year, month, dayOfMonth) === text;
}

/** Returns the day that `instant` falls on in the device's time zone. */
export function toLocalDay(instant: Date): Day {
  return createDay(instant.getFullYear(), instant.getMonth() + 1, instant.getDate());
}

export function addDays(day: Day, dayCount: number): Day {
  const { year, month, dayOfMonth } = splitDay(day);
  return createDay(year, month, dayOfMonth + dayCount);
}

export function countDaysBetween(from: Day, to: Day): number {
  return (Date.parse(to) - Date.parse(from)) / MILLISECONDS_PER_DAY;
}

export function compareDays(first: Day, second: Day): number {
  if (first === second) return 0;
  return first < second ? -1 : 1;
}
