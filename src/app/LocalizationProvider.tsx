import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { LocalizationContext, usePorts } from '../hooks/contexts';
import { useAppForeground } from '../hooks/useAppForeground';
import { resolveLocale } from '../i18n/locale';
import { loadLocalization, type FormatSettings } from '../i18n/localization';

interface LocalizationProviderProps {
  settings: FormatSettings & { language: string };
  children: ReactNode;
}

export function LocalizationProvider({ settings, children }: LocalizationProviderProps) {
  const { device } = usePorts();
  const [deviceLocale, setDeviceLocale] = useState(() => device.getLocale());
  useAppForeground(useCallback(() => setDeviceLocale(device.getLocale()), [device]));

  const { language, currencyCode, minorDigits, numberStyle, dateFormat } = settings;
  const formatSettings = { currencyCode, minorDigits, numberStyle, dateFormat };
  const { data: localization } = useQuery({
    queryKey: ['localization', language, deviceLocale, formatSettings],
    queryFn: () => loadLocalization(resolveLocale(language, deviceLocale), formatSettings),
    placeholderData: keepPreviousData,
    structuralSharing: false,
    throwOnError: true,
  });

  if (!localization) return null;
  return (
    <I18nextProvider i18n={localization.i18next}>
      <LocalizationContext value={localization}>{children}</LocalizationContext>
    </I18nextProvider>
  );
}
