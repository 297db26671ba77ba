import { count, sql } from 'drizzle-orm';
import { entitlementCache, entries, jobs, photoRefs } from '../../db/schema';
import { Refusal } from '../../values/refusal';
import type { ReadContext } from '../context';
import { requireRow } from '../records';

export const FREE_LIMITS = { job: 50, entry: 300, photo: 30 } as const;
const LIMITED_TABLES = { job: jobs, entry: entries, photo: photoRefs };

export type LimitedRecord = keyof typeof FREE_LIMITS;

export const PRO_FEATURES = ['margin', 'advancedSummary', 'fullExport', 'statementPdf'] as const;
export type ProFeature = (typeof PRO_FEATURES)[number];

/** Creating one more record of a limited kind, or using a Pro feature. */
export type GatedAction = LimitedRecord | ProFeature;

export type Entitlement = typeof entitlementCache.$inferSelect;

export async function getEntitlement({ db }: ReadContext): Promise<Entitlement> {
  return requireRow(await db.select().from(entitlementCache));
}

/** Returns how many more records of `kind` the plan allows; Infinity for Pro. */
export async function getRemainingCapacity(
  context: ReadContext,
  kind: LimitedRecord,
): Promise<number> {
  if ((await getEntitlement(context)).isPro) return Infinity;
  // The count stops at the limit, so it stays fast on a large ledger whose Pro has lapsed.
  const limit = FREE_LIMITS[kind];
  const { rowCount } = requireRow(
    await context.db
      .select({ rowCount: count() })
      .from(sql`(select 1 from ${LIMITED_TABLES[kind]} limit ${limit})`),
  );
  return limit - rowCount;
}

export interface Usage {
  kind: LimitedRecord;
  recordCount: number;
  /** Null for Pro. `recordCount` can exceed it after a lapse or a restore. */
  limit: number | null;
}

export async function listRecordUsage(context: ReadContext): Promise<Usage[]> {
  const { isPro } = await getEntitlement(context);
  const usages: Usage[] = [];
  for (const kind of Object.keys(FREE_LIMITS) as LimitedRecord[]) {
    const recordCount = await context.db.$count(LIMITED_TABLES[kind]);
    usages.push({ kind, recordCount, limit: isPro ? null : FREE_LIMITS[kind] });
  }
  return usages;
}

export function isLimitedRecord(action: GatedAction): action is LimitedRecord {
  return action in FREE_LIMITS;
}

export async function isActionAllowed(context: ReadContext, action: GatedAction): Promise<boolean> {
  if (isLimitedRecord(action)) return (await getRemainingCapacity(context, action)) > 0;
  return (await getEntitlement(context)).isPro;
}

export async function assertCapacity(
  context: ReadContext,
  kind: LimitedRecord,
  newRecordCount = 1,
): Promise<void> {
  if ((await getRemainingCapacity(context, kind)) < newRecordCount) {
    throw new Refusal(`${kind}LimitReached`, { limit: FREE_LIMITS[kind] });
  }
}

export async function assertFeature(context: ReadContext, feature: ProFeature): Promise<void> {
  if (!(await isActionAllowed(context, feature))) throw new Refusal('proRequired');
}
