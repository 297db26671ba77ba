import { validate as isUuid } from 'uuid';
import { describe, expect, test } from 'vitest';
import { createImplementation, PHONE_PLATFORMS, PLATFORMS } from './implementations';

describe.each(PLATFORMS)('DevicePort on %s', (platform) => {
  test('getLocale returns the languages, currency and separators', async () => {
    const { ports } = await createImplementation(platform);
    expect(ports.device.getLocale()).toEqual({
      languageTags: ['en-IE'],
      currencyCode: 'EUR',
      decimalSeparator: '.',
      groupingSeparator: ',',
    });
  });

  test('createId returns distinct UUIDs', async () => {
    const { ports } = await createImplementation(platform);
    const ids = Array.from({ length: 100 }, () => ports.device.createId());
    expect(new Set(ids.filter(isUuid)).size).toBe(100);
  });
});

describe.each(PHONE_PLATFORMS)('device adapter on %s', (platform) => {
  test('returns a null currencyCode for a locale without a region', async () => {
    const { ports, doubles } = await createImplementation(platform);
    doubles.localize.getCurrencies.mockReturnValue([]);
    expect(ports.device.getLocale().currencyCode).toBeNull();
  });

  test('rejects a URL that no app handles', async () => {
    const { ports, doubles } = await createImplementation(platform);
    doubles.reactNative.Linking.openURL.mockRejectedValue(new Error('Unable to open URL'));
    await expect(ports.device.openUrl('tel:123')).rejects.toThrow('Unable to open URL');
  });

  test('passes an address to the map as one query parameter', async () => {
    const { ports, doubles } = await createImplementation(platform);
    const address = 'Smith & Sons #4\nForlì';
    await ports.device.openMap(address);
    const [url] = doubles.reactNative.Linking.openURL.mock.lastCall;
    expect([...new URL(url).searchParams]).toEqual([['q', address]]);
  });

  test.each([
    ['rtl', true],
    ['ltr', false],
  ])('stores the %s direction regardless of the device language', async (direction, isRtl) => {
    const { ports, doubles } = await createImplementation(platform);
    ports.device.setLayoutDirection(direction);
    expect(doubles.reactNative.I18nManager.allowRTL).toHaveBeenCalledWith(isRtl);
    expect(doubles.reactNative.I18nManager.forceRTL).toHaveBeenCalledWith(isRtl);
  });
});
