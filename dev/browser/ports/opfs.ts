import { splitPath } from '../../../src/ports/files';

// Path-based access to the origin private file system.

export async function getDirectoryHandle(path: string, options?: { create: boolean }) {
  let handle = await navigator.storage.getDirectory();
  for (const name of path.split('/').filter(Boolean))
    handle = await handle.getDirectoryHandle(name, options);
  return handle;
}

export async function getFileHandle(path: string, options?: { create: boolean }) {
  const { parentPath, name } = splitPath(path);
  return (await getDirectoryHandle(parentPath)).getFileHandle(name, options);
}

export async function readFile(path: string): Promise<File> {
  return (await getFileHandle(path)).getFile();
}

export async function createWritable(path: string): Promise<FileSystemWritableFileStream> {
  return (await getFileHandle(path, { create: true })).createWritable();
}

export async function writeFile(path: string, content: FileSystemWriteChunkType): Promise<void> {
  const writable = await createWritable(path);
  await writable.write(content);
  await writable.close();
}

/** Resolves to null if `operation` fails because a path does not exist. */
export async function catchNotFound<Result>(operation: Promise<Result>): Promise<Result | null> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof DOMException && error.name === 'NotFoundError') return null;
    throw error;
  }
}
