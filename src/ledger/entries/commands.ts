import { eq } from 'drizzle-orm';
import { isInList } from '../../db/expressions';
import { insertRows } from '../../db/insertRows';
import { entries, photoRefs } from '../../db/schema';
import type { DecimalMark } from '../../values/decimal';
import { buildSearchText } from '../../values/foldedText';
import type { WriteContext } from '../context';
import { getJob } from '../jobs/queries';
import { saveReceipt } from '../photos/commands';
import { assertCapacity } from '../plan/rules';
import { createRecordIdentity, hasChanges } from '../records';
import { getAmountFormat } from '../settings/queries';
import { resolveCategory } from './categories';
import { createEntrySchema, type EntryForm, type EntryValues } from './form';
import { getEntry, type Entry } from './queries';

export function toEntryColumns(values: EntryValues) {
  const { description, category, reference } = values;
  return { ...values, searchText: buildSearchText([description, category, reference]) };
}

async function insertEntry(context: WriteContext, values: EntryValues): Promise<string> {
  await assertCapacity(context, 'entry');
  const identity = createRecordIdentity(context);
  await context.db.insert(entries).values({ ...identity, ...toEntryColumns(values) });
  return identity.id;
}

export function insertPayment(
  context: WriteContext,
  payment: Pick<EntryValues, 'jobId' | 'amountMinor' | 'date'> &
    Partial<Pick<EntryValues, 'description' | 'reference'>>,
): Promise<string> {
  return insertEntry(context, {
    type: 'payment',
    jobId: payment.jobId,
    amountMinor: payment.amountMinor,
    date: payment.date,
    description: payment.description ?? null,
    reference: payment.reference ?? null,
    category: null,
    isRefund: false,
    quantityMilli: null,
    unitCostMinor: null,
  });
}

async function updateEntry({ db, now }: WriteContext, entry: Entry, values: EntryValues) {
  if (!hasChanges(entry, values)) return;
  await db
    .update(entries)
    .set({ ...toEntryColumns(values), updatedAt: now })
    .where(eq(entries.id, entry.id));
  if (entry.jobId !== values.jobId) {
    await db.update(photoRefs).set({ jobId: values.jobId }).where(eq(photoRefs.entryId, entry.id));
  }
}

/** Creates an entry, or updates the one with `entryId`, with its receipt. Returns its id. */
export async function saveEntry(
  context: WriteContext,
  { entryId, form, decimalMark }: { entryId?: string; form: EntryForm; decimalMark: DecimalMark },
): Promise<string> {
  const amountFormat = await getAmountFormat(context, decimalMark);
  const storedEntry = entryId === undefined ? undefined : await getEntry(context, entryId);
  const { values, isPaidNow, receipt } = createEntrySchema(amountFormat, storedEntry).parse(form);
  await getJob(context, values.jobId);
  if (values.category !== null && values.category !== storedEntry?.category) {
    values.category = await resolveCategory(context, values.category, storedEntry?.category);
  }

  if (storedEntry) await updateEntry(context, storedEntry, values);
  const id = storedEntry?.id ?? (await insertEntry(context, values));
  if (!storedEntry && isPaidNow && values.type === 'income' && !values.isRefund) {
    await insertPayment(context, values);
  }
  if (receipt) await saveReceipt(context, { id, ...values }, receipt);
  return id;
}

/** Deletes the entry. Its receipt stays under the job's photos. */
export async function deleteEntry(context: WriteContext, entryId: string): Promise<void> {
  const { db } = context;
  const entry = await getEntry(context, entryId);
  const receipts = await db
    .select({ id: photoRefs.id })
    .from(photoRefs)
    .where(eq(photoRefs.entryId, entryId));
  const receiptIds = receipts.map((receipt) => receipt.id);

  await db.delete(entries).where(eq(entries.id, entryId));

  context.offerUndo({
    kind: 'entry',
    revert: async (undoContext) => {
      await insertRows(undoContext.db, entries, [entry]);
      await undoContext.db
        .update(photoRefs)
        .set({ entryId })
        .where(isInList(photoRefs.id, receiptIds));
    },
  });
}
