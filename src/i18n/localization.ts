import './pluralRulesPolyfill';
import { createInstance, type i18n, type TFunction } from 'i18next';
import type { Day } from '../values/day';
import type { DateFormat } from '../values/enums';
import { createBidiIsolates } from './bidi';
import english from './catalogs/en.json';
import { createDateFormatter } from './dateFormatter';
import type { ResolvedLocale } from './locale';
import { createNumberFormatter, type NumberSettings } from './numberFormatter';

export interface FormatSettings extends NumberSettings {
  dateFormat: DateFormat;
}

export function createFormatter(locale: ResolvedLocale, settings: FormatSettings, t: TFunction) {
  const isolates = createBidiIsolates(locale.language.direction);
  const dateFormatter = createDateFormatter(locale.formatTag, settings.dateFormat);
  return {
    ...isolates,
    ...createNumberFormatter(locale, settings, t('errors.inexactTotal')),
    ...dateFormatter,
    formatDay: (day: Day) => isolates.isolateLocalized(dateFormatter.formatDay(day)),
  };
}

/** Translation and formatting for one combination of language and format settings. */
export interface Localization extends ReturnType<typeof createFormatter> {
  i18next: i18n;
  t: TFunction;
  locale: ResolvedLocale;
}

export async function loadLocalization(
  locale: ResolvedLocale,
  settings: FormatSettings,
): Promise<Localization> {
  const { tag, loadCatalog } = locale.language;
  const catalog = await loadCatalog();
  const i18next = createInstance();
  const t = await i18next.init({
    lng: tag,
    fallbackLng: 'en',
    resources: { en: { translation: english }, [tag]: { translation: catalog.default } },
    // React Native renders text, not markup. HTML output is escaped where it is built.
    interpolation: { escapeValue: false },
  });
  const formatter = createFormatter(locale, settings, t);
  // Makes {{count, number}} follow the number style setting.
  i18next.services.formatter?.add('number', formatter.formatCount);
  return { ...formatter, i18next, t, locale };
}
