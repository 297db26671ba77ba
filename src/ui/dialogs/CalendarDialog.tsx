import { useTranslation } from 'react-i18next';
import { useToday } from '../../hooks/contexts';
import type { Day } from '../../values/day';
import { Calendar } from '../calendar/Calendar';
import { Dialog } from './Dialog';

interface CalendarDialogProps {
  title: string;
  day: Day | null;
  onSelect: (day: Day) => void;
  onDismiss: () => void;
}

export function CalendarDialog({ title, day, onSelect, onDismiss }: CalendarDialogProps) {
  const { t } = useTranslation();
  const today = useToday();

  function selectDay(selectedDay: Day) {
    onDismiss();
    onSelect(selectedDay);
  }

  return (
    <Dialog
      title={title}
      shortcut={{ label: t('calendar.today'), onPress: () => selectDay(today) }}
      onDismiss={onDismiss}
    >
      <Calendar selectedDay={day} onSelect={selectDay} />
    </Dialog>
  );
}
