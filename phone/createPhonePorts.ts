import type { Ports } from '../src/ports';
import type { PurchaseProvider } from '../src/ports/purchases';
import { phoneArchives } from './archives';
import { phoneDatabase } from './database';
import { phoneDevice } from './device';
import { phoneDocuments } from './documents';
import { phoneFiles } from './files';
import { phonePdf } from './pdf';
import { phonePhotoPicker } from './photoPicker';
import { phoneShare } from './share';

export function createPhonePorts(purchases: PurchaseProvider): Ports {
  return {
    database: phoneDatabase,
    files: phoneFiles,
    device: phoneDevice,
    share: phoneShare,
    photoPicker: phonePhotoPicker,
    purchases,
    documents: phoneDocuments,
    archives: phoneArchives,
    pdf: phonePdf,
  };
}
