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

/** Reads its own data, so that its arrival does not re-render the rest of the Dashboard. */
export function DashboardChart({ period, selectedRange, onSelectRange }: DashboardChartProps) {
  const result = useRead(getChart, usePeriodRange(period));
  return (
    <ReadView result={result}>
      {(chart) =>
        hasChartData(chart) && (
          <ChartCard
            chart={chart}
            selectedRange={selectedRange}
            onSelectRange={(range) => onSelectRange(chart.unit, range)}
          />
        )
      }
    </ReadView>
  );
}
