import type { ArchivePort } from '../../src/ports/archives';
import { splitPath, type FilePort } from '../../src/ports/files';
import { throwIfAborted, type TaskOptions } from '../../src/values/task';

/** Streaming file access, which FilePort does not offer. */
export interface FileStreams {
  openBlob(path: string): Promise<Blob>;
  createWritable(path: string): Promise<WritableStream>;
}

interface SourceFile {
  path: string;
  entryPath: string;
}

// Loaded on first use, which keeps it out of the preview's start-up.
const loadZipLibrary = () => import('@zip.js/zip.js');

const CODEC_OPTIONS = { useWebWorkers: false };
const UNSAFE_ENTRY_PATH = /^[/\\]|(^|[/\\])\.\.([/\\]|$)/;

async function listSourceFiles(files: FilePort, directory: string, prefix = '') {
  if (!(await files.exists(directory))) throw new Error(`Missing source: directory=${directory}`);
  const sourceFiles: SourceFile[] = [];
  for (const { name, isDirectory } of await files.listDirectory(directory)) {
    const path = `${directory}/${name}`;
    if (isDirectory) sourceFiles.push(...(await listSourceFiles(files, path, `${prefix}${name}/`)));
    else sourceFiles.push({ path, entryPath: prefix + name });
  }
  return sourceFiles;
}

async function processItems<Item>(
  items: Item[],
  { signal, onProgress }: TaskOptions,
  processItem: (item: Item) => Promise<unknown>,
) {
  for (const [index, item] of items.entries()) {
    throwIfAborted(signal);
    await processItem(item);
    onProgress?.((index + 1) / items.length);
  }
  throwIfAborted(signal);
}

/** ArchivePort on zip.js, for the browser and for Node. Memory use is independent of file size. */
export function createZipArchives(files: FilePort, streams: FileStreams): ArchivePort {
  async function readEntries(zipPath: string) {
    const { BlobReader, ZipReader } = await loadZipLibrary();
    const reader = new ZipReader(new BlobReader(await streams.openBlob(zipPath)), CODEC_OPTIONS);
    return reader.getEntries({ filenameValidation: 'tolerant' });
  }

  return {
    async createZip(sourceDirectories, zipPath, options = {}) {
      const { BlobReader, ZipWriter } = await loadZipLibrary();
      const sourceFiles = await Promise.all(
        sourceDirectories.map((directory) => listSourceFiles(files, directory)),
      );
      const writer = new ZipWriter(await streams.createWritable(zipPath), CODEC_OPTIONS);
      try {
        await processItems(sourceFiles.flat(), options, async ({ path, entryPath }) => {
          const reader = new BlobReader(await streams.openBlob(path));
          // JPEG data is already compressed.
          await writer.add(entryPath, reader, path.endsWith('.jpg') ? { level: 0 } : {});
        });
      } finally {
        await writer.close();
      }
    },

    async listZipEntries(zipPath) {
      return (await readEntries(zipPath)).map((entry) => ({
        path: entry.filename,
        isDirectory: entry.directory,
        byteCount: entry.uncompressedSize,
      }));
    },

    async extractZip(zipPath, targetDirectory, options = {}) {
      const { entryPaths } = options;
      const entries = (await readEntries(zipPath)).filter(
        (entry) => entryPaths?.includes(entry.filename) ?? true,
      );
      if (entryPaths && entries.length === 0)
        throw new Error(`No such zip entry: entryPaths=${entryPaths.join()}`);
      await processItems(entries, options, async (entry) => {
        if (UNSAFE_ENTRY_PATH.test(entry.filename))
          throw new Error(`Zip entry escapes targetDirectory: path=${entry.filename}`);
        const path = `${targetDirectory}/${entry.filename}`;
        await files.makeDirectory(splitPath(path).parentPath);
        if (!entry.directory)
          await entry.getData(await streams.createWritable(path), { checkCrc32: true });
      });
    },
  };
}
