import fs from 'node:fs';

export function listFilesRecursively(directory) {
  if (!fs.existsSync(directory)) return [];
  return fs
    .readdirSync(directory, { recursive: true })
    .map((path) => `${directory}/${path}`)
    .filter((path) => fs.statSync(path).isFile())
    .sort();
}

/** Returns the path of every file that the app has stored. */
export function listAppFiles({ files }) {
  return [files.dataDirectory, files.cacheDirectory].flatMap(listFilesRecursively);
}
