import { useState } from 'react';
import { useLocalization } from '../../hooks/contexts';
import { Dialog } from '../../ui/dialogs/Dialog';
import { OptionDialog, OptionList } from '../../ui/dialogs/OptionDialog';
import { getMonth, listMonthDays, MONTHS, toCommonYearDay } from '../../values/monthDay';
import { SettingRow, type SettingProps } from './SettingRow';

/** Asks for the month, then for the day within it. */
function MonthDayDialog(props: SettingProps<string> & { title: string; onDismiss: () => void }) {
  const { title, value, onDismiss } = props;
  const { formatMonthName, formatDayAndMonth } = useLocalization();
  const [selectedMonth, setSelectedMonth] = useState<string | null>(null);

  if (selectedMonth === null) {
    const monthOptions = MONTHS.map((month) => ({
      value: month,
      label: formatMonthName(toCommonYearDay(`${month}-01`)),
    }));
    return (
      <Dialog title={title} onDismiss={onDismiss}>
        <OptionList
          title={title}
          options={monthOptions}
          value={getMonth(value)}
          onSelect={setSelectedMonth}
        />
      </Dialog>
    );
  }

  const dayOptions = listMonthDays(selectedMonth).map((monthDay) => ({
    value: monthDay,
    label: formatDayAndMonth(toCommonYearDay(monthDay)),
  }));
  return <OptionDialog {...props} options={dayOptions} />;
}

/** `value` is MM-DD. */
export function FinancialYearRow(props: SettingProps<string>) {
  const { t, formatDayAndMonth } = useLocalization();
  const title = t('settings.financialYearStart');
  return (
    <SettingRow
      icon="calendar-start-outline"
      title={title}
      valueText={formatDayAndMonth(toCommonYearDay(props.value))}
      renderDialog={(closeDialog) => (
        <MonthDayDialog {...props} title={title} onDismiss={closeDialog} />
      )}
    />
  );
}
