import { and, eq, lte, sql, type SQL } from 'drizzle-orm';
import { entries, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { toMinor, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { hasDebt, selectBalance } from './balances';
import { findUnpaidDebits, type Debit } from './debtAging';

export interface JobDebt {
  jobSequence: number;
  clientId: string;
  balance: Minor;
  unpaidDebits: Debit[];
}

/** Returns a correlated subquery for the job's Debit objects, as a JSON array. */
function selectDebitsJson(asOf: Day | null): SQL<string> {
  const isDebitOfJob = and(
    eq(entries.jobId, jobs.id),
    asOf ? lte(entries.date, asOf) : undefined,
    sql`${entries.type} = iif(${entries.signedMinor} > 0, 'income', 'payment')`,
  );
  return sql`(select json_group_array(json_object(
      'date', ${entries.date}, 'amount', abs(${entries.signedMinor}), 'type', ${entries.type}))
    from ${entries} where ${isDebitOfJob})`;
}

/** Returns the jobs that match `jobCondition` and have a positive balance as of `asOf`. */
export async function listJobDebts(
  { db }: ReadContext,
  asOf: Day | null,
  jobCondition: SQL,
): Promise<JobDebt[]> {
  const rows = await db
    .select({
      jobSequence: jobs.sequence,
      clientId: jobs.clientId,
      balance: sql<number>`${selectBalance(asOf)}`.mapWith(toMinor),
      debitsJson: selectDebitsJson(asOf),
    })
    .from(jobs)
    .where(and(jobCondition, hasDebt(asOf)));
  return rows.map(({ jobSequence, clientId, balance, debitsJson }) => ({
    jobSequence,
    clientId,
    balance,
    unpaidDebits: findUnpaidDebits(balance, JSON.parse(debitsJson) as Debit[]),
  }));
}
