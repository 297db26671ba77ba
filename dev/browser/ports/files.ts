import { toHex } from '@exodus/bytes/hex.js';
import { splitPath, type DirectoryEntry, type FilePort } from '../../../src/ports/files';
import { catchNotFound, getDirectoryHandle, getFileHandle, readFile, writeFile } from './opfs';

async function listDirectory(path: string): Promise<DirectoryEntry[]> {
  const directory = await catchNotFound(getDirectoryHandle(path));
  const entries: DirectoryEntry[] = [];
  for await (const handle of directory?.values() ?? []) {
    const byteCount = handle.kind === 'file' ? (await handle.getFile()).size : 0;
    entries.push({ name: handle.name, isDirectory: handle.kind === 'directory', byteCount });
  }
  return entries;
}

async function checkExists(path: string): Promise<boolean> {
  try {
    return (await catchNotFound(getFileHandle(path))) !== null;
  } catch (error) {
    const isDirectory = error instanceof DOMException && error.name === 'TypeMismatchError';
    if (isDirectory) return true;
    throw error;
  }
}

async function removePath(path: string): Promise<void> {
  const { parentPath, name } = splitPath(path);
  const parent = await catchNotFound(getDirectoryHandle(parentPath));
  if (parent) await catchNotFound(parent.removeEntry(name, { recursive: true }));
}

async function copyFile(sourcePath: string, targetPath: string): Promise<void> {
  if (await checkExists(targetPath)) throw new Error(`Target exists: targetPath=${targetPath}`);
  await writeFile(targetPath, await readFile(sourcePath));
}

export const browserFiles: FilePort = {
  dataDirectory: '/data',
  cacheDirectory: '/cache',
  exists: checkExists,
  listDirectory,
  removePath,
  copyFile,
  writeText: writeFile,
  async makeDirectory(path) {
    await getDirectoryHandle(path, { create: true });
  },
  async moveFile(sourcePath, targetPath) {
    await copyFile(sourcePath, targetPath);
    await removePath(sourcePath);
  },
  readBytes: async (path) => new Uint8Array(await (await readFile(path)).arrayBuffer()),
  readLeadingBytes: async (path, maxByteCount) =>
    new Uint8Array(await (await readFile(path)).slice(0, maxByteCount).arrayBuffer()),
  readText: async (path) => (await readFile(path)).text(),
  async appendText(path, text) {
    const handle = await getFileHandle(path, { create: true });
    const { size } = await handle.getFile();
    const writable = await handle.createWritable({ keepExistingData: true });
    await writable.write({ type: 'write', position: size, data: text });
    await writable.close();
  },
  getByteCount: async (path) => (await readFile(path)).size,
  async hashFile(path) {
    const content = await (await readFile(path)).arrayBuffer();
    return toHex(new Uint8Array(await crypto.subtle.digest('SHA-256', content)));
  },
  async getFreeByteCount() {
    const { quota = 0, usage = 0 } = await navigator.storage.estimate();
    return quota - usage;
  },
  async getImageUri(path) {
    const file = await catchNotFound(readFile(path));
    return file && URL.createObjectURL(file);
  },
};
