import { useCallback, useState } from 'react';
import type { Chart } from '../../ledger/reports/chart';
import type { DayRange, Period } from '../../values/period';

/** Keeps a month selected in the chart apart from the chart's period, so the columns do not move. */
export function useDashboardPeriod() {
  const [chartPeriod, setChartPeriod] = useState<Period>({ kind: 'this_month' });
  const [selectedMonth, setSelectedMonth] = useState<DayRange | null>(null);
  const period: Period = selectedMonth ? { kind: 'custom', ...selectedMonth } : chartPeriod;

  const selectPeriod = useCallback((nextPeriod: Period) => {
    setChartPeriod(nextPeriod);
    setSelectedMonth(null);
  }, []);

  /** A year opens its months. The month that is already selected is deselected. */
  const selectChartRange = useCallback(
    (unit: Chart['unit'], range: DayRange) => {
      if (unit === 'year') selectPeriod({ kind: 'custom', ...range });
      else setSelectedMonth((month) => (month?.from === range.from ? null : range));
    },
    [selectPeriod],
  );

  return { period, chartPeriod, selectPeriod, selectChartRange };
}
