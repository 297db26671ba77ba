export type PhotoSource = 'library' | 'camera';

export type PhotoPickResult =
  { outcome: 'picked'; path: string } | { outcome: 'cancelled' | 'denied' | 'unavailable' };

export interface PhotoPickerPort {
  /** On success `path` is a temporary, resized JPEG without location metadata. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Removes every temporary file that `pickPhoto` has created. */
  removeTemporaryFiles(): Promise<void>;
}
