import type { DocumentPort } from '../../../src/ports/documents';
import { browserFiles } from './files';
import { chooseFile, downloadFile } from './fileTransfer';
import { writeFile } from './opfs';

export const browserDocuments: DocumentPort = {
  async pickDocument({ maxByteCount }) {
    const file = await chooseFile();
    if (!file) return { outcome: 'cancelled' };
    if (file.size > maxByteCount) return { outcome: 'tooLarge', byteCount: file.size };
    const path = `${browserFiles.cacheDirectory}/picked-${crypto.randomUUID()}`;
    await browserFiles.makeDirectory(browserFiles.cacheDirectory);
    await writeFile(path, file);
    return { outcome: 'picked', path, fileName: file.name, byteCount: file.size };
  },
  async saveDocument(file) {
    await downloadFile(file);
    return 'saved';
  },
};
