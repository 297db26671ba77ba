import type { ArchivePort } from './archives';
import type { DatabasePort } from './database';
import type { DevicePort } from './device';
import type { DocumentPort } from './documents';
import type { FilePort } from './files';
import type { PdfPort } from './pdf';
import type { PhotoPickerPort } from './photoPicker';
import type { PurchaseProvider } from './purchases';
import type { SharePort } from './share';

/** Everything the app needs from a device. An entry point builds these and passes them to App. */
export interface Ports {
  database: DatabasePort;
  files: FilePort;
  device: DevicePort;
  share: SharePort;
  photoPicker: PhotoPickerPort;
  purchases: PurchaseProvider;
  documents: DocumentPort;
  archives: ArchivePort;
  pdf: PdfPort;
}
