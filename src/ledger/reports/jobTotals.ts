import { and, gt, gte, lt, lte, or, sql, type SQL } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { entries, jobs } from '../../db/schema';
import type { DayRange } from '../../values/period';
import { sumEntryTotals } from '../entries/totals';

/**
 * Returns the subquery job_totals (job_sequence, income, expense, material, payment) over the
 * entries in `range`. It has at most one row per job; a job without a row has no entry in `range`.
 */
export function selectJobTotals(range: DayRange): SQL {
  const { from, to } = range;
  const storedTotals = sql`select ${jobs.sequence} as job_sequence, ${jobs.incomeMinor} as income,
    ${jobs.expenseMinor} as expense, ${jobs.materialMinor} as material,
    ${jobs.paymentMinor} as payment from ${jobs}`;
  if (!from && !to) return sql`(${storedTotals}) as job_totals`;

  const isContained = and(
    isWithinRange(jobs.firstEntryDate, { from, to: null }),
    isWithinRange(jobs.lastEntryDate, { from: null, to }),
  );
  const crossesBoundary = or(
    from ? and(lt(jobs.firstEntryDate, from), gte(jobs.lastEntryDate, from)) : undefined,
    to ? and(gt(jobs.lastEntryDate, to), lte(jobs.firstEntryDate, to)) : undefined,
  );
  const { income, expense, material, payment } = sumEntryTotals();
  // Only jobs that cross a boundary need their entries summed. CROSS JOIN keeps jobs the outer loop.
  return sql`(${storedTotals} where ${isContained}
    union all
    select ${jobs.sequence}, ${income}, ${expense}, ${material}, ${payment}
    from ${jobs} cross join ${entries} on ${entries.jobId} = ${jobs.id}
    where ${and(crossesBoundary, isWithinRange(entries.date, range))}
    group by ${jobs.sequence}) as job_totals`;
}
