import type { Checkpoint } from '../../values/task';
import { forEachItem } from '../chunks';
import { createFieldReader } from './columns/fieldReader';
import { getCellText, type SourceRow } from './formats/sheet';
import { toKeyword } from './keys';
import { failRow, type ImportProblem, type RowResult } from './problems';
import type { ImportTable } from './readTables';

export interface ParsedRow<Values> {
  rowNumber: number;
  values: Values;
}

export interface ParsedRows<Values> {
  records: ParsedRow<Values>[];
  problems: ImportProblem[];
  /** Rows that are not records: totals, separators, repeated headers, a journal's balancing lines. */
  skippedRowCount: number;
}

const ENGLISH_TOTAL_LABELS = ['total', 'totals', 'subtotal', 'grand total', 'sum'];

/** Returns a predicate for a label such as "Total" or "Total (12)". */
export function createTotalLabelMatcher({ vocabulary }: ImportTable) {
  const keywords = new Set([...ENGLISH_TOTAL_LABELS, ...vocabulary.totalLabels].map(toKeyword));
  return (text: string) => keywords.has(toKeyword(text.replace(/[\d:(].*/, '')));
}

function repeatsHeader({ cells }: SourceRow, headers: string[]): boolean {
  return cells.every((cell, index) => getCellText(cell) === headers[index]);
}

/** Such as "-----". */
function isSeparatorRow({ cells }: SourceRow): boolean {
  return !cells.some((cell) => /[\p{L}\p{N}]/u.test(String(cell)));
}

/** `parseRow` returns a null value for a row that is not a record. */
export async function parseRows<Values>(
  table: ImportTable,
  checkpoint: Checkpoint,
  parseRow: (row: SourceRow) => RowResult<Values | null>,
): Promise<ParsedRows<Values>> {
  const { readText } = createFieldReader(table.mapping);
  const records: ParsedRow<Values>[] = [];
  const problems: ImportProblem[] = [];
  await forEachItem(table.rows, checkpoint, (row) => {
    if (!row.defect && (repeatsHeader(row, table.headers) || isSeparatorRow(row))) return;
    const { rowNumber } = row;
    const result = row.defect ? failRow(null, row.defect) : parseRow(row);
    if (!result.ok) {
      const { field, cause } = result;
      const value =
        (field && readText(row, field)) || row.cells.map(getCellText).filter(Boolean).join(', ');
      problems.push({ rowNumber, field, cause, value });
    } else if (result.value !== null) {
      records.push({ rowNumber, values: result.value });
    }
  });
  return {
    records,
    problems,
    skippedRowCount: table.rows.length - records.length - problems.length,
  };
}
