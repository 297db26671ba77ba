import type { DayRange } from '../../values/period';
import type { ReadContext } from '../context';
import { getEntryTotals } from '../entries/totals';
import { assertFeature } from '../plan/rules';
import { calculateMarginFigures, type MarginFigures, type MarginRow } from './marginRow';
import { listExtremeJobMargins } from './margins';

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
  const rankedJobs = await listExtremeJobMargins(context, range, RANKED_JOB_COUNT);
  // Fewer than 2 × RANKED_JOB_COUNT jobs are split evenly between the two lists.
  const bestJobCount = Math.ceil(rankedJobs.length / 2);
  return {
    ...calculateMarginFigures(await getEntryTotals(context, { range })),
    bestJobs: rankedJobs.slice(0, bestJobCount),
    worstJobs: rankedJobs.slice(bestJobCount).reverse(),
  };
}
