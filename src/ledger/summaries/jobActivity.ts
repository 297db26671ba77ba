import { and, eq, exists, or, type SQL } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { entries, jobs } from '../../db/schema';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { matchesJobFilter } from '../jobs/list';

/** Matches the jobs that are scheduled in `range` or have an entry in it. */
export function matchesJobActivity({ db, today }: ReadContext, range: DayRange): SQL | undefined {
  const isScheduledInRange = matchesJobFilter({ range }, today);
  const entriesInRange = db
    .select({ date: entries.date })
    .from(entries)
    .where(and(eq(entries.jobId, jobs.id), isWithinRange(entries.date, range)));
  return isScheduledInRange && or(isScheduledInRange, exists(entriesInRange));
}
