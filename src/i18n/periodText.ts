import type { DayRange, Period } from '../values/period';
import type { Localization } from './localization';

export function describeRange({ t, formatDay }: Localization, { from, to }: DayRange): string {
  if (from && to) return t('period.range', { from: formatDay(from), to: formatDay(to) });
  if (to) return t('period.until', { date: formatDay(to) });
  return from ? t('period.since', { date: formatDay(from) }) : t('period.all_time');
}

export function describePeriod(localization: Localization, period: Period): string {
  return period.kind === 'custom'
    ? describeRange(localization, period)
    : localization.t(`period.${period.kind}`);
}
