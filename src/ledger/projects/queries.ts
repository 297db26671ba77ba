import { and, eq } from 'drizzle-orm';
import { matchesSearch } from '../../db/expressions';
import { clients, jobs, projects } from '../../db/schema';
import type { ProjectStatus } from '../../values/enums';
import { getClient } from '../clients/queries';
import type { PageRequest, ReadContext } from '../context';
import { requireRow } from '../records';
import { getJobAggregates, type JobAggregates } from '../reports/jobAggregates';

export type Project = typeof projects.$inferSelect;

export interface ProjectFilter {
  clientId?: string;
  status?: ProjectStatus;
  search?: string;
}

export interface ProjectListItem extends Pick<Project, 'id' | 'name' | 'status'> {
  clientName: string;
  jobCount: number;
}

export interface ProjectDetail extends Project, JobAggregates {
  clientName: string;
}

export async function getProject({ db }: ReadContext, projectId: string): Promise<Project> {
  return requireRow(await db.select().from(projects).where(eq(projects.id, projectId)));
}

export async function getProjectDetail(
  context: ReadContext,
  projectId: string,
): Promise<ProjectDetail> {
  const project = await getProject(context, projectId);
  const client = await getClient(context, project.clientId);
  const aggregates = await getJobAggregates(context, eq(jobs.projectId, projectId));
  return { ...project, ...aggregates, clientName: client.name };
}

export async function listProjects(
  { db }: ReadContext,
  { clientId, status, search = '', offset, limit }: ProjectFilter & PageRequest,
): Promise<ProjectListItem[]> {
  return db
    .select({
      id: projects.id,
      name: projects.name,
      status: projects.status,
      clientName: clients.name,
      jobCount: db.$count(jobs, eq(jobs.projectId, projects.id)),
    })
    .from(projects)
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(
      and(
        clientId ? eq(projects.clientId, clientId) : undefined,
        status ? eq(projects.status, status) : undefined,
        matchesSearch(projects.searchText, search),
      ),
    )
    .orderBy(projects.nameRank)
    .limit(limit)
    .offset(offset);
}
