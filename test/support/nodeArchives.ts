import { openAsBlob } from 'node:fs';
import { open } from 'node:fs/promises';
import { createZipArchives } from '../../dev/archives/createZipArchives';

async function createWritable(path) {
  const file = await open(path, 'w');
  return new WritableStream({
    write: (chunk) => file.appendFile(chunk),
    close: () => file.close(),
    abort: () => file.close(),
  });
}

export function createNodeArchives(files) {
  return createZipArchives(files, { openBlob: openAsBlob, createWritable });
}
