import type { FieldError } from '../../values/fieldError';
import type { ImportField } from './columns/fields';

type ImportProblemCode =
  | 'extraCells'
  | 'unreadableContact'
  | 'ambiguousDateOrder'
  | 'ambiguousDecimalMark'
  | 'ambiguousJob'
  | 'ambiguousClient'
  | 'unknownType'
  | 'otherCurrency'
  | 'debitAndCredit'
  | 'amountMismatch'
  | 'zeroAmount'
  | 'voided';

/** A violation of a form's own field rule, or a cause that only import has. */
export type ProblemCause = FieldError | ImportProblemCode;

/** The reason why one row is not imported. */
export interface ImportProblem {
  rowNumber: number;
  /** Null if the problem concerns the whole row. */
  field: ImportField | null;
  /** The faulty text or, if there is none, the whole row, by which the user can find it. */
  value: string;
  cause: ProblemCause;
}

export interface RowFailure extends Pick<ImportProblem, 'field' | 'cause'> {
  ok: false;
}

export type RowResult<Value> = { ok: true; value: Value } | RowFailure;

export function failRow(field: ImportField | null, cause: ProblemCause): RowFailure {
  return { ok: false, field, cause };
}
