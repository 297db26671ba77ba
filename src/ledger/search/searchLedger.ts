import { splitSearchTerms } from '../../values/foldedText';
import type { ReadContext } from '../context';
import { findClients, findEntries, findJobs, findNotes, findPhotos, findProjects } from './finders';

const SEARCH_KINDS = ['client', 'project', 'job', 'entry', 'note', 'photo'] as const;
export type SearchKind = (typeof SEARCH_KINDS)[number];

const FINDERS = {
  client: findClients,
  project: findProjects,
  job: findJobs,
  entry: findEntries,
  note: findNotes,
  photo: findPhotos,
};

const DEFAULT_MATCH_LIMIT = 5;
const DEFAULT_RECENT_LIMIT = 3;

export type SearchHit = Awaited<ReturnType<(typeof FINDERS)[SearchKind]>>[number];

export interface SearchRequest {
  query: string;
  /** Overrides the number of hits for the given kinds. */
  limits?: Partial<Record<SearchKind, number>>;
}

export interface SearchGroup {
  kind: SearchKind;
  hits: SearchHit[];
  hasMore: boolean;
}

export interface SearchResults {
  /** The folded words of the query. Without any, `groups` holds the newest records. */
  terms: string[];
  /** Only the groups that have hits. */
  groups: SearchGroup[];
}

export async function searchLedger(
  { db }: ReadContext,
  { query, limits = {} }: SearchRequest,
): Promise<SearchResults> {
  const terms = splitSearchTerms(query);
  const isBlank = terms.length === 0;
  const groups: SearchGroup[] = [];
  for (const kind of SEARCH_KINDS) {
    const limit = limits[kind] ?? (isBlank ? DEFAULT_RECENT_LIMIT : DEFAULT_MATCH_LIMIT);
    const hits = await FINDERS[kind](db, isBlank ? '' : query, limit + 1);
    if (hits.length > 0) {
      groups.push({ kind, hits: hits.slice(0, limit), hasMore: hits.length > limit });
    }
  }
  return { terms, groups };
}
