import { max, sql, type SQL } from 'drizzle-orm';
import { sumAmounts } from '../../db/expressions';
import { dailyTotals, entries, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import type { Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export interface Balances {
  /** Equals owed − paidInAdvance. */
  outstanding: Minor;
  owed: Minor;
  paidInAdvance: Minor;
}

/**
 * Returns an expression on the jobs table: the balance over the entries dated up to `asOf`, or over
 * all entries if it is null. It sums entries only for a job that has some on both sides of `asOf`.
 */
export function selectBalance(asOf: Day | null): SQL {
  if (asOf === null) return sql`${jobs.balanceMinor}`;
  return sql`case
    when ${jobs.lastEntryDate} <= ${asOf} then ${jobs.balanceMinor}
    when ${jobs.firstEntryDate} <= ${asOf} then (
      select sum(${entries.signedMinor} *
        case ${entries.type} when 'income' then 1 when 'payment' then -1 else 0 end)
      from ${entries} where ${entries.jobId} = ${jobs.id} and ${entries.date} <= ${asOf})
    else 0 end`;
}

/** Returns the condition that a job's balance as of `asOf` is positive. */
export function hasDebt(asOf: Day | null): SQL {
  if (asOf !== null) return sql`${selectBalance(asOf)} > 0`;
  // SQLite uses the partial index unsettled_jobs_by_client only if the query repeats its condition.
  // The unary plus rules out jobs_by_balance, which is not covering.
  return sql`(${jobs.balanceMinor} <> 0 and +${jobs.balanceMinor} > 0)`;
}

/** Returns null if no entry is dated after `asOf`. The result is the same, from a faster query. */
export async function normalizeAsOf({ db }: ReadContext, asOf: Day | null): Promise<Day | null> {
  if (asOf === null) return null;
  const { lastDate } = requireRow(
    await db.select({ lastDate: max(dailyTotals.date) }).from(dailyTotals),
  );
  return lastDate !== null && lastDate > asOf ? asOf : null;
}

export async function getBalances({ db }: ReadContext, asOf: Day | null): Promise<Balances> {
  // LIMIT stops SQLite from flattening the subquery, which would sum a job's entries once per use.
  const jobBalances = sql`(select ${selectBalance(asOf)} as balance from ${jobs}
    ${asOf === null ? undefined : sql`limit -1`})`;
  return requireRow(
    await db
      .select({
        outstanding: sumAmounts(sql`balance`),
        owed: sumAmounts(sql`max(balance, 0)`),
        paidInAdvance: sumAmounts(sql`max(-balance, 0)`),
      })
      .from(jobBalances)
      .where(sql`balance <> 0`),
  );
}
