import type { I18nManager, Linking } from 'react-native';
import type * as Localize from 'react-native-localize';
import { vi } from 'vitest';

export function createReactNativeDouble(platform: string) {
  return {
    Platform: { OS: platform },
    Linking: {
      openURL: vi.fn<typeof Linking.openURL>(async () => {}),
      openSettings: vi.fn<typeof Linking.openSettings>(async () => {}),
    },
    I18nManager: {
      allowRTL: vi.fn<typeof I18nManager.allowRTL>(),
      forceRTL: vi.fn<typeof I18nManager.forceRTL>(),
    },
  };
}

export function createLocalizeDouble() {
  return {
    getLocales: () => [
      { languageCode: 'en', countryCode: 'IE', languageTag: 'en-IE', isRTL: false },
    ],
    getCurrencies: vi.fn(() => ['EUR']),
    getNumberFormatSettings: () => ({ decimalSeparator: '.', groupingSeparator: ',' }),
  } satisfies Partial<typeof Localize>;
}
