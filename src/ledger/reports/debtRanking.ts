import { and, sql } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { sumMinor, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { mayHaveBalance } from './balances';
import { compareDays } from './debtAging';
import { listJobDebts, type JobDebt } from './jobDebts';

export interface RankedDebt {
  jobSequence: number;
  amount: Minor;
  /** The sum of `amount` over all of the client's owing jobs. */
  clientAmount: Minor;
  /** The date of the oldest unpaid debit. */
  owedSince: Day;
}

interface DatedDebt {
  job: JobDebt;
  owedSince: Day;
}

interface OwingClient {
  oldestDebt: DatedDebt;
  debts: DatedDebt[];
}

const CLIENTS_PER_BATCH = 25;

/** Orders the clients that may owe by `earliestDate`, which none of their debts can precede. */
function listCandidateClients({ db }: ReadContext, asOf: Day | null) {
  // The unary plus rules out jobs_by_balance, which is not covering.
  const isOwingNow = sql`+${jobs.balanceMinor} > 0`;
  // For a past date it rules out jobs_by_client, which would read the whole table in random order.
  const groupKey = asOf === null ? jobs.clientId : sql`+${jobs.clientId}`;
  return db
    .select({ id: jobs.clientId, earliestDate: sql<Day>`min(${jobs.firstEntryDate})` })
    .from(jobs)
    .where(and(mayHaveBalance(asOf), asOf === null ? isOwingNow : undefined))
    .groupBy(groupKey)
    .orderBy(({ earliestDate }) => earliestDate);
}

function getOldestDate({ unpaidDebits }: JobDebt): Day {
  return unpaidDebits
    .map(({ date }) => date)
    .reduce((oldestDate, date) => (date < oldestDate ? date : oldestDate));
}

function compareDebts(first: DatedDebt, second: DatedDebt): number {
  return (
    compareDays(first.owedSince, second.owedSince) || first.job.jobSequence - second.job.jobSequence
  );
}

/** Each client's `debts` are ordered oldest first. */
function groupByClient(jobDebts: JobDebt[]): OwingClient[] {
  const sortedDebts = jobDebts
    .map((job) => ({ job, owedSince: getOldestDate(job) }))
    .sort(compareDebts);
  const clientsById = new Map<string, OwingClient>();
  for (const debt of sortedDebts) {
    const client = clientsById.get(debt.job.clientId);
    if (client) client.debts.push(debt);
    else clientsById.set(debt.job.clientId, { oldestDebt: debt, debts: [debt] });
  }
  return [...clientsById.values()];
}

function countRowsBefore(clients: OwingClient[], date: Day): number {
  return clients
    .filter(({ oldestDebt }) => oldestDebt.owedSince < date)
    .reduce((rowCount, { debts }) => rowCount + debts.length, 0);
}

/** Reads clients in batches, until no unread client can be among the first `rowCount` rows. */
async function listLeadingClients(context: ReadContext, asOf: Day | null, rowCount: number) {
  const candidates = await listCandidateClients(context, asOf);
  const clients: OwingClient[] = [];
  while (candidates[0] && countRowsBefore(clients, candidates[0].earliestDate) < rowCount) {
    const clientIds = candidates.splice(0, CLIENTS_PER_BATCH).map(({ id }) => id);
    const jobDebts = await listJobDebts(context, asOf, isInList(jobs.clientId, clientIds));
    clients.push(...groupByClient(jobDebts));
  }
  return clients.sort((first, second) => compareDebts(first.oldestDebt, second.oldestDebt));
}

/** Returns the first `rowCount` owing jobs: clients by their oldest debt, and their jobs likewise. */
export async function rankDebts(
  context: ReadContext,
  asOf: Day | null,
  rowCount: number,
): Promise<RankedDebt[]> {
  const clients = await listLeadingClients(context, asOf, rowCount);
  const rankedDebts = clients.flatMap(({ debts }) => {
    const clientAmount = sumMinor(debts.map(({ job }) => job.balance));
    return debts.map(({ job, owedSince }) => ({
      jobSequence: job.jobSequence,
      amount: job.balance,
      clientAmount,
      owedSince,
    }));
  });
  return rankedDebts.slice(0, rowCount);
}
