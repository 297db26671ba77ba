import { and, gte, lte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import { splitSearchTerms } from '../values/foldedText';
import { toMinor, type Minor } from '../values/money';
import type { DayRange } from '../values/period';
import type { dailyTotals, jobs } from './schema';

/** An integer sum that is 0 over no rows. drizzle's own sum() returns a string. */
export function sumAmounts(expression: SQLWrapper): SQL<Minor> {
  return sql`coalesce(sum(${expression}), 0)`.mapWith((total) => toMinor(Number(total)));
}

/** A selection of type Totals that sums the trigger-maintained columns of `table`. */
export function sumStoredTotals(table: typeof jobs | typeof dailyTotals) {
  return {
    income: sumAmounts(table.incomeMinor),
    expense: sumAmounts(table.expenseMinor),
    payment: sumAmounts(table.paymentMinor),
    material: sumAmounts(table.materialMinor),
  };
}

export function isWithinRange(column: SQLiteColumn, { from, to }: DayRange): SQL | undefined {
  return and(from ? gte(column, from) : undefined, to ? lte(column, to) : undefined);
}

/** Requires every word of `query` to occur in folded `searchText`. No condition if it is blank. */
export function matchesSearch(searchText: SQLWrapper, query: string): SQL | undefined {
  return and(...splitSearchTerms(query).map((term) => sql`instr(${searchText}, ${term}) > 0`));
}

/** Like inArray, but binds one parameter, so `values` can exceed SQLite's variable limit. */
export function isInList(column: SQLWrapper, values: readonly (string | number)[]): SQL {
  return sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;
}
