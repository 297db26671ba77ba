import { StyleSheet, View } from 'react-native';
import { useLocalization, useToday } from '../../hooks/contexts';
import { getMonthStart } from '../../values/calendar';
import { createDay, splitDay, type Day } from '../../values/day';
import { SPACING } from '../theme';
import { CalendarCell } from './CalendarCell';

export const MONTHS_PER_YEAR = 12;

interface MonthGridProps {
  selectedMonthStart: Day;
  onSelect: (monthStart: Day) => void;
}

/** The months of the year that contains `selectedMonthStart`. */
export function MonthGrid({ selectedMonthStart, onSelect }: MonthGridProps) {
  const { formatMonth, formatShortMonth, formatYear } = useLocalization();
  const currentMonthStart = getMonthStart(useToday());
  const { year } = splitDay(selectedMonthStart);
  const monthStarts = Array.from({ length: MONTHS_PER_YEAR }, (_, index) =>
    createDay(year, index + 1, 1),
  );
  return (
    <View role="radiogroup" aria-label={formatYear(selectedMonthStart)} style={styles.grid}>
      {monthStarts.map((monthStart) => (
        <CalendarCell
          key={monthStart}
          label={formatShortMonth(monthStart)}
          accessibleName={formatMonth(monthStart)}
          isSelected={monthStart === selectedMonthStart}
          isCurrent={monthStart === currentMonthStart}
          style={styles.month}
          markerStyle={styles.marker}
          onPress={() => onSelect(monthStart)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'stretch',
    paddingHorizontal: SPACING.sm,
  },
  month: { width: '33%' },
  marker: { width: '84%' },
});
