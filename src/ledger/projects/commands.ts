import { eq } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import { jobs, projects } from '../../db/schema';
import { buildSearchText } from '../../values/foldedText';
import { getClient } from '../clients/queries';
import type { WriteContext } from '../context';
import { updateNameRanks } from '../nameOrder';
import { createRecordIdentity, hasChanges } from '../records';
import { projectSchema, type ProjectForm, type ProjectValues } from './form';
import { getProject } from './queries';

/** Adds the derived columns. The caller must run `updateNameRanks` after storing the row. */
export function toProjectColumns(values: ProjectValues) {
  return { ...values, searchText: buildSearchText([values.name]), nameRank: null };
}

/** Creates a project, or updates the one with `projectId`. A change of client moves its jobs too. */
export async function saveProject(
  context: WriteContext,
  { projectId, form }: { projectId?: string; form: ProjectForm },
): Promise<string> {
  const { db, now } = context;
  const values = projectSchema.parse(form);
  const client = await getClient(context, values.clientId);

  if (projectId === undefined) {
    const identity = createRecordIdentity(context);
    await db.insert(projects).values({ ...identity, ...toProjectColumns(values) });
    await updateNameRanks(context, projects);
    return identity.id;
  }

  const project = await getProject(context, projectId);
  if (!hasChanges(project, values)) return projectId;
  await db
    .update(projects)
    .set({ ...toProjectColumns(values), updatedAt: now })
    .where(eq(projects.id, projectId));
  await updateNameRanks(context, projects);
  if (project.clientId !== client.id) {
    await db
      .update(jobs)
      .set({ clientId: client.id, updatedAt: now })
      .where(eq(jobs.projectId, projectId));
  }
  return projectId;
}

/** Deletes the project and unlinks its jobs. */
export async function deleteProject(context: WriteContext, projectId: string): Promise<void> {
  const { db } = context;
  const project = await getProject(context, projectId);
  const linkedJobs = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(eq(jobs.projectId, projectId));
  const linkedJobIds = linkedJobs.map((job) => job.id);

  await db.delete(projects).where(eq(projects.id, projectId));

  context.offerUndo({
    kind: 'project',
    revert: async (undoContext) => {
      await insertRows(undoContext.db, projects, [project]);
      await undoContext.db.update(jobs).set({ projectId }).where(isInList(jobs.id, linkedJobIds));
    },
  });
}
