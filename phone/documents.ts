import {
  errorCodes,
  keepLocalCopy,
  pick,
  saveDocuments,
  type DocumentPickerResponse,
} from '@react-native-documents/picker';
import { Platform } from 'react-native';
import type { DocumentPickResult, DocumentPort } from '../src/ports/documents';
import { splitPath } from '../src/ports/files';
import { phoneDevice } from './device';
import { getErrorCode } from './errorCode';
import { phoneFiles } from './files';
import { toFilePath, toFileUrl } from './fileUrls';
import { rethrowWriteError } from './writeErrors';

/** Resolves to null if the user closes the system dialog. */
async function catchCancellation<Result>(dialog: Promise<Result>): Promise<Result | null> {
  try {
    return await dialog;
  } catch (error) {
    if (getErrorCode(error) === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}

async function copyDocument({ uri, size }: DocumentPickerResponse, targetPath: string) {
  const [copy] = await keepLocalCopy({
    files: [{ uri, fileName: 'document' }],
    destination: 'cachesDirectory',
  });
  if (copy.status === 'error') {
    // Android reports the copy of an empty file as an error.
    if (size === 0) return phoneFiles.writeText(targetPath, '');
    return rethrowWriteError(new Error(`keepLocalCopy failed: ${copy.copyError}`));
  }
  // The library creates a directory for each copy, outside FilePort.cacheDirectory.
  const copyPath = toFilePath(copy.localUri);
  try {
    await phoneFiles.moveFile(copyPath, targetPath);
  } finally {
    await phoneFiles.removePath(splitPath(copyPath).parentPath);
  }
}

async function importDocument(
  document: DocumentPickerResponse,
  maxByteCount: number,
): Promise<DocumentPickResult> {
  if (document.size !== null && document.size > maxByteCount) {
    // In 'import' mode the iOS `uri` is a temporary copy. The Android `uri` is the user's own file.
    if (Platform.OS === 'ios') await phoneFiles.removePath(toFilePath(document.uri));
    return { outcome: 'tooLarge', byteCount: document.size };
  }
  const path = `${phoneFiles.cacheDirectory}/picked-${phoneDevice.createId()}`;
  await phoneFiles.makeDirectory(phoneFiles.cacheDirectory);
  await copyDocument(document, path);
  // Some Android document providers report no size.
  const byteCount = await phoneFiles.getByteCount(path);
  if (byteCount > maxByteCount) {
    await phoneFiles.removePath(path);
    return { outcome: 'tooLarge', byteCount };
  }
  return { outcome: 'picked', path, fileName: document.name ?? '', byteCount };
}

export const phoneDocuments: DocumentPort = {
  async pickDocument({ maxByteCount }) {
    // There is no `type` filter, because document providers mislabel CSV and zip files.
    const documents = await catchCancellation(pick({ mode: 'import' }));
    return documents ? importDocument(documents[0], maxByteCount) : { outcome: 'cancelled' };
  },
  async saveDocument({ path, mimeType }) {
    const fileName = splitPath(path).name;
    const responses = await catchCancellation(
      // Without `copy`, iOS moves the source file.
      saveDocuments({ sourceUris: [toFileUrl(path)], fileName, mimeType, copy: true }),
    );
    if (!responses) return 'cancelled';
    if (responses[0].error) throw new Error(`saveDocuments failed: ${responses[0].error}`);
    return 'saved';
  },
};
