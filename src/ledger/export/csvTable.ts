import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import type { ReadContext } from '../context';
import { requireRow } from '../records';
import { formatCell, type CellType, type CellValue, type CsvFormat } from './csvCells';

const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 1000;

export type CsvColumn = [header: string, type: CellType, expression: SQLWrapper];

/** The query behind one CSV file. */
export interface CsvTable {
  /** The name of the file inside the zip. */
  fileName: string;
  source: Table | SQLWrapper;
  /** Only `columns` can refer to the joined tables. */
  joins?: SQL;
  condition?: SQL;
  /** Unique within `source`. */
  key: SQLWrapper;
  orderBy: SQL;
  columns: CsvColumn[];
}

export interface CsvSelection {
  table: CsvTable;
  /** The key of every row, in file order. */
  keys: (string | number)[];
}

/** Reads keys only, as one JSON value: a result row per key would take ten times the memory. */
export async function selectCsvRows({ db }: ReadContext, table: CsvTable): Promise<CsvSelection> {
  const { keysJson } = requireRow(
    await db
      .select({ keysJson: sql<string>`json_group_array(${table.key} order by ${table.orderBy})` })
      .from(sql`${table.source}`)
      .where(table.condition),
  );
  return { table, keys: JSON.parse(keysJson) as CsvSelection['keys'] };
}

function readRows({ db }: ReadContext, { table, keys }: CsvSelection): Promise<CellValue[][]> {
  const expressions = table.columns.map(([, , expression]) => expression);
  return db.values<CellValue[]>(sql`
    select ${sql.join(expressions, sql`, `)} from ${table.source} ${table.joins}
    where ${isInList(table.key, keys)} order by ${table.orderBy}`);
}

interface CsvFileOptions {
  path: string;
  format: CsvFormat;
  onChunkWritten: (rowCount: number) => Promise<void>;
}

/** Holds at most ROWS_PER_CHUNK rows in memory. */
export async function writeCsvFile(
  context: ReadContext,
  { table, keys }: CsvSelection,
  { path, format, onChunkWritten }: CsvFileOptions,
): Promise<void> {
  const headers = table.columns.map(([header]) => header);
  const cellTypes = table.columns.map(([, type]) => type);
  const joinCells = (cells: string[]) => cells.join(format.delimiter) + LINE_END;
  const formatRow = (row: CellValue[]) =>
    joinCells(cellTypes.map((type, index) => formatCell(row[index] ?? null, type, format)));

  await context.files.writeText(path, BYTE_ORDER_MARK + joinCells(headers));
  for (let start = 0; start < keys.length; start += ROWS_PER_CHUNK) {
    const rows = await readRows(context, {
      table,
      keys: keys.slice(start, start + ROWS_PER_CHUNK),
    });
    await context.files.appendText(path, rows.map(formatRow).join(''));
    await onChunkWritten(rows.length);
  }
}
