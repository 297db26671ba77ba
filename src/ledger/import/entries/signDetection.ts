import type { EntryType } from '../../../values/enums';
import type { Checkpoint } from '../../../values/task';
import { forEachItem } from '../../chunks';
import { createFieldReader } from '../columns/fieldReader';
import { getFieldHeader, hasAnyField } from '../columns/fields';
import { getOrCreate, toKeyword } from '../keys';
import type { ImportTable } from '../readTables';
import { createBalanceRowMatcher } from './balanceRows';
import type { SignRules } from './classifier';
import { splitSign } from './numberText';
import { isOwnExport } from './ownExport';
import { createTableTypeReader, createTypeReader, isCostType, isEntryType } from './typeNames';

/** Returns the type that a title ("Expenses 2026") or a header ("Invoice Date") gives the file. */
export function findDeclaredType(table: ImportTable): EntryType | undefined {
  const readTypeLabel = createTypeReader(table.vocabulary);
  const titleType = [...table.titles, table.sheetName]
    .map((title) => readTypeLabel(title.replace(/\d/g, '')))
    .find(isEntryType);
  if (titleType || hasAnyField(table.mapping, 'type')) return titleType;

  // Without a client, the invoices and payments can be a supplier's.
  const hasClient = hasAnyField(table.mapping, 'client');
  for (const field of ['amount', 'date', 'category', 'reference'] as const) {
    const keyword = toKeyword(getFieldHeader(table, field));
    if (keyword.startsWith('expense') || keyword.startsWith('cost')) return 'expense';
    if (hasClient && keyword.startsWith('payment')) return 'payment';
    if (hasClient && keyword.startsWith('invoice')) return 'income';
  }
  const hasSupplier = table.headers.some((header) => /^(vendor|supplier|merchant)/i.test(header));
  return hasSupplier ? 'expense' : undefined;
}

function hasBalanceColumn({ headers, vocabulary }: ImportTable): boolean {
  const labels = ['balance', toKeyword(vocabulary.balanceLabel)];
  return headers.map(toKeyword).some((keyword) => labels.some((label) => keyword.includes(label)));
}

interface SignCounts {
  typeText: string;
  isCost: boolean;
  negative: number;
  positive: number;
}

/** Counts the signs for each distinct text of the type column. */
async function countSigns(
  table: ImportTable,
  defaultType: EntryType,
  checkpoint: Checkpoint,
): Promise<SignCounts[]> {
  const { readText } = createFieldReader(table.mapping);
  const readTypeLabel = createTableTypeReader(table);
  const isBalanceRow = createBalanceRowMatcher(table);
  const countsByText = new Map<string, SignCounts>();
  await forEachItem(table.rows, checkpoint, (row) => {
    const typeText = readText(row, 'type');
    const label = typeText === '' ? defaultType : readTypeLabel(typeText);
    const amountText = readText(row, 'amount');
    // A totals row has no date.
    if (label === 'unknown' || amountText === '' || !/\p{Nd}/u.test(readText(row, 'date'))) return;
    if (isBalanceRow(row)) return;
    const createCounts = () => ({ typeText, isCost: isCostType(label), negative: 0, positive: 0 });
    const counts = getOrCreate(countsByText, typeText, createCounts);
    counts[splitSign(amountText).isNegative ? 'negative' : 'positive'] += 1;
  });
  return [...countsByText.values()];
}

/** Accounting programs give each document type a fixed sign: a bill is positive, a payment not. */
function isSignFixedByType(signCounts: SignCounts[]): boolean {
  if (signCounts.some(({ negative, positive }) => negative > 0 && positive > 0)) return false;
  return signCounts.some(
    ({ typeText, isCost, negative }) => /invoice|bill/i.test(typeText) || (!isCost && negative > 1),
  );
}

/** Refunds are the exception, so if most costs are negative, the minus sign means money out. */
async function detectSignMode(
  table: ImportTable,
  declaredType: EntryType | undefined,
  checkpoint: Checkpoint,
): Promise<SignRules['signMode']> {
  if (isOwnExport(table)) return 'refund';
  const signCounts = await countSigns(table, declaredType ?? 'expense', checkpoint);
  if (isSignFixedByType(signCounts)) return 'ignored';

  const costCounts = signCounts.filter((counts) => counts.isCost);
  const negative = costCounts.reduce((sum, counts) => sum + counts.negative, 0);
  const positive = costCounts.reduce((sum, counts) => sum + counts.positive, 0);
  const isUntyped = !declaredType && !hasAnyField(table.mapping, 'type');
  const isBankStatement =
    isUntyped && negative > 0 && (negative === positive || hasBalanceColumn(table));
  return isBankStatement || negative > positive ? 'moneyOut' : 'refund';
}

export async function detectSignRules(
  table: ImportTable,
  checkpoint: Checkpoint,
): Promise<SignRules> {
  const declaredType = findDeclaredType(table);
  const creditType = toKeyword(getFieldHeader(table, 'credit')) === 'income' ? 'income' : 'payment';
  return {
    signMode: await detectSignMode(table, declaredType, checkpoint),
    defaultType: declaredType ?? 'expense',
    outflowType: isCostType(declaredType) ? declaredType : 'expense',
    inflowType: isCostType(declaredType) ? 'refund' : creditType,
  };
}
