import type { TaskOptions } from '../values/task';

export interface ArchiveEntry {
  /** As stored in the archive, not sanitized. */
  path: string;
  isDirectory: boolean;
  /** Uncompressed size, as declared by the archive. */
  byteCount: number;
}

/** Path-to-path zip operations. File contents never pass through JavaScript memory on a phone. */
export interface ArchivePort {
  /** Stores the contents of each source directory, recursively, at the root of the archive. */
  createZip(sourceDirectories: string[], zipPath: string, options?: TaskOptions): Promise<void>;
  /** Rejects if `zipPath` is not a readable zip. */
  listZipEntries(zipPath: string): Promise<ArchiveEntry[]>;
  extractZip(zipPath: string, targetDirectory: string, options?: TaskOptions): Promise<void>;
}
