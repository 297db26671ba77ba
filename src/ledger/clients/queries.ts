import { and, count, eq, inArray } from 'drizzle-orm';
import { matchesSearch, sumStoredTotals } from '../../db/expressions';
import { clients, jobs, projects } from '../../db/schema';
import { OPEN_JOB_STATUSES } from '../../values/enums';
import type { Totals } from '../../values/totals';
import type { PageRequest, ReadContext } from '../context';
import { requireRow } from '../records';
import { getBalances, type Balances } from '../reports/balances';

export type Client = typeof clients.$inferSelect;

export interface ClientListItem extends Pick<Client, 'id' | 'name' | 'company'> {
  openJobCount: number;
}

export interface ClientDetail extends Client {
  totals: Totals;
  balances: Balances;
  jobCount: number;
  projectCount: number;
}

export async function getClient({ db }: ReadContext, clientId: string): Promise<Client> {
  return requireRow(await db.select().from(clients).where(eq(clients.id, clientId)));
}

export async function getClientDetail(
  context: ReadContext,
  clientId: string,
): Promise<ClientDetail> {
  const { db } = context;
  const client = await getClient(context, clientId);
  const jobSummary = requireRow(
    await db
      .select({ totals: sumStoredTotals(jobs), jobCount: count() })
      .from(jobs)
      .where(eq(jobs.clientId, clientId)),
  );
  const projectCount = await db.$count(projects, eq(projects.clientId, clientId));
  const balances = await getBalances(context, null, eq(jobs.clientId, clientId));
  return { ...client, ...jobSummary, balances, projectCount };
}

export async function listClients(
  { db }: ReadContext,
  { search = '', offset, limit }: { search?: string } & PageRequest,
): Promise<ClientListItem[]> {
  const isOpenJobOfClient = and(
    eq(jobs.clientId, clients.id),
    inArray(jobs.status, OPEN_JOB_STATUSES),
  );
  return db
    .select({
      id: clients.id,
      name: clients.name,
      company: clients.company,
      openJobCount: db.$count(jobs, isOpenJobOfClient),
    })
    .from(clients)
    .where(matchesSearch(clients.searchText, search))
    .orderBy(clients.nameRank)
    .limit(limit)
    .offset(offset);
}
