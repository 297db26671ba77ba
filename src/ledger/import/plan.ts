import type { ClientValues } from '../clients/form';
import type { Day } from '../../values/day';
import type { ImportedEntry } from './entries/rowParser';
import type { ParsedRow } from './parseRows';
import type { ImportProblem } from './problems';

/** The id of a stored record, or the index of a new one in its NewRecords list. */
export type RecordReference = string | number;

interface NewJob {
  title: string;
  client: RecordReference;
  project: RecordReference | null;
  /** The date of its earliest entry. */
  startDate: Day;
}

export interface NewRecords {
  clients: ClientValues[];
  projects: { name: string; client: RecordReference }[];
  jobs: NewJob[];
  entries: { values: ImportedEntry; job: RecordReference }[];
}

/** The result of comparing a file's records with the ledger. */
export interface ImportPlan<Values> {
  newRows: ParsedRow<Values>[];
  existingRows: ParsedRow<Values>[];
  problems: ImportProblem[];
  newRecords: NewRecords;
}

export function createEmptyPlan<Values>(): ImportPlan<Values> {
  return {
    newRows: [],
    existingRows: [],
    problems: [],
    newRecords: { clients: [], projects: [], jobs: [], entries: [] },
  };
}
