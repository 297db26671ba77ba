import { randomUUID } from 'node:crypto';

export const TEST_TODAY = '2027-01-15';

/** Its clock starts at local noon on TEST_TODAY and advances 1 ms per call. */
export function createNodeDevice() {
  let time = new Date(`${TEST_TODAY}T12:00:00`).getTime();
  const device = {
    locale: {
      languageTags: ['en-IE'],
      currencyCode: 'EUR',
      decimalSeparator: '.',
      groupingSeparator: ',',
    },
    openedUrls: [],
    openedAddresses: [],
    systemSettingsOpenCount: 0,
    layoutDirection: 'ltr',
    restartCount: 0,
    setCurrentTime(instant) {
      time = new Date(instant).getTime();
    },

    getLocale: () => device.locale,
    getCurrentTime: () => new Date(time++),
    createId: () => randomUUID(),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    async openUrl(url) {
      device.openedUrls.push(url);
    },
    async openMap(address) {
      device.openedAddresses.push(address);
    },
    setLayoutDirection(direction) {
      device.layoutDirection = direction;
    },
    restartApp() {
      device.restartCount += 1;
    },
  };
  return device;
}
