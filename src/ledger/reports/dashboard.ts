import { count } from 'drizzle-orm';
import { sumAmounts } from '../../db/expressions';
import { clients, jobs } from '../../db/schema';
import { JOB_STATUSES, OPEN_JOB_STATUSES, type JobStatus } from '../../values/enums';
import { sumMinor, type Minor } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { Totals } from '../../values/totals';
import type { ReadContext } from '../context';
import { getEntryTotals } from '../entries/totals';
import { getBalances, normalizeAsOf, type Balances } from './balances';

export interface Dashboard {
  range: DayRange;
  totals: Totals;
  /** As of the end of `range`. */
  balances: Balances;
  /** As of now, whatever the range. */
  openWork: { jobCount: number; quoted: Minor };
  statusCounts: { status: JobStatus; jobCount: number }[];
  hasClients: boolean;
  hasJobs: boolean;
}

export async function getDashboard(context: ReadContext, range: DayRange): Promise<Dashboard> {
  const { db } = context;
  const statusRows = await db
    .select({ status: jobs.status, jobCount: count(), quoted: sumAmounts(jobs.quotedAmountMinor) })
    .from(jobs)
    .groupBy(jobs.status);
  const openRows = statusRows.filter((row) => OPEN_JOB_STATUSES.includes(row.status));

  return {
    range,
    totals: await getEntryTotals(context, { range }),
    balances: await getBalances(context, await normalizeAsOf(context, range.to)),
    openWork: {
      jobCount: openRows.reduce((total, row) => total + row.jobCount, 0),
      quoted: sumMinor(openRows.map((row) => row.quoted)),
    },
    statusCounts: JOB_STATUSES.map((status) => ({
      status,
      jobCount: statusRows.find((row) => row.status === status)?.jobCount ?? 0,
    })),
    hasClients: (await db.$count(clients)) > 0,
    hasJobs: statusRows.length > 0,
  };
}
