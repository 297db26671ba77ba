import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { matchesSearch } from '../../db/expressions';
import { entries } from '../../db/schema';
import { COST_TYPES, type CostType, type EntryType } from '../../values/enums';
import { containsSearchTerms, foldText } from '../../values/foldedText';
import type { ReadContext } from '../context';
import { CATEGORIES_IN_USE } from './categories';
import type { Entry } from './queries';

const MAX_CATEGORIES = 500;
const MAX_DESCRIPTION_SUGGESTIONS = 3;
const DESCRIPTION_CANDIDATE_COUNT = 50;

export type DescriptionSuggestion = Pick<Entry, 'category' | 'unitCostMinor'> & {
  description: string;
};

/** Returns the categories in use; those most used with `type` come first. */
export async function listCategories({ db }: ReadContext, type: EntryType): Promise<string[]> {
  const isInCategory = eq(entries.category, sql`categories.name`);
  const rows = await db
    .select({ name: sql<string>`name` })
    .from(CATEGORIES_IN_USE)
    .orderBy(
      desc(db.$count(entries, and(isInCategory, eq(entries.type, type)))),
      desc(db.$count(entries, isInCategory)),
    )
    .limit(MAX_CATEGORIES);
  return rows.map((row) => row.name);
}

/** Returns the latest entries of `type` with distinct descriptions that match `search`. */
export async function listDescriptionSuggestions(
  { db }: ReadContext,
  { type, search }: { type: EntryType; search: string },
): Promise<DescriptionSuggestion[]> {
  if (search.trim() === '') return [];
  const candidates = await db
    .select({
      description: entries.description,
      category: entries.category,
      unitCostMinor: entries.unitCostMinor,
    })
    .from(entries)
    .where(and(eq(entries.type, type), matchesSearch(entries.searchText, search)))
    .orderBy(desc(entries.date), desc(entries.sequence))
    .limit(DESCRIPTION_CANDIDATE_COUNT);

  const suggestions = new Map<string, DescriptionSuggestion>();
  for (const { description, ...details } of candidates) {
    // search_text also holds the category and the reference.
    if (description === null || !containsSearchTerms(description, search)) continue;
    const key = foldText(description);
    if (!suggestions.has(key)) suggestions.set(key, { description, ...details });
  }
  return [...suggestions.values()].slice(0, MAX_DESCRIPTION_SUGGESTIONS);
}

export async function getLastCostType({ db }: ReadContext): Promise<CostType> {
  const [lastCost] = await db
    .select({ type: entries.type })
    .from(entries)
    .where(inArray(entries.type, COST_TYPES))
    .orderBy(desc(entries.sequence))
    .limit(1);
  return lastCost?.type === 'material' ? 'material' : 'expense';
}
