import type { ReadContext } from '../context';
import { getSettings } from '../settings/queries';
import { CSV_DIALECTS, formatCell, type CsvFormat } from './csvCells';
import { JOB_NAME_COLUMNS } from './csvColumns';
import { readCsvRows, selectCsvRows } from './csvTable';
import type { ExportRequest } from './exportRequest';
import { defineExportTables } from './exportTables';

/** Formats each job's names once: joining them to every entry takes as long as all other work. */
export async function loadCsvFormat(
  context: ReadContext,
  { range, dialect = 'comma' }: ExportRequest,
  onChunkRead: () => Promise<void>,
): Promise<CsvFormat> {
  const { minorDigits } = await getSettings(context);
  const format: CsvFormat = { ...CSV_DIALECTS[dialect], minorDigits, jobNamesById: new Map() };
  const table = { ...defineExportTables(context, range).jobs, columns: JOB_NAME_COLUMNS };

  await readCsvRows(context, await selectCsvRows(context, table), (rows) => {
    for (const [jobId, ...names] of rows) {
      const cells = names.map((name) => formatCell(name, 'text', format));
      format.jobNamesById.set(String(jobId), cells.join(format.delimiter));
    }
    return onChunkRead();
  });
  return format;
}
