import { isCalendarMonth, type DayRange, type Period } from '../values/period';
import type { Localization } from './localization';

export function describeRange({ t, formatDay }: Localization, { from, to }: DayRange): string {
  if (from && to) return t('period.range', { from: formatDay(from), to: formatDay(to) });
  if (to) return t('period.until', { date: formatDay(to) });
  return from ? t('period.since', { date: formatDay(from) }) : t('period.all_time');
}

export function describePeriod(localization: Localization, period: Period): string {
  if (period.kind !== 'custom') return localization.t(`period.${period.kind}`);
  if (period.from && isCalendarMonth(period)) return localization.formatMonth(period.from);
  return describeRange(localization, period);
}
