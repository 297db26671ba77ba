import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export type RowKey = string | number;

const ROWS_PER_CHUNK = 1000;

/**
 * Returns the `row_key` column of `query`, in order, so that its rows can be read in chunks.
 * The keys arrive as one JSON value, which is far smaller than a result row per key.
 */
export async function selectKeys({ db }: ReadContext, query: SQL): Promise<RowKey[]> {
  const { keysJson } = requireRow(
    await db.select({ keysJson: sql<string>`json_group_array(row_key)` }).from(sql`(${query})`),
  );
  return JSON.parse(keysJson) as RowKey[];
}

export function splitIntoChunks(keys: readonly RowKey[]): RowKey[][] {
  const chunks: RowKey[][] = [];
  for (let start = 0; start < keys.length; start += ROWS_PER_CHUNK) {
    chunks.push(keys.slice(start, start + ROWS_PER_CHUNK));
  }
  return chunks;
}
