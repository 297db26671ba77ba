import { Refusal } from '../values/refusal';
import type { WriteContext } from './context';

/** Returns the first row, or throws the 'notFound' refusal. */
export function requireRow<Row>(rows: readonly Row[]): Row {
  const [row] = rows;
  if (row === undefined) throw new Refusal('notFound');
  return row;
}

export function createRecordIdentity({ createId, now }: WriteContext) {
  return { id: createId(), createdAt: now, updatedAt: now };
}

/** Lets an update be skipped, so that saving an untouched form keeps updatedAt. */
export function hasChanges<Row extends object>(row: Row, values: Partial<Row>): boolean {
  return (Object.keys(values) as (keyof Row)[]).some((key) => row[key] !== values[key]);
}
