import { asc } from 'drizzle-orm';
import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { getEntryTotals } from '../entries/totals';
import { assertFeature } from '../plan/rules';
import { calculateMarginFigures, type MarginFigures, type MarginRow } from './marginRow';
import { listJobMargins } from './margins';

const RANKED_JOB_COUNT = 3;

export interface AdvancedSummary extends MarginFigures {
  /** Highest margin first. */
  bestJobs: MarginRow[];
  /** Lowest margin first. No job is in both lists. */
  worstJobs: MarginRow[];
}

export async function getAdvancedSummary(
  context: ReadContext,
  range: DayRange,
): Promise<AdvancedSummary> {
  await assertFeature(context, 'advancedSummary');
  // Fewer than 2 × RANKED_JOB_COUNT jobs are split evenly between the two lists.
  const topJobs = await listJobMargins(context, { range, offset: 0, limit: 2 * RANKED_JOB_COUNT });
  const worstJobCount = Math.floor(topJobs.length / 2);
  return {
    ...calculateMarginFigures(await getEntryTotals(context, { range })),
    bestJobs: topJobs.slice(0, topJobs.length - worstJobCount),
    worstJobs: await listJobMargins(context, { range, offset: 0, limit: worstJobCount }, asc),
  };
}
