import type { Day } from '../../values/day';
import type { Period } from '../../values/period';

/** Returns the period whose entries add up to a balance as of `asOf`. */
export function createPeriodUntil(asOf: Day | null): Period {
  return asOf ? { kind: 'custom', from: null, to: asOf } : { kind: 'all_time' };
}
