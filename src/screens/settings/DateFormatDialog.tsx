import { useLocalization, useToday } from '../../hooks/contexts';
import { createDateFormatter } from '../../i18n/dateFormatter';
import { OptionDialog, type Option } from '../../ui/dialogs/OptionDialog';
import { createDay, splitDay } from '../../values/day';
import { DATE_FORMATS, type DateFormat } from '../../values/enums';
import type { SettingDialogProps } from './settingDialogProps';

/** Returns a function that gives a format's name and an example. */
export function useDateFormatOption(): (dateFormat: DateFormat) => Option<DateFormat> {
  const { t, locale } = useLocalization();
  // 31 cannot be read as a month, so the example shows the field order.
  const exampleDay = createDay(splitDay(useToday()).year, 12, 31);
  return (dateFormat) => ({
    value: dateFormat,
    label: t(`settings.dateFormats.${dateFormat}`),
    description: createDateFormatter(locale.formatTag, dateFormat).formatDay(exampleDay),
  });
}

export function DateFormatDialog(props: SettingDialogProps<DateFormat>) {
  const { t } = useLocalization();
  const options = DATE_FORMATS.map(useDateFormatOption());
  return <OptionDialog {...props} title={t('settings.dateFormat')} options={options} />;
}
