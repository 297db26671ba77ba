import { sql, type SQL, type SQLWrapper, type Table } from 'drizzle-orm';
import type { ReadContext } from '../context';
import { selectJson, selectKeys, splitIntoChunks, type RowKey } from './chunkedRead';
import { formatRow, type CellType, type CellValue, type CsvFormat } from './csvCells';
import { BYTE_ORDER_MARK } from './outputDirectory';

const LINE_END = '\r\n';
const ROWS_PER_CHUNK = 1000;

/** A column of type 'jobNames' has several headers. */
export type CsvColumn = [header: string | string[], type: CellType, expression: SQLWrapper];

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

/** Holds one chunk of rows in memory at a time. */
export async function readCsvRows(
  context: ReadContext,
  { table, keys }: CsvSelection,
  onChunk: (rows: CellValue[][]) => Promise<void>,
): Promise<void> {
  const expressions = table.columns.map(([, , expression]) => expression);
  const row = sql`json_array(${sql.join(expressions, sql`, `)})`;
  for (const chunk of splitIntoChunks(keys, ROWS_PER_CHUNK)) {
    // SQLite never reorders a cross join, so the rows keep the order of `chunk`.
    const query = sql`select json_group_array(${row}) as json
      from json_each(${JSON.stringify(chunk)}) as row_key
      cross join ${table.source} on ${table.key} = row_key.value ${table.joins}`;
    await onChunk(await selectJson(context, query));
  }
}

interface CsvFileOptions {
  path: string;
  format: CsvFormat;
  onChunkWritten: (rowCount: number) => Promise<void>;
}

export async function writeCsvFile(
  context: ReadContext,
  selection: CsvSelection,
  { path, format, onChunkWritten }: CsvFileOptions,
): Promise<void> {
  const { columns } = selection.table;
  const headerLine = columns.flatMap(([header]) => header).join(format.delimiter);
  const cellTypes = columns.map(([, type]) => type);

  await context.files.writeText(path, BYTE_ORDER_MARK + headerLine + LINE_END);
  await readCsvRows(context, selection, async (rows) => {
    const lines = rows.map((row) => formatRow(row, cellTypes, format));
    await context.files.appendText(path, lines.join(LINE_END) + LINE_END);
    await onChunkWritten(rows.length);
  });
}
