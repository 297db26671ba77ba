import { runWithSmallPageCache } from '../../db/connection';
import type { Ports } from '../../ports';
import { createCheckpoint, throwIfAborted, type TaskOptions } from '../../values/task';
import type { ReadContext } from '../context';
import type { Ledger } from '../Ledger';
import { assertExportAllowed } from '../plan/exportRules';
import { ZIP_MIME_TYPE } from '../zipFormat';
import { loadCsvFormat } from './csvFormat';
import { selectCsvRows, writeCsvFile, type CsvSelection } from './csvTable';
import { buildExportFileName, type ExportRequest } from './exportRequest';
import { defineExportTables } from './exportTables';
import { withOutputDirectory, type OutputFile } from './outputDirectory';

/** Returns no selection if there is nothing to export. */
async function selectExportedRows(
  context: ReadContext,
  { dataset, range }: ExportRequest,
): Promise<CsvSelection[]> {
  const tables = defineExportTables(context, range);
  if (dataset !== 'all') {
    const selection = await selectCsvRows(context, tables[dataset]);
    return selection.keys.length > 0 ? [selection] : [];
  }

  const selections: CsvSelection[] = [];
  for (const table of Object.values(tables)) selections.push(await selectCsvRows(context, table));
  // Clients ignore the range, so a bounded range is empty unless it matches a job.
  const requiredTable = range.from || range.to ? tables.jobs : tables.clients;
  const hasRows = selections.some(({ table, keys }) => table === requiredTable && keys.length > 0);
  return hasRows ? selections : [];
}

/** Returns the number of rows written. `resolvePath` maps a table's fileName to its output path. */
async function writeCsvFiles(
  context: ReadContext,
  request: ExportRequest,
  resolvePath: (fileName: string) => string,
  options: TaskOptions,
): Promise<number> {
  await assertExportAllowed(context, request);
  const selections = await selectExportedRows(context, request);
  const totalRowCount = selections.reduce((total, { keys }) => total + keys.length, 0);

  const checkpoint = createCheckpoint(options);
  const format = await loadCsvFormat(context, request, () => checkpoint(0));
  let writtenRowCount = 0;
  const onChunkWritten = (rowCount: number) => {
    writtenRowCount += rowCount;
    return checkpoint(writtenRowCount / totalRowCount);
  };
  for (const selection of selections) {
    const path = resolvePath(selection.table.fileName);
    await writeCsvFile(context, selection, { path, format, onChunkWritten });
  }
  return writtenRowCount;
}

/**
 * Writes one CSV file, or a zip of all of them, into the cache directory. All rows come from a
 * single read, so the files agree with each other. Returns null if there is nothing to export.
 */
export function exportRecords(
  ledger: Ledger,
  ports: Pick<Ports, 'files' | 'device' | 'archives'>,
  request: ExportRequest,
  options: TaskOptions = {},
): Promise<OutputFile | null> {
  const exportCsvFiles = (resolvePath: (fileName: string) => string) =>
    ledger.read((context) =>
      runWithSmallPageCache(context.db, () =>
        writeCsvFiles(context, request, resolvePath, options),
      ),
    );

  return withOutputDirectory(ports, async (outputDirectory) => {
    const path = `${outputDirectory}/${buildExportFileName(request)}`;
    if (request.dataset !== 'all') {
      const rowCount = await exportCsvFiles(() => path);
      return rowCount > 0 ? { path, mimeType: 'text/csv' } : null;
    }

    const csvDirectory = `${outputDirectory}/csv`;
    await ports.files.makeDirectory(csvDirectory);
    const rowCount = await exportCsvFiles((fileName) => `${csvDirectory}/${fileName}`);
    if (rowCount === 0) return null;
    await ports.archives.createZip([csvDirectory], path, { signal: options.signal });
    await ports.files.removePath(csvDirectory);
    throwIfAborted(options.signal);
    return { path, mimeType: ZIP_MIME_TYPE };
  });
}
