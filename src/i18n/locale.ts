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

function findLanguage(tag: string): Language | undefined {
  const [primarySubtag] = tag.split('-');
  return LANGUAGES.find((language) => language.tag === primarySubtag);
}

/** `languageSetting` is "system" or a language tag. */
export function resolveLocale(languageSetting: string, device: DeviceLocale): ResolvedLocale {
  const chosenLanguage = LANGUAGES.find((language) => language.tag === languageSetting);
  if (chosenLanguage) {
    const regionalTag = device.languageTags.find((tag) => findLanguage(tag) === chosenLanguage);
    return {
      language: chosenLanguage,
      formatTag: regionalTag ?? chosenLanguage.tag,
      deviceSeparators: null,
    };
  }

  const formatTag = device.languageTags.find(findLanguage) ?? ENGLISH.tag;
  return {
    language: findLanguage(formatTag) ?? ENGLISH,
    formatTag,
    deviceSeparators: { decimal: device.decimalSeparator, grouping: device.groupingSeparator },
  };
}
