import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { basename } from 'node:path';

// Each pick consumes one queued response. With an empty queue the user cancels.

export function createNodePhotoPicker(files) {
  const temporaryDirectory = `${files.cacheDirectory}/picked-photos`;
  const responses = [];
  const requestedSources = [];
  return {
    requestedSources,
    queuePhoto: (content) => responses.push({ outcome: 'picked', content }),
    /** `outcome` is 'cancelled', 'denied' or 'unavailable'. */
    queueOutcome: (outcome) => responses.push({ outcome }),

    async pickPhoto(source) {
      requestedSources.push(source);
      const { outcome, content } = responses.shift() ?? { outcome: 'cancelled' };
      if (outcome !== 'picked') return { outcome };
      const path = `${temporaryDirectory}/${randomUUID()}.jpg`;
      fs.mkdirSync(temporaryDirectory, { recursive: true });
      fs.writeFileSync(path, content);
      return { outcome, path };
    },
    removeTemporaryFiles: () => files.removePath(temporaryDirectory),
  };
}

/** Saved documents are copied into `savedDirectory`, which stands for the user's own storage. */
export function createNodeDocuments(files, savedDirectory) {
  const sourcePaths = [];
  const documents = {
    /** `{ name, mimeType, path }` of each saved copy. */
    savedDocuments: [],
    /** Set to 'cancelled' to make the user close the save dialog. */
    saveOutcome: 'saved',
    queueDocument: (sourcePath) => sourcePaths.push(sourcePath),

    async pickDocument({ maxByteCount }) {
      const sourcePath = sourcePaths.shift();
      if (!sourcePath) return { outcome: 'cancelled' };
      const byteCount = fs.statSync(sourcePath).size;
      if (byteCount > maxByteCount) return { outcome: 'tooLarge', byteCount };
      const path = `${files.cacheDirectory}/picked-${randomUUID()}`;
      fs.cpSync(sourcePath, path);
      return { outcome: 'picked', path, fileName: basename(sourcePath), byteCount };
    },
    async saveDocument({ path, mimeType }) {
      if (documents.saveOutcome === 'cancelled') return 'cancelled';
      const name = basename(path);
      const savedPath = `${savedDirectory}/${documents.savedDocuments.length}/${name}`;
      fs.cpSync(path, savedPath);
      documents.savedDocuments.push({ name, mimeType, path: savedPath });
      return 'saved';
    },
  };
  return documents;
}
