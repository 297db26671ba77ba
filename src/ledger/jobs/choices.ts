import { desc, eq, inArray, sql } from 'drizzle-orm';
import { matchesSearch } from '../../db/expressions';
import { clients, entries, jobs } from '../../db/schema';
import type { JobStatus } from '../../values/enums';
import type { PageRequest, ReadContext } from '../context';
import { selectJobListItems, type JobListItem } from './list';

const RECENT_JOB_COUNT = 5;
const RECENT_ENTRY_COUNT = 100;
const UNFINISHED_STATUSES: JobStatus[] = ['open', 'in_progress', 'completed'];

/** Returns the jobs that were last created or given an entry, latest first. */
export async function listRecentJobs({ db }: ReadContext): Promise<JobListItem[]> {
  const entryEvents = await db
    .select({ jobId: entries.jobId, createdAt: entries.createdAt })
    .from(entries)
    .orderBy(desc(entries.sequence))
    .limit(RECENT_ENTRY_COUNT);
  const jobEvents = await db
    .select({ jobId: jobs.id, createdAt: jobs.createdAt })
    .from(jobs)
    .orderBy(desc(jobs.sequence))
    .limit(RECENT_JOB_COUNT);

  const events = [...entryEvents, ...jobEvents].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
  const jobIds = [...new Set(events.map((event) => event.jobId))].slice(0, RECENT_JOB_COUNT);
  const rows = await selectJobListItems(db).where(inArray(jobs.id, jobIds));
  return rows.sort((first, second) => jobIds.indexOf(first.id) - jobIds.indexOf(second.id));
}

/**
 * Returns the most recent job that is neither paid nor cancelled, or else the most recent job.
 * Beyond `listRecentJobs`, recency is the day of a job's creation or of its latest entry.
 */
export async function findDefaultJobId(context: ReadContext): Promise<string | undefined> {
  const recentJobs = await listRecentJobs(context);
  const recentJob = recentJobs.find((job) => UNFINISHED_STATUSES.includes(job.status));
  if (recentJob) return recentJob.id;

  const lastActivityDate = sql`max(${jobs.createdDate}, coalesce(${jobs.lastEntryDate}, ''))`;
  const [olderJob] = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(inArray(jobs.status, UNFINISHED_STATUSES))
    .orderBy(desc(lastActivityDate), desc(jobs.sequence))
    .limit(1);
  return (olderJob ?? recentJobs[0])?.id;
}

/** Matches `search` against each job and its client. Open work comes first. */
export async function listJobChoices(
  { db }: ReadContext,
  { search, offset, limit }: { search: string } & PageRequest,
): Promise<JobListItem[]> {
  return selectJobListItems(db)
    .where(matchesSearch(sql`${jobs.searchText} || ' ' || ${clients.searchText}`, search))
    .orderBy(jobs.statusRank, desc(jobs.spanStart), desc(jobs.sequence))
    .limit(limit)
    .offset(offset);
}

export async function findJobListItem(
  { db }: ReadContext,
  jobId: string,
): Promise<JobListItem | null> {
  const [job] = await selectJobListItems(db).where(eq(jobs.id, jobId));
  return job ?? null;
}
