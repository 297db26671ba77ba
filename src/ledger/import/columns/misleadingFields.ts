import { splitSign } from '../entries/numberText';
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

/** Whether the lines of the first taxed invoice add up to its total without the tax column. */
function hasTaxInclusiveLines({ rows, headers }: SheetLayout, mapping: ColumnMapping): boolean {
  const { readText } = createFieldReader(mapping);
  const totalIndex = headers.map(toKeyword).indexOf('total');
  const taxedRow = rows.find((row) => Number(readText(row, 'tax')) > 0);
  if (!taxedRow || totalIndex < 0) return false;

  // Floating point is exact enough here: the sums are only compared, never stored.
  const lines = rows.filter(
    (row) => readText(row, 'reference') === readText(taxedRow, 'reference'),
  );
  const sumField = (field: ImportField) =>
    lines.reduce((sum, row) => sum + Number(readText(row, field)), 0);
  const invoiceTotal = Number(getCellText(taxedRow.cells[totalIndex]));
  return Math.abs(invoiceTotal - sumField('amount')) < sumField('tax') / 2;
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
