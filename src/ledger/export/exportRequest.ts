import { UNBOUNDED_RANGE, type DayRange } from '../../values/period';
import type { CsvDialect } from './csvCells';

export const EXPORT_DATASETS = ['entries', 'jobs', 'clients', 'all'] as const;
export type ExportDataset = (typeof EXPORT_DATASETS)[number];

/** The file of the zip export that each kind of import reads. */
export const IMPORTABLE_FILE_NAMES = { clients: 'clients.csv', entries: 'entry-details.csv' };

export interface ExportRequest {
  dataset: ExportDataset;
  range: DayRange;
  /** Defaults to 'comma'. */
  dialect?: CsvDialect;
}

/** Returns `range` as part of a file name. */
export function formatRangeSuffix({ from, to }: DayRange): string {
  if (from && to) return `${from}_${to}`;
  if (to) return `until-${to}`;
  return from ? `from-${from}` : 'all-time';
}

export function buildExportFileName({ dataset, range }: ExportRequest): string {
  if (dataset === 'all') return `all-records_${formatRangeSuffix(range)}.zip`;
  return `${dataset}_${formatRangeSuffix(dataset === 'clients' ? UNBOUNDED_RANGE : range)}.csv`;
}
