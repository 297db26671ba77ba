import { useMemo } from 'react';
import { useLocalization, useSettings, useToday } from '../../hooks/contexts';
import { createDateFormatter } from '../../i18n/dateFormatter';
import { LANGUAGES } from '../../i18n/languages';
import { createFormatter } from '../../i18n/localization';
import { createDay, splitDay } from '../../values/day';
import { DATE_FORMATS, NUMBER_STYLES, type DateFormat, type NumberStyle } from '../../values/enums';
import { toMinor } from '../../values/money';
import { OptionSettingRow, type SettingProps } from './SettingRow';

// The options with examples are memoized, because constructing Intl formatters is slow on Hermes.

/** 12,345.67: with decimals in every currency, so that the example shows both separators. */
const EXAMPLE_AMOUNT = { amountMinor: toMinor(1_234_567), minorDigits: 2 };

export function LanguageRow(props: SettingProps<string>) {
  const { t } = useLocalization();
  const options = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map(({ tag, nativeName }) => ({ value: tag, label: nativeName })),
  ];
  return (
    <OptionSettingRow
      {...props}
      icon="translate"
      title={t('settings.language')}
      options={options}
    />
  );
}

export function NumberStyleRow(props: SettingProps<NumberStyle>) {
  const { t, locale } = useLocalization();
  const settings = useSettings();
  const options = useMemo(() => {
    const { amountMinor, minorDigits } = EXAMPLE_AMOUNT;
    return NUMBER_STYLES.map((numberStyle) => {
      const { formatMoney } = createFormatter(locale, { ...settings, numberStyle, minorDigits }, t);
      return {
        value: numberStyle,
        label: t(`settings.numberStyles.${numberStyle}`),
        description: formatMoney(amountMinor),
      };
    });
  }, [locale, settings, t]);
  return (
    <OptionSettingRow
      {...props}
      icon="numeric"
      title={t('settings.numberStyle')}
      options={options}
    />
  );
}

export function DateFormatRow(props: SettingProps<DateFormat>) {
  const { t, locale } = useLocalization();
  const { year } = splitDay(useToday());
  const options = useMemo(() => {
    // 31 cannot be read as a month, so the example shows the field order.
    const exampleDay = createDay(year, 12, 31);
    return DATE_FORMATS.map((dateFormat) => ({
      value: dateFormat,
      label: t(`settings.dateFormats.${dateFormat}`),
      description: createDateFormatter(locale.formatTag, dateFormat).formatDay(exampleDay),
    }));
  }, [locale, t, year]);
  return (
    <OptionSettingRow
      {...props}
      icon="calendar-outline"
      title={t('settings.dateFormat')}
      options={options}
    />
  );
}
