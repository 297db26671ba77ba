import { and, desc, eq, inArray, or, sql, type SQL } from 'drizzle-orm';
import type { Database } from '../../db/connection';
import { matchesSearch } from '../../db/expressions';
import { clients, entries, jobs, notes, photoRefs, projects } from '../../db/schema';
import { splitSearchTerms } from '../../values/foldedText';

// Each finder returns up to `limit` records that match `query`; for an empty one, the newest.

const JOB_SELECTION = { jobId: jobs.id, jobTitle: jobs.title, clientName: clients.name };
const IS_CLIENT_OF_JOB = eq(clients.id, jobs.clientId);

export function findClients(db: Database, query: string, limit: number) {
  const { id, name, company, phone, email, address } = clients;
  return db
    .select({ kind: sql<'client'>`'client'`, id, name, company, phone, email, address })
    .from(clients)
    .where(matchesSearch(clients.searchText, query))
    .orderBy(query ? clients.nameRank : desc(clients.sequence))
    .limit(limit);
}

export function findProjects(db: Database, query: string, limit: number) {
  const { id, name } = projects;
  return db
    .select({ kind: sql<'project'>`'project'`, id, name, clientName: clients.name })
    .from(projects)
    .innerJoin(clients, eq(clients.id, projects.clientId))
    .where(matchesSearch(projects.searchText, query))
    .orderBy(query ? projects.nameRank : desc(projects.sequence))
    .limit(limit);
}

/** One term must occur in the job; the others may name its client, as in "rossi boiler". */
function matchesJobSearch(db: Database, query: string): SQL | undefined {
  const terms = splitSearchTerms(query);
  const matchesJob = (term: string) => matchesSearch(jobs.searchText, term);
  const matchesClient = (term: string) =>
    inArray(
      jobs.clientId,
      db.select({ id: clients.id }).from(clients).where(matchesSearch(clients.searchText, term)),
    );
  return and(
    or(...terms.map(matchesJob)),
    ...terms.map((term) => or(matchesJob(term), matchesClient(term))),
  );
}

export function findJobs(db: Database, query: string, limit: number) {
  const { id, description, siteAddress, status, spanStart: date } = jobs;
  return db
    .select({
      kind: sql<'job'>`'job'`,
      id,
      description,
      siteAddress,
      status,
      date,
      ...JOB_SELECTION,
    })
    .from(jobs)
    .innerJoin(clients, IS_CLIENT_OF_JOB)
    .where(matchesJobSearch(db, query))
    .orderBy(desc(jobs.sequence))
    .limit(limit);
}

export function findEntries(db: Database, query: string, limit: number) {
  const { id, type, signedMinor, date, description, category, reference } = entries;
  const order = query ? [desc(date), desc(entries.sequence)] : [desc(entries.sequence)];
  return db
    .select({
      kind: sql<'entry'>`'entry'`,
      id,
      type,
      signedMinor,
      date,
      description,
      category,
      reference,
      ...JOB_SELECTION,
    })
    .from(entries)
    .innerJoin(jobs, eq(jobs.id, entries.jobId))
    .innerJoin(clients, IS_CLIENT_OF_JOB)
    .where(matchesSearch(entries.searchText, query))
    .orderBy(...order)
    .limit(limit);
}

export function findNotes(db: Database, query: string, limit: number) {
  // A subquery, so that the scan reads notes_by_sequence and none of the note bodies.
  const page = db
    .select({ sequence: notes.sequence })
    .from(notes)
    .where(matchesSearch(notes.searchText, query))
    .orderBy(desc(notes.sequence))
    .limit(limit);
  return db
    .select({ kind: sql<'note'>`'note'`, id: notes.id, body: notes.body, ...JOB_SELECTION })
    .from(notes)
    .innerJoin(jobs, eq(jobs.id, notes.jobId))
    .innerJoin(clients, IS_CLIENT_OF_JOB)
    .where(inArray(notes.sequence, page))
    .orderBy(desc(notes.sequence));
}

export function findPhotos(db: Database, query: string, limit: number) {
  const { id, caption, referenceLabel } = photoRefs;
  return db
    .select({ kind: sql<'photo'>`'photo'`, id, caption, referenceLabel, ...JOB_SELECTION })
    .from(photoRefs)
    .innerJoin(jobs, eq(jobs.id, photoRefs.jobId))
    .innerJoin(clients, IS_CLIENT_OF_JOB)
    .where(matchesSearch(photoRefs.searchText, query))
    .orderBy(desc(photoRefs.sequence))
    .limit(limit);
}
