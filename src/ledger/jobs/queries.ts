import { and, eq, inArray, sql } from 'drizzle-orm';
import { entries, jobs, notes, photoRefs } from '../../db/schema';
import type { Day } from '../../values/day';
import { OPEN_JOB_STATUSES } from '../../values/enums';
import type { Totals } from '../../values/totals';
import { getClient, type Client } from '../clients/queries';
import type { ReadContext } from '../context';
import { getProject, type Project } from '../projects/queries';
import { requireRow } from '../records';

export type Job = typeof jobs.$inferSelect;

export interface JobDetail extends Job {
  client: Client;
  project: Project | null;
  totals: Totals;
  /** Hours in thousandths, with refunds subtracted. */
  hoursMilli: { income: number; expense: number };
  noteCount: number;
  photoCount: number;
}

export async function getJob({ db }: ReadContext, jobId: string): Promise<Job> {
  return requireRow(await db.select().from(jobs).where(eq(jobs.id, jobId)));
}

export function getJobTotals(job: Job): Totals {
  return {
    income: job.incomeMinor,
    expense: job.expenseMinor,
    payment: job.paymentMinor,
    material: job.materialMinor,
  };
}

export function isJobOverdue(job: Pick<Job, 'status' | 'dueDate'>, today: Day): boolean {
  return OPEN_JOB_STATUSES.includes(job.status) && job.dueDate !== null && job.dueDate < today;
}

async function sumJobHours({ db }: ReadContext, jobId: string) {
  const sumHours = (type: 'income' | 'expense') => sql<number>`coalesce(
    sum(${entries.quantityMilli} * sign(${entries.signedMinor})) filter (where ${entries.type} = ${type}),
    0)`;
  return requireRow(
    await db
      .select({ income: sumHours('income'), expense: sumHours('expense') })
      .from(entries)
      .where(and(eq(entries.jobId, jobId), inArray(entries.type, ['income', 'expense']))),
  );
}

export async function getJobDetail(context: ReadContext, jobId: string): Promise<JobDetail> {
  const job = await getJob(context, jobId);
  return {
    ...job,
    client: await getClient(context, job.clientId),
    project: job.projectId ? await getProject(context, job.projectId) : null,
    totals: getJobTotals(job),
    hoursMilli: await sumJobHours(context, jobId),
    noteCount: await context.db.$count(notes, eq(notes.jobId, jobId)),
    photoCount: await context.db.$count(photoRefs, eq(photoRefs.jobId, jobId)),
  };
}
