import { max, min, sql } from 'drizzle-orm';
import { isWithinRange, sumStoredTotals } from '../../db/expressions';
import { dailyTotals } from '../../db/schema';
import { splitDay, type Day } from '../../values/day';
import { ZERO_MINOR, type Minor } from '../../values/money';
import { spanMonths, type BoundedRange, type DayRange } from '../../values/period';
import { calculateCosts, type Totals } from '../../values/totals';
import type { ReadContext } from '../context';

const MONTHS_PER_YEAR = 12;
const MAX_MONTH_BUCKETS = 18;

export const CHART_SERIES = ['income', 'costs', 'payment'] as const;
export type ChartSeries = (typeof CHART_SERIES)[number];

export interface ChartBucket extends Record<ChartSeries, Minor> {
  range: BoundedRange;
}

export interface Chart {
  unit: 'month' | 'year';
  /** In date order. */
  buckets: ChartBucket[];
}

/** Returns the number of months from January of year 0 to the month of `day`. */
function toMonthIndex(day: Day): number {
  const { year, month } = splitDay(day);
  return year * MONTHS_PER_YEAR + month - 1;
}

function getMonthRange(monthIndex: number): BoundedRange {
  const year = Math.floor(monthIndex / MONTHS_PER_YEAR);
  const month = (monthIndex % MONTHS_PER_YEAR) + 1;
  return spanMonths(year, month, 1);
}

function getYearRange(year: number): BoundedRange {
  return spanMonths(year, 1, MONTHS_PER_YEAR);
}

function intersectRanges(range: BoundedRange, { from, to }: DayRange): BoundedRange {
  return {
    from: from && from > range.from ? from : range.from,
    to: to && to < range.to ? to : range.to,
  };
}

function createBucket(range: BoundedRange, totals: Totals | undefined): ChartBucket {
  if (!totals) return { range, income: ZERO_MINOR, costs: ZERO_MINOR, payment: ZERO_MINOR };
  return { range, income: totals.income, costs: calculateCosts(totals), payment: totals.payment };
}

/** Replaces each unbounded end of `range` with the date of the outermost entry within it. */
async function resolveBounds({ db, today }: ReadContext, range: DayRange): Promise<BoundedRange> {
  async function findEntryDate(aggregate: typeof min | typeof max): Promise<Day> {
    const [row] = await db
      .select({ date: aggregate(dailyTotals.date) })
      .from(dailyTotals)
      .where(isWithinRange(dailyTotals.date, range));
    return row?.date ?? range.from ?? range.to ?? today;
  }
  return {
    from: range.from ?? (await findEntryDate(min)),
    to: range.to ?? (await findEntryDate(max)),
  };
}

/** Returns twelve whole months around a shorter range: a past calendar year, or up to today. */
function expandToTwelveMonths({ from, to }: BoundedRange, today: Day): BoundedRange {
  const decemberIndex = toMonthIndex(getYearRange(splitDay(from).year).to);
  const lastIndex = Math.max(toMonthIndex(to), Math.min(toMonthIndex(today), decemberIndex));
  return {
    from: getMonthRange(lastIndex - MONTHS_PER_YEAR + 1).from,
    to: getMonthRange(lastIndex).to,
  };
}

function countMonths({ from, to }: BoundedRange): number {
  return toMonthIndex(to) - toMonthIndex(from) + 1;
}

/** Returns the totals within `range`, keyed by the date prefix of the form `keyFormat`. */
async function groupTotals({ db }: ReadContext, range: DayRange, keyFormat: 'YYYY' | 'YYYY-MM') {
  const rows = await db
    .select({
      key: sql<string>`substr(${dailyTotals.date}, 1, ${keyFormat.length})`.as('date_prefix'),
      totals: sumStoredTotals(dailyTotals),
    })
    .from(dailyTotals)
    .where(isWithinRange(dailyTotals.date, range))
    .groupBy(sql`date_prefix`)
    .orderBy(sql`date_prefix`);
  return new Map(rows.map((row) => [row.key, row.totals]));
}

/** Returns a bucket for each month of `bounds`, limited to `range`. */
async function getMonthChart(
  context: ReadContext,
  bounds: BoundedRange,
  range: DayRange,
): Promise<Chart> {
  const totalsByMonth = await groupTotals(context, range, 'YYYY-MM');
  const buckets = Array.from({ length: countMonths(bounds) }, (_, offset) => {
    const monthRange = getMonthRange(toMonthIndex(bounds.from) + offset);
    const totals = totalsByMonth.get(monthRange.from.slice(0, 'YYYY-MM'.length));
    return createBucket(intersectRanges(monthRange, range), totals);
  });
  return { unit: 'month', buckets };
}

/** Omits years without entries, so that one mistyped year does not add decades of empty buckets. */
async function getYearChart(context: ReadContext, range: DayRange): Promise<Chart> {
  const totalsByYear = await groupTotals(context, range, 'YYYY');
  const buckets = [...totalsByYear].map(([year, totals]) =>
    createBucket(intersectRanges(getYearRange(Number(year)), range), totals),
  );
  return { unit: 'year', buckets };
}

/**
 * A `range` of under twelve months is shown among its neighbouring months. A longer one is split
 * into buckets that add up to it: months up to MAX_MONTH_BUCKETS, and years beyond that.
 */
export async function getChart(context: ReadContext, range: DayRange): Promise<Chart> {
  const bounds = await resolveBounds(context, range);
  const monthCount = countMonths(bounds);
  if (monthCount > MAX_MONTH_BUCKETS) return getYearChart(context, range);
  if (monthCount >= MONTHS_PER_YEAR) return getMonthChart(context, bounds, range);
  const expandedRange = expandToTwelveMonths(bounds, context.today);
  return getMonthChart(context, expandedRange, expandedRange);
}

export function hasChartData({ buckets }: Chart): boolean {
  return buckets.some((bucket) => CHART_SERIES.some((series) => bucket[series] !== 0));
}
