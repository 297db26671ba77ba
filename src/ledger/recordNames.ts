import { eq } from 'drizzle-orm';
import { clients, projects } from '../db/schema';
import type { ReadContext } from './context';

const NAMED_TABLES = { client: clients, project: projects };

/** Returns null if `id` is empty or the record has been deleted. */
export async function findRecordName(
  { db }: ReadContext,
  { kind, id = '' }: { kind: keyof typeof NAMED_TABLES; id?: string },
): Promise<string | null> {
  const table = NAMED_TABLES[kind];
  const [row] = await db.select({ name: table.name }).from(table).where(eq(table.id, id));
  return row?.name ?? null;
}
