import {
  JPEG_QUALITY,
  MAX_PHOTO_DIMENSION,
  type PhotoPickerPort,
} from '../../../src/ports/photoPicker';
import { getDevSettings } from '../devSettings';
import { browserFiles } from './files';
import { chooseFile } from './fileTransfer';
import { writeFile } from './opfs';

const TEMPORARY_DIRECTORY = `${browserFiles.cacheDirectory}/picked-photos`;

/** Drawing on a canvas applies the EXIF orientation and drops all metadata. */
async function convertToJpeg(file: File): Promise<Blob> {
  const image = await createImageBitmap(file);
  const scale = Math.min(1, MAX_PHOTO_DIMENSION / Math.max(image.width, image.height));
  const scaleLength = (length: number) => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaleLength(image.width), scaleLength(image.height));
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel: transparent pixels would turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();
  return canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
}

export const browserPhotoPicker: PhotoPickerPort = {
  async pickPhoto(source) {
    if (!getDevSettings().isPhotoPermissionGranted) return { outcome: 'denied' };
    const file = await chooseFile({
      accept: 'image/*',
      ...(source === 'camera' && { capture: 'environment' }),
    });
    if (!file) return { outcome: 'cancelled' };
    const jpeg = await convertToJpeg(file);
    const path = `${TEMPORARY_DIRECTORY}/${crypto.randomUUID()}.jpg`;
    await browserFiles.makeDirectory(TEMPORARY_DIRECTORY);
    await writeFile(path, jpeg);
    return { outcome: 'picked', path };
  },
  removeTemporaryFiles: () => browserFiles.removePath(TEMPORARY_DIRECTORY),
};
