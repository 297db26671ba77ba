import { useRead } from '../../hooks/useRead';
import { listExceededLimits, type ImportPreview } from '../../ledger/import/preview';

/** Returns the free limits that the import would exceed. It updates after a purchase. */
export function useExceededLimits({ newRecords }: ImportPreview) {
  const newCounts = { job: newRecords.jobs.length, entry: newRecords.entries.length };
  return useRead(listExceededLimits, newCounts).data ?? [];
}
