import type { Database } from '../db/connection';
import type { FilePort } from '../ports/files';
import type { Day } from '../values/day';

export interface ReadContext {
  db: Database;
  files: FilePort;
  /** The directory that holds the open ledger's database and photos. */
  directory: string;
  today: Day;
}

export interface UndoOffer {
  kind: 'client' | 'project' | 'job' | 'entry' | 'note' | 'photo' | 'import';
  revert: (context: WriteContext) => Promise<void>;
}

export interface WriteContext extends ReadContext {
  /** ISO 8601 UTC timestamp, constant within the transaction. */
  now: string;
  createId: () => string;
  /** Schedules file clean-up. It is skipped on rollback, and its failure does not fail the write. */
  runAfterCommit: (task: () => Promise<void>) => void;
  /** Schedules file clean-up for the case that the command or its commit fails. */
  runAfterRollback: (task: () => Promise<void>) => void;
  /** Makes this write revertible until the next one. */
  offerUndo: (offer: UndoOffer) => void;
}

export type Query<Input, Result> = (context: ReadContext, input: Input) => Promise<Result>;
export type Command<Input, Result> = (context: WriteContext, input: Input) => Promise<Result>;

export interface PageRequest {
  offset: number;
  limit: number;
}
