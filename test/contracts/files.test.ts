import { randomBytes } from 'node:crypto';
import { readFileSync, writeFileSync } from 'node:fs';
import { beforeEach, describe, expect, test } from 'vitest';
import { isStorageFullError } from '../../src/ledger/storage/storageErrors';
import { createNativeError } from './doubles/nativeError';
import { createImplementation, PLATFORMS } from './implementations';

describe.each(PLATFORMS)('FilePort on %s', (platform) => {
  let files, directory, path, targetPath;
  beforeEach(async () => {
    const implementation = await createImplementation(platform);
    files = implementation.ports.files;
    directory = implementation.directory;
    path = `${directory}/source #1.txt`;
    targetPath = `${directory}/target.txt`;
    await files.writeText(path, 'abc');
  });

  test('writeText replaces longer content', async () => {
    await files.writeText(path, 'é');
    expect(await files.readText(path)).toBe('é');
  });

  test('appendText adds UTF-8 at the end', async () => {
    await files.appendText(path, '🔧');
    expect(readFileSync(path, 'utf8')).toBe('abc🔧');
  });

  test.each([0, 600_001])('readBytes returns all %i bytes', async (byteCount) => {
    const expected = randomBytes(byteCount);
    writeFileSync(path, expected);
    expect(expected.equals(await files.readBytes(path))).toBe(true);
  });

  test.each([
    [2, [97, 98]],
    [9, [97, 98, 99]],
  ])('readLeadingBytes returns at most %i bytes', async (maxByteCount, expected) => {
    expect([...(await files.readLeadingBytes(path, maxByteCount))]).toEqual(expected);
  });

  test('hashFile returns the hexadecimal SHA-256', async () => {
    expect(await files.hashFile(path)).toBe(
      'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
    );
  });

  test('listDirectory describes the direct children', async () => {
    await files.makeDirectory(`${directory}/parent/child`);
    expect(new Set(await files.listDirectory(directory))).toEqual(
      new Set([
        { name: 'parent', isDirectory: true, byteCount: 0 },
        { name: 'source #1.txt', isDirectory: false, byteCount: 3 },
      ]),
    );
  });

  test('listDirectory returns no entries for a missing directory', async () => {
    expect(await files.listDirectory(`${directory}/missing`)).toEqual([]);
  });

  test('removePath removes a directory tree', async () => {
    await files.removePath(directory);
    expect(await files.exists(directory)).toBe(false);
  });

  test('removePath accepts a missing path', async () => {
    await expect(files.removePath(targetPath)).resolves.toBeUndefined();
  });

  test.each([
    ['copyFile', true],
    ['moveFile', false],
  ])('%s creates the target (source remains: %s)', async (methodName, sourceRemains) => {
    await files[methodName](path, targetPath);
    expect(await files.readText(targetPath)).toBe('abc');
    expect(await files.exists(path)).toBe(sourceRemains);
  });

  test.each(['copyFile', 'moveFile'])('%s never overwrites the target', async (methodName) => {
    await files.writeText(targetPath, 'original');
    await expect(files[methodName](path, targetPath)).rejects.toThrow();
    expect(await files.readText(targetPath)).toBe('original');
  });

  test('a write into a missing directory is not a storage-full error', async () => {
    await expect(files.writeText(`${directory}/missing/file`, '')).rejects.not.toSatisfy(
      isStorageFullError,
    );
  });

  test('getImageUri returns a URL of the file', async () => {
    expect(readFileSync(new URL(await files.getImageUri(path)), 'utf8')).toBe('abc');
  });

  test('getImageUri returns null for a missing file', async () => {
    expect(await files.getImageUri(targetPath)).toBeNull();
  });
});

describe('file adapter on ios', () => {
  test('excludes the data directory from backup when it creates a subdirectory', async () => {
    const { ports, doubles } = await createImplementation('ios');
    await ports.files.makeDirectory(`${ports.files.dataDirectory}/ledger/photos`);
    expect(doubles.fileSystem.mkdir).toHaveBeenCalledWith(ports.files.dataDirectory, {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('recognizes a localized out-of-space error', async () => {
    const { ports, doubles, directory } = await createImplementation('ios');
    doubles.fileSystem.copyFile.mockRejectedValue(
      createNativeError('NSCocoaErrorDomain:640', 'Spazio insufficiente.'),
    );
    await expect(
      ports.files.copyFile(`${directory}/source`, `${directory}/target`),
    ).rejects.toSatisfy(isStorageFullError);
  });

  test('recognizes full storage that writeFile reports as ENOENT', async () => {
    const { ports, doubles, directory } = await createImplementation('ios');
    doubles.fileSystem.getFSInfo.mockResolvedValue({ freeSpace: 4096 });
    doubles.fileSystem.writeFile.mockRejectedValue(createNativeError('ENOENT', 'ENOENT'));
    await expect(ports.files.writeText(`${directory}/file`, 'text')).rejects.toSatisfy(
      isStorageFullError,
    );
  });
});
