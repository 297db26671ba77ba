import { readFileSync, writeFileSync } from 'node:fs';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { createImplementation, PLATFORMS } from './implementations';

function readZip(zipPath) {
  const entries = Object.entries(unzipSync(readFileSync(zipPath)));
  return Object.fromEntries(entries.map(([path, bytes]) => [path, strFromU8(bytes)]));
}

describe.each(PLATFORMS)('ArchivePort on %s', (platform) => {
  let archives, files, zipPath, sourceDirectories, targetDirectory;
  beforeEach(async () => {
    const { ports, directory } = await createImplementation(platform);
    ({ archives, files } = ports);
    zipPath = `${directory}/archive.zip`;
    targetDirectory = `${directory}/target`;
    sourceDirectories = [`${directory}/first`, `${directory}/second`];
    await files.makeDirectory(`${directory}/first`);
    await files.makeDirectory(`${directory}/second/photos`);
    await files.writeText(`${directory}/first/manifest.json`, '{}');
    await files.writeText(`${directory}/second/photos/1.jpg`, 'photo');
    writeFileSync(zipPath, zipSync({ 'a.txt': strToU8('a'), nested: { 'b.txt': strToU8('bb') } }));
  });

  test('createZip replaces the archive with the contents of the source directories', async () => {
    await archives.createZip(sourceDirectories, zipPath);
    expect(readZip(zipPath)).toEqual({ 'manifest.json': '{}', 'photos/1.jpg': 'photo' });
  });

  test('createZip rejects a missing source directory', async () => {
    await expect(archives.createZip([targetDirectory], zipPath)).rejects.toThrow();
  });

  test('createZip reports progress up to 1', async () => {
    const onProgress = vi.fn();
    await archives.createZip(sourceDirectories, zipPath, { onProgress });
    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test('listZipEntries returns paths and uncompressed sizes', async () => {
    expect(await archives.listZipEntries(zipPath)).toEqual([
      { path: 'a.txt', isDirectory: false, byteCount: 1 },
      { path: 'nested/', isDirectory: true, byteCount: 0 },
      { path: 'nested/b.txt', isDirectory: false, byteCount: 2 },
    ]);
  });

  test('listZipEntries rejects a truncated archive', async () => {
    writeFileSync(zipPath, readFileSync(zipPath).subarray(0, 60));
    await expect(archives.listZipEntries(zipPath)).rejects.toThrow();
  });

  test('extractZip creates the target directory tree', async () => {
    await archives.extractZip(zipPath, targetDirectory);
    expect(await files.readText(`${targetDirectory}/nested/b.txt`)).toBe('bb');
  });

  test('extractZip extracts only entryPaths', async () => {
    await archives.extractZip(zipPath, targetDirectory, { entryPaths: ['a.txt'] });
    expect(await files.listDirectory(targetDirectory)).toMatchObject([{ name: 'a.txt' }]);
  });

  test('extractZip writes nothing outside the target directory', async () => {
    writeFileSync(zipPath, zipSync({ '../target.txt': strToU8('outside') }));
    await expect(archives.extractZip(zipPath, targetDirectory)).rejects.toThrow();
    expect(await files.exists(`${targetDirectory}.txt`)).toBe(false);
  });

  test('an aborted task stops with the cancelled refusal', async () => {
    const controller = new AbortController();
    const options = { signal: controller.signal, onProgress: () => controller.abort() };
    await expect(archives.extractZip(zipPath, targetDirectory, options)).rejects.toMatchObject({
      code: 'cancelled',
    });
    expect(await files.exists(`${targetDirectory}/nested/b.txt`)).toBe(false);
  });
});
