import { isCurrencyCode } from '../../../values/currency';
import { toKeyword } from '../keys';
import type { ImportVocabulary } from '../vocabulary';
import { IMPORT_FIELDS, type ColumnMatch, type ImportField, type ImportKind } from './fields';
import { HEADER_SYNONYMS } from './synonyms';

export type HeaderMatcher = (header: string) => ColumnMatch | null;

const MAX_HEADER_LENGTH = 60;
const MONEY_FIELDS: ImportField[] = ['amount', 'debit', 'credit', 'unitCost'];

/** Returns the currency code or sign in a text such as "Amount (USD)" or "$5". */
export function findCurrency(text: string): string | undefined {
  const words = text.split(/[^\p{L}]+/u);
  return words.find((word) => isCurrencyCode(word.toUpperCase())) ?? /\p{Sc}/u.exec(text)?.[0];
}

function buildSynonymIndex(kind: ImportKind, vocabulary: ImportVocabulary) {
  const matchByKeyword = new Map<string, ColumnMatch>();
  let rank = 0;
  for (const synonyms of [HEADER_SYNONYMS, vocabulary.headers]) {
    for (const field of IMPORT_FIELDS[kind]) {
      for (const alternative of synonyms[field].split(',')) {
        rank += 1;
        alternative.split('+').forEach((part, partIndex) => {
          for (const keyword of part.split('|').map(toKeyword)) {
            if (!matchByKeyword.has(keyword))
              matchByKeyword.set(keyword, { field, rank, partIndex });
          }
        });
      }
    }
  }
  matchByKeyword.delete('');
  return matchByKeyword;
}

export function createHeaderMatcher(kind: ImportKind, vocabulary: ImportVocabulary): HeaderMatcher {
  const matchByKeyword = buildSynonymIndex(kind, vocabulary);
  const findMatch = (text: string) => matchByKeyword.get(toKeyword(text)) ?? null;

  function findMoneyMatch(header: string): ColumnMatch | null {
    const currency = findCurrency(header);
    const match = currency ? findMatch(header.replace(currency, '')) : null;
    return match && MONEY_FIELDS.includes(match.field) ? match : null;
  }

  return (header) => {
    if (header.length > MAX_HEADER_LENGTH) return null;
    return findMatch(header) ?? findMatch(header.replace(/[([].*/, '')) ?? findMoneyMatch(header);
  };
}
