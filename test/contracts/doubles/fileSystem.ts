import { createHash } from 'node:crypto';
import fs from 'node:fs';
import type * as Library from '@dr.pogodin/react-native-fs';
import { vi } from 'vitest';
import { createNativeError } from './nativeError';

function describePath(path: string) {
  const stats = fs.statSync(path);
  return {
    ...stats,
    path,
    ctime: stats.ctime,
    mtime: stats.mtime,
    originalFilepath: path,
    isFile: () => stats.isFile(),
    isDirectory: () => stats.isDirectory(),
  };
}

function toEncoding(option: unknown) {
  return option === 'base64' ? 'base64' : 'utf8';
}

export function createFileSystemDouble(platform: string, rootDirectory: string) {
  function createDirectory(name: string) {
    fs.mkdirSync(`${rootDirectory}/${name}`, { recursive: true });
    return `${rootDirectory}/${name}`;
  }

  /** Android overwrites instead. */
  function rejectExistingTarget(targetPath: string) {
    if (platform === 'ios' && fs.existsSync(targetPath))
      throw createNativeError('NSCocoaErrorDomain:516', 'An item with this name exists.');
  }

  return {
    CachesDirectoryPath: createDirectory('cache'),
    DocumentDirectoryPath: createDirectory('documents'),
    TemporaryDirectoryPath: createDirectory(platform === 'ios' ? 'tmp' : 'cache'),
    LibraryDirectoryPath: platform === 'ios' ? createDirectory('Library') : undefined,
    ExternalDirectoryPath: createDirectory('external/files'),
    ExternalCachesDirectoryPath: createDirectory('external/cache'),
    exists: async (path) => fs.existsSync(path),
    mkdir: vi.fn<typeof Library.mkdir>(
      async (path) => void fs.mkdirSync(path, { recursive: true }),
    ),
    readDir: async (path) =>
      fs.readdirSync(path).map((name) => ({ name, ...describePath(`${path}/${name}`) })),
    stat: async (path) => describePath(path),
    unlink: async (path) => fs.rmSync(path, { recursive: true }),
    copyFile: vi.fn<typeof Library.copyFile>(async (sourcePath, targetPath) => {
      rejectExistingTarget(targetPath);
      fs.copyFileSync(sourcePath, targetPath);
    }),
    async moveFile(sourcePath, targetPath) {
      rejectExistingTarget(targetPath);
      fs.renameSync(sourcePath, targetPath);
    },
    // A `length` of 0 reads to the end.
    read: async (path, length = 0, position = 0, encoding) =>
      fs
        .readFileSync(path)
        .subarray(position, length > 0 ? position + length : undefined)
        .toString(toEncoding(encoding)),
    readFile: async (path, encoding) => fs.readFileSync(path, toEncoding(encoding)),
    writeFile: vi.fn<typeof Library.writeFile>(async (path, content, encoding) =>
      fs.writeFileSync(path, content, toEncoding(encoding)),
    ),
    appendFile: async (path, content, encoding) =>
      fs.appendFileSync(path, content, toEncoding(encoding)),
    hash: async (path, algorithm) =>
      createHash(algorithm).update(fs.readFileSync(path)).digest('hex'),
    getFSInfo: vi.fn<typeof Library.getFSInfo>(async () => ({
      totalSpace: 64e9,
      totalSpaceEx: 64e9,
      freeSpace: 8e9,
      freeSpaceEx: 8e9,
    })),
  } satisfies Partial<typeof Library>;
}
