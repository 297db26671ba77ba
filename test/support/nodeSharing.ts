import { readFileSync } from 'node:fs';
import { basename } from 'node:path';

export function createNodeShare(files) {
  /** `{ title, text }` of each call. */
  const sharedTexts = [];
  /** `{ name, path, mimeType, bytes }` of each call. */
  const sharedFiles = [];
  return {
    sharedTexts,
    sharedFiles,
    async shareText(content) {
      sharedTexts.push(content);
    },
    async shareFile({ path, mimeType }) {
      if (!path.startsWith(`${files.cacheDirectory}/`))
        throw new Error(`Shared file is outside cacheDirectory: path=${path}`);
      sharedFiles.push({ name: basename(path), path, mimeType, bytes: readFileSync(path) });
    },
  };
}

/** The output file contains the HTML source, not PDF data. */
export function createNodePdf(files) {
  /** `{ html, baseName, paperSize }` of each call. */
  const renderedDocuments = [];
  return {
    renderedDocuments,
    async renderPdf(document) {
      renderedDocuments.push(document);
      const path = `${files.cacheDirectory}/${document.baseName}.pdf`;
      await files.makeDirectory(files.cacheDirectory);
      await files.writeText(path, document.html);
      return { path, mimeType: 'application/pdf' };
    },
  };
}
