import { toNameKey } from '../../../values/nameKey';
import { getOrCreate, joinKey, memoize } from '../keys';
import type { NewRecords, RecordReference } from '../plan';
import { failRow, type RowResult } from '../problems';
import type { ImportedEntry } from './rowParser';
import { ANY_NAME, type StoredNames } from './storedNames';

export interface JobDefaults {
  /** The job for rows that name none. */
  jobId?: string;
  /** The client's name and the job's title where the row and `jobId` give none. */
  fallbackName: string;
}

const EMPTY_CLIENT = { company: null, phone: null, email: null, address: null, notes: null };

/** Finds each row's job. Jobs, projects and clients that do not exist are added to `newRecords`. */
export function createJobResolver(
  storedNames: StoredNames,
  newRecords: NewRecords,
  { jobId: chosenJobId, fallbackName, sourceJobIds }: JobDefaults & { sourceJobIds: Set<string> },
) {
  const getKey = memoize(toNameKey);
  const newClientIndexes = new Map<string, number>();
  const newProjectIndexes = new Map<string, number>();
  const newJobIndexes = new Map<string, number>();

  const getClientName = (entry: ImportedEntry) => entry.client ?? fallbackName;
  const getTitle = (entry: ImportedEntry) => entry.job ?? entry.project ?? fallbackName;
  const getExactKey = (entry: ImportedEntry) =>
    joinKey(getKey(getClientName(entry)), getKey(entry.project), getKey(getTitle(entry)));

  /** An exact match wins. Otherwise a blank client or project matches any. */
  function findStoredJobIds(entry: ImportedEntry): string[] {
    if (entry.job === null && chosenJobId) return [chosenJobId];
    if (storedNames.allJobIds.has(entry.sourceJobId)) return [entry.sourceJobId];
    const exactIds = storedNames.jobIds.get(getExactKey(entry));
    // A stored job that other rows name by its id is not this row's job.
    if (entry.sourceJobId) return exactIds?.filter((id) => !sourceJobIds.has(id)) ?? [];
    if (exactIds) return exactIds;
    // The fallback job of one client must not receive the rows that name no client.
    if (entry.job === null && entry.project === null) return [];
    const clientKey = getKey(entry.client) || ANY_NAME;
    const projectKey = getKey(entry.project) || ANY_NAME;
    return storedNames.jobIds.get(joinKey(clientKey, projectKey, getKey(getTitle(entry)))) ?? [];
  }

  /** Returns the jobs in which the row can already be stored; null for every job. */
  function listSearchedJobIds(entry: ImportedEntry): string[] | null {
    if (entry.job !== null || chosenJobId) return findStoredJobIds(entry);
    // The user may have moved the entry out of the fallback job since the last import.
    if (entry.client === null) return null;
    return storedNames.jobIds.get(joinKey(getKey(entry.client), ANY_NAME, ANY_NAME)) ?? [];
  }

  function resolveClient(name: string): RowResult<RecordReference> {
    const [clientId, otherClientId] = storedNames.clientIds.get(getKey(name)) ?? [];
    if (otherClientId) return failRow('client', 'ambiguousClient');
    const addClient = () => newRecords.clients.push({ ...EMPTY_CLIENT, name }) - 1;
    return { ok: true, value: clientId ?? getOrCreate(newClientIndexes, getKey(name), addClient) };
  }

  function resolveProject(name: string, client: RecordReference): RecordReference {
    const key = joinKey(client, getKey(name));
    const addProject = () => newRecords.projects.push({ name, client }) - 1;
    return storedNames.projectIds.get(key)?.[0] ?? getOrCreate(newProjectIndexes, key, addProject);
  }

  function resolveJob(entry: ImportedEntry): RowResult<RecordReference> {
    const [jobId, otherJobId] = findStoredJobIds(entry);
    if (otherJobId) return failRow('job', 'ambiguousJob');
    if (jobId) return { ok: true, value: jobId };

    const client = resolveClient(getClientName(entry));
    if (!client.ok) return client;
    const jobKey = joinKey(getExactKey(entry), entry.sourceJobId);
    const jobIndex = getOrCreate(newJobIndexes, jobKey, () => {
      const project = entry.project === null ? null : resolveProject(entry.project, client.value);
      const job = { title: getTitle(entry), client: client.value, project, startDate: entry.date };
      return newRecords.jobs.push(job) - 1;
    });
    const newJob = newRecords.jobs[jobIndex];
    if (newJob && entry.date < newJob.startDate) newJob.startDate = entry.date;
    return { ok: true, value: jobIndex };
  }

  return { findStoredJobIds, listSearchedJobIds, resolveJob };
}
