import { count, type SQL } from 'drizzle-orm';
import { sumStoredTotals } from '../../db/expressions';
import { jobs } from '../../db/schema';
import type { Totals } from '../../values/totals';
import type { ReadContext } from '../context';
import { requireRow } from '../records';
import { getBalances, type Balances } from './balances';

export interface JobAggregates {
  totals: Totals;
  balances: Balances;
  jobCount: number;
}

/** Returns the all-time figures of the jobs that match `jobCondition`. */
export async function getJobAggregates(
  context: ReadContext,
  jobCondition: SQL,
): Promise<JobAggregates> {
  const rows = await context.db
    .select({ totals: sumStoredTotals(jobs), jobCount: count() })
    .from(jobs)
    .where(jobCondition);
  return { ...requireRow(rows), balances: await getBalances(context, null, jobCondition) };
}
