import { toKeyword } from '../keys';
import type { ImportTable } from '../readTables';

const OWN_KEYWORDS = [
  'date',
  'job',
  'client',
  'type',
  'quantity',
  'unitcost',
  'amount',
  'currency',
];

/** Whether the table has the columns of this app's entries export, whose conventions are known. */
export function isOwnExport({ headers }: ImportTable): boolean {
  const keywords = headers.map(toKeyword);
  return OWN_KEYWORDS.every((keyword) => keywords.includes(keyword));
}
