import { unzipSync, type UnzipFileInfo } from 'fflate';
import { ImportFileError, MAX_BYTE_COUNT } from '../fileErrors';

function unzipFiles(bytes: Uint8Array, filter: (file: UnzipFileInfo) => boolean) {
  try {
    return unzipSync(bytes, { filter });
  } catch {
    throw new ImportFileError('unreadableWorkbook');
  }
}

/** Reads only the zip directory. */
export function listZipEntries(bytes: Uint8Array): UnzipFileInfo[] {
  const entries: UnzipFileInfo[] = [];
  unzipFiles(bytes, (entry) => {
    entries.push(entry);
    return false;
  });
  return entries;
}

export function assertUnpackedSize(entries: UnzipFileInfo[]): void {
  const byteCount = entries.reduce((sum, { originalSize }) => sum + originalSize, 0);
  if (byteCount > MAX_BYTE_COUNT) throw new ImportFileError('tooLarge');
}

export function unzipEntry(bytes: Uint8Array, path: string): Uint8Array {
  const content = unzipFiles(bytes, ({ name }) => name === path)[path];
  if (!content) throw new ImportFileError('unreadableWorkbook');
  return content;
}
