import { randomUUID } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { generatePDF } from 'react-native-html-to-pdf';
import type Share from 'react-native-share';
import { vi } from 'vitest';
import type { SharePort } from '../../../src/ports/share';
import { createNativeError } from './nativeError';

/** `recorder` receives what the share sheet offers. The user then closes the sheet. */
export function createShareDouble(recorder: SharePort) {
  return {
    async open({ title = '', message = '', url, type = '', failOnCancel = true }) {
      if (url) await recorder.shareFile({ path: fileURLToPath(url), mimeType: type });
      else await recorder.shareText({ title, text: message });
      if (failOnCancel) throw new Error('User did not share');
      return { success: false, dismissedAction: true, message: '' };
    },
  } satisfies Partial<typeof Share>;
}

/** The output file contains the HTML source, not PDF data. */
export function createPdfDouble(outputDirectory: string) {
  let isConverting = false;
  return {
    generatePDF: vi.fn<typeof generatePDF>(async ({ html }) => {
      if (isConverting) throw createNativeError('CONVERSION_IN_PROGRESS', 'The converter is busy');
      isConverting = true;
      const filePath = `${outputDirectory}/${randomUUID()}.pdf`;
      await writeFile(filePath, html);
      isConverting = false;
      return { filePath };
    }),
  };
}
