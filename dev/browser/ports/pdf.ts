import type { PdfPort } from '../../../src/ports/pdf';
import { browserFiles } from './files';

/** A web page cannot produce a PDF file, so this returns the HTML, which the browser can print. */
export const browserPdf: PdfPort = {
  async renderPdf({ html, baseName }) {
    const path = `${browserFiles.cacheDirectory}/${baseName}.html`;
    await browserFiles.makeDirectory(browserFiles.cacheDirectory);
    await browserFiles.writeText(path, html);
    return { path, mimeType: 'text/html' };
  },
};
