import { listCurrencySigns } from '../../../values/currency';
import type { DecimalMark } from '../../../values/decimal';
import { parseAmount, type AmountFormat } from '../../../values/money';
import { parseQuantity, QUANTITY_SCALE } from '../../../values/quantity';
import type { Checkpoint } from '../../../values/task';
import { forEachItem } from '../../chunks';
import { findColumnIndex } from '../columns/fields';
import { findCurrency } from '../columns/headerMatcher';
import { getCellText, type SourceRow } from '../formats/sheet';
import { failRow, type RowResult } from '../problems';
import type { ImportTable } from '../readTables';
import {
  expandExponent,
  inferDecimalMark,
  splitSign,
  trimExtraZeros,
  type Sign,
} from './numberText';
import { isOwnExport } from './ownExport';

export const NUMBER_FIELDS = [
  'amount',
  'debit',
  'credit',
  'tax',
  'unitCost',
  'quantity',
  'hours',
] as const;
export type NumberField = (typeof NUMBER_FIELDS)[number];

export type LedgerCurrency = Omit<AmountFormat, 'decimalMark'>;

export interface SignedNumber extends Sign {
  /** Minor units, or thousandths for a quantity. Never negative. */
  magnitude: number;
}

export interface NumberColumn {
  /** A value such as "1.234", if the column's other values do not decide its decimal mark. */
  ambiguousSample: string | null;
  /** The value is null for a blank cell. */
  readNumber: (row: SourceRow) => RowResult<SignedNumber | null>;
}

/** Excel's accounting format shows zero as a dash. */
const BLANK_NUMBER = /^[\s\p{Sc}\p{Pd}]*$/u;

export function isLedgerCurrency(codeOrSign: string, { currencyCode }: LedgerCurrency): boolean {
  const spellings = [
    ...listCurrencySigns(currencyCode),
    ...(currencyCode === 'EUR' ? ['Euro'] : []),
  ];
  return spellings.some((spelling) => spelling.toLowerCase() === codeOrSign.toLowerCase());
}

async function inspectMarks(rows: SourceRow[], columnIndex: number, checkpoint: Checkpoint) {
  const inferredMarks = new Set<DecimalMark>();
  const ambiguousTexts: string[] = [];
  await forEachItem(rows, checkpoint, ({ cells, defect }) => {
    const cell = cells[columnIndex];
    if (typeof cell !== 'string' || cell === '' || defect) return;
    const mark = inferDecimalMark(cell);
    if (mark === 'ambiguous') ambiguousTexts[0] ??= cell.trim();
    else if (mark) inferredMarks.add(mark);
  });
  const [columnMark] = inferredMarks.size === 1 ? inferredMarks : [];
  return { columnMark, ambiguousText: columnMark ? undefined : ambiguousTexts[0] };
}

export async function createNumberColumn(
  table: ImportTable,
  {
    field,
    currency,
    chosenMark,
  }: { field: NumberField; currency: LedgerCurrency; chosenMark?: DecimalMark },
  checkpoint: Checkpoint,
): Promise<NumberColumn> {
  const columnIndex = findColumnIndex(table.mapping, field);
  if (columnIndex < 0)
    return { ambiguousSample: null, readNumber: () => ({ ok: true, value: null }) };

  const isQuantity = field === 'quantity' || field === 'hours';
  const scale = isQuantity ? QUANTITY_SCALE : currency.minorDigits;
  const { columnMark, ambiguousText } = await inspectMarks(table.rows, columnIndex, checkpoint);
  // This app's export never groups digits, so there "1.234" has three decimals.
  const isUngrouped = scale >= 3 && isOwnExport(table);
  const ungroupedMark = ambiguousText?.includes(',') ? ',' : '.';
  const markForAmbiguousText = columnMark ?? (isUngrouped ? ungroupedMark : chosenMark);

  function namesOtherCurrency(text: string): boolean {
    const codeOrSign = isQuantity ? undefined : findCurrency(text);
    return codeOrSign !== undefined && !isLedgerCurrency(codeOrSign, currency);
  }
  const isOtherCurrencyColumn = namesOtherCurrency(table.headers[columnIndex] ?? '');

  function readNumber({ cells }: SourceRow): RowResult<SignedNumber | null> {
    const cellText = getCellText(cells[columnIndex]);
    if (BLANK_NUMBER.test(cellText)) return { ok: true, value: null };
    if (isOtherCurrencyColumn) return failRow(field, 'otherCurrency');

    const expandedText = expandExponent(cellText);
    const isDotDecimal = expandedText !== null || typeof cells[columnIndex] === 'number';
    const cellMark = isDotDecimal ? '.' : inferDecimalMark(cellText);
    const decimalMark = cellMark === 'ambiguous' ? markForAmbiguousText : (cellMark ?? '.');
    if (!decimalMark) return failRow(field, 'ambiguousDecimalMark');

    const { unsignedText, isNegative, direction } = splitSign(expandedText ?? cellText);
    const text = trimExtraZeros(unsignedText, decimalMark, scale);
    const result = isQuantity
      ? parseQuantity(text, decimalMark)
      : parseAmount(text, { ...currency, decimalMark });
    if (result.ok) return { ok: true, value: { magnitude: result.value, isNegative, direction } };
    return failRow(field, namesOtherCurrency(text) ? 'otherCurrency' : result.error);
  }

  return { ambiguousSample: isUngrouped ? null : (ambiguousText ?? null), readNumber };
}
