import type { Ports } from '../../ports';
import { ImportFileError, MAX_BYTE_COUNT } from './fileErrors';

/** Shows the system's file picker. Returns null if the user cancels. */
export async function pickImportFile({ documents }: Pick<Ports, 'documents'>) {
  const result = await documents.pickDocument({ maxByteCount: MAX_BYTE_COUNT });
  if (result.outcome === 'tooLarge') throw new ImportFileError('tooLarge');
  return result.outcome === 'picked' ? result : null;
}

/** Reads the picker's temporary copy and removes it, because it holds client data. */
export async function consumePickedFile({ files }: Pick<Ports, 'files'>, path: string) {
  try {
    return await files.readBytes(path);
  } finally {
    await files.removePath(path);
  }
}
