import { eq } from 'drizzle-orm';
import { insertRows } from '../../db/insertRows';
import { entries, jobs, notes, photoRefs } from '../../db/schema';
import { ZERO_MINOR } from '../../values/money';
import type { WriteContext } from '../context';
import { restorePhotoFiles, trashPhotoFiles } from '../storage/trash';
import { getJob } from './queries';

// Reinserting the entries fires the triggers that rebuild these.
const ZERO_TOTALS = {
  incomeMinor: ZERO_MINOR,
  expenseMinor: ZERO_MINOR,
  paymentMinor: ZERO_MINOR,
  materialMinor: ZERO_MINOR,
  entryCount: 0,
};

/** Deletes the job with its entries, notes, photo references and image files. */
export async function deleteJob(context: WriteContext, jobId: string): Promise<void> {
  const { db } = context;
  const job = await getJob(context, jobId);
  const entryRows = await db.select().from(entries).where(eq(entries.jobId, jobId));
  const noteRows = await db.select().from(notes).where(eq(notes.jobId, jobId));
  const photoRows = await db.select().from(photoRefs).where(eq(photoRefs.jobId, jobId));

  await db.delete(jobs).where(eq(jobs.id, jobId));
  trashPhotoFiles(context, photoRows);

  context.offerUndo({
    kind: 'job',
    revert: async (undoContext) => {
      await insertRows(undoContext.db, jobs, [{ ...job, ...ZERO_TOTALS }]);
      await insertRows(undoContext.db, entries, entryRows);
      await insertRows(undoContext.db, notes, noteRows);
      await insertRows(undoContext.db, photoRefs, photoRows);
      await restorePhotoFiles(undoContext, photoRows);
    },
  });
}
