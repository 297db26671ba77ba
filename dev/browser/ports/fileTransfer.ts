import { splitPath } from '../../../src/ports/files';
import { readFile } from './opfs';

// Transfers between the user's disk and the origin private file system.

/** Resolves to null if the user closes the file chooser. */
export function chooseFile(attributes: { accept?: string; capture?: string } = {}) {
  const input = Object.assign(document.createElement('input'), { type: 'file', ...attributes });
  return new Promise<File | null>((resolve) => {
    input.addEventListener('change', () => resolve(input.files?.[0] ?? null));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export async function downloadFile({ path, mimeType }: { path: string; mimeType: string }) {
  // The download reads its blob later, when the caller may have removed `path`, so it gets a copy.
  const content = await new Response((await readFile(path)).stream()).blob();
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = splitPath(path).name;
  link.click();
  URL.revokeObjectURL(link.href);
}
