import { and, asc, desc, eq, gt, gte, inArray, lt, lte, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { clients, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { OPEN_JOB_STATUSES, type JobStatus } from '../../values/enums';
import { ZERO_MINOR } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { PageRequest, ReadContext } from '../context';
import type { Job } from './queries';

export const JOB_SORTS = [
  'dateDescending',
  'dateAscending',
  'amountDescending',
  'amountAscending',
  'status',
] as const;
export type JobSort = (typeof JOB_SORTS)[number];

export interface JobFilter {
  statuses?: readonly JobStatus[];
  clientId?: string;
  projectId?: string;
  /** Matches jobs whose start-to-due span overlaps the range. */
  range?: DayRange;
  isOverdue?: boolean;
  hasMoneyOwed?: boolean;
}

export interface JobListItem extends Pick<
  Job,
  'id' | 'title' | 'status' | 'startDate' | 'dueDate' | 'balanceMinor'
> {
  clientName: string;
}

const SORT_ORDERS: Record<JobSort, SQL[]> = {
  dateDescending: [desc(jobs.spanStart), desc(jobs.sequence)],
  dateAscending: [asc(jobs.spanStart), asc(jobs.sequence)],
  amountDescending: [desc(jobs.balanceMinor), desc(jobs.sequence)],
  amountAscending: [asc(jobs.balanceMinor), asc(jobs.sequence)],
  status: [asc(jobs.statusRank), desc(jobs.spanStart), desc(jobs.sequence)],
};

export function matchesJobFilter(filter: JobFilter, today: Day): SQL | undefined {
  const { statuses, clientId, projectId, range, isOverdue, hasMoneyOwed } = filter;
  return and(
    statuses?.length ? inArray(jobs.status, statuses) : undefined,
    clientId ? eq(jobs.clientId, clientId) : undefined,
    projectId ? eq(jobs.projectId, projectId) : undefined,
    range?.from ? gte(jobs.spanEnd, range.from) : undefined,
    range?.to ? lte(jobs.spanStart, range.to) : undefined,
    isOverdue ? and(inArray(jobs.status, OPEN_JOB_STATUSES), lt(jobs.dueDate, today)) : undefined,
    hasMoneyOwed ? gt(jobs.balanceMinor, ZERO_MINOR) : undefined,
  );
}

export function selectJobListItems(db: Database) {
  return db
    .select({
      id: jobs.id,
      title: jobs.title,
      status: jobs.status,
      startDate: jobs.startDate,
      dueDate: jobs.dueDate,
      balanceMinor: jobs.balanceMinor,
      clientName: clients.name,
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId));
}

export async function listJobs(
  { db, today }: ReadContext,
  {
    sort = 'dateDescending',
    offset,
    limit,
    ...filter
  }: JobFilter & { sort?: JobSort } & PageRequest,
): Promise<JobListItem[]> {
  // The page is chosen before the join, so that skipped rows cost no client lookup.
  const page = db
    .select({ sequence: jobs.sequence })
    .from(jobs)
    .where(matchesJobFilter(filter, today))
    .orderBy(...SORT_ORDERS[sort])
    .limit(limit)
    .offset(offset);
  return selectJobListItems(db)
    .where(inArray(jobs.sequence, page))
    .orderBy(...SORT_ORDERS[sort]);
}
