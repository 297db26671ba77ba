import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useLocalization, useToday } from '../../hooks/contexts';
import { detectDateOrder, toGregorianTag } from '../../i18n/dateFormatter';
import { MAX_YEAR, MIN_YEAR, toLocalDate, toLocalDay, type Day } from '../../values/day';
import { Dialog } from './Dialog';

interface CalendarDialogProps {
  title: string;
  day: Day | null;
  onSelect: (day: Day) => void;
  onDismiss: () => void;
}

export function CalendarDialog({ title, day, onSelect, onDismiss }: CalendarDialogProps) {
  const { t, locale } = useLocalization();
  const today = useToday();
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

  return (
    <Dialog
      title={title}
      actions={[{ label: t('calendar.today'), onPress: () => selectDay(today) }]}
      onDismiss={onDismiss}
    >
      <View style={styles.calendar}>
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
    </Dialog>
  );
}

const styles = StyleSheet.create({
  calendar: { height: 420 },
});
