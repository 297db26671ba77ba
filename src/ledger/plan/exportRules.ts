import type { Day } from '../../values/day';
import type { Period } from '../../values/period';
import type { ReadContext } from '../context';
import type { ExportDataset, ExportRequest } from '../export/exportRequest';
import { assertFeature } from './rules';

export const FREE_EXPORT_PERIOD: Period = { kind: 'this_month' };

export function isFreeExportDataset(dataset: ExportDataset): boolean {
  return dataset === 'entries';
}

/** The free plan exports entries within the calendar month of `today`. */
export function isFreeExport({ dataset, range }: ExportRequest, today: Day): boolean {
  const currentMonth = today.slice(0, 'YYYY-MM'.length);
  const isWithinMonth = [range.from, range.to].every((day) => day?.startsWith(currentMonth));
  return isFreeExportDataset(dataset) && isWithinMonth;
}

export async function assertExportAllowed(
  context: ReadContext,
  request: ExportRequest,
): Promise<void> {
  if (!isFreeExport(request, context.today)) await assertFeature(context, 'fullExport');
}
