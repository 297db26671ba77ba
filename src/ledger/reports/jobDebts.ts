import { and, eq, gte, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { entries, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { negateMinor, toMinor, type Minor } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { selectJobBalances } from './balances';
import { findUnpaidDebits, type Debit } from './debtAging';

export interface JobDebt {
  jobSequence: number;
  clientId: string;
  balance: Minor;
  unpaidDebits: Debit[];
}

type DebitRow = [date: Day, signedMinor: Minor];

function toDebit([date, signedMinor]: DebitRow): Debit {
  return signedMinor > 0
    ? { date, amount: signedMinor, type: 'income' }
    : { date, amount: negateMinor(signedMinor), type: 'payment' };
}

function isDebitOfJob(jobId: SQLWrapper, range: DayRange): SQL | undefined {
  return and(
    eq(entries.jobId, jobId),
    isWithinRange(entries.date, range),
    sql`${entries.type} = iif(${entries.signedMinor} > 0, 'income', 'payment')`,
  );
}

/** Returns the condition that a job has a debit dated `from` to `to`. */
export function hasDebitBetween(from: Day, to: Day | null): SQL {
  return sql`(${gte(jobs.lastEntryDate, from)}
    and exists (select 1 from ${entries} where ${isDebitOfJob(jobs.id, { from, to })}))`;
}

/** Returns a subquery on job_balances for the job's debits, as a JSON array of DebitRow. */
function selectDebitsJson(asOf: Day | null): SQL<string> {
  return sql`(select json_group_array(json_array(${entries.date}, ${entries.signedMinor}))
    from ${entries} where ${isDebitOfJob(sql`job_balances.id`, { from: null, to: asOf })})`;
}

/** Returns the jobs that match `jobCondition` and have a positive balance as of `asOf`. */
export async function listJobDebts(
  { db }: ReadContext,
  asOf: Day | null,
  jobCondition: SQL,
): Promise<JobDebt[]> {
  const rows = await db
    .select({
      jobSequence: sql<number>`sequence`,
      clientId: sql<string>`client_id`,
      balance: sql<number>`balance`.mapWith(toMinor),
      debitsJson: selectDebitsJson(asOf),
    })
    .from(selectJobBalances(asOf, jobCondition))
    .where(sql`balance > 0`);
  return rows.map(({ jobSequence, clientId, balance, debitsJson }) => ({
    jobSequence,
    clientId,
    balance,
    unpaidDebits: findUnpaidDebits(balance, (JSON.parse(debitsJson) as DebitRow[]).map(toDebit)),
  }));
}
