import { desc, eq, sql, type SQL } from 'drizzle-orm';
import { isWithinRange } from '../../db/expressions';
import { clients, entries, jobs } from '../../db/schema';
import type { EntryType } from '../../values/enums';
import { toMinor } from '../../values/money';
import type { DayRange } from '../../values/period';
import type { PageRequest, ReadContext } from '../context';
import { assertFeature } from '../plan/rules';
import { selectJobTotals } from './jobTotals';
import { createMarginRow, type MarginRow } from './marginRow';

export const MARGIN_GROUPINGS = ['job', 'client', 'category'] as const;
export type MarginGrouping = (typeof MARGIN_GROUPINGS)[number];

type MarginRequest = PageRequest & { range: DayRange };

// These expressions read the columns income, expense and material of the enclosing subquery.
const MARGIN = sql`income - expense - material`;
const HAS_INCOME_OR_COSTS = sql`(income <> 0 or expense <> 0 or material <> 0)`;
const TOTALS_SELECTION = {
  income: sql<number>`income`.mapWith(toMinor),
  expense: sql<number>`expense`.mapWith(toMinor),
  material: sql<number>`material`.mapWith(toMinor),
};

const HIGHEST_MARGIN_FIRST = sql`${MARGIN} desc, job_sequence desc`;
const LOWEST_MARGIN_FIRST = sql`${MARGIN}, job_sequence`;

function selectActiveJobTotals(range: DayRange): SQL {
  return sql`select * from ${selectJobTotals(range)} where ${HAS_INCOME_OR_COSTS}`;
}

/** Adds the names to `jobTotals`, a query for rows of job_totals. Highest margin first. */
async function loadJobMargins({ db }: ReadContext, jobTotals: SQL): Promise<MarginRow[]> {
  const rows = await db
    .select({ id: jobs.id, name: jobs.title, clientName: clients.name, totals: TOTALS_SELECTION })
    .from(sql`(${jobTotals})`)
    .innerJoin(jobs, eq(jobs.sequence, sql`job_sequence`))
    .innerJoin(clients, eq(clients.id, jobs.clientId))
    .orderBy(HIGHEST_MARGIN_FIRST);
  return rows.map((row) => createMarginRow(row, { jobId: row.id }));
}

function listJobMargins(
  context: ReadContext,
  { range, offset, limit }: MarginRequest,
): Promise<MarginRow[]> {
  const page = sql`${selectActiveJobTotals(range)}
    order by ${HIGHEST_MARGIN_FIRST} limit ${limit} offset ${offset}`;
  return loadJobMargins(context, page);
}

/** Returns the union of the `jobCount` highest and the `jobCount` lowest margins, highest first. */
export function listExtremeJobMargins(
  context: ReadContext,
  range: DayRange,
  jobCount: number,
): Promise<MarginRow[]> {
  const extremes = sql`with active_jobs as materialized (${selectActiveJobTotals(range)})
    select * from (select * from active_jobs order by ${HIGHEST_MARGIN_FIRST} limit ${jobCount})
    union
    select * from (select * from active_jobs order by ${LOWEST_MARGIN_FIRST} limit ${jobCount})`;
  return loadJobMargins(context, extremes);
}

async function listClientMargins(
  { db }: ReadContext,
  { range, offset, limit }: MarginRequest,
): Promise<MarginRow[]> {
  const clientTotals = sql`(select ${jobs.clientId} as client_id, sum(income) as income,
      sum(expense) as expense, sum(material) as material
    from ${selectJobTotals(range)} cross join ${jobs} on ${jobs.sequence} = job_sequence
    where ${HAS_INCOME_OR_COSTS} group by ${jobs.clientId})`;
  const rows = await db
    .select({ id: clients.id, name: clients.name, totals: TOTALS_SELECTION })
    .from(clientTotals)
    .innerJoin(clients, eq(clients.id, sql`client_id`))
    .orderBy(desc(MARGIN), clients.nameRank, clients.sequence)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => createMarginRow(row, { clientId: row.id }));
}

function selectCategoryTotals(range: DayRange): SQL {
  const sumType = (type: EntryType) => sql`sum(iif(type = ${type}, total, 0))`;
  // Without INDEXED BY, a long range uses entries_by_date and then reads and sorts every row.
  return sql`(select category, ${sumType('income')} as income, ${sumType('expense')} as expense,
      ${sumType('material')} as material
    from (select ${entries.category}, ${entries.type}, sum(${entries.signedMinor}) as total
      from ${entries} indexed by entries_by_category
      where ${isWithinRange(entries.date, range) ?? sql`true`}
      group by ${entries.category}, ${entries.type})
    group by category)`;
}

async function listCategoryMargins(
  { db }: ReadContext,
  { range, offset, limit }: MarginRequest,
): Promise<MarginRow[]> {
  const rows = await db
    .select({ name: sql<string | null>`category`, totals: TOTALS_SELECTION })
    .from(selectCategoryTotals(range))
    .where(HAS_INCOME_OR_COSTS)
    .orderBy(desc(sql`max(abs(income), abs(expense + material))`), sql`category`)
    .limit(limit)
    .offset(offset);
  return rows.map((row) => createMarginRow(row, { category: row.name }));
}

/** Jobs and clients are ordered by margin; categories by the larger of their income and costs. */
export async function listMargins(
  context: ReadContext,
  { grouping, ...request }: MarginRequest & { grouping: MarginGrouping },
): Promise<MarginRow[]> {
  await assertFeature(context, 'advancedSummary');
  switch (grouping) {
    case 'job':
      return listJobMargins(context, request);
    case 'client':
      return listClientMargins(context, request);
    case 'category':
      return listCategoryMargins(context, request);
  }
}
