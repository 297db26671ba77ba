import { getCurrencies, getNumberFormatSettings } from 'react-native-localize';
import type { DevicePort } from '../../../src/ports/device';
import { storeLayoutDirection } from '../layoutDirection';

function showSystemAction(description: string): Promise<void> {
  window.alert(`On a phone, this opens ${description}.`);
  return Promise.resolve();
}

export const browserDevice: DevicePort = {
  getLocale: () => ({
    languageTags: [...navigator.languages],
    currencyCode: getCurrencies()[0] ?? null,
    ...getNumberFormatSettings(),
  }),
  getCurrentTime: () => new Date(),
  createId: () => crypto.randomUUID(),
  openSystemSettings: () => showSystemAction('the system settings'),
  openUrl: showSystemAction,
  openMap: (address) => showSystemAction(`the map at ${address}`),
  setLayoutDirection: storeLayoutDirection,
  restartApp: () => location.reload(),
};
