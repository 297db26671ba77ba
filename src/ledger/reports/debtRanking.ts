import { count, sql } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { sumMinor, type Minor } from '../../values/money';
import type { ReadContext } from '../context';
import { hasDebt } from './balances';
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

/**
 * Returns the clients that can occupy the first `rowCount` rows. A job's oldest debt lies between
 * its first and last entry dates, so these bounds exclude most clients without reading an entry.
 */
async function findCandidateClientIds(
  { db }: ReadContext,
  asOf: Day | null,
  rowCount: number,
): Promise<string[]> {
  const owingClients = await db
    .select({
      id: jobs.clientId,
      jobCount: count(),
      lowerBound: sql<Day>`min(${jobs.firstEntryDate})`,
      upperBound: sql<Day>`min(${jobs.lastEntryDate})`,
    })
    .from(jobs)
    .where(hasDebt(asOf))
    .groupBy(jobs.clientId)
    .orderBy(({ upperBound }) => upperBound);

  let cumulativeJobCount = 0;
  for (const { jobCount, upperBound } of owingClients) {
    cumulativeJobCount += jobCount;
    if (cumulativeJobCount >= rowCount) {
      return owingClients.filter(({ lowerBound }) => lowerBound <= upperBound).map(({ id }) => id);
    }
  }
  return owingClients.map(({ id }) => id);
}

function getOldestDate({ unpaidDebits }: JobDebt): Day {
  return unpaidDebits
    .map(({ date }) => date)
    .reduce((oldestDate, date) => (date < oldestDate ? date : oldestDate));
}

/** Returns the first `rowCount` owing jobs: clients by their oldest debt, and their jobs likewise. */
export async function rankDebts(
  context: ReadContext,
  asOf: Day | null,
  rowCount: number,
): Promise<RankedDebt[]> {
  const clientIds = await findCandidateClientIds(context, asOf, rowCount);
  const jobDebts = await listJobDebts(context, asOf, isInList(jobs.clientId, clientIds));
  const sortedDebts = jobDebts
    .map((job) => ({ job, owedSince: getOldestDate(job) }))
    .sort(
      (first, second) =>
        compareDays(first.owedSince, second.owedSince) ||
        first.job.jobSequence - second.job.jobSequence,
    );

  const debtsByClient = new Map<string, typeof sortedDebts>();
  for (const debt of sortedDebts) {
    const clientDebts = debtsByClient.get(debt.job.clientId);
    if (clientDebts) clientDebts.push(debt);
    else debtsByClient.set(debt.job.clientId, [debt]);
  }

  const rankedDebts = [...debtsByClient.values()].flatMap((clientDebts) => {
    const clientAmount = sumMinor(clientDebts.map(({ job }) => job.balance));
    return clientDebts.map(({ job, owedSince }) => ({
      jobSequence: job.jobSequence,
      amount: job.balance,
      clientAmount,
      owedSince,
    }));
  });
  return rankedDebts.slice(0, rowCount);
}
