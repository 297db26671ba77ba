import { getTableName, sql, type SQL } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';
import { ENTRY_TYPES } from '../values/enums';
import type { Database } from './connection';

const STORED_TOTALS = sql.raw(`${ENTRY_TYPES.map((type) => `${type}_minor`).join()}, entry_count`);
const buildTypeSum = (type: string) => `coalesce(sum((type = '${type}') * signed_minor), 0)`;
const RECOMPUTED_TOTALS = sql.raw(`${ENTRY_TYPES.map(buildTypeSum).join()}, count(*)`);

/** Each query returns a row if the database violates the rule. */
const VIOLATION_QUERIES: Record<string, SQL> = {
  foreignKeys: sql`select 1 from pragma_foreign_key_check`,
  singletonRows: sql`
    select 1 where not exists (select 1 from settings, entitlement_cache, ledger_metadata)`,
  jobTotals: sql`
    select 1 from jobs
    where (${STORED_TOTALS}) <> (select ${RECOMPUTED_TOTALS} from entries where job_id = jobs.id)`,
  jobEntryDates: sql`
    select 1 from jobs
    where (first_entry_date, last_entry_date) is not
      (select min(date), max(date) from entries where job_id = jobs.id)`,
  dailyTotals: sql`
    select 1 from daily_totals
    where (${STORED_TOTALS}) <>
      (select ${RECOMPUTED_TOTALS} from entries where entries.date = daily_totals.date)`,
  dailyTotalCoverage: sql`
    select 1 where (select count(*) from entries) <> (select total(entry_count) from daily_totals)`,
};

/** Checks pages, indexes, column types and CHECK constraints, of `table` or of all tables. */
export async function passesIntegrityCheck(db: Database, table?: SQLiteTable): Promise<boolean> {
  const argument = table ? `(${getTableName(table)})` : '';
  const rows = await db.values<[string]>(sql.raw(`pragma integrity_check${argument}`));
  return rows[0]?.[0] === 'ok';
}

/** Returns the name of the first rule that the database violates, or null. It reads every page. */
export async function findViolatedRule(db: Database): Promise<string | null> {
  if (!(await passesIntegrityCheck(db))) return 'integrity';
  for (const [ruleName, query] of Object.entries(VIOLATION_QUERIES)) {
    if ((await db.values(sql`${query} limit 1`)).length > 0) return ruleName;
  }
  return null;
}

/** Returns the definition of every schema object, except the tables that libraries manage. */
export async function dumpSchema(db: Database): Promise<string> {
  return JSON.stringify(
    await db.values(sql`
      select type, name, sql from sqlite_schema
      where sql is not null
        and not (type = 'table' and name in ('__drizzle_migrations', 'sqlite_stat1', 'sqlite_stat4'))
      order by type, name`),
  );
}
