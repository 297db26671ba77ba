import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useLocalization, useToday } from '../../hooks/contexts';
import { detectDateOrder, toGregorianTag } from '../../i18n/dateFormatter';
import { MAX_YEAR, MIN_YEAR, toLocalDate, toLocalDay, type Day } from '../../values/day';
import { Button } from '../Button';
import { ScreenHeader } from '../ScreenHeader';
import { layout, SPACING } from '../theme';
import { Overlay } from './Overlay';

// The library positions its month pages from the left, so it is blank in a mirrored layout.
const UNMIRRORED = { direction: 'ltr' } as const;
const MIN_UNSCROLLED_WINDOW_HEIGHT = 560;

interface CalendarDialogProps {
  title: string;
  day: Day | null;
  onSelect: (day: Day) => void;
  onDismiss: () => void;
}

export function CalendarDialog({ title, day, onSelect, onDismiss }: CalendarDialogProps) {
  const { t, locale } = useLocalization();
  const today = useToday();
  const { height: windowHeight } = useWindowDimensions();
  const calendarLocale = toGregorianTag(locale.formatTag);
  // Calendar reads only these two strings.
  registerTranslation(calendarLocale, {
    ...en,
    previous: t('calendar.previousMonth'),
    next: t('calendar.nextMonth'),
  });

  function selectDay(selectedDay: Day) {
    onDismiss();
    onSelect(selectedDay);
  }

  const calendar = (
    <View style={[styles.calendar, UNMIRRORED]}>
      <Calendar
        mode="single"
        locale={calendarLocale}
        date={day ? toLocalDate(day) : undefined}
        startYear={MIN_YEAR}
        endYear={MAX_YEAR}
        startWeekOnMonday={detectDateOrder(locale.formatTag) !== 'MDY'}
        onChange={({ date }) => date && selectDay(toLocalDay(date))}
      />
    </View>
  );

  return (
    <Overlay label={title} onDismiss={onDismiss}>
      <View style={[layout.row, styles.header]}>
        <View style={layout.fill}>
          <ScreenHeader title={title} onClose={onDismiss} />
        </View>
        <Button mode="tonal" label={t('calendar.today')} onPress={() => selectDay(today)} />
      </View>
      {/* The year picker is a list, so it gets a scrolling parent only where it cannot fit. */}
      {windowHeight < MIN_UNSCROLLED_WINDOW_HEIGHT ? <ScrollView>{calendar}</ScrollView> : calendar}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  header: { paddingEnd: SPACING.md, paddingTop: SPACING.xs },
  calendar: { height: 420 },
});
