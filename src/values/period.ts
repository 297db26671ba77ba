import { createDay, splitDay, type Day } from './day';

export const PERIOD_PRESETS = [
  'this_month',
  'last_month',
  'this_quarter',
  'last_quarter',
  'this_year',
  'last_year',
  'this_financial_year',
  'last_financial_year',
  'all_time',
] as const;
export type PeriodPreset = (typeof PERIOD_PRESETS)[number];

export type Period = { kind: PeriodPreset } | ({ kind: 'custom' } & DayRange);

/** Includes both ends. A null end is unbounded. */
export interface DayRange {
  from: Day | null;
  to: Day | null;
}

export interface BoundedRange extends DayRange {
  from: Day;
  to: Day;
}

export const UNBOUNDED_RANGE: DayRange = { from: null, to: null };

export function spanMonths(
  year: number,
  month: number,
  monthCount: number,
  firstDay = 1,
): BoundedRange {
  return {
    from: createDay(year, month, firstDay),
    to: createDay(year, month + monthCount, firstDay - 1),
  };
}

export function isCalendarMonth({ from, to }: DayRange): boolean {
  if (from === null) return false;
  const { year, month, dayOfMonth } = splitDay(from);
  return dayOfMonth === 1 && to === spanMonths(year, month, 1).to;
}

function getFinancialYear(today: Day, financialYearStart: string, yearOffset: number): DayRange {
  const startThisYear = `${today.slice(0, 4)}-${financialYearStart}` as Day;
  const { year, month, dayOfMonth } = splitDay(startThisYear);
  const startYear = today >= startThisYear ? year : year - 1;
  return spanMonths(startYear + yearOffset, month, 12, dayOfMonth);
}

/** `financialYearStart` is MM-DD. */
export function resolvePeriod(period: Period, today: Day, financialYearStart: string): DayRange {
  const { year, month } = splitDay(today);
  const quarterStartMonth = month - ((month - 1) % 3);
  switch (period.kind) {
    case 'this_month':
      return spanMonths(year, month, 1);
    case 'last_month':
      return spanMonths(year, month - 1, 1);
    case 'this_quarter':
      return spanMonths(year, quarterStartMonth, 3);
    case 'last_quarter':
      return spanMonths(year, quarterStartMonth - 3, 3);
    case 'this_year':
      return spanMonths(year, 1, 12);
    case 'last_year':
      return spanMonths(year - 1, 1, 12);
    case 'this_financial_year':
      return getFinancialYear(today, financialYearStart, 0);
    case 'last_financial_year':
      return getFinancialYear(today, financialYearStart, -1);
    case 'all_time':
      return UNBOUNDED_RANGE;
    case 'custom':
      return { from: period.from, to: period.to };
  }
}
