import { readdirSync, statSync } from 'node:fs';

/** Copies `sourceDirectory` into the root of the page's origin private file system. */
export async function uploadDirectory(page, sourceDirectory) {
  const paths = readdirSync(sourceDirectory, { recursive: true }).filter((path) =>
    statSync(`${sourceDirectory}/${path}`).isFile(),
  );
  const body = '<link rel="icon" href="data:,"><input type="file" multiple>';
  await page.route('**/upload', (route) => route.fulfill({ contentType: 'text/html', body }));
  await page.goto('/upload');
  // A file input has no size limit; a routed response of over 100 MB closes the browser.
  const fileInput = page.locator('input');
  await fileInput.setInputFiles(paths.map((path) => `${sourceDirectory}/${path}`));
  await fileInput.evaluate(async ({ files }, filePaths) => {
    for (const [index, path] of filePaths.entries()) {
      const segments = path.split('/');
      let directory = await navigator.storage.getDirectory();
      for (const name of segments.slice(0, -1))
        directory = await directory.getDirectoryHandle(name, { create: true });
      const file = await directory.getFileHandle(segments.at(-1), { create: true });
      await files[index].stream().pipeTo(await file.createWritable());
    }
  }, paths);
  await page.unroute('**/upload');
}

/** Returns the path of every file that the app has stored. */
export function listStoredFiles(page) {
  return page.evaluate(async () => {
    async function listFiles(directory, prefix) {
      const paths = [];
      for await (const handle of directory.values()) {
        const path = `${prefix}/${handle.name}`;
        paths.push(...(handle.kind === 'file' ? [path] : await listFiles(handle, path)));
      }
      return paths;
    }
    return listFiles(await navigator.storage.getDirectory(), '');
  });
}
