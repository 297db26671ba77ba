import { StyleSheet, View } from 'react-native';
import { useLocalization, usePorts, useToday } from '../../hooks/contexts';
import { joinDetails } from '../../i18n/textDirection';
import { getFirstWeekday } from '../../i18n/weekStart';
import { getMonthStart, listCalendarWeeks } from '../../values/calendar';
import { splitDay, type Day } from '../../values/day';
import { Text } from '../Text';
import { layout, MAX_PINNED_FONT_SCALE, MIN_TARGET_SIZE, SPACING } from '../theme';
import { CalendarCell } from './CalendarCell';

interface DayGridProps {
  monthStart: Day;
  selectedDay: Day | null;
  onSelect: (day: Day) => void;
}

export function DayGrid({ monthStart, selectedDay, onSelect }: DayGridProps) {
  const { t, formatCount, formatFullDay, formatMonth, formatNarrowWeekday } = useLocalization();
  const today = useToday();
  const { languageTags } = usePorts().device.getLocale();
  const weeks = listCalendarWeeks(monthStart, getFirstWeekday(languageTags));

  function renderDay(day: Day) {
    if (getMonthStart(day) !== monthStart) return <View key={day} style={styles.day} />;
    return (
      <CalendarCell
        key={day}
        label={formatCount(splitDay(day).dayOfMonth)}
        accessibleName={joinDetails([formatFullDay(day), day === today && t('calendar.today')])}
        isSelected={day === selectedDay}
        isCurrent={day === today}
        style={styles.day}
        onPress={() => onSelect(day)}
      />
    );
  }

  return (
    <View role="radiogroup" aria-label={formatMonth(monthStart)}>
      <View aria-hidden style={styles.week}>
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="labelLarge"
            tone="muted"
            maxFontSizeMultiplier={MAX_PINNED_FONT_SCALE}
            style={[layout.fill, styles.weekday]}
          >
            {formatNarrowWeekday(day)}
          </Text>
        ))}
      </View>
      {weeks.map((days) => (
        <View key={days[0]} style={styles.week}>
          {days.map(renderDay)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { flexDirection: 'row' },
  weekday: { textAlign: 'center', paddingVertical: SPACING.xs },
  // Seven full-size targets need 336 dp. On a narrower screen the days share its whole width.
  day: { flex: 1, minWidth: 0, minHeight: MIN_TARGET_SIZE },
});
