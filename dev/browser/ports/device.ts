import { getCurrencies } from 'react-native-localize';
import type { DevicePort } from '../../../src/ports/device';
import { storeLayoutDirection } from '../layoutDirection';

function showSystemAction(description: string): Promise<void> {
  window.alert(`On a phone, this opens ${description}.`);
  return Promise.resolve();
}

const numberFormat = new Intl.NumberFormat(navigator.language);

/** The web build of react-native-localize takes non-ASCII digits for separators. */
function getSeparators() {
  const parts = numberFormat.formatToParts(1234567.8);
  const findPart = (type: string) => parts.find((part) => part.type === type)?.value ?? '';
  return { decimalSeparator: findPart('decimal'), groupingSeparator: findPart('group') };
}

export const browserDevice: DevicePort = {
  getLocale: () => ({
    languageTags: [...navigator.languages],
    currencyCode: getCurrencies()[0] ?? null,
    ...getSeparators(),
  }),
  getCurrentTime: () => new Date(),
  createId: () => crypto.randomUUID(),
  openSystemSettings: () => showSystemAction('the system settings'),
  openUrl: showSystemAction,
  openMap: (address) => showSystemAction(`the map at ${address}`),
  setLayoutDirection: storeLayoutDirection,
  restartApp: () => location.reload(),
};
