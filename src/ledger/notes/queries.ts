import { desc, eq } from 'drizzle-orm';
import { notes } from '../../db/schema';
import type { PageRequest, ReadContext } from '../context';
import { requireRow } from '../records';

export type Note = typeof notes.$inferSelect;

export async function getNote({ db }: ReadContext, noteId: string): Promise<Note> {
  return requireRow(await db.select().from(notes).where(eq(notes.id, noteId)));
}

/** Returns a job's notes, newest first. */
export async function listNotes(
  { db }: ReadContext,
  { jobId, offset, limit }: { jobId: string } & PageRequest,
): Promise<Note[]> {
  return db
    .select()
    .from(notes)
    .where(eq(notes.jobId, jobId))
    .orderBy(desc(notes.sequence))
    .limit(limit)
    .offset(offset);
}
