import { sql, type SQL } from 'drizzle-orm';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export type RowKey = string | number;

/**
 * Runs `query`, which must select one row with a column named `json`. One JSON value crosses
 * from SQLite to JavaScript faster, and in less memory, than a result row per record.
 */
export async function selectJson<Value>({ db }: ReadContext, query: SQL): Promise<Value> {
  const { json } = requireRow(await db.all<{ json: string }>(query));
  return JSON.parse(json) as Value;
}

/** Returns the `row_key` column of `query`, in order, so that its rows can be read in chunks. */
export function selectKeys(context: ReadContext, query: SQL): Promise<RowKey[]> {
  return selectJson(context, sql`select json_group_array(row_key) as json from (${query})`);
}

export function splitIntoChunks(keys: readonly RowKey[], chunkSize: number): RowKey[][] {
  const chunks: RowKey[][] = [];
  for (let start = 0; start < keys.length; start += chunkSize) {
    chunks.push(keys.slice(start, start + chunkSize));
  }
  return chunks;
}
