import { eq, sql } from 'drizzle-orm';
import { entries } from '../../db/schema';
import { toNameKey } from '../../values/nameKey';
import type { ReadContext } from '../context';

/** The subquery categories (name). It seeks once per category; DISTINCT would read every entry. */
export const CATEGORIES_IN_USE = sql`(with recursive ascending (name) as (
    select min(${entries.category}) from ${entries}
    union all
    select (select min(${entries.category}) from ${entries} where ${entries.category} > name)
    from ascending where name is not null)
  select name from ascending where name is not null) as categories`;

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

  const rows = await db.select({ name: sql<string>`name` }).from(CATEGORIES_IN_USE);
  const categories = rows.map((row) => row.name);
  const typedKey = toNameKey(typedCategory);
  const match = categories.find(
    (category) => category !== previousCategory && toNameKey(category) === typedKey,
  );
  return match ?? typedCategory;
}
