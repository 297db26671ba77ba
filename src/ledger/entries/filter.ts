import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { entries, jobs } from '../../db/schema';
import { OPEN_JOB_STATUSES, type EntryType } from '../../values/enums';
import { UNBOUNDED_RANGE, type DayRange } from '../../values/period';
import type { ReadContext } from '../context';

export interface EntryFilter {
  range?: DayRange;
  /** Empty or absent matches every type. */
  types?: readonly EntryType[];
  jobId?: string;
  clientId?: string;
  projectId?: string;
  isOpenWork?: boolean;
  /** null matches entries without a category. */
  category?: string | null;
}

/** Returns the part of `filter` that applies to the jobs table. */
export function matchesEntryJob(filter: EntryFilter): SQL | undefined {
  return and(
    filter.clientId ? eq(jobs.clientId, filter.clientId) : undefined,
    filter.projectId ? eq(jobs.projectId, filter.projectId) : undefined,
    filter.isOpenWork ? inArray(jobs.status, OPEN_JOB_STATUSES) : undefined,
  );
}

function matchesCategory(category: EntryFilter['category']): SQL | undefined {
  if (category === undefined) return undefined;
  return category === null ? isNull(entries.category) : eq(entries.category, category);
}

export function matchesEntryFilter({ db }: ReadContext, filter: EntryFilter): SQL | undefined {
  const jobCondition = matchesEntryJob(filter);
  return and(
    isWithinRange(entries.date, filter.range ?? UNBOUNDED_RANGE),
    filter.types?.length ? inArray(entries.type, filter.types) : undefined,
    filter.jobId ? eq(entries.jobId, filter.jobId) : undefined,
    jobCondition &&
      inArray(entries.jobId, db.select({ id: jobs.id }).from(jobs).where(jobCondition)),
    matchesCategory(filter.category),
  );
}
