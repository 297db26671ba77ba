import type { Day } from '../../values/day';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import type { ExportDataset, ExportRequest } from '../export/exportRequest';
import { assertFeature } from './rules';

export function isFreeExportDataset(dataset: ExportDataset): boolean {
  return dataset === 'entries';
}

/** True if both ends of `range` are in the calendar month of `today`. */
export function isFreeExportRange({ from, to }: DayRange, today: Day): boolean {
  const currentMonth = today.slice(0, 'YYYY-MM'.length);
  return [from, to].every((day) => day?.startsWith(currentMonth));
}

export async function assertExportAllowed(
  context: ReadContext,
  { dataset, range }: ExportRequest,
): Promise<void> {
  if (isFreeExportDataset(dataset) && isFreeExportRange(range, context.today)) return;
  await assertFeature(context, 'fullExport');
}
