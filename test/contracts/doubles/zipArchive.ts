import { existsSync } from 'node:fs';
import type * as Library from 'react-native-zip-archive';
import type { ArchivePort } from '../../../src/ports/archives';
import type { TaskOptions } from '../../../src/values/task';
import { createNativeError } from './nativeError';

export function createZipArchiveDouble(platform: string, archives: ArchivePort) {
  const listeners = new Set<(event: Library.ZipProgressEvent) => void>();
  let controller = new AbortController();

  async function runOperation(filePath: string, operation: (task: TaskOptions) => Promise<void>) {
    controller = new AbortController();
    const onProgress = (progress: number) =>
      listeners.forEach((listener) => listener({ progress, filePath }));
    try {
      await operation({ signal: controller.signal, onProgress });
      return filePath;
    } catch {
      const code: Library.ZipErrorCode = controller.signal.aborted ? 'ERR_CANCELLED' : 'ERR_ZIP';
      throw createNativeError(code, 'The archive operation failed');
    }
  }

  return {
    BEST_SPEED: 1,
    zip: (source, zipPath) =>
      runOperation(zipPath, async (task) => {
        const sourceDirectories = [source].flat();
        // Android keeps the entries of an existing archive.
        if (platform === 'android' && existsSync(zipPath)) {
          await archives.extractZip(zipPath, `${zipPath}.existing`);
          sourceDirectories.push(`${zipPath}.existing`);
        }
        await archives.createZip(sourceDirectories, zipPath, task);
      }),
    unzip: (zipPath, targetDirectory, options?) =>
      runOperation(targetDirectory, (task) =>
        archives.extractZip(zipPath, targetDirectory, { ...task, entryPaths: options?.entries }),
      ),
    listContents: async (zipPath) =>
      (await archives.listZipEntries(zipPath)).map(({ path, isDirectory, byteCount }) => ({
        path,
        isDirectory,
        size: byteCount,
        compressedSize: 0,
        isEncrypted: false,
      })),
    subscribe(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    cancel: async () => controller.abort(),
  } satisfies Partial<typeof Library>;
}
