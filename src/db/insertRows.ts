import { getColumns, sql, type InferInsertModel } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';
import type { Database } from './connection';

const ROWS_PER_STATEMENT = 1000;

/**
 * Inserts any number of rows. Each chunk is bound as one JSON parameter, which avoids SQLite's
 * variable limit and drizzle's per-value SQL building.
 */
export async function insertRows<Table extends SQLiteTable>(
  db: Database,
  table: Table,
  rows: readonly InferInsertModel<Table>[],
): Promise<void> {
  const columns = Object.entries<SQLiteColumn>(getColumns(table)).filter(
    ([, column]) => column.generated === undefined,
  );
  const columnNames = sql.raw(columns.map(([, column]) => `"${column.name}"`).join(', '));
  const extractors = sql.raw(columns.map((_, index) => `value ->> ${index}`).join(', '));
  const toValues = (row: Record<string, unknown>) =>
    columns.map(([key, column]) => row[key] ?? column.default ?? null);

  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const json = JSON.stringify(rows.slice(start, start + ROWS_PER_STATEMENT).map(toValues));
    await db.run(
      sql`insert into ${table} (${columnNames}) select ${extractors} from jsonb_each(${json})`,
    );
  }
}
