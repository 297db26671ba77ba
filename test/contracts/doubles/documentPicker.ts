import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type * as Library from '@react-native-documents/picker';
import { vi } from 'vitest';
import type { DocumentPort } from '../../../src/ports/documents';
import { createNativeError } from './nativeError';

const errorCodes = { OPERATION_CANCELED: 'OPERATION_CANCELED' } satisfies Partial<
  typeof Library.errorCodes
>;
const CONTENT_URI_PREFIX = 'content://documents';

/** `user` supplies the scripted response to each dialog. */
export function createDocumentPickerDouble(platform: string, fileSystem, user: DocumentPort) {
  const provider = { reportsSize: true };

  async function pick(): Promise<Partial<Library.DocumentPickerResponse>[]> {
    const response = await user.pickDocument({ maxByteCount: Infinity });
    if (response.outcome !== 'picked')
      throw createNativeError(errorCodes.OPERATION_CANCELED, 'Cancelled');
    const fileUrl = pathToFileURL(response.path).href;
    const uri = platform === 'ios' ? fileUrl : fileUrl.replace('file://', CONTENT_URI_PREFIX);
    return [
      { uri, name: response.fileName, size: provider.reportsSize ? response.byteCount : null },
    ];
  }

  const keepLocalCopy = vi.fn<typeof Library.keepLocalCopy>(async ({ files: [file] }) => {
    const sourcePath = fileURLToPath(file.uri.replace(CONTENT_URI_PREFIX, 'file://'));
    if (platform === 'android' && fs.statSync(sourcePath).size === 0)
      return [{ status: 'error', sourceUri: file.uri, copyError: 'No data was copied' }];
    const copyPath = `${fileSystem.CachesDirectoryPath}/${randomUUID()}/${file.fileName}`;
    fs.cpSync(sourcePath, copyPath);
    return [{ status: 'success', sourceUri: file.uri, localUri: pathToFileURL(copyPath).href }];
  });

  const saveDocuments = vi.fn<typeof Library.saveDocuments>(async (options) => {
    const path = fileURLToPath(options.sourceUris[0]);
    if ((await user.saveDocument({ path, mimeType: options.mimeType })) === 'cancelled')
      throw createNativeError(errorCodes.OPERATION_CANCELED, 'Cancelled');
    if (platform === 'ios' && !options.copy) fs.rmSync(path);
    return [{ uri: `${CONTENT_URI_PREFIX}/saved`, name: options.fileName, error: null }];
  });

  return { provider, errorCodes, pick, keepLocalCopy, saveDocuments };
}
