export interface DirectoryEntry {
  name: string;
  isDirectory: boolean;
  /** 0 for a directory. */
  byteCount: number;
}

/** All paths are absolute, use "/" and have no URL scheme. */
export interface FilePort {
  /** Persistent, and excluded from cloud backup. The path can change between launches. */
  readonly dataDirectory: string;
  /**
   * Temporary files of this app only. Files to share must be inside it.
   * The system can remove it at any time, so call `makeDirectory` before writing to it.
   */
  readonly cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  /** Creates missing parents. Succeeds if the directory exists. */
  makeDirectory(path: string): Promise<void>;
  /** Returns [] if the directory does not exist. */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Removes a file or a directory tree. Succeeds if `path` does not exist. */
  removePath(path: string): Promise<void>;
  /** `targetPath` must not exist, and its parent must. */
  copyFile(sourcePath: string, targetPath: string): Promise<void>;
  /** Files only. `targetPath` must not exist, and its parent must. */
  moveFile(sourcePath: string, targetPath: string): Promise<void>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Returns fewer than `maxByteCount` bytes if the file is shorter. */
  readLeadingBytes(path: string, maxByteCount: number): Promise<Uint8Array>;
  readText(path: string): Promise<string>;
  /** Writes UTF-8, replacing any existing content. */
  writeText(path: string, text: string): Promise<void>;
  appendText(path: string, text: string): Promise<void>;
  getByteCount(path: string): Promise<number>;
  /** Lowercase hexadecimal SHA-256. */
  hashFile(path: string): Promise<string>;
  getFreeByteCount(): Promise<number>;
  /** Returns a URI that <Image> can load, or null if the file does not exist. */
  getImageUri(path: string): Promise<string | null>;
}

export function splitPath(path: string) {
  const separatorIndex = path.lastIndexOf('/');
  return { parentPath: path.slice(0, separatorIndex), name: path.slice(separatorIndex + 1) };
}
