import { getCellText, type SourceRow } from '../formats/sheet';
import { toKeyword } from '../keys';
import type { ImportTable } from '../readTables';

const OWN_KEYWORDS = [
  'date',
  'job',
  'client',
  'type',
  'quantity',
  'unitcost',
  'amount',
  'currency',
];

/** Whether the table has the columns of this app's entries export, whose conventions are known. */
export function isOwnExport({ headers }: ImportTable): boolean {
  const keywords = headers.map(toKeyword);
  return OWN_KEYWORDS.every((keyword) => keywords.includes(keyword));
}

/** Reads the job_id column of this app's detailed export; "" in any other file. */
export function createSourceJobIdReader(table: ImportTable): (row: SourceRow) => string {
  const columnIndex = isOwnExport(table) ? table.headers.map(toKeyword).indexOf('jobid') : -1;
  return ({ cells }) => getCellText(cells[columnIndex]);
}
