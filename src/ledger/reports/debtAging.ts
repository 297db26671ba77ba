import { sql, type SQL } from 'drizzle-orm';
import { addDays, type Day } from '../../values/day';
import { subtractMinor, toMinor, ZERO_MINOR, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { requireRow } from '../records';
import { selectJobBalances } from './balances';
import { isDebitOfJob } from './jobDebts';

const MAX_BOUNDED_AGE = 90;

/** Ages in days, both ends included. */
export const AGE_BANDS = [
  { minAge: 0, maxAge: 30 },
  { minAge: 31, maxAge: 60 },
  { minAge: 61, maxAge: MAX_BOUNDED_AGE },
  { minAge: MAX_BOUNDED_AGE + 1, maxAge: null },
] as const;

export type AgeBand = (typeof AGE_BANDS)[number];

/**
 * Returns a subquery with a row for each owing job that has a debit dated `from` to `asOf`. Its
 * columns are `debitSums`, balance, and excess: the part of the balance that exceeds all charges.
 */
function selectRecentDebts(from: Day, asOf: Day | null, debitSums: SQL[]): SQL {
  const range = { from, to: asOf };
  const hasRecentDebit = sql`last_entry_date >= ${from}
    and exists (select 1 from entries where ${isDebitOfJob(range, sql`jobs.id`)})`;
  const allCharges = sql`(select sum(max(signed_minor, 0))
    from entries where ${isDebitOfJob({ from: null, to: asOf })})`;
  // allCharges reads the job's whole history, so it is skipped without a refund in `range`.
  return sql`(select ${sql.join(debitSums, sql`, `)}, balance,
      iif(min(signed_minor) < 0, max(balance - ${allCharges}, 0), 0) as excess
    from ${selectJobBalances(asOf, hasRecentDebit)} cross join entries on ${isDebitOfJob(range)}
    where balance > 0 group by job_balances.sequence)`;
}

/**
 * Splits `owed`, the sum of the positive balances as of `asOf`, into one amount per AGE_BANDS item.
 * A debit dated after `agingDate` is in the first band. The last band is the remainder.
 * jobDebts.ts states which debits a balance consists of.
 */
export async function splitByAgeBand(
  { db }: ReadContext,
  owed: Minor,
  { asOf, agingDate }: { asOf: Day | null; agingDate: Day },
): Promise<Minor[]> {
  const debitSums: SQL[] = [];
  const unpaidSums: SQL[] = [];
  for (const { maxAge } of AGE_BANDS) {
    if (maxAge === null) continue;
    const startDate = addDays(agingDate, -maxAge);
    const charges = sql.identifier(`charges_${maxAge}`);
    const refunds = sql.identifier(`refunds_${maxAge}`);
    debitSums.push(sql`sum(iif(date >= ${startDate}, max(signed_minor, 0), 0)) as ${charges},
      sum(iif(date >= ${startDate}, max(-signed_minor, 0), 0)) as ${refunds}`);
    unpaidSums.push(sql`sum(min(${charges}, balance) + min(${refunds}, excess))`);
  }
  const recentDebts = selectRecentDebts(addDays(agingDate, -MAX_BOUNDED_AGE), asOf, debitSums);
  const rows = await db.values<(number | null)[]>(
    sql`select ${sql.join(unpaidSums, sql`, `)} from ${recentDebts}`,
  );

  const cumulativeSums = [...requireRow(rows).map((sum) => toMinor(sum ?? 0)), owed];
  return cumulativeSums.map((sum, index) =>
    subtractMinor(sum, cumulativeSums[index - 1] ?? ZERO_MINOR),
  );
}
