import { eq, gt } from 'drizzle-orm';
import { clients, jobs, projects } from '../../../db/schema';
import { toNameKey } from '../../../values/nameKey';
import type { Checkpoint } from '../../../values/task';
import type { ReadContext } from '../../context';
import { forEachStoredClient } from '../clients/planClients';
import { forEachStoredRow } from '../forEachStoredRow';
import { getOrCreate, joinKey } from '../keys';

/** Matches every name in a job key. A name key is lowercase, so it cannot equal this. */
export const ANY_NAME = 'ANY';

/** The ids of the stored records, by name key. */
export interface StoredNames {
  clientIds: Map<string, string[]>;
  /** Keyed by joinKey(client id, name). */
  projectIds: Map<string, string[]>;
  /** Keyed by joinKey(client, project, title), where parts can be ANY_NAME. */
  jobIds: Map<string, string[]>;
  allJobIds: Set<string>;
}

function appendId(idsByKey: Map<string, string[]>, key: string, id: string): void {
  getOrCreate(idsByKey, key, () => []).push(id);
}

export async function loadStoredNames(
  context: ReadContext,
  checkpoint: Checkpoint,
): Promise<StoredNames> {
  const { db } = context;
  const names: StoredNames = {
    clientIds: new Map(),
    projectIds: new Map(),
    jobIds: new Map(),
    allJobIds: new Set(),
  };
  const selectProjects = (afterSequence: number, limit: number) =>
    db
      .select()
      .from(projects)
      .where(gt(projects.sequence, afterSequence))
      .orderBy(projects.sequence)
      .limit(limit);
  const selectJobs = (afterSequence: number, limit: number) =>
    db
      .select({
        sequence: jobs.sequence,
        id: jobs.id,
        title: jobs.title,
        clientName: clients.name,
        projectName: projects.name,
      })
      .from(jobs)
      .innerJoin(clients, eq(clients.id, jobs.clientId))
      .leftJoin(projects, eq(projects.id, jobs.projectId))
      .where(gt(jobs.sequence, afterSequence))
      .orderBy(jobs.sequence)
      .limit(limit);

  await forEachStoredClient(context, checkpoint, ({ id, name }) =>
    appendId(names.clientIds, toNameKey(name), id),
  );
  await forEachStoredRow(selectProjects, checkpoint, ({ id, clientId, name }) =>
    appendId(names.projectIds, joinKey(clientId, toNameKey(name)), id),
  );
  await forEachStoredRow(selectJobs, checkpoint, (job) => {
    names.allJobIds.add(job.id);
    const clientKey = toNameKey(job.clientName);
    const titleKey = toNameKey(job.title);
    for (const projectKey of [toNameKey(job.projectName), ANY_NAME]) {
      appendId(names.jobIds, joinKey(clientKey, projectKey, titleKey), job.id);
      appendId(names.jobIds, joinKey(ANY_NAME, projectKey, titleKey), job.id);
    }
    appendId(names.jobIds, joinKey(clientKey, ANY_NAME, ANY_NAME), job.id);
  });
  return names;
}
