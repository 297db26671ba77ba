import type { ReadContext, WriteContext } from '../context';
import { getPhotoPath, getTrashDirectory } from './paths';

type PhotoFiles = readonly { filePath: string | null }[];

function listFileNames(photos: PhotoFiles): string[] {
  return photos.flatMap(({ filePath }) => filePath ?? []);
}

/** Moves the images to the trash directory once the transaction has committed. */
export function trashPhotoFiles(context: WriteContext, photos: PhotoFiles): void {
  const { files, directory } = context;
  const trashDirectory = getTrashDirectory(directory);
  for (const fileName of listFileNames(photos)) {
    context.runAfterCommit(async () => {
      await files.makeDirectory(trashDirectory);
      await files.moveFile(getPhotoPath(directory, fileName), `${trashDirectory}/${fileName}`);
    });
  }
}

/** Moves the images back before the commit, so a restored row never points into the trash. */
export async function restorePhotoFiles(
  { files, directory }: WriteContext,
  photos: PhotoFiles,
): Promise<void> {
  for (const fileName of listFileNames(photos)) {
    const trashPath = `${getTrashDirectory(directory)}/${fileName}`;
    if (await files.exists(trashPath)) {
      await files.moveFile(trashPath, getPhotoPath(directory, fileName));
    }
  }
}

export function emptyTrash({ files, directory }: ReadContext): Promise<void> {
  return files.removePath(getTrashDirectory(directory));
}
