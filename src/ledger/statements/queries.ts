import { eq } from 'drizzle-orm';
import { entries, jobs } from '../../db/schema';
import { addDays, type Day } from '../../values/day';
import { sumMinor, ZERO_MINOR, type Minor } from '../../values/money';
import { UNBOUNDED_RANGE, type DayRange } from '../../values/period';
import { calculateBalance } from '../../values/totals';
import { getClient, type Client } from '../clients/queries';
import type { ReadContext } from '../context';
import { matchesEntryFilter, type EntryFilter } from '../entries/filter';
import { getEntryTotals } from '../entries/totals';
import { getJob, type Job } from '../jobs/queries';
import { getBalances, type Balances } from '../reports/balances';
import { getSettings, type Settings } from '../settings/queries';
import { CLIENT_ENTRY_TYPES, getEntryListing, type EntryListing } from '../summaries/entryLines';

export type StatementScope = { jobId: string } | { clientId: string; range: DayRange };

export interface Statement {
  issueDate: Day;
  business: Pick<Settings, 'businessName' | 'businessContact' | 'paymentDetails'>;
  client: Pick<Client, 'name' | 'company' | 'address'>;
  /** null for a statement that covers all of a client's jobs. */
  job: Pick<Job, 'title' | 'siteAddress'> | null;
  range: DayRange;
  openingBalance: Minor;
  charges: Minor;
  payments: Minor;
  closingBalance: Minor;
  /** As of the end of `range`. */
  balances: Balances;
  listing: EntryListing;
}

function toEntryFilter(scope: StatementScope): EntryFilter {
  return { ...scope, types: CLIENT_ENTRY_TYPES };
}

export async function countStatementLines(
  context: ReadContext,
  scope: StatementScope,
): Promise<number> {
  return context.db.$count(entries, matchesEntryFilter(context, toEntryFilter(scope)));
}

async function resolveScope(context: ReadContext, scope: StatementScope) {
  if ('clientId' in scope) return { ...scope, job: null };
  const job = await getJob(context, scope.jobId);
  return { clientId: job.clientId, range: UNBOUNDED_RANGE, job };
}

async function getOpeningBalance(context: ReadContext, filter: EntryFilter): Promise<Minor> {
  if (!filter.range?.from) return ZERO_MINOR;
  const range = { from: null, to: addDays(filter.range.from, -1) };
  return calculateBalance(await getEntryTotals(context, { ...filter, range }));
}

export async function getStatement(
  context: ReadContext,
  scope: StatementScope,
): Promise<Statement> {
  const { clientId, range, job } = await resolveScope(context, scope);
  const filter = toEntryFilter(scope);
  const openingBalance = await getOpeningBalance(context, filter);
  const totals = await getEntryTotals(context, filter);
  const jobCondition = job ? eq(jobs.id, job.id) : eq(jobs.clientId, clientId);
  return {
    issueDate: context.today,
    business: await getSettings(context),
    client: await getClient(context, clientId),
    job,
    range,
    openingBalance,
    charges: totals.income,
    payments: totals.payment,
    closingBalance: sumMinor([openingBalance, calculateBalance(totals)]),
    balances: await getBalances(context, range.to, jobCondition),
    listing: await getEntryListing(context, filter, openingBalance),
  };
}
