import { readdirSync, statSync } from 'node:fs';

/** Copies `sourceDirectory` into the root of the page's origin private file system. */
export async function uploadDirectory(page, sourceDirectory) {
  const paths = readdirSync(sourceDirectory, { recursive: true }).filter((path) =>
    statSync(`${sourceDirectory}/${path}`).isFile(),
  );
  await page.route('**/upload/**', (route) => {
    const path = new URL(route.request().url()).pathname.replace('/upload/', '');
    return route.fulfill(
      path
        ? { path: `${sourceDirectory}/${path}` }
        : { contentType: 'text/html', body: '<link rel="icon" href="data:,">' },
    );
  });
  await page.goto('/upload/');
  await page.evaluate(async (filePaths) => {
    for (const path of filePaths) {
      const segments = path.split('/');
      let directory = await navigator.storage.getDirectory();
      for (const name of segments.slice(0, -1))
        directory = await directory.getDirectoryHandle(name, { create: true });
      const file = await directory.getFileHandle(segments.at(-1), { create: true });
      await (await fetch(path)).body.pipeTo(await file.createWritable());
    }
  }, paths);
  await page.unroute('**/upload/**');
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
