import { resolvePeriod, type DayRange, type Period } from '../values/period';
import { useSettings, useToday } from './contexts';

export function usePeriodRange(period: Period): DayRange {
  return resolvePeriod(period, useToday(), useSettings().financialYearStart);
}
