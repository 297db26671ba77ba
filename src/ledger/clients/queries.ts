import { and, eq, inArray } from 'drizzle-orm';
import { matchesSearch } from '../../db/expressions';
import { clients, jobs, projects } from '../../db/schema';
import { OPEN_JOB_STATUSES } from '../../values/enums';
import type { PageRequest, ReadContext } from '../context';
import { requireRow } from '../records';
import { getJobAggregates, type JobAggregates } from '../reports/jobAggregates';

export type Client = typeof clients.$inferSelect;

export interface ClientListItem extends Pick<Client, 'id' | 'name' | 'company'> {
  openJobCount: number;
}

export interface ClientDetail extends Client, JobAggregates {
  projectCount: number;
}

export async function getClient({ db }: ReadContext, clientId: string): Promise<Client> {
  return requireRow(await db.select().from(clients).where(eq(clients.id, clientId)));
}

export async function getClientDetail(
  context: ReadContext,
  clientId: string,
): Promise<ClientDetail> {
  const client = await getClient(context, clientId);
  const aggregates = await getJobAggregates(context, eq(jobs.clientId, clientId));
  const projectCount = await context.db.$count(projects, eq(projects.clientId, clientId));
  return { ...client, ...aggregates, projectCount };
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
