import { and, sql } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { jobs } from '../../db/schema';
import { compareDays, type Day } from '../../values/day';
import { sumMinor, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { mayHaveBalance } from './balances';
import { listJobDebts, type JobDebt } from './jobDebts';

export interface RankedDebt {
  jobSequence: number;
  amount: Minor;
  /** The sum of `amount` over all of the client's owing jobs. */
  clientAmount: Minor;
  /** The date of the oldest unpaid debit. */
  owedSince: Day;
}

interface OwingClient {
  oldestDebt: JobDebt;
  /** Oldest first. */
  debts: JobDebt[];
}

const CLIENTS_PER_BATCH = 50;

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

function compareDebts(first: JobDebt, second: JobDebt): number {
  return compareDays(first.owedSince, second.owedSince) || first.jobSequence - second.jobSequence;
}

function groupByClient(jobDebts: JobDebt[]): OwingClient[] {
  const clientsById = new Map<string, OwingClient>();
  for (const debt of [...jobDebts].sort(compareDebts)) {
    const client = clientsById.get(debt.clientId);
    if (client) client.debts.push(debt);
    else clientsById.set(debt.clientId, { oldestDebt: debt, debts: [debt] });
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
    const clientAmount = sumMinor(debts.map(({ balance }) => balance));
    return debts.map(({ jobSequence, balance, owedSince }) => ({
      jobSequence,
      amount: balance,
      clientAmount,
      owedSince,
    }));
  });
  return rankedDebts.slice(0, rowCount);
}
