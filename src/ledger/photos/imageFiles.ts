import type { ReadContext, WriteContext } from '../context';
import { getPhotoPath } from '../storage/paths';
import type { ImageValue } from './form';

/** Copies before the commit, so that a committed row always has its file. Returns the file name. */
export async function storeImageFile(context: WriteContext, sourcePath: string): Promise<string> {
  const fileName = `${context.createId()}.jpg`;
  const targetPath = getPhotoPath(context.directory, fileName);
  // Registered first, because a failed copy can leave a partial file.
  context.runAfterRollback(() => context.files.removePath(targetPath));
  await context.files.copyFile(sourcePath, targetPath);
  return fileName;
}

export function removeImageFileAfterCommit(context: WriteContext, fileName: string): void {
  context.runAfterCommit(() => context.files.removePath(getPhotoPath(context.directory, fileName)));
}

/** Returns null if there is no image or its file is missing. */
export async function findImageUri(
  { files, directory }: Pick<ReadContext, 'files' | 'directory'>,
  image: ImageValue,
): Promise<string | null> {
  if (image.kind === 'none') return null;
  return files.getImageUri(
    image.kind === 'picked' ? image.path : getPhotoPath(directory, image.fileName),
  );
}
