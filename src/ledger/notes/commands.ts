import { eq } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import { notes } from '../../db/schema';
import { buildSearchText } from '../../values/foldedText';
import type { WriteContext } from '../context';
import { getJob } from '../jobs/queries';
import { createRecordIdentity, hasChanges } from '../records';
import { noteSchema, type NoteForm } from './form';
import { getNote } from './queries';

/** Creates a note, or updates the one with `noteId`. Returns its id. */
export async function saveNote(
  context: WriteContext,
  { noteId, form }: { noteId?: string; form: NoteForm },
): Promise<string> {
  const { db, now } = context;
  const values = noteSchema.parse(form);
  const columns = { ...values, searchText: buildSearchText([values.body]) };
  await getJob(context, values.jobId);

  if (noteId === undefined) {
    const identity = createRecordIdentity(context);
    await db.insert(notes).values({ ...identity, ...columns });
    return identity.id;
  }
  if (hasChanges(await getNote(context, noteId), columns)) {
    await db
      .update(notes)
      .set({ ...columns, updatedAt: now })
      .where(eq(notes.id, noteId));
  }
  return noteId;
}

export async function deleteNote(context: WriteContext, noteId: string): Promise<void> {
  const note = await getNote(context, noteId);
  await context.db.delete(notes).where(eq(notes.id, noteId));
  context.offerUndo({ kind: 'note', revert: ({ db }) => insertRows(db, notes, [note]) });
}
