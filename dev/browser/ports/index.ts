import type { Ports } from '../../../src/ports';
import { createZipArchives } from '../../archives/createZipArchives';
import { createLocalPurchaseProvider } from '../../purchases/createLocalPurchaseProvider';
import { getDevSettings, updateDevSettings } from '../devSettings';
import { createBrowserDatabase } from './database';
import { browserDevice } from './device';
import { browserDocuments } from './documents';
import { browserFiles } from './files';
import { createWritable, readFile } from './opfs';
import { browserPdf } from './pdf';
import { browserPhotoPicker } from './photoPicker';
import { browserShare } from './share';

export async function createBrowserPorts(): Promise<Ports> {
  await browserFiles.makeDirectory(browserFiles.cacheDirectory);
  return {
    database: createBrowserDatabase(),
    files: browserFiles,
    device: browserDevice,
    share: browserShare,
    photoPicker: browserPhotoPicker,
    purchases: createLocalPurchaseProvider({
      readState: getDevSettings,
      updateState: updateDevSettings,
    }),
    documents: browserDocuments,
    archives: createZipArchives(browserFiles, { openBlob: readFile, createWritable }),
    pdf: browserPdf,
  };
}
