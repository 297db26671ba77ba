export interface PdfPort {
  /**
   * Renders `html` offline into FilePort.cacheDirectory and returns a file for SharePort.
   * `baseName` is the file name without an extension.
   */
  renderPdf(document: {
    html: string;
    baseName: string;
    paperSize: 'A4' | 'Letter';
  }): Promise<{ path: string; mimeType: string }>;
}
