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
}

/** 'literal' is a value that a database constraint keeps safe: a day, an enum value or a count. */
export type CellType = 'text' | 'amount' | 'quantity' | 'literal';
export type CellValue = string | number | null;

const FORMULA_START = /^[=+\-@\t\r]/;
// Every common delimiter is quoted in both dialects, because readers often guess the delimiter.
const NEEDS_QUOTES = /[",;\t\r\n]/;

// papaparse's escapeFormulae is not used: it prefixes negative numbers and misses multi-line text.
function escapeText(text: string): string {
  const safeText = FORMULA_START.test(text) ? `'${text}` : text;
  return NEEDS_QUOTES.test(safeText) ? `"${safeText.replaceAll('"', '""')}"` : safeText;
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
  }
}
