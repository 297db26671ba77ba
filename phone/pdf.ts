import { Mutex } from 'async-mutex';
import { generatePDF } from 'react-native-html-to-pdf';
import type { PdfPort } from '../src/ports/pdf';
import { phoneFiles } from './files';
import { rethrowWriteError } from './writeErrors';

// In points (1/72 inch).
const PAPER_DIMENSIONS = { A4: { width: 595, height: 842 }, Letter: { width: 612, height: 792 } };
// Android ignores these and takes its margins from the document's @page rule.
const IOS_PAGE_OPTIONS = { padding: 40, bgColor: '#FFFFFF', shouldPrintBackgrounds: true };

// The library has one web view, so a concurrent call fails on Android and replaces the first on iOS.
const renderMutex = new Mutex();

export const phonePdf: PdfPort = {
  renderPdf: ({ html, baseName, paperSize }) =>
    renderMutex.runExclusive(async () => {
      const options = { html, ...PAPER_DIMENSIONS[paperSize], ...IOS_PAGE_OPTIONS };
      const { filePath } = await generatePDF(options).catch(rethrowWriteError);
      // The library chooses the directory and, on Android, appends random digits to any name.
      const path = `${phoneFiles.cacheDirectory}/${baseName}.pdf`;
      await phoneFiles.makeDirectory(phoneFiles.cacheDirectory);
      await phoneFiles.removePath(path);
      await phoneFiles.moveFile(filePath, path);
      return { path, mimeType: 'application/pdf' };
    }),
};
