import type { Ports } from '../../ports';

/** Without it, Excel and some text viewers do not read a file as UTF-8. */
export const BYTE_ORDER_MARK = '\ufeff';

/** A file in the cache directory, ready for SharePort.shareFile. */
export interface OutputFile {
  path: string;
  mimeType: string;
}

/**
 * Calls `writeFiles` with a new cache directory, and removes the directory if it rejects.
 * Each call gets its own, because a share target on Android can read its file much later.
 */
export async function withOutputDirectory<Result>(
  { files, device }: Pick<Ports, 'files' | 'device'>,
  writeFiles: (outputDirectory: string) => Promise<Result>,
): Promise<Result> {
  const outputDirectory = `${files.cacheDirectory}/export-${device.createId()}`;
  await files.makeDirectory(outputDirectory);
  try {
    return await writeFiles(outputDirectory);
  } catch (error) {
    await files.removePath(outputDirectory);
    throw error;
  }
}
