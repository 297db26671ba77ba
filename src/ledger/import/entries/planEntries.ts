import { scaleCheckpoint, type Checkpoint } from '../../../values/task';
import type { ReadContext } from '../../context';
import { getJob } from '../../jobs/queries';
import { forEachItem } from '../../chunks';
import type { ParsedRow } from '../parseRows';
import { createEmptyPlan, type ImportPlan } from '../plan';
import { createJobResolver, type JobDefaults } from './jobResolver';
import type { ImportedEntry } from './rowParser';
import { createCategoryResolver, createDuplicateMatcher } from './storedEntries';
import { loadStoredNames } from './storedNames';

export async function planEntries(
  context: ReadContext,
  { records, jobDefaults }: { records: ParsedRow<ImportedEntry>[]; jobDefaults: JobDefaults },
  checkpoint: Checkpoint,
): Promise<ImportPlan<ImportedEntry>> {
  if (jobDefaults.jobId) await getJob(context, jobDefaults.jobId);
  const plan = createEmptyPlan<ImportedEntry>();
  const setupCheckpoint = scaleCheckpoint(checkpoint, 0, 0);
  const storedNames = await loadStoredNames(context, setupCheckpoint);
  const resolveCategory = await createCategoryResolver(context, setupCheckpoint);
  const claimStoredEntry = await createDuplicateMatcher(
    context,
    records,
    scaleCheckpoint(checkpoint, 0, 0.3),
  );
  const sourceJobIds = new Set<string>();
  await forEachItem(records, scaleCheckpoint(checkpoint, 0.3, 0.3), ({ values }) =>
    sourceJobIds.add(values.sourceJobId),
  );
  const { findStoredJobIds, listSearchedJobIds, resolveJob } = createJobResolver(
    storedNames,
    plan.newRecords,
    { ...jobDefaults, sourceJobIds },
  );

  // Rows are paired within their own job first, so that a row that is searched for in several
  // jobs cannot claim the stored entry of another row.
  const unpairedRecords: ParsedRow<ImportedEntry>[] = [];
  await forEachItem(records, scaleCheckpoint(checkpoint, 0.3, 0.5), (record) => {
    const jobIds = findStoredJobIds(record.values);
    const isStored = jobIds.length === 1 && claimStoredEntry(record.values, jobIds);
    (isStored ? plan.existingRows : unpairedRecords).push(record);
  });

  await forEachItem(unpairedRecords, scaleCheckpoint(checkpoint, 0.5, 1), (record) => {
    const { rowNumber, values: entry } = record;
    if (claimStoredEntry(entry, listSearchedJobIds(entry))) {
      plan.existingRows.push(record);
      return;
    }
    const job = resolveJob(entry);
    if (!job.ok) {
      const value = (job.field === 'client' ? entry.client : entry.job) ?? '';
      plan.problems.push({ rowNumber, field: job.field, cause: job.cause, value });
      return;
    }
    const category = resolveCategory(entry.category);
    const newRow =
      category === entry.category ? record : { rowNumber, values: { ...entry, category } };
    plan.newRows.push(newRow);
    plan.newRecords.entries.push({ values: newRow.values, job: job.value });
  });
  return plan;
}
