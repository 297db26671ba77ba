import * as fs from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { Platform } from 'react-native';
import type { FilePort } from '../src/ports/files';
import { toFileUrl } from './fileUrls';
import { rethrowWriteError } from './writeErrors';

const DATA_DIRECTORY =
  Platform.OS === 'ios'
    ? `${fs.LibraryDirectoryPath}/Application Support/data`
    : `${fs.DocumentDirectoryPath}/data`;
// The system and other libraries also write to CachesDirectoryPath, so the app never empties that.
const CACHE_DIRECTORY = `${fs.CachesDirectoryPath}/temporary`;
// Bounds the time for which one base64 decode blocks the JavaScript thread.
const READ_CHUNK_BYTE_COUNT = 256 * 1024;

async function makeDirectory(path: string): Promise<void> {
  // The flag covers the whole tree. It is lost if the directory is removed, so it is set each time.
  if (path.startsWith(DATA_DIRECTORY))
    await fs.mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await fs.mkdir(path);
}

/** Copy and move overwrite an existing target on Android, and fail on iOS. */
async function assertTargetIsAbsent(targetPath: string): Promise<void> {
  if (await fs.exists(targetPath)) throw new Error(`Target exists: targetPath=${targetPath}`);
}

async function getByteCount(path: string): Promise<number> {
  return (await fs.stat(path)).size;
}

async function readLeadingBytes(path: string, maxByteCount: number): Promise<Uint8Array> {
  const bytes = new Uint8Array(Math.min(await getByteCount(path), maxByteCount));
  for (let offset = 0; offset < bytes.length; offset += READ_CHUNK_BYTE_COUNT) {
    const byteCount = Math.min(READ_CHUNK_BYTE_COUNT, bytes.length - offset);
    bytes.set(fromBase64(await fs.read(path, byteCount, offset, 'base64')), offset);
  }
  return bytes;
}

export const phoneFiles: FilePort = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: CACHE_DIRECTORY,
  exists: (path) => fs.exists(path),
  makeDirectory: (path) => makeDirectory(path).catch(rethrowWriteError),
  async listDirectory(path) {
    if (!(await fs.exists(path))) return [];
    return (await fs.readDir(path)).map((entry) => ({
      name: entry.name,
      isDirectory: entry.isDirectory(),
      byteCount: entry.isDirectory() ? 0 : entry.size,
    }));
  },
  async removePath(path) {
    if (await fs.exists(path)) await fs.unlink(path);
  },
  async copyFile(sourcePath, targetPath) {
    await assertTargetIsAbsent(targetPath);
    await fs.copyFile(sourcePath, targetPath).catch(rethrowWriteError);
  },
  async moveFile(sourcePath, targetPath) {
    await assertTargetIsAbsent(targetPath);
    await fs.moveFile(sourcePath, targetPath).catch(rethrowWriteError);
  },
  readBytes: (path) => readLeadingBytes(path, Infinity),
  readLeadingBytes,
  readText: (path) => fs.readFile(path, 'utf8'),
  writeText: (path, text) => fs.writeFile(path, text, 'utf8').catch(rethrowWriteError),
  appendText: (path, text) => fs.appendFile(path, text, 'utf8').catch(rethrowWriteError),
  getByteCount,
  hashFile: (path) => fs.hash(path, 'sha256'),
  getFreeByteCount: async () => (await fs.getFSInfo()).freeSpace,
  getImageUri: async (path) => ((await fs.exists(path)) ? toFileUrl(path) : null),
};
