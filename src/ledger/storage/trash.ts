import type { ReadContext, WriteContext } from '../context';
import { getPhotoPath, getTrashDirectory } from './paths';

type PhotoFiles = readonly { filePath: string | null }[];

function listFileNames(photos: PhotoFiles): string[] {
  return photos.flatMap(({ filePath }) => filePath ?? []);
}

export async function moveToTrash(
  { files, directory }: ReadContext,
  fileName: string,
): Promise<void> {
  const trashDirectory = getTrashDirectory(directory);
  await files.makeDirectory(trashDirectory);
  await files.moveFile(getPhotoPath(directory, fileName), `${trashDirectory}/${fileName}`);
}

/** Moves the images to the trash directory once the transaction has committed. */
export function trashPhotoFiles(context: WriteContext, photos: PhotoFiles): void {
  for (const fileName of listFileNames(photos)) {
    context.runAfterCommit(() => moveToTrash(context, fileName));
  }
}

/** Moves the images back before the commit, so a restored row never points into the trash. */
export async function restorePhotoFiles(context: WriteContext, photos: PhotoFiles): Promise<void> {
  const { files, directory } = context;
  for (const fileName of listFileNames(photos)) {
    const trashPath = `${getTrashDirectory(directory)}/${fileName}`;
    if (await files.exists(trashPath)) {
      await files.moveFile(trashPath, getPhotoPath(directory, fileName));
      context.runAfterRollback(() => moveToTrash(context, fileName));
    }
  }
}

export function emptyTrash({ files, directory }: ReadContext): Promise<void> {
  return files.removePath(getTrashDirectory(directory));
}
