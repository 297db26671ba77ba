import { clients, entries, jobs, notes, photoRefs, projects } from '../../db/schema';
import type { ReadContext } from '../context';

export const RECORD_KINDS = ['clients', 'projects', 'jobs', 'entries', 'notes', 'photos'] as const;

export type RecordCounts = Record<(typeof RECORD_KINDS)[number], number>;

export async function countRecords({ db }: Pick<ReadContext, 'db'>): Promise<RecordCounts> {
  return {
    clients: await db.$count(clients),
    projects: await db.$count(projects),
    jobs: await db.$count(jobs),
    entries: await db.$count(entries),
    notes: await db.$count(notes),
    photos: await db.$count(photoRefs),
  };
}
