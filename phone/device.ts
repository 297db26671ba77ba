// Installs crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
import { I18nManager, Linking, Platform } from 'react-native';
import { getCurrencies, getLocales, getNumberFormatSettings } from 'react-native-localize';
import { restart } from 'react-native-restart-newarch';
import { v4 as createUuid } from 'uuid';
import type { DevicePort } from '../src/ports/device';

const MAP_URL_PREFIX = Platform.OS === 'ios' ? 'https://maps.apple.com/?q=' : 'geo:0,0?q=';

async function openUrl(url: string): Promise<void> {
  await Linking.openURL(url);
}

export const phoneDevice: DevicePort = {
  getLocale: () => ({
    languageTags: getLocales().map((locale) => locale.languageTag),
    currencyCode: getCurrencies()[0] ?? null,
    ...getNumberFormatSettings(),
  }),
  getCurrentTime: () => new Date(),
  createId: () => createUuid(),
  openSystemSettings: () => Linking.openSettings(),
  openUrl,
  openMap: (address) => openUrl(MAP_URL_PREFIX + encodeURIComponent(address)),
  setLayoutDirection(direction) {
    const isRtl = direction === 'rtl';
    // Without allowRTL(false), a left-to-right language is mirrored on a right-to-left device.
    I18nManager.allowRTL(isRtl);
    I18nManager.forceRTL(isRtl);
  },
  restartApp: () => restart(),
};
