import { and, count, desc, gt, isNotNull, sql } from 'drizzle-orm';
import { isInList } from '../../../db/expressions';
import { entries } from '../../../db/schema';
import { toNameKey } from '../../../values/nameKey';
import type { Checkpoint } from '../../../values/task';
import type { ReadContext } from '../../context';
import { forEachItem } from '../../chunks';
import { forEachStoredRow } from '../forEachStoredRow';
import { getOrCreate, joinKey, memoize } from '../keys';
import type { ParsedRow } from '../parseRows';
import type { ImportedEntry } from './rowParser';

const TEXT_FIELDS = ['description', 'category', 'reference'] as const;
type TextField = (typeof TEXT_FIELDS)[number];
type ComparedEntry = Pick<ImportedEntry, 'date' | 'type' | 'amountMinor' | 'isRefund' | TextField>;

function selectEntries({ db }: ReadContext, dates: string[], afterSequence: number, limit: number) {
  const { sequence, jobId, date, type, amountMinor, isRefund, description, category, reference } =
    entries;
  return (
    db
      .select({
        sequence,
        jobId,
        date,
        type,
        amountMinor,
        isRefund,
        description,
        category,
        reference,
      })
      .from(entries)
      // The unary plus disables the date index, with which every page would sort all matches.
      .where(and(gt(sequence, afterSequence), isInList(sql`+${date}`, dates)))
      .orderBy(sequence)
      .limit(limit)
  );
}

/**
 * Returns a function that pairs a row with an equal stored entry in one of `jobIds` (null: in any
 * job). Each stored entry is paired once, so a file's second identical purchase is still new.
 */
export async function createDuplicateMatcher(
  context: ReadContext,
  records: ParsedRow<ImportedEntry>[],
  checkpoint: Checkpoint,
) {
  const dates = new Set<string>();
  const filledFields = new Set<TextField>();
  await forEachItem(records, checkpoint, ({ values }) => {
    dates.add(values.date);
    for (const field of TEXT_FIELDS) if (values[field] !== null) filledFields.add(field);
  });

  // A field that the file does not have cannot tell two entries apart.
  const comparedFields = TEXT_FIELDS.filter(
    (field) => field === 'description' || filledFields.has(field),
  );
  function buildKey(entry: ComparedEntry): string {
    const text = toNameKey(comparedFields.map((field) => entry[field]).join('\0'));
    return joinKey(
      entry.date,
      entry.type,
      entry.isRefund ? -entry.amountMinor : entry.amountMinor,
      text,
    );
  }

  const jobCountsByKey = new Map<string, Map<string, number>>();
  const dateList = [...dates];
  await forEachStoredRow(
    (afterSequence, limit) => selectEntries(context, dateList, afterSequence, limit),
    () => checkpoint(1),
    (entry) => {
      const countByJobId = getOrCreate(
        jobCountsByKey,
        buildKey(entry),
        () => new Map<string, number>(),
      );
      countByJobId.set(entry.jobId, (countByJobId.get(entry.jobId) ?? 0) + 1);
    },
  );

  return function claimStoredEntry(entry: ImportedEntry, jobIds: string[] | null): boolean {
    const countByJobId = jobIds?.length === 0 ? undefined : jobCountsByKey.get(buildKey(entry));
    if (!countByJobId) return false;
    for (const jobId of jobIds ?? countByJobId.keys()) {
      const entryCount = countByJobId.get(jobId);
      if (entryCount === undefined) continue;
      if (entryCount > 1) countByJobId.set(jobId, entryCount - 1);
      else countByJobId.delete(jobId);
      return true;
    }
    return false;
  };
}

/** Returns a function that gives a category the ledger's spelling, or else the file's first. */
export async function createCategoryResolver({ db }: ReadContext, checkpoint: Checkpoint) {
  const spellingByKey = new Map<string, string | null>();
  const resolveCategory = memoize((category: string | null) =>
    getOrCreate(spellingByKey, toNameKey(category), () => category),
  );
  const rows = await db
    .select({ category: entries.category })
    .from(entries)
    .where(isNotNull(entries.category))
    .groupBy(entries.category)
    .orderBy(desc(count()));
  await forEachItem(rows, checkpoint, (row) => resolveCategory(row.category));
  return resolveCategory;
}
