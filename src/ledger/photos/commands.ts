import { eq } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import { photoRefs } from '../../db/schema';
import { buildSearchText } from '../../values/foldedText';
import type { WriteContext } from '../context';
import type { Entry } from '../entries/queries';
import { getJob } from '../jobs/queries';
import { assertCapacity } from '../plan/rules';
import { restorePhotoFiles, trashPhotoFiles } from '../storage/trash';
import { photoSchema, type ImageValue, type PhotoForm, type PhotoValues } from './form';
import { removeImageFileAfterCommit, storeImageFile } from './imageFiles';
import { findReceipt, getPhoto, type Photo } from './queries';

/** Stores a picked image, and removes the `storedFileName` that `values.image` replaces. */
async function preparePhotoColumns(
  context: WriteContext,
  { image, ...fields }: PhotoValues,
  storedFileName: string | null,
) {
  const searchText = buildSearchText([fields.caption, fields.referenceLabel]);
  if (image.kind === 'stored') return { ...fields, searchText, filePath: storedFileName };

  if (storedFileName) removeImageFileAfterCommit(context, storedFileName);
  const filePath = image.kind === 'picked' ? await storeImageFile(context, image.path) : null;
  return { ...fields, searchText, filePath };
}

async function insertPhoto(
  context: WriteContext,
  values: PhotoValues,
  entryId?: string,
): Promise<string> {
  await assertCapacity(context, 'photo');
  const id = context.createId();
  const columns = await preparePhotoColumns(context, values, null);
  await context.db.insert(photoRefs).values({ ...columns, id, entryId, createdAt: context.now });
  return id;
}

async function updatePhoto(context: WriteContext, photo: Photo, values: PhotoValues) {
  const columns = await preparePhotoColumns(context, values, photo.filePath);
  const canBeReceipt = columns.filePath !== null && columns.jobId === photo.jobId;
  await context.db
    .update(photoRefs)
    .set({ ...columns, entryId: canBeReceipt ? photo.entryId : null })
    .where(eq(photoRefs.id, photo.id));
}

/** Creates a photo reference, or updates the one with `photoId`. Returns its id. */
export async function savePhoto(
  context: WriteContext,
  { photoId, form }: { photoId?: string; form: PhotoForm },
): Promise<string> {
  const values = photoSchema.parse(form);
  await getJob(context, values.jobId);
  if (photoId === undefined) return insertPhoto(context, values);
  await updatePhoto(context, await getPhoto(context, photoId), values);
  return photoId;
}

export async function deletePhoto(context: WriteContext, photoId: string): Promise<void> {
  const photo = await getPhoto(context, photoId);
  await context.db.delete(photoRefs).where(eq(photoRefs.id, photoId));
  trashPhotoFiles(context, [photo]);
  context.offerUndo({
    kind: 'photo',
    revert: async (undoContext) => {
      await insertRows(undoContext.db, photoRefs, [photo]);
      await restorePhotoFiles(undoContext, [photo]);
    },
  });
}

/** Adds, replaces or removes the receipt of `entry`. A caption or label outlives its image. */
export async function saveReceipt(
  context: WriteContext,
  entry: Pick<Entry, 'id' | 'jobId' | 'date'>,
  image: ImageValue,
): Promise<void> {
  if (image.kind === 'stored') return;
  const receipt = await findReceipt(context, entry.id);
  const values: PhotoValues = {
    image,
    jobId: entry.jobId,
    caption: receipt?.caption ?? null,
    referenceLabel: receipt?.referenceLabel ?? null,
    takenAt: receipt?.takenAt ?? entry.date,
  };
  const isEmpty = image.kind === 'none' && !values.caption && !values.referenceLabel;

  if (receipt && isEmpty) await deletePhoto(context, receipt.id);
  else if (receipt) await updatePhoto(context, receipt, values);
  else if (!isEmpty) await insertPhoto(context, values, entry.id);
}
