import { and, max, sql, type SQL } from 'drizzle-orm';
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

/** The condition of the partial index balance_entries_by_job. */
export const IS_BALANCE_ENTRY = sql`${entries.type} in ('income', 'payment')`;

/** Subtracts the entries after `asOf`, which are few, because most reports are of a recent date. */
function selectBalance(asOf: Day | null): SQL {
  if (asOf === null) return sql`${jobs.balanceMinor}`;
  return sql`${jobs.balanceMinor} - iif(${jobs.lastEntryDate} <= ${asOf}, 0, (
    select coalesce(sum(${entries.signedMinor} * iif(${entries.type} = 'income', 1, -1)), 0)
    from ${entries}
    where ${entries.jobId} = ${jobs.id} and ${entries.date} > ${asOf} and ${IS_BALANCE_ENTRY}))`;
}

/** Matches every job that has a balance as of `asOf`, and some others, without reading entries. */
export function mayHaveBalance(asOf: Day | null): SQL {
  // This is the condition of the partial index unsettled_jobs_by_client.
  const isUnsettled = sql`${jobs.balanceMinor} <> 0`;
  if (asOf === null) return isUnsettled;
  return sql`(${jobs.firstEntryDate} <= ${asOf} and (${jobs.lastEntryDate} > ${asOf} or ${isUnsettled}))`;
}

/**
 * Returns the subquery job_balances (sequence, id, client_id, balance) over the entries dated up to
 * `asOf`, or over all entries if it is null. It may omit a job whose balance is 0.
 */
export function selectJobBalances(asOf: Day | null, jobCondition?: SQL): SQL {
  // LIMIT stops SQLite from flattening the subquery, which would sum a job's entries once per use.
  return sql`(select ${jobs.sequence}, ${jobs.id}, ${jobs.clientId}, ${selectBalance(asOf)} as balance
    from ${jobs} where ${and(mayHaveBalance(asOf), jobCondition)} limit -1) as job_balances`;
}

/** Returns null if no entry is dated after `asOf`. The result is the same, from a faster query. */
export async function normalizeAsOf({ db }: ReadContext, asOf: Day | null): Promise<Day | null> {
  if (asOf === null) return null;
  const { lastDate } = requireRow(
    await db.select({ lastDate: max(dailyTotals.date) }).from(dailyTotals),
  );
  return lastDate !== null && lastDate > asOf ? asOf : null;
}

export async function getBalances(
  { db }: ReadContext,
  asOf: Day | null,
  jobCondition?: SQL,
): Promise<Balances> {
  return requireRow(
    await db
      .select({
        outstanding: sumAmounts(sql`balance`),
        owed: sumAmounts(sql`max(balance, 0)`),
        paidInAdvance: sumAmounts(sql`max(-balance, 0)`),
      })
      .from(selectJobBalances(asOf, jobCondition)),
  );
}
