import type { TaskOptions } from '../values/task';

export interface ArchiveEntry {
  /** As stored in the archive, not sanitized. */
  path: string;
  isDirectory: boolean;
  /** Uncompressed size, as declared by the archive. */
  byteCount: number;
}

export interface ExtractOptions extends TaskOptions {
  /** Extracts only these entries, of which at least one must exist. */
  entryPaths?: string[];
}

/**
 * Path-to-path zip operations. File contents never pass through JavaScript memory on a phone.
 * An aborted call rejects with the 'cancelled' refusal. The caller removes any partial output.
 */
export interface ArchivePort {
  /**
   * Stores the contents of each source directory, recursively, at the root of the archive.
   * Each source directory must exist. Whether subdirectories get entries varies by platform.
   */
  createZip(sourceDirectories: string[], zipPath: string, options?: TaskOptions): Promise<void>;
  /** Rejects if `zipPath` is not a readable zip. */
  listZipEntries(zipPath: string): Promise<ArchiveEntry[]>;
  extractZip(zipPath: string, targetDirectory: string, options?: ExtractOptions): Promise<void>;
}
