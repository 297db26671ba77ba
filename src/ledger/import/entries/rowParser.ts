import type { EntryValues } from '../../entries/form';
import { parseOptionalText, TEXT_LIMITS } from '../../fieldSchemas';
import { createFieldReader } from '../columns/fieldReader';
import { getCellText, type SourceRow } from '../formats/sheet';
import { memoize, toKeyword } from '../keys';
import { createTotalLabelMatcher } from '../parseRows';
import { failRow, type RowResult } from '../problems';
import type { ImportTable } from '../readTables';
import { createBalanceRowMatcher } from './balanceRows';
import type { Classifier } from './classifier';
import type { DateColumn } from './dateColumn';
import { isLedgerCurrency, type LedgerCurrency } from './numberColumn';
import { createSourceJobIdReader } from './ownExport';
import type { AmountReader } from './rowAmounts';
import { createTableTypeReader } from './typeNames';

const TEXT_FIELD_LIMITS = [
  { field: 'description', maxLength: TEXT_LIMITS.description },
  { field: 'category', maxLength: TEXT_LIMITS.label },
  { field: 'reference', maxLength: TEXT_LIMITS.label },
  { field: 'job', maxLength: TEXT_LIMITS.title },
  { field: 'client', maxLength: TEXT_LIMITS.name },
  { field: 'project', maxLength: TEXT_LIMITS.name },
] as const;

type EntryTexts = Record<(typeof TEXT_FIELD_LIMITS)[number]['field'], string | null>;

/** An entry whose job, client and project are still names. */
export type ImportedEntry = Omit<EntryValues, 'jobId'> &
  EntryTexts & {
    /** Tells jobs with the same title apart; "" if the file has no job ids. */
    sourceJobId: string;
  };

const VOID_STATUS = /^(void|voided|deleted|declined|failed|reverted)$/i;

interface RowParserParts {
  currency: LedgerCurrency;
  dateColumn: DateColumn;
  amountReader: AmountReader;
  classifier: Classifier;
}

export function createEntryRowParser(
  table: ImportTable,
  { currency, dateColumn, amountReader, classifier }: RowParserParts,
) {
  const { readText } = createFieldReader(table.mapping);
  const readTypeLabel = createTableTypeReader(table);
  const isBalanceRow = createBalanceRowMatcher(table);
  const readSourceJobId = createSourceJobIdReader(table);
  const isTotalLabel = createTotalLabelMatcher(table);
  const isOtherCurrency = memoize(
    (text: string) => text !== '' && !isLedgerCurrency(text, currency),
  );

  /** Only for rows without a date: with one, "Total" is a filling station. */
  function isTotalsRow({ cells }: SourceRow): boolean {
    return cells.map(getCellText).some((text) => isTotalLabel(text.replace(/ for .*/i, '')));
  }

  function readTexts(row: SourceRow): RowResult<EntryTexts> {
    const texts = {} as EntryTexts;
    for (const { field, maxLength } of TEXT_FIELD_LIMITS) {
      const result = parseOptionalText(readText(row, field), maxLength);
      if (!result.ok) return failRow(field, result.error);
      texts[field] = result.value;
    }
    return { ok: true, value: texts };
  }

  return function parseEntryRow(row: SourceRow): RowResult<ImportedEntry | null> {
    if (isBalanceRow(row)) return { ok: true, value: null };
    const date = dateColumn.readDate(row);
    if (!date.ok) {
      const hasDate = /^\P{L}*\d/u.test(readText(row, 'date'));
      return !hasDate && isTotalsRow(row) ? { ok: true, value: null } : date;
    }
    if (VOID_STATUS.test(readText(row, 'status'))) return failRow('status', 'voided');
    if (isOtherCurrency(readText(row, 'currency'))) return failRow('currency', 'otherCurrency');
    const typeLabel = readTypeLabel(readText(row, 'type'));
    if (typeLabel === 'unknown') return failRow('type', 'unknownType');
    const amount = amountReader.readAmount(row);
    if (!amount.ok) return amount;

    // A double-entry journal (Wave) has every amount twice. Of the balance sheet lines, only a
    // decrease of accounts receivable is a record of its own: the client's payment.
    const isBalanceSheetLine = typeLabel === 'balanceSheet';
    if (isBalanceSheetLine) {
      const isReceivable = toKeyword(readText(row, 'category')) === 'accountsreceivable';
      if (!isReceivable || !amount.value.isNegative) return { ok: true, value: null };
    }
    const { type, isRefund } = isBalanceSheetLine
      ? ({ type: 'payment', isRefund: false } as const)
      : classifier.classifyRow(typeLabel, amount.value);

    const amounts = amountReader.readStoredAmounts(row, type, amount.value);
    if (!amounts.ok) return amounts;
    const texts = readTexts(row);
    if (!texts.ok) return texts;
    return {
      ok: true,
      value: {
        date: date.value,
        type,
        isRefund,
        ...amounts.value,
        ...texts.value,
        sourceJobId: readSourceJobId(row),
      },
    };
  };
}
