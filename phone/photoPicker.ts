import * as fs from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';
import ImagePicker, { type PickerErrorCode } from 'react-native-image-crop-picker';
import {
  JPEG_QUALITY,
  MAX_PHOTO_DIMENSION,
  type PhotoPickerPort,
  type PhotoPickResult,
} from '../src/ports/photoPicker';
import { getErrorCode } from './errorCode';
import { phoneFiles } from './files';
import { toFilePath } from './fileUrls';

// Only re-encoding drops the GPS metadata. iOS skips it for a quality of 0.8 or more.
const PICKER_OPTIONS = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageQuality: JPEG_QUALITY,
  compressImageMaxWidth: MAX_PHOTO_DIMENSION,
  compressImageMaxHeight: MAX_PHOTO_DIMENSION,
} as const;

function convertPickerError(error: unknown): PhotoPickResult {
  switch (getErrorCode(error) as PickerErrorCode | undefined) {
    case 'E_PICKER_CANCELLED':
      return { outcome: 'cancelled' };
    case 'E_NO_LIBRARY_PERMISSION':
    case 'E_NO_CAMERA_PERMISSION':
      return { outcome: 'denied' };
    case 'E_CAMERA_IS_NOT_AVAILABLE':
    case 'E_CANNOT_LAUNCH_CAMERA':
    case 'E_FAILED_TO_OPEN_CAMERA':
    case 'E_FAILED_TO_SHOW_PICKER':
    case 'E_PICKER_CANNOT_RUN_CAMERA_ON_SIMULATOR':
      return { outcome: 'unavailable' };
    default:
      throw error;
  }
}

/**
 * ImagePicker.clean() is unsuitable on Android: it misses the external directories, where camera
 * originals keep their GPS metadata, and up to Android 10 it prompts for the storage permission.
 */
async function removeAndroidTemporaryFiles(): Promise<void> {
  await phoneFiles.removePath(`${fs.CachesDirectoryPath}/react-native-image-crop-picker`);
  await phoneFiles.removePath(`${fs.ExternalDirectoryPath}/Pictures`);
  await phoneFiles.removePath(`${fs.ExternalCachesDirectoryPath}/temp`);
}

export const phonePhotoPicker: PhotoPickerPort = {
  async pickPhoto(source) {
    try {
      const image =
        source === 'camera'
          ? await ImagePicker.openCamera(PICKER_OPTIONS)
          : await ImagePicker.openPicker(PICKER_OPTIONS);
      return { outcome: 'picked', path: toFilePath(image.path) };
    } catch (error) {
      return convertPickerError(error);
    }
  },
  removeTemporaryFiles: () =>
    Platform.OS === 'ios' ? ImagePicker.clean() : removeAndroidTemporaryFiles(),
};
