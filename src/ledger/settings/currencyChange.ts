import { desc, getTableName, or, sql, type SQL } from 'drizzle-orm';
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core';
import type { Database } from '../../db/connection';
import { dailyTotals, entries, jobs, settings } from '../../db/schema';
import { getCurrencyDigits } from '../../values/currency';
import { MAX_AMOUNT_MINOR, toMinor, type Minor } from '../../values/money';
import type { ReadContext, WriteContext } from '../context';
import { getSettings } from './queries';

const FALLBACK_EXAMPLE_UNITS = 100;

// Throughout this file, `digitShift` is the new number of minor digits minus the current number.

function getScaleFactor(digitShift: number): number {
  return 10 ** Math.abs(digitShift);
}

function buildRescaledValue(column: SQLiteColumn, digitShift: number): SQL {
  // A literal keeps the arithmetic in integers; a driver may bind a parameter as a float.
  const factor = sql.raw(String(getScaleFactor(digitShift)));
  return digitShift > 0 ? sql`${column} * ${factor}` : sql`${column} / ${factor}`;
}

/** Matches a row in which rescaling would drop a digit or exceed MAX_AMOUNT_MINOR. */
function buildLossCondition(columns: SQLiteColumn[], digitShift: number): SQL | undefined {
  const factor = getScaleFactor(digitShift);
  return or(
    ...columns.map((column) =>
      digitShift > 0
        ? sql`${column} > ${MAX_AMOUNT_MINOR / factor}`
        : sql`${column} % ${factor} <> 0`,
    ),
  );
}

async function canRescaleAmounts(db: Database, digitShift: number): Promise<boolean> {
  const blockingRows = await db
    .select({ id: jobs.id })
    .from(jobs)
    .where(buildLossCondition([jobs.quotedAmountMinor], digitShift))
    .unionAll(
      db
        .select({ id: entries.id })
        .from(entries)
        .where(buildLossCondition([entries.amountMinor, entries.unitCostMinor], digitShift)),
    )
    .limit(1);
  return blockingRows.length === 0;
}

/** Returns the digits that the ledger would have in `currencyCode`, and the shift to reach them. */
async function planRescaling(context: ReadContext, currencyCode: string) {
  const currentDigits = (await getSettings(context)).minorDigits;
  const targetDigits = getCurrencyDigits(currencyCode);
  const digitShift = targetDigits - currentDigits;
  return digitShift !== 0 && (await canRescaleAmounts(context.db, digitShift))
    ? { minorDigits: targetDigits, digitShift }
    : { minorDigits: currentDigits, digitShift: 0 };
}

/** Must run in a transaction, so that a rollback restores the triggers if `update` fails. */
async function runWithoutEntryTriggers(db: Database, update: () => Promise<unknown>) {
  const triggers = await db.all<{ name: string; definition: string }>(
    sql`select name, sql as definition from sqlite_schema
      where type = 'trigger' and tbl_name = ${getTableName(entries)}`,
  );
  for (const { name } of triggers) await db.run(sql`drop trigger ${sql.identifier(name)}`);
  await update();
  for (const { definition } of triggers) await db.run(sql.raw(definition));
}

async function rescaleAmounts(db: Database, digitShift: number): Promise<void> {
  const rescaleColumn = (column: SQLiteColumn) => buildRescaledValue(column, digitShift);
  const rescaleTotals = (table: typeof jobs | typeof dailyTotals) => ({
    incomeMinor: rescaleColumn(table.incomeMinor),
    expenseMinor: rescaleColumn(table.expenseMinor),
    paymentMinor: rescaleColumn(table.paymentMinor),
    materialMinor: rescaleColumn(table.materialMinor),
  });

  // The triggers would update the stored totals four times per entry; they are scaled once below.
  await runWithoutEntryTriggers(db, () =>
    db.update(entries).set({
      amountMinor: rescaleColumn(entries.amountMinor),
      unitCostMinor: rescaleColumn(entries.unitCostMinor),
    }),
  );
  await db
    .update(jobs)
    .set({ ...rescaleTotals(jobs), quotedAmountMinor: rescaleColumn(jobs.quotedAmountMinor) });
  await db.update(dailyTotals).set(rescaleTotals(dailyTotals));
}

interface CurrencyChangePreview {
  /** The ledger's digits after the change. `amountAfter` is in these. */
  minorDigits: number;
  amountBefore: Minor;
  amountAfter: Minor;
}

/** Returns the newest entry's amount as it is stored before and after `changeCurrency`. */
export async function previewCurrencyChange(
  context: ReadContext,
  currencyCode: string,
): Promise<CurrencyChangePreview> {
  const { minorDigits, digitShift } = await planRescaling(context, currencyCode);
  const [newestEntry] = await context.db
    .select({ amountMinor: entries.amountMinor })
    .from(entries)
    .orderBy(desc(entries.sequence))
    .limit(1);
  const currentDigits = minorDigits - digitShift;
  const amountBefore =
    newestEntry?.amountMinor ?? toMinor(FALLBACK_EXAMPLE_UNITS * 10 ** currentDigits);
  const factor = getScaleFactor(digitShift);
  const amountAfter = toMinor(digitShift > 0 ? amountBefore * factor : amountBefore / factor);
  return { minorDigits, amountBefore, amountAfter };
}

/**
 * Changes the currency without converting: 100 stays 100. Stored amounts take the digits of
 * `currencyCode`, unless that would drop a digit from one of them or exceed MAX_AMOUNT_MINOR.
 */
export async function changeCurrency(context: WriteContext, currencyCode: string): Promise<void> {
  const { minorDigits, digitShift } = await planRescaling(context, currencyCode);
  if (digitShift !== 0) await rescaleAmounts(context.db, digitShift);
  await context.db.update(settings).set({ currencyCode, minorDigits });
}
