import fs from 'node:fs';
import { basename } from 'node:path';
import type { Image, Options, PickerErrorCode } from 'react-native-image-crop-picker';
import { vi } from 'vitest';
import type { PhotoPickerPort, PhotoSource } from '../../../src/ports/photoPicker';
import { createNativeError } from './nativeError';

/** `user` supplies the scripted response to each dialog. */
export function createImagePickerDouble(platform: string, fileSystem, user: PhotoPickerPort) {
  const cleanedDirectory = `${fileSystem.TemporaryDirectoryPath}/react-native-image-crop-picker`;
  const outputDirectory =
    platform === 'ios' ? cleanedDirectory : `${fileSystem.ExternalDirectoryPath}/Pictures`;

  async function pickImage(source: PhotoSource): Promise<Image> {
    const response = await user.pickPhoto(source);
    if (response.outcome !== 'picked') {
      const errorCodes: Record<typeof response.outcome, PickerErrorCode> = {
        cancelled: 'E_PICKER_CANCELLED',
        denied: source === 'camera' ? 'E_NO_CAMERA_PERMISSION' : 'E_NO_LIBRARY_PERMISSION',
        unavailable:
          platform === 'ios'
            ? 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR'
            : 'E_CAMERA_IS_NOT_AVAILABLE',
      };
      throw createNativeError(errorCodes[response.outcome], response.outcome);
    }
    const path = `${outputDirectory}/${basename(response.path)}`;
    fs.cpSync(response.path, path);
    const scheme = platform === 'ios' ? '' : 'file://';
    return { path: scheme + path, mime: 'image/jpeg', size: 1, width: 1, height: 1 };
  }

  return {
    openPicker: vi.fn<(options: Options) => Promise<Image>>(() => pickImage('library')),
    openCamera: vi.fn<(options: Options) => Promise<Image>>(() => pickImage('camera')),
    clean: async () => fs.rmSync(cleanedDirectory, { recursive: true, force: true }),
  };
}
