import { and, asc, desc, eq, gt, lt } from 'drizzle-orm';
import { photoRefs } from '../../db/schema';
import type { PageRequest, ReadContext } from '../context';
import { requireRow } from '../records';

export type Photo = typeof photoRefs.$inferSelect;

export interface PhotoDetail extends Photo {
  /** Zero-based, in the order of `listPhotos`. */
  index: number;
  photoCount: number;
  previousPhotoId: string | null;
  nextPhotoId: string | null;
}

export async function getPhoto({ db }: ReadContext, photoId: string): Promise<Photo> {
  return requireRow(await db.select().from(photoRefs).where(eq(photoRefs.id, photoId)));
}

export async function findReceipt({ db }: ReadContext, entryId: string): Promise<Photo | null> {
  const [receipt] = await db.select().from(photoRefs).where(eq(photoRefs.entryId, entryId));
  return receipt ?? null;
}

/** Returns a job's photo references, receipts included, newest first. */
export async function listPhotos(
  { db }: ReadContext,
  { jobId, offset, limit }: { jobId: string } & PageRequest,
): Promise<Photo[]> {
  return db
    .select()
    .from(photoRefs)
    .where(eq(photoRefs.jobId, jobId))
    .orderBy(desc(photoRefs.sequence))
    .limit(limit)
    .offset(offset);
}

export async function getPhotoDetail(context: ReadContext, photoId: string): Promise<PhotoDetail> {
  const { db } = context;
  const photo = await getPhoto(context, photoId);
  const isInJob = eq(photoRefs.jobId, photo.jobId);
  const isNewer = and(isInJob, gt(photoRefs.sequence, photo.sequence));
  const isOlder = and(isInJob, lt(photoRefs.sequence, photo.sequence));
  const selectIds = () => db.select({ id: photoRefs.id }).from(photoRefs);
  const [previous] = await selectIds().where(isNewer).orderBy(asc(photoRefs.sequence)).limit(1);
  const [next] = await selectIds().where(isOlder).orderBy(desc(photoRefs.sequence)).limit(1);
  return {
    ...photo,
    index: await db.$count(photoRefs, isNewer),
    photoCount: await db.$count(photoRefs, isInJob),
    previousPhotoId: previous?.id ?? null,
    nextPhotoId: next?.id ?? null,
  };
}
