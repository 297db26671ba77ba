import { createFieldReader } from '../columns/fieldReader';
import { getCellText, type SourceRow } from '../formats/sheet';
import { toKeyword } from '../keys';
import type { ImportTable } from '../readTables';
import { createTypeReader, isEntryType } from './typeNames';

const ENGLISH_LABELS = `opening balance, closing balance, starting balance, beginning balance,
  ending balance, previous balance, balance forward, balance brought forward, brought forward,
  balance carried forward, carried forward, balance b/f, balance c/f`.split(',');

/** Returns a predicate for a statement's balance rows, which look like transactions. */
export function createBalanceRowMatcher({ rows, mapping, vocabulary }: ImportTable) {
  const { readText } = createFieldReader(mapping);
  const readTypeLabel = createTypeReader(vocabulary);
  const keywords = new Set([...ENGLISH_LABELS, ...vocabulary.balanceRowLabels].map(toKeyword));
  // Between other rows, a plain "Balance" is the reference of a client's final payment.
  const outerRowKeywords = new Set([...keywords, 'balance', toKeyword(vocabulary.balanceLabel)]);

  return (row: SourceRow): boolean => {
    // With a type, client or job, "Opening balance" is a debt that the user has recorded.
    if (isEntryType(readTypeLabel(readText(row, 'type')))) return false;
    if (readText(row, 'client') || readText(row, 'job')) return false;
    const isOuterRow = row === rows[0] || row === rows[rows.length - 1];
    return row.cells.some((cell) => {
      const label = getCellText(cell).replace(/\d.*/, '');
      return label !== '' && (isOuterRow ? outerRowKeywords : keywords).has(toKeyword(label));
    });
  };
}
