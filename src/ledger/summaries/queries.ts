import { count } from 'drizzle-orm';
import { sumAmounts } from '../../db/expressions';
import { entries, jobs } from '../../db/schema';
import type { EntryType, JobStatus } from '../../values/enums';
import type { Minor } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { Totals } from '../../values/totals';
import type { ReadContext } from '../context';
import { matchesEntryFilter, type EntryFilter } from '../entries/filter';
import { getEntryTotals } from '../entries/totals';
import { getJobDetail, type JobDetail } from '../jobs/queries';
import { isActionAllowed } from '../plan/rules';
import { getBalances, type Balances } from '../reports/balances';
import { CLIENT_ENTRY_TYPES, getEntryListing, type EntryListing } from './entryLines';
import { matchesJobActivity } from './jobActivity';

export const SUMMARY_FORMS = ['client', 'full'] as const;
export type SummaryForm = (typeof SUMMARY_FORMS)[number];

export interface CategoryTotal {
  type: EntryType;
  category: string | null;
  amount: Minor;
}

export interface Summary {
  totals: Totals;
  /** null if the summary has neither the margin nor the breakdown by category. */
  categoryTotals: CategoryTotal[] | null;
  listing: EntryListing;
}

export interface JobSummary extends Summary {
  form: SummaryForm;
  job: JobDetail;
}

export interface PeriodSummary extends Summary {
  range: DayRange;
  /** As of the end of `range`. */
  balances: Balances;
  /** The current statuses of the jobs that were active in `range`. */
  statusCounts: { status: JobStatus; jobCount: number }[];
}

async function listCategoryTotals(context: ReadContext, filter: EntryFilter) {
  if (!(await isActionAllowed(context, 'margin'))) return null;
  const categoryTotals = await context.db
    .select({
      type: entries.type,
      category: entries.category,
      amount: sumAmounts(entries.signedMinor),
    })
    .from(entries)
    .where(matchesEntryFilter(context, filter))
    .groupBy(entries.category, entries.type);
  return categoryTotals.sort((first, second) => second.amount - first.amount);
}

export async function getJobSummary(
  context: ReadContext,
  { jobId, form }: { jobId: string; form: SummaryForm },
): Promise<JobSummary> {
  const job = await getJobDetail(context, jobId);
  const isForClient = form === 'client';
  const filter = { jobId, types: isForClient ? CLIENT_ENTRY_TYPES : undefined };
  return {
    form,
    job,
    totals: job.totals,
    categoryTotals: isForClient ? null : await listCategoryTotals(context, filter),
    listing: await getEntryListing(context, filter),
  };
}

export async function getPeriodSummary(
  context: ReadContext,
  range: DayRange,
): Promise<PeriodSummary> {
  return {
    range,
    totals: await getEntryTotals(context, { range }),
    balances: await getBalances(context, range.to),
    statusCounts: await context.db
      .select({ status: jobs.status, jobCount: count() })
      .from(jobs)
      .where(matchesJobActivity(context, range))
      .groupBy(jobs.statusRank)
      .orderBy(jobs.statusRank),
    categoryTotals: await listCategoryTotals(context, { range }),
    listing: await getEntryListing(context, { range }),
  };
}
