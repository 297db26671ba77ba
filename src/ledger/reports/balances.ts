import { and, gt, inArray, lte, ne, sql } from 'drizzle-orm';
import { sumAmounts } from '../../db/expressions';
import { dailyTotals, entries, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { ZERO_MINOR, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export interface Balances {
  /** Equals owed − paidInAdvance. */
  outstanding: Minor;
  owed: Minor;
  paidInAdvance: Minor;
}

/** Returns a subquery of (job_id, balance) over the entries dated up to `asOf`. */
async function selectJobBalances({ db }: ReadContext, asOf: Day | null) {
  const hasLaterEntries =
    asOf !== null && (await db.$count(dailyTotals, gt(dailyTotals.date, asOf))) > 0;
  if (!hasLaterEntries) {
    return sql`(select ${jobs.id} as job_id, ${jobs.balanceMinor} as balance from ${jobs}
      where ${ne(jobs.balanceMinor, ZERO_MINOR)})`;
  }
  return sql`(select ${entries.jobId} as job_id,
      sum(iif(${entries.type} = 'income', 1, -1) * ${entries.signedMinor}) as balance
    from ${entries}
    where ${and(inArray(entries.type, ['income', 'payment']), lte(entries.date, asOf))}
    group by ${entries.jobId})`;
}

/** A null `asOf` includes every entry. */
export async function getBalances(context: ReadContext, asOf: Day | null): Promise<Balances> {
  return requireRow(
    await context.db
      .select({
        outstanding: sumAmounts(sql`balance`),
        owed: sumAmounts(sql`max(balance, 0)`),
        paidInAdvance: sumAmounts(sql`max(-balance, 0)`),
      })
      .from(await selectJobBalances(context, asOf)),
  );
}
