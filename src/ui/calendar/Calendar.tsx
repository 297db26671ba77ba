import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useLocalization, useToday } from '../../hooks/contexts';
import { getMonthStart } from '../../values/calendar';
import { isDay, type Day } from '../../values/day';
import { AppIcon } from '../AppIcon';
import { IconButton } from '../Button';
import { Text } from '../Text';
import { layout, MAX_PINNED_FONT_SCALE, SPACING, useAppTheme } from '../theme';
import { Touchable } from '../Touchable';
import { DayGrid } from './DayGrid';
import { MonthGrid, MONTHS_PER_YEAR } from './MonthGrid';

interface CalendarProps {
  selectedDay: Day | null;
  onSelect: (day: Day) => void;
}

/** Pages by month. Its title switches to a year's months, which page by year. */
export function Calendar({ selectedDay, onSelect }: CalendarProps) {
  const { t, formatMonth, formatYear } = useLocalization();
  const { colors } = useAppTheme();
  const today = useToday();
  const [monthStart, setMonthStart] = useState(getMonthStart(selectedDay ?? today));
  const [showsYear, setShowsYear] = useState(false);

  const formatTitle = showsYear ? formatYear : formatMonth;
  const monthsPerPage = showsYear ? MONTHS_PER_YEAR : 1;
  const previousStart = getMonthStart(monthStart, -monthsPerPage);
  const nextStart = getMonthStart(monthStart, monthsPerPage);

  function showPage(start: Day) {
    if (!isDay(start)) return;
    setMonthStart(start);
    AccessibilityInfo.announceForAccessibility(formatTitle(start));
  }

  function showMonth(start: Day) {
    setMonthStart(start);
    setShowsYear(false);
  }

  return (
    <>
      <View style={styles.toolbar}>
        <Touchable
          aria-expanded={showsYear}
          style={[layout.row, styles.title]}
          onPress={() => setShowsYear(!showsYear)}
        >
          <Text
            variant="titleMedium"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={layout.shrink}
          >
            {formatTitle(monthStart)}
          </Text>
          <AppIcon name={showsYear ? 'menu-up' : 'menu-down'} color={colors.onSurfaceVariant} />
        </Touchable>
        <IconButton
          icon="chevron-left"
          label={showsYear ? formatYear(previousStart) : t('calendar.previousMonth')}
          onPress={() => showPage(previousStart)}
        />
        <IconButton
          icon="chevron-right"
          label={showsYear ? formatYear(nextStart) : t('calendar.nextMonth')}
          onPress={() => showPage(nextStart)}
        />
      </View>
      <View style={styles.page}>
        {showsYear ? (
          <MonthGrid selectedMonthStart={monthStart} onSelect={showMonth} />
        ) : (
          <DayGrid monthStart={monthStart} selectedDay={selectedDay} onSelect={onSelect} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.xs },
  title: { flex: 1, justifyContent: 'flex-start', gap: 0, paddingStart: SPACING.lg },
  // Both grids have this height, so that the toolbar stays under the thumb.
  page: { minHeight: 324, marginBottom: SPACING.sm },
});
