import { toKeyword } from '../keys';
import type { SheetLayout } from '../sheetLayout';
import type { ImportVocabulary } from '../vocabulary';
import {
  hasAnyField,
  PART_SEPARATORS,
  removeFields,
  type ColumnMapping,
  type ImportField,
} from './fields';
import type { HeaderMatcher } from './headerMatcher';
import { listMisleadingFields } from './misleadingFields';
import { HEADER_CONDITIONS } from './synonyms';

/** Single-column fields for which a row can fall back to a lower-ranked column. */
const FALLBACK_FIELDS: ImportField[] = ['name', 'reference'];

function matchHeaders(headers: string[], matchHeader: HeaderMatcher): ColumnMapping {
  const keywords = headers.map(toKeyword);
  const hasHeader = (header: string) => keywords.includes(toKeyword(header));
  const excludedKeywords = HEADER_CONDITIONS.filter(
    ({ requires, unless }) => (requires && !hasHeader(requires)) || (unless && hasHeader(unless)),
  ).map(({ header }) => toKeyword(header));
  return headers.map((header) =>
    excludedKeywords.includes(toKeyword(header)) ? null : matchHeader(header),
  );
}

/** Keeps one column for each single-column field: the best ranked of those that have values. */
function removeDuplicateMatches(mapping: ColumnMapping, samples: string[]): ColumnMapping {
  const candidates = mapping
    .flatMap((match, index) => (match ? { ...match, index, isEmpty: !samples[index] } : []))
    .sort(
      (first, second) => Number(first.isEmpty) - Number(second.isEmpty) || first.rank - second.rank,
    );
  return mapping.map((match, index) => {
    if (!match || match.field in PART_SEPARATORS) return match;
    const allowsFallback = FALLBACK_FIELDS.includes(match.field);
    const bestCandidate = candidates.find(
      ({ field, rank }) => field === match.field && (!allowsFallback || rank === match.rank),
    );
    return bestCandidate?.index === index ? match : null;
  });
}

/** Beside "Surname", and with no other first name, "Name" is the first name. */
function resolveNameColumns(mapping: ColumnMapping): ColumnMapping {
  if (!hasAnyField(mapping, 'lastName') || hasAnyField(mapping, 'firstName')) return mapping;
  return mapping.map((match) =>
    match?.field === 'name' ? { ...match, field: 'firstName' } : match,
  );
}

function resolveAmountColumns(mapping: ColumnMapping): ColumnMapping {
  if (hasAnyField(mapping, 'debit') && hasAnyField(mapping, 'credit')) {
    return removeFields(mapping, 'amount');
  }
  if (hasAnyField(mapping, 'amount')) return removeFields(mapping, 'debit', 'credit');
  if (hasAnyField(mapping, 'debit', 'credit', 'quantity', 'hours')) return mapping;
  // A price without a quantity is the whole amount.
  return mapping.map((match) =>
    match?.field === 'unitCost' ? { ...match, field: 'amount' } : match,
  );
}

export function matchColumns(
  layout: SheetLayout,
  matchHeader: HeaderMatcher,
  vocabulary: ImportVocabulary,
): ColumnMapping {
  const matches = removeDuplicateMatches(matchHeaders(layout.headers, matchHeader), layout.samples);
  const mapping = resolveAmountColumns(resolveNameColumns(matches));
  return removeFields(mapping, ...listMisleadingFields(layout, mapping, vocabulary));
}
