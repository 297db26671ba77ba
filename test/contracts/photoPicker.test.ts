import { describe, expect, test } from 'vitest';
import { createNativeError } from './doubles/nativeError';
import { createImplementation, PHONE_PLATFORMS, PLATFORMS } from './implementations';

describe.each(PLATFORMS)('PhotoPickerPort on %s', (platform) => {
  test.each(['library', 'camera'])('returns a readable path from the %s', async (source) => {
    const { ports, controls } = await createImplementation(platform);
    controls.photoPicker.queuePhoto('photo');
    const { path } = await ports.photoPicker.pickPhoto(source);
    expect(await ports.files.readText(path)).toBe('photo');
    expect(controls.photoPicker.requestedSources).toEqual([source]);
  });

  test.each([
    ['cancelled', 'library'],
    ['denied', 'library'],
    ['denied', 'camera'],
    ['unavailable', 'camera'],
  ])('resolves to %s for the %s', async (outcome, source) => {
    const { ports, controls } = await createImplementation(platform);
    controls.photoPicker.queueOutcome(outcome);
    expect(await ports.photoPicker.pickPhoto(source)).toEqual({ outcome });
  });

  test('removeTemporaryFiles removes a picked photo', async () => {
    const { ports, controls } = await createImplementation(platform);
    controls.photoPicker.queuePhoto('photo');
    const { path } = await ports.photoPicker.pickPhoto('camera');
    await ports.photoPicker.removeTemporaryFiles();
    expect(await ports.files.exists(path)).toBe(false);
  });
});

describe.each(PHONE_PLATFORMS)('photo picker adapter on %s', (platform) => {
  test('requests the re-encoding that drops location metadata', async () => {
    const { ports, doubles } = await createImplementation(platform);
    await ports.photoPicker.pickPhoto('library');
    const [options] = doubles.imagePicker.openPicker.mock.lastCall;
    expect(options.forceJpg).toBe(true);
    expect(options.compressImageQuality).toBeLessThan(0.8);
  });

  test('rejects an unreadable image', async () => {
    const { ports, doubles } = await createImplementation(platform);
    const error = createNativeError('E_NO_IMAGE_DATA_FOUND', 'Cannot find image data');
    doubles.imagePicker.openPicker.mockRejectedValue(error);
    await expect(ports.photoPicker.pickPhoto('library')).rejects.toBe(error);
  });
});
