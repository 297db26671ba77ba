import { eq, sql } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { clients, jobs } from '../../db/schema';
import type { Day } from '../../values/day';
import { toMinor, type Minor } from '../../values/money';
import type { PageRequest, ReadContext } from '../context';
import { getBalances, normalizeAsOf, selectJobBalances, type Balances } from './balances';
import { splitByAgeBand } from './debtAging';
import { rankDebts } from './debtRanking';

// Both queries report on the entries dated up to `asOf`, or on every entry if it is null.

export interface OwedSummary extends Balances {
  /** One amount per AGE_BANDS item. They add up to `owed`. */
  owedByAge: Minor[];
}

export interface UnsettledJob {
  id: string;
  title: string;
  clientId: string;
  clientName: string;
  /** What is owed or paid in advance. Always positive. */
  amount: Minor;
  /** The sum of `amount` over the client's owing jobs, or over the prepaid ones. */
  clientAmount: Minor;
  /** The balance over all entries, including those after `asOf`. */
  currentBalance: Minor;
  /** The date of the oldest unpaid debit; null for a job that is paid in advance. */
  owedSince: Day | null;
}

/** Returns the day that ages are counted to, which is never later than `today`. */
export function getAgingDate(asOf: Day | null, today: Day): Day {
  return asOf !== null && asOf < today ? asOf : today;
}

export async function getOwedSummary(context: ReadContext, asOf: Day | null): Promise<OwedSummary> {
  const agingDate = getAgingDate(asOf, context.today);
  const cutoffDate = await normalizeAsOf(context, asOf);
  const balances = await getBalances(context, cutoffDate);
  const owedByAge = await splitByAgeBand(context, balances.owed, { asOf: cutoffDate, agingDate });
  return { ...balances, owedByAge };
}

function listAdvances({ db }: ReadContext, asOf: Day | null, { offset, limit }: PageRequest) {
  return db
    .select({
      jobSequence: sql<number>`job_balances.sequence`,
      amount: sql<number>`-balance`.mapWith(toMinor),
      clientAmount: sql<number>`-sum(balance) over (partition by client_id)`.mapWith(toMinor),
      owedSince: sql<null>`null`,
    })
    .from(selectJobBalances(asOf))
    .innerJoin(clients, eq(clients.id, sql`client_id`))
    .where(sql`balance < 0`)
    .orderBy(clients.nameRank, clients.sequence, sql`job_balances.sequence`)
    .limit(limit)
    .offset(offset);
}

async function loadJobs({ db }: ReadContext, jobSequences: number[]) {
  const rows = await db
    .select({
      sequence: jobs.sequence,
      id: jobs.id,
      title: jobs.title,
      clientId: jobs.clientId,
      clientName: clients.name,
      currentBalance: jobs.balanceMinor,
    })
    .from(jobs)
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .where(isInList(jobs.sequence, jobSequences));
  return new Map(rows.map((row) => [row.sequence, row]));
}

/** Lists the owing jobs in the order of `rankDebts`, then the prepaid jobs by client name. */
export async function listUnsettledJobs(
  context: ReadContext,
  { asOf, offset, limit }: { asOf: Day | null } & PageRequest,
): Promise<UnsettledJob[]> {
  const cutoffDate = await normalizeAsOf(context, asOf);
  const rankedDebts = await rankDebts(context, cutoffDate, offset + limit);
  const debts = rankedDebts.slice(offset);
  const advancePage = {
    offset: Math.max(offset - rankedDebts.length, 0),
    limit: limit - debts.length,
  };
  const advances =
    advancePage.limit > 0 ? await listAdvances(context, cutoffDate, advancePage) : [];
  const page = [...debts, ...advances];

  const jobsBySequence = await loadJobs(
    context,
    page.map((row) => row.jobSequence),
  );
  return page.map(({ jobSequence, amount, clientAmount, owedSince }) => {
    const job = jobsBySequence.get(jobSequence);
    if (!job) throw new Error(`Job is missing from jobsBySequence: jobSequence=${jobSequence}`);
    const { id, title, clientId, clientName, currentBalance } = job;
    return { id, title, clientId, clientName, currentBalance, amount, clientAmount, owedSince };
  });
}
