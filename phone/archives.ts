import { BEST_SPEED, cancel, listContents, subscribe, unzip, zip } from 'react-native-zip-archive';
import type { ArchivePort } from '../src/ports/archives';
import { throwIfAborted, type TaskOptions } from '../src/values/task';
import { phoneFiles } from './files';
import { rethrowWriteError } from './writeErrors';

/**
 * The library's own `signal` option rejects while its native thread is still writing, which would
 * race with the caller's cleanup. This requests cancellation and waits for the thread.
 */
async function runArchiveTask(
  startTask: () => Promise<unknown>,
  { signal, onProgress }: TaskOptions = {},
): Promise<void> {
  throwIfAborted(signal);
  const cancelTask = () => void cancel();
  signal?.addEventListener('abort', cancelTask);
  const subscription = subscribe(({ progress }) => onProgress?.(progress));
  try {
    await startTask();
  } catch (error) {
    throwIfAborted(signal);
    await rethrowWriteError(error);
  } finally {
    subscription.remove();
    signal?.removeEventListener('abort', cancelTask);
  }
  throwIfAborted(signal);
}

export const phoneArchives: ArchivePort = {
  async createZip(sourceDirectories, zipPath, options) {
    // Android would append to an existing archive.
    await phoneFiles.removePath(zipPath);
    await runArchiveTask(() => zip(sourceDirectories, zipPath, BEST_SPEED), options);
  },
  async listZipEntries(zipPath) {
    const entries = await listContents(zipPath);
    return entries.map(({ path, isDirectory, size }) => ({ path, isDirectory, byteCount: size }));
  },
  extractZip: (zipPath, targetDirectory, options) =>
    runArchiveTask(
      () => unzip(zipPath, targetDirectory, { entries: options?.entryPaths }),
      options,
    ),
};
