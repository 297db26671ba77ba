import type { DecimalMark } from '../../../values/decimal';
import { inferDecimalMark, splitSign } from '../entries/numberText';
import { createTypeReader, isCostType } from '../entries/typeNames';
import { getCellText } from '../formats/sheet';
import { toKeyword } from '../keys';
import type { SheetLayout } from '../sheetLayout';
import type { ImportVocabulary } from '../vocabulary';
import { createFieldReader } from './fieldReader';
import { findColumnIndex, hasAnyField, type ColumnMapping, type ImportField } from './fields';

const SAMPLE_ROW_COUNT = 500;

/** A bank's type column holds the method ("POS", "Payment"), while the amount has the direction. */
function hasBankTypeColumn(
  { rows }: SheetLayout,
  mapping: ColumnMapping,
  vocabulary: ImportVocabulary,
): boolean {
  const { readText } = createFieldReader(mapping);
  const typeLabels = rows.map((row) => readText(row, 'type')).map(createTypeReader(vocabulary));
  const hasLedgerTypes = typeLabels.some((label) => label === 'income' || isCostType(label));
  const hasDirection =
    hasAnyField(mapping, 'debit', 'credit') ||
    rows.some((row) => splitSign(readText(row, 'amount')).isNegative);
  return hasDirection && !hasLedgerTypes && typeLabels.includes('unknown');
}

/** Returns a floating-point value, for comparison only. Without `decimalMark`, marks are grouping. */
function parseApproximateNumber(text: string, decimalMark: DecimalMark | undefined): number {
  const { unsignedText, isNegative } = splitSign(text);
  const parts = decimalMark ? unsignedText.split(decimalMark, 2) : [unsignedText];
  const magnitude = Number(parts.map((part) => part.replace(/\D/g, '')).join('.'));
  return isNegative ? -magnitude : magnitude;
}

/** Whether the lines of the first taxed invoice add up to its total without the tax column. */
function hasTaxInclusiveLines({ rows, headers }: SheetLayout, mapping: ColumnMapping): boolean {
  const totalIndex = headers.map(toKeyword).indexOf('total');
  if (totalIndex < 0 || !hasAnyField(mapping, 'tax')) return false;

  const { readText } = createFieldReader(mapping);
  const lines = rows.map((row) => ({
    reference: readText(row, 'reference'),
    amount: readText(row, 'amount'),
    tax: readText(row, 'tax'),
    total: getCellText(row.cells[totalIndex]),
  }));
  const decimalMark = lines
    .flatMap(({ amount, tax, total }) => [amount, tax, total].map(inferDecimalMark))
    .find((mark) => mark === '.' || mark === ',');
  const parseNumber = (text: string) => parseApproximateNumber(text, decimalMark);
  const taxedLine = lines.find(({ tax }) => parseNumber(tax) > 0);
  if (!taxedLine) return false;

  const invoiceLines = lines.filter(({ reference }) => reference === taxedLine.reference);
  const sumField = (field: 'amount' | 'tax') =>
    invoiceLines.reduce((sum, line) => sum + parseNumber(line[field]), 0);
  return Math.abs(parseNumber(taxedLine.total) - sumField('amount')) < sumField('tax') / 2;
}

/** In Italian and German statements "Valuta" is the value date, not the currency. */
function hasValueDateColumn({ samples }: SheetLayout, mapping: ColumnMapping): boolean {
  return /\d[./-]\d/.test(samples[findColumnIndex(mapping, 'currency')] ?? '');
}

/** Returns the matched fields whose values show that the header means something else. */
export function listMisleadingFields(
  layout: SheetLayout,
  mapping: ColumnMapping,
  vocabulary: ImportVocabulary,
): ImportField[] {
  const sample = { ...layout, rows: layout.rows.slice(0, SAMPLE_ROW_COUNT) };
  const fields: ImportField[] = [];
  if (hasBankTypeColumn(sample, mapping, vocabulary)) fields.push('type');
  if (hasTaxInclusiveLines(sample, mapping)) fields.push('tax');
  if (hasValueDateColumn(layout, mapping)) fields.push('currency');
  return fields;
}
