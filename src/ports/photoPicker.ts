/** The longer side of a picked photo, in pixels. Enough to read a receipt or a rating plate. */
export const MAX_PHOTO_DIMENSION = 2048;
export const JPEG_QUALITY = 0.7;

export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  { outcome: 'picked'; path: string } | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPickerPort {
  /** On success `path` is a temporary, resized JPEG without location metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Removes every temporary file that `pickPhoto` has created. */
  removeTemporaryFiles(): Promise<void>;
}
