import { createHash } from 'node:crypto';
import fs from 'node:fs';
import { pathToFileURL } from 'node:url';

export function createNodeFiles(rootDirectory) {
  fs.mkdirSync(`${rootDirectory}/cache`, { recursive: true });
  return {
    dataDirectory: `${rootDirectory}/data`,
    cacheDirectory: `${rootDirectory}/cache`,
    exists: async (path) => fs.existsSync(path),
    makeDirectory: async (path) => void fs.mkdirSync(path, { recursive: true }),
    async listDirectory(path) {
      if (!fs.existsSync(path)) return [];
      return fs.readdirSync(path, { withFileTypes: true }).map((entry) => ({
        name: entry.name,
        isDirectory: entry.isDirectory(),
        byteCount: entry.isDirectory() ? 0 : fs.statSync(`${path}/${entry.name}`).size,
      }));
    },
    removePath: async (path) => fs.rmSync(path, { recursive: true, force: true }),
    copyFile: async (sourcePath, targetPath) =>
      fs.copyFileSync(sourcePath, targetPath, fs.constants.COPYFILE_EXCL),
    async moveFile(sourcePath, targetPath) {
      if (fs.existsSync(targetPath)) throw new Error(`Target exists: targetPath=${targetPath}`);
      fs.renameSync(sourcePath, targetPath);
    },
    readBytes: async (path) => new Uint8Array(fs.readFileSync(path)),
    async readLeadingBytes(path, maxByteCount) {
      const chunks = await fs.createReadStream(path, { end: maxByteCount - 1 }).toArray();
      return new Uint8Array(Buffer.concat(chunks));
    },
    readText: async (path) => fs.readFileSync(path, 'utf8'),
    writeText: async (path, text) => fs.writeFileSync(path, text),
    appendText: async (path, text) => fs.appendFileSync(path, text),
    getByteCount: async (path) => fs.statSync(path).size,
    async hashFile(path) {
      const hash = createHash('sha256');
      for await (const chunk of fs.createReadStream(path)) hash.update(chunk);
      return hash.digest('hex');
    },
    async getFreeByteCount() {
      const { bavail, bsize } = fs.statfsSync(rootDirectory);
      return bavail * bsize;
    },
    getImageUri: async (path) => (fs.existsSync(path) ? pathToFileURL(path).href : null),
  };
}
