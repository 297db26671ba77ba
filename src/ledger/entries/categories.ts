import { eq, isNotNull } from 'drizzle-orm';
import { entries } from '../../db/schema';
import type { ReadContext } from '../context';

/** Keeps accents, because in many languages they distinguish words. */
function toCategoryKey(category: string): string {
  return category.normalize('NFC').toLowerCase().replace(/\s+/g, ' ');
}

/**
 * Returns the category in use that differs from `typedCategory` only in case or spacing, or else
 * `typedCategory`. It skips `previousCategory`, so that an edit can correct a spelling.
 */
export async function resolveCategory(
  { db }: ReadContext,
  typedCategory: string,
  previousCategory?: string | null,
): Promise<string> {
  const [exactMatch] = await db
    .select({ category: entries.category })
    .from(entries)
    .where(eq(entries.category, typedCategory))
    .limit(1);
  if (exactMatch) return typedCategory;

  const rows = await db
    .selectDistinct({ category: entries.category })
    .from(entries)
    .where(isNotNull(entries.category));
  const categories = rows.flatMap((row) => row.category ?? []);
  const typedKey = toCategoryKey(typedCategory);
  const match = categories.find(
    (category) => category !== previousCategory && toCategoryKey(category) === typedKey,
  );
  return match ?? typedCategory;
}
