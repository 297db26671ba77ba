import { formatDecimal, type DecimalMark } from '../../values/decimal';
import { formatQuantityInput } from '../../values/quantity';

export const CSV_DIALECTS = {
  comma: { delimiter: ',', decimalMark: '.' },
  semicolon: { delimiter: ';', decimalMark: ',' },
} as const;
export type CsvDialect = keyof typeof CSV_DIALECTS;

export interface CsvFormat {
  delimiter: string;
  decimalMark: DecimalMark;
  minorDigits: number;
  /** The job, client and project cells of each exported job, escaped and joined. */
  jobNamesById: Map<string, string>;
}

/**
 * 'literal' is a value that a database constraint keeps safe: a day, an enum value or a count.
 * 'jobNames' is a job id, written as that job's cells from CsvFormat.jobNamesById.
 */
export type CellType = 'text' | 'amount' | 'quantity' | 'literal' | 'jobNames';
export type CellValue = string | number | null;

const FORMULA_START = /^[=+\-@\t\r]/;
// Every common delimiter is quoted in both dialects, because readers often guess the delimiter.
const NEEDS_QUOTES = /[",;\t\r\n]/;

// papaparse's escapeFormulae is not used: it prefixes negative numbers and misses multi-line text.
function escapeText(text: string): string {
  const safeText = FORMULA_START.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(safeText) ? `"${safeText.replaceAll('"', '""')}"` : safeText;
}

function getJobNames({ jobNamesById }: CsvFormat, jobId: string): string {
  const jobNames = jobNamesById.get(jobId);
  if (jobNames === undefined) throw new Error(`Job is missing from jobNamesById: jobId=${jobId}`);
  return jobNames;
}

export function formatCell(value: CellValue, type: CellType, format: CsvFormat): string {
  if (value === null) return '';
  switch (type) {
    case 'text':
      return escapeText(String(value));
    case 'amount':
      return formatDecimal(Number(value), format.minorDigits, format.decimalMark);
    case 'quantity':
      return formatQuantityInput(Number(value), format.decimalMark);
    case 'literal':
      return String(value);
    case 'jobNames':
      return getJobNames(format, String(value));
  }
}

export function formatRow(row: CellValue[], cellTypes: CellType[], format: CsvFormat): string {
  const cells = cellTypes.map((type, index) => formatCell(row[index] ?? null, type, format));
  return cells.join(format.delimiter);
}
