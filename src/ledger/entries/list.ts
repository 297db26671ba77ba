import { desc, eq, exists, inArray } from 'drizzle-orm';
import { clients, entries, jobs, photoRefs } from '../../db/schema';
import type { PageRequest, ReadContext } from '../context';
import { matchesEntryFilter, type EntryFilter } from './filter';

const NEWEST_FIRST = [desc(entries.date), desc(entries.sequence)];

/** What a list row or a shared document shows of an entry. Requires joins to jobs and clients. */
export const ENTRY_LINE_COLUMNS = {
  date: entries.date,
  type: entries.type,
  isRefund: entries.isRefund,
  signedMinor: entries.signedMinor,
  description: entries.description,
  category: entries.category,
  reference: entries.reference,
  quantityMilli: entries.quantityMilli,
  unitCostMinor: entries.unitCostMinor,
  jobTitle: jobs.title,
  clientName: clients.name,
};

export type EntryListItem = Awaited<ReturnType<typeof listEntries>>[number];

export async function listEntries(
  context: ReadContext,
  { offset, limit, ...filter }: EntryFilter & PageRequest,
) {
  const { db } = context;
  // The page is chosen before the joins, so that skipped rows are read from an index only.
  const page = db
    .select({ sequence: entries.sequence })
    .from(entries)
    .where(matchesEntryFilter(context, filter))
    .orderBy(...NEWEST_FIRST)
    .limit(limit)
    .offset(offset);
  const receipts = db
    .select({ id: photoRefs.id })
    .from(photoRefs)
    .where(eq(photoRefs.entryId, entries.id));
  return db
    .select({
      ...ENTRY_LINE_COLUMNS,
      id: entries.id,
      jobId: entries.jobId,
      hasReceipt: exists(receipts).mapWith(Boolean),
    })
    .from(entries)
    .innerJoin(jobs, eq(jobs.id, entries.jobId))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(inArray(entries.sequence, page))
    .orderBy(...NEWEST_FIRST);
}
