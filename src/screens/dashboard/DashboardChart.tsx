import { useDeferredValue } from 'react';
import { usePeriodRange } from '../../hooks/usePeriodRange';
import { useRead } from '../../hooks/useRead';
import { getChart, hasChartData, type Chart } from '../../ledger/reports/chart';
import { ReadView } from '../../ui/ReadView';
import type { DayRange, Period } from '../../values/period';
import { ChartCard } from './ChartCard';

interface DashboardChartProps {
  period: Period;
  selectedRange: DayRange;
  onSelectRange: (unit: Chart['unit'], range: DayRange) => void;
}

/** Its inputs are deferred, so that the Dashboard's figures are read and painted before the chart. */
export function DashboardChart({ period, selectedRange, onSelectRange }: DashboardChartProps) {
  const deferredPeriod = useDeferredValue(period);
  const deferredRange = useDeferredValue(selectedRange);
  const result = useRead(getChart, usePeriodRange(deferredPeriod));
  const deferredChart = useDeferredValue(result.data);
  return (
    <ReadView result={{ ...result, data: deferredChart }}>
      {(chart) =>
        hasChartData(chart) && (
          <ChartCard chart={chart} selectedRange={deferredRange} onSelectRange={onSelectRange} />
        )
      }
    </ReadView>
  );
}
