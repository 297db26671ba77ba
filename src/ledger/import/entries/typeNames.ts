import { ENTRY_TYPES, type CostType, type EntryType } from '../../../values/enums';
import { createFieldReader } from '../columns/fieldReader';
import { hasAnyField } from '../columns/fields';
import { memoize, toKeyword } from '../keys';
import type { ImportTable } from '../readTables';
import type { ImportVocabulary } from '../vocabulary';

/** What a cell of the type column says about its row. */
export type TypeLabel =
  | EntryType
  | 'creditNote'
  | 'supplierCredit'
  | 'debit'
  | 'credit'
  | 'balanceSheet'
  | 'blank'
  | 'unknown';

const SAMPLE_ROW_COUNT = 500;

const ENGLISH_NAMES: [TypeLabel, string][] = [
  ['income', 'income, invoice, invoices, sales, sales invoice, revenue'],
  ['expense', 'expense, expenses, cost, costs, bill, bills, cash expense, credit card expense'],
  ['payment', 'payment, payments, payment received, payments received, customer payment'],
  ['material', 'material, materials, parts, supplies'],
  ['creditNote', 'credit note, credit memo, sales credit note'],
  ['supplierCredit', 'vendor credit, supplier credit'],
  ['debit', 'debit, dr, withdrawal, out'],
  ['credit', 'credit, cr, deposit, in'],
  ['balanceSheet', 'asset, assets, liability, liabilities, equity'],
];

export function isEntryType(label: TypeLabel): label is EntryType {
  return (ENTRY_TYPES as readonly string[]).includes(label);
}

export function isCostType(label: TypeLabel | undefined): label is CostType {
  return label === 'expense' || label === 'material';
}

export function createTypeReader(vocabulary: ImportVocabulary): (text: string) => TypeLabel {
  const labelByKeyword = new Map<string, TypeLabel>();
  for (const type of ENTRY_TYPES) {
    for (const name of vocabulary.typeNames[type]) labelByKeyword.set(toKeyword(name), type);
  }
  for (const [label, names] of ENGLISH_NAMES) {
    for (const name of names.split(',')) labelByKeyword.set(toKeyword(name), label);
  }
  return memoize((text) =>
    text === '' ? 'blank' : (labelByKeyword.get(toKeyword(text)) ?? 'unknown'),
  );
}

/** Beside a client, and without any income rows, a "Bill" can be the user's own: it has no type. */
export function createTableTypeReader({ rows, mapping, vocabulary }: ImportTable) {
  const readTypeLabel = createTypeReader(vocabulary);
  const { readText } = createFieldReader(mapping);
  const hasIncome = rows
    .slice(0, SAMPLE_ROW_COUNT)
    .some((row) => readTypeLabel(readText(row, 'type')) === 'income');
  if (hasIncome || !hasAnyField(mapping, 'client')) return readTypeLabel;
  return (text: string): TypeLabel => (/^bills?$/i.test(text) ? 'blank' : readTypeLabel(text));
}
