import { eq } from 'drizzle-orm';
import { jobs } from '../../db/schema';
import type { DecimalMark } from '../../values/decimal';
import type { JobStatus } from '../../values/enums';
import { buildSearchText } from '../../values/foldedText';
import { MAX_AMOUNT_MINOR } from '../../values/money';
import { Refusal } from '../../values/refusal';
import { getClient } from '../clients/queries';
import type { WriteContext } from '../context';
import { insertPayment } from '../entries/commands';
import { assertCapacity } from '../plan/rules';
import { getProject } from '../projects/queries';
import { createRecordIdentity, hasChanges } from '../records';
import { getAmountFormat } from '../settings/queries';
import { createJobSchema, type JobForm, type JobValues } from './form';
import { getJob, type Job } from './queries';

export function toJobColumns(values: JobValues) {
  const { title, description, siteAddress } = values;
  return { ...values, searchText: buildSearchText([title, description, siteAddress]) };
}

function getCompletedAt(job: Job | null, nextStatus: JobStatus, now: string): string | null {
  const completedAt = job?.completedAt ?? null;
  if (job?.status === nextStatus) return completedAt;
  switch (nextStatus) {
    case 'open':
    case 'in_progress':
      return null;
    case 'completed':
      return now;
    case 'paid':
      return completedAt ?? now;
    case 'cancelled':
      return completedAt;
  }
}

async function assertValidParents(context: WriteContext, { clientId, projectId }: JobValues) {
  await getClient(context, clientId);
  if (projectId && (await getProject(context, projectId)).clientId !== clientId) {
    throw new Refusal('projectOfOtherClient');
  }
}

async function insertJob(context: WriteContext, values: JobValues): Promise<string> {
  await assertCapacity(context, 'job');
  const identity = createRecordIdentity(context);
  await context.db.insert(jobs).values({
    ...identity,
    ...toJobColumns(values),
    createdDate: context.today,
    completedAt: getCompletedAt(null, values.status, context.now),
  });
  return identity.id;
}

async function updateJob(
  { db, now }: WriteContext,
  job: Job,
  columns: Partial<Job> & Pick<Job, 'status'>,
) {
  if (!hasChanges(job, columns)) return;
  await db
    .update(jobs)
    .set({ ...columns, completedAt: getCompletedAt(job, columns.status, now), updatedAt: now })
    .where(eq(jobs.id, job.id));
}

async function settleBalance(context: WriteContext, { id, balanceMinor }: Job): Promise<void> {
  if (balanceMinor <= 0) return;
  if (Number.isNaN(balanceMinor) || balanceMinor > MAX_AMOUNT_MINOR)
    throw new Refusal('totalTooLarge');
  await insertPayment(context, { jobId: id, amountMinor: balanceMinor, date: context.today });
}

interface SettlementOption {
  /** Also records the job's remaining balance as a payment dated today. */
  shouldSettle?: boolean;
}

/** Creates a job, or updates the one with `jobId`. Returns its id. */
export async function saveJob(
  context: WriteContext,
  input: { jobId?: string; form: JobForm; decimalMark: DecimalMark } & SettlementOption,
): Promise<string> {
  const amountFormat = await getAmountFormat(context, input.decimalMark);
  const values = createJobSchema(amountFormat).parse(input.form);
  const job = input.jobId === undefined ? null : await getJob(context, input.jobId);

  const keepsPreviousClientsProject =
    job !== null && job.clientId !== values.clientId && job.projectId === values.projectId;
  if (keepsPreviousClientsProject) values.projectId = null;
  await assertValidParents(context, values);

  if (job === null) return insertJob(context, values);
  await updateJob(context, job, toJobColumns(values));
  if (input.shouldSettle) await settleBalance(context, job);
  return job.id;
}

export async function setJobStatus(
  context: WriteContext,
  { jobId, status, shouldSettle }: { jobId: string; status: JobStatus } & SettlementOption,
): Promise<void> {
  const job = await getJob(context, jobId);
  await updateJob(context, job, { status });
  if (shouldSettle) await settleBalance(context, job);
}
