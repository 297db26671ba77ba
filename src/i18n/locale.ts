import type { DeviceLocale } from '../ports/device';
import { ENGLISH, LANGUAGES, type Language } from './languages';

export interface Separators {
  decimal: string;
  grouping: string;
}

export interface ResolvedLocale {
  language: Language;
  /** The BCP 47 tag that numbers and dates are formatted with. */
  formatTag: string;
  /** Set while the app follows the system language. */
  deviceSeparators: Separators | null;
}

// Android still reports the withdrawn codes "iw" and "in".
const LANGUAGE_ALIASES: Record<string, string> = {
  pt: 'pt-BR',
  no: 'nb',
  nn: 'nb',
  iw: 'he',
  in: 'id',
};
const LANGUAGE_SCRIPT_AND_REGION = /^[a-z]{2,3}(-[A-Z][a-z]{3})?(-([A-Z]{2}|\d{3}))?\b/;
const TRADITIONAL_CHINESE = /^zh-(Hant|TW|HK|MO)/;

function findLanguage(deviceTag: string): Language | undefined {
  const [subtag = ''] = deviceTag.split('-');
  const chineseTag = TRADITIONAL_CHINESE.test(deviceTag) ? 'zh-Hant' : 'zh-Hans';
  const tag = subtag === 'zh' ? chineseTag : (LANGUAGE_ALIASES[subtag] ?? subtag);
  return LANGUAGES.find((language) => language.tag === tag);
}

/** `languageSetting` is "system" or a language tag. */
export function resolveLocale(languageSetting: string, device: DeviceLocale): ResolvedLocale {
  // Extensions are dropped, because the date formatter appends its own.
  const deviceTags = device.languageTags.flatMap(
    (tag) => LANGUAGE_SCRIPT_AND_REGION.exec(tag)?.[0] ?? [],
  );

  const chosenLanguage = LANGUAGES.find((language) => language.tag === languageSetting);
  if (chosenLanguage) {
    const regionalTag = deviceTags.find((tag) => findLanguage(tag) === chosenLanguage);
    return {
      language: chosenLanguage,
      formatTag: regionalTag ?? chosenLanguage.tag,
      deviceSeparators: null,
    };
  }

  const formatTag = deviceTags.find(findLanguage) ?? deviceTags[0] ?? ENGLISH.tag;
  return {
    language: findLanguage(formatTag) ?? ENGLISH,
    formatTag,
    deviceSeparators: { decimal: device.decimalSeparator, grouping: device.groupingSeparator },
  };
}
