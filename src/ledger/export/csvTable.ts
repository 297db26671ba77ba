import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import type { ReadContext } from '../context';
import { formatCell, type CellType, type CellValue, type CsvFormat } from './csvCells';
import { BYTE_ORDER_MARK } from './outputDirectory';
import { selectKeys, splitIntoChunks, type RowKey } from './selectKeys';

const LINE_END = '\r\n';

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
  keys: RowKey[];
}

export async function selectCsvRows(context: ReadContext, table: CsvTable): Promise<CsvSelection> {
  const keyQuery = sql`select ${table.key} as row_key from ${table.source}
    where ${table.condition ?? sql`true`} order by ${table.orderBy}`;
  return { table, keys: await selectKeys(context, keyQuery) };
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

/** Holds one chunk of rows in memory at a time. */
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
  for (const chunk of splitIntoChunks(keys)) {
    const rows = await readRows(context, { table, keys: chunk });
    await context.files.appendText(path, rows.map(formatRow).join(''));
    await onChunkWritten(rows.length);
  }
}
