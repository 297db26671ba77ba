import { and, eq, sql } from 'drizzle-orm';
import { isWithinRange, sumAmounts, sumStoredTotals } from '../../db/expressions';
import { dailyTotals, entries, jobs } from '../../db/schema';
import { ENTRY_TYPES, type EntryType } from '../../values/enums';
import { ZERO_MINOR } from '../../values/money';
import { UNBOUNDED_RANGE } from '../../values/period';
import type { Totals } from '../../values/totals';
import type { ReadContext } from '../context';
import { requireRow } from '../records';
import { matchesEntryFilter, matchesEntryJob, type EntryFilter } from './filter';

/** A selection of type Totals that sums rows of the entries table. */
export function sumEntryTotals() {
  const sumType = (type: EntryType) =>
    sumAmounts(sql`iif(${entries.type} = ${type}, ${entries.signedMinor}, 0)`);
  return {
    income: sumType('income'),
    expense: sumType('expense'),
    payment: sumType('payment'),
    material: sumType('material'),
  };
}

/** Uses the totals stored per day or per job where `filter` allows, and sums entries otherwise. */
function selectTotals(context: ReadContext, filter: Omit<EntryFilter, 'types'>): Promise<Totals[]> {
  const { db } = context;
  const jobCondition = and(
    matchesEntryJob(filter),
    filter.jobId ? eq(jobs.id, filter.jobId) : undefined,
  );
  const dateCondition = isWithinRange(dailyTotals.date, filter.range ?? UNBOUNDED_RANGE);

  if (filter.category === undefined && !jobCondition) {
    return db.select(sumStoredTotals(dailyTotals)).from(dailyTotals).where(dateCondition);
  }
  if (filter.category === undefined && !dateCondition) {
    return db.select(sumStoredTotals(jobs)).from(jobs).where(jobCondition);
  }
  return db.select(sumEntryTotals()).from(entries).where(matchesEntryFilter(context, filter));
}

/** Returns the sums of the entries that `listEntries` returns for the same filter. */
export async function getEntryTotals(
  context: ReadContext,
  { types, ...filter }: EntryFilter,
): Promise<Totals> {
  const totals = requireRow(await selectTotals(context, filter));
  for (const type of ENTRY_TYPES) {
    if (types?.length && !types.includes(type)) totals[type] = ZERO_MINOR;
  }
  return totals;
}
