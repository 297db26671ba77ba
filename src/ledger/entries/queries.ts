import { eq } from 'drizzle-orm';
import { entries } from '../../db/schema';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export type Entry = typeof entries.$inferSelect;

export async function getEntry({ db }: ReadContext, entryId: string): Promise<Entry> {
  return requireRow(await db.select().from(entries).where(eq(entries.id, entryId)));
}
